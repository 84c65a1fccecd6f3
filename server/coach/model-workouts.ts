// Turns the model's answer into workouts. Steps and titles are built here, so they always agree with each other.
import { daysBetween } from '@/domain/calendar';
import { sumOf } from '@/domain/numbers';
import { DraftError, type PlanBrief } from '@/domain/plan/coach';
import { effortOf, isHard, mainStep, workSec } from '@/domain/plan/intensity';
import { prescribe } from '@/domain/plan/prescribe';
import { dayName } from '@/domain/plan/safety/timeline';
import { INTERVAL_FAMILIES, isIntervalFamily } from '@/domain/plan/sessions/interval-families';
import { intervalSession } from '@/domain/plan/sessions/interval-session';
import { buildSession } from '@/domain/plan/sessions/recipe';
import { type Session, workStep } from '@/domain/plan/sessions/steps';
import { INTERVAL_SEC } from '@/domain/plan/targets';
import type { DatedWorkout } from '@/domain/plan/workout';

import type { ModelAnswer, ModelWorkout } from './model-answer';
import { noteFault } from './model-note';

export const UNUSABLE_ANSWER = "The language model's answer wasn't a usable plan.";

/** The validator refuses too much load. This refuses too little, which would be safe but useless. */
const LEAST_SHARE_OF_OUTLINE = 0.8;

/** Null where the set doesn't belong to the family that the model named. */
function sessionFrom({ day, family, minutes, set }: ModelWorkout, brief: PlanBrief): Session | null {
  if (!isIntervalFamily(family))
    return set ? null : buildSession({ family, turn: day, tempoMinutes: 0 }, minutes, brief);
  if (!set || set.effortSec % INTERVAL_SEC.min > 0 || set.restSec % INTERVAL_SEC.min > 0) return null;
  const session = intervalSession({ ...set, family }, minutes);
  const usualEffort = effortOf(workStep(set.effortSec, INTERVAL_FAMILIES[family].pcts[0]));
  const isAsTitled =
    effortOf(mainStep(session.steps)) === usualEffort &&
    workSec(session.steps) === set.repeats * set.effortSec;
  return isAsTitled ? session : null;
}

/** The model's version of an outlined workout, or the objection to it. */
function rewritten(
  brief: PlanBrief,
  outlined: DatedWorkout,
  { workouts }: ModelAnswer,
): DatedWorkout | string {
  const day = daysBetween(brief.from, outlined.date);
  const name = `day ${day} (${dayName(outlined.date)})`;
  const [written, ...extra] = workouts.filter((workout) => workout.day === day);
  if (!written || extra.length > 0) return `Write exactly one workout for ${name}.`;

  const session = sessionFrom(written, brief);
  if (!session) return `The set of ${name} doesn't follow the rules for ${written.family}.`;
  const isCopy = workouts.some((other) => other.day < day && other.note === written.note);
  const fault = isCopy ? 'repeats an earlier one' : noteFault(written);
  if (fault) return `The note of ${name} ${fault}.`;

  const isKey = outlined.isKey && (isHard(session) || session.family === outlined.family);
  return prescribe({ ...session, date: outlined.date, noteTemplate: written.note, isKey }, brief.calibration);
}

/** One workout for each of `outlined`, or a DraftError with every objection. */
export function workoutsFrom(
  answer: ModelAnswer,
  brief: PlanBrief,
  outlined: DatedWorkout[],
): DatedWorkout[] {
  const results = outlined.map((workout) => rewritten(brief, workout, answer));
  const objections = results.filter((result) => typeof result === 'string');
  if (objections.length > 0) throw new DraftError(UNUSABLE_ANSWER, objections);

  const workouts = results.filter((result) => typeof result !== 'string');
  const [tss, outlinedTss] = [workouts, outlined].map((list) => sumOf(list, ({ plannedTss }) => plannedTss));
  if (tss < LEAST_SHARE_OF_OUTLINE * outlinedTss) {
    throw new DraftError(UNUSABLE_ANSWER, ["The workouts hold far less load than the outline's."]);
  }
  return workouts;
}
