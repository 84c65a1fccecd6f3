import { secondsInDay } from 'date-fns/constants';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';

import type { Settings } from '../settings';
import { connectionSetupError } from './connection-fault';
import { openDatabase } from './database';

/** Safe when several processes start at once: one migrates while the others wait. */
export async function migrateDatabase(settings: Settings, log: Logger): Promise<void> {
  // A migration may rewrite a large table.
  const db = openDatabase({ ...settings, DATABASE_TIMEOUT_SEC: secondsInDay }, log);
  const lockHolder = await db.$client.connect().catch((error: unknown) => {
    throw connectionSetupError(error);
  });
  try {
    await lockHolder.query("select pg_advisory_lock(hashtext('pacewright migrations'))");
    await runMigrations({ pgPool: db.$client });
    await migrate(db, { migrationsFolder: 'server/db/migrations' });
  } finally {
    // Closing the connection releases the lock.
    lockHolder.release(true);
    await db.$client.end();
  }
}
