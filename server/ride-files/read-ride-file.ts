import { promisify } from 'node:util';
import { constants, gunzip } from 'node:zlib';

import { LIMITS } from '@/contract/limits';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import { type Activity, ridesAmong } from './activity';
import { readFit } from './fit';
import { isFit } from './fit-framing';
import { readGpx } from './gpx';
import { REFUSALS } from './refusals';
import { sportNamed } from './sport';
import { readTcx } from './tcx';

const XML_ROOT = /<(?:[\w.-]{1,50}:)?(gpx|TrainingCenterDatabase)[\s>]/i;

/** What an export's index says about one of its files. */
export interface Listing {
  name: string | null;
  sport: string;
}

async function unpack(bytes: Buffer): Promise<Buffer | Refusal> {
  if (bytes.length > LIMITS.rideFileBytes) return REFUSALS.tooLarge;
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  // With this flush, a stream that was cut off gives what it has instead of failing.
  const options = { maxOutputLength: LIMITS.rideFileBytes, finishFlush: constants.Z_SYNC_FLUSH };
  return promisify(gunzip)(bytes, options).catch((error: NodeJS.ErrnoException) =>
    error.code === 'ERR_BUFFER_TOO_LARGE' ? REFUSALS.tooLarge : REFUSALS.damaged,
  );
}

async function readActivities(bytes: Buffer): Promise<Activity[] | Refusal> {
  if (bytes.length === 0) return REFUSALS.empty;
  if (isFit(bytes)) return readFit(bytes);
  const xml = new TextDecoder().decode(bytes).trimStart();
  const root = XML_ROOT.exec(xml)?.[1];
  if (!root) return REFUSALS.unknownFormat;
  return root.toLowerCase() === 'gpx' ? readGpx(xml) : readTcx(xml);
}

/** Few bike computers know that they are on an e-bike, so the rider's own word for it counts. */
function withListing(activities: Activity[], listing: Listing): Activity[] {
  const listed = sportNamed(listing.sport);
  return activities.map(({ name, sport, ...rest }) => ({
    ...rest,
    name: listing.name ?? name,
    sport: sport === 'unnamed' || (sport === 'cycling' && listed === 'ebike') ? listed : sport,
  }));
}

/** The rides in a FIT, TCX or GPX file, gzipped or not: at least one, or else the reason why not. */
export async function readRideFile(bytes: Buffer, listing?: Listing | null): Promise<Recording[] | Refusal> {
  const content = await unpack(bytes);
  if (isRefusal(content)) return content;
  const activities = await readActivities(content);
  if (isRefusal(activities)) return activities;
  return ridesAmong(listing ? withListing(activities, listing) : activities);
}
