import { maxBy, range, sumBy } from 'es-toolkit';

import { RANGES } from '../rider';
import { settlingSec } from './bands';
import type { TestResult } from './execution-score';
import type { JudgedEffort, RideReview } from './ride-review';

/** The share of the best power over each length of test that can be held for an hour. */
const TESTS = [
  { sec: 1200, ftpPct: 95 },
  { sec: 480, ftpPct: 90 },
];

export const SAME_THRESHOLD_WITHIN = 0.01;

export function confirms({ value }: TestResult, threshold: number | null): boolean {
  return Math.abs(value - Number(threshold)) < SAME_THRESHOLD_WITHIN * value;
}

function secOf({ intervals }: JudgedEffort): number {
  return sumBy(intervals, ({ sec }) => sec);
}

export function testResultOf({ workout, efforts, basis, traces }: RideReview): TestResult | null {
  const effort = workout.family === 'test' ? maxBy(efforts, secOf) : undefined;
  const test = effort?.outcome === 'completed' && TESTS.find(({ sec }) => secOf(effort) >= sec);
  if (!effort || !test) return null;

  const { meanOf, values } = traces[basis];
  if (basis === 'hr') {
    const [{ startSec }] = effort.intervals;
    const settled = meanOf(startSec + settlingSec(basis, test.sec), startSec + secOf(effort));
    return believable('threshold_hr', Number(settled), RANGES.thresholdHr);
  }
  const starts = range(Math.max(1, values.length - test.sec + 1));
  const best = starts.reduce((most, from) => Math.max(most, meanOf(from, from + test.sec) ?? 0), 0);
  return believable('ftp', (Math.round(best) * test.ftpPct) / 100, RANGES.ftpW);
}

function believable(
  kind: TestResult['kind'],
  exact: number,
  limits: { min: number; max: number },
): TestResult | null {
  const value = Math.round(exact);
  return value >= limits.min && value <= limits.max ? { kind, value } : null;
}
