import { groupBy, orderBy, sumBy } from 'es-toolkit';

import type { TargetBasis } from '../plan/workout';
import { align, asPlanned, type Span } from './alignment';
import { type Band, bandsOf, type Gauge, loadOf } from './bands';
import type { ExecutionScore } from './execution-score';
import { type JudgedInterval, judgeInterval } from './judged-interval';
import { ABSENT, gaugeFor, type RiddenWorkout, withThresholds } from './ridden-workout';
import { type Trace, traceOf } from './trace';

/** Intervals are looked for in this much of a ride, which bounds time and memory. */
const SEARCHED_SEC = 12 * 3600;
const COMPLETED_FROM_SHARE = 0.9;
/** A test can't be failed, but one that delivered less than this was never tried. */
const TEST_TRIED_FROM = 0.75;

export interface JudgedEffort {
  number: number;
  intervals: JudgedInterval[];
  outcome: 'completed' | 'missed' | 'unrecorded';
}

type Points = Pick<ExecutionScore, 'total' | 'power' | 'duration' | 'zones'>;

/** What was measured of one ride against its workout. */
export interface RideReview extends Pick<RiddenWorkout, 'workout' | 'durationSec'> {
  basis: TargetBasis;
  plannedSec: number;
  traces: Record<TargetBasis, Trace>;
  intervals: JudgedInterval[];
  efforts: JudgedEffort[];
  /** What the workout is for: the intervals of its efforts, or else its steady riding. */
  main: JudgedInterval[];
  points: Points;
}

/** Null when there is nothing to judge by: no sensor with a threshold, or one that missed most of the load. */
export function reviewRide(ridden: RiddenWorkout): RideReview | null {
  const gauge = gaugeFor(ridden);
  return gauge ? reviewBy(gauge, ridden) : null;
}

function reviewBy(gauge: Gauge, ridden: RiddenWorkout): RideReview | null {
  const [{ basis }, { samples, durationSec }] = [gauge, ridden];
  const workout = withThresholds(ridden);
  const bands = bandsOf(workout, gauge);
  const plannedSec = sumBy(bands, ({ sec }) => sec);
  const traces = {
    power: traceOf(samples.power?.subarray(0, SEARCHED_SEC) ?? [], ABSENT.power),
    hr: traceOf(samples.hr?.subarray(0, SEARCHED_SEC) ?? [], ABSENT.hr),
  };

  function reviewAt(spans: Span[]): RideReview {
    const intervals = spans.map((span, index) => judgeInterval(bands[index], span, traces[basis], gauge));
    const efforts = effortsOf(intervals, workout.family === 'test');
    const points = pointsFor(intervals, durationSec, plannedSec);
    return {
      workout,
      basis,
      durationSec,
      plannedSec,
      traces,
      intervals,
      efforts,
      main: mainOf(intervals),
      points,
    };
  }

  // Alignment chases midpoints, so it can shrink a step that was ridden in its band. It must never cost the rider.
  const { values } = traces[basis];
  const readings = [align(bands, values, gauge), asPlanned(bands, values.length)].map(reviewAt);
  if (readings.some(isMostlyDropout)) return null;
  const merits = [
    completedCount,
    (each: RideReview) => each.points.zones === 100,
    (each: RideReview) => each.points.total,
  ];
  return orderBy(readings, merits, ['desc'])[0];
}

export function completedCount({ efforts }: RideReview): number {
  return efforts.filter(({ outcome }) => outcome === 'completed').length;
}

/** Dropouts are left out. Weighted by planned seconds unless `weightOf` says otherwise. */
export function meanOver(
  intervals: JudgedInterval[],
  valueOf: (interval: JudgedInterval) => number,
  weightOf: (band: Band) => number = ({ sec }) => sec,
): number {
  const known = intervals.filter(({ isDropout }) => !isDropout);
  const weight = sumBy(known, ({ band }) => weightOf(band));
  return weight && sumBy(known, (interval) => valueOf(interval) * weightOf(interval.band)) / weight;
}

/** A sensor's mean over the whole of these intervals, as far as they were ridden. */
export function meanDuring(intervals: JudgedInterval[], { meanOf }: Trace): number | null {
  const read = intervals.flatMap(({ startSec, riddenSec }) => {
    const mean = meanOf(startSec, startSec + riddenSec);
    return mean === null ? [] : { mean, riddenSec };
  });
  const sec = sumBy(read, ({ riddenSec }) => riddenSec);
  return sec === 0 ? null : Math.round(sumBy(read, ({ mean, riddenSec }) => mean * riddenSec) / sec);
}

function effortsOf(all: JudgedInterval[], isTest: boolean): JudgedEffort[] {
  function shareDone({ verdict, delivered, riddenSec, sec }: JudgedInterval): number {
    const isStrongEnough = verdict === 'in' || verdict === 'over' || (isTest && delivered >= TEST_TRIED_FROM);
    return isStrongEnough ? riddenSec / sec : delivered;
  }
  const inEfforts = all.filter(({ band }) => band.effort);
  return Object.values(groupBy(inEfforts, ({ band }) => Number(band.effort))).map((intervals, index) => {
    const effort = { number: index + 1, intervals };
    if (intervals.every(({ isDropout }) => isDropout)) return { ...effort, outcome: 'unrecorded' };
    return {
      ...effort,
      outcome: meanOver(intervals, shareDone) >= COMPLETED_FROM_SHARE ? 'completed' : 'missed',
    };
  });
}

function mainOf(intervals: JudgedInterval[]): JudgedInterval[] {
  const efforts = intervals.filter(({ band }) => band.effort);
  const steady = intervals.filter(({ band }) => band.role !== 'warm_up' && band.role !== 'cool_down');
  return [efforts, steady].find(({ length }) => length > 0) ?? intervals;
}

function isMostlyDropout({ intervals }: RideReview): boolean {
  const lost = sumBy(intervals, ({ band, isDropout }) => (isDropout ? loadOf(band) : 0));
  return lost > sumBy(intervals, ({ band }) => loadOf(band)) / 2;
}

/**
 * Error is weighted by load, since by time a workout's sprints could all be left out at almost no cost.
 * The sub-scores are rounded first, so that the numbers a rider sees add up.
 */
function pointsFor(intervals: JudgedInterval[], durationSec: number, plannedSec: number): Points {
  const found = intervals.filter(({ sec }) => sec > 0);
  const power = percent(Math.max(0, 1 - meanOver(found, ({ error }) => error, loadOf)));
  const duration = percent(Math.min(durationSec, plannedSec) / Math.max(durationSec, plannedSec));
  const zones = percent(plannedShareInBand(intervals));
  return { total: Math.round(0.5 * power + 0.25 * duration + 0.25 * zones), power, duration, zones };
}

/** Time that was cut counts against the rider, but not time that only moved between the easy steps of one stretch. */
function plannedShareInBand(intervals: JudgedInterval[]): number {
  const known = intervals.filter(({ isDropout }) => !isDropout);
  let lastEffort = 0;
  const stretches = groupBy(known, ({ band: { effort } }) =>
    effort ? (lastEffort = effort) : `after ${lastEffort}`,
  );
  const creditedSec = sumBy(Object.values(stretches), (stretch) => {
    const plannedSec = sumBy(stretch, ({ band }) => band.sec);
    const foundSec = sumBy(stretch, ({ sec }) => sec);
    return (
      (plannedSec * sumBy(stretch, ({ inBandShare, sec }) => inBandShare * sec)) /
      Math.max(plannedSec, foundSec)
    );
  });
  return creditedSec / sumBy(known, ({ band }) => band.sec);
}

export function percent(share: number): number {
  return Math.round(100 * share);
}
