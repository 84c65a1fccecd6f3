import { and, count, desc, eq, inArray, ne, sql, sum } from 'drizzle-orm';

import { LIMITS } from '@/contract/limits';

import type { Queryable } from '../db/database';
import { importedFiles, pendingFiles, rideImports } from '../db/schema/imports';
import { rideCopies } from '../db/schema/rides';
import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { IMPORT_REFUSALS } from './refusals';
import { addOutcomes, refusedFile } from './results';

/** A rider's older results are dropped past this many lines, even within their week. */
const KEPT_RESULT_LINES = 5 * LIMITS.uploadActivities;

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

export async function isResultFull(db: Queryable, importId: string): Promise<boolean> {
  return (await db.$count(importedFiles, eq(importedFiles.importId, importId))) >= LIMITS.uploadActivities;
}

export async function refuseTheRest(scope: RiderScope, importId: string): Promise<void> {
  const { rowCount } = await scope.tx.delete(pendingFiles).where(eq(pendingFiles.importId, importId));
  if (rowCount)
    await addOutcomes(scope, importId, [
      refusedFile('The remaining files', IMPORT_REFUSALS.tooManyActivities),
    ]);
}

export async function dropOldestResults({ tx, riderId }: RiderScope): Promise<void> {
  const oldest = tx
    .select({ importId: importedFiles.importId })
    .from(importedFiles)
    .where(eq(importedFiles.userId, riderId))
    .orderBy(desc(importedFiles.id))
    .offset(KEPT_RESULT_LINES);
  await tx.delete(rideImports).where(and(inArray(rideImports.id, oldest), eq(rideImports.status, 'done')));
}
