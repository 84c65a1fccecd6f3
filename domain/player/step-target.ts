import { absoluteTarget, intervalMidpoint, shownInterval } from '../plan/targets';
import type { Calibration, Interval, PrescribedWorkout, TargetBasis } from '../plan/workout';
import { pacingOf } from './pacing';

export type PlayedWorkout = Pick<PrescribedWorkout, 'family' | 'steps' | 'intervals' | 'calibration'>;

/** In watts or beats. */
export interface Band {
  low: number;
  high: number;
}

export function thresholdFor(basis: TargetBasis, { ftpW, thresholdHr }: Calibration): number {
  const threshold = basis === 'power' ? ftpW : thresholdHr;
  if (threshold === null) throw new Error('The workout lacks the threshold that its targets refer to.');
  return threshold;
}

export function bandOf({ basis, targetLowPct, targetHighPct }: Interval, calibration: Calibration): Band {
  const threshold = thresholdFor(basis, calibration);
  return { low: absoluteTarget(targetLowPct, threshold), high: absoluteTarget(targetHighPct, threshold) };
}

/** Beats for a rider with no FTP, and for one who has brought only a strap. */
export function guidingBasis(
  { ftpW, thresholdHr }: Calibration,
  heard: Record<TargetBasis, boolean>,
): TargetBasis {
  return ftpW === null || (thresholdHr !== null && heard.hr && !heard.power) ? 'hr' : 'power';
}

export function trimmedInterval(
  { steps, calibration }: PlayedWorkout,
  index: number,
  intensityPct: number,
  basis: TargetBasis,
): Interval {
  return shownInterval(
    steps[index],
    { ...calibration, factor: calibration.factor * (intensityPct / 100) },
    basis,
  );
}

/** The watts for a trainer to hold, or null where it should let go. */
export function heldWatts(workout: PlayedWorkout, index: number, intensityPct: number): number | null {
  const { family, steps, calibration } = workout;
  if (calibration.ftpW === null || pacingOf(family, steps[index], calibration) !== 'target') return null;
  return absoluteTarget(
    intervalMidpoint(trimmedInterval(workout, index, intensityPct, 'power')),
    calibration.ftpW,
  );
}
