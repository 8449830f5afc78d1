import { hash } from 'node:crypto';
import { parseDocumentNumber } from '@courier/domain/numbers/document-number';
import { RefusalError, refuse } from '@courier/domain/refusals/refusal';
import { LANGUAGES, type Language } from '@courier/domain/users/user';
import type { FastifyError, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { contentSecurityPolicy } from 'helmet';
import * as z from 'zod';
import type { Api } from '../http/api';
import { DENY_ALL_DIRECTIVES } from '../http/response-headers';
import type { ServerContext } from '../server-context';
import { readTracking } from './read-tracking';
import { renderTrackingPage, type PageContent, type PageRequest } from './tracking-page';
import { TRACKING_STYLE } from './tracking-style';
import type { TrackingProblem } from './tracking-text';

const PROBLEM_STATUS_CODES: Record<TrackingProblem, number> = {
  mistyped: 400,
  unrecognized: 400,
  not_found: 404,
  rate_limited: 429,
  unavailable: 503,
};

const PAGE_DIRECTIVES = {
  ...DENY_ALL_DIRECTIVES,
  styleSrc: [`'sha256-${hash('sha256', TRACKING_STYLE, 'base64')}'`],
  imgSrc: ["'self'", 'data:'],
  formAction: ["'self'"],
};

// An invalid parameter counts as absent, because a visitor should get a page and not a JSON error.
const textParameter = z.string().trim().max(100).catch('');
const parametersSchema = z.object({
  number: textParameter,
  photoId: textParameter,
  key: textParameter,
  lang: z.enum(LANGUAGES).optional().catch(undefined),
});

function parseParameters({ query, params }: FastifyRequest): z.output<typeof parametersSchema> {
  return parametersSchema.parse(Object.assign({}, query, params));
}

/** Browsers list languages in order of preference. */
function getBrowserLanguage({ headers }: FastifyRequest): Language {
  return /\b(id|en)\b/.exec(headers['accept-language'] ?? '')?.[0] === 'en' ? 'en' : 'id';
}

function parsePageRequest(request: FastifyRequest): PageRequest {
  const { number, key, lang } = parseParameters(request);
  return {
    language: lang ?? getBrowserLanguage(request),
    typedNumber: number,
    key,
    searchUrl: request.routeOptions.url === '/track' ? 'track' : '../track',
  };
}

function sendPage(reply: FastifyReply, content: PageContent): FastifyReply {
  return reply
    .status(content.problem ? PROBLEM_STATUS_CODES[content.problem] : 200)
    .type('text/html; charset=utf-8')
    .send(renderTrackingPage(parsePageRequest(reply.request), content));
}

/** Sends the search form for a `typedNumber` that is empty or no valid receipt number. */
function sendSearchPage(reply: FastifyReply, typedNumber: string): FastifyReply {
  if (typedNumber === '') return sendPage(reply, {});
  const isMistyped = parseDocumentNumber(typedNumber).kind === 'mistyped';
  return sendPage(reply, { problem: isMistyped ? 'mistyped' : 'unrecognized' });
}

function handlePageError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const isRateLimited = error.statusCode === 429;
  if (!isRateLimited) request.log.error({ err: error }, 'Tracking page failed');
  sendPage(reply, { problem: isRateLimited ? 'rate_limited' : 'unavailable' });
}

export function addTrackingRoutes(api: Api, { database, photoStore }: ServerContext): void {
  const countKeylessLookup = api.createRateLimit({ max: api.rateLimits.tracking });
  const setPagePolicy = contentSecurityPolicy({ useDefaults: false, directives: PAGE_DIRECTIVES });
  const pageOptions: RouteShorthandOptions = {
    schema: { hide: true },
    onRequest: (request, reply, done) => setPagePolicy(request.raw, reply.raw, () => done()),
    errorHandler: handlePageError,
  };

  api.get('/track', pageOptions, (request, reply) => {
    const { typedNumber, language } = parsePageRequest(request);
    const number = parseDocumentNumber(typedNumber);
    if (number.kind !== 'receipt') return sendSearchPage(reply, typedNumber);
    return reply.redirect(`track/${number.text}?lang=${language}`);
  });

  api.get('/track/:number', pageOptions, async (request, reply) => {
    const { typedNumber, key } = parsePageRequest(request);
    const number = parseDocumentNumber(typedNumber);
    if (number.kind !== 'receipt') return sendSearchPage(reply, typedNumber);

    const tracking = await readTracking(database, number.text, key);
    // Mobile carriers put many customers on one address, so a link with its key is never counted.
    if (!tracking?.isKeyValid) {
      const limit = await countKeylessLookup(request);
      if (!limit.isAllowed && limit.isExceeded) {
        return sendPage(reply.header('retry-after', limit.ttlInSeconds), {
          problem: 'rate_limited',
        });
      }
    }
    return sendPage(reply, tracking ? { tracking } : { problem: 'not_found' });
  });

  api.get('/track/:number/photos/:photoId', { schema: { hide: true } }, async (request, reply) => {
    const { number: typedNumber, photoId, key } = parseParameters(request);
    const number = parseDocumentNumber(typedNumber);
    const tracking =
      number.kind === 'receipt' ? await readTracking(database, number.text, key) : undefined;
    const photo = tracking?.proof?.photos.find(({ id }) => id === photoId);
    const jpeg = photo && (await photoStore.read(photo.imageHash));
    if (!jpeg) throw new RefusalError(refuse('not_found'));
    return reply.type('image/jpeg').send(jpeg);
  });
}
