// Sweet-spot work can be finished well above its right power, so scores alone would let targets drift too high.
// A test measures what they can't.
import { plusDays } from '../calendar';
import { workSec } from '../plan/intensity';
import { FULL_TEST_SEC } from '../plan/note-figures';
import type { PlanState } from './plan-state';

/** Tests are at most ten weeks apart. */
const VALID_DAYS = 84;
/** A result under this share of the test's own target means that the rider gave it up. */
const ABANDONED_UNDER = 0.75;

export interface TestResult {
  workoutId: string;
  ftpW: number;
  /** The factor that would put targets where the test says they belong. */
  factor: number;
}

export function latestTestResult({ workouts, rides, thresholds, today }: PlanState): TestResult | undefined {
  const since = plusDays(today, -VALID_DAYS);
  return workouts
    .filter(
      ({ family, date, steps }) => family === 'test' && date >= since && workSec(steps) >= FULL_TEST_SEC,
    )
    .flatMap(({ id, calibration }) => {
      const ftpW = rides.find(({ workoutId }) => workoutId === id)?.impliedFtpW;
      if (!ftpW || !calibration.ftpW || !thresholds.ftpW) return [];
      const wasAbandoned = ftpW < ABANDONED_UNDER * calibration.ftpW * calibration.factor;
      return wasAbandoned ? [] : { workoutId: id, ftpW, factor: ftpW / thresholds.ftpW };
    })
    .at(-1);
}
