import { promisify } from 'node:util';
import { constants, createGunzip, gunzip } from 'node:zlib';

import { Mutex } from 'es-toolkit';

import { LIMITS } from '@/contract/limits';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import { type Activity, ridesAmong } from './activity';
import { readFit } from './fit';
import { isFit } from './fit-messages';
import { readGpx } from './gpx';
import { type Profile, profileOf } from './profile';
import { largerThan, REFUSALS } from './refusals';
import { isNamedRide, type Sport, sportNamed } from './sport';
import { readTcx } from './tcx';

const XML_ROOT = /<(?:[\w.-]{1,50}:)?(gpx|TrainingCenterDatabase)[\s>]/i;
const ROOT_WITHIN_BYTES = 2 ** 16;
/** With this flush, a stream that was cut off gives what it has instead of failing. */
const LENIENT = { finishFlush: constants.Z_SYNC_FLUSH };
/** Files larger than this take turns, so that a process holds only one of them unpacked. */
const LARGE_BYTES = 4 * 2 ** 20;
const largeFileTurn = new Mutex();

/** What an export's index says about one of its files. */
export interface Listing {
  name: string | null;
  sport: string;
}

/** Stops counting past `maxBytes`. Null for a damaged stream. */
async function unpackedSize(gzip: Buffer, maxBytes: number): Promise<number | null> {
  let size = 0;
  try {
    for await (const piece of createGunzip({ ...LENIENT, chunkSize: 2 ** 16 }).end(gzip)) {
      size += (piece as Buffer).length;
      if (size > maxBytes) break;
    }
    return size;
  } catch {
    return null;
  }
}

async function activitiesIn(bytes: Buffer): Promise<Activity[] | Refusal> {
  if (bytes.length === 0) return REFUSALS.empty;
  if (isFit(bytes)) return readFit(bytes);
  const root = XML_ROOT.exec(bytes.toString('latin1', 0, ROOT_WITHIN_BYTES))?.[1];
  if (!root) return REFUSALS.unknownFormat;
  return root.toLowerCase() === 'gpx' ? readGpx(bytes) : readTcx(bytes);
}

async function readFile<Result>(
  file: Buffer,
  maxBytes: number,
  extract: (activities: Activity[]) => Result,
): Promise<Result | Refusal> {
  const isGzip = file[0] === 0x1f && file[1] === 0x8b;
  const size = isGzip ? await unpackedSize(file, maxBytes) : file.length;
  if (size === null) return REFUSALS.damaged;
  if (size > maxBytes) return largerThan(maxBytes);

  const turn = size > LARGE_BYTES ? largeFileTurn : null;
  await turn?.acquire();
  try {
    // Into one buffer of the right size, because joining pieces takes twice the memory.
    const options = { ...LENIENT, chunkSize: size + constants.Z_MIN_CHUNK };
    const activities = await activitiesIn(isGzip ? await promisify(gunzip)(file, options) : file);
    return isRefusal(activities) ? activities : extract(activities);
  } finally {
    turn?.release();
  }
}

/**
 * The rider can correct a sport at the source, after the device wrote the file, so the index outranks it.
 * That never turns the other legs of a multisport file into rides.
 */
function withListing(activities: Activity[], listing: Listing): Activity[] {
  const listed = sportNamed(listing.sport);
  const hasBikeLeg = activities.some(({ sport }) => isNamedRide(sport));
  return activities.map(({ name, sport, ...rest }) => ({
    ...rest,
    name: listing.name ?? name,
    sport: listed === 'unnamed' || (hasBikeLeg && !isNamedRide(sport)) ? sport : moreExact(listed, sport),
  }));
}

/** An index calls a trainer ride just a ride. */
function moreExact(listed: Sport, recorded: Sport): Sport {
  return listed === 'cycling' && (recorded === 'indoor' || recorded === 'virtual') ? recorded : listed;
}

/** The rides in a FIT, TCX or GPX file, gzipped or not: at least one, or else the reason why not. */
export function readRideFile(
  file: Buffer,
  listing?: Listing | null,
  maxBytes = LIMITS.rideFileBytes,
): Promise<Recording[] | Refusal> {
  return readFile(file, maxBytes, (found) => ridesAmong(listing ? withListing(found, listing) : found));
}

/** The route of a course or of a recorded ride, in any of those formats. */
export function readProfile(file: Buffer, maxBytes: number): Promise<Profile | Refusal> {
  return readFile(file, maxBytes, profileOf);
}
