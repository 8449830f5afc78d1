import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyRequest } from 'fastify';
import type { Api } from './api';

/** Requests per minute. Each server process counts its own. */
export interface RateLimits {
  /** Per signed-in user, and per client address on public routes. */
  requests: number;
  /** Per client address. The sign-in throttle separately limits the attempts per email. */
  signIns: number;
  /** Tracking lookups without the receipt's key, per client address. */
  tracking: number;
}

declare module 'fastify' {
  interface FastifyInstance {
    rateLimits: RateLimits;
  }
}

export const DEFAULT_RATE_LIMITS: RateLimits = { requests: 30_000, signIns: 300, tracking: 30 };

/** A branch's phones share one address, so a signed-in request counts against its user. */
function getRateLimitKey(request: FastifyRequest): string {
  return request.caller ? request.caller.user.id : normalizeIP(request.ip);
}

export async function addRateLimits(api: Api, rateLimits: RateLimits): Promise<void> {
  api.decorate('rateLimits', rateLimits);
  await api.register(rateLimit, {
    max: rateLimits.requests,
    timeWindow: '1 minute',
    keyGenerator: getRateLimitKey,
    // Only a refusal reports the limit.
    addHeadersOnExceeding: {
      'x-ratelimit-limit': false,
      'x-ratelimit-remaining': false,
      'x-ratelimit-reset': false,
    },
  });
}
