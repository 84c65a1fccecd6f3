import { inRange, sumBy } from 'es-toolkit';

import { daysBetween, type LocalDate, mondayOf, WEEKDAY_NAMES, weekdayOf } from '../../calendar';
import type { TssBasis } from '../../load/tss';
import type { WorkoutStatus } from '../../plan/workout';
import { plannedOnce } from '../../planner/progress';
import type { RecordMetric } from '../../records/metrics';
import type { PersonaId, TimeOff } from '../../rider';
import type { LessonKind } from '../../score/advice/lesson';
import type { LevelChange } from '../ride-effect';

export interface WeekRide {
  date: LocalDate;
  durationSec: number;
  tss: number;
  tssBasis: TssBasis;
  feel: number | null;
  workoutId: string | null;
  /** Null without a score. */
  lesson: LessonKind | null;
  /** Null without a workout. */
  didTheWork: boolean | null;
}

export interface WeekWorkout {
  id: string;
  date: LocalDate;
  title: string;
  isKey: boolean;
  status: WorkoutStatus;
  plannedSec: number;
  plannedTss: number;
  madeUpOn: LocalDate | null;
}

/** Every list is oldest first. */
export interface Week {
  monday: LocalDate;
  isRecovery: boolean;
  rides: WeekRide[];
  workouts: WeekWorkout[];
  timeOff: TimeOff[];
  events: { name: string; date: LocalDate }[];
}

export interface ReviewFacts {
  today: LocalDate;
  personaId: PersonaId;
  hasPlanEnded: boolean;
  last: Week;
  current: Week;
  /** Of last week, as are `levels`. */
  records: { metric: RecordMetric; before: number; after: number }[];
  levels: LevelChange[];
}

export function riddenTss({ rides }: Week): number {
  return Math.round(sumBy(rides, ({ tss }) => tss));
}

export function plannedTss({ workouts }: Week): number {
  return sumBy(plannedOnce(workouts), (workout) => workout.plannedTss);
}

/** Ridden over planned load. A week with no plan, or with an event, has no load to be held to. */
export function loadShare(week: Week): number {
  if (plannedTss(week) === 0 || week.events.length > 0) return 1;
  // A load that is estimated from feel is too rough to hold against a rider who kept to the plan's time.
  const sec = sumBy(week.rides, ({ durationSec }) => durationSec);
  const timeShare = sec / sumBy(plannedOnce(week.workouts), ({ plannedSec }) => plannedSec);
  const isRough = week.rides.some(({ tssBasis }) => tssBasis === 'feel' || tssBasis === 'none');
  return isRough && inRange(timeShare, LOAD_SHARE.low, LOAD_SHARE.high)
    ? 1
    : riddenTss(week) / plannedTss(week);
}

export const LOAD_SHARE = { low: 0.75, high: 1.3 };

/** One that was made up within the week counts as its make-up does. */
export function missedKeyWorkouts({ monday, workouts }: Week): WeekWorkout[] {
  return workouts.filter(
    ({ isKey, status, madeUpOn }) =>
      isKey && status !== 'done' && !(madeUpOn && mondayOf(madeUpOn) === monday),
  );
}

/** Tests aside. */
export function keyRides({ rides, workouts }: Week): WeekRide[] {
  return rides.filter(
    (ride) => ride.lesson !== 'tested' && workouts.some(({ id, isKey }) => isKey && id === ride.workoutId),
  );
}

export function keyRidesFallenShort(week: Week): WeekRide[] {
  return keyRides(week).filter(({ didTheWork }) => didTheWork === false);
}

/** Takes each of `choices` in turn, week by week, so that no review repeats the one before. */
export function inTurn<Choice>({ monday }: Week, choices: readonly Choice[]): Choice {
  return choices[Math.floor(daysBetween('1970-01-05', monday) / 7) % choices.length];
}

export function dayName({ date }: { date: LocalDate }): string {
  return WEEKDAY_NAMES[weekdayOf(date)];
}

export const listWords = new Intl.ListFormat('en-GB');
