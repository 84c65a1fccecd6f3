import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { Alternative, Workout } from '@/contract/workouts';
import { apiQuery } from '@/lib/backend/api-query';

/** Those of the next 14 days are already on the device, and show at once. */
export function useAlternatives({ id, title }: Workout): UseQueryResult<Alternative[]> {
  const upcoming = useQueryClient().getQueryData(apiQuery('getUpcomingAlternatives').queryKey);
  return useQuery({
    ...apiQuery('getAlternatives', { params: { id } }),
    initialData: upcoming?.workouts.find(({ workoutId }) => workoutId === id),
    // They change with the workout, so a copy kept from an earlier look would be wrong.
    gcTime: 0,
    // After a swap that is still to be sent, the workout is one of its own alternatives.
    select: ({ alternatives }) => alternatives.filter((alternative) => alternative.title !== title),
  });
}
