import { eq } from 'drizzle-orm';

import { users } from '@/server/db/schema/users';

import { linkAthlete, type SourceTools } from '../sources/link-athlete';
import { STAND_IN_KEYS } from '../sources/site';
import { DEMO_LOGIN } from './demo-login';
import { liveDemoSeason } from './demo-season';

/** Does nothing when the demo rider is already there. */
export async function seedDemoRider({ ctx: live, sources }: SourceTools): Promise<void> {
  if (await live.db.$count(users, eq(users.email, DEMO_LOGIN.email))) return;

  // In one transaction, the worker can't run the season's jobs by today's clock, and a crash leaves no half rider.
  await live.db.transaction(async (tx) => {
    const ctx = { ...live, db: Object.assign(tx, { $client: live.db.$client }), model: null };
    const { riderId, rides } = await liveDemoSeason(ctx);
    const usesStandIn = ctx.sources.strava?.webhookSecret === STAND_IN_KEYS.webhookSecret;
    if (usesStandIn) await linkAthlete({ ctx, sources }, riderId, 'strava', rides);
  });
}
