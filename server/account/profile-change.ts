import type { z } from 'zod';

import { type profileChangeSchema, thresholdsProblem } from '@/contract/account';

import { ApiError } from '../http/api-error';
import { followProfile } from '../plans/follow-profile';
import { type RiderScope, updateProfile } from '../riders/rider-scope';
import { settle } from '../training/ride-path';

export async function changeProfile(
  before: RiderScope,
  change: z.output<typeof profileChangeSchema>,
): Promise<void> {
  const problem = thresholdsProblem({ ...before.profile, ...change });
  if (problem) throw new ApiError('invalid_input', problem.message);
  const scope = await updateProfile(before, change);
  await followProfile(scope, before.profile);
  await settle(scope);
}
