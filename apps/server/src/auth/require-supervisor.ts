import { checkPermission } from '@courier/domain/permissions/permissions';
import { RefusalError } from '@courier/domain/refusals/refusal';
import type { Caller } from './authenticate';

/** An `onRequest` hook, so that the body of a request from another role is never read. */
export function requireSupervisor(
  { caller: { actor } }: { caller: Caller },
  _reply: unknown,
  done: (error?: Error) => void,
): void {
  const refused = checkPermission(actor, 'manageBranch', actor);
  done(refused && new RefusalError(refused));
}
