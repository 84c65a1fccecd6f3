import { countBy, Mutex } from 'es-toolkit';
import type { WorkerEvents } from 'graphile-worker';

import { type Lane, LANES } from './job';

/**
 * Keeps each lane of a pool to `laneSlots` jobs at once, and each rider to half of a lane. A job's flags name both.
 * Gives the function for graphile-worker's `forbiddenFlags`.
 */
export function shareSlots(events: WorkerEvents, laneSlots: number): () => Promise<string[]> {
  const flagsBySlot = new Map<string, string[]>();
  // Slots ask for a job one at a time. Asking together, they would all find the same lane empty and fill it many times over.
  const asking = new Mutex();

  events.on('job:start', ({ worker, job }) => {
    flagsBySlot.set(worker.workerId, Object.keys(job.flags ?? { main: true }));
    asking.release();
  });
  events.on('worker:getJob:empty', () => asking.release());
  events.on('worker:getJob:error', () => asking.release());
  events.on('job:complete', ({ worker }) => flagsBySlot.delete(worker.workerId));

  const slotsFor = (flag: string): number =>
    LANES.includes(flag as Lane) ? laneSlots : Math.ceil(laneSlots / 2);
  return async () => {
    await asking.acquire();
    const running = countBy([...flagsBySlot.values()].flat(), (flag) => flag);
    return Object.keys(running).filter((flag) => running[flag] >= slotsFor(flag));
  };
}
