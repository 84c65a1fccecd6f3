import { latestOf, mondayOf, plusDays } from '../calendar';
import type { Violation } from '../plan/coach';
import { easierVersions } from '../plan/edits/easier-versions';
import { firstUnriddenDay } from './brief';
import type { PlanState, PlanWorkout } from './plan-state';
import { applyEdit, plannedFrom, redesigned, riderOf } from './plan-workouts';
import { isAmong, type SafetyCheck } from './safety-check';

/** A key workout gives way only once it is twice the load of every other. */
function burden({ plannedTss, isKey }: PlanWorkout): number {
  return isKey ? plannedTss / 2 : plannedTss;
}

/** Any workout can help a week that adds load too fast. For the other rules it must be on the day blamed. */
function workoutToEase(state: PlanState, { rule, date }: Violation): PlanWorkout {
  const [from, to] = rule === 'S4' ? [mondayOf(date), plusDays(mondayOf(date), 6)] : [date, date];
  const [workout] = plannedFrom(state, latestOf(from, firstUnriddenDay(state)))
    .filter((planned) => planned.date <= to)
    .sort((a, b) => Number(a.isRidersChoice) - Number(b.isRidersChoice) || burden(b) - burden(a));
  return workout;
}

/** Takes at most half a workout's load at a time, so that a large cut is shared among several. */
function easeOnce(state: PlanState, violation: Violation, check: SafetyCheck): PlanState {
  const workout = workoutToEase(state, violation);
  const variants = easierVersions(workout, riderOf(state))
    .filter(({ plannedTss }, index) => index === 0 || plannedTss >= workout.plannedTss / 2)
    .map((version) => applyEdit(state, { before: [workout], after: [redesigned(workout, version)] }));
  return (
    variants.find((variant) => !isAmong(violation, check(variant))) ??
    variants.at(-1) ??
    applyEdit(state, { before: [workout], after: [] })
  );
}

export function easeUntilSafe(state: PlanState, check: SafetyCheck): PlanState {
  const [violation] = check(state);
  return violation ? easeUntilSafe(easeOnce(state, violation, check), check) : state;
}
