import * as z from 'zod';
import { revisionField } from '../records/record-fields';

export const ROLES = ['agent', 'courier', 'supervisor'] as const;
export type Role = (typeof ROLES)[number];

export const LANGUAGES = ['id', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** British English puts the day first and uses the 24-hour clock, as Indonesia does. */
export const LOCALES: Record<Language, string> = { id: 'id-ID', en: 'en-GB' };

export const userSchema = z.object({
  id: z.string(),
  revision: revisionField,
  /** The sign-in email address in lower case. */
  authSubject: z.string(),
  name: z.string(),
  phone: z.string(),
  role: z.enum(ROLES),
  branchId: z.string().nullable(),
  active: z.boolean(),
  /** Null until the user chooses one. The device language applies meanwhile. */
  language: z.enum(LANGUAGES).nullable(),
});

export type User = z.infer<typeof userSchema>;

/** The signed-in user as whom a command runs. */
export interface Actor {
  id: string;
  role: Role;
  branchId: string;
}
