import { and, eq } from 'drizzle-orm';

import { connections } from '@/server/db/schema/sources';
import { selectOnce } from '@/server/db/subquery';
import { enqueue, type Job, job, type JobKind, PRIORITY } from '@/server/jobs/job';
import { isDormant } from '@/server/riders/dormant';
import { withRider } from '@/server/riders/rider-scope';

import { CONFIRM_DELETION, FETCH_RIDE, type LinkPayload } from '../job-kinds';
import { openGap } from '../sync/missed-rides';
import { AccessLost, TryLater } from '../wire/source-errors';
import { type Link, openLink, updateConnection } from './link';

class RiderAway extends Error {}

/** Leaves the link alone if the rider has reconnected since these tokens were read. */
function askToReconnect({ ctx, source, connection }: Link, { status }: AccessLost): Promise<void> {
  const { id, sealedTokens } = connections;
  return withRider(ctx, connection.userId, async (scope) => {
    const [broken] = await scope.tx
      .update(connections)
      .set({ status, historyStatus: null })
      .where(
        and(
          eq(id, connection.id),
          eq(sealedTokens, connection.sealedTokens),
          eq(connections.status, 'linked'),
        ),
      )
      .returning();
    if (broken && source.history !== 'listed') await openGap(scope, broken);
  });
}

/**
 * A dormant rider's calls are made up for by a listing on their return. Two can't be: the download of a ride that is
 * offered only once, and a deletion, which the sources' terms want followed promptly.
 */
async function waitsForRider({ ctx, source, connection }: Link, jobName: string): Promise<boolean> {
  if (jobName === CONFIRM_DELETION.name) return false;
  if (jobName === FETCH_RIDE.name && source.history !== 'listed') return false;
  const { isAway } = await selectOnce(ctx.db, { isAway: isDormant(connection.userId, ctx.clock.now()) });
  return isAway;
}

/** A rate limit postpones the job, lost access or unlinking ends it, and an outage is left to the queue's retries. */
export function linkJob<Payload extends LinkPayload>(
  kind: JobKind<Payload>,
  work: (link: Link, payload: Payload) => Promise<void>,
): Job<Payload> {
  return job(kind, async (ctx, payload) => {
    const link = await openLink(ctx, payload.connectionId, kind.priority === PRIORITY.bulk);
    if (!link) return;
    if (await waitsForRider(link, kind.name)) link.api = () => Promise.reject(new RiderAway());

    await work(link, payload).catch(async (error: unknown) => {
      if (error instanceof AccessLost) return askToReconnect(link, error);
      // A webhook may have queued it again in the meantime, with better news.
      if (error instanceof TryLater)
        return enqueue(ctx.db, { ...kind, keepsItsTime: true }, payload, error.waitSec);
      if (error instanceof RiderAway)
        return updateConnection(ctx.db, link.connection, { historyStatus: null });
      // Rows can't be added to a link that has gone. In an outage the check fails too, and must not hide the fault.
      const links = await ctx.db.$count(connections, eq(connections.id, payload.connectionId)).catch(() => 1);
      if (links > 0) throw error;
    });
  });
}
