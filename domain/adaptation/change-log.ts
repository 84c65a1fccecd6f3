import { earliestOf, latestOf, type LocalDate } from '../calendar';
import type { Change, ChangeWords, PlanState, PlanWorkout, Reversal, WorkoutEdit } from './plan-state';
import { applyEdit, findWorkout } from './plan-workouts';

type Author = Change['madeBy'];

/** A change can be undone until the first day that it touches has passed, and always on the day it was made. */
function lastDayToUndo({ today, season }: PlanState, reversal: Reversal): LocalDate {
  if (reversal.kind === 'factor') return season.end;
  if (reversal.kind === 'schedule') return latestOf(today, reversal.from);
  return latestOf(today, earliestOf(...[...reversal.before, ...reversal.after].map(({ date }) => date)));
}

export function closeUndos(
  state: PlanState,
  isOvertaken: (reversal: Reversal, change: Change) => boolean,
): PlanState {
  const changes = state.changes.map((change) =>
    change.reversal && isOvertaken(change.reversal, change)
      ? { ...change, reversal: null, undoUntil: null }
      : change,
  );
  return { ...state, changes };
}

export function logChange(
  state: PlanState,
  madeBy: Author,
  words: ChangeWords,
  reversal: Reversal | null = null,
): PlanState {
  const undoUntil = reversal && lastDayToUndo(state, reversal);
  const change = {
    ...words,
    id: state.newId(),
    madeOn: state.today,
    madeBy,
    reversal,
    undoUntil,
    isUndone: false,
  };
  return { ...state, changes: [...state.changes, change] };
}

/** Makes the edit, and logs it as one that can be undone. */
export function changeWorkouts(
  state: PlanState,
  madeBy: Author,
  words: ChangeWords,
  edit: WorkoutEdit,
): PlanState {
  return logChange(applyEdit(state, edit), madeBy, words, { kind: 'workouts', ...edit });
}

/** The workout as it was before each change that can still be undone, newest first. */
export function earlierVersions({ changes }: PlanState, { id }: PlanWorkout): PlanWorkout[] {
  return changes
    .flatMap(({ reversal }) => (reversal?.kind === 'workouts' ? reversal.before : []))
    .filter((version) => version.id === id)
    .reverse();
}

function isAsLeft(state: PlanState, left: PlanWorkout): boolean {
  const now = findWorkout(state, left.id);
  const facts = ['date', 'title', 'plannedSec', 'isSkipped', 'isDoneByHand'] as const;
  return (
    facts.every((fact) => now?.[fact] === left[fact]) &&
    !state.rides.some(({ workoutId }) => workoutId === left.id)
  );
}

/** An undo must never wipe out a ride or a later change. */
export function closeStaleUndos(state: PlanState): PlanState {
  return closeUndos(
    state,
    (reversal, { undoUntil }) =>
      (undoUntil !== null && undoUntil < state.today) ||
      (reversal.kind === 'workouts' && !reversal.after.every((left) => isAsLeft(state, left))),
  );
}
