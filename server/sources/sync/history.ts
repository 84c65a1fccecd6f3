import { subDays } from 'date-fns/subDays';
import { eq, not } from 'drizzle-orm';

import { type ConnectionRow, deliveries } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import { changeRider, type RiderScope, withRider } from '@/server/riders/rider-scope';
import { knownExternalIds } from '@/server/rides/copies';

import { IMPORT_HISTORY, type LinkPayload, linkPayload, LIST_HISTORY } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import { deliveriesOf, isPending, newDelivery, noteDeliveries } from './deliveries';
import { fetchDelivery, storeDelivery } from './fetch-delivery';

export const HISTORY_DAYS = 90;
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

export const listHistory = showingWaits(async ({ ctx, source, connection, api }, payload) => {
  const now = ctx.clock.now();
  const listed = await source.listRides(api, subDays(now, HISTORY_DAYS), now);

  await withRider(ctx, payload.riderId, async ({ tx, riderId }) => {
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

/** Oldest first, so that the newest rides are measured against true records. */
export const importHistorySlice = showingWaits(async (link, payload) => {
  const { ctx, connection } = link;
  const slice = await ctx.db
    .select()
    .from(deliveries)
    .where(deliveriesOf(connection, isHistory, isPending))
    .orderBy(deliveries.failures, deliveries.startAt)
    .limit(SLICE_RIDES);

  for (const delivery of slice) {
    const fetched = await fetchDelivery(link, delivery);
    await withRider(ctx, payload.riderId, (scope) =>
      storeDelivery(scope, link, delivery.externalId, fetched),
    );
    await updateConnection(ctx.db, connection, { historyStatus: 'running' });
  }
  await changeRider(ctx, payload.riderId, async (scope) => {
    if (slice.length === SLICE_RIDES) await enqueue(scope.tx, IMPORT_HISTORY, payload);
    else await updateConnection(scope.tx, connection, { historyStatus: 'done', lastSyncAt: scope.now });
  });
});
