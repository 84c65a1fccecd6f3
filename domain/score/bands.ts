import { sumBy } from 'es-toolkit';

import { HEART_RATE_SETTLES_SEC } from '../plan/feel';
import {
  absoluteTarget,
  heartRatePct,
  intervalMidpoint,
  isWork,
  shownInterval,
  TARGET_PCT,
} from '../plan/targets';
import type { Calibration, Step, StepRole, TargetBasis, WorkoutFamily } from '../plan/workout';
import { effortNumbers, outrunsSensor } from './efforts';

/** Targets and readings are both rounded to whole watts or beats, so being this close is being exact. */
export const ROUNDING = 1;
const HR_SETTLING_SEC = 90;
/** The % of FTP whose heart rate an effort ridden by feel must pass: at once, and when it has had time to rise. */
const SURGE_PCT = { early: 75, settled: 90 };

export interface ScoredWorkout {
  family: WorkoutFamily;
  steps: Step[];
  calibration: Calibration;
}

/** What a ride is judged by: watts against FTP, or beats against threshold heart rate. */
export interface Gauge {
  basis: TargetBasis;
  threshold: number;
}

/** One planned interval in the rider's own watts or beats. */
export interface Band {
  role: StepRole;
  /** The number of the effort that it is part of. */
  effort: number | null;
  /** An effort's step, or a burst in the warm-up. */
  isHard: boolean;
  sec: number;
  /** Less than `sec` for a sprint that is over before its step is. */
  judgedSec: number;
  low: number;
  midpoint: number;
  high: number;
  /** The reading that stands for no effort at all, from which errors are measured: 0 W, or a heart that ticks over. */
  idle: number;
  isOpenBelow: boolean;
  isOpenAbove: boolean;
  /** Where heart rate is too slow to measure a hard step, the rate that shows that it was ridden. */
  surgeHr: number | null;
  /** The midpoint in % of FTP, whatever the gauge. */
  powerPct: number;
}

/** The watts or beats that go with a % of FTP. */
export function readingAt(powerPct: number, { basis, threshold }: Gauge): number {
  return ((basis === 'hr' ? heartRatePct(powerPct) : powerPct) * threshold) / 100;
}

export function bandsOf({ family, steps, calibration }: ScoredWorkout, gauge: Gauge): Band[] {
  const { basis, threshold } = gauge;
  const efforts = effortNumbers(steps);
  const hasEfforts = efforts.includes(1);
  const shown = steps.map((step) => shownInterval(step, calibration, basis));

  function surgeHrAt(index: number): number {
    const soFar = shown.slice(efforts[index] ? efforts.indexOf(efforts[index]) : index, index + 1);
    if (sumBy(soFar, ({ sec }) => sec) < HEART_RATE_SETTLES_SEC) return readingAt(SURGE_PCT.early, gauge);
    const floors = soFar.map(({ targetLowPct }) => absoluteTarget(targetLowPct, threshold));
    return Math.min(readingAt(SURGE_PCT.settled, gauge), ...floors);
  }

  return steps.map((step, index) => {
    const byPower = shownInterval(step, calibration, 'power');
    const isByFeel = outrunsSensor(step, basis);
    const isStillFalling = basis === 'hr' && !isByFeel && step.sec < HEART_RATE_SETTLES_SEC;
    const isAllOut = step.allOutSec !== undefined || (family === 'test' && efforts[index] !== null);
    return {
      role: step.role,
      effort: efforts[index],
      isHard: isWork(step),
      sec: step.sec,
      judgedSec: basis === 'power' ? (step.allOutSec ?? step.sec) : step.sec,
      low: absoluteTarget(shown[index].targetLowPct, threshold),
      midpoint: (intervalMidpoint(shown[index]) * threshold) / 100,
      high: absoluteTarget(shown[index].targetHighPct, threshold),
      idle: readingAt(0, gauge),
      isOpenBelow: hasEfforts && byPower.targetLowPct === TARGET_PCT.min,
      isOpenAbove: byPower.targetHighPct === TARGET_PCT.max || isAllOut || isStillFalling,
      surgeHr: isByFeel ? surgeHrAt(index) : null,
      powerPct: intervalMidpoint(byPower),
    };
  });
}

/** A band's weight in the planned load. */
export function loadOf({ sec, powerPct }: Band): number {
  return sec * powerPct ** 4;
}

export function sideOf(band: Band, value: number): 'in' | 'under' | 'over' {
  if (value < band.low - ROUNDING && !band.isOpenBelow) return 'under';
  if (value > band.high + ROUNDING && !band.isOpenAbove) return 'over';
  return 'in';
}

export function distanceFrom(midpoint: number, value: number): number {
  const distance = Math.abs(value - midpoint);
  return distance <= ROUNDING ? 0 : distance;
}

export function relativeError(band: Band, value: number): number {
  const isOnOpenSide = value < band.midpoint ? band.isOpenBelow : band.isOpenAbove;
  return isOnOpenSide ? 0 : distanceFrom(band.midpoint, value) / (band.midpoint - band.idle);
}

/** The opening seconds of an interval that aren't judged, because heart rate lags the effort. */
export function settlingSec(basis: TargetBasis, sec: number): number {
  return basis === 'hr' ? Math.min(HR_SETTLING_SEC, Math.floor(sec / 2)) : 0;
}
