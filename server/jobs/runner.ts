import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../context';
import type { Job } from './job';
import { type JobPool, startPool } from './pool';
import { beat, freeAbandonedJobs, HEARTBEAT_MS } from './recovery';

export interface JobRunner {
  /** Resolves once the jobs in hand are finished. */
  stop(): Promise<void>;
}

const RESTART_MS = 1000;

/**
 * Works through the queue until stopped. A pool that falters is replaced and gets no more heartbeats, so that
 * whatever it still holds is freed as a dead process's jobs are.
 */
export function runJobs(ctx: ServerContext, jobs: Job[]): JobRunner {
  const stopper = new AbortController();
  const stopAsked = once(stopper.signal, 'abort');
  let soundPool: JobPool | null = null;

  async function work(): Promise<void> {
    const retirements: Promise<unknown>[] = [];
    while (!stopper.signal.aborted) {
      try {
        soundPool = await startPool(ctx, jobs);
        await Promise.race([soundPool.faltered, stopAsked]);
        retirements.push(soundPool.retire());
        if (stopper.signal.aborted) break;
        soundPool = null;
        ctx.log.warn('A worker pool lost touch with the database, and is being replaced');
      } catch (err) {
        ctx.log.error({ err }, "A worker pool couldn't start");
      }
      await Promise.race([sleep(RESTART_MS), stopAsked]);
    }
    await Promise.all(retirements);
  }

  const heartbeat = setInterval(() => {
    if (!soundPool) return;
    beat(ctx.db, soundPool.id)
      .then(() => freeAbandonedJobs(ctx.db))
      .catch((err) => ctx.log.warn({ err }, 'A heartbeat failed'));
  }, HEARTBEAT_MS);
  const working = work();
  return {
    async stop() {
      stopper.abort();
      await working;
      clearInterval(heartbeat);
    },
  };
}
