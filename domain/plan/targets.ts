import { clamp } from 'es-toolkit';

import type { Thresholds } from '../rider';
import type { Calibration, Interval, Step, TargetBasis } from './workout';

/** In % of FTP. A band that touches either end is open on that side. */
export const TARGET_PCT = { min: 40, max: 200 } as const;
export const INTERVAL_SEC = { min: 30, max: 3600 } as const;

type Band = Pick<Step, 'lowPct' | 'highPct'>;

const EASY_UP_TO_PCT = 75;
const HR_MIDPOINT_CEILING_PCT = 105;
const HR_CEILING_PCT = 110;
const HR_HALF_BAND = { work: 5, easy: 8 } as const;

export function stepMidpoint(step: Band): number {
  return (step.lowPct + step.highPct) / 2;
}

export function intervalMidpoint(interval: Interval): number {
  return (interval.targetLowPct + interval.targetHighPct) / 2;
}

export function isWork(step: Band): boolean {
  return stepMidpoint(step) > EASY_UP_TO_PCT;
}

export function basisFor({ ftpW }: Pick<Thresholds, 'ftpW'>): TargetBasis {
  return ftpW === null ? 'hr' : 'power';
}

/** A ride logged by feel is counted on the scale of power, so its plan is too. */
export function loadBasisFor(rider: Pick<Calibration, 'ftpW' | 'isByFeel'>): TargetBasis {
  return rider.isByFeel ? 'power' : basisFor(rider);
}

/** Whole watts or beats for a percentage of FTP or of threshold heart rate. */
export function absoluteTarget(pct: number, threshold: number): number {
  return Math.round((pct * threshold) / 100);
}

/** The % of threshold heart rate at which a rider settles when holding `powerPct` of FTP. */
export function heartRatePct(powerPct: number): number {
  return Math.min(HR_MIDPOINT_CEILING_PCT, 50 + powerPct / 2);
}

/** The highest heart-rate target allowed, in % of threshold. */
export function heartRateCeilingPct({ thresholdHr, maxHr }: Thresholds): number {
  return thresholdHr && maxHr
    ? Math.min(HR_CEILING_PCT, Math.floor((100 * maxHr) / thresholdHr))
    : HR_CEILING_PCT;
}

function adaptedEdge(pct: number, factor: number): number {
  const isOpen = pct === TARGET_PCT.min || pct === TARGET_PCT.max;
  return isOpen ? pct : clamp(Math.round(pct * factor), TARGET_PCT.min, TARGET_PCT.max);
}

/** Pass `basis` to judge a heart-rate-only ride against a workout that was planned by power. */
export function shownInterval(
  step: Step,
  calibration: Calibration,
  basis: TargetBasis = basisFor(calibration),
): Interval {
  const targetLowPct = adaptedEdge(step.lowPct, calibration.factor);
  const targetHighPct = adaptedEdge(step.highPct, calibration.factor);
  if (basis === 'power') return { sec: step.sec, targetLowPct, targetHighPct, basis };

  const midpoint = heartRatePct((targetLowPct + targetHighPct) / 2);
  const halfBand = isWork(step) ? HR_HALF_BAND.work : HR_HALF_BAND.easy;
  const high = Math.min(Math.floor(midpoint + halfBand), heartRateCeilingPct(calibration));
  return {
    sec: step.sec,
    targetLowPct: Math.min(Math.ceil(midpoint - halfBand), high),
    targetHighPct: high,
    basis,
  };
}
