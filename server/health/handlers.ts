import { sql } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { healthRoutes } from '@/contract/health';

import { promptly } from '../db/connection-fault';
import { type Database, oncePerDatabase } from '../db/database';
import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { type Lane, LANES, PRIORITY } from '../jobs/job';
import { countLiveWorkers } from '../jobs/recovery';
import { GAVE_UP } from '../jobs/tasks';

/** For work that a rider is waiting on. Imports and tidying may queue for longer. */
const LATE_SEC = 60;
/** Reading the queue slows the workers, and anyone may ask. */
const REUSED_MS = 10_000;

type LaneState = {
  lane: Lane;
  dueJobs: number;
  failedJobs: number;
  oldestDueJobSec: number;
  isLate: boolean;
  isRetrying: boolean;
};

async function readLanes(db: Database): Promise<LaneState[]> {
  const isDue = sql`run_at <= now() and locked_at is null and attempts < max_attempts`;
  // A running job loses its key and its tries when it is queued again. If it then fails, it only looks as if it gave up.
  const gaveUp = sql`attempts >= max_attempts and locked_at is null and starts_with(last_error, ${GAVE_UP})`;
  const { rows } = await db.execute<LaneState>(sql`
    select
      coalesce((select lane from unnest(${sql.param(LANES)}::text[]) as lane where flags ? lane), 'main') as lane,
      count(*) filter (where ${isDue})::int as "dueJobs",
      count(*) filter (where ${gaveUp})::int as "failedJobs",
      coalesce(extract(epoch from now() - min(run_at) filter (where ${isDue})), 0)::int as "oldestDueJobSec",
      bool_or(${isDue} and priority < ${PRIORITY.bulk} and run_at < now() - make_interval(secs => ${LATE_SEC})) as "isLate",
      bool_or(last_error is not null and attempts < max_attempts) as "isRetrying"
    from graphile_worker.jobs group by 1 order by 1`);
  return rows;
}

const recentLanes = oncePerDatabase((db) => {
  let recent: { lanes: LaneState[]; until: number } | undefined;
  return async () => {
    if (!recent || performance.now() > recent.until)
      recent = { lanes: await readLanes(db), until: performance.now() + REUSED_MS };
    return recent.lanes;
  };
});

export const healthHandlers: Handlers<typeof healthRoutes> = {
  async getHealth({ ctx }) {
    await promptly(ctx.db.execute(sql`select`));
    return { status: 'ok' };
  },

  async getReadiness({ ctx }) {
    const workers = await promptly(countLiveWorkers(ctx.db));
    if (workers === 0)
      throw new ApiError('unavailable', 'No worker is running, so plans and rides are waiting.');

    const lanes = await recentLanes(ctx.db)();
    // An outside service that is slow is no reason to take this server out of use.
    if (lanes.some(({ lane, isLate }) => lane === 'main' && isLate))
      throw new ApiError('unavailable', `The workers are over ${LATE_SEC} s behind, so riders are waiting.`);
    return {
      workers,
      dueJobs: sumBy(lanes, ({ dueJobs }) => dueJobs),
      failedJobs: sumBy(lanes, ({ failedJobs }) => failedJobs),
      oldestDueJobSec: Math.max(0, ...lanes.map(({ oldestDueJobSec }) => oldestDueJobSec)),
      troubledLanes: lanes.filter(({ isLate, isRetrying }) => isLate || isRetrying).map(({ lane }) => lane),
    };
  },
};
