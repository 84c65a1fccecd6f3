import { addHours } from 'date-fns/addHours';
import { and, eq, getTableColumns, gt, inArray, lt, or, type SQL } from 'drizzle-orm';
import { minBy, omit, pick, uniq } from 'es-toolkit';

import { isLoggedAs, isSameRide } from '@/domain/ride/duplicates';

import { oncePerConnection } from '../db/database';
import { placeholdersFor } from '../db/placeholders';
import { deletedCopies, rideCopies, rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { readEntries } from '../thresholds/entries';
import { refused, type StoreResult } from './arrival';
import { markDaysChanged } from './changed-days';
import { copiesFrom, type CopyTable, isSameOrigin, type NewCopy } from './copies';
import { COUNTED_FIELDS, countedRide } from './counted-ride';
import { recount } from './recount';

const HISTORY_AFTER_HOURS = 48;
const FURTHEST_AHEAD_HOURS = 24;
/** Three devices by four routes make 12. Past this a copy isn't kept, which bounds the work of merging. */
const MAX_COPIES = 16;

/** The copy that the statement is given, and those whose time on the clock overlaps it. */
function near(table: CopyTable): SQL | undefined {
  const { userId, provider, externalId, startAt, endAt } = table;
  const given = placeholdersFor({ userId, provider, externalId, startAt, endAt });
  const isOwn = eq(userId, given.userId);
  return or(
    and(isOwn, eq(provider, given.provider), eq(externalId, given.externalId)),
    and(isOwn, gt(endAt, given.startAt), lt(startAt, given.endAt)),
  );
}

/** Prepared, since an archive runs them a thousand times. */
const statements = oncePerConnection((db) => ({
  nearby: db
    .select(
      pick(getTableColumns(rideCopies), [
        'rideId',
        'provider',
        'externalId',
        'startAt',
        'endAt',
        'durationSec',
        'stretches',
      ]),
    )
    .from(rideCopies)
    .where(near(rideCopies))
    .prepare('nearby_copies'),
  deletedNearby: db.select().from(deletedCopies).where(near(deletedCopies)).prepare('nearby_deleted_copies'),
  insertRide: db
    .insert(rides)
    .values(
      placeholdersFor(pick(getTableColumns(rides), [...COUNTED_FIELDS, 'userId', 'isHistory', 'isFresh'])),
    )
    .returning({ id: rides.id })
    .prepare('insert_ride'),
  insertCopy: db
    .insert(rideCopies)
    .values(placeholdersFor(omit(getTableColumns(rideCopies), ['id'])))
    .prepare('insert_copy'),
}));

/** Stores a copy as a new ride, or with the ride that it is another recording of. */
export async function addCopy(scope: RiderScope, copy: NewCopy): Promise<StoreResult> {
  if (copy.startAt > addHours(scope.now, FURTHEST_AHEAD_HOURS)) {
    return refused("This ride is dated in the future. Check the device's clock.");
  }
  const nearby = await statements(scope.tx).nearby.execute(copy);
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

function isHistory({ now }: RiderScope, { startAt }: NewCopy): boolean {
  return now > addHours(startAt, HISTORY_AFTER_HOURS);
}

/** A file is the rider's own doing, so only a sync is kept from bringing a deleted ride back. */
export async function staysDeleted({ tx }: RiderScope, copy: NewCopy): Promise<boolean> {
  if (copy.provider === 'file') return false;
  const deleted = await statements(tx).deletedNearby.execute(copy);
  return deleted.some((other) => isSameOrigin(other, copy) || isSameRide(other.stretches, copy.stretches));
}

export async function startRide(scope: RiderScope, copy: NewCopy): Promise<string> {
  const { tx, riderId } = scope;
  const counted = countedRide([copy], await readEntries(tx, riderId));
  const isOld = isHistory(scope, copy);
  const { insertRide, insertCopy } = statements(tx);
  const [ride] = await insertRide.execute({ ...counted, userId: riderId, isHistory: isOld, isFresh: !isOld });
  await insertCopy.execute({ ...copy, rideId: ride.id });
  await markDaysChanged(scope, [counted.localDate]);
  return ride.id;
}

export async function joinRide(scope: RiderScope, copy: NewCopy, rideIds: string[]): Promise<string> {
  if ((await scope.tx.$count(rideCopies, inArray(rideCopies.rideId, rideIds))) >= MAX_COPIES)
    return rideIds[0];
  await statements(scope.tx).insertCopy.execute({ ...copy, rideId: rideIds[0] });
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
