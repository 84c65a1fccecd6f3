import type { z } from 'zod';

import { type profileChangeSchema, thresholdsProblem } from '@/contract/account';

import { ApiError } from '../http/api-error';
import { type RiderScope, updateProfile } from '../riders/rider-scope';

export async function changeProfile(
  scope: RiderScope,
  change: z.output<typeof profileChangeSchema>,
): Promise<void> {
  const problem = thresholdsProblem({ ...scope.profile, ...change });
  if (problem) throw new ApiError('invalid_input', problem.message);
  await updateProfile(scope, change);
}
