import { feelOf, outOfTen } from '../plan/feel';
import type { Calibration, Step, WorkoutFamily } from '../plan/workout';

/**
 * Who sets a step's pace. Only a `target` is for a device to hold: held, a test could only return the FTP that
 * it was written from, and a sprint would be capped. The player and every export follow this.
 */
export type Pacing = 'target' | 'sprint' | 'test' | 'feel' | 'group';

export function pacingOf(family: WorkoutFamily, step: Step, calibration: Calibration): Pacing {
  if (family === 'group_ride') return 'group';
  if (step.allOutSec) return 'sprint';
  if (family === 'test' && step.role === 'effort') return 'test';
  return feelOf(step, calibration) ? 'feel' : 'target';
}

/** What the rider is told in place of a target. */
export function describeFreeStep(pacing: Exclude<Pacing, 'target'>, step: Step): string {
  switch (pacing) {
    case 'sprint':
      return step.allOutSec === step.sec ? 'All out' : `All out for ${step.allOutSec} s`;
    case 'test':
      return 'Your best even pace';
    case 'feel':
      return `${outOfTen(step)} out of 10 by feel`;
    case 'group':
      return "At the group's pace";
  }
}
