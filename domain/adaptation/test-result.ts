// Sweet-spot work can be finished well above its right power, so scores alone would let targets drift too high.
// A test measures what they can't.
import { workSec } from '../plan/intensity';
import { FULL_TEST_SEC } from '../plan/note-figures';
import type { PlanState } from './plan-state';

/** A result under this share of the test's own target means that the rider gave it up. */
const ABANDONED_UNDER = 0.75;

export interface TestResult {
  workoutId: string;
  ftpW: number;
  /** The factor that would put targets where the test says they belong. */
  factor: number;
}

/** It holds until the next test is ridden: missing one must not loosen the bound. */
export function latestTestResult({ workouts, rides, thresholds }: PlanState): TestResult | undefined {
  return workouts
    .filter(({ family, steps }) => family === 'test' && workSec(steps) >= FULL_TEST_SEC)
    .flatMap(({ id, calibration }) => {
      const ftpW = rides.find(({ workoutId }) => workoutId === id)?.impliedFtpW;
      if (!ftpW || !calibration.ftpW || !thresholds.ftpW) return [];
      const wasAbandoned = ftpW < ABANDONED_UNDER * calibration.ftpW * calibration.factor;
      return wasAbandoned ? [] : { workoutId: id, ftpW, factor: ftpW / thresholds.ftpW };
    })
    .at(-1);
}
