import { and, eq, gte } from 'drizzle-orm';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { newsAmong, type RecordEntry, recordsSetBy, withKnownGain } from '@/domain/records/record-history';

import { insertRows } from '../db/insert-rows';
import { records } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';

/** A ride's gain can rest on one this much later, which arrived first. */
const OVERTAKING_DAYS = 3;

/** Replays the rides from `changedOn` on, and returns the records that beat all that was known before. */
export async function rebuildRecords(
  { tx, riderId }: RiderScope,
  changedOn: LocalDate,
): Promise<RecordEntry[]> {
  const from = plusDays(changedOn, -OVERTAKING_DAYS);
  const known = await tx.select().from(records).where(eq(records.userId, riderId));
  const { id, localDate, bestWatts, isEbike, distanceM, elevationM, isFresh } = rides;
  const since = await tx
    .select({ id, localDate, bestWatts, isEbike, distanceM, elevationM, isFresh })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gte(localDate, from)))
    .orderBy(localDate, rides.startAt);
  const earlier = known.filter(({ setAt }) => setAt < from);
  const entries = recordsSetBy(since, earlier).map((entry) => withKnownGain(entry, since, known));

  const knownIds = new Map(known.map((record) => [record.rideId + record.metric, record.id]));
  const rows = entries.map((entry) => ({
    ...entry,
    id: knownIds.get(entry.rideId + entry.metric),
    userId: riderId,
  }));
  await tx.delete(records).where(and(eq(records.userId, riderId), gte(records.setAt, from)));
  await insertRows(tx, records, rows);
  return newsAmong(entries, known);
}
