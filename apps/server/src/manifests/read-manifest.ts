import { getItemState } from '@courier/domain/manifests/item-state';
import { manifestSchema, type Manifest } from '@courier/domain/manifests/manifest';
import { queryById } from '@courier/domain/records/record-query';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../database/database';
import { findRecord, readRecords, selectRecords } from '../records/read-records';

export const manifestContentsSchema = manifestSchema.extend({
  receiptIds: z.array(z.string()),
  missingIds: z.array(z.string()),
});

export async function readVisibleManifest(
  database: Database,
  actor: Actor,
  manifestId: string,
): Promise<Manifest> {
  const manifest = await findRecord(database, 'manifest', 'id', manifestId);
  if (!manifest || manifest.deletedAt) throw new RefusalError(refuse('manifest_not_found'));
  if (!isVisibleTo(actor, 'manifest', manifest)) throw new RefusalError(refuse('other_branch'));
  return manifest;
}

/** Only a parcel that was not scanned before the manifest arrived can be missing. */
async function readMissingIds(database: Database, manifest: Manifest): Promise<string[]> {
  if (!manifest.arrivedAt) return [];
  const unscannedItems = await selectRecords(
    database,
    'manifestItem',
    sql`"manifestId" = ${manifest.id} and exit = 'manifest_arrived' order by "addedAt", id`,
  );
  const queries = unscannedItems.map((item) => queryById('receipt', item.receiptId));
  const { receipt: receipts = [] } = await readRecords(database, queries);
  const receiptsById = new Map(receipts.map((receipt) => [receipt.id, receipt]));
  const missingItems = unscannedItems.filter((item) => {
    const receipt = receiptsById.get(item.receiptId);
    return receipt && getItemState(manifest, item, receipt) === 'missing';
  });
  return missingItems.map((item) => item.receiptId);
}

export async function readManifestContents(
  database: Database,
  actor: Actor,
  manifestId: string,
): Promise<z.infer<typeof manifestContentsSchema>> {
  const manifest = await readVisibleManifest(database, actor, manifestId);
  const items = await database
    .selectFrom('manifestItems')
    .select('receiptId')
    .where('manifestId', '=', manifestId)
    .where('exit', 'is distinct from', 'removed')
    .orderBy('addedAt')
    .orderBy('id')
    .execute();
  return {
    ...manifest,
    receiptIds: items.map((item) => item.receiptId),
    missingIds: await readMissingIds(database, manifest),
  };
}
