import { EventEmitter } from 'node:events';

import { once } from 'es-toolkit';
import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { type Job, LANES } from './job';
import { beat, retrySoon } from './recovery';
import { shareSlots } from './slots';
import { runnerOptions } from './tasks';

// New jobs wake a worker at once. The poll only finds delayed jobs and retries.
const POLL_MS = 1000;

export interface JobPool {
  id: string;
  /**
   * Resolves when the queue's own use of the database fails. The pool may then hold a job that it knows nothing
   * of, or one whose outcome it couldn't save.
   */
  faltered: Promise<unknown>;
  /** Takes no more jobs, and resolves once those in hand are finished. */
  retire(): Promise<unknown>;
}

export async function startPool(ctx: ServerContext, queueDb: Database, jobs: Job[]): Promise<JobPool> {
  const events: WorkerEvents = new EventEmitter();
  const id = new Promise<string>((resolve) =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
  );
  const faltered = new Promise((resolve) => {
    for (const event of ['worker:getJob:error', 'pool:gracefulShutdown', 'stop'] as const)
      events.once(event, resolve);
  });
  events.on('job:error', ({ job }) => {
    retrySoon(queueDb, job).catch((err) => ctx.log.warn({ err }, "A job's wait couldn't be shortened"));
  });
  const firstBeat = once(async () => beat(queueDb, await id));
  const fullFlags = shareSlots(events, ctx.settings.WORKER_CONCURRENCY);
  let isRetiring = false;
  events.once('pool:gracefulShutdown', () => (isRetiring = true));
  const timed = jobs.flatMap(({ name, cron, priority }) =>
    cron ? [{ task: name, match: cron, options: { priority, jobKey: name, maxAttempts: 3 } }] : [],
  );
  const runner = await run({
    ...runnerOptions(ctx, jobs),
    pgPool: queueDb.$client,
    events,
    parsedCronItems: parseCronItems(timed),
    concurrency: LANES.length * ctx.settings.WORKER_CONCURRENCY,
    async forbiddenFlags() {
      const full = await firstBeat().then(fullFlags);
      // While jobs queue for connections, one more would only bring them all nearer to timing out.
      const isFull = ctx.db.$client.waitingCount > 0;
      return isFull || isRetiring ? [...LANES] : full;
    },
    pollInterval: POLL_MS,
  });
  // `stop` rejects if the runner has already stopped itself.
  return { id: await id, faltered, retire: () => Promise.allSettled([runner.stop(), runner.promise]) };
}
