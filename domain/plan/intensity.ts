// Work is classed by the midpoints of base steps, so adaptation never changes what kind of day it is.
import { sumOf } from '../numbers';
import { isWork, stepMidpoint } from './targets';
import type { Step, WorkoutDesign } from './workout';

export type Effort = 'easy' | 'tempo' | 'sweet_spot' | 'threshold' | 'vo2' | 'anaerobic' | 'sprint';

export interface IntensityMix {
  easySec: number;
  moderateSec: number;
  /** At 95% of FTP or more. */
  hardSec: number;
}

type Classifiable = Pick<WorkoutDesign, 'family' | 'steps'>;

const FROM_PCT = { sweetSpot: 88, threshold: 95, vo2: 106, anaerobic: 121, sprint: 151 } as const;
const HARD_DAY = { fromSweetSpotSec: 15 * 60, fromVo2Sec: 8 * 60, sprints: 4 } as const;

export function effortOf(step: Step): Effort {
  const pct = stepMidpoint(step);
  if (pct >= FROM_PCT.sprint) return 'sprint';
  if (pct >= FROM_PCT.anaerobic) return 'anaerobic';
  if (pct >= FROM_PCT.vo2) return 'vo2';
  if (pct >= FROM_PCT.threshold) return 'threshold';
  if (pct >= FROM_PCT.sweetSpot) return 'sweet_spot';
  return isWork(step) ? 'tempo' : 'easy';
}

export function totalSec(steps: readonly { sec: number }[]): number {
  return sumOf(steps, (step) => step.sec);
}

export function workSec(steps: Step[]): number {
  return totalSec(steps.filter(isWork));
}

export function secondsAt(steps: Step[], ...efforts: Effort[]): number {
  return totalSec(steps.filter((step) => efforts.includes(effortOf(step))));
}

export function isSprint(step: Step): boolean {
  return effortOf(step) === 'sprint';
}

function secondsFrom(steps: Step[], pct: number): number {
  return sumOf(steps, (step) => (stepMidpoint(step) >= pct ? step.sec : 0));
}

export function intensityMix(steps: Step[]): IntensityMix {
  const hardSec = secondsFrom(steps, FROM_PCT.threshold);
  const work = workSec(steps);
  return { easySec: totalSec(steps) - work, moderateSec: work - hardSec, hardSec };
}

/** What a workout adds to the week's capped time at 95% or more. Tests are exempt. */
export function cappedHardSec({ family, steps }: Classifiable): number {
  return family === 'test' ? 0 : secondsFrom(steps, FROM_PCT.threshold);
}

function holdsHardWork(steps: Step[]): boolean {
  return (
    secondsFrom(steps, FROM_PCT.sweetSpot) >= HARD_DAY.fromSweetSpotSec ||
    secondsFrom(steps, FROM_PCT.vo2) >= HARD_DAY.fromVo2Sec ||
    steps.filter(isSprint).length >= HARD_DAY.sprints
  );
}

export function isHard({ family, steps }: Classifiable): boolean {
  return family === 'test' || family === 'group_ride' || holdsHardWork(steps);
}

/** Two light workouts can add up to a hard day. */
export function isHardDay(workouts: Classifiable[]): boolean {
  return (
    workouts.some(isHard) || (workouts.length > 1 && holdsHardWork(workouts.flatMap(({ steps }) => steps)))
  );
}

/** The easy pace that a ride settles into after its warm-up. */
export function cruisingStep(steps: Step[]): Step {
  return steps.slice(1, -1).find((step) => !isWork(step)) ?? steps[0];
}

/** The step that a workout is about: its longest effort, or its easy pace where it has no efforts. */
export function mainStep(steps: Step[]): Step {
  if (!steps.some(isWork)) return cruisingStep(steps);
  return steps.filter(isWork).reduce((longest, step) => (step.sec > longest.sec ? step : longest));
}

export function hardestStep(steps: Step[]): Step {
  return steps.reduce((hardest, step) => (stepMidpoint(step) > stepMidpoint(hardest) ? step : hardest));
}
