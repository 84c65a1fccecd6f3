import { eq, sql } from 'drizzle-orm';

import type { LocalDate } from '@/domain/calendar';

import { oncePerConnection } from '../db/database';
import { unsettledDays } from '../db/schema/training';
import { enqueue, type JobKind } from '../jobs/job';
import type { RiderScope } from '../riders/rider-scope';

export const RECOMPUTE: JobKind<{ riderId: string }> = {
  name: 'settle_leftovers',
  key: ({ riderId }) => riderId,
};
/** Each change puts the job off again, so it leaves a running import alone. */
const LEFTOVERS_AFTER_SEC = 10;
const queuedIn = new WeakSet<RiderScope>();

const markStatement = oncePerConnection((db) =>
  db
    .insert(unsettledDays)
    .select(sql`select ${sql.placeholder('riderId')}::uuid, unnest(${sql.placeholder('dates')}::date[])`)
    .onConflictDoNothing()
    .prepare('mark_days_changed'),
);

/** Notes that the rides of these days have changed. Should the caller die before it recomputes, a job does. */
export async function markDaysChanged(scope: RiderScope, dates: LocalDate[]): Promise<void> {
  const { tx, riderId } = scope;
  await markStatement(tx).execute({ riderId, dates });
  if (!queuedIn.has(scope)) await enqueue(tx, RECOMPUTE, { riderId }, LEFTOVERS_AFTER_SEC);
  queuedIn.add(scope);
}

const takeStatement = oncePerConnection((db) =>
  db
    .delete(unsettledDays)
    .where(eq(unsettledDays.userId, sql.placeholder('riderId')))
    .returning({ date: unsettledDays.date })
    .prepare('take_changed_days'),
);

/** Oldest first. They come back if the transaction fails. */
export async function takeChangedDays({ tx, riderId }: RiderScope): Promise<LocalDate[]> {
  const days = await takeStatement(tx).execute({ riderId });
  return days.map(({ date }) => date).sort();
}
