import { tzOffset } from '@date-fns/tz';

import type { CleanedRide } from '@/domain/ride/clean-ride';
import type { RideMeasures } from '@/domain/ride/measure-ride';
import type { Recording, RideProvider } from '@/domain/ride/recording';

import type { CopyRow } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { packSamples } from './streams';

/** Names one copy among a rider's. */
export interface CopyOrigin {
  provider: RideProvider;
  externalId: string;
}

export interface ArrivingRide extends CopyOrigin {
  recording: Recording;
  /** Its page at the source. */
  url?: string | null;
}

export type StoreResult =
  { outcome: 'added' | 'duplicate'; rideId: string } | { outcome: 'refused'; reason: string };

export type NewCopy = Omit<CopyRow, 'id' | 'rideId'>;

export function refused(reason: string): StoreResult {
  return { outcome: 'refused', reason };
}

export function copyOf(
  { riderId, profile }: RiderScope,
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
    homeOffsetSec: tzOffset(profile.timeZone, ride.startAt) * 60,
    bestWatts: bestPower.map(({ watts }) => watts),
  };
}
