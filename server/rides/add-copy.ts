import { addHours } from 'date-fns/addHours';
import { and, eq, gt, inArray, lt, or, type SQL } from 'drizzle-orm';
import { minBy, omit, uniq } from 'es-toolkit';

import { isLoggedAs, isSameRide } from '@/domain/ride/duplicates';

import { deletedCopies, rideCopies, rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { readEntries } from '../thresholds/entries';
import { refused, type StoreResult } from './arrival';
import { markDaysChanged } from './changed-days';
import { copiesFrom, type CopyTable, isSameOrigin, type NewCopy } from './copies';
import { countedRide } from './counted-ride';
import { recount } from './recount';

const HISTORY_AFTER_HOURS = 48;
const FURTHEST_AHEAD_HOURS = 24;
/** Three devices by four routes make 12. Past this a copy isn't kept, which bounds the work of merging. */
const MAX_COPIES = 16;

/** Stores a copy as a new ride, or with the ride that it is another recording of. */
export async function addCopy(scope: RiderScope, copy: NewCopy): Promise<StoreResult> {
  if (copy.startAt > addHours(scope.now, FURTHEST_AHEAD_HOURS)) {
    return refused("This ride is dated in the future. Check the device's clock.");
  }
  const { rideId, provider, externalId, startAt, endAt, durationSec, stretches } = rideCopies;
  const nearby = await scope.tx
    .select({ rideId, provider, externalId, startAt, endAt, durationSec, stretches })
    .from(rideCopies)
    .where(near(rideCopies, copy));
  const itself = nearby.find((other) => isSameOrigin(other, copy));
  if (itself) return { outcome: 'duplicate', rideId: itself.rideId };

  const rideIds = nearby
    .filter((other) => isSameRide(other.stretches, copy.stretches))
    .map((other) => other.rideId);
  if (rideIds.length > 0) return { outcome: 'duplicate', rideId: await joinRide(scope, copy, uniq(rideIds)) };

  if (await staysDeleted(scope, copy))
    return refused('You deleted this ride. Add its file to bring it back.');

  const logged = minBy(
    nearby.filter((other) => other.provider === 'manual' && isLoggedAs(copy, other)),
    (other) => Math.abs(other.durationSec - copy.durationSec),
  );
  const added = logged ? joinRide(scope, copy, [logged.rideId]) : startRide(scope, copy);
  return { outcome: 'added', rideId: await added };
}

/** Null if it isn't stored. Its ride keeps its id, and all that the rider has said about it. */
export async function replaceCopy(scope: RiderScope, copy: NewCopy): Promise<StoreResult | null> {
  const [stored] = await scope.tx
    .update(rideCopies)
    .set(omit(copy, ['arrivedAt']))
    .where(copiesFrom(rideCopies, copy.userId, copy.provider, [copy.externalId]))
    .returning({ rideId: rideCopies.rideId });
  return stored ? { outcome: 'duplicate', rideId: await recount(scope, [stored.rideId]) } : null;
}

/** The copy itself, and those whose time on the clock overlaps it. */
function near(table: CopyTable, copy: NewCopy): SQL | undefined {
  return or(
    copiesFrom(table, copy.userId, copy.provider, [copy.externalId]),
    and(eq(table.userId, copy.userId), gt(table.endAt, copy.startAt), lt(table.startAt, copy.endAt)),
  );
}

function isHistory({ now }: RiderScope, { startAt }: NewCopy): boolean {
  return now > addHours(startAt, HISTORY_AFTER_HOURS);
}

/** A file is the rider's own doing, so only a sync is kept from bringing a deleted ride back. */
export async function staysDeleted({ tx }: RiderScope, copy: NewCopy): Promise<boolean> {
  if (copy.provider === 'file') return false;
  const deleted = await tx.select().from(deletedCopies).where(near(deletedCopies, copy));
  return deleted.some((other) => isSameOrigin(other, copy) || isSameRide(other.stretches, copy.stretches));
}

export async function startRide(scope: RiderScope, copy: NewCopy): Promise<string> {
  const { tx, riderId } = scope;
  const counted = countedRide([copy], await readEntries(tx, riderId));
  const isOld = isHistory(scope, copy);
  const [ride] = await tx
    .insert(rides)
    .values({ ...counted, userId: riderId, isHistory: isOld, isFresh: !isOld })
    .returning({ id: rides.id });
  await tx.insert(rideCopies).values({ ...copy, rideId: ride.id });
  await markDaysChanged(scope, [counted.localDate]);
  return ride.id;
}

export async function joinRide(scope: RiderScope, copy: NewCopy, rideIds: string[]): Promise<string> {
  if ((await scope.tx.$count(rideCopies, inArray(rideCopies.rideId, rideIds))) >= MAX_COPIES)
    return rideIds[0];
  await scope.tx.insert(rideCopies).values({ ...copy, rideId: rideIds[0] });
  const rideId = await recount(scope, rideIds);
  if (!isHistory(scope, copy)) {
    // A richer copy can hold a record that the first lacked.
    const countsThisCopy = and(eq(rides.provider, copy.provider), eq(rides.externalId, copy.externalId));
    await scope.tx
      .update(rides)
      .set({ isFresh: true })
      .where(and(eq(rides.id, rideId), countsThisCopy));
  }
  return rideId;
}
