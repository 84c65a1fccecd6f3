import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import { noop } from 'es-toolkit';
import type { Logger } from 'pino';

import type { Stop } from './lifecycle';

const RESTART_MS = 1000;

/** Starts a child again whenever it ends, until it is stopped. */
export function keepRunning(start: () => ChildProcess, log: Logger): Stop {
  const stopper = new AbortController();
  let child = start();
  async function watch(): Promise<void> {
    for (;;) {
      const [code, signal] = await once(child, 'exit');
      await sleep(RESTART_MS, null, { signal: stopper.signal }).catch(noop);
      if (stopper.signal.aborted) return;
      log.error({ code, signal }, 'A child process ended, and is being started again');
      child = start();
    }
  }
  const watching = watch();
  return () => {
    stopper.abort();
    child.kill();
    return watching;
  };
}
