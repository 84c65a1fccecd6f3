import { eq } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import { type Account, profileSchema } from '@/contract/account';
import { localDateAt } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { profiles, subscriptions } from '../db/schema/riders';
import { users } from '../db/schema/users';
import { signedOut } from '../http/api-error';
import { readGoal } from '../plans/goals';
import { readAvailability } from '../riders/availability';
import { subscriptionAt } from '../subscription/subscription-state';
import { readEstimatedKinds } from '../thresholds/first-thresholds';

const SHOWN_COLUMNS = pick(profiles, profileSchema.keyof().options);

export async function readAccount({ db, clock }: ServerContext, riderId: string): Promise<Account> {
  const [[account], availability, goal, estimated] = await Promise.all([
    db
      .select({
        email: users.email,
        profile: SHOWN_COLUMNS,
        terms: subscriptions,
      })
      .from(users)
      .leftJoin(profiles, eq(profiles.userId, users.id))
      .leftJoin(subscriptions, eq(subscriptions.userId, users.id))
      .where(eq(users.id, riderId)),
    readAvailability(db, riderId),
    readGoal(db, riderId),
    readEstimatedKinds(db, riderId),
  ]);
  if (!account) throw signedOut();

  const { email, profile, terms } = account;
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
