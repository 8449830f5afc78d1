import { v5 as createUuidV5 } from 'uuid';

const NAMESPACE = '6f1d2a54-8c3b-4e7a-9b10-52c7d9e4a8f3';

/** Returns a UUID that depends only on `parts`, so that every run of a command derives the same id. */
export function deriveId(...parts: string[]): string {
  return createUuidV5(JSON.stringify(parts), NAMESPACE);
}
