import { adapt } from '@/domain/adaptation/adapt';

import type { RiderScope } from '../riders/rider-scope';
import { loadPlan } from './load-plan';
import { savePlan } from './save-plan';

/** Derives statuses from the rides' matches and the date, then make-ups, factor and safety. Safe to repeat. */
export async function adaptPlan(scope: RiderScope): Promise<void> {
  const stored = await loadPlan(scope);
  await savePlan(scope, stored, adapt(stored.state));
}
