import { and, eq } from 'drizzle-orm';

import type { RecordEntry } from '@/domain/records/record-history';

import { celebrations } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { celebrateFitnessHigh, withdrawFitnessHighs } from './fitness-highs';

export interface RideNews {
  rideId: string;
  records: RecordEntry[];
}

/** Puts up banners for what the rides that have just arrived achieved, and returns the records to announce. */
export async function celebrateRides(scope: RiderScope, newRecords: RecordEntry[]): Promise<RideNews[]> {
  const { tx, riderId } = scope;
  await withdrawFitnessHighs(scope);
  const fresh = await tx
    .update(rides)
    .set({ isFresh: false })
    .where(and(eq(rides.userId, riderId), rides.isFresh))
    .returning({ rideId: rides.id, date: rides.localDate, isAnnounced: rides.isAnnounced });

  const news: RideNews[] = [];
  for (const { rideId, date, isAnnounced } of fresh) {
    await celebrateFitnessHigh(scope, date);
    const records = newRecords.filter((record) => record.rideId === rideId);
    if (isAnnounced || records.length === 0) continue;
    await tx.update(rides).set({ isAnnounced: true }).where(eq(rides.id, rideId));
    await tx.insert(celebrations).values({ userId: riderId, kind: 'records', date, rideId });
    news.push({ rideId, records });
  }
  return news;
}
