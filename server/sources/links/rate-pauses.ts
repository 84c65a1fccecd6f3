// Each source counts our calls and reports the count in its replies, so its limits need no setting here.
import { addSeconds } from 'date-fns/addSeconds';
import { secondsInDay } from 'date-fns/constants';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import { and, desc, eq, lte, not } from 'drizzle-orm';

import { spendTry } from '@/server/auth/throttle';
import type { ServerContext } from '@/server/context';
import { type ConnectionRow, connections, sourcePauses } from '@/server/db/schema/sources';
import { ApiError } from '@/server/http/api-error';

import type { RideSource } from '../ride-source';
import { TryLater } from '../wire/source-errors';
import type { SourceReply } from '../wire/source-http';

/** Imports and catch-ups stop here, which leaves the rest of a limit to new rides. */
const BULK_SHARE = 0.8;
const UNSTATED_WAIT_SEC = 60;

interface LinkInUse {
  ctx: ServerContext;
  source: RideSource;
  connection: ConnectionRow;
}

async function endOfPause({ ctx, source, connection }: LinkInUse, isBulk: boolean): Promise<Date | null> {
  if (source.limitsCallsOf === 'each rider') return connection.pausedUntil;
  const { provider, isBulkOnly, startsAt, endsAt } = sourcePauses;
  const now = ctx.clock.now();
  const [pause] = await ctx.db
    .select({ endsAt })
    .from(sourcePauses)
    .where(and(eq(provider, source.provider), lte(startsAt, now), not(isBulkOnly).if(!isBulk)))
    .orderBy(desc(endsAt));
  return pause?.endsAt ?? null;
}

/** Throws `TryLater` during a pause, or once the rider has had their day's share of a limit that all riders share. */
export async function admitCall(link: LinkInUse, isBulk: boolean): Promise<void> {
  const { ctx, source, connection } = link;
  const endsAt = await endOfPause(link, isBulk);
  const waitSec = endsAt ? differenceInSeconds(endsAt, ctx.clock.now(), { roundingMethod: 'ceil' }) : 0;
  if (waitSec > 0) throw new TryLater(waitSec);
  if (source.limitsCallsOf === 'each rider') return;

  const share = { name: source.provider, tries: ctx.settings.SOURCE_CALLS_PER_DAY, perSec: secondsInDay };
  await spendTry(ctx, share, connection.userId).catch((error: unknown) => {
    throw error instanceof ApiError && error.waitSec ? new TryLater(error.waitSec) : error;
  });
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
  { ctx, source, connection }: LinkInUse,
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
  if (spentSec > 0 && source.limitsCallsOf === 'each rider') {
    const pausedUntil = addSeconds(ctx.clock.now(), spentSec);
    await ctx.db.update(connections).set({ pausedUntil }).where(eq(connections.id, connection.id));
  } else if (spentSec > 0) await startPause(ctx, source, false, spentSec);
  if (isRefused) throw new TryLater(spentSec);
}
