import { and, between, eq, exists, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';
import type { FormDay } from '@/domain/load/form';

import { events } from '../db/schema/events';
import { timeOff, workouts } from '../db/schema/plans';
import { subquery } from '../db/subquery';

const RECOVERING_DAYS = 7;

export function formDay(riderId: string | SQLWrapper, today: LocalDate | SQLWrapper): SQL<FormDay> {
  const has = (table: typeof events | typeof timeOff | typeof workouts, ...conditions: SQLWrapper[]): SQL =>
    exists(
      subquery
        .select({ id: table.userId })
        .from(table)
        .where(and(eq(table.userId, riderId), ...conditions)),
    );
  const wasIllWithin = (days: number): SQL =>
    has(
      timeOff,
      eq(timeOff.kind, 'ill'),
      between(sql`${today}::date`, timeOff.from, sql`${timeOff.to} + ${days}::int`),
    );
  const hasEvent = has(events, eq(events.date, today));
  const hasKeyWorkout = has(
    workouts,
    eq(workouts.date, today),
    eq(workouts.status, 'planned'),
    workouts.isKey,
  );
  return sql`json_build_object(
    'health', case when ${wasIllWithin(0)} then 'ill' when ${wasIllWithin(RECOVERING_DAYS)} then 'recovering' else 'well' end,
    'hasTiredLegs', false,
    'ahead', case when ${hasEvent} then 'event' when ${hasKeyWorkout} then 'key' else 'other' end
  )`;
}
