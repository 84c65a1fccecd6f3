import { and, desc, eq, gt, gte, lt, lte, sql, type SQLWrapper } from 'drizzle-orm';

import type { Today } from '@/contract/today';
import type { Workout } from '@/contract/workouts';
import { daysBetween, type LocalDate } from '@/domain/calendar';
import { type CountedWorkout, progressOf } from '@/domain/planner/progress';

import { jsonRow } from '../db/json-select';
import { adaptations, plans, timeOff, workouts } from '../db/schema/plans';
import { type Subqueries, subquery } from '../db/subquery';
import { countedWorkouts, shownWorkouts } from '../workouts/shown-workouts';
import { type ListedChange, listedChanges, shownChange } from './changes';
import { currentVersions, planHead, type PlanVersion } from './plan-head';
import { timeOffFields } from './schedule';

/** How long the latest change stays on Today. */
const NEWS_DAYS = 7;

export interface PlanPart extends Pick<Today, 'workouts' | 'timeOff'> {
  planVersions: PlanVersion[];
  nextWorkouts: Workout[];
  /** Empty until the plan has ended. */
  endedWorkouts: CountedWorkout[];
  latestChanges: ListedChange[];
  asked: Pick<Today, 'offers' | 'legs'> | null;
}

export function planPart(riderId: SQLWrapper, today: SQLWrapper): Subqueries<PlanPart> {
  const endedStart = subquery
    .select({ start: plans.start })
    .from(plans)
    .where(and(eq(plans.userId, riderId), sql`${plans.status} = 'active'`, lt(plans.end, today)));
  return {
    planVersions: currentVersions(riderId),
    workouts: shownWorkouts(riderId, eq(workouts.date, today)),
    nextWorkouts: shownWorkouts(riderId, and(gt(workouts.date, today), eq(workouts.status, 'planned')), 1),
    endedWorkouts: countedWorkouts(riderId, gte(workouts.date, endedStart)),
    latestChanges: listedChanges(riderId, undefined, 1),
    asked: jsonRow(
      subquery
        .select({
          offers: sql<Today['offers']>`coalesce(${adaptations.outlook} -> 'offers', '[]')`,
          legs: sql<Today['legs']>`${adaptations.memory} -> 'legs' -> ${today}::text`,
        })
        .from(adaptations)
        .where(eq(adaptations.userId, riderId)),
    ),
    timeOff: jsonRow(
      subquery
        .select(timeOffFields)
        .from(timeOff)
        .where(and(eq(timeOff.userId, riderId), lte(timeOff.from, today), gte(timeOff.to, today)))
        // Illness outranks a trip.
        .orderBy(desc(timeOff.kind))
        .limit(1),
    ),
  };
}

export function finishPlanPart(
  part: PlanPart,
  today: LocalDate,
): Pick<
  Today,
  'plan' | 'planSummary' | 'workouts' | 'nextWorkout' | 'timeOff' | 'latestChange' | 'legs' | 'offers'
> {
  const plan = planHead(part.planVersions);
  const latest = part.latestChanges.find(({ madeOn }) => daysBetween(madeOn, today) < NEWS_DAYS);
  return {
    plan,
    planSummary: plan.isInForce && plan.end < today ? progressOf(part.endedWorkouts) : null,
    workouts: part.workouts,
    nextWorkout: part.nextWorkouts.at(0) ?? null,
    timeOff: part.timeOff,
    latestChange: latest ? shownChange(latest, today) : null,
    legs: part.asked?.legs ?? null,
    offers: plan.status === 'generating' ? [] : (part.asked?.offers ?? []),
  };
}
