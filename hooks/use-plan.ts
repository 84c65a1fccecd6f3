import type { UseQueryResult } from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Plan } from '@/contract/plans';
import { apiQuery } from '@/lib/backend/api-query';
import { useQueuedActions } from '@/lib/offline/action-queue';
import { type ShownWorkout, withQueuedActions } from '@/lib/offline/workout-action';

import { useAccount } from './use-account';
import { useScreenQuery } from './use-api';

export interface ShownPlan extends Plan {
  workouts: ShownWorkout[];
}

/** A plan is large, and any change that Today reveals refreshes it, so each screen needn't ask again. */
export const PLAN_FRESH_MS = 60_000;
export const planQuery = { ...apiQuery('getPlan'), staleTime: PLAN_FRESH_MS };

/** The plan with the rider's unsent actions already applied. */
export function usePlan(): UseQueryResult<ShownPlan> {
  const queue = useQueuedActions(useAccount().id);
  const select = useCallback(
    (plan: Plan) => ({
      ...plan,
      workouts: plan.workouts.map((workout) => withQueuedActions(workout, queue)),
    }),
    [queue],
  );
  return useScreenQuery({ ...planQuery, select });
}
