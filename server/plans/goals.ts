import { and, eq } from 'drizzle-orm';

import type { Goal } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { goals } from '../db/schema/plans';
import { saveGoalEvent } from '../events/goal-event';
import type { RiderScope } from '../riders/rider-scope';

export async function readGoal(db: Queryable, riderId: string): Promise<Goal | null> {
  const [row] = await db
    .select({ goal: goals.goal })
    .from(goals)
    .where(and(eq(goals.userId, riderId), goals.active));
  return row?.goal ?? null;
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
