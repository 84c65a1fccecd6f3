import { and, between, desc, eq, inArray, isNotNull, isNull, ne, or, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { isEqual, omit, sumBy, uniq } from 'es-toolkit';

import { datesThrough, type LocalDate, plusDays } from '@/domain/calendar';
import { thresholdsOn } from '@/domain/load/thresholds';
import type { RideSamples } from '@/domain/ride/samples';
import { FRESH_FOR_DAYS, type Memory } from '@/domain/score/advice/advise';
import type { PastRide } from '@/domain/score/advice/evidence';
import type { ScoredWorkout } from '@/domain/score/bands';
import type { ExecutionScore } from '@/domain/score/execution-score';
import { joinSamples, type RiddenWorkout } from '@/domain/score/ridden-workout';
import { scoreRide } from '@/domain/score/score-ride';

import type { Queryable } from '../db/database';
import { workouts } from '../db/schema/plans';
import { type RideRow, rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';
import { readSamples } from '../rides/streams';
import { readEntries } from '../thresholds/entries';

/** How far back the coach looks for a ride to compare with. */
const REMEMBERED_DAYS = 42;

const parts = alias(rides, 'parts');
const partIds = sql<string[]>`array${subquery
  .select({ id: parts.id })
  .from(parts)
  .where(eq(parts.plannedWorkoutId, workouts.id))}`;
/** A late ride's later part can fall on the next day. The hour allows for pauses and for the gap between them. */
const nextPartsDate = sql`(${rides.localDate} + ${rides.localTime}::time + (${rides.durationSec} + 3600) * interval '1 s')::date`;

export function storedScore({ score, intervalResults }: RideRow): ExecutionScore | null {
  return score && { ...score, intervals: intervalResults };
}

/** The later rides whose advice may cite one of these days. */
function mayCite(days: LocalDate[]): SQL {
  const later = uniq(days.flatMap((day) => datesThrough(day, plusDays(day, REMEMBERED_DAYS))));
  return sql`(${rides.localDate} = any(${sql.param(later)}::date[]) and ${rides.score} ->> 'lesson' is not null)`;
}

/** Scores the matched rides of these days, oldest first, so that each one's advice knows what came before. */
export async function scoreRides(scope: RiderScope, dates: LocalDate[], only?: SQL): Promise<void> {
  if (dates.length === 0) return;
  const { tx, riderId, profile } = scope;
  const days = uniq(dates);
  const { family, steps, calibration } = workouts;
  const matches = await tx
    .select({ ride: rides, workout: { family, steps, calibration }, partIds })
    .from(rides)
    .innerJoin(workouts, eq(workouts.id, rides.plannedWorkoutId))
    .where(
      and(
        eq(rides.userId, riderId),
        or(inArray(rides.localDate, days), inArray(nextPartsDate, days), mayCite(days)),
        isNull(rides.joinedTo),
        only,
      ),
    )
    .orderBy(rides.startAt);

  for (const { ride, workout, partIds: ids } of matches) {
    const ridden = await readRidden(scope, workout, ids);
    if (!ridden) continue;
    const before = storedScore(ride);
    const score = scoreRide({
      ...ridden,
      before,
      personaId: profile.personaId,
      memory: await readMemory(tx, ride),
    });
    if (isEqual(score, before)) continue;
    await tx
      .update(rides)
      .set({ score: score && omit(score, ['intervals']), intervalResults: score?.intervals ?? [] })
      .where(eq(rides.id, ride.id));
  }
}

/** These rides as one attempt at the workout. Null for a group ride, which has no targets to be held to. */
export async function readRidden(
  { tx, riderId }: RiderScope,
  workout: ScoredWorkout,
  rideIds: string[],
): Promise<RiddenWorkout | null> {
  if (workout.family === 'group_ride') return null;
  const rows = await tx.select().from(rides).where(inArray(rides.id, rideIds)).orderBy(rides.startAt);
  return {
    workout,
    samples: await readJoinedSamples(tx, rows),
    durationSec: sumBy(rows, ({ durationSec }) => durationSec),
    thresholds: thresholdsOn(await readEntries(tx, riderId), rows[0].localDate),
  };
}

export async function readJoinedSamples(db: Queryable, rows: RideRow[]): Promise<RideSamples> {
  const samples = [];
  for (const row of rows) samples.push(await readSamples(db, row));
  return joinSamples(samples);
}

async function readMemory(db: Queryable, { id, userId, localDate: date }: RideRow): Promise<Memory> {
  const isNear = between(rides.localDate, plusDays(date, -REMEMBERED_DAYS), plusDays(date, FRESH_FOR_DAYS));
  const others = await db
    .select({ date: rides.localDate, family: workouts.family, score: sql<PastRide['score']>`${rides.score}` })
    .from(rides)
    .innerJoin(workouts, eq(workouts.id, rides.plannedWorkoutId))
    .where(and(eq(rides.userId, userId), isNear, isNotNull(rides.score), ne(rides.id, id)))
    .orderBy(desc(rides.localDate), desc(rides.startAt));
  return { date, rides: others };
}
