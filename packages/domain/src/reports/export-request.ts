import * as z from 'zod';
import { DAY_MS } from '../time/branch-time';
import { LANGUAGES } from '../users/user';
import { withCode } from '../validation/field-errors';
import { dateField } from '../validation/fields';

const MAX_EXPORT_DAY_COUNT = 366;

export const EXPORT_NAMES = ['receipts', 'ledger'] as const;
export type ExportName = (typeof EXPORT_NAMES)[number];

/** `from` and `to` are inclusive dates in the branch's time zone. */
export const exportRequestSchema = z
  .object({
    name: z.enum(EXPORT_NAMES),
    from: dateField,
    to: dateField,
    language: z.enum(LANGUAGES).default('id'),
  })
  .refine(
    ({ from, to }) =>
      from <= to && Date.parse(to) - Date.parse(from) < MAX_EXPORT_DAY_COUNT * DAY_MS,
    {
      path: ['to'],
      ...withCode('date_range'),
    },
  );

export type ExportRequest = z.output<typeof exportRequestSchema>;
