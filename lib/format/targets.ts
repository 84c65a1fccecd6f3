import type { Alternative } from '@/contract/workouts';
import { mainStep } from '@/domain/plan/intensity';
import { type LabelledPart, type LabelledStep, labelSteps, labelStructure } from '@/domain/plan/step-groups';
import { absoluteTarget, basisFor, TARGET_PCT } from '@/domain/plan/targets';
import type { Calibration, Interval } from '@/domain/plan/workout';
import { describeFreeStep, pacingOf } from '@/domain/player/pacing';

import { formatEffort } from './durations';

export const BASES = {
  power: { name: 'Power', unit: 'W', threshold: 'ftpW', thresholdName: 'FTP' },
  hr: { name: 'Heart rate', unit: 'bpm', threshold: 'thresholdHr', thresholdName: 'threshold' },
} as const;

function formatBand({ targetLowPct, targetHighPct }: Interval, valueOf: (pct: number) => number): string {
  const low = valueOf(targetLowPct);
  return targetHighPct === TARGET_PCT.max ? `≥ ${low}` : `${low}–${valueOf(targetHighPct)}`;
}

/** "96–104% FTP", or "88–98% threshold" by heart rate. */
export function formatRelativeTarget(interval: Interval): string {
  return `${formatBand(interval, (pct) => pct)}% ${BASES[interval.basis].thresholdName}`;
}

/** "240–260 W", "141–157 bpm", or "≥ 400 W" for a band that is open above. */
export function formatTarget(interval: Interval, calibration: Calibration): string {
  const { threshold, unit } = BASES[interval.basis];
  return `${formatBand(interval, (pct) => absoluteTarget(pct, calibration[threshold] ?? 0))} ${unit}`;
}

/** "All out" or "9 out of 10 by feel", for a step on which the rider sets the pace. */
export function formatFreePace({ family, calibration }: Alternative, { step }: LabelledStep): string | null {
  const pacing = pacingOf(family, step, calibration);
  return pacing === 'target' ? null : describeFreeStep(pacing, step);
}

function formatPace(workout: Alternative, step: LabelledStep): string {
  return formatFreePace(workout, step) ?? formatTarget(step.interval, workout.calibration);
}

/** "Z4 at 238–263 W", or how its main effort should feel. */
export function formatMainTarget(workout: Alternative): string {
  const main = labelSteps(workout)[workout.steps.indexOf(mainStep(workout.steps))];
  return (
    formatFreePace(workout, main) ?? `Z${main.zone} at ${formatTarget(main.interval, workout.calibration)}`
  );
}

/** "FTP 250" or "Threshold 160". */
export function formatThreshold({ calibration }: Alternative): string {
  if (calibration.isByFeel) return 'Threshold';
  return basisFor(calibration) === 'power'
    ? `FTP ${calibration.ftpW}`
    : `Threshold ${calibration.thresholdHr}`;
}

/** The interval chart in words. */
export function describeIntervals(workout: Alternative): string {
  const describe = (part: LabelledPart): string =>
    'times' in part
      ? `${part.times} times: ${part.parts
          .concat(part.rest ?? [])
          .map(describe)
          .join(', ')}`
      : `${part.label} ${formatEffort(part.interval.sec)} (${formatPace(workout, part)})`;
  return labelStructure(workout)
    .map((part) => `${describe(part)}.`)
    .join(' ');
}
