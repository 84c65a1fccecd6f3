import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { sumBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar';
import { HEART_RATE_SETTLES_SEC } from '@/domain/plan/feel';
import type { WorkoutFamily } from '@/domain/plan/workout';

import { ROUNDING } from '../bands';
import type { ExecutionScore, ScoreFigures } from '../execution-score';
import type { JudgedInterval } from '../judged-interval';
import { completedCount, type JudgedEffort, type RideReview } from '../ride-review';

export interface PastRide {
  date: LocalDate;
  family: WorkoutFamily;
  score: Omit<ExecutionScore, 'intervals'>;
}

/** A ride, ready to be talked about. */
export interface Evidence extends RideReview {
  figures: ScoreFigures;
  /** Earlier rides of the same family of workouts, newest first. */
  alike: PastRide[];
}

/** Some intervals taken together, in whole watts or beats. */
export interface Passage {
  ridden: number;
  low: number;
  midpoint: number;
  high: number;
  side: 'in' | 'under' | 'over';
  isOpenAbove: boolean;
  /** The rider was shown a feel for it, and never these figures. */
  isByFeel: boolean;
}

/** Null when none of them has a reading. */
export function passageOf(intervals: JudgedInterval[]): Passage | null {
  const read = intervals.filter(({ ridden }) => ridden !== null);
  if (read.length === 0) return null;
  const secOf = ({ band, riddenSec }: JudgedInterval): number =>
    band.judgedSec < band.sec ? band.judgedSec : riddenSec;
  const mean = (valueOf: (interval: JudgedInterval) => number): number =>
    Math.round(sumBy(read, (each) => valueOf(each) * secOf(each)) / sumBy(read, secOf));
  const ridden = mean((each) => Number(each.ridden));
  const [low, high] = [mean(({ band }) => band.low), mean(({ band }) => band.high)];
  const leaning = ridden < low ? 'under' : 'over';
  const isOutside =
    (ridden < low - ROUNDING || ridden > high + ROUNDING) && read.some(({ verdict }) => verdict === leaning);
  return {
    ridden,
    low,
    midpoint: mean(({ band }) => band.midpoint),
    high,
    side: isOutside ? leaning : 'in',
    isOpenAbove: read.every(({ band }) => band.isOpenAbove),
    isByFeel: read.some(({ band }) => band.surgeHr !== null),
  };
}

export function amount(value: number, { basis }: Pick<Evidence, 'basis'>): string {
  return `${value} ${basis === 'power' ? 'W' : 'bpm'}`;
}

export function minutes(sec: number): string {
  return `${Math.round(sec / 60)} min`;
}

export function dayOf(date: LocalDate): string {
  return format(parseISO(date), 'd MMMM');
}

export function nameOf({ number }: JudgedEffort, { efforts }: Evidence): string {
  return efforts.length === 1 ? 'the effort' : `effort ${number}`;
}

export function mainName({ efforts }: Evidence): string {
  return ['the steady riding', 'the effort'][efforts.length] ?? 'your efforts';
}

/** Heart rate is read only once it has caught up with the effort. */
export function riddenAt({ ridden }: Passage, evidence: Evidence): string {
  return `${evidence.basis === 'power' ? 'averaged' : 'settled at'} ${amount(ridden, evidence)}`;
}

export function againstTarget(name: string, passage: Passage, evidence: Evidence): string {
  const { low, high, isOpenAbove, isByFeel } = passage;
  const target = isOpenAbove ? `${amount(low, evidence)} or more` : `${low}–${amount(high, evidence)}`;
  return `${name} ${riddenAt(passage, evidence)} ${isByFeel ? 'against an expected' : 'for a target of'} ${target}`;
}

export function tally(evidence: Evidence): string {
  const { length } = evidence.efforts;
  return length === 1
    ? 'fell short of the effort'
    : `completed ${completedCount(evidence)} of ${length} efforts`;
}

export function timeFact({ durationSec, plannedSec }: Evidence): string {
  return `the ride lasted ${minutes(durationSec)} against ${minutes(plannedSec)} planned`;
}

export function isTooShortForHr({ intervals }: JudgedEffort, { basis }: Pick<Evidence, 'basis'>): boolean {
  return basis === 'hr' && !isSustained(intervals);
}

/** Long enough for heart rate to settle. */
export function isSustained(intervals: JudgedInterval[]): boolean {
  return sumBy(intervals, ({ sec }) => sec) >= HEART_RATE_SETTLES_SEC;
}
