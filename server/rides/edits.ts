import { and, eq } from 'drizzle-orm';
import type { z } from 'zod';

import type { rideEditSchema } from '@/contract/rides';
import { daysBetween } from '@/domain/calendar';
import type { Feel } from '@/domain/ride/feel';
import { cleanLabel } from '@/domain/ride/label';

import { workouts } from '../db/schema/plans';
import { rideCopies, type RideRow, rides } from '../db/schema/rides';
import { ApiError, found } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { LINK_REACH_DAYS } from '../scores/matching';
import { markDaysChanged } from './changed-days';
import { copiesFrom, type CopyOrigin } from './copies';
import { recount } from './recount';

const REMEMBERED_RATINGS = 20;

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

/** Saves what the rider has said about a ride, and works the ride out again. */
export async function chooseFor(scope: RiderScope, rideId: string, choices: Partial<RideRow>): Promise<void> {
  await scope.tx.update(rides).set(choices).where(eq(rides.id, rideId));
  await recount(scope, [rideId]);
}

export async function editRide(
  scope: RiderScope,
  ride: RideRow,
  { name = ride.name, note = ride.note, minutes }: z.output<typeof rideEditSchema>,
): Promise<void> {
  if (minutes) {
    if (ride.provider !== 'manual') {
      throw new ApiError('no_longer_applies', "This ride's time comes from its recording.");
    }
    await scope.tx
      .update(rideCopies)
      .set({ durationSec: minutes * 60 })
      .where(eq(rideCopies.rideId, ride.id));
  }
  // A name that is sent back unchanged goes on following its source.
  await chooseFor(scope, ride.id, { ownName: name === ride.name ? ride.ownName : cleanLabel(name), note });
}

export async function rateRide(
  scope: RiderScope,
  ride: RideRow,
  { actionId, feel }: { actionId: string; feel: Feel },
): Promise<void> {
  if (ride.feelActionIds.includes(actionId.toLowerCase())) return;
  const feelActionIds = [...ride.feelActionIds, actionId].slice(-REMEMBERED_RATINGS);
  await chooseFor(scope, ride.id, { feel, feelActionIds });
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
