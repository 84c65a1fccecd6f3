import { closeStaleUndos } from './change-log';
import { forgetUneased } from './easing';
import { withFactor } from './factor';
import type { PlanState, Reversal, WorkoutEdit } from './plan-state';
import { applyEdit, withCurrentTargets } from './plan-workouts';
import { PlanRefusal } from './refusal';
import { harmCheck, waive } from './safety-check';
import { withSchedule } from './schedule';

function putBack(state: PlanState, { before, after }: WorkoutEdit): PlanState {
  const settled = forgetUneased(state, (original) => before.some(({ id }) => id === original.id));
  return applyEdit(settled, {
    before: after,
    after: before.map((workout) => withCurrentTargets(state, workout)),
  });
}

/** What an undo breaks is the rider's choice, and its scores stay spent: the change doesn't come straight back. */
function reverse(state: PlanState, reversal: Reversal): PlanState {
  if (reversal.kind === 'schedule') return withSchedule(state, reversal.before, reversal.from);
  const next = reversal.kind === 'factor' ? withFactor(state, reversal.before) : putBack(state, reversal);
  return waive(next, harmCheck(state)(next));
}

export function undoChange(state: PlanState, changeId: string): PlanState {
  const reversal = closeStaleUndos(state).changes.find(({ id }) => id === changeId)?.reversal;
  if (!reversal) {
    throw new PlanRefusal(
      'no_longer_applies',
      "That change can't be undone: its workouts have passed or changed since.",
    );
  }
  const changes = state.changes.map((change) =>
    change.id === changeId ? { ...change, isUndone: true, reversal: null, undoUntil: null } : change,
  );
  return reverse({ ...state, changes }, reversal);
}
