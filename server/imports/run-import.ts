import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { importedFiles, rideImports } from '../db/schema/imports';
import { enqueue } from '../jobs/job';
import { changeRider, type RiderScope, withRider } from '../riders/rider-scope';
import { chunkReader, dropReadChunks } from './chunks';
import { importFile } from './import-file';
import { IMPORT_RIDES, type ImportRef } from './import-job';
import { nextFileId, tryNextFile } from './pending-files';
import { IMPORT_REFUSALS } from './refusals';
import { addOutcomes, refusedFile } from './results';

/** After this long the job goes to the back of the queue, behind other riders' new rides. */
const SLICE_MS = 400;

async function finish(scope: RiderScope, importId: string): Promise<void> {
  const { tx } = scope;
  if ((await tx.$count(importedFiles, eq(importedFiles.importId, importId))) === 0) {
    await addOutcomes(scope, importId, [refusedFile('Archive', IMPORT_REFUSALS.noRideFiles)]);
  }
  await dropReadChunks(tx, importId);
  await tx.update(rideImports).set({ status: 'done' }).where(eq(rideImports.id, importId));
}

export async function runImportSlice(ctx: ServerContext, ref: ImportRef): Promise<void> {
  const { riderId, importId } = ref;
  const read = chunkReader(ctx.db, importId);
  const sliceEnd = performance.now() + SLICE_MS;
  while (performance.now() < sliceEnd) {
    const file = await tryNextFile(ctx.db, importId);
    if (!file) break;
    await importFile(ctx, read, file);
  }
  const [unread] = await nextFileId(ctx.db, importId);
  if (unread) await withRider(ctx, riderId, (scope) => enqueue(scope.tx, IMPORT_RIDES, ref));
  else await changeRider(ctx, riderId, (scope) => finish(scope, importId));
}
