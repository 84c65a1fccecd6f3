import { eq, getTableName, lt, sql } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { IPv6 } from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import type { ServerContext } from '../context';
import { throttles } from '../db/schema/auth';
import { ApiError } from '../http/api-error';
import { keyedHash } from './secrets';

export interface Allowance {
  name: string;
  tries: number;
  perSec: number;
}

/** One IPv6 customer holds a whole /64, so only that half of the address counts. */
export function addressOf({ ip = '' }: FastifyRequest): string {
  if (!IPv6.isValid(ip)) return ip;
  const address = IPv6.parse(ip);
  return address.isIPv4MappedAddress() ? ip : address.parts.slice(0, 4).join();
}

/** A limiter rejects with its count when the allowance is spent, and with an error when its store fails. */
export function refuseAsTooMany(rejection: unknown): never {
  if (!(rejection instanceof RateLimiterRes)) throw rejection;
  const waitSec = Math.max(1, Math.ceil(rejection.msBeforeNext / 1000));
  const message = `Too many tries. Wait ${Math.ceil(waitSec / 60)} min and try again.`;
  throw new ApiError('too_many_tries', message, waitSec);
}

/** Counts one try for `subject`, in PostgreSQL so that the limit holds across processes. Gives the tries so far. */
export async function spendTry(ctx: ServerContext, allowance: Allowance, subject: string): Promise<number> {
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
  const key = `${allowance.name}:${keyedHash(ctx.settings, subject)}`;
  return (await limiter.consume(key).catch(refuseAsTooMany)).consumedPoints;
}

export async function forgetTries(ctx: ServerContext, { name }: Allowance, subject: string): Promise<void> {
  await ctx.db.delete(throttles).where(eq(throttles.key, `${name}:${keyedHash(ctx.settings, subject)}`));
}

export async function forgetAllTries(ctx: ServerContext, subject: string): Promise<void> {
  await ctx.db
    .delete(throttles)
    .where(sql`split_part(${throttles.key}, ':', 2) = ${keyedHash(ctx.settings, subject)}`);
}

export async function removeLapsedThrottles({ db }: ServerContext): Promise<void> {
  // The limiter keeps time by the system's clock, not by the one handed in.
  await db.delete(throttles).where(lt(throttles.expire, Date.now()));
}
