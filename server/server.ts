import { finished } from 'node:stream';

import cors from '@fastify/cors';
import { fastify, LogController, type FastifyError, type FastifyInstance } from 'fastify';

import { CLOUD_TIMEOUT_MS, COACH_PATH, ID_HEADER } from '@/engine/cloud/contract';
import { findRefusal } from '@/engine/coach/refusal';
import type { CloudAnswer, CloudQuestion } from '@/types/cloud';

import { HttpError } from './httpError';
import { createLimits } from './limits';
import { connectModel } from './model';
import { coachSchema } from './schema';
import type { ServerSettings } from './settings';
import { paceShedding } from './shedding';

// Holds the longest valid body, even with every character written as a JSON escape.
const LARGEST_BODY_BYTES = 16 * 1024;

/** Fastify's own lines hold addresses, URLs and error text. These hold a status, a code and a time. */
function reportOutcomes(server: FastifyInstance): void {
  const waitToShed = paceShedding();
  server.setNotFoundHandler(async () => {
    throw new HttpError(404, 'NOT_FOUND', `The only endpoint is POST ${COACH_PATH}.`);
  });
  server.setErrorHandler<FastifyError>(async (error, request, reply) => {
    const { statusCode = 500, code = error.name } = error;
    request.log = request.log.child({ code });
    if (statusCode === 429 || statusCode === 503) await waitToShed();
    reply.code(statusCode);
    return { error: statusCode === 500 ? 'The server failed.' : error.message };
  });
  server.addHook('onResponse', async ({ log }, { statusCode, elapsedTime }) => {
    log[statusCode >= 500 ? 'error' : 'info']({ status: statusCode, ms: Math.round(elapsedTime) });
  });
}

export async function buildServer(
  settings: ServerSettings,
  logStream?: { write(line: string): void },
): Promise<FastifyInstance> {
  const server = fastify({
    logger: { base: null, stream: logStream },
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LARGEST_BODY_BYTES,
    requestTimeout: CLOUD_TIMEOUT_MS,
    connectionTimeout: CLOUD_TIMEOUT_MS,
    trustProxy: settings.trustedProxies,
    // By default Fastify drops an extra field and converts a wrong type. We refuse both.
    ajv: { customOptions: { removeAdditional: false, coerceTypes: false } },
  });
  reportOutcomes(server);
  server.addHook('onSend', async (_request, reply) => {
    // iOS would otherwise keep the exchange in a cache that Delete all cannot reach.
    reply.header('Cache-Control', 'no-store');
    // A kept-alive connection would hold a stopping server open for over a minute.
    if (!server.server.listening) reply.header('Connection', 'close');
  });
  await server.register(cors, {
    origin: settings.allowedOrigins,
    methods: ['POST'],
    allowedHeaders: ['Content-Type', ID_HEADER],
    maxAge: 7200,
  });
  const limits = await createLimits(server, settings.limits);
  const askModel = connectModel(settings.model);

  server.post<{ Body: CloudQuestion }>(
    COACH_PATH,
    { schema: coachSchema, onRequest: limits.byAddress, preHandler: limits.byId },
    async ({ body }, reply): Promise<CloudAnswer> => {
      const refusal = findRefusal(body.question);
      if (refusal) return { answer: refusal.answer };
      // When the app hangs up, the model is freed for someone else.
      const call = new AbortController();
      finished(reply.raw, () => call.abort());
      return { answer: await askModel(body, call) };
    },
  );
  return server;
}
