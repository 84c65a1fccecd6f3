import { setTimeout as sleep } from 'node:timers/promises';

import { eq, getTableColumns, sql } from 'drizzle-orm';
import { isUndefined, omit, omitBy, random } from 'es-toolkit';

import { type LocalDate, localDateAt } from '@/domain/calendar';
import type { Cause } from '@/domain/plan/changes';

import type { ServerContext } from '../context';
import { oncePerConnection, type Transaction } from '../db/database';
import { placeholdersFor } from '../db/placeholders';
import { type ProfileRow, profiles } from '../db/schema/riders';
import { signedOut } from '../http/api-error';
import { RiderBusy, takeTurns } from './turns';

/**
 * One transaction that holds one rider's lock. Every change to rides or plans happens inside one, so they apply
 * one at a time across all processes. Use only `tx` in it, and call no outside service.
 */
export interface RiderScope {
  ctx: ServerContext;
  tx: Transaction;
  riderId: string;
  profile: ProfileRow;
  /** As it was when the lock was taken. */
  profileBefore: ProfileRow;
  now: Date;
  today: LocalDate;
  /** Days up to today whose workouts have changed, and whose rides must be matched again. */
  workoutDates: LocalDate[];
  /** What has happened in this transaction, for the plan's list of changes to name. */
  causes: Cause[];
}

/** The wait between tries for a lock that another process holds. It varies, so as not to fall into step with the holder. */
const RETRY_MS = { min: 5, max: 30 };

const inTurn = takeTurns(1);

const lockStatement = oncePerConnection((db) => {
  const { userId, revision } = profiles;
  const ifFree = db
    .select({ userId })
    .from(profiles)
    .where(eq(userId, sql.placeholder('riderId')))
    .for('no key update', { skipLocked: true });
  return db
    .update(profiles)
    .set({ revision: sql`${revision} + 1` })
    .where(eq(userId, ifFree))
    .returning()
    .prepare('lock_rider');
});

/** Takes the lock and raises the rider's revision. Null, at once, if there is no such rider or the lock is held. */
export async function lockRider(
  ctx: ServerContext,
  tx: Transaction,
  riderId: string,
): Promise<RiderScope | null> {
  const [profile] = await lockStatement(tx).execute({ riderId });
  if (!profile) return null;
  const now = ctx.clock.now();
  const today = localDateAt(now, profile.timeZone);
  return { ctx, tx, riderId, profile, profileBefore: profile, now, today, workoutDates: [], causes: [] };
}

/**
 * Waits for the lock without holding a connection, so a rider with much to do keeps only themselves waiting. After
 * too long it throws `RiderBusy`. If the account has just been deleted, a request answers 401 and a job ends quietly.
 */
export function withRider<Result>(
  ctx: ServerContext,
  riderId: string,
  work: (scope: RiderScope) => Promise<Result>,
): Promise<Result> {
  async function workIfFree(tx: Transaction): Promise<{ result: Result } | null> {
    const scope = await lockRider(ctx, tx, riderId);
    if (scope) return { result: await work(scope) };
    if ((await tx.$count(profiles, eq(profiles.userId, riderId))) === 0) throw signedOut();
    return null;
  }

  return inTurn(riderId, async (deadline) => {
    for (;;) {
      const done = await ctx.db.transaction(workIfFree);
      if (done) return done.result;
      await sleep(random(RETRY_MS.min, RETRY_MS.max));
      if (performance.now() > deadline) throw new RiderBusy();
    }
  });
}

/** The one way that a rider's training changes: lock, write the fact, recompute once. */
export function changeRider<Result>(
  ctx: ServerContext,
  riderId: string,
  write: (scope: RiderScope) => Promise<Result>,
): Promise<Result> {
  return withRider(ctx, riderId, async (scope) => {
    const result = await write(scope);
    await ctx.recompute(scope);
    return result;
  });
}

const saveProfile = oncePerConnection((db) =>
  db
    .update(profiles)
    .set(placeholdersFor(omit(getTableColumns(profiles), ['userId'])))
    .where(eq(profiles.userId, sql.placeholder('userId')))
    .returning()
    .prepare('save_profile'),
);

export async function updateProfile(scope: RiderScope, change: Partial<ProfileRow>): Promise<void> {
  const [profile] = await saveProfile(scope.tx).execute({ ...scope.profile, ...omitBy(change, isUndefined) });
  scope.profile = profile;
  scope.today = localDateAt(scope.now, profile.timeZone);
}
