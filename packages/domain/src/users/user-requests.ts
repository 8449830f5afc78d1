import * as z from 'zod';
import { loginRequestSchema, newPasswordField } from '../auth/sign-in';
import { storedTimestamp } from '../records/record-fields';
import { userSchema } from './user';
import { userFieldsSchema } from './user-fields';

export const userChangesSchema = userFieldsSchema.extend({ active: z.boolean() }).partial();

export type UserChanges = z.output<typeof userChangesSchema>;

export const userAccountSchema = userSchema.extend({ lastSyncedAt: storedTimestamp.nullable() });

export type UserAccount = z.output<typeof userAccountSchema>;

export const passwordResetSchema = z.object({ password: newPasswordField });

export const passwordChangeSchema = z.object({
  currentPassword: loginRequestSchema.shape.password,
  newPassword: newPasswordField,
});

export type PasswordChange = z.output<typeof passwordChangeSchema>;
