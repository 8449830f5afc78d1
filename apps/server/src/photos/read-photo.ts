import { isVisibleTo } from '@courier/domain/records/visibility';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import { findRecord } from '../records/read-records';
import type { ServerContext } from '../server-context';

/** Reads a photo's JPEG. A photo of another branch is refused like one that does not exist. */
export async function readVisibleImage(
  { database, photoStore }: ServerContext,
  actor: Actor,
  photoId: string,
): Promise<Uint8Array> {
  const photo = await findRecord(database, 'photo', 'id', photoId);
  if (!photo || !isVisibleTo(actor, 'photo', photo)) throw new RefusalError(refuse('not_found'));
  const jpeg = await photoStore.read(photo.imageHash);
  if (!jpeg) throw new Error(`Image ${photo.imageHash} of photo ${photoId} is not in the store.`);
  return jpeg;
}
