// Midnight work is due whenever the clock is outside the day for which it was last done. So it is safe to
// repeat, catches up after downtime, and follows a clock that is set back.
import { and, eq, gt, lte, or, type SQL } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { adaptations } from '../db/schema/plans';
import { enqueue } from '../jobs/job';
import { withRider } from '../riders/rider-scope';
import { EXTEND_MODEL_PLAN, PASS_MIDNIGHT } from './job-kinds';
import { riderDay } from './rider-day';

function isDue(now: Date): SQL | undefined {
  return or(lte(adaptations.dayEndsAt, now), gt(adaptations.dayStartsAt, now));
}

function dueRiders({ db, clock }: ServerContext): Promise<{ riderId: string }[]> {
  return db.select({ riderId: adaptations.userId }).from(adaptations).where(isDue(clock.now()));
}

export function passMidnight(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  return withRider(ctx, riderId, async (scope) => {
    const { tx } = scope;
    const moved = await tx
      .update(adaptations)
      .set(riderDay(scope))
      .where(and(eq(adaptations.userId, riderId), isDue(scope.now)));
    if (!moved.rowCount) return;
    await ctx.recompute(scope);
    if (ctx.coach.kind === 'model') await enqueue(tx, EXTEND_MODEL_PLAN, { riderId });
  });
}

/** One job for each rider, so that all the workers share a crowded time zone's midnight. */
export async function queueMidnights(ctx: ServerContext): Promise<void> {
  for (const rider of await dueRiders(ctx)) await enqueue(ctx.db, PASS_MIDNIGHT, rider);
}

/** Does the same work without the queue, and resolves when it is done. */
export async function runDueMidnights(ctx: ServerContext): Promise<void> {
  for (const rider of await dueRiders(ctx)) await passMidnight(ctx, rider);
}
