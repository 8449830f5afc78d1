import * as z from 'zod';
import { idField } from '../validation/fields';

export const reserveBlockRequestSchema = z.object({
  id: idField,
  deviceId: idField,
  /** The branch whose code the caller will put on the numbers. Another than the user's is refused. */
  branchId: idField.optional(),
});

/** An inclusive range of sequence numbers. */
export const numberBlockSchema = z.object({ first: z.int(), last: z.int() });

export type ReserveBlockRequest = z.infer<typeof reserveBlockRequestSchema>;
export type NumberBlock = z.infer<typeof numberBlockSchema>;
