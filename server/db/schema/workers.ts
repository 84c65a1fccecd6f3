import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './users';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  poolId: text().primaryKey(),
  beatAt: instant().notNull().defaultNow(),
});

/** Each version that has run on this database as a release, which keeps the dev entry out of it. */
export const releases = pgTable('releases', {
  version: text().primaryKey(),
  firstStartedAt: instant().notNull().defaultNow(),
});
