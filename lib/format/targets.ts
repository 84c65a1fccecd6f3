import type { Workout } from '@/contract/workouts';
import { groupStepsForReading, type LabelledStep, type StepGroup } from '@/domain/plan/step-groups';
import { absoluteTarget, basisFor, TARGET_PCT } from '@/domain/plan/targets';
import type { Calibration, Interval } from '@/domain/plan/workout';

import { formatEffort } from './durations';

const BASES = {
  power: { threshold: 'ftpW', name: 'FTP', unit: 'W' },
  hr: { threshold: 'thresholdHr', name: 'threshold', unit: 'bpm' },
} as const;

function formatBand({ targetLowPct, targetHighPct }: Interval, valueOf: (pct: number) => number): string {
  const low = valueOf(targetLowPct);
  return targetHighPct === TARGET_PCT.max ? `≥ ${low}` : `${low}–${valueOf(targetHighPct)}`;
}

/** "96–104% FTP", or "88–98% threshold" by heart rate. */
export function formatRelativeTarget(interval: Interval): string {
  return `${formatBand(interval, (pct) => pct)}% ${BASES[interval.basis].name}`;
}

/** "240–260 W", "141–157 bpm", or "≥ 400 W" for a band that is open above. */
export function formatTarget(interval: Interval, calibration: Calibration): string {
  const { threshold, unit } = BASES[interval.basis];
  return `${formatBand(interval, (pct) => absoluteTarget(pct, calibration[threshold] ?? 0))} ${unit}`;
}

/** "FTP 250" or "Threshold 160". */
export function formatThreshold({ calibration }: Workout): string {
  return basisFor(calibration) === 'power'
    ? `FTP ${calibration.ftpW}`
    : `Threshold ${calibration.thresholdHr}`;
}

function describeGroup({ times, steps, between }: StepGroup, calibration: Calibration): string {
  const describe = ({ label, interval, feel }: LabelledStep): string =>
    `${label} ${formatEffort(interval.sec)} at ${feel ?? formatTarget(interval, calibration)}`;
  const round = steps
    .concat(between ?? [])
    .map(describe)
    .join(', ');
  return times > 1 ? `${times} times: ${round}.` : `${round}.`;
}

/** The interval chart in words. */
export function describeIntervals(workout: Workout): string {
  return groupStepsForReading(workout)
    .map((group) => describeGroup(group, workout.calibration))
    .join(' ');
}
