import type { z } from 'zod';

import { FEEL_WITH_FTP, type profileChangeSchema, thresholdsProblem } from '@/contract/account';
import { estimateFtp, estimateThresholdHr } from '@/domain/plan/estimates';

import { moveReminder } from '../ability/reminders';
import type { ProfileRow } from '../db/schema/riders';
import { ApiError } from '../http/api-error';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { addEntry } from '../thresholds/changes';
import { readEstimatedKinds } from '../thresholds/first-thresholds';

const KEPT_TIME_ZONES = 200;

function zonesLeft({ profile, now }: RiderScope, timeZone = profile.timeZone): ProfileRow['pastTimeZones'] {
  if (timeZone === profile.timeZone) return profile.pastTimeZones;
  return [...profile.pastTimeZones, { timeZone: profile.timeZone, until: now.toISOString() }].slice(
    -KEPT_TIME_ZONES,
  );
}

/** New figures for the estimates whose answers have changed. */
async function newEstimates(
  { tx, riderId, profile }: RiderScope,
  { weightKg, level, maxHr }: ProfileRow,
): Promise<{ ftpW?: number; thresholdHr?: number }> {
  const estimated = await readEstimatedKinds(tx, riderId);
  const movesFtp = estimated.includes('ftp') && (weightKg !== profile.weightKg || level !== profile.level);
  const movesHr = estimated.includes('threshold_hr') && maxHr !== null && maxHr !== profile.maxHr;
  return {
    ...(movesFtp && { ftpW: estimateFtp(level, weightKg) }),
    ...(movesHr && { thresholdHr: estimateThresholdHr(maxHr) }),
  };
}

export async function changeProfile(
  scope: RiderScope,
  change: z.output<typeof profileChangeSchema>,
): Promise<void> {
  const changed = { ...scope.profile, ...change };
  const estimates = await newEstimates(scope, changed);
  const problem = thresholdsProblem({ ...changed, ...estimates });
  if (problem) throw new ApiError('invalid_input', problem.message);
  if (change.isByFeel && changed.ftpW) throw new ApiError('invalid_input', FEEL_WITH_FTP);

  if (change.timeZone) await moveReminder(scope, change.timeZone);
  await updateProfile(scope, { ...change, pastTimeZones: zonesLeft(scope, change.timeZone) });
  // Heart rate goes first, since no entry can be added while the threshold is above the maximum.
  const { thresholdHr, ftpW } = estimates;
  if (thresholdHr && thresholdHr !== changed.thresholdHr)
    await addEntry(scope, { kind: 'threshold_hr', value: thresholdHr }, 'estimated');
  if (ftpW && ftpW !== changed.ftpW) await addEntry(scope, { kind: 'ftp', value: ftpW }, 'estimated');
}
