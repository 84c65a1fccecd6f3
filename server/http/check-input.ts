import { validatorCompiler } from 'fastify-type-provider-zod';

import { LIMITS } from '@/contract/limits';

import { ApiError } from './api-error';

function holdsTooMuch(input: unknown): boolean {
  const found = [input];
  for (const value of found) {
    if (typeof value !== 'object' || value === null) continue;
    const inner = Array.isArray(value) ? value : Object.values(value);
    if (found.length - 1 + inner.length > LIMITS.jsonValues) return true;
    found.push(...inner);
  }
  return false;
}

/** zod checks every item of a list before its length, and words an error for each, so the size is checked first. */
export const compileInputCheck: typeof validatorCompiler = (definition) => {
  const check = validatorCompiler(definition);
  const tooMuch = `A request can hold at most ${LIMITS.jsonValues} fields and list items.`;
  return (input) => (holdsTooMuch(input) ? { error: new ApiError('invalid_input', tooMuch) } : check(input));
};
