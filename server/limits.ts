import { createHash } from 'node:crypto';

import rateLimit, { normalizeIP } from '@fastify/rate-limit';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { Redis } from 'ioredis';

import { ID_HEADER } from '@/engine/cloud/contract';

import { HttpError } from './httpError';
import type { LimitSettings } from './settings';

type Limit = (request: FastifyRequest, reply: FastifyReply) => Promise<void>;

const WINDOW_MS = 10 * 60_000;
const REDIS_TIMEOUT_MS = 500;

async function connectRedis(server: FastifyInstance, url: string): Promise<Redis> {
  const redis = new Redis(url, {
    lazyConnect: true,
    // While Redis is away or silent, commands fail quickly rather than pile up.
    enableOfflineQueue: false,
    maxRetriesPerRequest: 0,
    commandTimeout: REDIS_TIMEOUT_MS,
    socketTimeout: 4 * REDIS_TIMEOUT_MS,
  });
  redis.on('error', ({ message }) => server.log.error(`Redis: ${message}`));
  server.addHook('onClose', async () => redis.disconnect());
  // The listener above has logged a failure, and the client goes on trying.
  await redis.connect().catch(() => undefined);
  return redis;
}

export async function createLimits(
  server: FastifyInstance,
  { perAddress, perId, redisUrl }: LimitSettings,
): Promise<{ byAddress: Limit; byId: Limit }> {
  const redis = redisUrl && (await connectRedis(server, redisUrl));
  await server.register(rateLimit, { global: false, redis, nameSpace: 'chairnote-' });

  function limit(name: string, max: number, identify: (request: FastifyRequest) => string): Limit {
    const count = server.createRateLimit({
      max,
      timeWindow: WINDOW_MS,
      keyGenerator: (request) =>
        `${name}-${createHash('sha256').update(identify(request)).digest('base64url')}`,
    });
    return async (request, reply) => {
      const tally = await count(request).catch(() => {
        // The limits are all that guards the model, so without them nothing is let through.
        throw new HttpError(503, 'LIMITS_UNAVAILABLE', 'The Coach is unavailable.');
      });
      if (tally.isAllowed || !tally.isExceeded) return;
      reply.header('Retry-After', tally.ttlInSeconds);
      throw new HttpError(429, `LIMIT_BY_${name}`, 'Too many questions. Try again later.');
    };
  }

  return {
    byAddress: limit('ADDRESS', perAddress, ({ ip }) => normalizeIP(ip)),
    byId: limit('ID', perId, ({ headers }) => String(headers[ID_HEADER.toLowerCase()])),
  };
}
