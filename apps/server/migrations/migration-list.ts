import { CORE_TABLES } from './001-core';
import { SYNC_TABLES } from './002-sync';
import { AUTH_TABLES } from './003-auth';
import { CASH_TABLES } from './004-cash';

/** SQL by migration name, applied in name order. A released migration never changes. */
export const MIGRATIONS: Record<string, string> = {
  '001-core': CORE_TABLES,
  '002-sync': SYNC_TABLES,
  '003-auth': AUTH_TABLES,
  '004-cash': CASH_TABLES,
};
