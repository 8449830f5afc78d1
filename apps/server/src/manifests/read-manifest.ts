import { getItemState } from '@courier/domain/manifests/item-state';
import { manifestSchema, type Manifest } from '@courier/domain/manifests/manifest';
import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import { sql } from 'kysely';
import * as z from 'zod';
import type { Database } from '../database/database';
import { findRecord, selectRecords } from '../records/read-records';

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

export async function readManifestContents(
  database: Database,
  actor: Actor,
  manifestId: string,
): Promise<z.infer<typeof manifestContentsSchema>> {
  const manifest = await readVisibleManifest(database, actor, manifestId);
  const items = await selectRecords(
    database,
    'manifestItem',
    sql`"manifestId" = ${manifestId} and exit is distinct from 'removed' order by "addedAt", id`,
  );
  const unscannedIds = items
    .filter((item) => item.exit === 'manifest_arrived')
    .map((item) => item.receiptId);
  const unscannedReceipts = await selectRecords(
    database,
    'receipt',
    sql`id = any(${unscannedIds})`,
  );
  const receiptsById = new Map(unscannedReceipts.map((receipt) => [receipt.id, receipt]));
  const missingItems = items.filter((item) => {
    const receipt = receiptsById.get(item.receiptId);
    return receipt && getItemState(manifest, item, receipt) === 'missing';
  });
  return {
    ...manifest,
    receiptIds: items.map((item) => item.receiptId),
    missingIds: missingItems.map((item) => item.receiptId),
  };
}
