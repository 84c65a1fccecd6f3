import { and, between, desc, eq, exists, isNotNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';
import { z } from 'zod';

import { dateField, idField, instantField } from '@/contract/fields';
import type { RideSummary } from '@/contract/rides';
import type { ReplyOf } from '@/contract/routes';
import type { LocalDate } from '@/domain/calendar';

import type { Database } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { workouts } from '../db/schema/plans';
import { records } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { rideEventName } from '../events/event-ride';
import { ApiError } from '../http/api-error';

const PAGE_SIZE = 30;
const NEWEST_FIRST = [desc(rides.localDate), desc(rides.startAt), desc(rides.id)];
/** The last row's place in that order, so a page holds still while rides come and go. */
const cursorSchema = z.tuple([dateField, instantField.refine((instant) => instant >= '1990'), idField]);

const { id, localDate } = rides;
const itsRecords = subquery
  .select({ id: records.id })
  .from(records)
  .where(and(eq(records.rideId, id), isNotNull(records.previousValue)));
const scored = alias(rides, 'scored');
/** Of a workout saved as several recordings, the first holds the score. */
const itsScore = subquery
  .select({
    score: sql`json_build_object(
      'total', ${scored.score} -> 'total',
      'didTheWork', ${scored.score} -> 'didTheWork',
      'summary', ${scored.score} -> 'summary'
    )`,
  })
  .from(scored)
  .where(and(eq(scored.id, sql`coalesce(${rides.joinedTo}, ${id})`), isNotNull(scored.score)));
/** A ride that was an event takes its name, unless the rider has given it another. */
export const shownRideName: SQL<string> = sql`coalesce(${rides.ownName}, ${rideEventName}, ${rides.name})`;
const summaryFields = {
  name: shownRideName,
  ...pick(rides, ['id', 'localDate', 'provider', 'device', 'isIndoor', 'isVirtual', 'feel']),
  ...pick(rides, ['durationSec', 'distanceM', 'tss', 'tssBasis', 'plannedWorkoutId']),
  score: sql<RideSummary['score']>`${itsScore}`,
  hasRecord: sql<boolean>`${exists(itsRecords)}`,
};

function olderThan(cursor: string): SQL {
  const { data } = cursorSchema.safeParse(cursor.split('_'));
  if (!data) throw new ApiError('invalid_input', "That cursor didn't come from a page of rides.");
  return sql`(${localDate}, ${rides.startAt}, ${id}) < ${data}`;
}

export async function readRidePage(
  db: Database,
  riderId: string,
  cursor?: string,
): Promise<ReplyOf<'getRides'>> {
  const rows = await db
    .select({ ride: summaryFields, startAt: rides.startAt })
    .from(rides)
    .where(and(eq(rides.userId, riderId), cursor ? olderThan(cursor) : undefined))
    .orderBy(...NEWEST_FIRST)
    .limit(PAGE_SIZE + 1);
  const last = rows.length > PAGE_SIZE ? rows[PAGE_SIZE - 1] : null;
  return {
    rides: rows.slice(0, PAGE_SIZE).map(({ ride }) => ride),
    nextCursor: last && [last.ride.localDate, last.startAt.toISOString(), last.ride.id].join('_'),
  };
}

/** Oldest first. */
export function ridesBetween(
  riderId: string | SQLWrapper,
  from: LocalDate | SQLWrapper,
  to: LocalDate | SQLWrapper,
): SQL<RideSummary[]> {
  return jsonRows(
    subquery
      .select(summaryFields)
      .from(rides)
      .where(and(eq(rides.userId, riderId), between(localDate, from, to)))
      .orderBy(localDate, rides.startAt, id),
  );
}

export function latestRide(riderId: SQLWrapper, condition?: SQL): SQL<RideSummary | null> {
  const newest = subquery
    .select({ id })
    .from(rides)
    .where(and(eq(rides.userId, riderId), condition))
    .orderBy(...NEWEST_FIRST)
    .limit(1);
  return jsonRow(subquery.select(summaryFields).from(rides).where(eq(id, newest)));
}

/** The latest ride of a key workout, since yesterday. */
export function keyRide(riderId: SQLWrapper, today: SQLWrapper): SQL<RideSummary | null> {
  const itsKeyWorkout = subquery
    .select({ id: workouts.id })
    .from(workouts)
    .where(and(eq(workouts.id, rides.plannedWorkoutId), eq(workouts.isKey, true)));
  return latestRide(riderId, and(sql`${localDate} >= ${today}::date - 1`, exists(itsKeyWorkout)));
}
