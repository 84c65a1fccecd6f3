import type { Interval } from '@/domain/plan/workout';

export const WORKOUT_FILE_FORMATS = ['fit', 'zwo', 'erg', 'mrc'] as const;
export type WorkoutFileFormat = (typeof WORKOUT_FILE_FORMATS)[number];

/** Only FIT can carry a heart-rate target. */
export function fileFormatsFor(intervals: readonly Pick<Interval, 'basis'>[]): readonly WorkoutFileFormat[] {
  return intervals.some(({ basis }) => basis === 'hr') ? ['fit'] : WORKOUT_FILE_FORMATS;
}
