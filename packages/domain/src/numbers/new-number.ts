import * as z from 'zod';
import type { CommandContext } from '../commands/command';
import { refuse, type Refused } from '../refusals/refusal';
import { normalizeNumber, parseDocumentNumber, type DocumentKind } from './document-number';

export const documentNumberField = z
  .string()
  .overwrite(normalizeNumber)
  .regex(/^[A-Z0-9]{1,32}$/);

/** Refuses a number that the actor's branch could not have taken from one of its blocks. */
export function checkNewNumber(
  { actor, records, lastReservedSequence }: CommandContext,
  kind: DocumentKind,
  number: string,
): Refused | undefined {
  const parsed = parseDocumentNumber(number);
  if (parsed.kind !== kind) return refuse('number_invalid');
  const isReserved =
    parsed.branchCode === records.find('branch', actor.branchId)?.code &&
    parsed.sequence >= 1 &&
    parsed.sequence <= lastReservedSequence;
  return isReserved ? undefined : refuse('number_not_reserved');
}
