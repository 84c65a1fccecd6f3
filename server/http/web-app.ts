import { existsSync } from 'node:fs';
import path from 'node:path';

import serveStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { routes } from '@/contract/routes';

// Screens such as /plan and /rides share their paths with the API. A page load carries no token, so it wants the screen.
const SHARED_PATHS = new Set<string | undefined>(
  Object.values(routes)
    .filter((route) => route.access !== 'public')
    .map((route) => route.path),
);

const A_YEAR_SEC = 365 * 24 * 3600;

/** Serves the exported web app, where there is one. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  const root = path.resolve(folder);
  if (!existsSync(path.join(root, 'index.html'))) return;

  await app.register(serveStatic, { root, wildcard: false, cacheControl: false });
  app.addHook('onRequest', async (request, reply) => {
    // Expo names these files by their content.
    if (/^\/(_expo|assets)\//.test(request.url) && !request.is404)
      reply.header('cache-control', `max-age=${A_YEAR_SEC}, immutable`);

    const { accept, authorization } = request.headers;
    const isPageLoad = request.method === 'GET' && !authorization && accept?.includes('text/html');
    if (isPageLoad && (request.is404 || request.url === '/' || SHARED_PATHS.has(request.routeOptions.url))) {
      return reply.header('cache-control', 'no-store').sendFile('index.html');
    }
  });
}
