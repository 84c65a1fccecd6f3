import { eq, sql, type SQLWrapper } from 'drizzle-orm';

import { sumOf } from '@/domain/numbers';

import type { Database, Queryable, Transaction } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { type PendingFile, pendingFiles } from '../db/schema/imports';
import type { ImportRef } from './import-job';

export type FoundFile = Omit<PendingFile, 'id' | 'userId' | 'importId' | 'share' | 'tries'>;

/** The files split `share` of the progress bar by size, so opening an archive never moves the bar back. */
export async function addPendingFiles(
  tx: Transaction,
  { riderId, importId }: ImportRef,
  files: FoundFile[],
  share: number,
): Promise<void> {
  const weightOf = ({ start, end }: FoundFile): number => Math.max(1, end - start);
  const total = sumOf(files, weightOf);
  const rows = files.map((file) => ({
    ...file,
    userId: riderId,
    importId,
    share: (share * weightOf(file)) / total,
  }));
  await insertRows(tx, pendingFiles, rows);
}

export function nextFileId(db: Queryable, importId: string): SQLWrapper & Promise<{ id: number }[]> {
  return db
    .select({ id: pendingFiles.id })
    .from(pendingFiles)
    .where(eq(pendingFiles.importId, importId))
    .orderBy(pendingFiles.start, pendingFiles.id)
    .limit(1);
}

/** The try is counted first, so that a file which kills the worker can't do so for ever. */
export async function tryNextFile(db: Database, importId: string): Promise<PendingFile | undefined> {
  const [file] = await db
    .update(pendingFiles)
    .set({ tries: sql`${pendingFiles.tries} + 1` })
    .where(eq(pendingFiles.id, nextFileId(db, importId)))
    .returning();
  return file;
}
