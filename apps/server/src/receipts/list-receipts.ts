import { receiptSchema } from '@courier/domain/receipts/receipt';
import { idField, timestampField } from '@courier/domain/validation/fields';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { Database } from '../database/database';
import { formatCursor, parseCursor } from '../feed/cursors';
import { selectReceiptSnapshots } from '../records/read-records';

export const receiptPageSchema = z.object({
  items: z.array(receiptSchema),
  nextCursor: z.string().nullable(),
});

const cursorSchema = z.tuple([timestampField, idField]);

/** Lists the receipts from or to a branch, newest first. */
export async function listReceipts(
  database: Database,
  branchId: string,
  { cursor, limit }: { cursor?: string; limit: number },
): Promise<z.infer<typeof receiptPageSchema>> {
  const isAfterCursor = cursor
    ? sql`("createdAt", id) < (${sql.join(parseCursor(cursorSchema, cursor))})`
    : sql`true`;
  const newestFirst = sql`order by "createdAt" desc, id desc limit ${limit + 1}`;
  // Each direction is read in the order of its own index; an OR would sort all of the branch's rows.
  const selectDirection = (column: string): RawBuilder<unknown> =>
    sql`(select id from receipts where ${sql.ref(column)} = ${branchId} and ${isAfterCursor} ${newestFirst})`;

  const receipts = await selectReceiptSnapshots(
    database,
    sql`id in (${selectDirection('originBranchId')} union ${selectDirection('destinationBranchId')}) ${newestFirst}`,
  );
  const items = receipts.slice(0, limit);
  const lastItem = receipts.length > limit ? items.at(-1) : undefined;
  return { items, nextCursor: lastItem ? formatCursor(lastItem.createdAt, lastItem.id) : null };
}
