import { eq, sql } from 'drizzle-orm';

import type { Access } from '@/contract/route';
import type { Subscription } from '@/contract/subscription';
import { type LocalDate, localDateAt } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { oncePerDatabase } from '../db/database';
import { sessions } from '../db/schema/auth';
import { profiles, subscriptions } from '../db/schema/riders';
import { ApiError, signedOut } from '../http/api-error';
import { subscriptionAt } from '../subscription/subscription-state';
import { hashSecret } from './secrets';

/** Whoever the bearer token belongs to. */
export interface Caller {
  id: string;
  deviceId: string;
}

export interface OnboardedCaller extends Caller {
  today: LocalDate;
  subscription: Subscription;
}

const sessionLookup = oncePerDatabase((db) =>
  db
    .select({
      id: sessions.userId,
      deviceId: sessions.deviceId,
      timeZone: profiles.timeZone,
      trialEndsAt: subscriptions.trialEndsAt,
      renewsAt: subscriptions.renewsAt,
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.userId, sessions.userId))
    .leftJoin(subscriptions, eq(subscriptions.userId, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder('tokenHash')))
    .prepare('session_lookup'),
);

export async function admitCaller(
  ctx: ServerContext,
  authorization: string | undefined,
  access: Access,
): Promise<Caller | OnboardedCaller> {
  const token = /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  const [session] = token ? await sessionLookup(ctx.db).execute({ tokenHash: hashSecret(token) }) : [];
  if (!session) throw signedOut();

  const { id, deviceId, timeZone, trialEndsAt, renewsAt } = session;
  if (access === 'account') return { id, deviceId };
  if (!timeZone || !trialEndsAt)
    throw new ApiError('onboarding_required', 'Finish setting up your profile first.');

  const now = ctx.clock.now();
  const subscription = subscriptionAt(now, { trialEndsAt, renewsAt });
  if (access === 'subscriber' && subscription.state === 'expired') {
    throw new ApiError(
      'subscription_required',
      `Your ${renewsAt ? 'subscription' : 'trial'} has ended. Subscribe to carry on.`,
    );
  }
  return { id, deviceId, today: localDateAt(now, timeZone), subscription };
}
