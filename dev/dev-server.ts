import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { sendDueReminders } from '@/server/ability/reminders';
import { buildApi } from '@/server/api';
import { closeContext, openContext } from '@/server/context';
import type { Stop } from '@/server/lifecycle';
import { runDueMidnights } from '@/server/plans/midnight';
import { configuredServices } from '@/server/services';
import { type Environment, loadEnvironment, readSettings } from '@/server/settings';

import { expoOrigins } from './addresses';
import { seedDemoRider } from './demo/demo-rider';
import { createDevClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import type { DevTools } from './dev-tools';
import { ensureDatabase, localDatabaseUrl } from './local-database';
import { refuseReleaseDatabase } from './release-database';
import { standInEnvironment, startStandIns } from './stand-ins';
import { localReceipts } from './store-stand-in';
import { tieTo } from './tie-to';

/** Never the `.env` in the project's folder, which holds a release's database and keys. */
export function loadDevEnvironment(): Environment {
  return loadEnvironment(path.join(__dirname, '.env'));
}

function devDefaults(given: Environment, networkHost?: string): Environment {
  return {
    HOST: networkHost ? '0.0.0.0' : '127.0.0.1',
    DATABASE_URL: localDatabaseUrl('pacewright_dev'),
    SECRET_KEY: 'a key for development only, never for release',
    WEB_ORIGINS: expoOrigins(given).join(),
    APP_SCHEMES: 'pacewright,exp',
    WEB_DIR: 'dev/dist',
    AUTH_REQUESTS_PER_HOUR: '1000000000',
    RIDER_REQUESTS_PER_MINUTE: '1000000000',
    SOURCE_CALLS_PER_DAY: '1000000000',
    LOG_LEVEL: 'warn',
  };
}

interface DevServerOptions {
  /** Lets a phone on the same network reach the API and the consent pages. */
  networkHost?: string;
  hasDemoRider?: boolean;
}

/** The API, a worker and every stand-in. A setting in `given` wins over a stand-in's. */
export async function startDevServer(
  given: Environment,
  { networkHost, hasDemoRider = true }: DevServerOptions = {},
): Promise<DevTools & { stop: Stop }> {
  const chosen = { ...devDefaults(given, networkHost), ...given };
  const settings = readSettings(chosen);
  await ensureDatabase(settings.DATABASE_URL);
  await refuseReleaseDatabase(settings.DATABASE_URL);

  const clock = createDevClock();
  const standIns = await startStandIns(settings, clock, networkHost);
  const environment = {
    PUBLIC_URL: `http://${networkHost ?? 'localhost'}:${settings.PORT}`,
    ...standInEnvironment(standIns),
    ...chosen,
  };
  const ctx = await openContext(readSettings(environment), {
    ...configuredServices(environment),
    clock,
    receipts: localReceipts,
  });

  // Before the worker, whose start would wait for the seed's one long transaction.
  if (hasDemoRider) await seedDemoRider({ ctx, ...standIns });

  const worker = fork(path.join(__dirname, 'worker.ts'), { env: { ...process.env, ...environment } });
  const stopWorker = tieTo(worker);
  async function moveClock(now: Date): Promise<void> {
    clock.offsetMs = now.getTime() - Date.now();
    worker.send(clock.offsetMs);
    await once(worker, 'message');
    await runDueMidnights(ctx);
    await sendDueReminders(ctx);
  }
  const dev: DevTools = { ...standIns, ctx, moveClock };

  const api = await buildApi(ctx);
  registerDevRoutes(api, dev);
  await api.listen({ port: ctx.settings.PORT, host: ctx.settings.HOST });

  return {
    ...dev,
    async stop() {
      await Promise.all([api.close(), stopWorker()]);
      await Promise.all([closeContext(ctx), ...Object.values(standIns).map((standIn) => standIn.close())]);
    },
  };
}
