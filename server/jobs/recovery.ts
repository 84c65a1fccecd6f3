// graphile-worker keeps a dead worker's jobs locked for four hours, and nearly trebles the wait after each failure.
// Both would keep riders waiting long after a brief fault. Its jobs view is too costly to poll, so it is read only
// when a pool has died, and once a day.
import { setTimeout as sleep } from 'node:timers/promises';

import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { eq, lt, not, sql } from 'drizzle-orm';
import { retry } from 'es-toolkit';
import type { Job as QueuedJob } from 'graphile-worker';

import { isDatabaseOutage } from '../db/connection-fault';
import type { Database } from '../db/database';
import { workerHeartbeats } from '../db/schema/workers';
import { job, PRIORITY } from './job';

export const HEARTBEAT_MS = 3000;
/** Most faults are brief, so a job's first minutes cost it few of its tries. */
const YOUNG_SEC = 300;
/** The queue's own waits are 3 s, 7 s and then 20 s. A job that allows only one more try than this still gets to its last. */
const QUICK_TRIES = 3;
const QUICK_WAIT_MS = 8000;

const { poolId, beatAt } = workerHeartbeats;
const isSilent = lt(beatAt, sql`now() - interval '15 seconds'`);

/** A pool beats once before it takes a job, so none can die unheard of. */
export async function beat(db: Database, id: string): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values({ poolId: id })
    .onConflictDoUpdate({ target: poolId, set: { beatAt: sql`now()` } });
}

export function countLiveWorkers(db: Database): Promise<number> {
  return db.$count(workerHeartbeats, not(isSilent));
}

/** Gives a dead pool's jobs to the others. It is forgotten last, so that a fault halfway leaves none locked. */
export async function freeJobsOf(db: Database, id: string): Promise<void> {
  const { rows: young } = await db.execute<{ id: string; attempts: number }>(sql`
    select id, attempts from graphile_worker.jobs
    where locked_by = ${id} and created_at > now() - make_interval(secs => ${YOUNG_SEC})`);
  await db.execute(sql`select graphile_worker.force_unlock_workers(array[${id}])`);
  for (const { id: jobId, attempts } of young) {
    await db.execute(
      sql`select from graphile_worker.reschedule_jobs(array[${jobId}::bigint], attempts => ${Math.min(attempts - 1, QUICK_TRIES)})`,
    );
  }
  await db.delete(workerHeartbeats).where(eq(poolId, id));
}

export async function freeAbandonedJobs(db: Database): Promise<void> {
  for (const silent of await db.select().from(workerHeartbeats).where(isSilent))
    await freeJobsOf(db, silent.poolId);
}

/** Cuts short the wait of a young job that has just failed. If this is lost, the queue's own wait stands. */
export async function retrySoon(
  db: Database,
  { id, attempts, max_attempts, created_at }: QueuedJob,
  waitMs = QUICK_WAIT_MS,
): Promise<void> {
  const isYoung = differenceInSeconds(new Date(), created_at) < YOUNG_SEC;
  if (!isYoung || attempts < QUICK_TRIES || attempts >= max_attempts) return;
  const makeDue = sql`
    select from graphile_worker.reschedule_jobs(array[${id}::bigint], run_at => now(), attempts => ${QUICK_TRIES})`;
  await sleep(waitMs, null, { ref: false });
  await retry(() => db.execute(makeDue), { retries: 30, delay: 1000, shouldRetry: isDatabaseOutage });
}

/** A job that gave up stays a week, for the operator to see. */
export const tidyQueue = job(
  { name: 'tidy-queue', cron: '41 3 * * *', priority: PRIORITY.bulk },
  async ({ db }) => {
    await db.execute(sql`
    select from graphile_worker.complete_jobs(array(
      select id from graphile_worker.jobs where attempts >= max_attempts and updated_at < now() - interval '7 days'
    ))`);
  },
);
