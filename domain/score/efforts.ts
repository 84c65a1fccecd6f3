import { feelOf } from '../plan/feel';
import { isWork } from '../plan/targets';
import type { Step, TargetBasis } from '../plan/workout';

export function isEffort(step: Step): boolean {
  return step.role === 'effort' && isWork(step);
}

/** A hard step that is too short or too hard for heart rate to measure. */
export function outrunsSensor(step: Step, basis: TargetBasis): boolean {
  return basis === 'hr' && feelOf(step, { ftpW: null }) !== null;
}

/** The effort that each step belongs to, counted from 1, or null. A climb and the surge over its top are one. */
export function effortNumbers(steps: Step[]): (number | null)[] {
  let count = 0;
  return steps.map((step, index) => {
    if (!isEffort(step)) return null;
    return index > 0 && isEffort(steps[index - 1]) ? count : ++count;
  });
}
