import { bestEffort, type BestPower, bestPowerCurve } from './best-power';
import type { CleanedRide } from './clean-ride';
import { normalizedPower } from './normalized-power';
import { meanReading, readingsOf } from './readings';
import { NO_HR, NO_POWER, type RideSamples } from './samples';

/** A sensor speaks for a ride, or for an effort in it, when it covers this share. */
const FULL_COVERAGE = 0.8;
const TEN_MINUTES = 600;
const TWENTY_MINUTES = 1200;

export interface HrMeasures {
  avgHr: number | null;
  /** Seconds that have a heart rate. */
  hrSec: number;
  /** The mean heart rate in the best 10 minutes of power. */
  hrAtBest10Min: number | null;
  /** The highest mean heart rate over 20 minutes of riding. */
  best20MinHr: number | null;
}

/** The averages and NP are not rounded, so that TSS can be worked out from them exactly. */
export interface RideMeasures extends HrMeasures {
  avgPower: number | null;
  np: number | null;
  /** Seconds that have a power reading, coasting included. */
  powerSec: number;
  /** Measured power covers at least 80% of riding time. */
  isPowerStream: boolean;
  bestPower: BestPower[];
}

function hrAtBestPower({ stretches, power, hr }: RideSamples, windowSec: number): number | null {
  if (!power || !hr) return null;
  const { first, end } = bestEffort(stretches, power, windowSec);
  const beats = readingsOf(hr.subarray(first, end), NO_HR);
  return beats.length >= windowSec * FULL_COVERAGE ? meanReading(beats, NO_HR) : null;
}

function highestMean(readings: Int16Array, windowSec: number): number | null {
  let sum = 0;
  let highest = 0;
  for (let sec = 0; sec < readings.length; sec++) {
    sum += readings[sec] - (sec >= windowSec ? readings[sec - windowSec] : 0);
    highest = Math.max(highest, sum);
  }
  return readings.length >= windowSec ? highest / windowSec : null;
}

export function measureHr(samples: RideSamples): HrMeasures {
  const beats = samples.hr && readingsOf(samples.hr, NO_HR);
  return {
    avgHr: beats && meanReading(beats, NO_HR),
    hrSec: beats?.length ?? 0,
    hrAtBest10Min: hrAtBestPower(samples, TEN_MINUTES),
    best20MinHr: beats && highestMean(beats, TWENTY_MINUTES),
  };
}

/** A device's averages stand for the whole ride, and set no best power. */
export function measureRide({
  samples,
  durationSec,
  averages,
}: Pick<CleanedRide, 'samples' | 'durationSec' | 'averages'>): RideMeasures {
  const watts = samples.power && readingsOf(samples.power, NO_POWER);
  const powerSec = averages?.np ? durationSec : (watts?.length ?? 0);
  return {
    ...measureHr(samples),
    avgPower: watts && meanReading(watts, NO_POWER),
    np: watts && normalizedPower(watts),
    powerSec,
    isPowerStream: powerSec / durationSec >= FULL_COVERAGE,
    bestPower: bestPowerCurve(samples),
    ...(averages && { ...averages, hrSec: averages.avgHr ? durationSec : 0 }),
  };
}
