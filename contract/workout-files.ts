import type { PrescribedWorkout } from '@/domain/plan/workout';
import { deviceBlocks, deviceStepCount } from '@/domain/player/device-blocks';
import { pacingOf } from '@/domain/player/pacing';

export const WORKOUT_FILE_FORMATS = ['fit', 'zwo', 'erg', 'mrc'] as const;
export type WorkoutFileFormat = (typeof WORKOUT_FILE_FORMATS)[number];

/** Garmin's devices are reported to take no more. */
const MAX_FIT_STEPS = 50;

type Contents = Pick<PrescribedWorkout, 'family' | 'structure' | 'steps' | 'intervals' | 'calibration'>;

/** Why a format can't hold a workout, as a sentence for the rider, or null where it can. */
export function formatRefusal(workout: Contents, format: WorkoutFileFormat): string | null {
  const { family, steps, structure, intervals, calibration } = workout;
  if (format === 'fit') {
    const fits = deviceStepCount(deviceBlocks(structure)) <= MAX_FIT_STEPS;
    return fits ? null : `A FIT file can hold only ${MAX_FIT_STEPS} steps.`;
  }
  const held = intervals.filter((_, index) => pacingOf(family, steps[index], calibration) === 'target');
  if (held.some(({ basis }) => basis === 'hr')) return 'Only a FIT file can hold heart-rate targets.';
  const fits = format === 'zwo' || held.length === steps.length;
  return fits
    ? null
    : 'ERG and MRC files fix the watts throughout, and this workout has parts that you pace yourself.';
}
