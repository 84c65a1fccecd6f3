import { pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from './users';

export const workerHeartbeats = pgTable('worker_heartbeats', {
  poolId: text().primaryKey(),
  beatAt: instant().notNull().defaultNow(),
});
