import { sql } from 'drizzle-orm';

import { SOURCE_PROVIDERS, type SourceProvider } from '@/domain/ride/recording';

import type { ServerContext } from '../context';
import type { Database, Queryable } from '../db/database';

/** Lower runs first. */
export const PRIORITY = { riderIsWaiting: -10, normal: 0, bulk: 10 } as const;

/** Each has its own slots in every worker, so an outside service that hangs holds up only its own jobs. */
export const LANES = ['main', 'coach', 'messages', ...SOURCE_PROVIDERS] as const;
export type Lane = (typeof LANES)[number];

/** Payloads hold ids only. One that names `riderId` is removed with that rider's account. */
export type JobPayload = { riderId?: string; provider?: SourceProvider } & Record<
  string,
  string | number | undefined
>;

/** Declared apart from its work, so that queueing a job needn't import what it does. */
export interface JobKind<Payload extends JobPayload> {
  name: string;
  /** Unless given, the lane of the `provider` in its payload, or else the main one. */
  lane?: Lane;
  priority?: number;
  /** 25 unless given. Waits between tries are under 10 s for five minutes, then grow to 6 hours. */
  maxAttempts?: number;
  /** A crontab pattern in UTC. However many workers there are, one of them runs it. */
  cron?: string;
  /** Jobs with the same key collapse into one while they wait. */
  key?(payload: Payload): string;
  /** Queueing it again doesn't move the time of one that is waiting. */
  keepsItsTime?: boolean;
}

export interface Attempt {
  /** From 1. */
  number: number;
  isLast: boolean;
}

/** Runs at least once and in any order, so it must be safe to repeat. */
export interface Job<Payload extends JobPayload = JobPayload> extends JobKind<Payload> {
  run(ctx: ServerContext, payload: Payload, attempt: Attempt): Promise<void>;
}

export function job<Payload extends JobPayload>(
  kind: JobKind<Payload>,
  run: Job<Payload>['run'],
): Job<Payload> {
  return { ...kind, run };
}

function riderFlag(lane: Lane, riderId: string): string {
  return `${lane}:${riderId}`;
}

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueue<Payload extends JobPayload>(
  db: Queryable,
  kind: JobKind<Payload>,
  payload: Payload,
  delaySec = 0,
): Promise<void> {
  const lane = kind.lane ?? payload.provider ?? 'main';
  const { riderId } = payload;
  const flags = riderId ? [lane, riderFlag(lane, riderId)] : [lane];
  const { rows } = await db.execute(sql`
    select id from graphile_worker.add_job(
      ${kind.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySec}),
      max_attempts => ${kind.maxAttempts ?? null},
      job_key => ${kind.key ? `${kind.name}:${kind.key(payload)}` : null},
      priority => ${kind.priority ?? PRIORITY.normal},
      flags => ${sql.param(flags)},
      job_key_mode => ${kind.keepsItsTime ? 'preserve_run_at' : 'replace'}
    )`);
  // graphile-worker adds nothing if a worker takes the job with this key at the same moment.
  if (rows[0].id === null) await enqueue(db, kind, payload, delaySec);
}

/** For a rider who has been deleted. A job of theirs that is running ends by itself. */
export async function removeRiderJobs(db: Database, riderId: string): Promise<void> {
  const flags = sql.param(LANES.map((lane) => riderFlag(lane, riderId)));
  await db.execute(
    sql`select from graphile_worker.complete_jobs(array(select id from graphile_worker.jobs where flags ?| ${flags}))`,
  );
}
