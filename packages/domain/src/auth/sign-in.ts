import * as z from 'zod';
import { branchSchema } from '../branches/branch';
import { userSchema } from '../users/user';
import { withCode } from '../validation/field-errors';
import { emailField } from '../validation/fields';

const MAX_PASSWORD_LENGTH = 128;

export const newPasswordField = z
  .string(withCode('required'))
  .min(8, withCode('password_length'))
  .max(MAX_PASSWORD_LENGTH, withCode('password_length'));

export const loginRequestSchema = z.object({
  email: emailField,
  password: z
    .string(withCode('required'))
    .min(1, withCode('required'))
    .max(MAX_PASSWORD_LENGTH, withCode('password_length')),
});

export const refreshRequestSchema = z.object({ refreshToken: z.string().max(200) });

export const profileSchema = userSchema.extend({ branch: branchSchema.nullable() });

export const loginReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  profile: profileSchema,
});

export type LoginRequest = z.infer<typeof loginRequestSchema>;
export type Profile = z.infer<typeof profileSchema>;
export type LoginReply = z.infer<typeof loginReplySchema>;
