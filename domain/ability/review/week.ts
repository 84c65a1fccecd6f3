import { sumBy } from 'es-toolkit';

import { daysBetween, type LocalDate, WEEKDAY_NAMES, weekdayOf } from '../../calendar';
import type { WorkoutStatus } from '../../plan/workout';
import type { RecordMetric } from '../../records/metrics';
import type { PersonaId, TimeOff } from '../../rider';
import type { LessonKind } from '../../score/advice/lesson';
import type { LevelChange } from '../ride-effect';

export interface WeekRide {
  date: LocalDate;
  durationSec: number;
  tss: number;
  feel: number | null;
  workoutId: string | null;
  lesson: LessonKind | null;
}

export interface WeekWorkout {
  id: string;
  date: LocalDate;
  title: string;
  isKey: boolean;
  status: WorkoutStatus;
  plannedSec: number;
  plannedTss: number;
}

/** Every list is oldest first. A workout that was made up is listed once, as its make-up. */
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
  return sumBy(workouts, (workout) => workout.plannedTss);
}

/** Ridden over planned load. A week with no plan, or with an event, has no load to be held to. */
export function loadShare(week: Week): number {
  return plannedTss(week) > 0 && week.events.length === 0 ? riddenTss(week) / plannedTss(week) : 1;
}

export const LOAD_SHARE = { low: 0.75, high: 1.3 };

export function missedKeyWorkouts({ workouts }: Week): WeekWorkout[] {
  return workouts.filter(({ isKey, status }) => isKey && status !== 'done');
}

/** Takes each of `choices` in turn, week by week, so that no review repeats the one before. */
export function inTurn<Choice>({ monday }: Week, choices: readonly Choice[]): Choice {
  return choices[Math.floor(daysBetween('1970-01-05', monday) / 7) % choices.length];
}

export function dayName({ date }: { date: LocalDate }): string {
  return WEEKDAY_NAMES[weekdayOf(date)];
}

export const listWords = new Intl.ListFormat('en-GB');
