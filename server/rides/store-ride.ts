import { cleanRide } from '@/domain/ride/clean-ride';
import { measureRide } from '@/domain/ride/measure-ride';
import { isRefusal } from '@/domain/ride/refusal';

import type { RiderScope } from '../riders/rider-scope';
import { addCopy, replaceCopy } from './add-copy';
import { type ArrivingRide, copyOf, refused, type StoreResult } from './arrival';

/** Every ride comes in here, from a file or a source. It costs the same whatever the rider's history. */
export async function storeRide(scope: RiderScope, arriving: ArrivingRide): Promise<StoreResult> {
  const cleaned = cleanRide(arriving.recording);
  if (isRefusal(cleaned)) return refused(cleaned.refusal);
  const copy = copyOf(scope, arriving, cleaned, measureRide(cleaned));
  return (arriving.replaces && (await replaceCopy(scope, copy))) || addCopy(scope, copy);
}
