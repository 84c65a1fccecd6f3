import type { z } from 'zod';

import { type profileChangeSchema, thresholdsProblem } from '@/contract/account';

import type { ProfileRow } from '../db/schema/riders';
import { ApiError } from '../http/api-error';
import { type RiderScope, updateProfile } from '../riders/rider-scope';

const KEPT_TIME_ZONES = 200;

function zonesLeft({ profile, now }: RiderScope, timeZone = profile.timeZone): ProfileRow['pastTimeZones'] {
  if (timeZone === profile.timeZone) return profile.pastTimeZones;
  return [...profile.pastTimeZones, { timeZone: profile.timeZone, until: now.toISOString() }].slice(
    -KEPT_TIME_ZONES,
  );
}

export async function changeProfile(
  scope: RiderScope,
  change: z.output<typeof profileChangeSchema>,
): Promise<void> {
  const problem = thresholdsProblem({ ...scope.profile, ...change });
  if (problem) throw new ApiError('invalid_input', problem.message);
  await updateProfile(scope, { ...change, pastTimeZones: zonesLeft(scope, change.timeZone) });
}
