import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { fastify, type FastifyBaseLogger, type FastifyInstance, LogController } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';
import helmet from 'helmet';

import { KB, LIMITS } from '@/contract/limits';

import type { ServerContext } from './context';
import { handlers } from './handlers';
import { ApiError } from './http/api-error';
import { replyWithError } from './http/error-replies';
import { jsonBodyParser } from './http/parse-body';
import { registerRoutes } from './http/register-route';
import { serveWebApp } from './http/web-app';
import { registerSourceEndpoints } from './sources/endpoints';

const STALLED_MS = 120_000;

// Not through @fastify/helmet, which builds this again for every request.
const setSecurityHeaders = helmet({
  // Sentry's address is the app's own setting, and a first trial may run over plain HTTP.
  contentSecurityPolicy: {
    directives: {
      connectSrc: ["'self'", 'https:', 'blob:'],
      // The player's tones are preloaded as blobs.
      mediaSrc: ["'self'", 'blob:'],
      upgradeInsecureRequests: null,
    },
  },
  // A source's consent page opens as a pop-up, which must be able to hand its result back.
  crossOriginOpenerPolicy: false,
});

export async function buildApi(ctx: ServerContext): Promise<FastifyInstance> {
  const { settings } = ctx;
  const app = fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    // Fastify's own request lines hold whole URLs, and so OAuth codes and webhook secrets.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: LIMITS.jsonBodyBytes,
    // An upload or download that has stalled gives up its rider's turn, and its memory.
    connectionTimeout: STALLED_MS,
    trustProxy: settings.TRUSTED_PROXIES,
    frameworkErrors: replyWithError,
  });
  app.decorateRequest('caller', null);
  app.addContentTypeParser('application/json', { parseAs: 'string' }, jsonBodyParser(app));
  app.setValidatorCompiler(validatorCompiler);
  // Replies are typed by the contract and checked against it in tests, not again on every call.
  app.setSerializerCompiler(() => JSON.stringify);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'There is no such route.');
  });
  app.addHook('onRequest', ({ headers, raw }, reply, done) => {
    // Many clients name JSON on every call, also on one with no body, which Fastify would refuse.
    if (!Number(headers['content-length']) && !headers['transfer-encoding']) delete headers['content-type'];
    setSecurityHeaders(raw, reply.raw, () => done());
  });
  app.addHook('onResponse', (request, { statusCode: status, elapsedTime }, done) => {
    // Every open app polls, and a line for each poll that found nothing new would bury the rest.
    if (status !== 304) {
      const { log, method, routeOptions } = request;
      log.info({ method, route: routeOptions.url, status, ms: Math.round(elapsedTime) }, 'Request');
    }
    done();
  });

  await app.register(cors, {
    origin: settings.WEB_ORIGINS,
    credentials: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['content-disposition', 'etag', 'retry-after'],
    maxAge: 3600,
  });
  await app.register(cookie);
  await app.register(multipart);
  await app.register(compress, { encodings: ['gzip'], threshold: 8 * KB, globalDecompression: false });
  await serveWebApp(app, settings.WEB_DIR);

  registerRoutes(app, ctx, handlers);
  registerSourceEndpoints(app, ctx);
  return app;
}
