import { and, eq } from 'drizzle-orm';

import { connections } from '../db/schema/sources';
import { enqueue } from '../jobs/job';
import type { RiderScope } from '../riders/rider-scope';
import { linkPayload, SYNC_CALENDAR } from './job-kinds';

/** Cheap to call often: a sync that finds the week unchanged makes no call to the source. */
export async function queueCalendarSync({ tx, riderId }: RiderScope): Promise<void> {
  const { id, userId, provider, sendsWorkouts } = connections;
  const sending = await tx
    .select({ id, userId, provider })
    .from(connections)
    .where(and(eq(userId, riderId), sendsWorkouts));
  for (const connection of sending) await enqueue(tx, SYNC_CALENDAR, linkPayload(connection));
}
