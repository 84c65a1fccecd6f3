import { eq, sql } from 'drizzle-orm';
import type { Entry, ZipFile } from 'yauzl';

import { LIMITS } from '@/contract/limits';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { Database } from '../db/database';
import { rideImports } from '../db/schema/imports';
import { chunkWriter, type RangeReader } from './chunks';
import { contentOf, ifDamaged } from './file-content';
import { mayHoldRides, shownName } from './file-names';
import type { ImportRef } from './import-job';
import type { FoundFile } from './pending-files';
import { waitingRoom } from './quota';
import { IMPORT_REFUSALS } from './refusals';
import { listingsFor, STRAVA_INDEX } from './strava-index';
import { openZip, packingOf, pathOf } from './zip';

/** What all of an import's archives add up to. */
interface Totals {
  entries: number;
  unpackedBytes: number;
}

export interface OpenedArchive {
  files: FoundFile[];
  totals: Totals;
}

/** A ZIP is read from its end, so one that is deflated inside another is first stored whole. */
async function storeUnpacked(
  db: Database,
  ref: ImportRef,
  read: RangeReader,
  archive: FoundFile,
): Promise<FoundFile> {
  const [{ storedBytes }] = await db
    .update(rideImports)
    .set({ storedBytes: sql`${rideImports.storedBytes} + ${archive.unpackedBytes}` })
    .where(eq(rideImports.id, ref.importId))
    .returning();
  const start = storedBytes - archive.unpackedBytes;
  const writer = chunkWriter(db, ref, start);
  for await (const piece of contentOf(read, archive)) await writer.write(piece);
  await writer.flush();
  return { ...archive, start, end: writer.position(), packing: 'none' };
}

/** An entry whose own header is damaged gets no bytes, and so is refused in its turn. */
async function locate(zip: ZipFile, entry: Entry, archive: FoundFile): Promise<FoundFile> {
  const header = await zip.readLocalFileHeaderPromise(entry, { minimal: true }).catch(ifDamaged(null));
  const start = archive.start + (header?.fileDataStart ?? 0);
  const name = shownName(pathOf(entry));
  return {
    name,
    start,
    end: header ? start + entry.compressedSize : start,
    unpackedBytes: entry.uncompressedSize,
    packing: packingOf(entry),
    isArchive: /\.zip$/i.test(name),
    depth: archive.depth + 1,
    listing: null,
  };
}

async function list(read: RangeReader, archive: FoundFile, before: Totals): Promise<OpenedArchive | Refusal> {
  const zip = await openZip(read, archive);
  const totals = { entries: before.entries + zip.entryCount, unpackedBytes: before.unpackedBytes };
  if (totals.entries > LIMITS.archiveEntries) return IMPORT_REFUSALS.tooManyEntries;

  const files: FoundFile[] = [];
  let index: FoundFile | undefined;
  for await (const entry of zip.eachEntry()) {
    totals.unpackedBytes += entry.uncompressedSize;
    if (totals.unpackedBytes > LIMITS.archiveUnpackedBytes) return IMPORT_REFUSALS.unpacksTooLarge;
    const path = pathOf(entry);
    if (mayHoldRides(path)) files.push(await locate(zip, entry, archive));
    else if (STRAVA_INDEX.test(path) && entry.uncompressedSize <= LIMITS.rideFileBytes) {
      index = await locate(zip, entry, archive);
    }
  }

  const listings = index
    ? await listingsFor(
        files.map(({ name }) => name),
        () => contentOf(read, index),
      )
    : [];
  if (isRefusal(listings)) return listings;
  files.forEach((file, at) => (file.listing = listings[at] ?? null));
  return { files, totals };
}

/** The entries that may hold rides. */
export async function openArchive(
  db: Database,
  ref: ImportRef,
  read: RangeReader,
  archive: FoundFile,
): Promise<OpenedArchive | Refusal> {
  if (archive.depth > LIMITS.archiveNesting) return IMPORT_REFUSALS.tooDeep;
  if (archive.unpackedBytes > LIMITS.archiveBytes) return IMPORT_REFUSALS.tooLarge;
  const [before] = await db.select().from(rideImports).where(eq(rideImports.id, ref.importId));
  if (archive.packing !== 'none') {
    const grownBytes = before.storedBytes + archive.unpackedBytes;
    if (grownBytes > LIMITS.uploadGrowth * before.uploadedBytes) return IMPORT_REFUSALS.growsTooLarge;
    if (archive.unpackedBytes > (await waitingRoom(db, ref.riderId))) return IMPORT_REFUSALS.tooMuchWaiting;
  }
  const stored =
    archive.packing === 'none' ? Promise.resolve(archive) : storeUnpacked(db, ref, read, archive);
  return stored.then((whole) => list(read, whole, before)).catch(ifDamaged(IMPORT_REFUSALS.damagedArchive));
}
