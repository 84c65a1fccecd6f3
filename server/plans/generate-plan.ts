// A coach can take minutes, so it writes outside the rider's lock. Its draft is then checked against whatever
// has happened meanwhile.
import { and, eq, lt, type SQL, sql } from 'drizzle-orm';

import { isSameRequest } from '@/domain/adaptation/brief';
import { adoptPlan, type Coaching, newPlanBrief } from '@/domain/adaptation/new-plan';
import { markStatuses } from '@/domain/adaptation/statuses';
import type { PlanBrief, PlanDraft } from '@/domain/plan/coach';
import { writePlan } from '@/domain/plan/write-plan';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { goals, plans } from '../db/schema/plans';
import { type Attempt, enqueue } from '../jobs/job';
import { type RiderScope, withRider } from '../riders/rider-scope';
import { commitPlan, currentState } from './edit-plan';
import { GENERATE_PLAN } from './job-kinds';
import { loadPlan } from './load-plan';

const UNEXPECTED_FAILURE = 'Something went wrong on our side while building your plan.';
const isGenerating = eq(plans.status, 'generating');

interface PlanRequest extends Coaching {
  id: string;
}

async function waitingRequest(db: Queryable, riderId: string): Promise<PlanRequest | undefined> {
  const [request] = await db
    .select({ id: plans.id, personaId: plans.personaId, goal: goals.goal })
    .from(plans)
    .innerJoin(goals, eq(goals.id, plans.goalId))
    .where(and(eq(plans.userId, riderId), isGenerating));
  return request;
}

async function fail(db: Queryable, which: SQL, failure: string): Promise<void> {
  await db.update(plans).set({ status: 'failed', failure }).where(and(which, isGenerating));
}

async function putInForce(scope: RiderScope, request: PlanRequest, draft: PlanDraft): Promise<void> {
  const { tx, riderId } = scope;
  const { state } = await loadPlan(scope);
  await tx
    .update(plans)
    .set({ status: 'archived' })
    .where(and(eq(plans.userId, riderId), eq(plans.status, 'active')));
  await tx.update(plans).set({ status: 'active' }).where(eq(plans.id, request.id));
  await commitPlan(scope, { planId: request.id, state }, adoptPlan(markStatuses(state), request, draft));
}

async function fulfil(ctx: ServerContext, riderId: string, request: PlanRequest): Promise<void> {
  const briefFor = async (scope: RiderScope): Promise<PlanBrief> =>
    newPlanBrief(await currentState(scope), request);
  const brief = await withRider(ctx, riderId, briefFor);
  const outcome = await writePlan(ctx.coach, brief);

  await withRider(ctx, riderId, async (scope) => {
    if ((await waitingRequest(scope.tx, riderId))?.id !== request.id) return;
    if (!isSameRequest(brief, await briefFor(scope))) await enqueue(scope.tx, GENERATE_PLAN, { riderId });
    else if (outcome.ok) await putInForce(scope, request, outcome.draft);
    else await fail(scope.tx, eq(plans.id, request.id), outcome.reason);
  });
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
    if (attempt.isLast) await fail(ctx.db, eq(plans.id, request.id), UNEXPECTED_FAILURE);
    throw error;
  }
}

/** For a job that was killed on its last attempt, and so could not say that it failed. */
export function failStalledPlans({ db }: ServerContext): Promise<void> {
  return fail(db, lt(plans.requestedAt, sql`now() - interval '20 minutes'`), UNEXPECTED_FAILURE);
}
