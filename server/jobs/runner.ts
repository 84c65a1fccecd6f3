import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { ServerContext } from '../context';
import { openDatabase } from '../db/database';
import type { Job } from './job';
import { type JobPool, startPool } from './pool';
import { beat, freeAbandonedJobs, freeJobsOf, HEARTBEAT_MS } from './recovery';

export interface JobRunner {
  /** Resolves once the jobs in hand are finished. */
  stop(): Promise<void>;
}

const RESTART_MS = 1000;
/** Apart from the jobs' own, so that a busy worker isn't taken for one that has died or lost its database. */
const QUEUE_CONNECTIONS = 3;

/**
 * Works through the queue until stopped. A pool that falters is replaced and gets no more heartbeats, so that
 * whatever it still holds is freed as a dead process's jobs are.
 */
export function runJobs(ctx: ServerContext, jobs: Job[]): JobRunner {
  const queueDb = openDatabase({ ...ctx.settings, DATABASE_POOL_SIZE: QUEUE_CONNECTIONS }, ctx.log);
  const stopper = new AbortController();
  const stopAsked = once(stopper.signal, 'abort');
  let soundPool: JobPool | null = null;
  const retiredIds = new Set<string>();

  async function work(): Promise<void> {
    const retirements: Promise<unknown>[] = [];
    while (!stopper.signal.aborted) {
      try {
        const pool = await startPool(ctx, queueDb, jobs);
        soundPool = pool;
        await Promise.race([pool.faltered, stopAsked]);
        retirements.push(pool.retire().then(() => retiredIds.add(pool.id)));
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

  async function tend({ id }: JobPool): Promise<void> {
    await beat(queueDb, id);
    // These are known to have ended, so their jobs needn't wait for the silence to be noticed.
    for (const retiredId of retiredIds)
      await freeJobsOf(queueDb, retiredId).then(() => retiredIds.delete(retiredId));
    await freeAbandonedJobs(queueDb);
  }

  const heartbeat = setInterval(() => {
    if (soundPool) tend(soundPool).catch((err) => ctx.log.warn({ err }, 'A heartbeat failed'));
  }, HEARTBEAT_MS);
  const working = work();
  return {
    async stop() {
      stopper.abort();
      await working;
      clearInterval(heartbeat);
      await queueDb.$client.end();
    },
  };
}
