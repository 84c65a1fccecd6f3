import { keyBy } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import type { TrainingZone } from '../plan/workout';
import { FULL_WORK } from '../score/execution-score';
import type { Evidence, RideEvidence, WorkoutEvidence } from './evidence';

export type Outcome = 'completed' | 'nearly' | 'failed';

/** `sets_next`: its rating sizes the next workout in its zone. `superseded`: it did, until a later one was ridden. */
export const RIDE_ROLES = ['sets_next', 'superseded', 'easy', 'other'] as const;

export const EASY = 1;
export const MODERATE = 2;
export const HARD = 3;
export const VERY_HARD = 4;
const ALL_OUT = 5;
/** Shares of a workout's. A race or a club ride takes the day's workout whenever it is about as long. */
const WELL_PAST_PLAN = { time: 1.15, tss: 1.3 };

/** What a workout's difficulty is multiplied by for the next, for each feel from easy to all out. */
const STEPS: Record<Outcome, number[]> = {
  completed: [1.35, 1.25, 1.15, 1, 0.9],
  nearly: [1, 1, 1, 0.9, 0.8],
  failed: [1, 1, 0.85, 0.75, 0.7],
};

/** Two usual steps would lead straight back to the workout that took all that the rider had. */
const NEAR_LIMIT = { step: 1.05, forDays: 42 };

export const USUAL_STEP = STEPS.completed[HARD - 1];

/** After a workout on `date` that goes as planned, which is what the plan ahead assumes of each. */
export function usualStep(date: LocalDate, allOutOn?: LocalDate): number {
  return allOutOn && daysBetween(allOutOn, date) < NEAR_LIMIT.forDays ? NEAR_LIMIT.step : USUAL_STEP;
}

/** An endurance ride's work is its time, as is that of a ride that no sensor could judge. */
export function outcomeOf({ zone, score, timeShare }: WorkoutEvidence): Outcome {
  const [missed, work] =
    zone === 'endurance' || !score
      ? [0, timeShare]
      : [score.effortsPlanned - score.effortsCompleted, score.workDelivered ?? timeShare];
  // On the road, strong efforts make up for weak ones. That earns no step up, but is no failure.
  if (work >= FULL_WORK) return missed === 0 ? 'completed' : 'nearly';
  return missed <= 1 && work >= 0.9 ? 'nearly' : 'failed';
}

/** Efforts meant to be under threshold that took the heart over it. */
function wasHeartRateHigh({ score, calibration: { thresholdHr } }: WorkoutEvidence): boolean {
  if (!score?.effortHr || !score.effortTargetPct || !thresholdHr) return false;
  return score.effortTargetPct < 95 && score.effortHr > thresholdHr;
}

/** The rider's answer, or else what the ride suggests. */
function feelOf(workout: WorkoutEvidence): number {
  return workout.feel ?? (workout.score?.gaveOut ? ALL_OUT : wasHeartRateHigh(workout) ? VERY_HARD : HARD);
}

/** The last day on which a workout in the zone took all that the rider had. */
export function lastAllOut(zone: TrainingZone, workouts: WorkoutEvidence[]): LocalDate | undefined {
  const allOut = workouts.filter(
    (each) => each.zone === zone && feelOf(each) === ALL_OUT && setsTheNext(each),
  );
  return allOut
    .map(({ date }) => date)
    .sort()
    .at(-1);
}

/** `workouts` are all the rider's. */
export function stepAfter(workout: WorkoutEvidence, workouts: WorkoutEvidence[]): number {
  const [outcome, feel] = [outcomeOf(workout), feelOf(workout)];
  if (outcome !== 'completed') return STEPS[outcome][feel - 1];
  if (feel === ALL_OUT && workout.score?.gaveOut) return STEPS.nearly[feel - 1];
  if (feel !== HARD) return STEPS.completed[feel - 1];
  const earlier = workouts.filter(({ date }) => date < workout.date);
  return usualStep(workout.date, lastAllOut(workout.zone, earlier));
}

/** Whether it asked for all that the rider could do, so that how it went sets the next one. */
export function setsTheNext({ zone, isKey, isEased }: WorkoutEvidence): boolean {
  return !isEased && (isKey || zone !== 'endurance');
}

/** The rides whose power was the rider's own choice or their limit, and not an echo of our targets. */
export function ownRides({ rides, workouts }: Evidence): RideEvidence[] {
  const byId = keyBy(workouts, ({ id }) => id);
  return rides.filter(({ workoutId, tss, bestWatts }) => {
    const workout = workoutId && byId[workoutId];
    if (!workout) return !workoutId;
    const wasHarder = bestWatts.length > 0 && tss >= WELL_PAST_PLAN.tss * workout.plannedTss;
    return wasHarder || workout.timeShare >= WELL_PAST_PLAN.time || outcomeOf(workout) === 'failed';
  });
}
