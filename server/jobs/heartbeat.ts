import { countDistinct, lt, not, sql } from 'drizzle-orm';

import type { Database } from '../db/database';
import { workerHeartbeats } from '../db/schema/workers';

export const HEARTBEAT_MS = 3000;
const longAgo = sql`now() - interval '15 seconds'`;
const isSilent = lt(workerHeartbeats.beatAt, longAgo);

/** Of a job, just after a beat: its pool has fallen silent, or died before it was ever heard from. */
export const isAbandoned = sql`locked_at < ${longAgo} and locked_by not in (select pool_id from ${workerHeartbeats})`;

/** Vouches for these pools, and forgets the silent ones. */
export async function beat(db: Database, poolIds: string[]): Promise<void> {
  await db
    .insert(workerHeartbeats)
    .select(sql`select unnest(${sql.param(poolIds)}::text[]), now()`)
    .onConflictDoUpdate({ target: workerHeartbeats.poolId, set: { beatAt: sql`now()` } });
  await db.delete(workerHeartbeats).where(isSilent);
}

/** A process's pools beat in one statement, and so at one instant. */
export async function countLiveWorkers(db: Database): Promise<number> {
  const [{ processes }] = await db
    .select({ processes: countDistinct(workerHeartbeats.beatAt) })
    .from(workerHeartbeats)
    .where(not(isSilent));
  return processes;
}
