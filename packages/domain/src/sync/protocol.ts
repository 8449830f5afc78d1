import * as z from 'zod';
import { profileSchema } from '../auth/sign-in';
import { recoverySchema } from '../commands/recovery';
import { recordKeySchema } from '../records/record-types';
import { getHttpStatus, refusalSchema, type Refusal } from '../refusals/refusal';
import { assignmentSchema } from '../users/assignment';
import { recordColumnsSchema } from './record-columns';

/**
 * Every reply carries the server's time in epoch milliseconds under this header. A phone derives
 * its clock offset from it, and treats a reply without it as coming from a proxy or captive portal.
 */
export const SERVER_TIME_HEADER = 'x-courier-time';

const cursorField = z.string().max(300);

/** `POST /sync/push`. Envelopes are parsed one by one, so a malformed one is refused alone. */
export const pushRequestSchema = z.object({
  /** The epoch of the phone's cursor. A stale one is refused with `epoch_changed`. */
  epoch: z.string().max(64).optional(),
  /** The user's role and branch as the phone knows them. It applies to commands that name none. */
  assignment: assignmentSchema.optional(),
  /** The phone's feed cursor, for the reply to advance. */
  cursor: cursorField.optional(),
  commands: z.array(z.unknown()),
});

const verdictSchema = z.discriminatedUnion('outcome', [
  z.object({
    outcome: z.literal('applied'),
    skipped: z.array(z.object({ receiptId: z.string(), refusal: refusalSchema })).optional(),
  }),
  // `status` is the 4xx that the same refusal gets from a single-write endpoint.
  z.object({ outcome: z.literal('refused'), status: z.int(), refusal: refusalSchema }),
  z.object({ outcome: z.literal('try_again') }),
  // After a restore: the server holds the command until another phone has resent the work before it.
  z.object({ outcome: z.literal('waiting') }),
]);

export const pushReplySchema = z.object({
  /** One per command, in request order. */
  verdicts: z.array(verdictSchema),
  /** One per command: what to resend it with after a restore, or null when it changed nothing. */
  recoveries: z.array(recoverySchema.nullable()),
  /** The visible records that the commands changed, now or when they were first applied. */
  records: recordColumnsSchema,
  /** The feed's head, when nothing but `records` lies between the request's cursor and it. */
  cursor: z.string().optional(),
});

/** The query string of `GET /sync/pull`, `/sync/backfill` and `/sync/wait`. */
export const cursorQuerySchema = z.object({ cursor: cursorField.optional() });

export const pullReplySchema = z.object({
  records: recordColumnsSchema,
  /** Records that left the user's view. */
  removals: z.array(recordKeySchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /**
   * Set when the request had no cursor, or one of another epoch, branch or role. `cursor` is then
   * the feed's head and `records` is the reference data; the phone discards its other server
   * records, keeps its outbox and pages through `GET /sync/backfill`.
   */
  reset: z
    .object({ epoch: z.string(), profile: profileSchema, backfillCursor: z.string() })
    .optional(),
});

/** A page of the records unchanged since a reset: open work, then history from newest to oldest. */
export const backfillReplySchema = z.object({
  records: recordColumnsSchema,
  nextCursor: z.string().nullable(),
  isOpenWorkComplete: z.boolean(),
});

/** `GET /sync/wait` replies when a pull would return something, or after this long. */
export const LONG_POLL_TIMEOUT_MS = 50_000;

export const waitReplySchema = z.object({
  hasChanges: z.boolean(),
  /**
   * The first changes after the cursor. Absent when a pull would reset the phone. It has a position
   * for `advanceCursor` instead of a cursor, so that the users of all roles can share one reply.
   */
  page: pullReplySchema
    .omit({ cursor: true, reset: true })
    .extend({ position: z.int() })
    .optional(),
});

/** A feed cursor ends with its position. */
export function advanceCursor(cursor: string, position: number): string {
  return cursor.replace(/_\d+$/, `_${position}`);
}

export type PushRequest = z.infer<typeof pushRequestSchema>;
export type Verdict = z.infer<typeof verdictSchema>;
export type PushReply = z.infer<typeof pushReplySchema>;
export type PullReply = z.infer<typeof pullReplySchema>;
export type BackfillReply = z.infer<typeof backfillReplySchema>;
export type WaitReply = z.infer<typeof waitReplySchema>;

export function createRefusedVerdict(refusal: Refusal): Verdict {
  return { outcome: 'refused', status: getHttpStatus(refusal.code), refusal };
}
