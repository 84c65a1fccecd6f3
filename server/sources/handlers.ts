import type { connectionRoutes } from '@/contract/connections';
import type { SourceProvider } from '@/domain/ride/recording';

import type { ServerContext } from '../context';
import { type ConnectionRow, connections } from '../db/schema/sources';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { enqueue } from '../jobs/job';
import { changeRider, type RiderScope, withRider } from '../riders/rider-scope';
import { removeCopies } from '../rides/removal';
import { linkPayload, SYNC_CALENDAR } from './job-kinds';
import { connectionOf, listConnections } from './links/connection-list';
import { beginConsent, redeemTicket } from './links/consent';
import { updateConnection } from './links/link';
import { deleteConnections, forgetDeliveries } from './links/past-links';
import { revokeAtSources } from './revoke-links';
import type { RideSource } from './ride-source';
import { startHistory } from './sync/history';
import { closeGap, dismissMissedRides } from './sync/missed-rides';

function offeredSource({ sources }: ServerContext, provider: SourceProvider): RideSource {
  const source = sources[provider];
  if (!source) throw new ApiError('not_offered', "This server doesn't offer that source.");
  return source;
}

async function workingConnection(
  { tx, riderId }: RiderScope,
  provider: SourceProvider,
): Promise<ConnectionRow> {
  const [connection] = await tx.select().from(connections).where(connectionOf(riderId, provider));
  if (connection?.status !== 'linked') throw new ApiError('no_longer_applies', 'Connect this source first.');
  return connection;
}

export const connectionHandlers: Handlers<typeof connectionRoutes> = {
  getConnections: async ({ ctx, rider }) => ({ connections: await listConnections(ctx, rider.id) }),

  async startLink({ ctx, rider, params, body }) {
    return { url: await beginConsent(ctx, offeredSource(ctx, params.provider), rider.id, body.returnUrl) };
  },

  async finishLink({ ctx, rider, params, body }) {
    return { result: await redeemTicket(ctx, offeredSource(ctx, params.provider), rider.id, body.ticket) };
  },

  async importHistory({ ctx, rider, params: { provider } }) {
    if (offeredSource(ctx, provider).history === 'none') {
      throw new ApiError(
        'not_offered',
        'This source shares only new rides. For older ones, import its export archive.',
      );
    }
    await withRider(ctx, rider.id, async (scope) =>
      startHistory(scope, await workingConnection(scope, provider)),
    );
  },

  async sendWorkouts({ ctx, rider, params: { provider }, body: { sendsWorkouts } }) {
    if (!offeredSource(ctx, provider).calendar)
      throw new ApiError('not_offered', "This source doesn't take workouts.");
    await withRider(ctx, rider.id, async (scope) => {
      const connection = await workingConnection(scope, provider);
      if (sendsWorkouts && !connection.mayWriteWorkouts) {
        throw new ApiError(
          'not_offered',
          "Workouts weren't allowed for this link. Unlink, connect again and allow them.",
        );
      }
      await updateConnection(scope.tx, connection, { sendsWorkouts });
      await enqueue(scope.tx, SYNC_CALENDAR, linkPayload(connection));
    });
  },

  dismissMissedRides: ({ ctx, rider, params: { provider } }) =>
    withRider(ctx, rider.id, ({ tx }) => dismissMissedRides(tx, { userId: rider.id, provider })),

  async unlink({ ctx, rider, params: { provider }, query }) {
    const link = { userId: rider.id, provider };
    const unlinked = await changeRider(ctx, rider.id, async (scope) => {
      const deleted = await deleteConnections(scope.tx, connectionOf(rider.id, provider));
      await closeGap(scope, link);
      await dismissMissedRides(scope.tx, link);
      if (query.rides === 'remove') {
        await removeCopies(scope, provider);
        await forgetDeliveries(scope.tx, link);
      }
      return deleted;
    });
    await revokeAtSources(ctx, unlinked);
  },
};
