// A language model can take minutes, so it writes outside the rider's lock. Whatever happens meanwhile, its workouts
// are only a draft, which `replan` lays the facts over.
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';
import { isEqual, omit } from 'es-toolkit';

import { latestOf, plusDays } from '@/domain/calendar';
import type { CauseOf } from '@/domain/plan/changes';
import { nextPlan } from '@/domain/planner/causes';
import { CALM_DAYS } from '@/domain/planner/draft';
import type { Plan, PlanState } from '@/domain/planner/state';

import { DraftError } from '../coach/model-answer';
import { type ModelWeeks, writeWeeks } from '../coach/model-coach';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { goals, plans } from '../db/schema/plans';
import { dropOtherGoalEvents } from '../events/goal-event';
import type { Attempt } from '../jobs/job';
import { changeRider, type RiderScope, withRider } from '../riders/rider-scope';
import { loadPlan, type StoredPlan } from './load-plan';
import type { Coaching } from './request-plan';
import { rehearse } from './state-fact';

const UNEXPECTED_FAILURE = 'Something went wrong on our side while building your plan.';
const isGenerating = eq(plans.status, 'generating');

interface PlanRequest extends Coaching {
  id: string;
}

async function waitingRequest(db: Queryable, riderId: string): Promise<PlanRequest | undefined> {
  const [request] = await db
    .select({ id: plans.id, personaId: plans.personaId, coach: plans.coach, goal: goals.goal })
    .from(plans)
    .innerJoin(goals, eq(goals.id, plans.goalId))
    .where(and(eq(plans.userId, riderId), isGenerating));
  return request;
}

async function fail(ctx: ServerContext, which: SQL, failure: string): Promise<void> {
  for (const { id, userId } of await ctx.db.select().from(plans).where(and(which, isGenerating))) {
    await withRider(ctx, userId, ({ tx }) =>
      tx
        .update(plans)
        .set({ status: 'failed', failure })
        .where(and(eq(plans.id, id), isGenerating)),
    );
  }
}

/** An event's plan has no workout on its last day, and the next block may be started that evening. */
function isOver({ plan, today }: PlanState): boolean {
  return plan.goal.kind === 'event' ? today >= plan.end : today > plan.end;
}

function changeOf({ isInForce, state }: StoredPlan, next: Plan): CauseOf<'coaching'>['change'] {
  const { plan } = state;
  if (!isInForce) return 'first';
  if (isOver(state)) return 'next_plan';
  if (!isEqual(next.goal, plan.goal)) return 'goal';
  return next.personaId === plan.personaId ? 'rebuild' : 'persona';
}

async function putInForce(scope: RiderScope, request: PlanRequest, written?: ModelWeeks): Promise<void> {
  const { tx, riderId } = scope;
  if ((await waitingRequest(tx, riderId))?.id !== request.id) return;
  const stored = await loadPlan(scope);
  const plan = {
    ...nextPlan(stored.state, request, stored.isInForce && !isOver(stored.state)),
    ...written,
  };
  await tx
    .update(plans)
    .set({ status: 'archived' })
    .where(and(eq(plans.userId, riderId), eq(plans.status, 'active')));
  await tx
    .update(plans)
    .set({ ...omit(plan, ['goal']), status: 'active' })
    .where(eq(plans.id, request.id));
  await dropOtherGoalEvents(scope, plan.goal);
  scope.causes.push({
    kind: 'coaching',
    change: changeOf(stored, plan),
    goal: plan.goal,
    personaId: plan.personaId,
  });
}

async function fulfil(ctx: ServerContext, riderId: string, request: PlanRequest): Promise<void> {
  let written: ModelWeeks | undefined;
  if (request.coach === 'model' && ctx.model) {
    const { state } = await rehearse(ctx, riderId, (scope) =>
      putInForce(scope, request).then(() => ctx.recompute(scope)),
    );
    written = await writeWeeks(ctx.model, state, state.today);
  }
  await changeRider(ctx, riderId, (scope) => putInForce(scope, request, written));
}

export async function generatePlan(
  ctx: ServerContext,
  { riderId }: { riderId: string },
  attempt: Attempt,
): Promise<void> {
  const request = await waitingRequest(ctx.db, riderId);
  if (!request) return;
  try {
    await fulfil(ctx, riderId, request);
  } catch (error) {
    if (error instanceof DraftError) return fail(ctx, eq(plans.id, request.id), error.message);
    if (attempt.isLast) await fail(ctx, eq(plans.id, request.id), UNEXPECTED_FAILURE);
    throw error;
  }
}

/** Asks the model for more while the coming week can still be left alone. If it fails, the built-in coach's weeks stand. */
export async function extendModelPlan(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  const { state, planId } = await withRider(ctx, riderId, ctx.recompute);
  const { modelWroteThrough, modelDraft, end } = state.plan;
  const lastCalmDay = plusDays(state.today, CALM_DAYS);
  if (!ctx.model || !modelWroteThrough || modelWroteThrough > lastCalmDay || lastCalmDay >= end) return;

  const from = plusDays(latestOf(modelWroteThrough, lastCalmDay), 1);
  const written = await writeWeeks(ctx.model, state, from).catch((error) => {
    if (!(error instanceof DraftError)) throw error;
  });
  if (!written) return;
  await changeRider(ctx, riderId, async ({ tx, causes, today }) => {
    const saved = await tx
      .update(plans)
      .set({
        ...written,
        modelDraft: [...modelDraft.filter(({ date }) => date >= today), ...written.modelDraft],
      })
      .where(and(eq(plans.id, planId), eq(plans.status, 'active')));
    if (saved.rowCount) causes.push({ kind: 'model_weeks', from, to: written.modelWroteThrough });
  });
}

/** For a job that was killed on its last attempt, and so could not say that it failed. */
export function failStalledPlans(ctx: ServerContext): Promise<void> {
  return fail(ctx, lt(plans.requestedAt, sql`now() - interval '20 minutes'`), UNEXPECTED_FAILURE);
}
