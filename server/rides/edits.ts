import { eq, or, sql } from 'drizzle-orm';
import type { z } from 'zod';

import type { rideEditSchema } from '@/contract/rides';
import type { Feel } from '@/domain/ride/feel';
import { cleanLabel } from '@/domain/ride/label';

import { workouts } from '../db/schema/plans';
import { rideCopies, type RideRow, rides } from '../db/schema/rides';
import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { copiesFrom, type CopyOrigin } from './copies';
import { recount } from './recount';
import { shownRideName } from './ride-list';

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
  // A workout saved as several recordings is rated as one.
  const firstId = ride.joinedTo ?? ride.id;
  const isPart = or(eq(rides.id, firstId), eq(rides.joinedTo, firstId));
  for (const { id } of await scope.tx.select({ id: rides.id }).from(rides).where(isPart)) {
    await chooseFor(scope, id, { feel, feelActionIds });
  }
  const [{ rideName }] = await scope.tx
    .select({ rideName: sql<string>`coalesce(${workouts.title}, ${shownRideName})` })
    .from(rides)
    .leftJoin(workouts, eq(workouts.id, rides.plannedWorkoutId))
    .where(eq(rides.id, ride.id));
  scope.causes.push({ kind: 'rating', feel, rideName });
}
