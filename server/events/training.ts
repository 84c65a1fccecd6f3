import { and, eq, gte, sql } from 'drizzle-orm';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { LONG_RIDE_KEEPS_DAYS, type Training } from '@/domain/events/preparation';

import type { Database } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { plans, timeOff, workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';
import { readAvailability } from '../riders/availability';

/** What the verdict on an event weighs. Null until a first plan is in force. */
export async function readTraining(
  db: Database,
  riderId: string,
  today: LocalDate,
): Promise<Omit<Training, 'events'> | null> {
  const isInForce = and(eq(plans.userId, riderId), eq(plans.status, 'active'));
  const assumedOn = subquery
    .select({ date: sql`(${plans.assumed} ->> 'date')::date` })
    .from(plans)
    .where(isInForce);
  const ridesSince = sql`least(${assumedOn}, ${plusDays(today, -LONG_RIDE_KEEPS_DAYS)})`;
  const [{ plan, ridden, planned, ...facts }, availability] = await Promise.all([
    selectOnce(db, {
      plan: jsonRow(
        subquery
          .select({ end: plans.end, assumed: plans.assumed, outline: plans.outline })
          .from(plans)
          .where(isInForce),
      ),
      ridden: jsonRows(
        subquery
          .select({ date: rides.localDate, sec: rides.durationSec, tss: rides.tss })
          .from(rides)
          .where(and(eq(rides.userId, riderId), gte(rides.localDate, ridesSince))),
      ),
      planned: jsonRows(
        subquery
          .select({ date: workouts.date, sec: workouts.plannedSec, tss: workouts.plannedTss })
          .from(workouts)
          .where(
            and(eq(workouts.userId, riderId), gte(workouts.date, today), eq(workouts.status, 'planned')),
          ),
      ),
      timeOff: jsonRows(
        subquery
          .select({ kind: timeOff.kind, from: timeOff.from, to: timeOff.to })
          .from(timeOff)
          .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, today))),
      ),
    }),
    readAvailability(db, riderId),
  ]);
  return (
    plan && {
      ...facts,
      today,
      availability,
      setDays: [],
      planEnd: plan.end,
      assumed: plan.assumed,
      outings: [...ridden, ...planned],
      recoveryMondays: plan.outline.filter(({ isRecovery }) => isRecovery).map(({ monday }) => monday),
    }
  );
}
