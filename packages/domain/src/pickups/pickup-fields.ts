import * as z from 'zod';
import { withCode } from '../validation/field-errors';
import {
  addressField,
  dateField,
  nameField,
  optionalTextField,
  phoneField,
  piecesField,
  weightField,
} from '../validation/fields';
import { PICKUP_WINDOWS } from './pickup';

/** The fields that a user enters on a pickup request. */
export const pickupFieldsSchema = z.object({
  senderName: nameField,
  senderPhone: phoneField,
  senderAddress: addressField,
  estPieces: piecesField,
  estWeightKg: weightField,
  date: dateField,
  window: z.enum(PICKUP_WINDOWS, withCode('required')),
  notes: optionalTextField,
});

export type PickupFields = z.output<typeof pickupFieldsSchema>;

export const PICKUP_FIELD_NAMES = pickupFieldsSchema.keyof().options;

/** Returns the entries of `fields` whose values differ from those in `base`. */
export function getChangedFields(base: PickupFields, fields: PickupFields): Partial<PickupFields> {
  const changedNames = PICKUP_FIELD_NAMES.filter((name) => fields[name] !== base[name]);
  return Object.fromEntries(changedNames.map((name) => [name, fields[name]]));
}
