import { hash, verify } from '@node-rs/argon2';
import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { users } from '../db/schema/users';
import { ApiError } from '../http/api-error';
import { type IssuedSession, signInDevice } from './sessions';
import { forgetTries, SIGN_IN_TRIES, spendTry } from './throttle';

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

export async function logIn(ctx: ServerContext, { email, password }: Credentials): Promise<IssuedSession> {
  // Counted before the check and forgiven on success, so that guesses sent all at once count too.
  await spendTry(ctx, SIGN_IN_TRIES, email);
  const [user] = await ctx.db.select().from(users).where(eq(users.email, email));
  // An unknown address takes as long as a wrong password.
  if (!user) await hashPassword(password);
  if (!user || !(await verify(user.passwordHash, password.normalize('NFKC')))) {
    throw new ApiError('wrong_credentials', 'Wrong email or password.');
  }
  await forgetTries(ctx, [SIGN_IN_TRIES], email);
  return signInDevice(ctx.db, user.id);
}
