import { toTimestamp } from '@courier/domain/time/branch-time';
import { uploadPhoto } from '@courier/server/photos/upload-photo';
import sharp from 'sharp';
import { SAMPLE_SCENE } from '../preview/src/stand-ins/sample-scene';
import type { BranchSession } from './branch-session';

/** Uploads the image of a photo that an outcome of the branch's courier lists. */
export async function uploadSamplePhoto(
  { context, branch }: BranchSession,
  photoId: string,
): Promise<void> {
  const bytes = await sharp(Buffer.from(SAMPLE_SCENE)).resize(600).jpeg().toBuffer();
  const takenAt = toTimestamp(context.getTime());
  await uploadPhoto(context, branch.staff.courier, { ids: [photoId], takenAt, bytes });
}
