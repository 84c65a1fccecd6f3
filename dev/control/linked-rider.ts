import { and, eq } from 'drizzle-orm';

import type { SourceProvider } from '@/domain/ride/recording';
import { type ProfileRow, profiles } from '@/server/db/schema/riders';
import { type ConnectionRow, connections } from '@/server/db/schema/sources';
import { users } from '@/server/db/schema/users';
import { ApiError, found } from '@/server/http/api-error';

import { linkAthlete, type SourceTools } from '../sources/link-athlete';

export interface LinkedRider {
  profile: ProfileRow;
  connection: ConnectionRow;
}

/** A rider with no working link is first given one, to Strava unless `provider` names another source. */
export async function linkedRider(
  tools: SourceTools,
  email: string,
  provider?: SourceProvider,
): Promise<LinkedRider> {
  const { db } = tools.ctx;
  const [rider] = await db
    .select({ profile: profiles })
    .from(profiles)
    .innerJoin(users, eq(users.id, profiles.userId))
    .where(eq(users.email, email));
  if (!rider) throw new ApiError('not_found', 'No rider with that address has finished onboarding.');

  const { profile } = rider;
  const isWorking = and(
    eq(connections.userId, profile.userId),
    eq(connections.status, 'linked'),
    provider && eq(connections.provider, provider),
  );
  if ((await db.$count(connections, isWorking)) === 0)
    await linkAthlete(tools, profile.userId, provider ?? 'strava');
  const [connection] = await db.select().from(connections).where(isWorking);
  return { profile, connection: found(connection, 'link') };
}
