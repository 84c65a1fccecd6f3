import { eq, inArray } from 'drizzle-orm';
import { isEqual, Mutex, retry } from 'es-toolkit';

import type { ImportedFile } from '@/contract/imports';
import { LIMITS } from '@/contract/limits';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { ServerContext } from '../context';
import { isDatabaseOutage } from '../db/connection-fault';
import { importedFiles, type PendingFile, pendingFiles, rideImports } from '../db/schema/imports';
import { largerThan, REFUSALS } from '../ride-files/refusals';
import { type RiderScope, withRider } from '../riders/rider-scope';
import { RiderBusy } from '../riders/turns';
import { readArrivals } from '../rides/arrival';
import { storeRide } from '../rides/store-ride';
import { openArchive } from './archive';
import { dropReadChunks, type RangeReader } from './chunks';
import { contentOf, ifDamaged } from './file-content';
import { isNamedAsRide } from './file-names';
import { addPendingFiles, holdFiles, isAmong, releaseFiles, SMALL_FILE_BYTES } from './pending-files';
import { IMPORT_REFUSALS } from './refusals';
import { addOutcomes, refusedFile } from './results';

const MAX_TRIES = 4;
const UNTIL_SAVED = { retries: 20, delay: 1000, shouldRetry: isDatabaseOutage };
const largeFileTurn = new Mutex();

/** One short turn of an import in a worker. */
export interface Slice {
  ctx: ServerContext;
  read: RangeReader;
  isAccountFull: boolean;
  isOver(): boolean;
}

/** Reading takes no lock. It ends in one of these, which writes what was found and gives the outcomes. */
type Save = (scope: RiderScope) => Promise<ImportedFile[]>;

/** An export holds thousands of files that were never rides. They would bury the rest, so they give no outcome. */
function refuse({ name, depth }: PendingFile, refusal: Refusal): Save {
  const isUnknown = refusal === REFUSALS.unknownFormat || refusal === REFUSALS.empty;
  const isClutter = depth > 0 && (refusal === REFUSALS.deviceData || (isUnknown && !isNamedAsRide(name)));
  return async () => (isClutter ? [] : [refusedFile(name, refusal)]);
}

async function readArchive({ ctx, read }: Slice, archive: PendingFile): Promise<Save> {
  const { userId, importId, name, share } = archive;
  const ref = { riderId: userId, importId };
  const opened = await openArchive(ctx.db, ref, read, archive);
  if (isRefusal(opened)) return refuse(archive, opened);
  return async ({ tx }) => {
    const empty = { userId, importId, ...refusedFile(name, IMPORT_REFUSALS.noRideFiles) };
    const [ownResult] = archive.depth === 0 ? await tx.insert(importedFiles).values(empty).returning() : [];
    await addPendingFiles(tx, ref, opened.files, {
      share,
      emptyResultId: ownResult?.id ?? archive.emptyResultId,
    });
    await tx.update(rideImports).set(opened.totals).where(eq(rideImports.id, importId));
    return [];
  };
}

async function readRides(read: RangeReader, file: PendingFile): Promise<Save> {
  // The last worker may have died of this file, so now it is read only if it is too small to be the cause.
  const maxBytes = file.isHeld ? SMALL_FILE_BYTES : LIMITS.rideFileBytes;
  const tooLarge = file.isHeld ? IMPORT_REFUSALS.fault : REFUSALS.tooLarge;
  if (file.unpackedBytes > maxBytes) return refuse(file, tooLarge);
  const arrivals = await readArrivals(contentOf(read, file), file.listing, maxBytes).catch(
    ifDamaged(REFUSALS.damaged),
  );
  if (isRefusal(arrivals)) return refuse(file, isEqual(arrivals, largerThan(maxBytes)) ? tooLarge : arrivals);

  return async (scope) => {
    const outcomes: ImportedFile[] = [];
    for (const [index, arriving] of arrivals.entries()) {
      const stored = await storeRide(scope, arriving);
      outcomes.push({ name: index === 0 ? file.name : `${file.name} (ride ${index + 1})`, ...stored });
    }
    return outcomes;
  };
}

async function readFile(slice: Slice, file: PendingFile): Promise<Save> {
  if (slice.isAccountFull) return refuse(file, IMPORT_REFUSALS.accountFull);
  if (file.tries >= MAX_TRIES) return refuse(file, IMPORT_REFUSALS.fault);
  if (file.packing === 'unreadable') return refuse(file, IMPORT_REFUSALS.unreadable);
  return file.isArchive ? readArchive(slice, file) : readRides(slice.read, file);
}

/** A file leaves the queue in the transaction that saves its rides and outcome, so that happens exactly once. */
async function saveFiles(scope: RiderScope, importId: string, saves: Map<PendingFile, Save>): Promise<void> {
  const { tx } = scope;
  const unsaved = await tx
    .delete(pendingFiles)
    .where(isAmong([...saves.keys()]))
    .returning({ id: pendingFiles.id });
  const outcomes: ImportedFile[] = [];
  const disproved: number[] = [];
  for (const [file, save] of saves) {
    const own = unsaved.some(({ id }) => id === file.id) ? await save(scope) : [];
    outcomes.push(...own);
    if (own.length > 0 && file.emptyResultId) disproved.push(file.emptyResultId);
  }
  await addOutcomes(scope, importId, outcomes);
  if (disproved.length > 0) await tx.delete(importedFiles).where(inArray(importedFiles.id, disproved));
  await dropReadChunks(tx, importId);
}

/** Imports the first of the files, and as many more as the slice has time for. */
export async function importFiles(slice: Slice, files: PendingFile[]): Promise<void> {
  const { ctx } = slice;
  const [{ userId, importId, isArchive, unpackedBytes }] = files;
  const turn = !isArchive && unpackedBytes > SMALL_FILE_BYTES ? largeFileTurn : null;
  await turn?.acquire();
  try {
    await holdFiles(ctx.db, files);
    const saves = new Map<PendingFile, Save>();
    for (const file of files) {
      saves.set(file, await readFile(slice, file));
      if (slice.isOver()) break;
    }
    await withRider(ctx, userId, (scope) => saveFiles(scope, importId, saves));
    if (saves.size < files.length) await releaseFiles(ctx.db, files, false);
  } catch (error) {
    const mayBeTheirFault = !isDatabaseOutage(error) && !(error instanceof RiderBusy);
    await retry(() => releaseFiles(ctx.db, files, mayBeTheirFault), UNTIL_SAVED);
    throw error;
  } finally {
    turn?.release();
  }
}
