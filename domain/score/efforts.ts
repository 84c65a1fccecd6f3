import { isWork } from '../plan/targets';
import type { Step } from '../plan/workout';

export function isEffort(step: Step): boolean {
  return step.role === 'effort' && isWork(step);
}

/** The effort that each step belongs to, counted from 1, or null. A climb and the surge over its top are one. */
export function effortNumbers(steps: Step[]): (number | null)[] {
  let count = 0;
  return steps.map((step, index) => {
    if (!isEffort(step)) return null;
    return index > 0 && isEffort(steps[index - 1]) ? count : ++count;
  });
}
