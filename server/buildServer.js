import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';

import { ApiError, sendError } from './errors.js';
import { registerSbarRoute } from './sbar/registerSbarRoute.js';
import { registerTranscribeRoute } from './transcribe/registerTranscribeRoute.js';

const REQUEST_UPLOAD_TIMEOUT_MS = 30_000;

async function disableCaching(request, reply) {
  reply.header('cache-control', 'no-store');
}

async function logResponse(request, reply) {
  request.log.info(
    {
      method: request.method,
      route: request.routeOptions.url,
      statusCode: reply.statusCode,
      durationMs: Math.round(reply.elapsedTime),
    },
    'Request completed',
  );
}

/**
 * Returns a Fastify instance that is not listening yet. `config` comes from `parseServerConfig`.
 * `languageModel` and the optional `speechModel` have the interfaces that `createLanguageModel` and
 * `createSpeechModel` return.
 */
export function buildServer({ config, languageModel, speechModel, logStream }) {
  const server = Fastify({
    logger: { level: config.LOG_LEVEL, stream: logStream },
    // Fastify's own request log contains the client address and the raw URL.
    logController: new LogController({ disableRequestLogging: true }),
    // Fastify's defaults would drop unknown fields and coerce types instead of refusing them.
    ajv: { customOptions: { removeAdditional: false, coerceTypes: false } },
    trustProxy: config.TRUST_PROXY ?? false,
    requestTimeout: REQUEST_UPLOAD_TIMEOUT_MS,
    frameworkErrors: sendError,
    // Fastify's shutdown response has a different error shape.
    return503OnClosing: false,
  });

  server.removeContentTypeParser('text/plain');
  server.setErrorHandler(sendError);
  server.setNotFoundHandler(() => {
    throw new ApiError('NOT_FOUND', 'Route not found');
  });
  server.addHook('onRequest', disableCaching);
  server.addHook('onResponse', logResponse);

  server.register(rateLimit, {
    global: false,
    timeWindow: '1 minute',
    errorResponseBuilder: (request, { max, after }) =>
      new ApiError('RATE_LIMITED', `Limit of ${max} requests exceeded; retry in ${after}`),
  });
  server.register(registerSbarRoute, { config, languageModel });
  server.register(registerTranscribeRoute, { config, speechModel });
  server.get('/health', async () => ({ status: 'ok' }));

  return server;
}
