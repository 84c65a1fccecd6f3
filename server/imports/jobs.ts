import { and, eq, lt, or, sql } from 'drizzle-orm';

import { rideImports } from '../db/schema/imports';
import { type Job, job, PRIORITY } from '../jobs/job';
import { IMPORT_RIDES } from './import-job';
import { runImportSlice } from './run-import';

// An upload cleans up after itself unless its API process was killed.
const isAbandoned = and(
  eq(rideImports.status, 'receiving'),
  lt(rideImports.activeAt, sql`now() - interval '15 minutes'`),
);
const isOld = lt(rideImports.activeAt, sql`now() - interval '7 days'`);

export const TIDY_IMPORTS = { name: 'tidy-imports', cron: '*/15 * * * *', priority: PRIORITY.bulk };

export const importJobs: Job[] = [
  job(IMPORT_RIDES, runImportSlice),
  job(TIDY_IMPORTS, async ({ db }) => {
    await db.delete(rideImports).where(or(isAbandoned, isOld));
  }),
];
