import { sql } from 'drizzle-orm';

import type { ServerContext } from '../context';
import type { Queryable } from '../db/database';

/** Lower runs first. */
export const PRIORITY = { riderIsWaiting: -10, normal: 0, bulk: 10 } as const;

/** Payloads hold ids only. One that names `riderId` is removed with that rider's account. */
export type JobPayload = { riderId?: string } & Record<string, string | number | undefined>;

/** Declared apart from its work, so that queueing a job needn't import what it does. */
export interface JobKind<Payload extends JobPayload> {
  name: string;
  /** Gives it slots apart from the main ones in every worker, so that a slow model or gateway holds up no ride. */
  lane?: 'coach' | 'messages';
  priority?: number;
  /** 25 unless given. Waits between tries are about 20 s at most for five minutes, then grow to 6 hours. */
  maxAttempts?: number;
  /** A crontab pattern in UTC. However many workers there are, one of them runs it. */
  cron?: string;
  /** Jobs with the same key collapse into one while they wait. */
  key?(payload: Payload): string;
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

/** Given a transaction, the job exists only if that transaction commits. */
export async function enqueue<Payload extends JobPayload>(
  db: Queryable,
  kind: JobKind<Payload>,
  payload: Payload,
  delaySec = 0,
): Promise<void> {
  const { rows } = await db.execute(sql`
    select id from graphile_worker.add_job(
      ${kind.name},
      ${JSON.stringify(payload)}::json,
      run_at => now() + make_interval(secs => ${delaySec}),
      max_attempts => ${kind.maxAttempts ?? null},
      job_key => ${kind.key ? `${kind.name}:${kind.key(payload)}` : null},
      priority => ${kind.priority ?? PRIORITY.normal}
    )`);
  // graphile-worker adds nothing if a worker takes the job with this key at the same moment.
  if (rows[0].id === null) await enqueue(db, kind, payload, delaySec);
}

export async function removeRiderJobs(db: Queryable, riderId: string): Promise<void> {
  // graphile-worker's public view leaves payloads out, and its functions spare jobs that are running.
  await db.execute(sql`delete from graphile_worker._private_jobs where payload ->> 'riderId' = ${riderId}`);
}
