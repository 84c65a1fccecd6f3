import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { ReplyOf } from '@/contract/routes';
import { apiQuery } from '@/lib/backend/api-query';

import { PLAN_FRESH_MS } from './use-plan';

export const upcomingAlternativesQuery = { ...apiQuery('getUpcomingAlternatives'), staleTime: PLAN_FRESH_MS };

/** Those of the next 14 days are already on the device, and show at once. */
export function useAlternatives(workoutId: string): UseQueryResult<ReplyOf<'getAlternatives'>> {
  const upcoming = useQueryClient().getQueryData(upcomingAlternativesQuery.queryKey);
  return useQuery({
    ...apiQuery('getAlternatives', { params: { id: workoutId } }),
    initialData: upcoming?.workouts.find((entry) => entry.workoutId === workoutId),
    // They change with the workout, so a copy kept from an earlier look would be wrong.
    gcTime: 0,
  });
}
