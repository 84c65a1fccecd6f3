import type { ThresholdKind } from '@/contract/fitness';
import { THRESHOLD_KINDS } from '@/domain/load/thresholds';

import type { Queryable } from '../db/database';
import { thresholdEntries } from '../db/schema/training';
import type { RiderScope } from '../riders/rider-scope';
import { readEntries } from './entries';

/** Dated entries for the FTP and threshold heart rate in the new profile. */
export async function saveFirstThresholds(
  { tx, riderId, profile, today }: RiderScope,
  estimated: { isFtpEstimated: boolean; isThresholdHrEstimated: boolean },
): Promise<void> {
  const answers = [
    { kind: 'ftp', value: profile.ftpW, isEstimated: estimated.isFtpEstimated },
    { kind: 'threshold_hr', value: profile.thresholdHr, isEstimated: estimated.isThresholdHrEstimated },
  ] as const;
  for (const { kind, value, isEstimated } of answers) {
    if (value === null) continue;
    const source = isEstimated ? 'estimated' : 'manual';
    await tx.insert(thresholdEntries).values({ userId: riderId, kind, value, source, effectiveDate: today });
  }
}

/** The thresholds for which the rider has yet to replace our estimate. */
export async function readEstimatedKinds(db: Queryable, riderId: string): Promise<ThresholdKind[]> {
  const entries = await readEntries(db, riderId);
  return THRESHOLD_KINDS.filter(
    (kind) => entries.findLast((entry) => entry.kind === kind)?.source === 'estimated',
  );
}
