// Turns the model's answer into recipes. Steps and titles are built from those, so they always agree with each other.
import { sumBy } from 'es-toolkit';

import { dayName, daysBetween } from '@/domain/calendar';
import { effortOf } from '@/domain/plan/intensity';
import { prescribe } from '@/domain/plan/prescribe';
import { INTERVAL_SEC } from '@/domain/plan/targets';
import { type Recipe, stepsOf } from '@/domain/plan/workout';
import type { DraftDay, PlanState } from '@/domain/planner/state';
import { build } from '@/domain/workouts/build';
import { INTERVAL_FAMILIES, isIntervalFamily, setParts } from '@/domain/workouts/interval-families';
import { leastMinutes, resized } from '@/domain/workouts/refit';
import { effortStep } from '@/domain/workouts/steps';

import {
  DraftError,
  type ModelAnswer,
  type ModelWorkout,
  type OutlinedDay,
  UNUSABLE_ANSWER,
} from './model-answer';
import { noteFault } from './model-note';

/** The safety rules refuse too much load. This refuses too little, which would be safe but useless. */
const LEAST_SHARE_OF_OUTLINE = 0.8;

/** Null where the set doesn't belong to the family that the model named, or doesn't fit in its minutes. */
function recipeFrom({ family, minutes, set }: ModelWorkout, outline: Recipe): Recipe | null {
  if (!isIntervalFamily(family)) {
    if (set) return null;
    return family === outline.family ? resized(outline, minutes) : { family, minutes };
  }
  if (!set || set.effortSec % (family === 'vo2_short' ? 30 : 15) > 0) return null;
  const recipe = { family, minutes, set, variant: family === outline.family ? outline.variant : 0 };
  const [effort, usualEffort] = [set.pct, ...INTERVAL_FAMILIES[family].pcts(set.effortSec)].map((pct) =>
    effortOf(effortStep(set.effortSec, pct)),
  );
  const hasWholeSteps = stepsOf(setParts(family, set)).every(({ sec }) => sec >= INTERVAL_SEC.min);
  return effort === usualEffort && hasWholeSteps && leastMinutes(recipe) <= minutes ? recipe : null;
}

/** The model's version of an outlined day, or the objection to it. */
function rewritten(
  { today }: PlanState,
  outlined: OutlinedDay,
  { workouts }: ModelAnswer,
): OutlinedDay | string {
  const day = daysBetween(today, outlined.date);
  const name = `day ${day} (${dayName(outlined.date)})`;
  const [written, ...extra] = workouts.filter((workout) => workout.day === day);
  if (!written || extra.length > 0) return `Write exactly one workout for ${name}.`;

  const recipe = recipeFrom(written, outlined.recipe);
  if (!recipe) return `The set of ${name} doesn't follow the rules for ${written.family}.`;
  const isCopy = workouts.some((other) => other.day < day && other.note === written.note);
  const fault = isCopy ? 'repeats an earlier one' : noteFault(written);
  return fault ? `The note of ${name} ${fault}.` : { ...outlined, recipe, note: written.note };
}

/** One day for each of `outlined`, or a DraftError with every objection. */
export function draftFrom(answer: ModelAnswer, state: PlanState, outlined: OutlinedDay[]): DraftDay[] {
  const results = outlined.map((day) => rewritten(state, day, answer));
  const objections = results.filter((result) => typeof result === 'string');
  if (objections.length > 0) throw new DraftError(UNUSABLE_ANSWER, objections);

  const days = results.filter((result) => typeof result !== 'string');
  const [tss, outlinedTss] = [days, outlined].map((list) =>
    sumBy(list, ({ recipe }) => prescribe(build(recipe), { ...state.thresholds, factor: 1 }).plannedTss),
  );
  if (tss < LEAST_SHARE_OF_OUTLINE * outlinedTss)
    throw new DraftError(UNUSABLE_ANSWER, ["The workouts hold far less load than the outline's."]);
  return days;
}
