import { absoluteTarget, intervalMidpoint, isWork, shownInterval, TARGET_PCT } from '../plan/targets';
import type { PrescribedWorkout, TargetBasis } from '../plan/workout';

/** Targets and readings are both rounded to whole watts or beats, so being this close is being exact. */
const ROUNDING = 1;
const HR_SETTLING_SEC = 90;

export type ScoredWorkout = Pick<PrescribedWorkout, 'family' | 'steps' | 'calibration'>;

/** What a ride is judged by: watts against FTP, or beats against threshold heart rate. */
export interface Gauge {
  basis: TargetBasis;
  threshold: number;
}

/** One planned interval in the rider's own watts or beats. */
export interface Band {
  sec: number;
  low: number;
  midpoint: number;
  high: number;
  isOpenBelow: boolean;
  isOpenAbove: boolean;
  isWork: boolean;
  /** Its weight in the planned load. */
  load: number;
}

export function bandsOf({ family, steps, calibration }: ScoredWorkout, { basis, threshold }: Gauge): Band[] {
  const hasWork = steps.some(isWork);
  return steps.map((step) => {
    const byPower = shownInterval(step, calibration, 'power');
    const shown = shownInterval(step, calibration, basis);
    return {
      sec: step.sec,
      low: absoluteTarget(shown.targetLowPct, threshold),
      midpoint: (intervalMidpoint(shown) * threshold) / 100,
      high: absoluteTarget(shown.targetHighPct, threshold),
      isOpenBelow: hasWork && byPower.targetLowPct === TARGET_PCT.min,
      isOpenAbove: byPower.targetHighPct === TARGET_PCT.max || (family === 'test' && isWork(step)),
      isWork: isWork(step),
      load: step.sec * intervalMidpoint(byPower) ** 4,
    };
  });
}

export function sideOf(band: Band, value: number): 'in' | 'under' | 'over' {
  if (value < band.low - ROUNDING && !band.isOpenBelow) return 'under';
  if (value > band.high + ROUNDING && !band.isOpenAbove) return 'over';
  return 'in';
}

export function distanceFrom(midpoint: number, value: number): number {
  const distance = Math.abs(value - midpoint);
  return distance <= ROUNDING ? 0 : distance;
}

export function relativeError(band: Band, value: number): number {
  const isOnOpenSide = value < band.midpoint ? band.isOpenBelow : band.isOpenAbove;
  return isOnOpenSide ? 0 : distanceFrom(band.midpoint, value) / band.midpoint;
}

/** The opening seconds of an interval that aren't judged, because heart rate lags the effort. */
export function settlingSec(basis: TargetBasis, sec: number): number {
  return basis === 'hr' ? Math.min(HR_SETTLING_SEC, Math.floor(sec / 2)) : 0;
}
