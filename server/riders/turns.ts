import { Semaphore, withTimeout } from 'es-toolkit';

import { LIMITS } from '@/contract/limits';

import { ApiError } from '../http/api-error';

/** The work was not begun, so it is safe to ask for again. */
export class RiderBusy extends ApiError {
  constructor() {
    super('too_many_tries', 'Your earlier requests are still being worked on. Try again in a moment.', 5);
  }
}

/** `deadline`, by `performance.now()`, is when any further waiting should end in `RiderBusy`. */
type InTurn = <Result>(key: string, work: (deadline: number) => Promise<Result>) => Promise<Result>;

const WAIT_MS = LIMITS.turnWaitSec * 1000;

/** Runs `atOnce` pieces of work for each key. The rest wait in memory, in order, and hold nothing that others need. */
export function takeTurns(atOnce: number): InTurn {
  const queues = new Map<string, Semaphore>();
  return async (key, work) => {
    const deadline = performance.now() + WAIT_MS;
    const queue = queues.get(key) ?? new Semaphore(atOnce);
    queues.set(key, queue);
    function passTurnOn(): void {
      queue.release();
      if (queue.available === atOnce) queues.delete(key);
    }

    const mustWait = queue.available === 0;
    const turn = queue.acquire();
    if (mustWait) {
      await withTimeout(() => turn, WAIT_MS).catch(() => {
        void turn.then(passTurnOn);
        throw new RiderBusy();
      });
    }
    try {
      return await work(deadline);
    } finally {
      passTurnOn();
    }
  };
}
