import { eq, type SQL, type SQLWrapper } from 'drizzle-orm';

import type { Today } from '@/contract/today';

import { jsonRows } from '../db/json-select';
import { goals, plans } from '../db/schema/plans';
import { subquery } from '../db/subquery';
import { isCurrentPlanOf } from './load-plan';

type PlanHead = Today['plan'];
export type PlanVersion = Omit<PlanHead, 'isInForce'>;

/** Oldest first. */
export function currentVersions(riderId: string | SQLWrapper): SQL<PlanVersion[]> {
  const { status, failure, start, end, version, personaId } = plans;
  return jsonRows(
    subquery
      .select({ status, failure, start, end, version, personaId, goal: goals.goal })
      .from(plans)
      .innerJoin(goals, eq(goals.id, plans.goalId))
      .where(isCurrentPlanOf(riderId))
      .orderBy(version),
  );
}

export function planHead([shown, newest = shown]: PlanVersion[]): PlanHead {
  return { ...shown, status: newest.status, failure: newest.failure, isInForce: shown.status === 'active' };
}
