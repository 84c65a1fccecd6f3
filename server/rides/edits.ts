import { and, eq } from 'drizzle-orm';

import { daysBetween } from '@/domain/calendar';
import { cleanLabel } from '@/domain/ride/label';

import { workouts } from '../db/schema/plans';
import { rideCopies, type RideRow, rides } from '../db/schema/rides';
import { ApiError, found } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { LINK_REACH_DAYS } from '../scores/matching';
import type { CopyOrigin } from './arrival';
import { markDaysChanged } from './changed-days';
import { copiesFrom } from './copies';
import { recount } from './recount';

/** Follows a change of title at the source. */
export async function renameCopy(
  scope: RiderScope,
  { provider, externalId }: CopyOrigin,
  name: string,
): Promise<void> {
  const [copy] = await scope.tx
    .update(rideCopies)
    .set({ name: cleanLabel(name) })
    .where(copiesFrom(rideCopies, scope.riderId, provider, [externalId]))
    .returning({ rideId: rideCopies.rideId });
  if (copy) await recount(scope, [copy.rideId]);
}

export async function excludePower(
  scope: RiderScope,
  ride: RideRow,
  isPowerExcluded: boolean,
): Promise<void> {
  await scope.tx.update(rides).set({ isPowerExcluded }).where(eq(rides.id, ride.id));
  await recount(scope, [ride.id]);
}

/** With null, takes the ride off its workout and keeps it from being matched again. */
export async function linkRide(scope: RiderScope, ride: RideRow, workoutId: string | null): Promise<void> {
  const { tx, riderId } = scope;
  if (workoutId) {
    const [workout] = await tx
      .select({ date: workouts.date })
      .from(workouts)
      .where(and(eq(workouts.id, workoutId), eq(workouts.userId, riderId)));
    if (Math.abs(daysBetween(ride.localDate, found(workout, 'workout').date)) > LINK_REACH_DAYS) {
      throw new ApiError('invalid_input', 'A ride can only be linked to a workout within a day of it.');
    }
    await tx.update(rides).set({ linkedWorkoutId: null }).where(eq(rides.linkedWorkoutId, workoutId));
  }
  await tx
    .update(rides)
    .set({ linkedWorkoutId: workoutId, isUnlinked: !workoutId })
    .where(eq(rides.id, ride.id));
  await markDaysChanged(scope, [ride.localDate]);
}
