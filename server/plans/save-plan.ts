import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { difference, differenceBy, isEqual, mapValues, omit } from 'es-toolkit';

import { offersFor } from '@/domain/adaptation/offers';
import type { PlanState } from '@/domain/adaptation/plan-state';
import { editBetween } from '@/domain/adaptation/plan-workouts';
import { planProgress } from '@/domain/adaptation/progress';

import { adaptations, planChanges, plans, retiredWorkouts, timeOff, workouts } from '../db/schema/plans';
import { saveAvailability } from '../riders/availability';
import type { RiderScope } from '../riders/rider-scope';
import type { StoredPlan } from './load-plan';

const incomingWorkout = mapValues(
  omit(getTableColumns(workouts), ['id', 'userId', 'planId']),
  ({ name }) => sql`excluded.${sql.identifier(toSnakeCase(name))}`,
);

async function saveWorkouts(
  { tx, riderId }: RiderScope,
  { planId, state }: StoredPlan,
  next: PlanState,
): Promise<void> {
  const { before, after } = editBetween(state, next);
  const removedIds = differenceBy(before, after, ({ id }) => id).map(({ id }) => id);
  if (removedIds.length > 0) {
    await tx.delete(workouts).where(inArray(workouts.id, removedIds));
    await tx
      .insert(retiredWorkouts)
      .values(removedIds.map((workoutId) => ({ userId: riderId, workoutId })))
      .onConflictDoNothing();
  }
  if (after.length > 0) {
    await tx
      .insert(workouts)
      .values(after.map((workout) => ({ ...workout, userId: riderId, planId })))
      .onConflictDoUpdate({ target: workouts.id, set: incomingWorkout });
  }
}

async function saveSchedule(scope: RiderScope, state: PlanState, next: PlanState): Promise<void> {
  const { tx, riderId } = scope;
  if (!isEqual(next.availability, state.availability)) await saveAvailability(scope, next.availability);
  for (const { id } of difference(state.timeOff, next.timeOff))
    await tx.delete(timeOff).where(eq(timeOff.id, id));
  for (const entry of difference(next.timeOff, state.timeOff))
    await tx.insert(timeOff).values({ ...entry, userId: riderId });
}

/** Writes only what differs from the stored plan. */
export async function savePlan(scope: RiderScope, stored: StoredPlan, next: PlanState): Promise<void> {
  const { tx, riderId } = scope;
  const { planId, state } = stored;
  await saveWorkouts(scope, stored, next);
  await saveSchedule(scope, state, next);
  if (next.season !== state.season)
    await tx
      .update(plans)
      .set(omit(next.season, ['goal']))
      .where(eq(plans.id, planId));
  for (const change of difference(next.changes, state.changes)) {
    await tx
      .insert(planChanges)
      .values({ ...change, userId: riderId })
      .onConflictDoUpdate({ target: planChanges.id, set: change });
  }
  await tx
    .update(adaptations)
    .set({ memory: next.memory, offers: offersFor(next), progress: planProgress(next) })
    .where(eq(adaptations.userId, riderId));
}
