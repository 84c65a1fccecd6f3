import { eq } from 'drizzle-orm';

import type { ThresholdEntry } from '@/contract/fitness';

import type { Queryable } from '../db/database';
import { thresholdEntries } from '../db/schema/training';

/** Oldest first. */
export async function readEntries(db: Queryable, riderId: string): Promise<ThresholdEntry[]> {
  const { id, kind, value, source, effectiveDate, sequence, userId } = thresholdEntries;
  return db
    .select({ id, kind, value, source, effectiveDate })
    .from(thresholdEntries)
    .where(eq(userId, riderId))
    .orderBy(effectiveDate, sequence);
}
