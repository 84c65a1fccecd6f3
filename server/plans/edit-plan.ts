import type { PlanState } from '@/domain/adaptation/plan-state';
import { editBetween } from '@/domain/adaptation/plan-workouts';
import { PlanRefusal } from '@/domain/adaptation/refusal';
import { markStatuses } from '@/domain/adaptation/statuses';

import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { loadPlan, type StoredPlan } from './load-plan';
import { savePlan } from './save-plan';

/** The plan as it stands now, even if the midnight work is still to run. */
export async function currentState(scope: RiderScope): Promise<PlanState> {
  return markStatuses((await loadPlan(scope)).state);
}

/** Saves the plan, and settles what follows from it. */
export async function commitPlan(scope: RiderScope, stored: StoredPlan, next: PlanState): Promise<void> {
  await savePlan(scope, stored, next);
  const { before, after } = editBetween(stored.state, next);
  const dates = [...before, ...after].map(({ date }) => date);
  scope.workoutDates.push(...dates.filter((date) => date <= scope.today));
  await scope.ctx.recompute(scope);
}

export async function editPlan<Outcome extends { state: PlanState }>(
  scope: RiderScope,
  edit: (state: PlanState) => Outcome,
): Promise<Outcome> {
  const stored = await loadPlan(scope);
  try {
    const outcome = edit(markStatuses(stored.state));
    await commitPlan(scope, stored, outcome.state);
    return outcome;
  } catch (error) {
    throw error instanceof PlanRefusal ? new ApiError(error.code, error.message) : error;
  }
}
