// Webhooks get lost, and Wahoo sends none for a deletion or a revocation. The calls also keep idle tokens alive.
import { isDeepStrictEqual } from 'node:util';

import { addDays } from 'date-fns/addDays';
import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, lt, notBetween } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { connections, deliveries, type DeliveryRow } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import { type RiderScope, withRider } from '@/server/riders/rider-scope';

import { CATCH_UP, CONFIRM_DELETION, linkPayload } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import type { SourceRide } from '../ride-source';
import { deliveriesOf, newDelivery, noteDeliveries, queueAwaitedRides } from './deliveries';
import { HISTORY_DAYS } from './history';

const EVERY_HOURS = 6;
const QUEUED_AT_ONCE = 500;

function deservesAnotherTry({ outcome, failures, summary }: DeliveryRow, ride: SourceRide): boolean {
  return outcome === 'refused' && (failures > 0 || !isDeepStrictEqual(summary, ride.summary));
}

async function reconcile(
  { tx, now }: RiderScope,
  { connection }: Link,
  listed: SourceRide[],
  since: Date,
): Promise<void> {
  const noted = await tx.select().from(deliveries).where(deliveriesOf(connection));
  const notedById = new Map(noted.map((delivery) => [delivery.externalId, delivery]));
  const wanted = listed.filter((ride) => {
    const delivery = notedById.get(ride.externalId);
    return !delivery || deservesAnotherTry(delivery, ride);
  });
  await noteDeliveries(
    tx,
    wanted.map((ride) => newDelivery(connection, ride, now)),
  );

  const listedIds = new Set(listed.map((ride) => ride.externalId));
  for (const { externalId, outcome, startAt } of noted) {
    // Our start and the source's can differ a little, so the edge of the listing proves nothing.
    const isMissing = !listedIds.has(externalId) && outcome !== 'refused' && startAt > addDays(since, 1);
    if (isMissing) await enqueue(tx, CONFIRM_DELETION, { ...linkPayload(connection), externalId });
  }
}

/** Lists all 90 days, since sources filter by a ride's start, and a cursor would miss a late upload. */
export async function catchUp(link: Link): Promise<void> {
  const { ctx, source, connection, api } = link;
  const now = ctx.clock.now();
  const since = subDays(now, HISTORY_DAYS);
  const listed = source.history === 'listed' ? await source.listRides(api, since, now) : null;
  if (!listed) await source.checkAccess(api);

  await withRider(ctx, connection.userId, async (scope) => {
    await scope.tx
      .delete(deliveries)
      .where(deliveriesOf(connection, lt(deliveries.startAt, subDays(since, 7))));
    if (listed) await reconcile(scope, link, listed, since);
    await queueAwaitedRides(scope.tx, connection);
    await updateConnection(scope.tx, connection, { lastSyncAt: now });
  });
}

export async function queueCatchUps(ctx: ServerContext): Promise<void> {
  const { id, status, catchUpQueuedAt } = connections;
  const now = ctx.clock.now();
  const isDue = and(eq(status, 'linked'), notBetween(catchUpQueuedAt, subHours(now, EVERY_HOURS), now));
  const queued = await ctx.db.transaction(async (tx) => {
    const batch = tx
      .select({ id })
      .from(connections)
      .where(isDue)
      .limit(QUEUED_AT_ONCE)
      .for('no key update', { skipLocked: true });
    const due = await tx
      .update(connections)
      .set({ catchUpQueuedAt: now })
      .where(inArray(id, batch))
      .returning();
    for (const connection of due) await enqueue(tx, CATCH_UP, linkPayload(connection));
    return due.length;
  });
  if (queued >= QUEUED_AT_ONCE) await queueCatchUps(ctx);
}
