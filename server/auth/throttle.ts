import { getTableName, inArray, lt } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context';
import { throttles } from '../db/schema/auth';
import { ApiError } from '../http/api-error';
import { keyedHash } from './secrets';

interface Allowance {
  name: string;
  tries: number;
  perSec: number;
}

export const SIGN_IN_TRIES: Allowance = { name: 'sign-in', tries: 10, perSec: 15 * 60 };
export const CODE_REQUESTS: Allowance = { name: 'reset-code', tries: 5, perSec: 3600 };

export function addressAllowance({ settings }: ServerContext): Allowance {
  return { name: 'address', tries: settings.AUTH_REQUESTS_PER_HOUR, perSec: 3600 };
}

function keyFor(ctx: ServerContext, allowance: Allowance, subject: string): string {
  return `${allowance.name}:${keyedHash(ctx.settings, subject)}`;
}

/** A limiter rejects with its count when the allowance is spent, and with an error when its store fails. */
export function refuseAsTooMany(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const waitSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  const message = `Too many tries. Wait ${Math.ceil(waitSec / 60)} min and try again.`;
  throw new ApiError('too_many_tries', message, waitSec);
}

/** Counts one try for `subject`, in PostgreSQL so that the limit holds across processes. */
export async function spendTry(ctx: ServerContext, allowance: Allowance, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: ctx.db.$client,
    storeType: 'pool',
    tableName: getTableName(throttles),
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: '',
    points: allowance.tries,
    duration: allowance.perSec,
  });
  await limiter.consume(keyFor(ctx, allowance, subject)).catch(refuseAsTooMany);
}

export async function forgetTries(
  ctx: ServerContext,
  allowances: Allowance[],
  subject: string,
): Promise<void> {
  const keys = allowances.map((allowance) => keyFor(ctx, allowance, subject));
  await ctx.db.delete(throttles).where(inArray(throttles.key, keys));
}

export async function removeLapsedThrottles({ db }: ServerContext): Promise<void> {
  // The limiter keeps time by the system's clock, not by the one handed in.
  await db.delete(throttles).where(lt(throttles.expire, Date.now()));
}
