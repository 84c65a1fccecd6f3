import { eq } from 'drizzle-orm';

import { type LocalDate, localDateAt } from '@/domain/calendar';

import type { ServerContext } from '../context';
import type { Transaction } from '../db/database';
import { type ProfileRow, profiles } from '../db/schema/riders';
import { signedOut } from '../http/api-error';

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
}

export async function lockRider(
  ctx: ServerContext,
  tx: Transaction,
  riderId: string,
): Promise<RiderScope | null> {
  const [profile] = await tx.select().from(profiles).where(eq(profiles.userId, riderId)).for('update');
  if (!profile) return null;
  const now = ctx.clock.now();
  const today = localDateAt(now, profile.timeZone);
  return { ctx, tx, riderId, profile, profileBefore: profile, now, today, workoutDates: [] };
}

/** If the account has just been deleted, a request answers 401 and a job ends quietly. */
export function withRider<Result>(
  ctx: ServerContext,
  riderId: string,
  work: (scope: RiderScope) => Promise<Result>,
): Promise<Result> {
  return ctx.db.transaction(async (tx) => {
    const scope = await lockRider(ctx, tx, riderId);
    if (!scope) throw signedOut();
    return work(scope);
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

export async function updateProfile(scope: RiderScope, change: Partial<ProfileRow>): Promise<void> {
  const [profile] = await scope.tx
    .update(profiles)
    .set({ ...scope.profile, ...change })
    .where(eq(profiles.userId, scope.riderId))
    .returning();
  scope.profile = profile;
  scope.today = localDateAt(scope.now, profile.timeZone);
}
