import * as z from 'zod';
import { revisionField, storedTimestamp } from '../records/record-fields';

/** A proof photo that the server has stored. Its outcome lists it in `photoIds`. */
export const photoSchema = z.object({
  id: z.string(),
  revision: revisionField,
  receiptId: z.string(),
  /** The receipt's branches, which are the photo's audience. */
  originBranchId: z.string(),
  destinationBranchId: z.string().nullable(),
  /** The path on the server from which the image is downloaded. */
  remoteUrl: z.string(),
  /** The SHA-256 of the uploaded bytes, in hexadecimal. Photos with one hash share one image. */
  imageHash: z.string(),
  takenAt: storedTimestamp,
  uploadedAt: storedTimestamp,
});

export type Photo = z.infer<typeof photoSchema>;

/** How many photo ids one upload may name. Each parcel that shares an image has its own id. */
export const MAX_IDS_PER_UPLOAD = 50;
