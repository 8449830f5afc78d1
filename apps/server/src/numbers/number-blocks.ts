import { MAX_SEQUENCE, NUMBER_BLOCK_SIZE } from '@courier/domain/numbers/document-number';
import type { NumberBlock, ReserveBlockRequest } from '@courier/domain/numbers/number-block';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { prepareStatement } from '../database/prepared-statements';
import type { ServerContext } from '../server-context';

export async function readLastReservedSequence(
  database: Database,
  branchId: string,
  { lock = false } = {},
): Promise<number> {
  const { rows } = await prepareStatement(sql<{ lastReserved: number }>`
    select "lastReserved" from "numberSequences" where "branchId" = ${branchId}
    ${sql.raw(lock ? 'for update' : '')}`).execute(database);
  if (!rows[0]) throw new Error(`Branch ${branchId} has no number sequence.`);
  return rows[0].lastReserved;
}

/** Reserves the branch's next block. A repeated `request.id` returns the same block. */
export function reserveNumberBlock(
  { database, getTime }: ServerContext,
  { id: userId, branchId }: Actor,
  request: ReserveBlockRequest,
): Promise<NumberBlock> {
  return database.transaction().execute(async (transaction) => {
    const lastReserved = await readLastReservedSequence(transaction, branchId, { lock: true });
    const reservedBlock = await transaction
      .selectFrom('numberBlocks')
      .select(['first', 'last'])
      .where('branchId', '=', branchId)
      .where('id', '=', request.id)
      .executeTakeFirst();
    if (reservedBlock) return reservedBlock;

    const block = { first: lastReserved + 1, last: lastReserved + NUMBER_BLOCK_SIZE };
    if (block.last > MAX_SEQUENCE) throw new RefusalError(refuse('numbers_exhausted'));
    await transaction
      .updateTable('numberSequences')
      .set({ lastReserved: block.last })
      .where('branchId', '=', branchId)
      .execute();
    await transaction
      .insertInto('numberBlocks')
      .values({
        id: request.id,
        deviceId: request.deviceId,
        ...block,
        branchId,
        userId,
        reservedAt: toTimestamp(getTime()),
      })
      .execute();
    return block;
  });
}
