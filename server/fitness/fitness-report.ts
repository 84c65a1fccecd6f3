import { and, eq, gte } from 'drizzle-orm';

import type { FitnessRange, FitnessReport } from '@/contract/fitness';
import type { SubscriptionOffer } from '@/contract/subscription';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { everyDayOf, forecastOf } from '@/domain/load/daily-loads';

import { storedAbility } from '../ability/read-ability';
import type { Database } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { goals, plans, workouts } from '../db/schema/plans';
import { selectOnce, subquery } from '../db/subquery';
import { formDay } from './form-day';
import { currentFitness, loadHistory } from './loads';

const RANGE_DAYS: Record<FitnessRange, number> = { '6w': 42, '3m': 91, '1y': 365 };

export async function readFitnessReport(
  db: Database,
  riderId: string,
  range: FitnessRange,
  today: LocalDate,
): Promise<FitnessReport> {
  const from = plusDays(today, 1 - RANGE_DAYS[range]);
  const { plan, planned, detected, ...history } = await selectOnce(db, {
    // A ride just finished east of the rider's own time zone can be dated tomorrow.
    ...loadHistory(riderId, from, plusDays(today, 1)),
    formDay: formDay(riderId, today),
    detected: storedAbility(riderId, 'detectedFtp'),
    plan: jsonRow(
      subquery
        .select({ end: plans.end, goal: goals.goal })
        .from(plans)
        .innerJoin(goals, eq(goals.id, plans.goalId))
        .where(and(eq(plans.userId, riderId), eq(plans.status, 'active'))),
    ),
    planned: jsonRows(
      subquery
        .select({ date: workouts.date, tss: workouts.plannedTss })
        .from(workouts)
        .where(and(eq(workouts.userId, riderId), gte(workouts.date, today), eq(workouts.status, 'planned'))),
    ),
  });
  const days = everyDayOf(history.riddenDays, from, today);
  return {
    current: currentFitness(history, today),
    days,
    forecast: plan ? forecastOf(days, [...history.riddenDays, ...planned], plan.end) : [],
    event:
      plan?.goal.kind === 'event' && plan.end >= today
        ? { name: plan.goal.eventName, date: plan.goal.eventDate }
        : null,
    detectedFtp: detected,
  };
}

/** Fitness alone, for the Paywall. Null when there is none to show, ridden or planned. */
export async function readOutlook(
  db: Database,
  riderId: string,
  today: LocalDate,
): Promise<SubscriptionOffer['outlook']> {
  const report = await readFitnessReport(db, riderId, '6w', today);
  const [days, forecast] = [report.days, report.forecast].map((loads) =>
    loads.map(({ date, ctl }) => ({ date, ctl })),
  );
  return [...days, ...forecast].some(({ ctl }) => ctl > 0) ? { days, forecast } : null;
}
