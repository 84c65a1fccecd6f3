import type { Logger } from 'pino';

import { type Database, openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { openPollDatabase } from './db/polls';
import { createLog } from './log';
import type { Services } from './services';
import type { Settings } from './settings';
import { recompute } from './training/recompute';

/** Everything a route or a job may use. */
export interface ServerContext extends Services {
  settings: Settings;
  db: Database;
  /** Only for finding a session and reading Today. */
  pollDb: Database;
  log: Logger;
  /** It calls on most subjects, so they are handed it and don't import it. `changeRider` runs it. */
  recompute: typeof recompute;
}

export async function openContext(
  settings: Settings,
  services: Services,
  log: Logger = createLog(settings.LOG_LEVEL),
): Promise<ServerContext> {
  await migrateDatabase(settings, log);
  return {
    ...services,
    settings,
    db: openDatabase(settings, log),
    pollDb: openPollDatabase(settings, log),
    log,
    recompute,
  };
}

export async function closeContext({ db, pollDb }: ServerContext): Promise<void> {
  await Promise.all([db.$client.end(), pollDb.$client.end()]);
}
