import { and, between, eq, sql } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { pairDay } from '@/domain/score/pairing';

import { workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';

/** A ride can be linked by hand to a workout this many days away. */
export const LINK_REACH_DAYS = 1;

type Span = [from: LocalDate, to: LocalDate];

export function withinReachOf(dates: LocalDate[]): Span {
  const sorted = dates.toSorted();
  return [plusDays(sorted[0], -LINK_REACH_DAYS), plusDays(sorted[sorted.length - 1], LINK_REACH_DAYS)];
}

/** Pairs again every day that a change on `dates` can touch. Returns the days of the rides whose match changed. */
export async function matchRides({ tx, riderId }: RiderScope, dates: LocalDate[]): Promise<LocalDate[]> {
  if (dates.length === 0) return [];
  const days = withinReachOf(dates);

  const { id, startAt, localDate, durationSec, linkedWorkoutId, isUnlinked, plannedWorkoutId } = rides;
  const pairedOn = sql<LocalDate>`coalesce(${workouts.date}, ${localDate})`;
  const ridden = await tx
    .select({ id, startAt, localDate, durationSec, linkedWorkoutId, isUnlinked, plannedWorkoutId, pairedOn })
    .from(rides)
    .leftJoin(workouts, eq(workouts.id, linkedWorkoutId))
    .where(
      and(eq(rides.userId, riderId), between(localDate, ...withinReachOf(days)), between(pairedOn, ...days)),
    );
  const planned = await tx
    .select({
      id: workouts.id,
      date: workouts.date,
      plannedSec: workouts.plannedSec,
      isSkipped: workouts.isSkipped,
    })
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), between(workouts.date, ...days)));

  const plannedOn = groupBy(planned, ({ date }) => date);
  const pairs = new Map(
    Object.entries(groupBy(ridden, (ride) => ride.pairedOn)).flatMap(([date, dayRides]) => [
      ...pairDay(dayRides, plannedOn[date] ?? []),
    ]),
  );
  const changed = ridden.filter((ride) => ride.plannedWorkoutId !== (pairs.get(ride.id) ?? null));
  for (const ride of changed) {
    await tx
      .update(rides)
      .set({ plannedWorkoutId: pairs.get(ride.id) ?? null, score: null, intervalResults: [] })
      .where(eq(id, ride.id));
  }
  return changed.map((ride) => ride.localDate);
}
