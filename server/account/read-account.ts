import { eq, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { type Account, profileSchema } from '@/contract/account';
import { localDateAt } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { oncePerDatabase } from '../db/database';
import { profiles, subscriptions } from '../db/schema/riders';
import { users } from '../db/schema/users';
import { signedOut } from '../http/api-error';
import { goalOf } from '../plans/goals';
import { availabilityOf } from '../riders/availability';
import { subscriptionAt } from '../subscription/subscription-state';
import { readEstimatedKinds } from '../thresholds/first-thresholds';

const SHOWN_COLUMNS = pick(profiles, profileSchema.keyof().options);

const accountStatement = oncePerDatabase((db) => {
  const riderId = sql.placeholder('riderId');
  return db
    .select({
      email: users.email,
      profile: SHOWN_COLUMNS,
      terms: subscriptions,
      availability: availabilityOf(riderId),
      goal: goalOf(riderId),
    })
    .from(users)
    .leftJoin(profiles, eq(profiles.userId, users.id))
    .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
    .where(eq(users.id, riderId))
    .prepare('account');
});

export async function readAccount({ db, clock }: ServerContext, riderId: string): Promise<Account> {
  const [[account], estimated] = await Promise.all([
    accountStatement(db).execute({ riderId }),
    readEstimatedKinds(db, riderId),
  ]);
  if (!account) throw signedOut();

  const { email, profile, terms, availability, goal } = account;
  const now = clock.now();
  const today = localDateAt(now, profile?.timeZone ?? 'UTC');
  return {
    id: riderId,
    email,
    today,
    now: now.toISOString(),
    profile,
    estimated,
    availability,
    goal,
    subscription: terms && subscriptionAt(now, terms),
  };
}
