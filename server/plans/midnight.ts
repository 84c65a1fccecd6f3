// Midnight is due whenever the clock is outside the day on which the rider was last replanned. So it is safe to
// repeat, catches up after downtime, and follows a clock that is set back.
import { and, eq, gt, lte, not, or, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { oncePerConnection } from '../db/database';
import { adaptations } from '../db/schema/plans';
import { ONE_ROW, subquery } from '../db/subquery';
import { enqueue } from '../jobs/job';
import { isDormant } from '../riders/dormant';
import { withRider } from '../riders/rider-scope';
import { EXTEND_MODEL_PLAN, PASS_MIDNIGHT } from './job-kinds';

export function plannedOn(riderId: SQLWrapper): SQL<LocalDate | null> {
  const date = sql`${adaptations.memory} ->> 'plannedOn'`;
  return sql`${subquery.select({ date }).from(adaptations).where(eq(adaptations.userId, riderId))}`;
}

const plannedOnStatement = oncePerConnection((db) =>
  db
    .select({ date: plannedOn(sql.placeholder('riderId')) })
    .from(ONE_ROW)
    .prepare('planned_on'),
);

/** A dormant rider's plan waits until they are back. */
function dueRiders({ db, clock }: ServerContext): Promise<{ riderId: string }[]> {
  const { userId, dayStartsAt, dayEndsAt } = adaptations;
  const now = clock.now();
  return db
    .select({ riderId: userId })
    .from(adaptations)
    .where(and(or(lte(dayEndsAt, now), gt(dayStartsAt, now)), not(isDormant(userId, now))));
}

export function passMidnight(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  return withRider(ctx, riderId, async (scope) => {
    const [{ date }] = await plannedOnStatement(scope.tx).execute({ riderId });
    if (date === scope.today) return;
    const { state } = await ctx.recompute(scope);
    if (ctx.model && state.plan.modelWroteThrough) await enqueue(scope.tx, EXTEND_MODEL_PLAN, { riderId });
  });
}

/** For a rider who looks before the midnight job has reached them. */
export async function catchUp(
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
