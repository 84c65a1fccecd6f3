import { SHORTEST_REFIT_MINUTES, type Workout } from '@/contract/workouts';

const ROUND_MINUTES = [SHORTEST_REFIT_MINUTES, 30, 40, 45, 50, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300];

/** The minutes that a workout can be refitted to. */
export function shorterTimes({ plannedSec }: Workout): number[] {
  return ROUND_MINUTES.filter((minutes) => minutes < Math.round(plannedSec / 60));
}
