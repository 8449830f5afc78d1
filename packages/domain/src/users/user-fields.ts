import * as z from 'zod';
import { newPasswordField } from '../auth/sign-in';
import { withCode } from '../validation/field-errors';
import { emailField, nameField, phoneField } from '../validation/fields';
import { ROLES } from './user';

export const userFieldsSchema = z.object({
  email: emailField,
  name: nameField,
  phone: phoneField,
  role: z.enum(ROLES, withCode('required')),
});

export const newUserSchema = userFieldsSchema.extend({ password: newPasswordField });

export type NewUser = z.output<typeof newUserSchema>;
