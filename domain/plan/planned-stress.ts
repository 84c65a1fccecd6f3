import { sumBy } from 'es-toolkit';

import { trainingStress } from '../load/tss';
import { totalSec } from './intensity';
import { intervalMidpoint } from './targets';
import type { Interval } from './workout';

const WINDOW_SEC = 30;
const WINDOWS_ACROSS_A_CHANGE = WINDOW_SEC - 1;

function fourthPower(value: number): number {
  return value * value * value * value;
}

/**
 * NP of riding each midpoint, without going through the ride second by second. No interval is shorter than
 * the rolling window, so a window either lies inside one interval or blends two neighbours.
 */
function normalizedPct(intervals: Interval[]): number {
  let fourthPowers = 0;
  intervals.forEach((interval, index) => {
    const pct = intervalMidpoint(interval);
    fourthPowers += (interval.sec - WINDOWS_ACROSS_A_CHANGE) * fourthPower(pct);
    if (index === 0) return;
    const before = intervalMidpoint(intervals[index - 1]);
    for (let sec = 1; sec < WINDOW_SEC; sec++) {
      fourthPowers += fourthPower(before + ((pct - before) * sec) / WINDOW_SEC);
    }
  });
  return (fourthPowers / (totalSec(intervals) - WINDOWS_ACROSS_A_CHANGE)) ** 0.25;
}

function averagePct(intervals: Interval[]): number {
  return sumBy(intervals, (interval) => interval.sec * intervalMidpoint(interval)) / totalSec(intervals);
}

/** The whole TSS that riding every midpoint exactly would earn. */
export function plannedStress(intervals: Interval[]): number {
  const pct = intervals[0].basis === 'power' ? normalizedPct(intervals) : averagePct(intervals);
  return Math.round(trainingStress(totalSec(intervals), pct / 100));
}
