import { type FetchStatus, useQueries, type UseQueryResult } from '@tanstack/react-query';
import { sortBy, uniq, uniqBy } from 'es-toolkit';

import type { Calendar } from '@/contract/plans';
import type { LocalDate } from '@/domain/calendar';
import { apiQuery } from '@/lib/backend/api-query';
import { fortnightFrom, fortnightsOver } from '@/lib/cache/fortnights';
import { useQueuedActions } from '@/lib/offline/action-queue';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { useAccount } from './use-account';
import { useWhileOnShow } from './use-api';
import { PLAN_FRESH_MS } from './use-season';
import { useUnsentChanges } from './use-unsent-changes';

export interface ShownCalendar extends Calendar {
  workouts: ShownWorkout[];
}

export interface JoinedQuery<Data> {
  data: Data | undefined;
  error: Error | null;
  fetchStatus: FetchStatus;
  isLoading: boolean;
  refetch: () => unknown;
}

type FortnightQuery = ReturnType<typeof apiQuery<'getCalendar'>> & { staleTime: number };

export function fortnightQuery(from: LocalDate): FortnightQuery {
  return { ...apiQuery('getCalendar', { query: fortnightFrom(from) }), staleTime: PLAN_FRESH_MS };
}

/** Several queries as one, which is as far along as the slowest. */
export function joinQueries<Data>(parts: JoinedQuery<unknown>[], data: Data | undefined): JoinedQuery<Data> {
  const slowest = parts.find((part) => !part.data) ?? parts.find((part) => part.error) ?? parts[0];
  return {
    data,
    error: slowest.error,
    fetchStatus: slowest.fetchStatus,
    isLoading: slowest.isLoading,
    refetch: () => Promise.all(parts.map((part) => part.refetch())),
  };
}

function joinFortnights(results: UseQueryResult<Calendar>[]): JoinedQuery<Calendar> {
  const newestFirst = sortBy(results, [(result) => -result.dataUpdatedAt]).flatMap(({ data }) => data ?? []);
  if (newestFirst.length < results.length) return joinQueries<Calendar>(results, undefined);
  const workouts = newestFirst.flatMap((fortnight) => fortnight.workouts);
  return joinQueries(results, {
    // A workout that has just moved can still be in the older reply.
    workouts: uniqBy(workouts, ({ id }) => id),
    rides: newestFirst.flatMap(({ rides }) => rides),
    setDays: newestFirst.flatMap(({ setDays }) => setDays),
    warnings: newestFirst.flatMap(({ warnings }) => warnings),
  });
}

/** These days at least, with the rider's unsent changes already applied. */
export function useCalendar(from: LocalDate, to: LocalDate): JoinedQuery<ShownCalendar> {
  const queue = useQueuedActions(useAccount().id);
  const { applyTo } = useUnsentChanges();
  const enabled = useWhileOnShow();
  const movedOutOf = queue.flatMap(({ movedFrom }) =>
    movedFrom ? fortnightsOver(movedFrom, movedFrom) : [],
  );
  const { data, ...state } = useQueries({
    queries: uniq([...fortnightsOver(from, to), ...movedOutOf]).map((monday) => ({
      ...fortnightQuery(monday),
      enabled,
    })),
    combine: joinFortnights,
  });
  return {
    ...state,
    data: data && { ...data, workouts: data.workouts.map(applyTo) },
  };
}
