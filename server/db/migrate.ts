import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';

import { connectionSetupError } from './connection-fault';
import type { Database } from './database';

/** Safe when several processes start at once: one migrates while the others wait. */
export async function migrateDatabase(db: Database): Promise<void> {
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
  }
}
