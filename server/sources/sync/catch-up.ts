// Webhooks get lost, and Wahoo sends none for a deletion or a revocation. The calls also keep idle tokens alive.
import { isDeepStrictEqual } from 'node:util';

import { subDays } from 'date-fns/subDays';
import { subHours } from 'date-fns/subHours';
import { and, eq, inArray, lt, not, notBetween } from 'drizzle-orm';

import type { ServerContext } from '@/server/context';
import { connections, deliveries, type DeliveryRow } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import { isDormant } from '@/server/riders/dormant';
import { type RiderScope, withRider } from '@/server/riders/rider-scope';

import { CATCH_UP, linkPayload } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import type { SourceRide } from '../ride-source';
import { deliveriesOf, isPending, newDelivery, noteDeliveries, queueAwaitedRides } from './deliveries';
import { startHistory } from './history';
import { HISTORY_DAYS, listRides, saveListing, startOfBreak } from './listing';

const EVERY_HOURS = 6;
const QUEUED_AT_ONCE = 500;

function deservesAnotherTry({ outcome, failures, summary }: DeliveryRow, ride: SourceRide): boolean {
  return outcome === 'refused' && (failures > 0 || !isDeepStrictEqual(summary, ride.summary));
}

async function noteWanted(
  { tx, now }: RiderScope,
  { connection }: Link,
  listed: SourceRide[],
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
}

export async function catchUp(link: Link): Promise<void> {
  const { ctx, source, connection, api } = link;
  const now = ctx.clock.now();
  const isListed = source.history === 'listed';
  // What has piled up in a break comes in as history, which gives way to other riders' new rides.
  if (isListed && (!connection.listedAt || startOfBreak(connection, now)))
    return withRider(ctx, connection.userId, (scope) => startHistory(scope, connection));

  const listing = isListed ? await listRides(link) : null;
  if (!listing) await source.checkAccess(api);
  await withRider(ctx, connection.userId, async (scope) => {
    const isOld = lt(deliveries.startAt, subDays(now, HISTORY_DAYS + 7));
    await scope.tx.delete(deliveries).where(deliveriesOf(connection, isOld, not(isPending)));
    if (listing) {
      await noteWanted(scope, link, listing.rides);
      await saveListing(scope, link, listing);
    }
    await queueAwaitedRides(scope.tx, connection);
    await updateConnection(scope.tx, connection, { lastSyncAt: now });
  });
}

export async function queueCatchUps(ctx: ServerContext): Promise<void> {
  const { id, userId, status, catchUpQueuedAt } = connections;
  const now = ctx.clock.now();
  const isDue = and(
    eq(status, 'linked'),
    notBetween(catchUpQueuedAt, subHours(now, EVERY_HOURS), now),
    not(isDormant(userId, now)),
  );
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
