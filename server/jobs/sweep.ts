// Corrects three habits of graphile-worker that would keep riders waiting, or mislead an operator, after a fault.
import { sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { isAbandoned } from './heartbeat';
import type { Job } from './job';

/** Most faults are brief, so a job's first minutes cost it few of its tries. */
const isYoung = sql`created_at > now() - interval '5 minutes'`;
const QUICK_TRIES = 3;

/** They would stay locked for four hours. */
function freeAbandoned(db: Database): Promise<void> {
  return db.transaction(async (tx) => {
    const { rows } = await tx.execute<{ id: string; poolId: string; attempts: number }>(sql`
      select id, locked_by as "poolId", attempts - (${isYoung})::int as attempts
      from graphile_worker.jobs where ${isAbandoned} order by locked_by`);
    for (const { id, poolId, attempts } of rows) {
      await tx.execute(sql`select graphile_worker.force_unlock_workers(array[${poolId}])`);
      await tx.execute(
        sql`select from graphile_worker.reschedule_jobs(array[${id}::bigint], attempts => ${attempts})`,
      );
    }
  });
}

/** The waits nearly treble each time, so a few short faults in a row would put a ride off for minutes. */
function shortenWaits(db: Database): Promise<unknown> {
  const hasFailedOften = sql`attempts > ${QUICK_TRIES} and attempts < max_attempts`;
  const soon = sql`now() + interval '20 seconds'`;
  return db.execute(sql`
    select from graphile_worker.reschedule_jobs(
      array(select id from graphile_worker.jobs where ${isYoung} and ${hasFailedOften} and run_at > ${soon}),
      run_at => ${soon},
      attempts => ${QUICK_TRIES}
    )`);
}

/** A running job loses its key and its tries when it is queued again. If it then fails, it looks as if it gave up. */
function dropSuperseded(db: Database, jobs: Job[]): Promise<unknown> {
  const keyed = sql.param(jobs.filter(({ key, cron }) => key ?? cron).map(({ name }) => name));
  return db.execute(sql`
    select from graphile_worker.complete_jobs(
      array(select id from graphile_worker.jobs where key is null and task_identifier = any(${keyed}))
    )`);
}

/** Leaves alone every job that a live worker holds. */
export async function sweepQueue(db: Database, jobs: Job[]): Promise<void> {
  await freeAbandoned(db);
  await shortenWaits(db);
  await dropSuperseded(db, jobs);
}
