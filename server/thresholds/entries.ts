import { eq, sql } from 'drizzle-orm';

import type { ThresholdEntry } from '@/contract/fitness';

import { oncePerConnection, type Queryable } from '../db/database';
import { thresholdEntries } from '../db/schema/training';

const entriesStatement = oncePerConnection((db) => {
  const { id, kind, value, source, effectiveDate, sequence, userId } = thresholdEntries;
  return db
    .select({ id, kind, value, source, effectiveDate })
    .from(thresholdEntries)
    .where(eq(userId, sql.placeholder('riderId')))
    .orderBy(effectiveDate, sequence)
    .prepare('threshold_entries');
});

/** Oldest first. */
export function readEntries(db: Queryable, riderId: string): Promise<ThresholdEntry[]> {
  return entriesStatement(db).execute({ riderId });
}
