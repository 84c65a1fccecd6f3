// Work is classed by the midpoints of base steps, so adaptation never changes what kind of day it is.
import { maxBy, sumBy } from 'es-toolkit';

import { isWork, stepMidpoint } from './targets';
import type { PrescribedWorkout, Step } from './workout';

export type Effort = 'easy' | 'tempo' | 'sweet_spot' | 'threshold' | 'vo2' | 'anaerobic' | 'sprint';

export interface IntensityMix {
  easySec: number;
  moderateSec: number;
  /** At 95% of FTP or more. */
  hardSec: number;
}

type Classifiable = Pick<PrescribedWorkout, 'family' | 'steps'>;

const FROM_PCT = { sweetSpot: 88, threshold: 95, vo2: 106, anaerobic: 121, sprint: 151 } as const;
const HARD_DAY = { fromSweetSpotSec: 15 * 60, fromVo2Sec: 8 * 60, sprints: 4 } as const;
export const SPRINT_SEC = 30;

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
  return sumBy(steps, (step) => step.sec);
}

/** The time in a workout's efforts. */
export function workSec(steps: Step[]): number {
  return totalSec(steps.filter(({ role }) => role === 'effort'));
}

// The planner asks this of the same workouts thousands of times.
const counted = new WeakMap<Step[], Record<Effort, number>>();

export function secondsByEffort(steps: Step[]): Record<Effort, number> {
  let seconds = counted.get(steps);
  if (!seconds) {
    seconds = { easy: 0, tempo: 0, sweet_spot: 0, threshold: 0, vo2: 0, anaerobic: 0, sprint: 0 };
    for (const step of steps) seconds[effortOf(step)] += step.sec;
    counted.set(steps, seconds);
  }
  return seconds;
}

export function intensityMix(steps: Step[]): IntensityMix {
  const { easy, tempo, sweet_spot, threshold, vo2, anaerobic, sprint } = secondsByEffort(steps);
  return { easySec: easy, moderateSec: tempo + sweet_spot, hardSec: threshold + vo2 + anaerobic + sprint };
}

/** What a workout adds to the week's capped time at 95% or more. Tests are exempt. */
export function cappedHardSec({ family, steps }: Classifiable): number {
  return family === 'test' ? 0 : intensityMix(steps).hardSec;
}

function holdsHardWork(steps: Step[]): boolean {
  const { sweet_spot, threshold, vo2, anaerobic, sprint } = secondsByEffort(steps);
  const fromVo2 = vo2 + anaerobic + sprint;
  return (
    sweet_spot + threshold + fromVo2 >= HARD_DAY.fromSweetSpotSec ||
    fromVo2 >= HARD_DAY.fromVo2Sec ||
    sprint >= HARD_DAY.sprints * SPRINT_SEC
  );
}

export function isHard({ family, steps }: Classifiable): boolean {
  return family === 'test' || family === 'group_ride' || family === 'anaerobic' || holdsHardWork(steps);
}

/** Two light workouts can add up to a hard day. */
export function isHardDay(workouts: Classifiable[]): boolean {
  return (
    workouts.some(isHard) || (workouts.length > 1 && holdsHardWork(workouts.flatMap(({ steps }) => steps)))
  );
}

/** The step that a workout is about: its longest effort, or its easy pace where it has no efforts. */
export function mainStep(steps: Step[]): Step {
  const efforts = steps.filter(({ role }) => role === 'effort');
  return maxBy(efforts, ({ sec }) => sec) ?? cruisingStep(steps);
}

/** The easy pace that a workout settles into after its warm-up. */
export function cruisingStep(steps: Step[]): Step {
  return steps.find(({ role }) => role === 'steady') ?? steps[0];
}
