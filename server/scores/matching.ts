import { and, between, eq, getTableColumns, max, ne, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { pairRides } from '@/domain/score/pairing';
import { reviewRide } from '@/domain/score/ride-review';

import { workouts } from '../db/schema/plans';
import { rideCopies, rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { rideEventId } from '../events/event-ride';
import type { RiderScope } from '../riders/rider-scope';
import { restoreTargets } from '../workouts/earlier-targets';
import { readRidden } from './scoring';

/** A ride can be linked by hand to a workout this many days away. */
export const LINK_REACH_DAYS = 1;

type Span = [from: LocalDate, to: LocalDate];

const firstParts = alias(rides, 'first_parts');
/** The day whose workouts a ride is weighed against. A later part goes with its first, even across midnight. */
const pairedOn = sql`coalesce(${workouts.date}, ${firstParts.localDate}, ${rides.localDate})`;

const RIDE_FIELDS = {
  ...pick(rides, ['id', 'startAt', 'localDate', 'durationSec']),
  ...pick(rides, ['linkedWorkoutId', 'plannedWorkoutId', 'joinedTo']),
  standsAlone: sql<boolean>`${rides.isUnlinked} or ${rideEventId} is not null`,
  endAt: sql`${subquery
    .select({ endAt: max(rideCopies.endAt) })
    .from(rideCopies)
    .where(and(eq(rideCopies.rideId, rides.id), ne(rideCopies.provider, 'manual')))}`.mapWith(
    rideCopies.endAt,
  ),
};
const WORKOUT_FIELDS = pick(getTableColumns(workouts), [
  'id',
  'date',
  'plannedSec',
  'isSkipped',
  'family',
  'steps',
  'calibration',
  'earlierTargets',
]);

export function withinReachOf(dates: LocalDate[]): Span {
  const sorted = dates.toSorted();
  return [plusDays(sorted[0], -LINK_REACH_DAYS), plusDays(sorted[sorted.length - 1], LINK_REACH_DAYS)];
}

/** Pairs again every day that a change on `dates` can touch. Returns the days of the rides to score again. */
export async function matchRides(scope: RiderScope, dates: LocalDate[]): Promise<LocalDate[]> {
  if (dates.length === 0) return [];
  const { tx, riderId } = scope;
  const days = withinReachOf(dates);
  const ridden = await tx
    .select(RIDE_FIELDS)
    .from(rides)
    .leftJoin(workouts, eq(workouts.id, rides.linkedWorkoutId))
    .leftJoin(firstParts, eq(firstParts.id, rides.joinedTo))
    .where(
      and(
        eq(rides.userId, riderId),
        between(rides.localDate, ...withinReachOf(days)),
        between(pairedOn, ...days),
      ),
    );
  if (ridden.length === 0) return [];
  const planned = await tx
    .select(WORKOUT_FIELDS)
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), between(workouts.date, ...days)));

  const matches = await pairRides(ridden, planned, async ({ workout, rides: parts }) => {
    const input = await readRidden(
      scope,
      workout,
      parts.map(({ id }) => id),
    );
    return (input && reviewRide(input))?.points.total ?? null;
  });
  const matchOf = new Map(matches.flatMap((match) => match.rides.map((ride) => [ride, match])));

  const changedWorkoutIds = new Set<string | null>();
  const changedDates: LocalDate[] = [];
  for (const ride of ridden) {
    const match = matchOf.get(ride);
    const plannedWorkoutId = match?.workout.id ?? null;
    const joinedTo = match && match.rides[0] !== ride ? match.rides[0].id : null;
    if (plannedWorkoutId === ride.plannedWorkoutId && joinedTo === ride.joinedTo) continue;
    await tx
      .update(rides)
      .set({ plannedWorkoutId, joinedTo, score: null, intervalResults: [] })
      .where(eq(rides.id, ride.id));
    changedWorkoutIds.add(plannedWorkoutId).add(ride.plannedWorkoutId);
    changedDates.push(ride.localDate);
  }
  const regrouped = matches.filter(({ workout }) => changedWorkoutIds.has(workout.id));
  for (const match of regrouped) await restoreTargets(scope, match.workout, match.rides[0].startAt);
  return [...changedDates, ...regrouped.map((match) => match.rides[0].localDate)];
}
