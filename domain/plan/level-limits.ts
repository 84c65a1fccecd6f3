import type { Level } from '../rider';

/** How much of one kind of work a session holds: the first time it is ridden, and at most. */
export interface Dose {
  first: number;
  most: number;
}

export interface LevelLimits {
  ctlRisePerWeek: number;
  lowestTsb: number;
  hardDaysPerWeek: number;
  hoursPerWeek: number;
  /** At 95% of FTP or more. */
  hardMinutesPerWeek: number;
  sweetSpotMinutes: Dose;
  thresholdMinutes: Dose;
  vo2Minutes: Dose;
  sprints: Dose;
}

export const LEVEL_LIMITS: Record<Level, LevelLimits> = {
  beginner: {
    ctlRisePerWeek: 3,
    lowestTsb: -20,
    hardDaysPerWeek: 1,
    hoursPerWeek: 8,
    hardMinutesPerWeek: 25,
    sweetSpotMinutes: { first: 16, most: 40 },
    thresholdMinutes: { first: 15, most: 24 },
    vo2Minutes: { first: 8, most: 12 },
    sprints: { first: 4, most: 5 },
  },
  intermediate: {
    ctlRisePerWeek: 5,
    lowestTsb: -25,
    hardDaysPerWeek: 2,
    hoursPerWeek: 12,
    hardMinutesPerWeek: 70,
    sweetSpotMinutes: { first: 30, most: 60 },
    thresholdMinutes: { first: 24, most: 40 },
    vo2Minutes: { first: 12, most: 18 },
    sprints: { first: 4, most: 8 },
  },
  advanced: {
    ctlRisePerWeek: 6,
    lowestTsb: -30,
    hardDaysPerWeek: 3,
    hoursPerWeek: 16,
    hardMinutesPerWeek: 100,
    sweetSpotMinutes: { first: 40, most: 90 },
    thresholdMinutes: { first: 30, most: 50 },
    vo2Minutes: { first: 15, most: 24 },
    sprints: { first: 6, most: 10 },
  },
  competitive: {
    ctlRisePerWeek: 7,
    lowestTsb: -35,
    hardDaysPerWeek: 3,
    hoursPerWeek: 20,
    hardMinutesPerWeek: 120,
    sweetSpotMinutes: { first: 60, most: 120 },
    thresholdMinutes: { first: 40, most: 64 },
    vo2Minutes: { first: 18, most: 30 },
    sprints: { first: 6, most: 12 },
  },
};
