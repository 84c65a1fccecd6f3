import { eq } from 'drizzle-orm';

import { forgetAllTries } from '../auth/throttle';
import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';
import { profiles } from '../db/schema/riders';
import { connections } from '../db/schema/sources';
import { users } from '../db/schema/users';
import { removeRiderJobs } from '../jobs/job';
import { withRider } from '../riders/rider-scope';
import { revokeAtSources } from '../sources/revoke-links';

export async function deleteAccount(ctx: ServerContext, riderId: string): Promise<void> {
  const deleteUser = (db: Queryable): Promise<{ email: string }[]> =>
    db.delete(users).where(eq(users.id, riderId)).returning();
  const hasProfile = await ctx.db.$count(profiles, eq(profiles.userId, riderId));
  // The lock waits for work in hand, which could otherwise deadlock with the cascade.
  const [links, [user]] = hasProfile
    ? await withRider(ctx, riderId, async ({ tx }) => {
        // The user before their links, which is the order in which a webhook locks them.
        await tx.select().from(users).where(eq(users.id, riderId)).for('update');
        const unlinked = await tx.delete(connections).where(eq(connections.userId, riderId)).returning();
        return [unlinked, await deleteUser(tx)] as const;
      })
    : [[], await deleteUser(ctx.db)];

  await removeRiderJobs(ctx.db, riderId);
  for (const subject of user ? [user.email, riderId] : []) await forgetAllTries(ctx, subject);
  await revokeAtSources(ctx, links);
}
