import { setTimeout as sleep } from 'node:timers/promises';

import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { keyBy, noop } from 'es-toolkit';

import type { Access } from '@/contract/route';
import type { Subscription } from '@/contract/subscription';
import { type LocalDate, localDateAt } from '@/domain/calendar';

import type { ServerContext } from '../context';
import { promptly } from '../db/connection-fault';
import { oncePerDatabase } from '../db/database';
import { sessions } from '../db/schema/auth';
import { adaptations } from '../db/schema/plans';
import { profiles, subscriptions } from '../db/schema/riders';
import { ApiError, signedOut } from '../http/api-error';
import { subscriptionAt } from '../subscription/subscription-state';
import { hashSecret } from './secrets';
import { whySignedOut } from './sessions';

/** Whoever the bearer token belongs to. */
export interface Caller {
  id: string;
  deviceId: string;
}

export interface OnboardedCaller extends Caller {
  /** Unchanged for as long as nothing has taken the rider's lock. */
  revision: number;
  today: LocalDate;
  /** The day of their last replan. */
  plannedOn: LocalDate | null;
  subscription: Subscription;
}

const LONGEST_GATHERING_MS = 50;

/**
 * All that a poll with nothing new, or a refused request, costs the database. Requests gather while one statement is
 * out and share the next, so a flood of them takes one connection.
 */
const sessionLookup = oncePerDatabase((db) => {
  const statement = db
    .select({
      tokenHash: sessions.tokenHash,
      id: sessions.userId,
      deviceId: sessions.deviceId,
      timeZone: profiles.timeZone,
      revision: profiles.revision,
      plannedOn: adaptations.plannedOn,
      trialEndsAt: subscriptions.trialEndsAt,
      renewsAt: subscriptions.renewsAt,
      purchaseId: subscriptions.purchaseId,
    })
    .from(sessions)
    .leftJoin(profiles, eq(profiles.userId, sessions.userId))
    .leftJoin(subscriptions, eq(subscriptions.userId, sessions.userId))
    .leftJoin(adaptations, eq(adaptations.userId, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('hashes')}::text[])`)
    .prepare('session_lookup');
  let previous: Promise<unknown> = Promise.resolve();
  return new DataLoader(
    async (hashes: readonly string[]) => {
      const rows = promptly(statement.execute({ hashes }));
      previous = Promise.race([rows.catch(noop), sleep(LONGEST_GATHERING_MS)]);
      const found = keyBy(await rows, ({ tokenHash }) => tokenHash);
      return hashes.map((tokenHash) => found[tokenHash]);
    },
    { cache: false, batchScheduleFn: (send) => void previous.then(() => setImmediate(send)) },
  );
});

export async function admitCaller(
  ctx: ServerContext,
  authorization: string | undefined,
  access: Access,
): Promise<Caller | OnboardedCaller> {
  const token = /^bearer +(\S+)$/i.exec(authorization ?? '')?.[1];
  if (!token) throw signedOut();
  const session = await sessionLookup(ctx.pollDb).load(hashSecret(token));
  if (!session) throw await whySignedOut(ctx.db, token);

  const { id, deviceId, timeZone, revision, plannedOn, trialEndsAt } = session;
  if (access === 'account') return { id, deviceId };
  if (!timeZone || revision === null || !trialEndsAt)
    throw new ApiError('onboarding_required', 'Finish setting up your profile first.');

  const now = ctx.clock.now();
  const subscription = subscriptionAt(now, { ...session, trialEndsAt });
  if (access === 'subscriber' && subscription.state === 'expired')
    throw new ApiError('subscription_required', 'Your access has ended. Your plan and rides are saved.');
  return { id, deviceId, revision, today: localDateAt(now, timeZone), plannedOn, subscription };
}
