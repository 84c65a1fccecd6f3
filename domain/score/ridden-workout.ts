import { maxBy, sumBy } from 'es-toolkit';

import { basisFor } from '../plan/targets';
import { TARGET_BASES, type TargetBasis } from '../plan/workout';
import { readingsOf } from '../ride/readings';
import { NO_HR, NO_POWER, type RideSamples, ridingSecOf } from '../ride/samples';
import type { Thresholds } from '../rider';
import type { Gauge, ScoredWorkout } from './bands';

export const ABSENT = { power: NO_POWER, hr: NO_HR };
const FULL_COVER_FROM = 0.8;

export interface RiddenWorkout {
  /** Its calibration holds the thresholds behind the targets that the rider saw. */
  workout: ScoredWorkout;
  samples: Pick<RideSamples, 'power' | 'hr'>;
  /** Riding time. */
  durationSec: number;
  /** Those in force on the ride's date. They only stand in for one that the workout lacks. */
  thresholds: Pick<Thresholds, 'ftpW' | 'thresholdHr'>;
  /** The sensor to judge by, in place of the one that suits best. */
  basis?: TargetBasis;
}

export function withThresholds({ workout, thresholds }: RiddenWorkout): ScoredWorkout {
  const { calibration } = workout;
  const ftpW = calibration.ftpW ?? thresholds.ftpW;
  const thresholdHr = calibration.thresholdHr ?? thresholds.thresholdHr;
  return { ...workout, calibration: { ...calibration, ftpW, thresholdHr } };
}

/** The sensor that the workout was written for, unless it missed much of the ride and the other recorded more. */
export function gaugeFor(ridden: RiddenWorkout): Gauge | undefined {
  const { ftpW, thresholdHr } = withThresholds(ridden).calibration;
  const gauges = (ridden.basis ? [ridden.basis] : TARGET_BASES).flatMap((basis) => {
    const [stream, threshold] = [ridden.samples[basis], basis === 'power' ? ftpW : thresholdHr];
    if (!stream || !threshold) return [];
    return { basis, threshold, cover: readingsOf(stream, ABSENT[basis]).length / stream.length };
  });
  const own = gauges.find(({ basis }) => basis === basisFor(ridden.workout.calibration));
  return own && own.cover >= FULL_COVER_FROM ? own : maxBy(gauges, ({ cover }) => cover);
}

/** Recordings laid end to end, the time between them being a pause. */
export function joinSamples(parts: RideSamples[]): RideSamples {
  const sec = sumBy(parts, ({ stretches }) => ridingSecOf(stretches));
  function join<Stream extends Int16Array | Uint8Array>(sensor: TargetBasis, whole: Stream): Stream | null {
    whole.fill(ABSENT[sensor]);
    let startSec = 0;
    for (const part of parts) {
      whole.set(part[sensor] ?? [], startSec);
      startSec += ridingSecOf(part.stretches);
    }
    return parts.some((part) => part[sensor]) ? whole : null;
  }
  return {
    stretches: parts.flatMap(({ stretches }) => stretches),
    power: join('power', new Int16Array(sec)),
    hr: join('hr', new Uint8Array(sec)),
  };
}
