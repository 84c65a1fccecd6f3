import { deliveries } from '@/server/db/schema/sources';
import { changeRider, type RiderScope, withRider } from '@/server/riders/rider-scope';
import { renameCopy } from '@/server/rides/edits';

import type { RidePayload } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import { deliveryOf, isPending, newDelivery, noteDeliveries, queueAwaitedRides } from './deliveries';
import { fetchDelivery, storeDelivery } from './fetch-delivery';
import { removeLegs } from './legs';

export async function fetchRide(link: Link, { riderId, externalId }: RidePayload): Promise<void> {
  const { ctx, connection } = link;
  const [delivery] = await ctx.db
    .select()
    .from(deliveries)
    .where(deliveryOf(connection, externalId, isPending));
  if (!delivery) return;

  const fetched = await fetchDelivery(link, delivery);
  await changeRider(ctx, riderId, (scope) => storeDelivery(scope, link, externalId, fetched));
  await updateConnection(ctx.db, connection, { lastSyncAt: ctx.clock.now() });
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
  await removeLegs(scope, link, externalId);
}

/** Neither a webhook nor a gap in a listing proves a deletion, so the source is asked first. */
export async function confirmDeletion(link: Link, { riderId, externalId }: RidePayload): Promise<void> {
  const isGone = await link.source.onDeleted(link.api, externalId);
  if (isGone) await changeRider(link.ctx, riderId, (scope) => removeRide(scope, link, externalId));
}

/** For a ride that the rider has marked as an e-bike's or as another sport, which changes what it counts for. */
export async function replaceRide(link: Link, { riderId, externalId }: RidePayload): Promise<void> {
  await changeRider(link.ctx, riderId, async (scope) => {
    await removeRide(scope, link, externalId);
    await noteDeliveries(scope.tx, [newDelivery(link.connection, { externalId }, scope.now)]);
    await queueAwaitedRides(scope.tx, link.connection);
  });
}
