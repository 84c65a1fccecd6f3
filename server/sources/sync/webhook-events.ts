import { and, eq, sql } from 'drizzle-orm';

import { cleanLabel } from '@/domain/ride/label';
import type { ServerContext } from '@/server/context';
import type { Transaction } from '@/server/db/database';
import { type ConnectionRow, connections, deliveries } from '@/server/db/schema/sources';
import { users } from '@/server/db/schema/users';
import { enqueue } from '@/server/jobs/job';

import { CHECK_ACCESS, CONFIRM_DELETION, linkPayload, RENAME_RIDE, REPLACE_RIDE } from '../job-kinds';
import type { RideSource, SourceEvent, SourceRide } from '../ride-source';
import { deliveryOf, newDelivery, noteDeliveries, queueDelivery } from './deliveries';

interface Arrival {
  tx: Transaction;
  now: Date;
  source: RideSource;
  connection: ConnectionRow;
}

async function saveRide({ tx, now, source, connection }: Arrival, ride: SourceRide): Promise<void> {
  const delivery = newDelivery(connection, ride, now);
  const { historyStartedAt } = connection;
  const isHistory =
    source.history === 'pushed' && historyStartedAt !== null && delivery.startAt < historyStartedAt;
  await noteDeliveries(tx, [{ ...delivery, isHistory }]);
  await queueDelivery(tx, connection, { ...delivery, isHistory });
}

async function saveEvent(arrival: Arrival, event: SourceEvent): Promise<void> {
  const { tx, connection } = arrival;
  if (event.kind === 'ride') return saveRide(arrival, event.ride);
  if (event.kind === 'access_changed') return enqueue(tx, CHECK_ACCESS, linkPayload(connection));

  const { kind, externalId } = event;
  if (kind === 'renamed')
    await tx
      .update(deliveries)
      .set({ name: cleanLabel(event.name) })
      .where(deliveryOf(connection, externalId));
  const job = { renamed: RENAME_RIDE, retyped: REPLACE_RIDE, deleted: CONFIRM_DELETION }[kind];
  return enqueue(tx, job, { ...linkPayload(connection), externalId });
}

/** Turns events into jobs without waiting for any rider's lock. Those of unknown athletes leave no trace. */
export async function saveEvents(
  ctx: ServerContext,
  source: RideSource,
  events: SourceEvent[],
): Promise<void> {
  const athleteIds = sql.param(events.map((event) => event.athleteId));
  await ctx.db.transaction(async (tx) => {
    const linked = await tx
      .select({ connection: connections })
      .from(users)
      .innerJoin(connections, eq(connections.userId, users.id))
      .where(
        and(
          eq(connections.provider, source.provider),
          sql`${connections.externalAthleteId} = any(${athleteIds})`,
        ),
      )
      // Holds off an account's deletion, which then sweeps up these jobs too.
      .for('key share');
    const byAthlete = new Map(linked.map(({ connection }) => [connection.externalAthleteId, connection]));

    for (const event of events) {
      const connection = byAthlete.get(event.athleteId);
      if (connection) await saveEvent({ tx, now: ctx.clock.now(), source, connection }, event);
    }
  });
}
