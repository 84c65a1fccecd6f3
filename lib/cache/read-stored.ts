import { z } from 'zod';

import type { Routes } from '@/contract/route';
import { routes } from '@/contract/routes';

import { upgradeQuery } from './first-format';
import { isPaged, type StoredQuery } from './trim-cache';

function schemaOf({ queryKey: [name], state }: StoredQuery): z.ZodType {
  if (name === 'remembered') return z.unknown();
  const reply = (routes as Partial<Routes>)[String(name)]?.reply;
  if (typeof reply !== 'object') return z.never();
  return isPaged(state.data) ? z.looseObject({ pages: z.array(reply) }) : reply;
}

/**
 * The queries in one stored value. Any version of the app may have stored it, so each reply is read through its
 * route's schema: a new field takes its default, and a reply that no longer fits is left to be fetched again.
 */
export function readStored(json: string): StoredQuery[] {
  const stored = JSON.parse(json);
  // Version 1.0 stored all of them as one value.
  const queries: StoredQuery[] = stored.clientState?.queries.flatMap(upgradeQuery) ?? [stored];
  return queries.flatMap((query) => {
    const { success, data } = schemaOf(query).safeParse(query.state.data);
    return success ? { ...query, state: { ...query.state, data } } : [];
  });
}
