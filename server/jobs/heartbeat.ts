// graphile-worker leaves a killed process's jobs locked for four hours. Heartbeats free them in seconds.
import { lt, not, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { workerHeartbeats } from '../db/schema/workers';

export const HEARTBEAT_MS = 3000;
const isSilent = lt(workerHeartbeats.beatAt, sql`now() - interval '20 seconds'`);

export async function beat(db: Database, poolId: string): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .values({ poolId })
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { beatAt: sql`now()` } });
  await db.execute(sql`
    with silent as (delete from ${workerHeartbeats} where ${isSilent} returning pool_id)
    select graphile_worker.force_unlock_workers(array_agg(pool_id)) from silent having count(*) > 0`);
}

export async function countLiveWorkers(db: Database): Promise<number> {
  return db.$count(workerHeartbeats, not(isSilent));
}
