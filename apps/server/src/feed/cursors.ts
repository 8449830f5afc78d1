import { RefusalError, refuseFields } from '@courier/domain/refusals/refusal';
import type { Actor } from '@courier/domain/users/user';
import * as z from 'zod';

const SEPARATOR = '_';

export const positionField = z
  .string()
  .regex(/^\d{1,15}$/)
  .transform(Number);

/** Whose feed a cursor belongs to. A cursor of another epoch, branch or role is not valid. */
export interface FeedView {
  epoch: string;
  actor: Actor;
}

export function formatCursor(...parts: (string | number)[]): string {
  return parts.join(SEPARATOR);
}

export function parseCursor<Parts>(schema: z.ZodType<Parts>, cursor: string): Parts {
  const result = schema.safeParse(cursor.split(SEPARATOR));
  if (!result.success) throw new RefusalError(refuseFields({ cursor: 'invalid' }));
  return result.data;
}

export function formatFeedCursor({ epoch, actor }: FeedView, position: number): string {
  return formatCursor(epoch, actor.branchId, actor.role, position);
}

/** Returns the position in `cursor`, or undefined when the cursor does not belong to `view`. */
export function parseFeedCursor(view: FeedView, cursor: string | undefined): number | undefined {
  const { data: position } = positionField.safeParse(cursor?.split(SEPARATOR).at(-1));
  return position !== undefined && cursor === formatFeedCursor(view, position)
    ? position
    : undefined;
}
