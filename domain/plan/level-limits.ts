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

export const LEVEL_LIMITS: Record<Level, LevelLimits> = {
  beginner: {
    ctlRisePerWeek: 3,
    lowestTsb: -20,
    hardDaysPerWeek: 1,
    hoursPerWeek: 8,
    hardMinutesPerWeek: 25,
    doses: {
      endurance: [90, 300],
      sweet_spot: [16, 40],
      threshold: [15, 24],
      vo2_max: [8, 12],
      anaerobic: [3, 6],
      sprint: [4, 5],
    },
  },
  intermediate: {
    ctlRisePerWeek: 5,
    lowestTsb: -25,
    hardDaysPerWeek: 2,
    hoursPerWeek: 12,
    hardMinutesPerWeek: 70,
    doses: {
      endurance: [150, 300],
      sweet_spot: [30, 60],
      threshold: [24, 40],
      vo2_max: [12, 18],
      anaerobic: [5, 10],
      sprint: [4, 8],
    },
  },
  advanced: {
    ctlRisePerWeek: 6,
    lowestTsb: -30,
    hardDaysPerWeek: 3,
    hoursPerWeek: 16,
    hardMinutesPerWeek: 100,
    doses: {
      endurance: [180, 360],
      sweet_spot: [40, 90],
      threshold: [30, 50],
      vo2_max: [15, 24],
      anaerobic: [6, 12],
      sprint: [6, 10],
    },
  },
  competitive: {
    ctlRisePerWeek: 7,
    lowestTsb: -35,
    hardDaysPerWeek: 3,
    hoursPerWeek: 20,
    hardMinutesPerWeek: 120,
    doses: {
      endurance: [210, 360],
      sweet_spot: [60, 120],
      threshold: [40, 64],
      vo2_max: [18, 30],
      anaerobic: [8, 15],
      sprint: [6, 12],
    },
  },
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
