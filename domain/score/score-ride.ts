import { sumOf } from '../numbers';
import type { TargetBasis } from '../plan/workout';
import { NO_HR, NO_POWER, type RideSamples } from '../ride/samples';
import type { PersonaId, Thresholds } from '../rider';
import { align } from './alignment';
import { bandsOf, type ScoredWorkout } from './bands';
import type { ExecutionScore, IntervalResult } from './execution-score';
import { feedbackFor } from './feedback';
import { type JudgedInterval, judgeInterval } from './judged-interval';
import { didTheWork, meanOver, type RideReview, workDelivered } from './ride-review';
import { traceOf } from './trace';

/** Intervals are looked for in this much of a ride, which bounds time and memory. */
const SEARCHED_SEC = 12 * 3600;

export interface ScoreInput {
  workout: ScoredWorkout;
  samples: Pick<RideSamples, 'power' | 'hr'>;
  /** Riding time. */
  durationSec: number;
  basis: TargetBasis;
  /** Those in force on the ride's date. */
  thresholds: Thresholds;
  personaId: PersonaId;
}

/** Null when there is nothing to judge by: no stream or threshold for `basis`, or a sensor that missed most of the load. */
export function scoreRide(input: ScoreInput): ExecutionScore | null {
  const { workout, durationSec, basis, personaId } = input;
  const intervals = judgeIntervals(input);
  if (!intervals || isMostlyDropout(intervals)) return null;

  const efforts = intervals.filter(({ band }) => band.isWork);
  const plannedSec = sumOf(workout.steps, ({ sec }) => sec);
  const review = { family: workout.family, basis, plannedSec, durationSec, intervals, efforts };
  return {
    ...points(review),
    basis,
    workDelivered: workDelivered(review),
    effortsPlanned: efforts.length,
    effortsCompleted: efforts.filter(({ isCompleted }) => isCompleted).length,
    effortTargetPct:
      efforts.length > 0 ? meanOver(efforts, ({ band }) => (band.load / band.sec) ** 0.25) : null,
    effortWatts: meanDuring(efforts, input.samples.power, NO_POWER),
    effortHr: meanDuring(efforts, input.samples.hr, NO_HR),
    personaId,
    didTheWork: didTheWork(review),
    ...feedbackFor(review, personaId),
    intervals: intervals.map(resultOf),
  };
}

function judgeIntervals({ workout, samples, basis, thresholds }: ScoreInput): JudgedInterval[] | null {
  const stream = samples[basis];
  const threshold = basis === 'power' ? thresholds.ftpW : thresholds.thresholdHr;
  if (stream === null || threshold === null) return null;

  const gauge = { basis, threshold };
  const bands = bandsOf(
    { ...workout, calibration: { ...thresholds, factor: workout.calibration.factor } },
    gauge,
  );
  const trace = traceOf(stream.subarray(0, SEARCHED_SEC), basis === 'power' ? NO_POWER : NO_HR);
  return align(bands, trace.values, gauge).map((span, index) =>
    judgeInterval(bands[index], span, trace, gauge),
  );
}

function isMostlyDropout(intervals: JudgedInterval[]): boolean {
  const lost = sumOf(intervals, ({ band, isDropout }) => (isDropout ? band.load : 0));
  return lost > sumOf(intervals, ({ band }) => band.load) / 2;
}

/** The sub-scores are rounded first, so that the numbers a rider sees add up. */
function points({
  intervals,
  plannedSec,
  durationSec,
}: RideReview): Pick<ExecutionScore, 'total' | 'power' | 'duration' | 'zones'> {
  const power = percent(Math.max(0, 1 - meanOver(intervals, ({ error }) => error, 'load')));
  const duration = percent(Math.min(durationSec, plannedSec) / Math.max(durationSec, plannedSec));
  const zones = percent(meanOver(intervals, ({ inBandShare }) => inBandShare));
  return { total: Math.round(0.5 * power + 0.25 * duration + 0.25 * zones), power, duration, zones };
}

function resultOf({ startSec, sec, band, ridden, inBandShare, verdict }: JudgedInterval): IntervalResult {
  return {
    startSec,
    sec,
    targetLow: band.low,
    targetHigh: band.high,
    ridden: ridden === null ? null : Math.round(ridden),
    inBandPct: percent(inBandShare),
    verdict,
  };
}

function percent(share: number): number {
  return Math.round(100 * share);
}

function meanDuring(
  spans: JudgedInterval[],
  stream: Int16Array | Uint8Array | null,
  absent: number,
): number | null {
  const readings = spans
    .flatMap(({ startSec, sec }) => [...(stream?.subarray(startSec, startSec + sec) ?? [])])
    .filter((value) => value !== absent);
  return readings.length > 0 ? Math.round(sumOf(readings, (value) => value) / readings.length) : null;
}
