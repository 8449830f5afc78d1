import { createServerContext, type ServerContext } from '../server-context';
import { createPhotoStore } from './configure-photo-store';
import { checkDatabaseConnection } from './connect-client';
import type { Settings } from './settings';

export async function openServerContext(settings: Settings): Promise<ServerContext> {
  const photoStore = await createPhotoStore(settings);
  await checkDatabaseConnection(settings.DATABASE_URL);
  return createServerContext(settings.DATABASE_URL, photoStore, settings.DATABASE_POOL_SIZE);
}
