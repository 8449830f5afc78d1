import { createClient, type Client } from '@courier/client/client';
import type { ClientPorts } from '@courier/client/ports';

/**
 * Returns a function that creates the client once, because the screens and a background task must
 * not open the same databases twice. After a failure, the next call tries again.
 */
export function createClientLoader(ports: ClientPorts): () => Promise<Client> {
  let clientPromise: Promise<Client> | undefined;
  return () => {
    clientPromise ??= createClient(ports).catch((error: unknown) => {
      clientPromise = undefined;
      throw error;
    });
    return clientPromise;
  };
}
