import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import helmet from '@fastify/helmet';
import type { ServerContext } from '../server-context';
import type { Api } from './api';

/** Content-Security-Policy directives that allow nothing. */
export const DENY_ALL_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function addResponseHeaders(api: Api, { getTime }: ServerContext): Promise<void> {
  await api.register(helmet, {
    contentSecurityPolicy: { useDefaults: false, directives: DENY_ALL_DIRECTIVES },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
  });

  let isClosing = false;
  api.addHook('preClose', (done) => {
    isClosing = true;
    done();
  });
  api.addHook('onSend', (_request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, getTime());
    if (!reply.hasHeader('cache-control')) reply.header('cache-control', 'no-store');
    // A keep-alive connection that becomes idle during a shutdown would delay it until its timeout.
    if (isClosing) reply.header('connection', 'close');
    done();
  });
}
