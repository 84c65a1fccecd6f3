import { type Effort, effortOf } from './intensity';
import { basisFor, isWork, stepMidpoint } from './targets';
import type { Calibration, Step } from './workout';
import { zoneOf } from './zones';

export const HEART_RATE_SETTLES_SEC = 180;
const THRESHOLD_PCT = 100;
/** Up to here, threshold work is the easier half of an over-under, and must read so. */
const UNDER_PCT = 96;

const OUT_OF_TEN: Record<Effort, number> = {
  easy: 3,
  tempo: 5,
  sweet_spot: 6,
  threshold: 8,
  vo2: 9,
  anaerobic: 9,
  sprint: 10,
};

export function outOfTen(step: Step): number {
  const [pct, effort] = [stepMidpoint(step), effortOf(step)];
  if (effort === 'threshold' && pct <= UNDER_PCT) return 7;
  return zoneOf(pct) === 1 ? 2 : OUT_OF_TEN[effort];
}

/** How a step should feel where no sensor can guide it. Heart rate can't under 3 minutes, or above threshold. */
export function feelOf(step: Step, calibration: Pick<Calibration, 'ftpW' | 'isByFeel'>): string | null {
  const outrunsHeartRate = step.sec < HEART_RATE_SETTLES_SEC || stepMidpoint(step) > THRESHOLD_PCT;
  const isByFeel =
    calibration.isByFeel || (basisFor(calibration) === 'hr' && isWork(step) && outrunsHeartRate);
  return isByFeel ? `${outOfTen(step)} out of 10 by feel` : null;
}
