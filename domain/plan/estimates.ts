// Starting figures for a rider who has no measured ones yet.
import type { Fitness } from '../load/fitness';
import { sumOf } from '../numbers';
import type { DayAvailability, Level } from '../rider';
import { RANGES } from '../rider';
import type { TargetBasis } from './workout';

/**
 * A rider in training holds a CTL of about 7 for each weekly hour. Free hours are not hours already
 * ridden, so less is assumed, and only for as many hours as such a rider usually has behind them.
 */
const TYPICAL: Record<Level, { wattsPerKg: number; ctlPerHour: number; mostHours: number }> = {
  beginner: { wattsPerKg: 2.0, ctlPerHour: 4.75, mostHours: 5 },
  intermediate: { wattsPerKg: 2.7, ctlPerHour: 5, mostHours: 9 },
  advanced: { wattsPerKg: 3.4, ctlPerHour: 5.25, mostHours: 12 },
  competitive: { wattsPerKg: 4.1, ctlPerHour: 5.5, mostHours: 15 },
};

/** The heart-rate formula gives the same riding this much more TSS. */
const HEART_RATE_LOAD_RATIO = 1.4;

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
  const hours = Math.min(mostHours, sumOf(availability, (day) => day.minutes) / 60);
  const ctl = Math.round(hours * ctlPerHour * (basis === 'hr' ? HEART_RATE_LOAD_RATIO : 1));
  return { ctl, atl: ctl };
}
