import type { FastifyInstance, FastifySchema } from 'fastify';
import { z } from 'zod';

import { errorSchema } from '@/contract/errors';
import type { Route } from '@/contract/route';

import { admitCaller, type Caller } from '../auth/caller';
import type { ServerContext } from '../context';
import type { Download } from './handler';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export function routeSchema({ params, query, body, reply }: Route): FastifySchema {
  return {
    ...(params && { params }),
    ...(query && { querystring: query }),
    ...(typeof body === 'object' && { body }),
    response: {
      ...(reply ? { 200: reply === 'file' ? z.file() : reply } : { 204: z.null() }),
      default: errorSchema,
    },
  };
}

/** `handler` is typed against `route` where it is declared, by `Handlers`. */
export function registerRoute(
  app: FastifyInstance,
  ctx: ServerContext,
  route: Route,
  handler: (call: never) => Promise<unknown>,
): void {
  app.route({
    method: route.method,
    url: route.path,
    schema: routeSchema(route),
    // Before the body is read, so that a stranger's upload costs nothing.
    onRequest: async (request) => {
      if (route.access !== 'public')
        request.caller = await admitCaller(ctx, request.headers.authorization, route.access);
    },
    handler: async (request, reply) => {
      const { params, query, body, caller } = request;
      const result = await handler({ ctx, request, reply, params, query, body, rider: caller } as never);
      reply.header('cache-control', 'no-store');
      if (!route.reply) return reply.code(204).send();
      if (route.reply !== 'file') return result;

      const file = result as Download;
      return reply
        .type(file.type)
        .header('content-disposition', `attachment; filename="${file.name}"`)
        .send(file.body);
    },
  });
}
