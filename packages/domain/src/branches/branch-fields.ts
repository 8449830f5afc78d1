import * as z from 'zod';
import { TIME_ZONES } from '../time/branch-time';
import { cityField, nameField } from '../validation/fields';

export const branchFieldsSchema = z.object({
  code: z
    .string()
    .trim()
    .toUpperCase()
    .regex(/^[A-Z]{3}$/),
  name: nameField,
  city: cityField,
  timeZone: z.enum(TIME_ZONES),
});
