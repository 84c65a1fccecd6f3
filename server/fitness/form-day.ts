import { and, between, eq, exists, gte, inArray, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';

import type { FormDay } from '@/domain/load/form';

import { events } from '../db/schema/events';
import { adaptations, planChanges, timeOff, workouts } from '../db/schema/plans';
import { subquery } from '../db/subquery';

const RECOVERING_DAYS = 7;

export function formDay(riderId: SQLWrapper, today: SQLWrapper): SQL<FormDay> {
  const has = (table: PgTable & { userId: PgColumn }, ...conditions: SQLWrapper[]): SQL =>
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
  const hasTiredLegs = or(
    has(
      adaptations,
      inArray(sql`${adaptations.memory} -> 'legs' ->> ${today}::date::text`, ['tired', 'sore']),
    ),
    has(
      planChanges,
      gte(planChanges.lastDay, today),
      eq(planChanges.madeOn, today),
      not(planChanges.isUndone),
      sql`${planChanges.cause} @> '{"kind": "skip", "isTired": true}'`,
    ),
  );
  return sql`json_build_object(
    'health', case when ${wasIllWithin(0)} then 'ill' when ${wasIllWithin(RECOVERING_DAYS)} then 'recovering' else 'well' end,
    'hasTiredLegs', ${hasTiredLegs},
    'ahead', case when ${hasEvent} then 'event' when ${hasKeyWorkout} then 'key' else 'other' end
  )`;
}
