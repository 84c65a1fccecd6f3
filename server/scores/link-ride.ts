import { and, eq, or } from 'drizzle-orm';
import type { z } from 'zod';

import type { linkSchema } from '@/contract/match';
import { daysBetween } from '@/domain/calendar';

import { workouts } from '../db/schema/plans';
import { type RideRow, rides } from '../db/schema/rides';
import { ApiError, found } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { markDaysChanged } from '../rides/changed-days';
import { LINK_REACH_DAYS } from './matching';

/** With no workout, takes the ride off its own and keeps it from being matched again. */
export async function linkRide(
  scope: RiderScope,
  ride: RideRow,
  { workoutId, isJoined }: z.output<typeof linkSchema>,
): Promise<void> {
  const { tx, riderId } = scope;
  if (workoutId) {
    const [workout] = await tx
      .select({ date: workouts.date })
      .from(workouts)
      .where(and(eq(workouts.id, workoutId), eq(workouts.userId, riderId)));
    if (Math.abs(daysBetween(ride.localDate, found(workout, 'workout').date)) > LINK_REACH_DAYS) {
      throw new ApiError('invalid_input', 'A ride can only be linked to a workout within a day of it.');
    }
    await tx
      .update(rides)
      .set({ linkedWorkoutId: isJoined ? workoutId : null })
      .where(or(eq(rides.plannedWorkoutId, workoutId), eq(rides.linkedWorkoutId, workoutId)));
  }
  await tx
    .update(rides)
    .set({ linkedWorkoutId: workoutId, isUnlinked: !workoutId })
    .where(eq(rides.id, ride.id));
  await markDaysChanged(scope, [ride.localDate]);
}
