import { type QueryClient, useQueryClient } from '@tanstack/react-query';

import type { Calendar } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { apiQuery } from '@/lib/backend/api-query';
import type { ShownWorkout } from '@/lib/offline/workout-action';

import { useScreenQuery } from './use-api';
import type { JoinedQuery } from './use-calendar';
import { useUnsentChanges } from './use-unsent-changes';

/** The newest copy in any reply that lists workouts and came after `sinceMs`. */
function listedSince(client: QueryClient, id: string, sinceMs: number): Workout | undefined {
  return client
    .getQueryCache()
    .findAll({ predicate: ({ queryKey: [route] }) => route === 'getCalendar' || route === 'getToday' })
    .filter(({ state }) => state.dataUpdatedAt > sinceMs)
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Pick<Calendar, 'workouts'>).workouts)
    .find((workout) => workout.id === id);
}

/** The saved calendar stands in until the server answers, so that a workout opens at once and offline. */
export function useWorkout(id: string): JoinedQuery<ShownWorkout> {
  const { applyTo } = useUnsentChanges();
  const query = useScreenQuery(apiQuery('getWorkout', { params: { id } }));
  const workout = listedSince(useQueryClient(), id, query.dataUpdatedAt) ?? query.data;
  return { ...query, data: workout && applyTo(workout) };
}
