import { plusDays } from '../calendar';
import { isHard } from '../plan/intensity';
import type { MatchedRide, PlanState } from './plan-state';
import { findWorkout } from './plan-workouts';

export const WINDOW_DAYS = 14;
export const SCORES_TO_ACT = 3;

export interface WindowScore extends MatchedRide {
  score: number;
  isHard: boolean;
  /** False for history, and for a score that has moved the factor already. */
  canTrigger: boolean;
}

/** The scores of the last 14 days by ride date, oldest first. */
export function scoreWindow(state: PlanState): WindowScore[] {
  const { rides, today, memory } = state;
  const dayBefore = plusDays(today, -WINDOW_DAYS);
  return rides
    .filter(({ date }) => date > dayBefore && date <= today)
    .flatMap(({ score, ...ride }) => {
      const workout = findWorkout(state, ride.workoutId);
      const canTrigger = !ride.isHistory && ride.startMs >= memory.spentUntilMs;
      return score === null || !workout ? [] : { ...ride, score, isHard: isHard(workout), canTrigger };
    })
    .sort((a, b) => a.startMs - b.startMs);
}

/**
 * When the last of the rides ended. Scores are spent by time rather than by id, so a ride stays spent when it
 * comes back under a new id, from another source or linked to another workout.
 */
export function endOfRides(rides: MatchedRide[]): number {
  return Math.max(0, ...rides.map(({ startMs, durationSec }) => startMs + durationSec * 1000));
}

export function isDeliveredUnder({ isHard, workDelivered }: WindowScore, share: number): boolean {
  return isHard && workDelivered !== null && workDelivered < share;
}
