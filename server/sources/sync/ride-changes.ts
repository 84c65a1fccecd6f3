import { eq, not, sql } from 'drizzle-orm';

import { deliveries } from '@/server/db/schema/sources';
import { changeRider, type RiderScope, withRider } from '@/server/riders/rider-scope';
import { renameCopy } from '@/server/rides/edits';

import type { RidePayload } from '../job-kinds';
import type { Link } from '../links/link';
import { TryLater } from '../wire/source-errors';
import { deliveriesOf, deliveryOf, isPending, newDelivery, noteDeliveries } from './deliveries';
import { fetchDelivery, RETRY_WAITS_SEC, storeDelivery } from './fetch-delivery';
import { removeLegs } from './legs';
import { forgetMissedRide } from './missed-rides';

export async function fetchRide(link: Link, { riderId, externalId }: RidePayload): Promise<void> {
  const { ctx, connection } = link;
  const [delivery] = await ctx.db
    .select()
    .from(deliveries)
    .where(deliveryOf(connection, externalId, isPending));
  if (!delivery) return;

  const fetched = await fetchDelivery(link, delivery);
  if (!fetched) throw new TryLater(RETRY_WAITS_SEC[delivery.failures]);
  await withRider(ctx, riderId, async (scope) => {
    await storeDelivery(scope, link, externalId, fetched);
    // Of rides that have queued up, only the last recomputes, so a backlog clears faster than it built up.
    const isQueued = deliveriesOf(
      connection,
      isPending,
      not(deliveries.isHistory),
      eq(deliveries.failures, 0),
    );
    if ((await scope.tx.$count(deliveries, isQueued)) === 0) await ctx.recompute(scope);
  });
}

export async function renameRide(
  { ctx, connection }: Link,
  { riderId, externalId }: RidePayload,
): Promise<void> {
  await withRider(ctx, riderId, async (scope) => {
    const [delivery] = await scope.tx.select().from(deliveries).where(deliveryOf(connection, externalId));
    if (delivery?.name) await renameCopy(scope, { provider: connection.provider, externalId }, delivery.name);
  });
}

async function removeRide(scope: RiderScope, link: Link, externalId: string): Promise<void> {
  await scope.tx.delete(deliveries).where(deliveryOf(link.connection, externalId));
  await forgetMissedRide(scope, link.connection, externalId);
  await removeLegs(scope, link, externalId);
}

/** Neither a webhook nor a gap in a listing proves a deletion, so the source is asked first. */
export async function confirmDeletion(link: Link, { riderId, externalId }: RidePayload): Promise<void> {
  const isGone = await link.source.onDeleted(link.api, externalId);
  if (isGone) await changeRider(link.ctx, riderId, (scope) => removeRide(scope, link, externalId));
}

/** For a ride whose sport the rider has changed. Its copy is overwritten, so the ride keeps its id and the rider's choices. */
export async function replaceRide(link: Link, payload: RidePayload): Promise<void> {
  const { db, clock } = link.ctx;
  await noteDeliveries(
    db,
    [newDelivery(link.connection, { externalId: payload.externalId }, clock.now())],
    sql`true`,
  );
  await fetchRide(link, payload);
}
