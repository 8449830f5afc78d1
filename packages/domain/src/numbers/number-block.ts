import * as z from 'zod';
import { idField } from '../validation/fields';

export const reserveBlockRequestSchema = z.object({ id: idField, deviceId: idField });

/** An inclusive range of sequence numbers. */
export const numberBlockSchema = z.object({ first: z.int(), last: z.int() });

export type ReserveBlockRequest = z.infer<typeof reserveBlockRequestSchema>;
export type NumberBlock = z.infer<typeof numberBlockSchema>;
