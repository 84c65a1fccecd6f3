import { daysBetween, type LocalDate } from '../calendar';
import type { DailyLoad } from '../load/fitness';
import type { WorkoutStatus } from '../plan/workout';

/** How long a record counts as new and a banner waits to be dismissed. */
export const NEWS_DAYS = 7;
/** CTL starts at 0, so for this long nearly every ride is a high. */
const DAYS_BEFORE_FIRST_HIGH = 42;
const DAYS_BETWEEN_HIGHS = 14;

export interface WeekWorkout {
  id: string;
  status: WorkoutStatus;
  /** The missed or skipped workout that this one makes up for. */
  makeUpFor: string | null;
}

/** Every workout was done, or made up within the week. */
export function isWeekCompleted(week: readonly WeekWorkout[]): boolean {
  const done = week.filter(({ status }) => status === 'done');
  const covered = new Set(done.flatMap(({ id, makeUpFor }) => [id, makeUpFor]));
  return done.length > 0 && week.every(({ id }) => covered.has(id));
}

export interface FitnessPast {
  firstRideDate: LocalDate;
  highestCtl: number;
  lastCelebratedOn: LocalDate | null;
}

/** The CTL that the rider sees is higher than ever, and saying so won't wear thin. */
export function isFitnessHigh({ date, ctl }: Pick<DailyLoad, 'date' | 'ctl'>, past: FitnessPast): boolean {
  return (
    Math.round(ctl) > Math.round(past.highestCtl) &&
    daysBetween(past.firstRideDate, date) >= DAYS_BEFORE_FIRST_HIGH &&
    (past.lastCelebratedOn === null || daysBetween(past.lastCelebratedOn, date) >= DAYS_BETWEEN_HIGHS)
  );
}
