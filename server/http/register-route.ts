import type { FastifyInstance, FastifyReply, FastifySchema } from 'fastify';
import { z } from 'zod';

import { errorSchema } from '@/contract/errors';
import type { Route } from '@/contract/route';
import { type RouteName, routes } from '@/contract/routes';

import { admitCaller, type Caller, type OnboardedCaller } from '../auth/caller';
import { addressOf } from '../auth/throttle';
import type { ServerContext } from '../context';
import { passMidnight } from '../plans/midnight';
import type { Download, Handlers } from './handler';
import { listsTag, replyTag } from './reply-tag';
import { createRiderShare } from './rider-share';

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

function sendResult(reply: FastifyReply, route: Route, result: unknown): FastifyReply {
  if (!route.reply) return reply.code(204).send();
  if (route.reply !== 'file') return reply.send(result);

  const { name, type, body } = result as Download;
  return reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(body);
}

export function registerRoutes(
  app: FastifyInstance,
  ctx: ServerContext,
  handlers: Handlers<typeof routes>,
): void {
  const share = createRiderShare(ctx.settings);

  for (const name of Object.keys(routes) as RouteName[]) {
    const route: Route = routes[name];
    // Each is typed against its own route where it is declared.
    const handler: (call: never) => Promise<unknown> = handlers[name];
    app.route({
      method: route.method,
      url: route.path,
      schema: routeSchema(route),
      // Before the body is read, so that a stranger's upload costs nothing.
      onRequest: async (request) => {
        if (route.access === 'public') return;
        request.caller = await admitCaller(ctx, request.headers.authorization, route.access);
        await share.count(request.caller.id, route);
      },
      onSend: ({ caller }, _reply, body, done) => {
        if (caller && typeof body === 'string') share.countReply(caller.id, body);
        done();
      },
      handler: async (request, reply) => {
        const { params, query, body, headers, caller: rider } = request;
        reply.header('cache-control', 'no-store');
        const tag = route.followsRevision && replyTag(rider as OnboardedCaller);
        if (tag && listsTag(headers['if-none-match'], tag)) return reply.code(304).header('etag', tag).send();

        async function run(): Promise<unknown> {
          if (route.access === 'subscriber') {
            const { id: riderId, today, plannedOn } = rider as OnboardedCaller;
            if (plannedOn !== today) await passMidnight(ctx, { riderId });
          }
          return handler({ ctx, request, reply, params, query, body, rider } as never);
        }
        const result = await share.inTurn(rider?.id ?? addressOf(request), route, run);
        if (tag) reply.header('etag', tag);
        return sendResult(reply, route, result);
      },
    });
  }
}
