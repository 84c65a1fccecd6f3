import { fork } from 'node:child_process';
import { getPriority, setPriority } from 'node:os';

import { version } from '@/package.json';

import { buildApi } from './api';
import { keepRunning } from './child-process';
import { closeContext, openContext, type ServerContext } from './context';
import { releases } from './db/schema/workers';
import { runUntilStopped, type Stop } from './lifecycle';
import { configuredServices } from './services';
import { loadEnvironment, readSettings, SetupError } from './settings';
import { startWorker } from './worker';

async function startApi(ctx: ServerContext): Promise<Stop> {
  const api = await buildApi(ctx);
  await api.listen({ port: ctx.settings.PORT, host: ctx.settings.HOST });
  return () => {
    // Otherwise a connection that is busy now would stay open after its reply, and hold up the shutdown.
    api.server.keepAliveTimeout = 1;
    return api.close();
  };
}

/** On a core that it shares with an API, requests go first and the worker still gets a quarter. */
const WORKER_NICENESS = 5;

async function startBackgroundWorker(ctx: ServerContext): Promise<Stop> {
  // Only root may become less nice.
  setPriority(Math.max(getPriority(), WORKER_NICENESS));
  return startWorker(ctx).stop;
}

/** The worker gets a process of its own, so that decoding rides never holds up a request or ends the API. */
async function startBoth(ctx: ServerContext): Promise<Stop> {
  const stopApi = await startApi(ctx);
  const stopWorker = keepRunning(() => fork(process.argv[1], ['worker']), ctx.log);
  return () => Promise.all([stopApi(), stopWorker()]);
}

const ROLES = new Map<string | undefined, (ctx: ServerContext) => Promise<Stop>>([
  [undefined, startBoth],
  ['api', startApi],
  ['worker', startBackgroundWorker],
]);

runUntilStopped(async () => {
  const start = ROLES.get(process.argv[2]);
  if (!start) throw new SetupError('Give "api" or "worker", or nothing to run both.');

  const environment = loadEnvironment();
  const ctx = await openContext(readSettings(environment), configuredServices(environment));
  await ctx.db.insert(releases).values({ version }).onConflictDoNothing();
  const stop = await start(ctx);
  // graphile-worker can release a connection twice in an outage, and that must not end the process.
  process.on('unhandledRejection', (err) => ctx.log.error({ err }, 'A failure went unhandled'));
  // For a supervisor that waits to hear it, as PM2 can.
  process.send?.('ready');
  return () => stop().then(() => closeContext(ctx));
});
