import { RefusalError, refuseFields } from '@courier/domain/refusals/refusal';
import { getFieldErrors } from '@courier/domain/validation/field-errors';
import type { ZodType } from 'zod';

/** Parses `input`, or throws an `invalid_input` refusal that names each invalid field. */
export function parseInput<Output>(schema: ZodType<Output>, input: unknown): Output {
  const result = schema.safeParse(input);
  if (!result.success) throw new RefusalError(refuseFields(getFieldErrors(result.error)));
  return result.data;
}
