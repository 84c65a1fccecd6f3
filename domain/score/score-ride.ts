import { isEqual, round, sumBy } from 'es-toolkit';

import type { PersonaId } from '../rider';
import { advise, type Memory } from './advice/advise';
import { type ExecutionScore, FULL_WORK, type IntervalResult, type ScoreFigures } from './execution-score';
import { givingOut } from './giving-out';
import type { JudgedInterval } from './judged-interval';
import type { RiddenWorkout } from './ridden-workout';
import { completedCount, meanDuring, meanOver, percent, reviewRide, type RideReview } from './ride-review';
import { testResultOf } from './test-result';

const MISSED_EFFORTS_FORGIVEN = 0.1;
export const LEAST_TIME_SHARE = 2 / 3;
const LEAST_EASY_DELIVERY = 0.75;
const LEAST_LATE_DELIVERY = 0.9;

export interface ScoreInput extends RiddenWorkout {
  personaId: PersonaId;
  memory?: Memory;
  /** The score that this ride already has for this workout. */
  before?: ExecutionScore | null;
}

/** Null when the ride can't be judged. Advice once given stands while its figures and facts do, and never changes its coach. */
export function scoreRide({ personaId, memory, before, ...ridden }: ScoreInput): ExecutionScore | null {
  const review = reviewRide(ridden);
  if (!review) return null;
  const figures = figuresOf(review);
  const given = isEqual({ ...before, ...figures }, before) ? before : null;
  return {
    ...figures,
    ...advise(review, figures, { personaId: before?.personaId ?? personaId, memory, given }),
  };
}

function figuresOf(review: RideReview): ScoreFigures {
  const { points, basis, efforts, main, traces, intervals } = review;
  const isWorkKnown = efforts.some(({ outcome }) => outcome !== 'unrecorded');
  return {
    ...points,
    basis,
    workDelivered: isWorkKnown ? deliveredIn(main) : null,
    effortsPlanned: efforts.length,
    effortsCompleted: completedCount(review),
    effortSec: sumBy(main, ({ riddenSec }) => riddenSec),
    effortTargetPct: round(
      meanOver(main, ({ band }) => band.powerPct),
      1,
    ),
    effortWatts: meanDuring(main, traces.power),
    effortHr: meanDuring(main, traces.hr),
    didTheWork: didTheWork(review),
    gaveOut: givingOut(review) !== undefined,
    testResult: testResultOf(review),
    intervals: intervals.map(resultOf),
  };
}

function deliveredIn(intervals: JudgedInterval[]): number {
  return round(
    meanOver(intervals, ({ delivered }) => delivered),
    3,
  );
}

function didTheWork({ workout, plannedSec, durationSec, main, efforts }: RideReview): boolean {
  if (durationSec < plannedSec * LEAST_TIME_SHARE) return false;
  if (efforts.length === 0) return workout.family === 'recovery' || deliveredIn(main) >= LEAST_EASY_DELIVERY;
  const missed = efforts.filter(({ outcome }) => outcome === 'missed');
  if (missed.length <= efforts.length * MISSED_EFFORTS_FORGIVEN) return true;
  // On a rough road strong efforts make up for weak ones. A fast start doesn't make up for a collapse.
  const lastQuarter = efforts.slice(-Math.ceil(efforts.length / 4)).flatMap(({ intervals }) => intervals);
  return deliveredIn(main) >= FULL_WORK && deliveredIn(lastQuarter) >= LEAST_LATE_DELIVERY;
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
