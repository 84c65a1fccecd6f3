import { createHash } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';
import { omit } from 'es-toolkit';

import type { CleanedRide } from '@/domain/ride/clean-ride';
import type { RideMeasures } from '@/domain/ride/measure-ride';
import type { Recording } from '@/domain/ride/recording';
import { isRefusal, type Refusal } from '@/domain/ride/refusal';

import type { Pieces } from '../ride-files/pieces';
import { type Listing, readRideFile } from '../ride-files/read-ride-file';
import type { RiderScope } from '../riders/rider-scope';
import type { CopyOrigin, NewCopy } from './copies';
import { packSamples } from './streams';

export interface ArrivingRide extends CopyOrigin {
  recording: Recording;
  /** Its page at the source. */
  url?: string | null;
  /** The source has changed this copy, so it overwrites the one that is stored. */
  replaces?: boolean;
}

export type StoreResult =
  { outcome: 'added' | 'duplicate'; rideId: string } | { outcome: 'refused'; reason: string };

export function refused(reason: string): StoreResult {
  return { outcome: 'refused', reason };
}

/** A file is known by its content, so the same one added twice is stored once. */
export async function readArrivals(
  file: Pieces | Buffer[],
  listing: Listing | null,
  maxBytes: number,
): Promise<ArrivingRide[] | Refusal> {
  const hash = createHash('sha256');
  async function* hashed(): Pieces {
    for await (const piece of file) {
      hash.update(piece);
      yield piece;
    }
  }
  const recordings = await readRideFile(hashed(), listing, maxBytes);
  if (isRefusal(recordings)) return recordings;
  // A copy, because unpacking reads ahead and may not have stopped yet.
  const fileId = hash.copy().digest('base64url');
  return recordings.map((recording, index) => ({
    provider: 'file',
    externalId: `${fileId}:${index}`,
    recording,
  }));
}

/** Where the rider's phone was at that moment, as far as it has told us. */
export function timeZoneAt({ timeZone, pastTimeZones }: RiderScope['profile'], instant: Date): string {
  return pastTimeZones.find(({ until }) => instant < new Date(until))?.timeZone ?? timeZone;
}

export function copyOf(
  { riderId, profile, now }: RiderScope,
  { provider, externalId, url = null }: ArrivingRide,
  ride: CleanedRide,
  { bestPower, ...measures }: RideMeasures,
): NewCopy {
  return {
    ...omit(ride, ['samples', 'averages']),
    ...measures,
    ...packSamples(ride.samples),
    userId: riderId,
    provider,
    externalId,
    url,
    arrivedAt: now,
    homeOffsetSec: tzOffset(timeZoneAt(profile, ride.startAt), ride.startAt) * 60,
    bestWatts: bestPower.map(({ watts }) => watts),
  };
}
