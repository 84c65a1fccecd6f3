import type { InfiniteData } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';
import { orderBy } from 'es-toolkit';

export const KEPT_PAGES = 6;
const KEPT_PER_ROUTE = 30;
/** Android can't read back a value of 2 MB. */
const MOST_CHARS_EACH = 1_500_000;
/** Android stores 6 MB in all and browsers about 5, and unsent work must always find room. */
const MOST_CHARS_IN_ALL = 2_000_000;
/** What a rider can't train offline without. These get room first. */
const NEEDED: unknown[] = [
  'getAccount',
  'getFeatures',
  'getToday',
  'getSeason',
  'getCalendar',
  'getUpcomingAlternatives',
  'getEvents',
  'remembered',
];

export type StoredQuery = PersistedClient['clientState']['queries'][number];

export function isPaged(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

export function firstPages<Page, Param>({
  pages,
  pageParams,
}: InfiniteData<Page, Param>): InfiniteData<Page, Param> {
  return { pages: pages.slice(0, KEPT_PAGES), pageParams: pageParams.slice(0, KEPT_PAGES) };
}

/** A refresh that failed is stored as the last good reply. */
export function serializeQuery(query: StoredQuery): string {
  const whole = query.state.data;
  const data = isPaged(whole) ? firstPages(whole) : whole;
  return JSON.stringify({
    ...query,
    state: { ...query.state, data, status: 'success', error: null, fetchFailureReason: null },
  });
}

/** The queries that there is room to store. */
export function trimCache(queries: StoredQuery[], charsOf: (query: StoredQuery) => number): StoredQuery[] {
  const counts = new Map<unknown, number>();
  let room = MOST_CHARS_IN_ALL;
  return orderBy(
    queries,
    [({ queryKey }) => NEEDED.includes(queryKey[0]), ({ state }) => state.dataUpdatedAt],
    ['desc', 'desc'],
  ).filter((query) => {
    const newer = counts.get(query.queryKey[0]) ?? 0;
    if (newer === KEPT_PER_ROUTE || charsOf(query) > Math.min(room, MOST_CHARS_EACH)) return false;
    counts.set(query.queryKey[0], newer + 1);
    room -= charsOf(query);
    return true;
  });
}
