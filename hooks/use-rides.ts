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

import type { Ride, RideSummary } from '@/contract/rides';
import type { ReplyOf } from '@/contract/routes';
import { api } from '@/lib/backend/api';
import { allBut, apiQuery } from '@/lib/backend/api-query';

import { useRefetchOnFocus, useScreenQuery } from './use-api';

/** A refresh asks for every page again, so a longer list gets one only when something has changed. */
const MOST_PAGES_REFRESHED_ON_RETURN = 6;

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
  const staleTime = pages > MOST_PAGES_REFRESHED_ON_RETURN ? Infinity : 0;
  const query = useInfiniteQuery({ ...ridesQuery, select: ridesOf, staleTime });
  useRefetchOnFocus(ridesQuery.queryKey);
  return query;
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
