import * as z from 'zod';
import { storedTimestamp } from '../records/record-fields';

const REMARK_KINDS = [
  'note',
  'damaged',
  'lost',
  'handed_back',
  'reinstated',
  'follow_up',
  'void',
  'write_off',
] as const;
export type RemarkKind = (typeof REMARK_KINDS)[number];

/** An append-only timeline entry that adds no status. */
export const remarkSchema = z.object({
  id: z.string(),
  receiptId: z.string(),
  kind: z.enum(REMARK_KINDS),
  text: z.string(),
  /** The event that was current when the user acted. */
  afterEventId: z.string(),
  correctedAddress: z.string().nullable(),
  correctedPhone: z.string().nullable(),
  /** On a `void`: the delivery outcome that the status rule ignores. */
  voidedEventId: z.string().nullable(),
  byUserId: z.string(),
  branchId: z.string(),
  at: storedTimestamp,
});

export type Remark = z.infer<typeof remarkSchema>;
