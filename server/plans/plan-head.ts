import { eq, getTableColumns, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Today } from '@/contract/today';

import { jsonRows } from '../db/json-select';
import { goals, plans } from '../db/schema/plans';
import { subquery } from '../db/subquery';

type PlanHead = Today['plan'];
export type PlanVersion = Omit<PlanHead, 'isInForce'>;

/** The plan in force, and a newer one that is generating or failed. The literal lets a prepared statement use the partial index. */
export function isCurrentPlanOf(riderId: string | SQLWrapper): SQL {
  return sql`${plans.userId} = ${riderId} and ${plans.status} <> 'archived'`;
}

/** Oldest first. */
export function currentVersions(riderId: string | SQLWrapper): SQL<PlanVersion[]> {
  return jsonRows(
    subquery
      .select({
        ...pick(getTableColumns(plans), [
          'status',
          'failure',
          'coach',
          'start',
          'end',
          'version',
          'personaId',
        ]),
        requestedAt: sql<string>`${plans.requestedAt}`,
        goal: goals.goal,
      })
      .from(plans)
      .innerJoin(goals, eq(goals.id, plans.goalId))
      .where(isCurrentPlanOf(riderId))
      .orderBy(plans.version),
  );
}

export function planHead([shown, newest = shown]: PlanVersion[]): PlanHead {
  return {
    ...shown,
    ...pick(newest, ['status', 'failure', 'coach']),
    requestedAt: new Date(newest.requestedAt).toISOString(),
    isInForce: shown.status === 'active',
  };
}
