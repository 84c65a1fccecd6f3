import { type Effort, effortOf } from './intensity';
import { isWork, stepMidpoint } from './targets';
import type { Step, TargetBasis } from './workout';

export const HEART_RATE_SETTLES_SEC = 180;
const THRESHOLD_PCT = 100;

const OUT_OF_TEN: Record<Effort, number> = {
  easy: 3,
  tempo: 5,
  sweet_spot: 6,
  threshold: 8,
  vo2: 9,
  anaerobic: 9,
  sprint: 10,
};

/** How an effort should feel where heart rate can't guide it: under 3 minutes, or above threshold. */
export function feelOf(step: Step, basis: TargetBasis): string | null {
  const outrunsHeartRate = step.sec < HEART_RATE_SETTLES_SEC || stepMidpoint(step) > THRESHOLD_PCT;
  return basis === 'hr' && isWork(step) && outrunsHeartRate
    ? `${OUT_OF_TEN[effortOf(step)]} out of 10 by feel`
    : null;
}
