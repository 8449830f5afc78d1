import * as z from 'zod';
import type { FieldErrors } from '../validation/field-errors';
import { REFUSALS, type RefusalCode } from './refusal-codes';

export interface Refusal {
  code: RefusalCode;
  message: string;
  /** Values for the translated message, such as `manifestCode`. */
  details?: Record<string, string>;
  /** Set on `invalid_input`. */
  fieldErrors?: FieldErrors;
}

export const refusalSchema = z.object({
  code: z.string(),
  message: z.string(),
  details: z.record(z.string(), z.string()).optional(),
  fieldErrors: z.record(z.string(), z.string()).optional(),
}) as z.ZodType<Refusal, Refusal>;

export interface Refused {
  ok: false;
  refusal: Refusal;
}

export function refuse(code: RefusalCode, details?: Record<string, string>): Refused {
  const [, message] = REFUSALS[code];
  return { ok: false, refusal: details ? { code, message, details } : { code, message } };
}

/** `limit` is the exceeded limit with its unit, such as `500 commands`. */
export function refuseLimit(limit: string): Refused {
  const message = `The request exceeds the limit of ${limit}.`;
  return { ok: false, refusal: { code: 'limit_exceeded', message, details: { limit } } };
}

const MAX_REPORTED_FIELD_ERRORS = 50;

export function refuseFields(fieldErrors: FieldErrors): Refused {
  const entries = Object.entries(fieldErrors).slice(0, MAX_REPORTED_FIELD_ERRORS);
  const summary = entries.map(([path, code]) => `${path || 'input'} (${code})`).join(', ');
  return {
    ok: false,
    refusal: {
      code: 'invalid_input',
      message: `Invalid fields: ${summary}.`,
      fieldErrors: Object.fromEntries(entries),
    },
  };
}

/** Carries a refusal out of a transaction, which the throw rolls back. */
export class RefusalError extends Error {
  readonly refusal: Refusal;

  constructor({ refusal }: Pick<Refused, 'refusal'>) {
    super(refusal.message);
    this.refusal = refusal;
  }
}

export function getHttpStatus(code: RefusalCode): number {
  const [httpStatus] = REFUSALS[code];
  return httpStatus;
}
