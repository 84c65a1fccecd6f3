import { OpenAI } from 'openai';
import { zodResponseFormat } from 'openai/helpers/zod';
import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { z } from 'zod';

import { DraftError } from '@/domain/plan/coach';

import { type ModelAnswer, modelAnswerSchema } from './model-answer';
import { UNUSABLE_ANSWER } from './model-workouts';

export interface ModelSettings {
  /** Of an OpenAI-compatible API, such as http://localhost:11434/v1. */
  url: string;
  model: string;
  apiKey?: string;
  /** For each of the two tries. */
  timeoutMs?: number;
}

/** Rejects with a DraftError when there is no answer, or none in the right shape. */
export type AskModel = (messages: ChatCompletionMessageParam[]) => Promise<ModelAnswer>;

const DEFAULT_TIMEOUT_MS = 180_000;
const MOST_ANSWER_TOKENS = 4096;
const ANSWER_FORMAT = zodResponseFormat(modelAnswerSchema, 'workouts');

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
    const content = await client.chat.completions
      .create(request, { signal: AbortSignal.timeout(timeoutMs) })
      .then(({ choices }) => choices[0].message.content)
      .catch(() => Promise.reject(new DraftError("The language model didn't answer.")));
    return parseAnswer(content ?? '');
  };
}
