import { and, between, desc, eq, gte, lt, max, min, sql, type SQLWrapper } from 'drizzle-orm';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { everyDayOf, riddenLoads } from '@/domain/load/daily-loads';
import type { DailyLoad } from '@/domain/load/fitness';
import { type Form, type FormDay, formToday } from '@/domain/load/form';

import type { Queryable } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { jsonRows } from '../db/json-select';
import { rides } from '../db/schema/rides';
import { dailyLoads } from '../db/schema/training';
import { selectOnce, type Subqueries, subquery } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';
import { formDay } from './form-day';

const { userId, date, tss, ctl, atl, tsb } = dailyLoads;

export interface LoadHistory {
  riddenDays: DailyLoad[];
  firstRideDate: LocalDate | null;
}

export async function rebuildLoads({ tx, riderId }: RiderScope, from: LocalDate): Promise<void> {
  const [before] = await tx
    .select()
    .from(dailyLoads)
    .where(and(eq(userId, riderId), lt(date, from)))
    .orderBy(desc(date))
    .limit(1);
  const days = await tx
    // Added in a fixed order, so that the last digit doesn't depend on which ride arrived first.
    .select({ date: rides.localDate, tss: sql<number>`sum(${rides.tss} order by ${rides.tss})` })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gte(rides.localDate, from)))
    .groupBy(rides.localDate)
    .orderBy(rides.localDate);

  await tx.delete(dailyLoads).where(and(eq(userId, riderId), gte(date, from)));
  const loads = riddenLoads(before, days).map((load) => ({ ...load, userId: riderId }));
  await insertRows(tx, dailyLoads, loads);
}

/** The ridden days of a span, and the last one before it. */
export function loadHistory(
  riderId: string | SQLWrapper,
  from: LocalDate | SQLWrapper,
  to: LocalDate | SQLWrapper,
): Subqueries<LoadHistory> {
  const own = eq(userId, riderId);
  const dayBefore = subquery
    .select({ date: max(date) })
    .from(dailyLoads)
    .where(and(own, lt(date, from)));
  const inSpan = between(date, sql`coalesce(${dayBefore}, ${from})`, to);
  return {
    riddenDays: jsonRows(
      subquery.select({ date, tss, ctl, atl, tsb }).from(dailyLoads).where(and(own, inSpan)).orderBy(date),
    ),
    firstRideDate: sql`${subquery
      .select({ date: min(date) })
      .from(dailyLoads)
      .where(own)}`,
  };
}

export interface FormFacts extends LoadHistory {
  formDay: FormDay;
}

export function formFacts(riderId: SQLWrapper, today: SQLWrapper): Subqueries<FormFacts> {
  return { ...loadHistory(riderId, sql`${today}::date - 1`, today), formDay: formDay(riderId, today) };
}

export function currentFitness(facts: FormFacts, today: LocalDate): Form {
  const [before, latest] = everyDayOf(facts.riddenDays, plusDays(today, -1), today);
  return formToday(before, latest, facts.firstRideDate, facts.formDay);
}

/** `days` has every date of the span, both ends included. */
export async function readLoads(
  db: Queryable,
  riderId: string,
  from: LocalDate,
  to: LocalDate,
): Promise<LoadHistory & { days: DailyLoad[] }> {
  const history = await selectOnce(db, loadHistory(riderId, from, to));
  return { ...history, days: everyDayOf(history.riddenDays, from, to) };
}
