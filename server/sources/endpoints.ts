// The routes that sources and their consent pages call. The app calls none, so they aren't in the contract.
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { providerField } from '@/contract/connections';
import { LIMITS } from '@/contract/limits';

import { hashSecret } from '../auth/secrets';
import type { ServerContext } from '../context';
import { ApiError } from '../http/api-error';
import { returnFromConsent } from './links/consent';
import type { RideSource } from './ride-source';
import { saveEvents } from './sync/webhook-events';
import { parseSourceJson } from './wire/source-json';

const WEBHOOK_PATH = '/webhooks/:provider/:secret';
const STALE_CONSENT = 'This link has already been used. Go back to Pacewright to see your connections.';

const sourceParams = z.object({ provider: providerField, secret: z.string().default('') });
const consentAnswer = z.object({
  state: z.string(),
  code: z.string().optional(),
  scope: z.string().optional(),
  error: z.string().optional(),
});

function webhookSource({ sources }: ServerContext, request: FastifyRequest): RideSource {
  const { data } = sourceParams.safeParse(request.params);
  const source = data && sources[data.provider];
  // Comparing hashes keeps the time taken from revealing the secret.
  if (source && hashSecret(data.secret) === hashSecret(source.webhookSecret)) return source;
  throw new ApiError('not_found', 'There is no such webhook.');
}

function readOrRefuse<Value>(read: () => Value): Value {
  try {
    return read();
  } catch {
    throw new ApiError('invalid_input', "This isn't a message that the source sends.");
  }
}

function registerWebhooks(app: FastifyInstance, ctx: ServerContext): void {
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', { parseAs: 'string' }, (_request, text, done) => done(null, text));
  // Before the body is read, so that a stranger's 10 MB cost nothing.
  app.addHook('onRequest', async (request) => void webhookSource(ctx, request));

  app.get(WEBHOOK_PATH, async (request) => {
    const source = webhookSource(ctx, request);
    return readOrRefuse(() => source.answerHandshake?.(request.query) ?? {});
  });
  app.post<{ Body: string }>(WEBHOOK_PATH, { bodyLimit: LIMITS.webhookBodyBytes }, async (request) => {
    const source = webhookSource(ctx, request);
    const events = readOrRefuse(() => source.readWebhook(parseSourceJson(request.body)));
    await saveEvents(ctx, source, events);
    return {};
  });
}

export function registerSourceEndpoints(app: FastifyInstance, ctx: ServerContext): void {
  app.get('/connections/:provider/callback', async (request, reply) => {
    const provider = sourceParams.safeParse(request.params).data?.provider;
    const source = provider && ctx.sources[provider];
    const answer = consentAnswer.safeParse(request.query).data;
    const returnLink = source && answer && (await returnFromConsent(ctx, source, answer));
    return returnLink ? reply.redirect(returnLink) : reply.code(400).send(STALE_CONSENT);
  });
  // A plugin of its own, since Fastify's JSON parser would round 64-bit ids.
  app.register(async (webhooks) => registerWebhooks(webhooks, ctx));
}
