import { Semaphore } from 'es-toolkit';

import { LIMITS } from '@/contract/limits';

import { ApiError } from '../http/api-error';

/** The work was not begun, so it is safe to ask for again. */
export class RiderBusy extends ApiError {
  constructor() {
    super('too_many_tries', 'Your earlier requests are still being worked on. Try again in a moment.', 5);
  }
}

/** `refuseIfLate` throws `RiderBusy` once the wait has been too long. */
type InTurn = <Result>(key: string, work: (refuseIfLate: () => void) => Promise<Result>) => Promise<Result>;

/** Runs `atOnce` pieces of work for each key. The rest wait in memory, in order, and hold nothing that others need. */
export function takeTurns(atOnce: number): InTurn {
  const queues = new Map<string, Semaphore>();
  return async (key, work) => {
    const deadline = performance.now() + LIMITS.turnWaitSec * 1000;
    function refuseIfLate(): void {
      if (performance.now() > deadline) throw new RiderBusy();
    }

    const queue = queues.get(key) ?? new Semaphore(atOnce);
    queues.set(key, queue);
    await queue.acquire();
    try {
      refuseIfLate();
      return await work(refuseIfLate);
    } finally {
      queue.release();
      if (queue.available === atOnce) queues.delete(key);
    }
  };
}
