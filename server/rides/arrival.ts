import { createHash } from 'node:crypto';

import { tzOffset } from '@date-fns/tz';

import type { CleanedRide } from '@/domain/ride/clean-ride';
import type { RideMeasures } from '@/domain/ride/measure-ride';
import type { Recording } from '@/domain/ride/recording';

import type { RiderScope } from '../riders/rider-scope';
import type { CopyOrigin, NewCopy } from './copies';
import { packSamples } from './streams';

export interface ArrivingRide extends CopyOrigin {
  recording: Recording;
  /** Its page at the source. */
  url?: string | null;
}

export type StoreResult =
  { outcome: 'added' | 'duplicate'; rideId: string } | { outcome: 'refused'; reason: string };

export function refused(reason: string): StoreResult {
  return { outcome: 'refused', reason };
}

/** A file is known by its content, so the same one added twice is stored once. */
export function arrivalsFromFile(bytes: Buffer, recordings: Recording[]): ArrivingRide[] {
  const hash = createHash('sha256').update(bytes).digest('base64url');
  return recordings.map((recording, index) => ({
    provider: 'file',
    externalId: `${hash}:${index}`,
    recording,
  }));
}

export function copyOf(
  { riderId, profile, now }: RiderScope,
  { provider, externalId, url = null }: ArrivingRide,
  { samples, ...ride }: CleanedRide,
  { bestPower, ...measures }: RideMeasures,
): NewCopy {
  return {
    ...ride,
    ...measures,
    ...packSamples(samples),
    userId: riderId,
    provider,
    externalId,
    url,
    arrivedAt: now,
    homeOffsetSec: tzOffset(profile.timeZone, ride.startAt) * 60,
    bestWatts: bestPower.map(({ watts }) => watts),
  };
}
