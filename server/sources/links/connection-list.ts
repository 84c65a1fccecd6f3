import { and, eq, type SQL } from 'drizzle-orm';

import type { Connection } from '@/contract/connections';
import { SOURCE_PROVIDERS, type SourceProvider } from '@/domain/ride/recording';
import type { ServerContext } from '@/server/context';
import type { Queryable } from '@/server/db/database';
import { type ConnectionRow, connections, deliveries, missedRides } from '@/server/db/schema/sources';

import { isStillMissed } from '../sync/missed-rides';

export function connectionOf(riderId: string, provider: SourceProvider): SQL | undefined {
  return and(eq(connections.userId, riderId), eq(connections.provider, provider));
}

async function historyOf(db: Queryable, connection?: ConnectionRow): Promise<Connection['history']> {
  if (!connection?.historyStatus) return null;
  const { name, outcome, reason } = deliveries;
  const found = await db
    .select({ name, outcome, reason })
    .from(deliveries)
    .where(and(eq(deliveries.connectionId, connection.id), deliveries.isHistory))
    .orderBy(deliveries.startAt);
  return {
    status: connection.historyStatus,
    found: found.length,
    added: found.filter((ride) => ride.outcome === 'added').length,
    duplicates: found.filter((ride) => ride.outcome === 'duplicate').length,
    refused: found.flatMap((ride) =>
      ride.reason ? { name: ride.name ?? 'Unnamed ride', reason: ride.reason } : [],
    ),
  };
}

export async function listConnections(
  { db, sources }: ServerContext,
  riderId: string,
): Promise<Connection[]> {
  const rows = await db.select().from(connections).where(eq(connections.userId, riderId));
  const missed = await db.select().from(missedRides).where(isStillMissed(riderId)).orderBy(missedRides.from);
  const offered = SOURCE_PROVIDERS.flatMap((provider) => sources[provider] ?? []);
  return Promise.all(
    offered.map(async ({ provider, history, calendar }): Promise<Connection> => {
      const connection = rows.find((row) => row.provider === provider);
      return {
        provider,
        status: connection?.status ?? 'unlinked',
        lastSyncAt: connection?.lastSyncAt?.toISOString() ?? null,
        givesHistory: history !== 'none',
        takesWorkouts: calendar !== undefined,
        sendsWorkouts: connection?.sendsWorkouts ?? false,
        history: await historyOf(db, connection),
        missed: missed
          .filter((row) => row.provider === provider)
          .map(({ externalId, name, from, to }) => ({
            kind: externalId ? 'ride' : 'gap',
            name,
            from: from.toISOString(),
            to: to?.toISOString() ?? null,
          })),
      };
    }),
  );
}
