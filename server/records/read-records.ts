import { and, desc, eq, isNotNull, ne, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Celebration, RideRecord } from '@/contract/records';
import type { Ride } from '@/contract/rides';
import type { ReplyOf } from '@/contract/routes';
import { type LocalDate, mondayOf } from '@/domain/calendar';
import { NEWS_DAYS } from '@/domain/records/celebrations';
import { RECORD_METRICS } from '@/domain/records/metrics';

import type { Database } from '../db/database';
import { jsonRows } from '../db/json-select';
import { celebrations, records } from '../db/schema/records';
import type { RideRow } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';

type Today = LocalDate | SQLWrapper;

export interface CelebrationRow extends Pick<Celebration, 'id' | 'kind' | 'isSeen'> {
  date: LocalDate;
  figure: number;
  records: RideRecord[];
}

const metrics = sql`${sql.param(RECORD_METRICS)}::text[]`;

function isRecent(date: SQLWrapper, today: Today): SQL {
  return sql`${date} > ${today}::date - ${NEWS_DAYS}::int`;
}

function recordsWhere(condition: SQL | undefined, today: Today): SQL<RideRecord[]> {
  const { id, metric, value, previousValue, rideId, setAt } = records;
  const isNew = sql<boolean>`${and(isNotNull(previousValue), isRecent(setAt, today))}`;
  return jsonRows(
    subquery
      .select({ id, metric, value, previousValue, rideId, setAt, isNew })
      .from(records)
      .where(condition)
      .orderBy(sql`array_position(${metrics}, ${metric})`),
  );
}

function recordsBrokenBy(rideId: string | SQLWrapper, today: Today): SQL<RideRecord[]> {
  return recordsWhere(and(eq(records.rideId, rideId), isNotNull(records.previousValue)), today);
}

/** One step into the index for each metric, however long its history. */
function standingRecords(riderId: string, today: Today): SQL<RideRecord[]> {
  const highest = subquery
    .select({ id: records.id })
    .from(records)
    .where(and(eq(records.userId, riderId), eq(records.metric, sql`wanted`)))
    .orderBy(desc(records.value))
    .limit(1);
  return recordsWhere(
    sql`${records.id} = any(array(select ${highest} from unnest(${metrics}) as wanted))`,
    today,
  );
}

/** Newest first, and records first within a day. */
function celebrationsWhere(condition: SQL | undefined, today: Today): SQL<CelebrationRow[]> {
  const { id, kind, date, figure, state, rideId } = celebrations;
  return jsonRows(
    subquery
      .select({
        id,
        kind,
        date,
        figure,
        isSeen: sql<boolean>`${ne(state, 'new')}`,
        records: recordsBrokenBy(rideId, today),
      })
      .from(celebrations)
      .where(condition)
      .orderBy(desc(date), desc(eq(kind, 'records')), kind, id),
  );
}

export function openCelebrations(riderId: string | SQLWrapper, today: Today): SQL<CelebrationRow[]> {
  const { userId, date, state } = celebrations;
  return celebrationsWhere(and(eq(userId, riderId), isRecent(date, today), ne(state, 'dismissed')), today);
}

export function celebrationsFrom(rows: CelebrationRow[]): Celebration[] {
  return rows.flatMap(({ id, kind, isSeen, date, figure, records: broken }): Celebration[] => {
    if (kind === 'week_completed') return [{ id, kind, isSeen, monday: mondayOf(date), workouts: figure }];
    if (kind === 'fitness_high') return [{ id, kind, isSeen, ctl: figure }];
    // A ride loses its records when its power is excluded, or when an older and better ride arrives.
    return broken.length > 0 ? [{ id, kind, isSeen, rideId: broken[0].rideId, records: broken }] : [];
  });
}

export async function readRecords(
  db: Database,
  riderId: string,
  today: LocalDate,
): Promise<ReplyOf<'getRecords'>> {
  const { standing, open } = await selectOnce(db, {
    standing: standingRecords(riderId, today),
    open: openCelebrations(riderId, today),
  });
  return { records: standing, celebrations: celebrationsFrom(open) };
}

/** A ride keeps its badges and its banner after they are beaten or dismissed elsewhere. */
export async function readRideHonours(
  db: Database,
  ride: RideRow,
  today: LocalDate,
): Promise<Pick<Ride, 'records' | 'celebration'>> {
  const { broken, banners } = await selectOnce(db, {
    broken: recordsBrokenBy(ride.id, today),
    banners: celebrationsWhere(eq(celebrations.rideId, ride.id), today),
  });
  return { records: broken, celebration: celebrationsFrom(banners).at(0) ?? null };
}
