import { APIError, OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import type { Logger } from 'pino';
import { z } from 'zod';

import { DraftError, type ModelAnswer, modelAnswerSchema, UNUSABLE_ANSWER } from './model-answer';

export interface ModelSettings {
  /** Of an OpenAI-compatible API, such as http://localhost:11434/v1. */
  url: string;
  model: string;
  apiKey?: string;
  /** For each answer. */
  timeoutMs?: number;
  /** Is told what the model's server said of a request that failed. */
  log?: Logger;
}

/** Rejects with a DraftError when there is no answer, or none in the right shape. */
export type AskModel = (messages: ChatCompletionMessageParam[]) => Promise<ModelAnswer>;

const DEFAULT_TIMEOUT_MS = 120_000;
/** With the answer this fits 4,096 tokens, which is Ollama's context on a small machine. A token is 3 characters or more. */
export const MOST_PROMPT_CHARS = 6000;
const MOST_ANSWER_TOKENS = 2000;
/** Thinking would spend the answer's tokens. Ollama reads the first of these, and llama.cpp and vLLM the second. */
const NO_THINKING = { reasoning_effort: 'none', chat_template_kwargs: { enable_thinking: false } } as const;
const ANSWER_FORMAT = zodResponseFormat(modelAnswerSchema, 'workouts');

/** For the rider. None of these goes better at once, so none comes with objections for a second try. */
function describeFailure(error: unknown, hasTimedOut: boolean): string {
  if (hasTimedOut) return 'The language model took too long to answer.';
  const status = error instanceof APIError ? error.status : undefined;
  if (!status) return "The language model couldn't be reached.";
  if (status === 404) return "The language model that this server asks for isn't installed.";
  if (status === 401 || status === 403) return "The language model didn't accept this server's key.";
  return status === 429 || status >= 500
    ? 'The language model is busy or out of order.'
    : 'The language model refused the request.';
}

function parseAnswer(content: string): ModelAnswer {
  try {
    return modelAnswerSchema.parse(JSON.parse(content));
  } catch (error) {
    const objection =
      error instanceof z.ZodError ? z.prettifyError(error) : 'The answer must be JSON and nothing else.';
    throw new DraftError(UNUSABLE_ANSWER, [objection]);
  }
}

export function createModelClient({
  url,
  model,
  apiKey,
  timeoutMs = DEFAULT_TIMEOUT_MS,
  log,
}: ModelSettings): AskModel {
  const client = new OpenAI({
    // Parsed first, because the client would take an empty address to mean a hosted service.
    baseURL: new URL(url).href,
    // The client insists on a key, though most self-hosted servers ignore it.
    apiKey: apiKey || 'none',
    maxRetries: 0,
  });

  return async (messages) => {
    const request = { model, messages, response_format: ANSWER_FORMAT, max_tokens: MOST_ANSWER_TOKENS };
    // The client's own timeout doesn't cover a reply that stalls part-way.
    const signal = AbortSignal.timeout(timeoutMs);
    const { content, isCutOff } = await client.chat.completions
      .create({ ...request, ...NO_THINKING }, { signal })
      .then(({ choices: [choice] }) => ({
        content: choice.message.content,
        isCutOff: choice.finish_reason === 'length',
      }))
      .catch((error) => {
        const failure = describeFailure(error, signal.aborted);
        // A server may quote the prompt, which holds nothing that identifies the rider.
        log?.warn({ model, said: String(error).slice(0, 500) }, failure);
        throw new DraftError(failure);
      });
    if (isCutOff) {
      throw new DraftError('The language model ran out of room before it had finished.', [
        'The answer was cut off. Keep each note short, and write nothing but the JSON.',
      ]);
    }
    return parseAnswer(content ?? '');
  };
}
