import * as z from 'zod';

export const storedTimestamp = z.iso.datetime();

/** The server increments it with every change. It is 0 on a record that only a phone holds. */
export const revisionField = z.int();
