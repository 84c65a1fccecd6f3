import type { WorkoutFamily } from '@/domain/plan/workout';

import type { RideRow } from '../db/schema/rides';

export function whyUnscored(ride: RideRow, family: WorkoutFamily): string {
  if (family === 'group_ride') return 'A group ride has no targets, so it counts as done without a score.';
  if (ride.tssBasis !== 'none')
    return 'The sensor missed too much of the workout to score it. It still counts as done.';
  if (ride.np) return 'Add your FTP to score this ride. It still counts as done.';
  if (ride.avgHr) return 'Add your threshold heart rate to score this ride. It still counts as done.';
  return 'There is no power or heart rate to score this ride by. It still counts as done.';
}

/** `planned` holds the workouts of the ride's day, each with the ride that completed it. */
export function whyUnmatched(ride: RideRow, planned: readonly { rideId: string | null }[]): string {
  if (ride.isUnlinked) return 'You unlinked this ride from its workout.';
  if (planned.length === 0) return 'No workout was planned for this day.';
  if (planned.every(({ rideId }) => rideId)) return "Another ride completed this day's workout.";
  return "This ride was over 50% longer or shorter than the day's workout.";
}
