import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

export const KEPT_PAGES = 6;
const KEPT_PER_ROUTE = 30;

type StoredQuery = PersistedClient['clientState']['queries'][number];

function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function firstPages<Page, Param>({
  pages,
  pageParams,
}: InfiniteData<Page, Param>): InfiniteData<Page, Param> {
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

/** A refresh that failed is stored as the last good reply. */
function trimQuery(query: StoredQuery): StoredQuery {
  const whole = query.state.data;
  const data = isPaged(whole) ? firstPages(whole) : whole;
  return {
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  };
}

/** Bounds what is stored, so that saving stays quick however long the rider's history is. */
export function trimCache(cache: PersistedClient): PersistedClient {
  const counts = new Map<unknown, number>();
  const queries = [...cache.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [route] }) => {
      const newer = counts.get(route) ?? 0;
      counts.set(route, newer + 1);
      return newer < KEPT_PER_ROUTE;
    })
    .map(trimQuery);
  return { ...cache, clientState: { queries, mutations: [] } };
}
