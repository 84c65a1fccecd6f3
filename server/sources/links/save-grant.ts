import { and, eq, ne } from 'drizzle-orm';

import { connections } from '@/server/db/schema/sources';
import { lockRider, type RiderScope } from '@/server/riders/rider-scope';

import { queueCalendarSync } from '../queue-calendar-sync';
import type { Grant, RideSource } from '../ride-source';
import { queueAwaitedRides } from '../sync/deliveries';
import { startHistory } from '../sync/history';
import { closeGap } from '../sync/missed-rides';
import { connectionOf } from './connection-list';
import { updateConnection } from './link';
import { deleteConnections, restoreDeliveries } from './past-links';
import { sealTokens } from './token-seal';

export async function saveGrant(
  scope: RiderScope,
  source: RideSource,
  grant: Grant,
): Promise<'linked' | 'taken'> {
  const { ctx, tx, riderId, now } = scope;
  const { provider } = source;
  const tokens = sealTokens(ctx, grant.tokens);

  const isAthlete = and(
    eq(connections.provider, provider),
    eq(connections.externalAthleteId, grant.athleteId),
  );
  const [other] = await tx
    .select()
    .from(connections)
    .where(and(isAthlete, ne(connections.userId, riderId)));
  if (other?.status === 'linked') {
    // Issuing these may have ended the athlete's earlier tokens.
    await updateConnection(tx, other, tokens);
    return 'taken';
  }
  if (other) {
    // Their Today stops asking them to reconnect. If their lock is held, their revision is going up anyway.
    await lockRider(ctx, tx, other.userId);
    await closeGap(scope, other);
    await deleteConnections(tx, eq(connections.id, other.id));
  }
  await deleteConnections(
    tx,
    and(connectionOf(riderId, provider), ne(connections.externalAthleteId, grant.athleteId)),
  );

  const linked = {
    ...tokens,
    status: 'linked',
    mayWriteWorkouts: grant.mayWriteWorkouts,
    catchUpQueuedAt: now,
  } as const;
  const [connection] = await tx
    .insert(connections)
    .values({ userId: riderId, provider, externalAthleteId: grant.athleteId, ...linked })
    .onConflictDoUpdate({ target: [connections.userId, connections.provider], set: linked })
    .returning();

  await restoreDeliveries(tx, connection);
  await closeGap(scope, connection, grant.resentDays);
  if (source.history !== 'none') await startHistory(scope, connection);
  await queueAwaitedRides(tx, connection);
  await queueCalendarSync(scope);
  return 'linked';
}
