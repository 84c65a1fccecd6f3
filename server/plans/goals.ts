import { and, eq, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Goal } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { goals } from '../db/schema/plans';
import { selectOnce, subquery } from '../db/subquery';
import { saveGoalEvent } from '../events/goal-event';
import type { RiderScope } from '../riders/rider-scope';

export function goalOf(riderId: string | SQLWrapper): SQL<Goal | null> {
  return sql`${subquery
    .select({ goal: goals.goal })
    .from(goals)
    .where(and(eq(goals.userId, riderId), goals.active))}`;
}

export async function readGoal(db: Queryable, riderId: string): Promise<Goal | null> {
  return (await selectOnce(db, { goal: goalOf(riderId) })).goal;
}

/** Returns the id of the goal, which is now the active one. */
export async function saveGoal(scope: RiderScope, goal: Goal): Promise<string> {
  const { tx, riderId } = scope;
  await saveGoalEvent(scope, goal);
  await tx
    .update(goals)
    .set({ active: false })
    .where(and(eq(goals.userId, riderId), goals.active));
  const [{ id }] = await tx
    .insert(goals)
    .values({ userId: riderId, goal, active: true })
    .returning({ id: goals.id });
  return id;
}
