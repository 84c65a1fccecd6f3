import { connectionSetupError, isDatabaseOutage } from './db/connection-fault';
import { SetupError } from './settings';

const SHUTDOWN_LIMIT_MS = 25_000;

export type Stop = () => Promise<unknown>;

/** Ends the process: with one plain message for a wrong setting or an absent database, or else with the whole error. */
export function exitWithFault(fault: unknown): never {
  const error = isDatabaseOutage(fault) ? connectionSetupError(fault) : fault;
  if (!(error instanceof SetupError)) throw error;
  process.stderr.write(`${error.message}\n`);
  process.exit(1);
}

/** Runs until a signal comes or the parent process goes, then lets the work in hand finish. */
export function runUntilStopped(start: () => Promise<Stop>): void {
  const stopAsked = new Promise((resolve) => {
    for (const event of ['SIGINT', 'SIGTERM', 'disconnect']) process.on(event, resolve);
  });
  start()
    .then(async (stop) => {
      await stopAsked;
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS);
      await stop();
      process.exit();
    })
    .catch(exitWithFault);
}
