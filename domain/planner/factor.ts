// Workouts keep base targets, and one factor adapts them all. It is replayed from its changes, so any can be undone.
import { clamp, round } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { inForce, type TargetFact } from '../plan/changes';
import type { Calibration } from '../plan/workout';
import type { PlanState } from './state';

export const FACTOR_RANGE = { min: 0.8, max: 1.1 } as const;

export function scaledFactor(factor: number, ratio: number): number {
  return clamp(round(factor * ratio, 4), FACTOR_RANGE.min, FACTOR_RANGE.max);
}

function factorAfter(factor: number, fact: TargetFact): number {
  if (fact.kind === 'targets') return scaledFactor(factor, fact.ratio);
  const [before, after] = [fact.before.ftpW, fact.after.ftpW];
  if (fact.source === 'test') return 1;
  if (before === null || after === null) return before === after ? factor : 1;
  // A new FTP takes over as much of the factor's work as it can, and never adds to it.
  return clamp(scaledFactor(factor, before / after), Math.min(1, factor), Math.max(1, factor));
}

/** A new threshold counts from its own day, and a raise or cut from the next. */
export function calibrationOn({ changes, memory, thresholds }: PlanState, date: LocalDate): Calibration {
  const factor = inForce(changes, 'targets', 'thresholds')
    .filter(({ cause, madeOn }) => cause.kind === 'thresholds' || madeOn < date)
    .reduce((before, { cause }) => factorAfter(before, cause), memory.baseFactor);
  return { ...thresholds, factor };
}
