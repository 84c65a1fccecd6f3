import { and, eq } from 'drizzle-orm';

import { connections } from '@/server/db/schema/sources';
import { enqueue, type Job, job, type JobKind, PRIORITY } from '@/server/jobs/job';
import { withRider } from '@/server/riders/rider-scope';

import type { LinkPayload } from '../job-kinds';
import { AccessLost, RateLimited } from '../wire/source-errors';
import { type Link, openLink } from './link';

/** Leaves the link alone if the rider has reconnected since these tokens were read. */
async function askToReconnect({ ctx, connection }: Link, { status }: AccessLost): Promise<void> {
  await ctx.db
    .update(connections)
    .set({ status, historyStatus: null })
    .where(and(eq(connections.id, connection.id), eq(connections.sealedTokens, connection.sealedTokens)));
}

/** A rate limit postpones the job, lost access ends it, and an outage is left to the queue's retries. */
export function linkJob<Payload extends LinkPayload>(
  kind: JobKind<Payload>,
  work: (link: Link, payload: Payload) => Promise<void>,
): Job<Payload> {
  return job(kind, async (ctx, payload) => {
    const link = await openLink(ctx, payload.connectionId, kind.priority === PRIORITY.bulk);
    if (!link) return;
    await work(link, payload).catch((error: unknown) => {
      if (error instanceof AccessLost) return askToReconnect(link, error);
      if (!(error instanceof RateLimited)) throw error;
      return withRider(ctx, payload.riderId, ({ tx }) => enqueue(tx, kind, payload, error.waitSec));
    });
  });
}
