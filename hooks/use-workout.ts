import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { Calendar } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { apiQuery } from '@/lib/backend/api-query';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { type ShownWorkout, withQueuedActions } from '@/lib/offline/workout-action';

import { useAccount } from './use-account';
import { useScreenQuery } from './use-api';
import type { JoinedQuery } from './use-calendar';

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
  const queue = useQueuedActions(useAccount().id);
  return useScreenQuery({
    ...apiQuery('getWorkout', { params: { id } }),
    initialData: () => savedWorkout(client, id),
    // The calendar is kept fresher than a copy from an earlier look would be.
    gcTime: 0,
    select: (workout) => withQueuedActions(workout, queue),
  });
}
