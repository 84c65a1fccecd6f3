import { and, desc, eq, gt, gte, lte, type SQLWrapper } from 'drizzle-orm';

import type { PlanChange } from '@/contract/plans';
import type { Today } from '@/contract/today';
import type { Workout } from '@/contract/workouts';
import type { Offer } from '@/domain/adaptation/plan-state';
import type { Progress } from '@/domain/adaptation/progress';
import { daysBetween, type LocalDate } from '@/domain/calendar';

import { jsonRow } from '../db/json-select';
import { adaptations, timeOff, workouts } from '../db/schema/plans';
import { type Subqueries, subquery } from '../db/subquery';
import { shownWorkouts } from '../workouts/shown-workouts';
import { shownChanges } from './changes';
import { timeOffFields } from './load-plan';
import { currentVersions, planHead, type PlanVersion } from './plan-head';

/** How long the latest change stays on Today. */
const NEWS_DAYS = 14;

export interface PlanPart extends Pick<Today, 'workouts' | 'timeOff'> {
  planVersions: PlanVersion[];
  nextWorkouts: Workout[];
  latestChanges: PlanChange[];
  adaptation: { offers: Offer[]; progress: Progress | null } | null;
}

export function planPart(riderId: SQLWrapper, today: SQLWrapper): Subqueries<PlanPart> {
  const { offers, progress } = adaptations;
  return {
    planVersions: currentVersions(riderId),
    workouts: shownWorkouts(riderId, eq(workouts.date, today)),
    nextWorkouts: shownWorkouts(riderId, and(gt(workouts.date, today), eq(workouts.status, 'planned')), 1),
    latestChanges: shownChanges(riderId, today, undefined, 1),
    adaptation: jsonRow(
      subquery.select({ offers, progress }).from(adaptations).where(eq(adaptations.userId, riderId)),
    ),
    timeOff: jsonRow(
      subquery
        .select(timeOffFields)
        .from(timeOff)
        .where(and(eq(timeOff.userId, riderId), lte(timeOff.from, today), gte(timeOff.to, today)))
        .orderBy(desc(timeOff.to))
        .limit(1),
    ),
  };
}

export function finishPlanPart(
  part: PlanPart,
  today: LocalDate,
): Pick<Today, 'plan' | 'planSummary' | 'workouts' | 'nextWorkout' | 'timeOff' | 'latestChange' | 'offers'> {
  const plan = planHead(part.planVersions);
  const { offers = [], progress = null } = part.adaptation ?? {};
  return {
    plan,
    planSummary: plan.isInForce && plan.end < today ? progress : null,
    workouts: part.workouts,
    nextWorkout: part.nextWorkouts.at(0) ?? null,
    timeOff: part.timeOff,
    latestChange: part.latestChanges.find(({ madeOn }) => daysBetween(madeOn, today) < NEWS_DAYS) ?? null,
    offers: plan.status === 'generating' ? [] : offers,
  };
}
