import { sumOf } from '../numbers';
import type { TargetBasis, WorkoutFamily } from '../plan/workout';
import type { JudgedInterval } from './judged-interval';

const MISSED_EFFORTS_FORGIVEN = 0.1;
const LEAST_TIME_SHARE = 2 / 3;
const LEAST_EASY_DELIVERY = 0.75;

/** What was measured of one ride against its workout. */
export interface RideReview {
  family: WorkoutFamily;
  basis: TargetBasis;
  plannedSec: number;
  durationSec: number;
  intervals: JudgedInterval[];
  /** The work intervals among them. */
  efforts: JudgedInterval[];
}

/** Dropouts are left out. Weighted by planned seconds unless `weight` says otherwise. */
export function meanOver(
  intervals: JudgedInterval[],
  valueOf: (interval: JudgedInterval) => number,
  weight: 'sec' | 'load' = 'sec',
): number {
  const known = intervals.filter(({ isDropout }) => !isDropout);
  return (
    sumOf(known, (interval) => valueOf(interval) * interval.band[weight]) /
    sumOf(known, ({ band }) => band[weight])
  );
}

export function missedEfforts({ efforts }: RideReview): JudgedInterval[] {
  return efforts.filter(({ isCompleted, isDropout }) => !isCompleted && !isDropout);
}

export function workDelivered({ efforts }: RideReview): number | null {
  const measurable = efforts.filter(({ isDropout, isTooShortForHr }) => !isDropout && !isTooShortForHr);
  return measurable.length === 0 ? null : meanOver(measurable, ({ delivered }) => delivered);
}

export function didTheWork(review: RideReview): boolean {
  const { family, plannedSec, durationSec, intervals, efforts } = review;
  if (durationSec < plannedSec * LEAST_TIME_SHARE) return false;
  if (efforts.length > 0) return missedEfforts(review).length <= efforts.length * MISSED_EFFORTS_FORGIVEN;
  return family === 'recovery' || meanOver(intervals, ({ delivered }) => delivered) >= LEAST_EASY_DELIVERY;
}
