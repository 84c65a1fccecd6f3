import { and, eq, gte } from 'drizzle-orm';
import { maxBy } from 'es-toolkit';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { LONG_RIDE_KEEPS_DAYS, type Training } from '@/domain/events/preparation';
import { LEVEL_LIMITS } from '@/domain/plan/level-limits';
import { RANGES } from '@/domain/rider';

import type { Database } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { adaptations, plans, timeOff, workouts } from '../db/schema/plans';
import { profiles } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';
import { setDaysBetween } from '../plans/changes';
import { readAvailability } from '../riders/availability';

/** What the verdict on an event weighs. Null until a first plan is in force. */
export async function readTraining(
  db: Database,
  riderId: string,
  today: LocalDate,
): Promise<Omit<Training, 'events'> | null> {
  const [{ plan, ridden, planned, ...facts }, availability] = await Promise.all([
    selectOnce(db, {
      plan: jsonRow(
        subquery
          .select({
            end: plans.end,
            outline: plans.outline,
            outlook: adaptations.outlook,
            level: profiles.level,
          })
          .from(plans)
          .innerJoin(adaptations, eq(adaptations.userId, plans.userId))
          .innerJoin(profiles, eq(profiles.userId, plans.userId))
          .where(and(eq(plans.userId, riderId), eq(plans.status, 'active'))),
      ),
      ridden: jsonRows(
        subquery
          .select({ date: rides.localDate, sec: rides.durationSec })
          .from(rides)
          .where(
            and(eq(rides.userId, riderId), gte(rides.localDate, plusDays(today, -LONG_RIDE_KEEPS_DAYS))),
          ),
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
      setDays: setDaysBetween(riderId, today, plusDays(today, RANGES.eventDaysAhead.max)),
    }),
    readAvailability(db, riderId),
  ]);
  if (!plan?.outlook) return null;
  const longest = maxBy(planned, ({ sec }) => sec);
  return {
    ...facts,
    lowestTsb: LEVEL_LIMITS[plan.level].lowestTsb,
    tssPerHour: longest ? (3600 * longest.tss) / longest.sec : 0,
    today,
    availability,
    planEnd: plan.end,
    projection: plan.outlook.projection,
    outings: [...ridden, ...planned],
    recoveryMondays: plan.outline.filter(({ isRecovery }) => isRecovery).map(({ monday }) => monday),
  };
}
