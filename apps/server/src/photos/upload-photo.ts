import { createHash } from 'node:crypto';
import type { Photo } from '@courier/domain/photos/photo';
import { queryByIds } from '@courier/domain/records/record-query';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { toTimestamp } from '@courier/domain/time/branch-time';
import type { Actor } from '@courier/domain/users/user';
import { sql } from 'kysely';
import type { Database } from '../database/database';
import { changeRecords } from '../records/change-records';
import { readRecords } from '../records/read-records';
import type { ServerContext } from '../server-context';
import { normalizeImage } from './normalize-image';

export interface PhotoUpload {
  /** One id for each parcel whose outcome lists the image. */
  ids: string[];
  takenAt: string;
  bytes: Uint8Array;
}

type PhotoTarget = Pick<Photo, 'id' | 'receiptId' | 'originBranchId' | 'destinationBranchId'>;

/** A photo id belongs to the first outcome that listed it, and only that outcome's author uploads it. */
async function readPhotoTargets(
  database: Database,
  actor: Actor,
  ids: string[],
): Promise<PhotoTarget[]> {
  const { rows } = await sql<PhotoTarget & { byUserId: string }>`
    select distinct on (photo.id)
      photo.id, event."receiptId", event."byUserId", "originBranchId", "destinationBranchId"
    from "statusEvents" event
    join receipts on receipts.id = event."receiptId"
    join unnest(${ids}::uuid[]) photo (id) on photo.id = any(event."photoIds")
    where event."photoIds" <> '{}' and event."photoIds" && ${ids}::uuid[]
    order by photo.id, event."receivedAt", event.id`.execute(database);
  if (rows.length !== new Set(ids).size) throw new RefusalError(refuse('not_found'));
  return rows.map(({ byUserId, ...target }) => {
    if (byUserId !== actor.id) throw new RefusalError(refuse('not_permitted'));
    return target;
  });
}

function assertSameImage(storedPhotos: Photo[], imageHash: string): void {
  if (storedPhotos.some((photo) => photo.imageHash !== imageHash))
    throw new RefusalError(refuse('id_in_use'));
}

/** Stores an image and publishes a photo record for each id. A repeated upload changes nothing. */
export async function uploadPhoto(
  { database, photoStore, getTime }: ServerContext,
  actor: Actor,
  { ids, takenAt, bytes }: PhotoUpload,
): Promise<Photo[]> {
  const targets = await readPhotoTargets(database, actor, ids);
  const imageHash = createHash('sha256').update(bytes).digest('hex');
  const queries = queryByIds('photo', ids);
  assertSameImage((await readRecords(database, queries)).photo ?? [], imageHash);
  // The image is written first, so that no record ever names a missing image.
  await photoStore.write(imageHash, await normalizeImage(bytes));

  const { result } = await changeRecords(database, async (unit) => {
    // A concurrent upload may have stored some of the ids since the first check.
    const { photo: storedPhotos = [] } = await unit.loadRecords(queries);
    assertSameImage(storedPhotos, imageHash);
    const newPhotos = targets
      .filter(({ id }) => !unit.records.find('photo', id))
      .map((target) => ({
        ...target,
        revision: 1,
        remoteUrl: `/photos/${target.id}`,
        imageHash,
        takenAt,
        uploadedAt: toTimestamp(getTime()),
      }));
    unit.stageChanges({ photo: newPhotos });
    return [...storedPhotos, ...newPhotos];
  });
  return result;
}
