import { compact } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar';
import { outOfTen } from '@/domain/plan/feel';
import { labelSteps } from '@/domain/plan/step-groups';
import type { PrescribedWorkout, Step, TargetBasis } from '@/domain/plan/workout';
import { type Block, deviceBlocks } from '@/domain/player/device-blocks';
import { describeFreeStep, pacingOf } from '@/domain/player/pacing';
import { type Band, bandOf } from '@/domain/player/step-target';

/** Its intervals hold the targets as the rider sees them, so no format applies the factor again. */
export interface ExportedWorkout extends Pick<
  PrescribedWorkout,
  'title' | 'family' | 'structure' | 'steps' | 'intervals' | 'calibration'
> {
  date: LocalDate;
  note: string;
}

export interface ExportedStep extends Pick<Step, 'role' | 'sec'> {
  label: string;
  /** How to ride it, beyond what the target says. May be empty. */
  advice: string;
  /** Watts or beats, so that the FTP set on the device plays no part. Null where the rider sets the pace. */
  target: (Band & { basis: TargetBasis }) | null;
  outOfTen: number;
}

export function exportedSteps(workout: ExportedWorkout): ExportedStep[] {
  return labelSteps(workout).map(({ step, label, interval }) => {
    const { role, sec, cadence, cue } = step;
    const pacing = pacingOf(workout.family, step, workout.calibration);
    const advice = [
      pacing !== 'target' && `${describeFreeStep(pacing, step)}.`,
      cadence && `${cadence.low}-${cadence.high} rpm.`,
      cue,
    ];
    return {
      role,
      sec,
      label,
      advice: compact(advice).join(' '),
      target:
        pacing === 'target' ? { ...bandOf(interval, workout.calibration), basis: interval.basis } : null,
      outOfTen: outOfTen(step),
    };
  });
}

export function exportedBlocks(workout: ExportedWorkout): Block<ExportedStep>[] {
  const all = exportedSteps(workout);
  return deviceBlocks(workout.structure).map(({ times, steps }) => ({
    times,
    steps: steps.map((index) => all[index]),
  }));
}
