import { and, eq, sum } from 'drizzle-orm';
import { clamp } from 'es-toolkit';

import type { ImportedFile, RideImport } from '@/contract/imports';
import type { Refusal } from '@/domain/ride/refusal';

import type { Database } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { importedFiles, pendingFiles, rideImports } from '../db/schema/imports';
import { rides } from '../db/schema/rides';
import { found } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { IMPORT_REFUSALS } from './refusals';

/** The rest of the progress bar stands for scores, loads and the plan. */
const READING_SHARE = 0.95;

export function refusedFile(name: string, { refusal }: Refusal): ImportedFile {
  return { name, outcome: 'refused', reason: refusal };
}

export async function addOutcomes(
  { tx, riderId }: RiderScope,
  importId: string,
  outcomes: ImportedFile[],
): Promise<void> {
  const rows = outcomes.map((outcome) => ({ ...outcome, userId: riderId, importId }));
  await insertRows(tx, importedFiles, rows);
}

export async function readImport(db: Database, riderId: string, importId: string): Promise<RideImport> {
  const [rideImport] = await db
    .select()
    .from(rideImports)
    .where(and(eq(rideImports.id, importId), eq(rideImports.userId, riderId)));
  const isDone = found(rideImport, 'import').status === 'done';
  const [{ unread }] = await db
    .select({ unread: sum(pendingFiles.share) })
    .from(pendingFiles)
    .where(eq(pendingFiles.importId, importId));
  const { name, outcome, reason } = importedFiles;
  const files = await db
    .select({ name, outcome, reason, rideId: rides.id })
    .from(importedFiles)
    .leftJoin(rides, eq(rides.id, importedFiles.rideId))
    .where(eq(importedFiles.importId, importId))
    .orderBy(importedFiles.id);
  // An archive is taken to hold no rides until one turns up.
  const known = files.filter((file) => isDone || file.reason !== IMPORT_REFUSALS.noRideFiles.refusal);
  return {
    status: isDone ? 'done' : 'running',
    progress: isDone ? 1 : READING_SHARE * clamp(1 - Number(unread), 0, 1),
    files: known.map((file) => ({
      ...file,
      rideId: file.rideId ?? undefined,
      reason: file.reason ?? undefined,
      isDeleted: (file.outcome !== 'refused' && !file.rideId) || undefined,
    })),
  };
}
