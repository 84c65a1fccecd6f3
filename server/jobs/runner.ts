import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { parseCronItems, run, type WorkerEvents } from 'graphile-worker';

import type { ServerContext } from '../context';
import { beat, HEARTBEAT_MS } from './heartbeat';
import type { Job } from './job';
import { runnerOptions } from './tasks';

export interface JobRunner {
  /** Resolves once the jobs in hand are finished. */
  stop(): Promise<void>;
}

// New jobs wake a worker at once. The poll only finds delayed jobs and retries.
const POLL_MS = 500;
const RESTART_MS = 1000;

async function runPool(ctx: ServerContext, jobs: Job[], stopAsked: Promise<unknown>): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  let heartbeat: ReturnType<typeof setInterval> | undefined;
  events.on('pool:create', ({ workerPool }) => {
    const beatOnce = (): void =>
      void beat(ctx.db, workerPool.id).catch((err) => ctx.log.warn({ err }, 'A heartbeat failed'));
    beatOnce();
    heartbeat = setInterval(beatOnce, HEARTBEAT_MS);
  });

  const timed = jobs.flatMap(({ name, cron, priority }) =>
    cron ? [{ task: name, match: cron, options: { priority, jobKey: name, maxAttempts: 3 } }] : [],
  );
  try {
    const runner = await run({
      ...runnerOptions(ctx, jobs),
      events,
      parsedCronItems: parseCronItems(timed),
      concurrency: ctx.settings.WORKER_CONCURRENCY,
      pollInterval: POLL_MS,
    });
    await Promise.race([runner.promise, stopAsked.then(() => runner.stop())]);
  } finally {
    clearInterval(heartbeat);
  }
}

/** Works through the queue until stopped. A pool that gives up, as it does in a database outage, is replaced. */
export function runJobs(ctx: ServerContext, jobs: Job[]): JobRunner {
  const stopper = new AbortController();
  const stopAsked = once(stopper.signal, 'abort');
  const finished = (async () => {
    while (!stopper.signal.aborted) {
      await runPool(ctx, jobs, stopAsked).catch((err) => ctx.log.error({ err }, 'The worker pool stopped'));
      await Promise.race([sleep(RESTART_MS), stopAsked]);
    }
  })();
  return {
    stop() {
      stopper.abort();
      return finished;
    },
  };
}
