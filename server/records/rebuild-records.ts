import { and, eq, gte } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';
import { newsAmong, type RecordEntry, recordsSetBy } from '@/domain/records/record-history';

import { insertRows } from '../db/insert-rows';
import { records } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';

/** Replays the rides from `from` on, and returns the records that beat all that was known before. */
export async function rebuildRecords({ tx, riderId }: RiderScope, from: LocalDate): Promise<RecordEntry[]> {
  const known = await tx.select().from(records).where(eq(records.userId, riderId));
  const { id, localDate, bestWatts, isEbike, distanceM, elevationM } = rides;
  const since = await tx
    .select({ id, localDate, bestWatts, isEbike, distanceM, elevationM })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gte(localDate, from)))
    .orderBy(localDate, rides.startAt);
  const earlier = known.filter(({ setAt }) => setAt < from);
  const entries = recordsSetBy(since, earlier);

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
