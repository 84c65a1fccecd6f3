import { type JobKind, PRIORITY } from '../jobs/job';

type RiderJob = JobKind<{ riderId: string }>;
type TimedJob = JobKind<Record<string, never>>;

export const GENERATE_PLAN: RiderJob = {
  name: 'generate_plan',
  lane: 'coach',
  priority: PRIORITY.riderIsWaiting,
  maxAttempts: 4,
  key: ({ riderId }) => riderId,
};
export const EXTEND_MODEL_PLAN: RiderJob = {
  name: 'extend_model_plan',
  lane: 'coach',
  priority: PRIORITY.bulk,
  maxAttempts: 3,
  key: ({ riderId }) => riderId,
};
export const PASS_MIDNIGHT: RiderJob = {
  name: 'pass_midnight',
  priority: PRIORITY.bulk,
  key: ({ riderId }) => riderId,
};

export const QUEUE_MIDNIGHTS: TimedJob = { name: 'queue_midnights', cron: '*/5 * * * *' };
export const FAIL_STALLED_PLANS: TimedJob = { name: 'fail_stalled_plans', cron: '*/5 * * * *' };
