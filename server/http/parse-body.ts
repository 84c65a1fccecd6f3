import type { FastifyBodyParser, FastifyInstance } from 'fastify';

import { LIMITS } from '@/contract/limits';

import { ApiError } from './api-error';

/** A string, even an unclosed one, or what comes before a value: a comma, or the bracket of a list or object that isn't empty. */
const STRING_OR_VALUE_MARK = /"[^"\\]*(?:\\.[^"\\]*)*"?|,|[[{](?!\s*[\]}])/gs;

function holdsTooMuch(json: string): boolean {
  let [values, strings] = [0, 0];
  for (const [match] of json.matchAll(STRING_OR_VALUE_MARK)) {
    if (match.startsWith('"')) strings++;
    else values++;
    // A field has two strings at most: its name and its value.
    if (Math.max(values, strings / 2) > LIMITS.jsonValues) return true;
  }
  return false;
}

/** Values are counted in the text, since parsing a long list, and zod's error for each item, would hold up the process. */
export function jsonBodyParser(app: FastifyInstance): FastifyBodyParser<string> {
  const parse = app.getDefaultJsonParser('error', 'error');
  const tooMuch = `A request can hold at most ${LIMITS.jsonValues} fields and list items.`;
  return (request, json, done) =>
    holdsTooMuch(json) ? done(new ApiError('invalid_input', tooMuch)) : parse(request, json, done);
}
