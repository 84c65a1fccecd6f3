import { type BestPower, bestPowerCurve } from './best-power';
import type { CleanedRide } from './clean-ride';
import { normalizedPower } from './normalized-power';
import { meanReading, readingsOf } from './readings';
import { NO_HR, NO_POWER } from './samples';

const POWER_STREAM_COVERAGE = 0.8;

/** The averages and NP are not rounded, so that TSS can be worked out from them exactly. */
export interface RideMeasures {
  avgPower: number | null;
  np: number | null;
  avgHr: number | null;
  /** Seconds that have a power reading, coasting included. */
  powerSec: number;
  /** Measured power covers at least 80% of riding time. */
  isPowerStream: boolean;
  bestPower: BestPower[];
}

export function measureRide({
  samples,
  durationSec,
}: Pick<CleanedRide, 'samples' | 'durationSec'>): RideMeasures {
  const watts = samples.power && readingsOf(samples.power, NO_POWER);
  const powerSec = watts?.length ?? 0;
  return {
    avgPower: watts && meanReading(watts, NO_POWER),
    np: watts && normalizedPower(watts),
    avgHr: samples.hr && meanReading(samples.hr, NO_HR),
    powerSec,
    isPowerStream: powerSec / durationSec >= POWER_STREAM_COVERAGE,
    bestPower: bestPowerCurve(samples),
  };
}
