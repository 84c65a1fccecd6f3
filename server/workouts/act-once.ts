import { and, eq } from 'drizzle-orm';

import type { ActionResult } from '@/contract/workouts';
import type { ActionOutcome } from '@/domain/adaptation/actions';
import type { PlanState, PlanWorkout } from '@/domain/adaptation/plan-state';
import { findWorkout } from '@/domain/adaptation/plan-workouts';

import type { ServerContext } from '../context';
import { retiredWorkouts, workoutActions, workouts } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import { editPlan } from '../plans/edit-plan';
import { type RiderScope, withRider } from '../riders/rider-scope';

interface ActionCall {
  ctx: ServerContext;
  rider: { id: string };
  params: { id: string };
  body: { actionId: string };
}

/** Refuses an id that has never been one of this rider's workouts. */
async function ownWorkoutId({ tx, riderId }: RiderScope, id: string): Promise<string> {
  const [own] = await tx
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), eq(workouts.id, id)))
    .union(
      tx
        .select({ id: retiredWorkouts.workoutId })
        .from(retiredWorkouts)
        .where(and(eq(retiredWorkouts.userId, riderId), eq(retiredWorkouts.workoutId, id))),
    );
  return found(own, 'workout').id;
}

/** An action that arrives again gets its first reply, and changes nothing. */
export function actOnce(
  { ctx, rider, params, body: { actionId } }: ActionCall,
  action: (state: PlanState, workout: PlanWorkout) => ActionOutcome,
): Promise<ActionResult> {
  return withRider(ctx, rider.id, async (scope) => {
    const id = await ownWorkoutId(scope, params.id);
    const [applied] = await scope.tx
      .select({ warnings: workoutActions.warnings })
      .from(workoutActions)
      .where(and(eq(workoutActions.userId, rider.id), eq(workoutActions.actionId, actionId)));
    if (applied) return applied;

    const { warnings } = await editPlan(scope, (state) => {
      const workout = findWorkout(state, id);
      if (!workout)
        throw new ApiError(
          'no_longer_applies',
          'Your plan has changed, and that workout is no longer in it.',
        );
      return action(state, workout);
    });
    await scope.tx.insert(workoutActions).values({ userId: rider.id, actionId, warnings });
    return { warnings };
  });
}
