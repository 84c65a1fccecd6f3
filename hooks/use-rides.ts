import {
  type InfiniteData,
  infiniteQueryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useMutation,
  type UseMutationResult,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSegments } from 'expo-router';
import { useEffect } from 'react';

import type { Ride, RideSummary } from '@/contract/rides';
import type { ReplyOf } from '@/contract/routes';
import { api } from '@/lib/backend/api';
import { allBut, apiQuery } from '@/lib/backend/api-query';
import { firstPages, KEPT_PAGES } from '@/lib/cache/trim-cache';

import { useScreenQuery, useWhileOnShow } from './use-api';

const ridesQuery = infiniteQueryOptions({
  queryKey: ['getRides'],
  queryFn: ({ pageParam }) => api('getRides', { query: { cursor: pageParam ?? undefined } }),
  initialPageParam: null as string | null,
  getNextPageParam: ({ nextCursor }) => nextCursor,
});

function ridesOf({ pages }: InfiniteData<ReplyOf<'getRides'>>): RideSummary[] {
  return pages.flatMap(({ rides }) => rides);
}

/** The pages loaded so far, newest ride first. */
export function useRides(): UseInfiniteQueryResult<RideSummary[]> {
  const pages = useQueryClient().getQueryData(ridesQuery.queryKey)?.pages.length ?? 0;
  // A refresh asks for every page again, so a long list gets one only when something has changed.
  const staleTime = pages > KEPT_PAGES ? Infinity : 0;
  return useInfiniteQuery({ ...ridesQuery, select: ridesOf, staleTime, enabled: useWhileOnShow() });
}

/** Drops a long list's older pages while another tab is in front, so that changes made there don't fetch them all. */
export function useRideListTrimming(): void {
  const client = useQueryClient();
  const [group, tab]: string[] = useSegments();
  const isAway = group === '(tabs)' && tab !== 'rides';
  useEffect(() => {
    if (isAway) client.setQueryData(ridesQuery.queryKey, (list) => list && firstPages(list));
  }, [client, isAway]);
}

export function useRide(id: string): UseQueryResult<Ride> {
  return useScreenQuery(apiQuery('getRide', { params: { id } }));
}

/** The ride leaves the list at once, however long the list takes to refresh. */
export function useRideDeletion(id: string): UseMutationResult<unknown, Error, void> {
  const client = useQueryClient();
  return useMutation({
    mutationFn: () => api('deleteRide', { params: { id } }),
    onSuccess() {
      client.setQueryData(
        ridesQuery.queryKey,
        (list) =>
          list && {
            ...list,
            pages: list.pages.map((page) => ({
              ...page,
              rides: page.rides.filter((ride) => ride.id !== id),
            })),
          },
      );
      void client.invalidateQueries(allBut('getRide'));
    },
  });
}
