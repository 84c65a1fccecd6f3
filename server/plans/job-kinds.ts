import type { CoachKind } from '@/domain/plan/season';

import { type JobKind, PRIORITY } from '../jobs/job';

type RiderJob = JobKind<{ riderId: string }>;
type TimedJob = JobKind<Record<string, never>>;

const key: RiderJob['key'] = ({ riderId }) => riderId;

/** The built-in coach never waits behind a slow language model. */
export const GENERATE_PLAN: Record<CoachKind, RiderJob> = {
  built_in: { name: 'build_plan', priority: PRIORITY.riderIsWaiting, maxAttempts: 4, key },
  model: { name: 'generate_plan', lane: 'coach', priority: PRIORITY.riderIsWaiting, maxAttempts: 4, key },
};
export const EXTEND_MODEL_PLAN: RiderJob = {
  name: 'extend_model_plan',
  lane: 'coach',
  priority: PRIORITY.bulk,
  maxAttempts: 3,
  key,
};
export const PASS_MIDNIGHT: RiderJob = { name: 'pass_midnight', priority: PRIORITY.bulk, key };

export const QUEUE_MIDNIGHTS: TimedJob = { name: 'queue_midnights', cron: '*/5 * * * *' };
export const FAIL_STALLED_PLANS: TimedJob = { name: 'fail_stalled_plans', cron: '*/5 * * * *' };
