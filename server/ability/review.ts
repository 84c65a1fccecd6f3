import {
  and,
  between,
  eq,
  exists,
  getTableColumns,
  gte,
  isNotNull,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { levelOn } from '@/domain/ability/report';
import { type Review, reviewOf } from '@/domain/ability/review/review';
import type { Week, WeekRide } from '@/domain/ability/review/week';
import { levelGains } from '@/domain/ability/ride-effect';
import { type LocalDate, mondayOf, plusDays } from '@/domain/calendar';

import { oncePerConnection, type Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { abilities } from '../db/schema/ability';
import { events } from '../db/schema/events';
import { plans, timeOff, workouts } from '../db/schema/plans';
import { records } from '../db/schema/records';
import { profiles } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { dailyLoads } from '../db/schema/training';
import { subquery } from '../db/subquery';
import { didTheWork } from '../scores/did-the-work';
import { readEvidence } from './evidence';

/** Today offers the review until Wednesday. */
const LAST_ISO_WEEKDAY = 3;

/** Last week's Monday, if the rider both had a plan and rode in that week. A silent week gets a check-in instead. */
export function unreadReview(riderId: SQLWrapper, today: SQLWrapper): SQL<LocalDate | null> {
  const weekday = sql`extract(isodow from ${today}::date)::int`;
  const [monday, sunday] = [sql`${today}::date - ${weekday} - 6`, sql`${today}::date - ${weekday}`];
  const lastWeekHas = (table: typeof workouts | typeof dailyLoads): SQL =>
    exists(
      subquery
        .select({ date: table.date })
        .from(table)
        .where(and(eq(table.userId, riderId), between(table.date, monday, sunday))),
    );
  return sql`${subquery
    .select({ monday })
    .from(abilities)
    .where(
      and(
        eq(abilities.userId, riderId),
        sql`${weekday} <= ${LAST_ISO_WEEKDAY}`,
        sql`${abilities.reviewedWeek} is distinct from ${monday}`,
        lastWeekHas(dailyLoads),
        lastWeekHas(workouts),
      ),
    )}`;
}

const fortnightStatement = oncePerConnection((db) => {
  const [riderId, from, lastSunday, to] = ['riderId', 'from', 'lastSunday', 'to'].map(sql.placeholder);
  return db
    .select({
      personaId: profiles.personaId,
      outline: plans.outline,
      planEnd: plans.end,
      rides: jsonRows(
        subquery
          .select({
            ...pick(getTableColumns(rides), ['durationSec', 'tss', 'tssBasis', 'feel']),
            date: rides.localDate,
            workoutId: rides.plannedWorkoutId,
            lesson: sql<WeekRide['lesson']>`${rides.score} ->> 'lesson'`,
            didTheWork,
          })
          .from(rides)
          .where(and(eq(rides.userId, riderId), between(rides.localDate, from, to)))
          .orderBy(rides.localDate),
      ),
      workouts: jsonRows(
        subquery
          .select(
            pick(getTableColumns(workouts), [
              'id',
              'date',
              'title',
              'isKey',
              'status',
              'plannedSec',
              'plannedTss',
              'madeUpOn',
            ]),
          )
          .from(workouts)
          .where(and(eq(workouts.userId, riderId), between(workouts.date, from, to)))
          .orderBy(workouts.date),
      ),
      timeOff: jsonRows(
        subquery
          .select(pick(getTableColumns(timeOff), ['kind', 'from', 'to']))
          .from(timeOff)
          .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, from)))
          .orderBy(timeOff.from),
      ),
      events: jsonRows(
        subquery
          .select({ name: events.name, date: events.date })
          .from(events)
          .where(and(eq(events.userId, riderId), between(events.date, from, to)))
          .orderBy(events.date),
      ),
      records: jsonRows(
        subquery
          .select({
            metric: records.metric,
            before: sql<number>`min(${records.previousValue})`,
            after: sql<number>`max(${records.value})`,
          })
          .from(records)
          .where(and(eq(records.userId, riderId), between(records.setAt, from, lastSunday)))
          .groupBy(records.metric)
          // The week that set the first mark has nothing to have improved on.
          .having(sql`every(${isNotNull(records.previousValue)})`),
      ),
    })
    .from(profiles)
    .leftJoin(plans, and(eq(plans.userId, riderId), eq(plans.status, 'active')))
    .where(eq(profiles.userId, riderId))
    .prepare('review');
});

export async function readReview(db: Queryable, riderId: string, today: LocalDate): Promise<Review> {
  const [from, lastSunday, to] = [-7, -1, 6].map((days) => plusDays(mondayOf(today), days));
  const { evidence } = await readEvidence(db, riderId, today);
  const [fortnight] = await fortnightStatement(db).execute({ riderId, from, lastSunday, to });

  function weekFrom(monday: LocalDate): Week {
    const sunday = plusDays(monday, 6);
    const isInWeek = ({ date }: { date: LocalDate }): boolean => date >= monday && date <= sunday;
    return {
      monday,
      isRecovery: fortnight.outline?.some((week) => week.monday === monday && week.isRecovery) ?? false,
      rides: fortnight.rides.filter(isInWeek),
      workouts: fortnight.workouts.filter(isInWeek),
      timeOff: fortnight.timeOff.filter((off) => off.from <= sunday && off.to >= monday),
      events: fortnight.events.filter(isInWeek),
    };
  }

  return reviewOf({
    ...pick(fortnight, ['personaId', 'records']),
    today,
    hasPlanEnded: (fortnight.planEnd ?? today) < today,
    last: weekFrom(from),
    current: weekFrom(mondayOf(today)),
    levels: levelGains(
      (zone) => levelOn(plusDays(from, -1), zone, evidence),
      (zone) => levelOn(lastSunday, zone, evidence),
    ),
  });
}
