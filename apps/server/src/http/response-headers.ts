import { SERVER_TIME_HEADER } from '@courier/domain/sync/protocol';
import helmet from 'helmet';
import type { ServerContext } from '../server-context';
import type { Api } from './api';

/** Content-Security-Policy directives that allow nothing. */
export const DENY_ALL_DIRECTIVES = {
  defaultSrc: ["'none'"],
  baseUri: ["'none'"],
  frameAncestors: ["'none'"],
};

export function addResponseHeaders(api: Api, { getTime }: ServerContext): void {
  // The Fastify plugin for Helmet would build this middleware again for every request.
  const setSecurityHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: DENY_ALL_DIRECTIVES },
    strictTransportSecurity: { includeSubDomains: false },
    xFrameOptions: { action: 'deny' },
    // These affect no page without scripts or external links, and a phone pays for them on every poll.
    originAgentCluster: false,
    xDnsPrefetchControl: false,
    xXssProtection: false,
    xDownloadOptions: false,
    xPermittedCrossDomainPolicies: false,
  });
  api.addHook('onRequest', (request, reply, done) => {
    setSecurityHeaders(request.raw, reply.raw, () => done());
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
