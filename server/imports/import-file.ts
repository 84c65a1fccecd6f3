import { eq } from 'drizzle-orm';

import type { ImportedFile } from '@/contract/imports';
import { LIMITS } from '@/contract/limits';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { type PendingFile, pendingFiles, rideImports } from '../db/schema/imports';
import { readRideFile } from '../ride-files/read-ride-file';
import { REFUSALS } from '../ride-files/refusals';
import { type RiderScope, withRider } from '../riders/rider-scope';
import { arrivalsFromFile } from '../rides/arrival';
import { storeRide } from '../rides/store-ride';
import { openArchive } from './archive';
import { dropReadChunks, type RangeReader } from './chunks';
import { ifDamaged, wholeContent } from './file-content';
import { isNamedAsRide } from './file-names';
import { addPendingFiles } from './pending-files';
import { IMPORT_REFUSALS } from './refusals';
import { addOutcomes, refusedFile } from './results';

const MAX_TRIES = 4;

/** Reading takes no lock. It ends in one of these, which writes what was found and gives the outcomes. */
type Save = (scope: RiderScope) => Promise<ImportedFile[]>;

/** An export holds thousands of files that were never rides. They would bury the rest, so they give null. */
function refuse({ name, depth }: PendingFile, refusal: Refusal): Save | null {
  const isUnknown = refusal === REFUSALS.unknownFormat || refusal === REFUSALS.empty;
  const isClutter = depth > 0 && (refusal === REFUSALS.deviceData || (isUnknown && !isNamedAsRide(name)));
  return isClutter ? null : async () => [refusedFile(name, refusal)];
}

async function readArchive(db: Database, read: RangeReader, archive: PendingFile): Promise<Save | null> {
  const ref = { riderId: archive.userId, importId: archive.importId };
  const opened = await openArchive(db, ref, read, archive);
  if (isRefusal(opened)) return refuse(archive, opened);
  return async ({ tx }) => {
    await addPendingFiles(tx, ref, opened.files, archive.share);
    await tx.update(rideImports).set(opened.totals).where(eq(rideImports.id, ref.importId));
    return [];
  };
}

async function readRides(read: RangeReader, file: PendingFile): Promise<Save | null> {
  if (file.unpackedBytes > LIMITS.rideFileBytes) return refuse(file, REFUSALS.tooLarge);
  const bytes = await wholeContent(read, file).catch(ifDamaged(REFUSALS.damaged));
  if (isRefusal(bytes)) return refuse(file, bytes);
  const recordings = await readRideFile(bytes, file.listing);
  if (isRefusal(recordings)) return refuse(file, recordings);

  const arrivals = arrivalsFromFile(bytes, recordings);
  return async (scope) => {
    const outcomes: ImportedFile[] = [];
    for (const [index, arriving] of arrivals.entries()) {
      const stored = await storeRide(scope, arriving);
      outcomes.push({ name: index === 0 ? file.name : `${file.name} (ride ${index + 1})`, ...stored });
    }
    return outcomes;
  };
}

async function readFile(db: Database, read: RangeReader, file: PendingFile): Promise<Save | null> {
  if (file.tries > MAX_TRIES) return refuse(file, IMPORT_REFUSALS.fault);
  if (file.packing === 'unreadable') return refuse(file, IMPORT_REFUSALS.unreadable);
  return file.isArchive ? readArchive(db, read, file) : readRides(read, file);
}

/** The file leaves the queue in the transaction that saves its rides and outcome, so that happens exactly once. */
export async function importFile(ctx: ServerContext, read: RangeReader, file: PendingFile): Promise<void> {
  const save = await readFile(ctx.db, read, file);
  const isThisFile = eq(pendingFiles.id, file.id);
  if (!save) {
    await ctx.db.delete(pendingFiles).where(isThisFile);
    return;
  }
  await withRider(ctx, file.userId, async (scope) => {
    const { rowCount } = await scope.tx.delete(pendingFiles).where(isThisFile);
    if (rowCount === 0) return;
    await addOutcomes(scope, file.importId, await save(scope));
    await dropReadChunks(scope.tx, file.importId);
  });
}
