import { and, eq, inArray } from 'drizzle-orm';

import { eventDateProblem } from '@/contract/coaching';
import type { LocalDate } from '@/domain/calendar';
import { NO_FITNESS } from '@/domain/load/fitness';
import { type CoachKind, planEnd } from '@/domain/plan/season';
import { freshMemory } from '@/domain/planner/state';
import type { Goal, PersonaId } from '@/domain/rider';

import { adaptations, goals, plans } from '../db/schema/plans';
import { ApiError, found } from '../http/api-error';
import { enqueue } from '../jobs/job';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { readGoal, saveGoal } from './goals';
import { GENERATE_PLAN } from './job-kinds';
import { riderDay } from './save-plan';

export interface Coaching {
  goal: Goal;
  personaId: PersonaId;
  coach: CoachKind;
}

/** An event's date is held to the limits only when it is set: a rider may change coach three weeks out. */
function goalProblem(goal: Goal, current: Goal | null, today: LocalDate): string | null {
  if (goal.kind === 'focus') return null;
  if (current?.kind !== 'event' || current.eventDate !== goal.eventDate)
    return eventDateProblem(goal.eventDate, today);
  return goal.eventDate > today ? null : 'Your event is no longer ahead. Choose a new goal.';
}

async function archiveRequest({ tx, riderId }: RiderScope): Promise<boolean> {
  const archived = await tx
    .update(plans)
    .set({ status: 'archived' })
    .where(and(eq(plans.userId, riderId), inArray(plans.status, ['generating', 'failed'])));
  return Boolean(archived.rowCount);
}

/** Saves the goal and persona, and queues a plan for them. The plan in force stays until that one is valid. */
export async function requestPlan(scope: RiderScope, coaching: Partial<Coaching>): Promise<void> {
  const { ctx, tx, riderId, today } = scope;
  const current = await readGoal(tx, riderId);
  const { goal = found(current, 'goal'), personaId = scope.profile.personaId } = coaching;
  const problem = goalProblem(goal, current, today);
  if (problem) throw new ApiError('invalid_input', problem);

  await updateProfile(scope, { personaId });
  await tx
    .insert(adaptations)
    .values({ userId: riderId, memory: freshMemory(today), ...riderDay(scope) })
    .onConflictDoNothing();
  await archiveRequest(scope);
  const coach = coaching.coach ?? (ctx.model ? 'model' : 'built_in');
  await tx.insert(plans).values({
    userId: riderId,
    goalId: await saveGoal(scope, goal),
    personaId,
    coach,
    version: (await tx.$count(plans, eq(plans.userId, riderId))) + 1,
    status: 'generating',
    start: today,
    goalStart: today,
    end: planEnd(goal, today),
    outline: [],
    assumed: { ...NO_FITNESS, date: today },
    modelDraft: [],
  });
  await enqueue(tx, GENERATE_PLAN[coach], { riderId });
}

/** Goes back to the goal and persona of the plan in force. A first plan's request stays, as there is nothing to go back to. */
export async function dropPlanRequest(scope: RiderScope): Promise<void> {
  const [inForce] = await scope.tx
    .select({ goal: goals.goal, personaId: plans.personaId })
    .from(plans)
    .innerJoin(goals, eq(goals.id, plans.goalId))
    .where(and(eq(plans.userId, scope.riderId), eq(plans.status, 'active')));
  if (!inForce || !(await archiveRequest(scope))) return;
  await updateProfile(scope, { personaId: inForce.personaId });
  await saveGoal(scope, inForce.goal);
}
