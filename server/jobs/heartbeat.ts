// graphile-worker leaves a killed process's jobs locked for four hours. Heartbeats free them in seconds.
import { countDistinct, lt, not, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { workerHeartbeats } from '../db/schema/workers';

export const HEARTBEAT_MS = 3000;
const longAgo = sql`now() - interval '15 seconds'`;
const isSilent = lt(workerHeartbeats.beatAt, longAgo);

/** Vouches for these pools, then frees the jobs of any for which nobody has vouched lately, or ever. */
export async function beat(db: Database, poolIds: string[]): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .select(sql`select unnest(${sql.param(poolIds)}::text[]), now()`)
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { beatAt: sql`now()` } });
  await db.delete(workerHeartbeats).where(isSilent);
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(locked_by)) from graphile_worker.jobs
    where locked_at < ${longAgo} and locked_by not in (select pool_id from ${workerHeartbeats})
    having count(*) > 0`);
}

/** A process's pools beat in one statement, and so at one instant. */
export async function countLiveWorkers(db: Database): Promise<number> {
  const [{ processes }] = await db
    .select({ processes: countDistinct(workerHeartbeats.beatAt) })
    .from(workerHeartbeats)
    .where(not(isSilent));
  return processes;
}
