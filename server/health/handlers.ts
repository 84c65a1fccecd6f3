import { sql } from 'drizzle-orm';

import type { healthRoutes } from '@/contract/health';

import { ApiError } from '../http/api-error';
import type { Handlers } from '../http/handler';
import { countLiveWorkers } from '../jobs/heartbeat';

export const healthHandlers: Handlers<typeof healthRoutes> = {
  async getHealth({ ctx }) {
    await ctx.db.execute(sql`select`);
    return { status: 'ok' };
  },

  async getReadiness({ ctx }) {
    const workers = await countLiveWorkers(ctx.db);
    if (workers === 0)
      throw new ApiError('unavailable', 'No worker is running, so plans and rides are waiting.');

    const isDue = sql`run_at <= now() and locked_at is null and attempts < max_attempts`;
    const { rows } = await ctx.db.execute<{
      dueJobs: number;
      failedJobs: number;
      oldestDueJobSec: number;
    }>(sql`
      select
        count(*) filter (where ${isDue})::int as "dueJobs",
        count(*) filter (where attempts >= max_attempts and locked_at is null and last_error is not null)::int as "failedJobs",
        coalesce(extract(epoch from now() - min(run_at) filter (where ${isDue})), 0)::int as "oldestDueJobSec"
      from graphile_worker.jobs`);
    return { workers, ...rows[0] };
  },
};
