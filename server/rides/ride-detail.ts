import { and, eq } from 'drizzle-orm';
import { pick, uniqBy } from 'es-toolkit';

import type { Ride } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import { hasEnoughHr } from '@/domain/load/tss';
import { CURVE_DURATIONS_SEC } from '@/domain/ride/best-power';
import { rideChart } from '@/domain/ride/chart';
import type { RideSamples } from '@/domain/ride/samples';
import { hrZoneTime, powerZoneTime } from '@/domain/ride/zone-time';

import type { Database, Queryable } from '../db/database';
import { type RideRow, rides } from '../db/schema/rides';
import { rideEventId } from '../events/event-ride';
import { found } from '../http/api-error';
import { readRideHonours } from '../records/read-records';
import { readMatch } from '../scores/read-match';
import { readCopies } from './copies';
import { shownRideName } from './ride-list';
import { readSamples } from './streams';

export async function readRideRow(db: Queryable, riderId: string, rideId: string): Promise<RideRow> {
  const [ride] = await db
    .select()
    .from(rides)
    .where(and(eq(rides.id, rideId), eq(rides.userId, riderId)));
  return found(ride, 'ride');
}

export async function readRide(db: Database, ride: RideRow, today: LocalDate): Promise<Ride> {
  const [samples, copies, match, { records, celebration }, [named]] = await Promise.all([
    readSamples(db, ride),
    readCopies(db, [ride.id]),
    readMatch(db, ride),
    readRideHonours(db, ride, today),
    db.select({ name: shownRideName, eventId: rideEventId }).from(rides).where(eq(rides.id, ride.id)),
  ]);
  const sources = copies.map(({ provider, device, url }) => ({ provider, device, url }));
  return {
    ...pick(ride, ['id', 'localDate', 'localTime', 'provider', 'device', 'isEbike']),
    ...pick(ride, ['durationSec', 'distanceM', 'elevationM', 'tss', 'tssBasis', 'working']),
    ...pick(ride, ['isIndoor', 'isVirtual', 'avgCadence', 'feel', 'note']),
    ...pick(ride, ['isPowerExcluded', 'isHrExcluded', 'plannedWorkoutId']),
    ...found(named, 'ride'),
    ...match,
    startAt: ride.startAt.toISOString(),
    sources: uniqBy(sources, (source) => JSON.stringify(source)),
    avgPower: ride.avgPower && Math.round(ride.avgPower),
    np: ride.np && Math.round(ride.np),
    avgHr: ride.avgHr && Math.round(ride.avgHr),
    isHrPatchy: ride.hrSec > 0 && !hasEnoughHr(ride),
    bestPower: ride.bestWatts.map((watts, index) => ({ sec: CURVE_DURATIONS_SEC[index], watts })),
    zoneTime: zoneTimeOf(ride, samples),
    chart: rideChart(samples),
    hasRecord: records.length > 0,
    records,
    celebration,
  };
}

/** By the same sensor and threshold as the TSS. */
function zoneTimeOf({ tssBasis, working }: RideRow, { power, hr }: RideSamples): Ride['zoneTime'] {
  if (!working || tssBasis === 'feel') return null;
  return tssBasis === 'power'
    ? power && { basis: 'power', sec: powerZoneTime(power, working.threshold) }
    : hr && { basis: 'hr', sec: hrZoneTime(hr, working.threshold) };
}
