import Fastify from 'fastify';
import { z } from 'zod';

import type { Assignment } from '@/server/coach/model-prompt';

import { PROSE, recklessReply, soundReply } from './model-replies';

export const MODEL_BEHAVIOURS = ['well', 'badly_once', 'badly', 'prose', 'silent'] as const;
export type ModelBehaviour = (typeof MODEL_BEHAVIOURS)[number];

const requestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
});

export interface ModelStandIn {
  url: string;
  /** Everything that it has been asked, oldest first. */
  requests: z.infer<typeof requestSchema>[];
  setBehaviour(behaviour: ModelBehaviour): void;
  close(): Promise<void>;
}

const REPLIES: Record<Exclude<ModelBehaviour, 'silent'>, (assignment: Assignment) => string> = {
  well: soundReply,
  badly_once: (assignment) => (assignment.objections.length > 0 ? soundReply : recklessReply)(assignment),
  badly: recklessReply,
  prose: () => PROSE,
};

/** Speaks OpenAI's chat completions protocol on loopback. There is no model behind it. */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const requests: ModelStandIn['requests'] = [];
  let behaviour: ModelBehaviour = 'well';

  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', async (request, reply) => {
    const asked = requestSchema.parse(request.body);
    requests.push(asked);
    if (behaviour === 'silent') return reply.hijack();

    const content = REPLIES[behaviour](JSON.parse(asked.messages[asked.messages.length - 1].content));
    return {
      id: `chatcmpl-${requests.length}`,
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: asked.model,
      choices: [{ index: 0, finish_reason: 'stop', message: { role: 'assistant', content } }],
    };
  });

  return {
    url: `${await server.listen({ host: '127.0.0.1', port: 0 })}/v1`,
    requests,
    setBehaviour: (next) => {
      behaviour = next;
    },
    close: () => server.close(),
  };
}
