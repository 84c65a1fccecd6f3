import type { JudgedInterval } from './judged-interval';
import { meanOver, type RideReview } from './ride-review';

const PATTERN_FROM_LOAD = 0.25;

export type Measured = JudgedInterval & { ridden: number };

/** A review, ready to be quoted. */
export interface Evidence extends RideReview {
  /** The intervals whose average can be trusted. */
  measured: Measured[];
  /** Those that the workout is for: its efforts, or all of an easy ride. */
  main: Measured[];
  amount: (value: number) => string;
}

export function evidenceOf(review: RideReview): Evidence {
  const measured = review.intervals.filter(isRidden).filter(({ isTooShortForHr }) => !isTooShortForHr);
  return {
    ...review,
    measured,
    main: review.efforts.length > 0 ? measured.filter(({ band }) => band.isWork) : measured,
    amount: (value) => `${Math.round(value)} ${review.basis === 'power' ? 'W' : 'bpm'}`,
  };
}

export function isRidden(interval: JudgedInterval): interval is Measured {
  return interval.ridden !== null;
}

/** The interval with the most planned load; among equals, the one furthest from its target. */
export function heaviest(intervals: Measured[]): Measured | undefined {
  return [...intervals].sort((a, b) => b.band.load - a.band.load || b.error - a.error)[0];
}

/** The best example of a fault, unless it touches too little of the workout to be worth a word. */
export function worstOfPattern(
  { main }: Evidence,
  hasFault: (interval: JudgedInterval) => boolean,
): Measured | undefined {
  const faultyShare = meanOver(main, (interval) => Number(hasFault(interval)), 'load');
  return faultyShare >= PATTERN_FROM_LOAD ? heaviest(main.filter(hasFault)) : undefined;
}

export function minutes(sec: number): string {
  return `${Math.round(sec / 60)} min`;
}

export function easyPace({ intervals, efforts, main, amount }: Evidence): string {
  const steady = efforts.length === 0 ? heaviest(main) : undefined;
  return amount(steady?.band.midpoint ?? Math.min(...intervals.map(({ band }) => band.midpoint)));
}

export function nameOf(interval: JudgedInterval, { intervals, efforts }: Evidence): string {
  if (interval.band.isWork)
    return efforts.length === 1 ? 'The effort' : `Effort ${efforts.indexOf(interval) + 1}`;
  if (intervals.length > 2 && interval === intervals[0]) return 'The warm-up';
  if (intervals.length > 2 && interval === intervals.at(-1)) return 'The cool-down';
  return efforts.length > 0 ? 'An easy stretch' : 'The steady riding';
}

export function averageFact(interval: Measured, evidence: Evidence): string {
  const { amount } = evidence;
  const { low, high, isOpenAbove } = interval.band;
  const target = isOpenAbove ? `${amount(low)} or more` : `${low}–${amount(high)}`;
  return `${nameOf(interval, evidence)} averaged ${amount(interval.ridden)} for a target of ${target}.`;
}

export function timeFact({ durationSec, plannedSec }: Evidence): string {
  const [ridden, planned] = [minutes(durationSec), minutes(plannedSec)];
  return ridden === planned
    ? `The ride lasted the planned ${planned}.`
    : `The ride lasted ${ridden} against ${planned} planned.`;
}
