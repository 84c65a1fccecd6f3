import { Mutex } from 'es-toolkit';

import { LIMITS, MB } from '@/contract/limits';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import { type Activity, ridesAmong } from './activity';
import { readFit } from './fit';
import { isFit } from './fit-messages';
import { readGpx } from './gpx';
import { isUnpackingFault, openFile, type Pieces } from './pieces';
import { type Profile, profileOf } from './profile';
import { largerThan, REFUSALS } from './refusals';
import { isNamedRide, type Sport, sportNamed } from './sport';
import { readTcx } from './tcx';

const XML_ROOT = /<(?:[\w.-]{1,50}:)?(gpx|TrainingCenterDatabase)[\s>]/i;
/** Files larger than this take turns, so that a process holds the points of only one of them. */
const LARGE_BYTES = 4 * MB;
const largeFileTurn = new Mutex();

/** What an export's index says about one of its files. */
export interface Listing {
  name: string | null;
  sport: string;
}

function readerFor(head: Buffer): typeof readFit | Refusal {
  if (head.length === 0) return REFUSALS.empty;
  if (isFit(head)) return readFit;
  const root = XML_ROOT.exec(head.toString('latin1'))?.[1];
  if (!root) return REFUSALS.unknownFormat;
  return root.toLowerCase() === 'gpx' ? readGpx : readTcx;
}

async function readFile<Result>(
  file: Buffer | Pieces,
  maxBytes: number,
  extract: (activities: Activity[]) => Result,
): Promise<Result | Refusal> {
  let size = 0;
  async function* counted(pieces: Pieces): Pieces {
    for await (const piece of pieces) {
      if (size <= LARGE_BYTES && size + piece.length > LARGE_BYTES) await largeFileTurn.acquire();
      size += piece.length;
      if (size > maxBytes) return;
      yield piece;
    }
  }

  try {
    const { head, pieces } = await openFile(file);
    const read = readerFor(head);
    const activities = isRefusal(read) ? read : await read(counted(pieces));
    if (size > maxBytes) return largerThan(maxBytes);
    return isRefusal(activities) ? activities : extract(activities);
  } catch (error) {
    if (isUnpackingFault(error)) return REFUSALS.damaged;
    throw error;
  } finally {
    if (size > LARGE_BYTES) largeFileTurn.release();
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
  file: Buffer | Pieces,
  listing?: Listing | null,
  maxBytes = LIMITS.rideFileBytes,
): Promise<Recording[] | Refusal> {
  return readFile(file, maxBytes, (found) => ridesAmong(listing ? withListing(found, listing) : found));
}

/** The route of a course or of a recorded ride, in any of those formats. */
export function readProfile(file: Buffer, maxBytes: number): Promise<Profile | Refusal> {
  return readFile(file, maxBytes, profileOf);
}
