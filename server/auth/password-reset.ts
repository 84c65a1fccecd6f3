import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import { RESET_CODE_DIGITS } from '@/contract/auth';

import type { ServerContext } from '../context';
import { resetCodes } from '../db/schema/auth';
import { users } from '../db/schema/users';
import { ApiError } from '../http/api-error';
import { enqueue, type JobKind, PRIORITY } from '../jobs/job';
import { type Credentials, hashPassword } from './passwords';
import { keyedHash } from './secrets';
import { type IssuedSession, signInDevice, signOutEverywhere } from './sessions';
import { CODE_REQUESTS, forgetTries, SIGN_IN_TRIES, spendTry } from './throttle';

const CODE_MINUTES = 10;
const CODE_TRIES = 5;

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

/** The code is made here, so that it never sits in the queue. */
export async function sendResetCode(ctx: ServerContext, { riderId }: { riderId: string }): Promise<void> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, riderId));
  if (!user) return;

  const code = String(randomInt(10 ** RESET_CODE_DIGITS)).padStart(RESET_CODE_DIGITS, '0');
  const fresh = {
    codeHash: keyedHash(ctx.settings, code),
    expiresAt: addMinutes(ctx.clock.now(), CODE_MINUTES),
    tries: 0,
  };
  await ctx.db
    .insert(resetCodes)
    .values({ userId: riderId, ...fresh })
    .onConflictDoUpdate({ target: resetCodes.userId, set: fresh });
  await ctx.mailer?.send({
    to: user.email,
    subject: 'Your Pacewright code',
    text: `Enter ${code} in Pacewright to choose a new password. It works once, for ${CODE_MINUTES} minutes.\n\nIf you didn't ask for it, you can ignore this email.`,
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
    .where(
      and(
        eq(users.id, resetCodes.userId),
        eq(users.email, email),
        lt(resetCodes.tries, CODE_TRIES),
        gt(resetCodes.expiresAt, ctx.clock.now()),
      ),
    )
    .returning({ riderId: resetCodes.userId, codeHash: resetCodes.codeHash });
  if (tried?.codeHash !== codeHash) throw wrongCode;

  const { riderId } = tried;
  const passwordHash = await hashPassword(password);
  await forgetTries(ctx, [SIGN_IN_TRIES], email);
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
