import { plusDays } from '../calendar';
import { thresholdTest } from '../plan/edits/threshold-test';
import { isHard } from '../plan/intensity';
import { changeWorkouts } from './change-log';
import type { PlanState, PlanWorkout, WorkoutEdit } from './plan-state';
import { applyEdit, plannedFrom, redesigned, riderOf } from './plan-workouts';
import { harmCheck } from './safety-check';
import { nearDayName, workoutLine } from './wording';

const SOON_DAYS = 14;

function testInPlaceOf(state: PlanState, workout: PlanWorkout): WorkoutEdit {
  const test = thresholdTest(workout.plannedSec / 60, riderOf(state), workout.calibration);
  return { before: [workout], after: [redesigned(workout, test)] };
}

/** Turns the next hard workout that safely can be into a test, unless one is coming soon anyway. */
export function scheduleTest(state: PlanState): PlanState {
  const coming = plannedFrom(state, plusDays(state.today, 1));
  if (coming.some(({ family, date }) => family === 'test' && date <= plusDays(state.today, SOON_DAYS)))
    return state;

  const harmOf = harmCheck(state);
  const replaced = coming
    .filter((workout) => isHard(workout) && workout.family !== 'group_ride' && !workout.isRidersChoice)
    .find((workout) => harmOf(applyEdit(state, testInPlaceOf(state, workout))).length === 0);
  if (!replaced || replaced.family === 'test') return state;

  const edit = testInPlaceOf(state, replaced);
  const [test] = edit.after;
  const words = {
    title: `${test.title} set for ${nearDayName(test.date, state.today)}`,
    cause:
      'Your targets have risen as far as they can, so your threshold is probably set too low. A test will tell.',
    before: workoutLine(replaced),
    after: workoutLine(test),
  };
  return changeWorkouts(state, 'coach', words, edit);
}
