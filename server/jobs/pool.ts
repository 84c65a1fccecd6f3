import { EventEmitter } from 'node:events';

import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../context';
import type { Job } from './job';
import { runnerOptions } from './tasks';

// New jobs wake a worker at once. The poll only finds delayed jobs and retries.
const POLL_MS = 500;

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

export async function startPool(ctx: ServerContext, jobs: Job[]): Promise<JobPool> {
  const events: WorkerEvents = new EventEmitter();
  const id = new Promise<string>((resolve) =>
    events.once('pool:create', ({ workerPool }) => resolve(workerPool.id)),
  );
  const faltered = new Promise((resolve) => {
    for (const event of ['worker:getJob:error', 'pool:gracefulShutdown', 'stop'] as const)
      events.once(event, resolve);
  });
  const timed = jobs.flatMap(({ name, cron, priority }) =>
    cron ? [{ task: name, match: cron, options: { priority, jobKey: name, maxAttempts: 3 } }] : [],
  );
  const runner = await run({
    ...runnerOptions(ctx, jobs),
    events,
    parsedCronItems: parseCronItems(timed),
    concurrency: ctx.settings.WORKER_CONCURRENCY,
    pollInterval: POLL_MS,
  });
  // `stop` rejects if the runner has already stopped itself.
  return { id: await id, faltered, retire: () => Promise.allSettled([runner.stop(), runner.promise]) };
}
