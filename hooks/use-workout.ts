import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { apiQuery } from '@/lib/backend/api-query';
import { type ShownWorkout, withQueuedActions } from '@/lib/offline/workout-action';

import { usePlan } from './use-plan';

type WorkoutQuery = Omit<UseQueryResult, 'data'> & { data: ShownWorkout | undefined };

/** Read from the plan, so that it opens at once and offline. Only one from outside the plan is asked for. */
export function useWorkout(id: string): WorkoutQuery {
  const plan = usePlan();
  const inPlan = plan.data?.workouts.find((workout) => workout.id === id);
  const isOutsidePlan = plan.data !== undefined && !inPlan;
  const outside = useQuery({
    ...apiQuery('getWorkout', { params: { id } }),
    enabled: isOutsidePlan,
    select: (workout) => withQueuedActions(workout, []),
  });
  return isOutsidePlan ? outside : { ...plan, data: inPlan };
}
