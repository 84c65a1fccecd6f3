import { and, eq, sql } from 'drizzle-orm';

import { oncePerConnection } from '../db/database';
import { connections } from '../db/schema/sources';
import { enqueue } from '../jobs/job';
import type { RiderScope } from '../riders/rider-scope';
import { linkPayload, SYNC_CALENDAR } from './job-kinds';

const sendingLinks = oncePerConnection((db) => {
  const { id, userId, provider, sendsWorkouts } = connections;
  return db
    .select({ id, userId, provider })
    .from(connections)
    .where(and(eq(userId, sql.placeholder('riderId')), sendsWorkouts))
    .prepare('sending_links');
});

/** Cheap to call often: a sync that finds the week unchanged makes no call to the source. */
export async function queueCalendarSync({ tx, riderId }: RiderScope): Promise<void> {
  const sending = await sendingLinks(tx).execute({ riderId });
  for (const connection of sending) await enqueue(tx, SYNC_CALENDAR, linkPayload(connection));
}
