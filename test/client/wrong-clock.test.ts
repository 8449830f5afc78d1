import { DAY_MS } from '@courier/domain/time/branch-time';
import { expect } from 'vitest';
import { payShipping } from '../support/cash-actions';
import { createManualClock } from '../support/clocks';
import { createReceipt } from '../support/parcel-actions';
import { test } from '../support/server-fixtures';

const YEAR_MS = 365 * DAY_MS;

test("a phone with a wrong clock stamps its work with the server's time", async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone(server.jkt.agent, { clock: createManualClock(Date.UTC(2015, 0)) });
  phone.goOffline();
  await phone.restart();
  const { createdAt } = await createReceipt(phone);
  expect(Math.abs(Date.parse(createdAt) - server.context.getTime())).toBeLessThan(60_000);
});

test('a clock that is set back offline dates no record before the last sync', async ({
  server,
  openPhone,
}) => {
  const clock = createManualClock();
  const phone = await openPhone(server.jkt.agent, { clock });
  const { lastSyncedAt } = phone.syncStatus;
  phone.goOffline();
  clock.advance(-YEAR_MS);
  await phone.restart();
  expect(await createReceipt(phone)).toMatchObject({ createdAt: lastSyncedAt });
});

test('a ledger entry from a clock that is ahead takes the time of its arrival', async ({
  server,
  openPhone,
}) => {
  const clock = createManualClock();
  const phone = await openPhone(server.jkt.agent, { clock });
  phone.goOffline();
  clock.advance(YEAR_MS);
  const changes = await payShipping(phone, await createReceipt(phone));
  await phone.goOnline();
  const entry = await server.findRecord('ledgerEntry', changes.ledgerEntry[0].id);
  expect(entry.at).toBe(entry.receivedAt);
});
