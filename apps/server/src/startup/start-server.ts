import type { Api } from '../http/api';
import { buildServer } from '../http/build-server';
import type { ServerContext } from '../server-context';
import type { Settings } from './settings';

export async function startServer(
  context: ServerContext,
  settings: Settings,
): Promise<{ api: Api; url: string }> {
  const api = await buildServer(context, {
    logger: { level: settings.LOG_LEVEL },
    trustedProxies: settings.TRUSTED_PROXIES,
    rateLimits: {
      requests: settings.RATE_LIMIT_REQUESTS,
      signIns: settings.RATE_LIMIT_SIGN_INS,
      tracking: settings.RATE_LIMIT_TRACKING,
    },
  });
  const url = await api.listen({ host: settings.HOST, port: settings.PORT });
  return { api, url };
}
