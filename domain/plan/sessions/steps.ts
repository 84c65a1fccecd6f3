import { INTERVAL_SEC } from '../targets';
import type { Step, WorkoutDesign } from '../workout';

/** A workout before it has a note or a place in a week. */
export type Session = Pick<WorkoutDesign, 'title' | 'family' | 'steps'>;

/** Midpoints, in % of FTP. */
export const EASY_PCT = { recovery: 50, warmUp: 60, endurance: 65, firm: 70, group: 75 } as const;
export const SHORTEST_RIDE_MINUTES = 20;

export function workStep(sec: number, pct: number): Step {
  return { role: 'effort', sec, lowPct: pct - 5, highPct: pct + 5 };
}

export function easyStep(sec: number, pct: number): Step {
  return { role: 'steady', sec, lowPct: pct - 10, highPct: pct + 10 };
}

export function recoveryStep(sec: number): Step {
  return easyStep(sec, EASY_PCT.recovery);
}

export function sprintStep(sec: number): Step {
  return { role: 'effort', sec, lowPct: 160, highPct: 200, allOutSec: sec };
}

/** Easy riding of any length, split where one interval would be too long. No time gives no steps. */
export function steadySteps(sec: number, pct: number): Step[] {
  if (sec === 0) return [];
  const firstSec = Math.min(sec, 300 * Math.ceil(sec / Math.ceil(sec / INTERVAL_SEC.max) / 300));
  return [easyStep(firstSec, pct), ...steadySteps(sec - firstSec, pct)];
}

export function repeated(times: number, steps: Step[], between: Step[]): Step[] {
  return times <= 1 ? steps : [...steps, ...between, ...repeated(times - 1, steps, between)];
}

/** Riders think of a ride's length in fives of minutes. */
export function toFives(minutes: number, round: (value: number) => number = Math.round): number {
  return 5 * round(minutes / 5);
}
