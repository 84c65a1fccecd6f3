import { sumBy } from 'es-toolkit';
import Fastify from 'fastify';
import { z } from 'zod';

import type { Assignment } from '@/server/coach/model-prompt';

import { PROSE, recklessReply, soundReply } from './model-replies';

export const MODEL_BEHAVIOURS = [
  'well',
  'badly_once',
  'badly',
  'prose',
  'rambling',
  'not_installed',
  'silent',
] as const;
export type ModelBehaviour = (typeof MODEL_BEHAVIOURS)[number];

const CONTEXT_TOKENS = 4096;
const CHARS_PER_TOKEN = 3;

const requestSchema = z.looseObject({
  model: z.string(),
  messages: z.array(z.object({ role: z.string(), content: z.string() })).min(1),
  max_tokens: z.int(),
  reasoning_effort: z.string().optional(),
});

export interface ModelStandIn {
  url: string;
  /** Everything that it has been asked, oldest first. */
  requests: z.infer<typeof requestSchema>[];
  setBehaviour(behaviour: ModelBehaviour): void;
  close(): Promise<void>;
}

const REPLIES: Record<
  Exclude<ModelBehaviour, 'not_installed' | 'silent'>,
  (assignment: Assignment) => string
> = {
  well: soundReply,
  badly_once: (assignment) => (assignment.objections.length > 0 ? soundReply : recklessReply)(assignment),
  badly: recklessReply,
  prose: () => PROSE,
  rambling: () => `{"workouts": [{"note": "${PROSE.repeat(200)}"}]}`,
};

/**
 * Speaks OpenAI's chat completions protocol on loopback. There is no model behind it. As in Ollama, a missing model
 * is a 404 and thinking spends the answer's tokens. As in vLLM, a request that outgrows the context is a 400.
 */
export async function startModelStandIn(): Promise<ModelStandIn> {
  const requests: ModelStandIn['requests'] = [];
  let behaviour: ModelBehaviour = 'well';

  const server = Fastify({ forceCloseConnections: true });
  server.post('/v1/chat/completions', async (request, reply) => {
    const asked = requestSchema.parse(request.body);
    requests.push(asked);
    if (behaviour === 'silent') return reply.hijack();
    if (behaviour === 'not_installed')
      return reply
        .code(404)
        .send({ error: { type: 'not_found_error', message: `model '${asked.model}' not found` } });

    const tokens =
      Math.ceil(sumBy(asked.messages, ({ content }) => content.length) / CHARS_PER_TOKEN) + asked.max_tokens;
    if (tokens > CONTEXT_TOKENS) {
      const message = `The context holds ${CONTEXT_TOKENS} tokens, and ${tokens} were asked for.`;
      return reply.code(400).send({ error: { type: 'invalid_request_error', message } });
    }

    const answer = REPLIES[behaviour](JSON.parse(asked.messages[asked.messages.length - 1].content));
    const content =
      asked.reasoning_effort === 'none' ? answer.slice(0, asked.max_tokens * CHARS_PER_TOKEN) : '';
    return {
      id: `chatcmpl-${requests.length}`,
      object: 'chat.completion',
      created: Math.floor(Date.now() / 1000),
      model: asked.model,
      choices: [
        {
          index: 0,
          finish_reason: content === answer ? 'stop' : 'length',
          message: { role: 'assistant', content },
        },
      ],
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
