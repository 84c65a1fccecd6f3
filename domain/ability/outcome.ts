import type { WorkoutEvidence } from './evidence';

export type Outcome = 'completed' | 'nearly' | 'failed';

const HARD = 3;
const VERY_HARD = 4;

/** What the next difficulty is multiplied by, for each feel from easy to all out. */
const STEPS: Record<Outcome, number[]> = {
  completed: [1.35, 1.25, 1.15, 1, 0.9],
  nearly: [1, 1, 1, 0.9, 0.8],
  failed: [1, 1, 0.85, 0.75, 0.7],
};

/** What the plan ahead assumes of each key workout. */
export const USUAL_STEP = STEPS.completed[HARD - 1];

export function outcomeOf({ result }: Pick<WorkoutEvidence, 'result'>): Outcome {
  if (!result) return 'completed';
  const missed = result.effortsPlanned - result.effortsCompleted;
  const work = result.workDelivered ?? 1;
  if (missed === 0 && work >= 0.96) return 'completed';
  return missed <= 1 && work >= 0.9 ? 'nearly' : 'failed';
}

/** Efforts meant to be under threshold that took the heart over it. */
export function wasHeartRateHigh({ result, calibration: { thresholdHr } }: WorkoutEvidence): boolean {
  if (!result?.effortHr || !result.effortTargetPct || !thresholdHr) return false;
  return result.effortTargetPct < 95 && result.effortHr > thresholdHr;
}

export function stepAfter(workout: WorkoutEvidence): number {
  const feel = workout.feel ?? (wasHeartRateHigh(workout) ? VERY_HARD : HARD);
  return STEPS[outcomeOf(workout)][feel - 1];
}
