import { and, eq, inArray } from 'drizzle-orm';

import { eventDateProblem } from '@/contract/coaching';
import type { Coaching } from '@/domain/adaptation/new-plan';
import { FRESH_MEMORY } from '@/domain/adaptation/plan-state';
import type { LocalDate } from '@/domain/calendar';
import { NO_FITNESS } from '@/domain/load/fitness';
import { planEnd } from '@/domain/plan/season';
import type { Goal } from '@/domain/rider';

import { adaptations, plans } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import { enqueue } from '../jobs/job';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { readGoal, saveGoal } from './goals';
import { GENERATE_PLAN } from './job-kinds';
import { riderDay } from './rider-day';

/** An event's date is held to the limits only when it is set: a rider may change coach three weeks out. */
function goalProblem(goal: Goal, current: Goal | null, today: LocalDate): string | null {
  if (goal.kind === 'focus') return null;
  if (current?.kind !== 'event' || current.eventDate !== goal.eventDate)
    return eventDateProblem(goal.eventDate, today);
  return goal.eventDate > today ? null : 'Your event is no longer ahead. Choose a new goal.';
}

/** Saves the goal and persona, and queues a plan for them. The plan in force stays until that one is valid. */
export async function requestPlan(scope: RiderScope, coaching: Partial<Coaching>): Promise<void> {
  const { tx, riderId, today } = scope;
  const current = await readGoal(tx, riderId);
  const { goal = found(current, 'goal'), personaId = scope.profile.personaId } = coaching;
  const problem = goalProblem(goal, current, today);
  if (problem) throw new ApiError('invalid_input', problem);

  await updateProfile(scope, { personaId });
  await tx
    .insert(adaptations)
    .values({ userId: riderId, memory: FRESH_MEMORY, ...riderDay(scope) })
    .onConflictDoNothing();
  await tx
    .update(plans)
    .set({ status: 'archived' })
    .where(and(eq(plans.userId, riderId), inArray(plans.status, ['generating', 'failed'])));
  await tx.insert(plans).values({
    userId: riderId,
    goalId: await saveGoal(scope, goal),
    personaId,
    version: (await tx.$count(plans, eq(plans.userId, riderId))) + 1,
    status: 'generating',
    start: today,
    goalStart: today,
    end: planEnd(goal, today),
    outline: [],
    tradeOffs: [],
    assumed: { ...NO_FITNESS, date: today },
  });
  await enqueue(tx, GENERATE_PLAN, { riderId });
}
