import { randomBytes, randomUUID } from 'node:crypto';
import { openDatabase, type Database } from './database/database';
import type { PhotoStore } from './photos/photo-store';

/** The server's injected dependencies. No other module reads the clock or draws random values. */
export interface ServerContext {
  databaseUrl: string;
  database: Database;
  photoStore: PhotoStore;
  /** Epoch milliseconds. */
  getTime: () => number;
  createId: () => string;
  /** Returns at least 128 random bits as URL-safe text without periods. */
  createSecret: () => string;
}

export function createServerContext(
  databaseUrl: string,
  photoStore: PhotoStore,
  poolSize = 10,
): ServerContext {
  return {
    databaseUrl,
    database: openDatabase(databaseUrl, poolSize),
    photoStore,
    getTime: Date.now,
    createId: randomUUID,
    createSecret: () => randomBytes(24).toString('base64url'),
  };
}
