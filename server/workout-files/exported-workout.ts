import type { DatedWorkout } from '@/domain/plan/workout';

/** Its intervals hold the targets as the rider sees them, so no format applies the factor again. */
export type ExportedWorkout = Pick<DatedWorkout, 'title' | 'note' | 'date' | 'intervals' | 'calibration'>;

export function thresholdOf({ intervals, calibration }: ExportedWorkout): number {
  const threshold = intervals[0].basis === 'power' ? calibration.ftpW : calibration.thresholdHr;
  if (threshold === null) throw new Error('The workout lacks the threshold that its targets refer to.');
  return threshold;
}
