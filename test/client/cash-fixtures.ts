import { DAY_MS } from '@courier/domain/time/branch-time';
import { sql } from 'kysely';
import { createDeliveredCodReceipt } from '../support/cash-actions';
import { test as serverTest } from '../support/server-fixtures';

/** Each test starts at 07:00 WIB with an empty ledger and one delivered, uncollected COD receipt from JKT to BDO. */
export const test = serverTest.extend('delivery', async ({ server, openPhone }) => {
  await sql`delete from "ledgerEntries"; delete from "cashBalances";
    delete from feed where type in ('ledgerEntry', 'cashBalance')`.execute(server.context.database);
  server.advanceTime(DAY_MS - (server.context.getTime() % DAY_MS));
  const originAgent = await openPhone(server.jkt.agent);
  const supervisor = await openPhone(server.bdo.supervisor);
  const courier = await openPhone(server.bdo.courier);
  return {
    originAgent,
    supervisor,
    courier,
    receipt: await createDeliveredCodReceipt(originAgent, supervisor, courier),
  };
});
