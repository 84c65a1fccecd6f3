import type { Workout } from '@/contract/workouts';
import { outOfTen } from '@/domain/plan/feel';
import { stepLabel } from '@/domain/plan/step-groups';
import { stepMidpoint } from '@/domain/plan/targets';
import type { Step, TargetBasis } from '@/domain/plan/workout';
import { type Zone, zoneOf } from '@/domain/plan/zones';
import { describeFreeStep, type Pacing, pacingOf } from '@/domain/player/pacing';
import { type Band, bandOf, trimmedInterval } from '@/domain/player/step-target';
import { formatTarget } from '@/lib/format/targets';

export interface ShownStep extends Pick<Step, 'cue' | 'cadence' | 'allOutSec'> {
  label: string;
  /** The label, with its place among the efforts. */
  title: string;
  zone: Zone;
  pacing: Pacing;
  outOfTen: number;
  /** Null where the rider sets the pace. */
  band: Band | null;
  /** "220–230 W", or how to ride a step that has no band. */
  target: string;
}

/** Effort steps in a row count as one. */
function effortCount(steps: Step[]): number {
  return steps.filter(({ role }, index) => role === 'effort' && steps[index - 1]?.role !== 'effort').length;
}

export function shownStep(
  workout: Workout,
  index: number,
  intensityPct: number,
  basis: TargetBasis,
): ShownStep {
  const { family, steps, calibration } = workout;
  const step = steps[index];
  const label = stepLabel(workout, index);
  const interval = trimmedInterval(workout, index, intensityPct, basis);
  const pacing = pacingOf(family, step, basis === 'hr' ? { ...calibration, ftpW: null } : calibration);
  const isNumbered = step.role === 'effort' && effortCount(steps) > 1;
  const place = `${effortCount(steps.slice(0, index + 1))} of ${effortCount(steps)}`;
  return {
    ...step,
    label,
    title: isNumbered ? `${step.label ? `${step.label} ·` : 'Effort'} ${place}` : label,
    zone: zoneOf(stepMidpoint(step)),
    pacing,
    outOfTen: outOfTen(step),
    ...(pacing === 'target'
      ? { band: bandOf(interval, calibration), target: formatTarget(interval, calibration) }
      : { band: null, target: describeFreeStep(pacing, step) }),
  };
}
