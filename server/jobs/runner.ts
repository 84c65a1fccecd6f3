import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { groupBy } from 'es-toolkit';

import type { ServerContext } from '../context';
import { beat, HEARTBEAT_MS } from './heartbeat';
import type { Job } from './job';
import { startPool } from './pool';
import { sweepQueue } from './sweep';

export interface JobRunner {
  /** Resolves once the jobs in hand are finished. */
  stop(): Promise<void>;
}

const RESTART_MS = 1000;

/**
 * Works through the queue until stopped, with one pool for each lane. A pool that falters is replaced and gets no
 * more heartbeats, so that whatever it still holds is freed as a dead process's jobs are.
 */
export function runJobs(ctx: ServerContext, jobs: Job[]): JobRunner {
  const stopper = new AbortController();
  const stopAsked = once(stopper.signal, 'abort');
  const soundPoolIds = new Set<string>();

  async function workLane(laneJobs: Job[]): Promise<void> {
    const retirements: Promise<unknown>[] = [];
    while (!stopper.signal.aborted) {
      try {
        const pool = await startPool(ctx, laneJobs);
        soundPoolIds.add(pool.id);
        await Promise.race([pool.faltered, stopAsked]);
        retirements.push(pool.retire());
        if (stopper.signal.aborted) break;
        soundPoolIds.delete(pool.id);
        ctx.log.warn('A worker pool lost touch with the database, and is being replaced');
      } catch (err) {
        ctx.log.error({ err }, "A worker pool couldn't start");
      }
      await Promise.race([sleep(RESTART_MS), stopAsked]);
    }
    await Promise.all(retirements);
  }

  const heartbeat = setInterval(() => {
    beat(ctx.db, [...soundPoolIds])
      .then(() => sweepQueue(ctx.db, jobs))
      .catch((err) => ctx.log.warn({ err }, 'A heartbeat failed'));
  }, HEARTBEAT_MS);
  const lanes = Object.values(groupBy(jobs, ({ lane }) => lane ?? 'main')).map(workLane);
  return {
    async stop() {
      stopper.abort();
      await Promise.all(lanes);
      clearInterval(heartbeat);
    },
  };
}
