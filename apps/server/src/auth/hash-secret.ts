import { hash } from 'node:crypto';

/** Tokens are random, so a fast unsalted hash is enough to make a leaked table useless. */
export function hashSecret(secret: string): string {
  return hash('sha256', secret, 'base64url');
}
