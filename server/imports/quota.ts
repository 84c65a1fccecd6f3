import { and, count, eq, ne, sql, sum } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';

import type { Queryable } from '../db/database';
import { rideImports } from '../db/schema/imports';
import { rideCopies } from '../db/schema/rides';
import { ApiError } from '../http/api-error';
import { IMPORT_REFUSALS } from './refusals';

/** The bytes that the rider may still add to their uploads that are waiting to be read. */
export async function waitingRoom(db: Queryable, riderId: string): Promise<number> {
  const [waiting] = await db
    .select({ uploads: count(), bytes: sum(rideImports.storedBytes) })
    .from(rideImports)
    .where(and(eq(rideImports.userId, riderId), ne(rideImports.status, 'done')));
  return waiting.uploads > LIMITS.waitingUploads ? -1 : LIMITS.waitingBytes - Number(waiting.bytes);
}

export async function isAccountFull(db: Queryable, riderId: string): Promise<boolean> {
  const { userId, stretches, powerStream, hrStream } = rideCopies;
  const sizes = [stretches, powerStream, hrStream].map(
    (column) => sql`coalesce(pg_column_size(${column}), 0)`,
  );
  const [stored] = await db
    .select({ recordings: count(), bytes: sum(sql.join(sizes, sql` + `)) })
    .from(rideCopies)
    .where(eq(userId, riderId));
  return stored.recordings >= LIMITS.storedRecordings || Number(stored.bytes) >= LIMITS.storedBytes;
}

/** For any route that adds rides. */
export async function refuseWhenFull(db: Queryable, riderId: string): Promise<void> {
  if (await isAccountFull(db, riderId)) throw new ApiError('too_large', IMPORT_REFUSALS.accountFull.refusal);
}
