import { thresholdEntries } from '../db/schema/training';
import type { RiderScope } from '../riders/rider-scope';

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
