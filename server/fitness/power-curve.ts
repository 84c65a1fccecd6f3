import { and, between, eq, gte, type SQL } from 'drizzle-orm';

import type { CurvePeriod, CurvePoint } from '@/contract/fitness';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { type CurveRide, powerCurve, revisedCurve } from '@/domain/records/power-curve';

import type { Database, Queryable } from '../db/database';
import { allTimeCurves } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';

const PERIOD_DAYS = { '28d': 28, '90d': 90, '1y': 365 };

async function readCurveRides(db: Queryable, riderId: string, when?: SQL): Promise<CurveRide[]> {
  const { id, localDate, bestWatts } = rides;
  return db
    .select({ id, localDate, bestWatts })
    .from(rides)
    .where(and(eq(rides.userId, riderId), when))
    .orderBy(localDate, rides.startAt);
}

/** The all-time curve is kept ready, so that reading it costs the same after any number of years. */
async function readAllTimeCurve(db: Queryable, riderId: string): Promise<CurvePoint[]> {
  const [curve] = await db.select().from(allTimeCurves).where(eq(allTimeCurves.userId, riderId));
  return curve?.points ?? [];
}

export async function rebuildAllTimeCurve({ tx, riderId }: RiderScope, from: LocalDate): Promise<void> {
  const since = await readCurveRides(tx, riderId, gte(rides.localDate, from));
  const points =
    revisedCurve(await readAllTimeCurve(tx, riderId), from, since) ??
    powerCurve(await readCurveRides(tx, riderId));
  await tx
    .insert(allTimeCurves)
    .values({ userId: riderId, points })
    .onConflictDoUpdate({ target: allTimeCurves.userId, set: { points } });
}

export async function readPowerCurve(
  db: Database,
  riderId: string,
  period: CurvePeriod,
  today: LocalDate,
): Promise<CurvePoint[]> {
  if (period === 'all') return readAllTimeCurve(db, riderId);
  // Up to tomorrow, which is the date of a ride just finished east of the rider's own time zone.
  const inPeriod = between(rides.localDate, plusDays(today, 1 - PERIOD_DAYS[period]), plusDays(today, 1));
  return powerCurve(await readCurveRides(db, riderId, inPeriod));
}
