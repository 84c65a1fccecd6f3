import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { cleanLabel } from '@/domain/ride/label';
import type { Queryable } from '@/server/db/database';
import { type ConnectionRow, deliveries } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';

import { FETCH_RIDE, IMPORT_HISTORY, linkPayload } from '../job-kinds';
import type { SourceRide } from '../ride-source';

type NewDelivery = typeof deliveries.$inferInsert;

export const isPending = eq(deliveries.outcome, 'pending');
export const isNotStored = inArray(deliveries.outcome, ['pending', 'refused']);

export function deliveriesOf({ id }: ConnectionRow, ...conditions: SQL[]): SQL | undefined {
  return and(eq(deliveries.connectionId, id), ...conditions);
}

export function deliveryOf(
  connection: ConnectionRow,
  externalId: string,
  ...conditions: SQL[]
): SQL | undefined {
  return deliveriesOf(connection, eq(deliveries.externalId, externalId), ...conditions);
}

export function newDelivery({ id, userId }: ConnectionRow, ride: SourceRide, now: Date): NewDelivery {
  return {
    ...ride,
    userId,
    connectionId: id,
    name: cleanLabel(ride.name ?? null),
    startAt: ride.startAt ?? now,
    isHistory: false,
  };
}

/** A delivery that is already noted starts again only where `mayRestart` holds of it. */
export async function noteDeliveries(
  db: Queryable,
  noted: NewDelivery[],
  mayRestart: SQL = isNotStored,
): Promise<void> {
  // A ride uploaded during a listing shifts the pages, so that another appears twice.
  const distinct = uniqBy(noted, ({ externalId }) => externalId);
  if (distinct.length === 0) return;
  await db
    .insert(deliveries)
    .values(distinct)
    .onConflictDoUpdate({
      target: [deliveries.connectionId, deliveries.externalId],
      set: {
        summary: sql`excluded.summary`,
        outcome: sql`excluded.outcome`,
        isHistory: sql`excluded.is_history or ${deliveries.isHistory}`,
        reason: null,
      },
      setWhere: mayRestart,
    });
}

export function queueDelivery(
  db: Queryable,
  connection: ConnectionRow,
  { externalId, isHistory }: Pick<NewDelivery, 'externalId' | 'isHistory'>,
): Promise<void> {
  const payload = linkPayload(connection);
  return isHistory
    ? enqueue(db, IMPORT_HISTORY, payload)
    : enqueue(db, FETCH_RIDE, { ...payload, externalId });
}

export async function queueAwaitedRides(db: Queryable, connection: ConnectionRow): Promise<void> {
  const { externalId, isHistory } = deliveries;
  const awaited = await db
    .select({ externalId, isHistory })
    .from(deliveries)
    .where(deliveriesOf(connection, isPending));
  for (const delivery of awaited) await queueDelivery(db, connection, delivery);
}
