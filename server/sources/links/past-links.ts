// A ride that was deleted at the source while unlinked can only be told from another athlete's ride by remembering
// which rides each athlete had.
import { and, eq, not, type SQL } from 'drizzle-orm';

import type { Transaction } from '@/server/db/database';
import { insertRows } from '@/server/db/insert-rows';
import {
  type ConnectionRow,
  connections,
  deliveries,
  type LinkKey,
  pastDeliveries,
} from '@/server/db/schema/sources';

import { isNotStored, noteDeliveries } from '../sync/deliveries';

export async function deleteConnections(tx: Transaction, which: SQL | undefined): Promise<ConnectionRow[]> {
  const { userId, provider, externalAthleteId } = connections;
  const stored = await tx
    .select({
      userId,
      provider,
      externalAthleteId,
      externalId: deliveries.externalId,
      startAt: deliveries.startAt,
    })
    .from(connections)
    .innerJoin(deliveries, eq(deliveries.connectionId, connections.id))
    .where(and(which, not(isNotStored)));
  await insertRows(tx, pastDeliveries, stored);
  return tx.delete(connections).where(which).returning();
}

function pastDeliveriesOf({ userId, provider }: LinkKey): SQL | undefined {
  return and(eq(pastDeliveries.userId, userId), eq(pastDeliveries.provider, provider));
}

export async function restoreDeliveries(tx: Transaction, connection: ConnectionRow): Promise<void> {
  const { userId, externalId, startAt, externalAthleteId } = pastDeliveries;
  const past = await tx
    .delete(pastDeliveries)
    .where(and(pastDeliveriesOf(connection), eq(externalAthleteId, connection.externalAthleteId)))
    .returning({ userId, externalId, startAt });
  await noteDeliveries(
    tx,
    past.map((ride) => ({ ...ride, connectionId: connection.id, isHistory: false, outcome: 'added' })),
  );
}

export async function forgetDeliveries(tx: Transaction, link: LinkKey): Promise<void> {
  await tx.delete(pastDeliveries).where(pastDeliveriesOf(link));
}
