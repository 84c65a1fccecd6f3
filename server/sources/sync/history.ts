import { eq, not } from 'drizzle-orm';

import type { Queryable } from '@/server/db/database';
import { type ConnectionRow, deliveries, type DeliveryRow } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import { changeRider, type RiderScope, withRider } from '@/server/riders/rider-scope';
import { knownExternalIds } from '@/server/rides/copies';

import { IMPORT_HISTORY, type LinkPayload, linkPayload, LIST_HISTORY } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import { deliveriesOf, isPending, newDelivery, noteDeliveries } from './deliveries';
import { fetchDelivery, RETRY_WAITS_SEC, storeDelivery } from './fetch-delivery';
import { listRides, saveListing } from './listing';

/** Between slices the worker is free for other riders' new rides. */
const SLICE_RIDES = 10;
/** A source that pushes its history never says that there was none. */
const PUSH_WAIT_SEC = 60;

type HistoryWork = (link: Link, payload: LinkPayload) => Promise<void>;

const isHistory = eq(deliveries.isHistory, true);

/** An import that is under way keeps its counts. */
export async function startHistory({ tx, now }: RiderScope, connection: ConnectionRow): Promise<void> {
  if (connection.historyStatus === null || connection.historyStatus === 'done') {
    await tx
      .update(deliveries)
      .set({ isHistory: false })
      .where(deliveriesOf(connection, not(isPending)));
    await updateConnection(tx, connection, { historyStatus: 'running', historyStartedAt: now });
  }
  await enqueue(tx, LIST_HISTORY, linkPayload(connection));
}

function showingWaits(work: HistoryWork): HistoryWork {
  return (link, payload) =>
    work(link, payload).catch(async (error: unknown) => {
      await updateConnection(link.ctx.db, link.connection, { historyStatus: 'waiting' });
      throw error;
    });
}

export const listHistory = showingWaits(async (link, payload) => {
  const { ctx, source, connection } = link;
  const listing = await listRides(link);
  const listed = listing.rides;

  await withRider(ctx, payload.riderId, async (scope) => {
    const { tx, riderId, now } = scope;
    await saveListing(scope, link, listing);
    const known = await knownExternalIds(
      tx,
      riderId,
      source.provider,
      listed.map((ride) => ride.externalId),
    );
    const found = listed.map((ride) => ({
      ...newDelivery(connection, ride, now),
      isHistory: true,
      outcome: known.has(ride.externalId) ? ('duplicate' as const) : ('pending' as const),
    }));
    await noteDeliveries(tx, found, not(isHistory));

    const awaitsPush =
      source.history === 'pushed' && (await tx.$count(deliveries, deliveriesOf(connection, isHistory))) === 0;
    await enqueue(tx, IMPORT_HISTORY, payload, awaitsPush ? PUSH_WAIT_SEC : 0);
  });
});

/** Those that have failed least come first, then the oldest, so that the newest rides are measured against true records. */
async function nextSlice(db: Queryable, connection: ConnectionRow): Promise<DeliveryRow[]> {
  const pending = await db
    .select()
    .from(deliveries)
    .where(deliveriesOf(connection, isHistory, isPending))
    .orderBy(deliveries.failures, deliveries.startAt)
    .limit(SLICE_RIDES);
  return pending.filter(({ failures }) => failures === pending[0].failures);
}

export const importHistorySlice = showingWaits(async (link, payload) => {
  const { ctx, connection } = link;
  const slice = await nextSlice(ctx.db, connection);
  for (const delivery of slice) {
    const fetched = await fetchDelivery(link, delivery);
    if (!fetched) continue;
    await withRider(ctx, payload.riderId, async (scope) => {
      await storeDelivery(scope, link, delivery.externalId, fetched);
      await updateConnection(scope.tx, connection, { historyStatus: 'running' });
    });
  }

  await changeRider(ctx, payload.riderId, async ({ tx, now }) => {
    const [next] = await nextSlice(tx, connection);
    if (!next) return updateConnection(tx, connection, { historyStatus: 'done', lastSyncAt: now });
    // Once only rides that have just failed are left, they wait together.
    const waitSec =
      next.failures > (slice.at(0)?.failures ?? 0) ? (RETRY_WAITS_SEC.at(next.failures - 1) ?? 0) : 0;
    if (waitSec) await updateConnection(tx, connection, { historyStatus: 'waiting' });
    await enqueue(tx, IMPORT_HISTORY, payload, waitSec);
  });
});
