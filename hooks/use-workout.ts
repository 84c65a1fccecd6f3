import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { Calendar } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { apiQuery } from '@/lib/backend/api-query';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { useScreenQuery } from './use-api';
import type { JoinedQuery } from './use-calendar';
import { useUnsentChanges } from './use-unsent-changes';

/** The newest copy in any reply that lists workouts. */
function savedWorkout(client: QueryClient, id: string): Workout | undefined {
  return client
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [route] }) => route === 'getCalendar' || route === 'getToday' })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pick<Calendar, 'workouts'> | undefined)?.workouts ?? [])
    .find((workout) => workout.id === id);
}

/** It starts from the saved calendar, so that it opens at once and offline. */
export function useWorkout(id: string): JoinedQuery<ShownWorkout> {
  const client = useQueryClient();
  const { applyTo } = useUnsentChanges();
  return useScreenQuery({
    ...apiQuery('getWorkout', { params: { id } }),
    initialData: () => savedWorkout(client, id),
    // The calendar is kept fresher than a copy from an earlier look would be.
    gcTime: 0,
    select: applyTo,
  });
}
