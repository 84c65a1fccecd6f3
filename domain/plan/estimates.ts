// Starting figures for a rider who has no measured ones yet.
import { sumBy } from 'es-toolkit';

import type { Fitness } from '../load/fitness';
import { type DayAvailability, type Level, RANGES } from '../rider';
import type { TargetBasis } from './workout';

const MOST_COUNTED_DAY_MINUTES = 300;

/** Free hours are not hours already ridden, so each counts for less than in training, and only up to a point. */
const TYPICAL: Record<Level, { wattsPerKg: number; ctlPerHour: number; mostHours: number }> = {
  beginner: { wattsPerKg: 2.0, ctlPerHour: 4.75, mostHours: 5 },
  intermediate: { wattsPerKg: 2.7, ctlPerHour: 5, mostHours: 9 },
  advanced: { wattsPerKg: 3.4, ctlPerHour: 5.25, mostHours: 12 },
  competitive: { wattsPerKg: 4.1, ctlPerHour: 5.5, mostHours: 15 },
};

/** The heart-rate formula gives the same riding more TSS. */
const LOAD_RATIO: Record<TargetBasis, number> = { power: 1, hr: 1.4 };

export function estimateFtp(level: Level, weightKg: number): number {
  return Math.min(RANGES.ftpW.max, Math.round(TYPICAL[level].wattsPerKg * weightKg));
}

export function estimateMaxHr(age: number): number {
  return Math.round(208 - 0.7 * age);
}

export function estimateThresholdHr(maxHr: number): number {
  return Math.max(RANGES.thresholdHr.min, Math.round(0.89 * maxHr));
}

/** A cautious starting point, neither fresh nor tired. */
export function estimateFitness(level: Level, availability: DayAvailability[], basis: TargetBasis): Fitness {
  const { ctlPerHour, mostHours } = TYPICAL[level];
  const hours = Math.min(
    mostHours,
    sumBy(availability, (day) => Math.min(day.minutes, MOST_COUNTED_DAY_MINUTES)) / 60,
  );
  const ctl = Math.round(hours * ctlPerHour * LOAD_RATIO[basis]);
  return { ctl, atl: ctl };
}
