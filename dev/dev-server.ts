import { fork } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';

import { buildApi } from '@/server/api';
import { tieTo } from '@/server/child-process';
import { closeContext, openContext } from '@/server/context';
import type { Stop } from '@/server/lifecycle';
import { runDueMidnights } from '@/server/plans/midnight';
import { configuredServices } from '@/server/services';
import { type Environment, readSettings } from '@/server/settings';

import { expoOrigins } from './addresses';
import { createDevClock } from './dev-clock';
import { registerDevRoutes } from './dev-routes';
import type { DevTools } from './dev-tools';
import { ensureDatabase, localDatabaseUrl } from './local-database';
import { startMailCatcher } from './mail-catcher';
import { localReceipts } from './store-stand-in';

function devDefaults(given: Environment): Environment {
  return {
    DATABASE_URL: localDatabaseUrl('pacewright_dev'),
    SECRET_KEY: 'a key for development only, never for release',
    WEB_ORIGINS: expoOrigins(given).join(),
    WEB_DIR: 'dev/dist',
    AUTH_REQUESTS_PER_HOUR: '1000000000',
    LOG_LEVEL: 'warn',
  };
}

/** The API, a worker and every stand-in. A setting in `given` wins over a stand-in's. */
export async function startDevServer(given: Environment): Promise<DevTools & { stop: Stop }> {
  const chosen = { ...devDefaults(given), ...given };
  await ensureDatabase(readSettings(chosen).DATABASE_URL);

  const clock = createDevClock();
  const mail = await startMailCatcher();
  const environment = { SMTP_URL: mail.url, MAIL_FROM: 'Pacewright <coach@pacewright.example>', ...chosen };
  const ctx = await openContext(readSettings(environment), {
    ...configuredServices(environment),
    clock,
    receipts: localReceipts,
  });

  const worker = fork(path.join(__dirname, 'worker.ts'), { env: { ...process.env, ...environment } });
  const stopWorker = tieTo(worker);
  async function moveClock(now: Date): Promise<void> {
    clock.offsetMs = now.getTime() - Date.now();
    worker.send(clock.offsetMs);
    await once(worker, 'message');
    await runDueMidnights(ctx);
  }
  const dev: DevTools = { ctx, mail, pushGateway: { pushes: [] }, moveClock };

  const api = await buildApi(ctx);
  registerDevRoutes(api, dev);
  await api.listen({ port: ctx.settings.PORT, host: ctx.settings.HOST });

  return {
    ...dev,
    async stop() {
      await Promise.all([api.close(), stopWorker()]);
      await Promise.all([mail.close(), closeContext(ctx)]);
    },
  };
}
