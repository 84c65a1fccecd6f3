import { eq } from 'drizzle-orm';

import { CODE_REQUESTS, forgetTries, SIGN_IN_TRIES } from '../auth/throttle';
import type { ServerContext } from '../context';
import type { Transaction } from '../db/database';
import { profiles } from '../db/schema/riders';
import { users } from '../db/schema/users';
import { removeRiderJobs } from '../jobs/job';
import { withRider } from '../riders/rider-scope';
import { revokeLinks } from '../sources/revoke-links';

async function deleteRows(tx: Transaction, riderId: string): Promise<{ email: string }[]> {
  const deleted = await tx.delete(users).where(eq(users.id, riderId)).returning();
  await removeRiderJobs(tx, riderId);
  return deleted;
}

export async function deleteAccount(ctx: ServerContext, riderId: string): Promise<void> {
  await revokeLinks(ctx, riderId);
  // The lock waits for work in hand, which could otherwise deadlock with the cascade or queue a job after the sweep.
  const [user] = (await ctx.db.$count(profiles, eq(profiles.userId, riderId)))
    ? await withRider(ctx, riderId, ({ tx }) => deleteRows(tx, riderId))
    : await ctx.db.transaction((tx) => deleteRows(tx, riderId));
  if (user) await forgetTries(ctx, [SIGN_IN_TRIES, CODE_REQUESTS], user.email);
}
