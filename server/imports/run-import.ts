import { eq } from 'drizzle-orm';

import type { ServerContext } from '../context';
import { rideImports } from '../db/schema/imports';
import { enqueue } from '../jobs/job';
import { changeRider } from '../riders/rider-scope';
import { chunkReader, dropReadChunks } from './chunks';
import { importFiles, type Slice } from './import-file';
import { IMPORT_RIDES, type ImportRef } from './import-job';
import { nextFiles } from './pending-files';
import { dropOldestResults, isAccountFull, isResultFull, refuseTheRest } from './quota';

/** After this long the job goes to the back of the queue, behind other riders' new rides. */
const SLICE_MS = 400;

export async function runImportSlice(ctx: ServerContext, ref: ImportRef): Promise<void> {
  const { riderId, importId } = ref;
  const endsAt = performance.now() + SLICE_MS;
  const slice: Slice = {
    ctx,
    read: chunkReader(ctx.db, importId),
    isAccountFull: await isAccountFull(ctx.db, riderId),
    isOver: () => performance.now() > endsAt,
  };
  let files = await nextFiles(ctx.db, importId);
  const hasRoom = !(await isResultFull(ctx.db, importId));
  while (hasRoom && files.length > 0) {
    await importFiles(slice, files);
    files = await nextFiles(ctx.db, importId);
    if (files.length > 0 && slice.isOver()) return enqueue(ctx.db, IMPORT_RIDES, ref);
  }
  await changeRider(ctx, riderId, async (scope) => {
    const { tx } = scope;
    if (!hasRoom) await refuseTheRest(scope, importId);
    await dropOldestResults(scope);
    await dropReadChunks(tx, importId);
    await tx.update(rideImports).set({ status: 'done' }).where(eq(rideImports.id, importId));
  });
}
