import { measureRide } from '@/domain/ride/measure-ride';
import { isRefusal } from '@/domain/ride/refusal';
import { cleaned } from '@/test/builders/recording';

import { type Listing, readRideFile } from '../read-ride-file';

/** The file's first ride with its figures. Rejects with the reason if it is refused. */
export async function readRide(file: Buffer | string, listing?: Listing) {
  const recordings = await readRideFile(Buffer.from(file), listing);
  if (isRefusal(recordings)) throw new Error(recordings.refusal);
  const ride = cleaned(recordings[0]);
  return { ...ride, ...measureRide(ride) };
}
