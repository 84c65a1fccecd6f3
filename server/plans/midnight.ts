// A rider's plan is brought up to their date by the first request or ride of the day. So midnight needs no catching
// up after downtime, follows a clock that is set back, and costs nothing for a rider who stays away.
import { and, eq, gt, inArray, isNotNull, lte, not, or, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { oncePerConnection } from '../db/database';
import { adaptations, plans } from '../db/schema/plans';
import { connections } from '../db/schema/sources';
import { subquery } from '../db/subquery';
import { enqueue } from '../jobs/job';
import { isDormant } from '../riders/dormant';
import { withRider } from '../riders/rider-scope';
import { EXTEND_MODEL_PLAN, PASS_MIDNIGHT } from './job-kinds';

const plannedOnStatement = oncePerConnection((db) =>
  db
    .select({ date: adaptations.plannedOn })
    .from(adaptations)
    .where(eq(adaptations.userId, sql.placeholder('riderId')))
    .prepare('planned_on'),
);

/** Those whose plan is used without them: by a calendar at a ride source, or by a language model that writes ahead. */
function dueRiders({ db, clock }: ServerContext): Promise<{ riderId: string }[]> {
  const { userId, dayStartsAt, dayEndsAt } = adaptations;
  const now = clock.now();
  const withCalendar = subquery
    .select({ id: connections.userId })
    .from(connections)
    .where(sql`${connections.sendsWorkouts}`);
  const withModel = subquery
    .select({ id: plans.userId })
    .from(plans)
    .where(and(eq(plans.status, 'active'), isNotNull(plans.modelWroteThrough)));
  const isNewDay = or(lte(dayEndsAt, now), gt(dayStartsAt, now));
  return db
    .select({ riderId: userId })
    .from(adaptations)
    .where(
      and(
        isNewDay,
        or(inArray(userId, withCalendar), inArray(userId, withModel)),
        not(isDormant(userId, now)),
      ),
    );
}

export function passMidnight(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  return withRider(ctx, riderId, async (scope) => {
    const [{ date }] = await plannedOnStatement(scope.tx).execute({ riderId });
    if (date === scope.today) return;
    const { state } = await ctx.recompute(scope);
    if (ctx.model && state.plan.modelWroteThrough) await enqueue(scope.tx, EXTEND_MODEL_PLAN, { riderId });
  });
}

/** For what reads a rider's training outside a subscriber's route, where `registerRoutes` has seen to it. */
export async function replanIfNewDay(
  ctx: ServerContext,
  { id: riderId, today }: { id: string; today: LocalDate },
): Promise<void> {
  const [{ date }] = await plannedOnStatement(ctx.db).execute({ riderId });
  if (date !== today) await passMidnight(ctx, { riderId });
}

/** One job for each rider, so that all the workers share a crowded time zone's midnight. */
export async function queueMidnights(ctx: ServerContext): Promise<void> {
  for (const rider of await dueRiders(ctx)) await enqueue(ctx.db, PASS_MIDNIGHT, rider);
}

/** Does the same work without the queue, and resolves when it is done. */
export async function runDueMidnights(ctx: ServerContext): Promise<void> {
  for (const rider of await dueRiders(ctx)) await passMidnight(ctx, rider);
}
