import type * as Crypto from 'expo-crypto';

export function createIdGenerator(expoCrypto: Pick<typeof Crypto, 'randomUUID'>): () => string {
  return () => expoCrypto.randomUUID().toLowerCase();
}
