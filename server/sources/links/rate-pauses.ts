// Each source counts our calls and reports the count in its replies, so no limit needs a setting here.
import { addSeconds } from 'date-fns/addSeconds';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, desc, eq, gt, lte, not } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { sourcePauses } from '@/server/db/schema/sources';

import type { RideSource } from '../ride-source';
import { RateLimited } from '../wire/source-errors';
import type { SourceReply } from '../wire/source-http';

/** Imports and catch-ups stop here, which leaves the rest of a limit to new rides. */
const BULK_SHARE = 0.8;
const UNSTATED_WAIT_SEC = 60;

export async function refuseWhilePaused(
  ctx: ServerContext,
  source: RideSource,
  isBulk: boolean,
): Promise<void> {
  const { provider, isBulkOnly, startsAt, endsAt } = sourcePauses;
  const now = ctx.clock.now();
  const [pause] = await ctx.db
    .select({ endsAt })
    .from(sourcePauses)
    .where(
      and(eq(provider, source.provider), lte(startsAt, now), gt(endsAt, now), not(isBulkOnly).if(!isBulk)),
    )
    .orderBy(desc(endsAt));
  if (pause) throw new RateLimited(differenceInSeconds(pause.endsAt, now, { roundingMethod: 'ceil' }));
}

async function startPause(
  ctx: ServerContext,
  { provider }: RideSource,
  isBulkOnly: boolean,
  sec: number,
): Promise<void> {
  const span = { startsAt: ctx.clock.now(), endsAt: addSeconds(ctx.clock.now(), sec) };
  await ctx.db
    .insert(sourcePauses)
    .values({ provider, isBulkOnly, ...span })
    .onConflictDoUpdate({ target: [sourcePauses.provider, sourcePauses.isBulkOnly], set: span });
}

/** Pauses every process once a limit is near or spent, and throws if this call was refused for it. */
export async function heedRateLimit(
  ctx: ServerContext,
  source: RideSource,
  reply: SourceReply,
): Promise<void> {
  const { windows, waitSec } = source.rateUsage(reply.headers);
  const nowSec = getUnixTime(ctx.clock.now());
  const secUntilBelow = (share: number): number =>
    Math.max(
      0,
      ...windows.filter(({ usedShare }) => usedShare >= share).map(({ sec }) => sec - (nowSec % sec)),
    );

  const isRefused = reply.status === 429;
  const spentSec = isRefused ? waitSec || secUntilBelow(1) || UNSTATED_WAIT_SEC : secUntilBelow(1);
  const nearSec = secUntilBelow(BULK_SHARE);
  if (nearSec > spentSec) await startPause(ctx, source, true, nearSec);
  if (spentSec > 0) await startPause(ctx, source, false, spentSec);
  if (isRefused) throw new RateLimited(spentSec);
}
