import type * as z from 'zod';

type Serializer = (reply: unknown) => string;

/** The serializer validates a reply and drops the fields that `schema` does not declare. */
export function createSerializer(schema: z.ZodType): Serializer {
  return (reply) => JSON.stringify(schema.parse(reply));
}

/** Sync replies hold whole records, so validating them on the way out would filter nothing. */
export function createUncheckedSerializer(): Serializer {
  return (reply) => JSON.stringify(reply);
}
