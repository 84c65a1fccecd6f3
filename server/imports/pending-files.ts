import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import { sumBy, takeWhile } from 'es-toolkit';

import { MB } from '@/contract/limits';

import type { Database, Transaction } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { type PendingFile, pendingFiles } from '../db/schema/imports';
import type { ImportRef } from './import-job';

export type FoundFile = Omit<
  PendingFile,
  'id' | 'userId' | 'importId' | 'share' | 'tries' | 'isHeld' | 'emptyResultId'
>;

const BATCH_FILES = 20;
/** No file of this size can exhaust a worker's memory, whatever it holds. */
export const SMALL_FILE_BYTES = 4 * MB;

/** The files split `share` of the progress bar by size, so opening an archive never moves the bar back. */
export async function addPendingFiles(
  tx: Transaction,
  { riderId, importId }: ImportRef,
  files: FoundFile[],
  { share, emptyResultId }: Pick<PendingFile, 'share' | 'emptyResultId'>,
): Promise<void> {
  const weightOf = ({ start, end }: FoundFile): number => Math.max(1, end - start);
  const total = sumBy(files, weightOf);
  const rows = files.map((file) => ({
    ...file,
    userId: riderId,
    importId,
    emptyResultId,
    share: (share * weightOf(file)) / total,
  }));
  await insertRows(tx, pendingFiles, rows);
}

export function isAmong(files: PendingFile[]): SQL {
  return inArray(
    pendingFiles.id,
    files.map(({ id }) => id),
  );
}

/** Small files go together. A large one, an archive and one that has been tried before each go alone. */
export async function nextFiles(db: Database, importId: string): Promise<PendingFile[]> {
  const next = await db
    .select()
    .from(pendingFiles)
    .where(eq(pendingFiles.importId, importId))
    .orderBy(pendingFiles.start, pendingFiles.id)
    .limit(BATCH_FILES);
  const batch = takeWhile(
    next,
    (file) => file.tries === 0 && !file.isArchive && file.unpackedBytes <= SMALL_FILE_BYTES,
  );
  return batch.length > 0 ? batch : next.slice(0, 1);
}

/** Counts a try before it is made, so that a worker's death leaves a trace. */
export async function holdFiles(db: Database, files: PendingFile[]): Promise<void> {
  await db
    .update(pendingFiles)
    .set({ isHeld: true, tries: sql`${pendingFiles.tries} + 1` })
    .where(isAmong(files));
}

export async function releaseFiles(db: Database, files: PendingFile[], wereTried: boolean): Promise<void> {
  const tries = sql`${pendingFiles.tries} - ${wereTried ? 0 : 1}`;
  await db
    .update(pendingFiles)
    .set({ isHeld: false, tries })
    .where(and(isAmong(files), pendingFiles.isHeld));
}
