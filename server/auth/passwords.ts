import { hash, verify } from '@node-rs/argon2';
import { and, eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { users } from '../db/schema/users';
import { ApiError } from '../http/api-error';
import { keyedHash } from './secrets';
import { type IssuedSession, signInDevice } from './sessions';
import { type Allowance, forgetTries, spendTry } from './throttle';

const GUESS_WINDOW_SEC = 15 * 60;
/** At one email from one address. `besieged` applies once guesses come from many. */
const GUESSES = { usual: 10, besieged: 2 };
const BESIEGED_AFTER_GUESSES = 50;
/** Only counted: a limit for all addresses together would let a stranger lock the owner out. */
const ALL_GUESSES: Allowance = { name: 'sign-in', tries: Number.MAX_SAFE_INTEGER, perSec: GUESS_WINDOW_SEC };

export interface Credentials {
  email: string;
  password: string;
}

/** Argon2id. Keyboards differ in how they compose an accented letter, so the text is normalised first. */
export function hashPassword(password: string): Promise<string> {
  return hash(password.normalize('NFKC'));
}

export async function signUp(ctx: ServerContext, { email, password }: Credentials): Promise<IssuedSession> {
  const passwordHash = await hashPassword(password);
  return ctx.db.transaction(async (tx) => {
    const [user] = await tx
      .insert(users)
      .values({ email, passwordHash, createdAt: ctx.clock.now() })
      .onConflictDoNothing()
      .returning();
    if (!user) throw new ApiError('email_taken', 'That email already has an account. Sign in instead.');
    return signInDevice(tx, user.id);
  });
}

export async function logIn(
  ctx: ServerContext,
  { email, password }: Credentials,
  address: string,
): Promise<IssuedSession> {
  // Counted before the check and forgiven on success, so that guesses sent all at once count too.
  const isBesieged = (await spendTry(ctx, ALL_GUESSES, email)) > BESIEGED_AFTER_GUESSES;
  const fromHere: Allowance = {
    name: `sign-in-from-${keyedHash(ctx.settings, address)}`,
    tries: isBesieged ? GUESSES.besieged : GUESSES.usual,
    perSec: GUESS_WINDOW_SEC,
  };
  await spendTry(ctx, fromHere, email);

  const wrongCredentials = new ApiError('wrong_credentials', 'Wrong email or password.');
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  // An unknown address takes as long as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await verify(user.passwordHash, password.normalize('NFKC')))) throw wrongCredentials;
  await forgetTries(ctx, fromHere, email);

  return ctx.db.transaction(async (tx) => {
    // A reset either came first, and the hash has changed, or waits for this row and then ends this session too.
    const unchanged = await tx
      .select({ id: users.id })
      .from(users)
      .where(and(eq(users.id, user.id), eq(users.passwordHash, user.passwordHash)))
      .for('share');
    if (unchanged.length === 0) throw wrongCredentials;
    return signInDevice(tx, user.id);
  });
}
