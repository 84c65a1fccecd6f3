import { eq } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';

import { changeProfile } from '@/domain/adaptation/profile-change';
import { markStatuses } from '@/domain/adaptation/statuses';

import { adaptations } from '../db/schema/plans';
import type { ProfileRow } from '../db/schema/riders';
import type { RiderScope } from '../riders/rider-scope';
import { loadPlan, trainingProfile } from './load-plan';
import { savePlan } from './save-plan';

/** Brings the plan in line after FTP, heart rates, level or time zone changed from `before`. */
export async function followProfile(scope: RiderScope, before: ProfileRow): Promise<void> {
  const { tx, riderId, profile, now } = scope;
  if (profile.timeZone !== before.timeZone) {
    await tx.update(adaptations).set({ dayEndsAt: now }).where(eq(adaptations.userId, riderId));
  }
  const [old, current] = [trainingProfile(before), trainingProfile(profile)];
  if (isEqual(old, current)) return;
  const stored = await loadPlan(scope);
  await savePlan(scope, stored, changeProfile(markStatuses({ ...stored.state, ...old }), current));
}
