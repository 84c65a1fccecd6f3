import { and, eq, sql } from 'drizzle-orm';

import type { FitnessRange, FitnessReport } from '@/contract/fitness';
import type { SubscriptionOffer } from '@/contract/subscription';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { everyDayOf, forecastOf, forecastToEventMorning } from '@/domain/load/daily-loads';
import type { Outlook } from '@/domain/planner/state';

import { storedAbility } from '../ability/read-ability';
import { type Database, oncePerConnection } from '../db/database';
import { jsonRow } from '../db/json-select';
import { adaptations, goals, plans } from '../db/schema/plans';
import { ONE_ROW, subquery } from '../db/subquery';
import { formDay } from './form-day';
import { currentFitness, loadHistory } from './loads';

const RANGE_DAYS: Record<FitnessRange, number> = { '6w': 42, '3m': 91, '1y': 365 };

/** A smaller gap between the planner's fitness and the chart's doesn't show. */
const VISIBLE_CTL_GAP = 2;

const reportStatement = oncePerConnection((db) => {
  const [riderId, from, today] = ['riderId', 'from', 'today'].map(sql.placeholder);
  return db
    .select({
      ...loadHistory(riderId, from, today),
      formDay: formDay(riderId, today),
      detectedFtp: storedAbility(riderId, 'detectedFtp'),
      plan: jsonRow(
        subquery
          .select({
            goal: goals.goal,
            projection: sql<Outlook['projection'] | null>`${adaptations.outlook} -> 'projection'`,
          })
          .from(plans)
          .innerJoin(goals, eq(goals.id, plans.goalId))
          .innerJoin(adaptations, eq(adaptations.userId, plans.userId))
          .where(and(eq(plans.userId, riderId), eq(plans.status, 'active'))),
      ),
    })
    .from(ONE_ROW)
    .prepare('fitness_report');
});

export async function readFitnessReport(
  db: Database,
  riderId: string,
  range: FitnessRange,
  today: LocalDate,
): Promise<FitnessReport> {
  const from = plusDays(today, 1 - RANGE_DAYS[range]);
  const [{ plan, detectedFtp, ...facts }] = await reportStatement(db).execute({ riderId, from, today });
  const { goal, projection } = plan ?? {};
  const days = everyDayOf(facts.riddenDays, from, today);
  const forecast = projection ? forecastOf(projection, today) : [];
  const isApart =
    projection &&
    forecast.length > 0 &&
    Math.abs(projection.ctl - days[days.length - 2].ctl) >= VISIBLE_CTL_GAP;
  return {
    current: currentFitness(facts, today),
    days,
    forecast,
    forecastFromCtl: isApart ? projection.ctl : null,
    event:
      goal?.kind === 'event' && goal.eventDate >= today
        ? { name: goal.eventName, date: goal.eventDate }
        : null,
    detectedFtp,
  };
}

/** Fitness alone, for the Paywall. Null when there is none to show, ridden or planned. */
export async function readOutlook(
  db: Database,
  riderId: string,
  today: LocalDate,
): Promise<SubscriptionOffer['outlook']> {
  const report = await readFitnessReport(db, riderId, '6w', today);
  const [days, forecast] = [report.days, forecastToEventMorning(report)].map((loads) =>
    loads.map(({ date, ctl }) => ({ date, ctl })),
  );
  const hasAny = days.some(({ ctl }) => ctl > 0) || report.forecast.some(({ tss }) => tss > 0);
  return hasAny ? { days, forecast } : null;
}
