import { eq } from 'drizzle-orm';

import { CODE_REQUESTS, forgetTries, SIGN_IN_TRIES } from '../auth/throttle';
import type { ServerContext } from '../context';
import { users } from '../db/schema/users';
import { removeRiderJobs } from '../jobs/job';
import { lockRider } from '../riders/rider-scope';
import { revokeLinks } from '../sources/revoke-links';

export async function deleteAccount(ctx: ServerContext, riderId: string): Promise<void> {
  await revokeLinks(ctx, riderId);
  const [user] = await ctx.db.transaction(async (tx) => {
    // Waits for work in hand, which could otherwise deadlock with the cascade or queue a job after the sweep.
    await lockRider(ctx, tx, riderId);
    const deleted = await tx.delete(users).where(eq(users.id, riderId)).returning();
    await removeRiderJobs(tx, riderId);
    return deleted;
  });
  if (user) await forgetTries(ctx, [SIGN_IN_TRIES, CODE_REQUESTS], user.email);
}
