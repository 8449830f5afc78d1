import * as z from 'zod';
import { CITIES } from '../cities/cities';
import { LANGUAGES } from '../users/user';
import { LIMITS } from '../validation/limits';
import { COLUMN_ROLES, type ColumnMapping } from './parsed-tariff-file';
import { SERVICES } from './tariff';
import { tariffFieldsSchema } from './tariff-fields';

const indexField = z.coerce.number().int().min(0);

/** Formats `mapping` as the `mapping` query parameter: `city:1,price:3`. */
export function formatColumnMapping(mapping: ColumnMapping): string {
  return Object.entries(mapping)
    .map((entry) => entry.join(':'))
    .join(',');
}

export const previewQuerySchema = z.object({
  /** Defaults to the first sheet that has a recognized header. */
  sheetIndex: indexField.optional(),
  /** Replaces the detected columns. */
  mapping: z
    .string()
    .transform((text): unknown =>
      Object.fromEntries(text.split(',').flatMap((entry) => (entry ? [entry.split(':')] : []))),
    )
    .pipe(z.partialRecord(z.enum(COLUMN_ROLES), indexField.lt(LIMITS.importColumnCount)))
    .optional(),
});

export type PreviewOptions = z.output<typeof previewQuerySchema>;

export const importRequestSchema = z.object({
  tariffs: z.array(tariffFieldsSchema).max(CITIES.length * SERVICES.length),
});

export const importReplySchema = z.object({ writtenCount: z.int() });

export const exportQuerySchema = z.object({
  format: z.enum(['csv', 'xlsx']).default('csv'),
  language: z.enum(LANGUAGES).default('id'),
});

export type ExportOptions = z.output<typeof exportQuerySchema>;
