import { and, eq, lte, sql } from 'drizzle-orm';

import { deviceStepCount } from '@/domain/player/device-blocks';
import { type ConnectionRow, connections } from '@/server/db/schema/sources';
import { enqueue } from '@/server/jobs/job';
import { withRider } from '@/server/riders/rider-scope';

import { type LinkPayload, SYNC_CALENDAR } from '../job-kinds';
import { type Link, updateConnection } from '../links/link';
import { PermissionMissing } from '../wire/source-errors';
import type { SourceApi } from '../wire/source-http';
import { matchCalendar } from './match-calendar';
import { weekAhead } from './week-ahead';

const BUSY_WAIT_SEC = 10;
/** Outlasts one call with its token refresh, and each call renews it. */
const TURN = { calendarBusyUntil: sql`now() + interval '40 seconds'` };

async function sendChanges(
  { ctx, source: { calendar }, api }: Link,
  connection: ConnectionRow,
): Promise<void> {
  if (!calendar) return;
  const week = connection.sendsWorkouts ? await withRider(ctx, connection.userId, weekAhead) : [];
  const wanted = week.filter(({ blocks }) => deviceStepCount(blocks) <= calendar.maxSteps);
  const calendarMarks = wanted.map(({ mark }) => mark).join();
  if (calendarMarks === connection.calendarMarks) return;

  const keepingTurn: SourceApi = async (request) => {
    await updateConnection(ctx.db, connection, TURN);
    return api(request);
  };
  await updateConnection(ctx.db, connection, { calendarMarks: null });
  await matchCalendar(calendar, keepingTurn, wanted, ctx.clock.now());
  await updateConnection(ctx.db, connection, { calendarMarks });
}

/** Two syncs at once would each add the same workout, so they take turns. A killed worker's turn lapses. */
export async function syncCalendar(link: Link, payload: LinkPayload): Promise<void> {
  const { ctx } = link;
  const [connection] = await ctx.db
    .update(connections)
    .set(TURN)
    .where(and(eq(connections.id, payload.connectionId), lte(connections.calendarBusyUntil, sql`now()`)))
    .returning();
  if (!connection) return enqueue(ctx.db, SYNC_CALENDAR, payload, BUSY_WAIT_SEC);

  try {
    await sendChanges(link, connection);
  } catch (error) {
    if (!(error instanceof PermissionMissing)) throw error;
    await updateConnection(ctx.db, connection, { sendsWorkouts: false, mayWriteWorkouts: false });
  } finally {
    await updateConnection(ctx.db, connection, { calendarBusyUntil: sql`now()` });
  }
}
