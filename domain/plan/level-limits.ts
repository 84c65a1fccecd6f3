// The limits are our own choice, from common coaching practice.
import type { Level } from '../rider';
import { repeatsDifficulty } from './difficulty';
import type { TrainingZone } from './workout';

/** How much of a zone's work one workout holds, the first time and at most: minutes, or a count of sprints. */
export type Dose = [first: number, most: number];

export interface LevelLimits {
  ctlRisePerWeek: number;
  lowestTsb: number;
  hardDaysPerWeek: number;
  hoursPerWeek: number;
  /** At 95% of FTP or more. */
  hardMinutesPerWeek: number;
  doses: Record<TrainingZone, Dose>;
}

/** Each row runs from beginner, through intermediate and advanced, to competitive. */
function limitsAt(column: number): LevelLimits {
  const dose = (first: number[], most: number[]): Dose => [first[column], most[column]];
  return {
    ctlRisePerWeek: [3, 5, 6, 7][column],
    lowestTsb: [-20, -25, -30, -35][column],
    hardDaysPerWeek: [1, 2, 3, 3][column],
    hoursPerWeek: [8, 12, 16, 20][column],
    hardMinutesPerWeek: [25, 70, 100, 120][column],
    doses: {
      endurance: dose([90, 150, 180, 210], [300, 300, 360, 360]),
      sweet_spot: dose([16, 30, 40, 60], [40, 60, 90, 120]),
      threshold: dose([15, 24, 30, 40], [24, 40, 50, 64]),
      vo2_max: dose([8, 12, 15, 18], [12, 18, 24, 30]),
      anaerobic: dose([3, 5, 6, 8], [6, 10, 12, 15]),
      sprint: dose([4, 4, 6, 6], [5, 8, 10, 12]),
    },
  };
}

export const LEVEL_LIMITS: Record<Level, LevelLimits> = {
  beginner: limitsAt(0),
  intermediate: limitsAt(1),
  advanced: limitsAt(2),
  competitive: limitsAt(3),
};

/** How a first dose is split, and the rest between its efforts. */
const FIRST_SETS = {
  sweet_spot: { times: 3, restSec: 300 },
  threshold: { times: 4, restSec: 240 },
  vo2_max: { times: 5, restSec: 150 },
  anaerobic: { times: 6, restSec: 180 },
};
const EASY_TSS_PER_MINUTE = 0.7;

/** Where a zone starts for a rider whose rides show nothing of it. */
export function firstDifficulty(level: Level, zone: TrainingZone): number {
  const [first] = LEVEL_LIMITS[level].doses[zone];
  if (zone === 'sprint') return first;
  if (zone === 'endurance') return first * EASY_TSS_PER_MINUTE;
  const { times, restSec } = FIRST_SETS[zone];
  return repeatsDifficulty(zone, times, (first * 60) / times, restSec);
}
