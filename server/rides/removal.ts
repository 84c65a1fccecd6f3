import { and, eq, notExists } from 'drizzle-orm';
import { difference, uniq } from 'es-toolkit';

import type { RideProvider } from '@/domain/ride/recording';

import { deletedCopies, rideCopies, type RideRow, rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { markDaysChanged } from './changed-days';
import { copiesFrom, readCopies } from './copies';
import { recount } from './recount';

/**
 * Drops the copies that a source has deleted, or all of that source's when no ids are given.
 * A ride with another copy stays, and counts that one.
 */
export async function removeCopies(
  scope: RiderScope,
  provider: RideProvider,
  externalIds?: string[],
): Promise<void> {
  const { tx, riderId } = scope;
  const removed = await tx
    .delete(rideCopies)
    .where(copiesFrom(rideCopies, riderId, provider, externalIds))
    .returning({ rideId: rideCopies.rideId });
  if (removed.length === 0) return;

  const itsCopies = tx.select({ id: rideCopies.id }).from(rideCopies).where(eq(rideCopies.rideId, rides.id));
  const emptied = await tx
    .delete(rides)
    .where(and(eq(rides.userId, riderId), eq(rides.provider, provider), notExists(itsCopies)))
    .returning({ id: rides.id, localDate: rides.localDate });
  await markDaysChanged(
    scope,
    emptied.map(({ localDate }) => localDate),
  );

  const touchedIds = uniq(removed.map(({ rideId }) => rideId));
  const emptiedIds = emptied.map(({ id }) => id);
  for (const rideId of difference(touchedIds, emptiedIds)) await recount(scope, [rideId]);
}

/** Deletes a ride with all its copies, and keeps only what it takes to turn it away from a later sync. */
export async function deleteRide(scope: RiderScope, ride: RideRow): Promise<void> {
  const { tx } = scope;
  await tx
    .insert(deletedCopies)
    .values(await readCopies(tx, [ride.id]))
    .onConflictDoNothing();
  await tx.delete(rides).where(eq(rides.id, ride.id));
  await markDaysChanged(scope, [ride.localDate]);
}
