import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, isNull, lt, not, or, type SQL, sql } from 'drizzle-orm';

import { RESET_CODE_DIGITS } from '@/contract/auth';

import type { ServerContext } from '../context';
import { resetCodes } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { ApiError } from '../http/api-error';
import { enqueue, type JobKind, PRIORITY } from '../jobs/job';
import { type Credentials, hashPassword } from './passwords';
import { keyedHash, newSecret } from './secrets';
import { type IssuedSession, signInDevice, signOutEverywhere } from './sessions';
import { type Allowance, forgetAllTries, spendTry } from './throttle';

/** A code that the operator passes on by hand takes longer to arrive. */
const CODE_MINUTES = { mailed: 10, issued: 24 * 60 };
const CODE_TRIES = 5;
const CODE_REQUESTS: Allowance = { name: 'reset-code', tries: 5, perSec: 3600 };

interface ResetCode {
  code: string;
  expiresAt: Date;
}

export const SEND_RESET_CODE: JobKind<{ riderId: string }> = {
  name: 'send-reset-code',
  lane: 'messages',
  priority: PRIORITY.riderIsWaiting,
  maxAttempts: 6,
  key: ({ riderId }) => riderId,
};

/** Answers alike whether or not the address has an account. A job sends the mail, so its time tells nothing either. */
export async function requestResetCode(ctx: ServerContext, email: string): Promise<void> {
  if (!ctx.mailer)
    throw new ApiError('not_offered', "This server can't send email. Ask whoever runs it for help.");
  await spendTry(ctx, CODE_REQUESTS, email);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  if (user) await enqueue(ctx.db, SEND_RESET_CODE, { riderId: user.id });
}

function isUsable({ clock }: ServerContext): SQL {
  return sql`(${lt(resetCodes.tries, CODE_TRIES)} and ${gt(resetCodes.expiresAt, clock.now())})`;
}

function codeFrom({ settings }: ServerContext, seed: string): string {
  const random = Buffer.from(keyedHash(settings, seed), 'base64url').readUIntBE(0, 6);
  return String(random % 10 ** RESET_CODE_DIGITS).padStart(RESET_CODE_DIGITS, '0');
}

/** While a code can be used, asking again gives the same one more time, so whichever message the rider opens is right. */
async function currentCode(ctx: ServerContext, riderId: string, minutes: number): Promise<ResetCode> {
  const seed = newSecret();
  const expiresAt = addMinutes(ctx.clock.now(), minutes);
  await ctx.db
    .delete(resetCodes)
    .where(and(eq(resetCodes.userId, riderId), or(not(isUsable(ctx)), isNull(resetCodes.seed))));
  const [current] = await ctx.db
    .insert(resetCodes)
    .values({
      userId: riderId,
      seed,
      codeHash: keyedHash(ctx.settings, codeFrom(ctx, seed)),
      expiresAt,
      tries: 0,
    })
    .onConflictDoUpdate({
      target: resetCodes.userId,
      set: { expiresAt: sql`greatest(${resetCodes.expiresAt}, excluded.expires_at)` },
    })
    .returning();
  return { code: codeFrom(ctx, current.seed ?? seed), expiresAt: current.expiresAt };
}

/** For the operator of a server that sends no mail. Null if the address has no account. */
export async function issueResetCode(ctx: ServerContext, email: string): Promise<ResetCode | null> {
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  return user ? currentCode(ctx, user.id, CODE_MINUTES.issued) : null;
}

/** The code is made here, so that it never sits in the queue. */
export async function sendResetCode(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, riderId));
  if (!user) return;

  const { code } = await currentCode(ctx, riderId, CODE_MINUTES.mailed);
  await ctx.mailer?.send({
    to: user.email,
    subject: 'Your Pacewright code',
    text: `Enter ${code} in Pacewright to choose a new password. It works once, for ${CODE_MINUTES.mailed} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
  });
}

export async function resetPassword(
  ctx: ServerContext,
  { email, password, code }: Credentials & { code: string },
): Promise<IssuedSession> {
  const wrongCode = new ApiError(
    'wrong_code',
    'That code is wrong or has expired. Check it, or ask for a new one.',
  );
  const codeHash = keyedHash(ctx.settings, code);
  // Outside the transaction below, so that a refusal doesn't roll the count back.
  const [tried] = await ctx.db
    .update(resetCodes)
    .set({ tries: sql`${resetCodes.tries} + 1` })
    .from(users)
    .where(and(eq(users.id, resetCodes.userId), eq(users.email, email), isUsable(ctx)))
    .returning({ riderId: resetCodes.userId, codeHash: resetCodes.codeHash });
  if (tried?.codeHash !== codeHash) throw wrongCode;

  const { riderId } = tried;
  const passwordHash = await hashPassword(password);
  await forgetAllTries(ctx, email);
  return ctx.db.transaction(async (tx) => {
    const spent = await tx
      .delete(resetCodes)
      .where(and(eq(resetCodes.userId, riderId), eq(resetCodes.codeHash, codeHash)));
    if (!spent.rowCount) throw wrongCode;
    await tx.update(users).set({ passwordHash }).where(eq(users.id, riderId));
    await signOutEverywhere(tx, riderId);
    return signInDevice(tx, riderId);
  });
}
