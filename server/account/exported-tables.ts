import { and, eq, getTableColumns, type SQL, sql } from 'drizzle-orm';
import type { PgColumn, PgTable } from 'drizzle-orm/pg-core';
import { omit } from 'es-toolkit';

import type { Queryable } from '../db/database';
import { abilities, offerAnswers, reminders } from '../db/schema/ability';
import { events } from '../db/schema/events';
import { importedFiles } from '../db/schema/imports';
import { goals, planChanges, plans, timeOff, workouts } from '../db/schema/plans';
import { celebrations, records } from '../db/schema/records';
import { rideCopies, rides } from '../db/schema/rides';
import { connections, missedRides } from '../db/schema/sources';
import { thresholdEntries } from '../db/schema/training';

type Reader = (db: Queryable, riderId: string) => AsyncIterable<object[]>;

const PAGE_ROWS = 200;

/** `order` must never be null in a table of many rows. */
function rowsOf<Table extends PgTable & { userId: PgColumn }>(
  table: Table,
  order: PgColumn,
  withheld: (keyof Table['$inferSelect'] & string)[] = [],
): Reader {
  const columns = omit(getTableColumns<PgTable>(table), ['userId', ...(withheld as string[])]);
  // Where a table has no id, the row's own place tells apart those that `order` doesn't.
  const tie = getTableColumns<PgTable>(table).id ?? sql`ctid`;
  return async function* (db, riderId) {
    for (let isLater: SQL | undefined; ;) {
      const page = await db
        .select({ row: columns, place: sql<[string, string]>`array[${order}::text, ${tie}::text]` })
        .from<PgTable>(table)
        .where(and(eq(table.userId, riderId), isLater))
        .orderBy(order, tie)
        .limit(PAGE_ROWS);
      yield page.map(({ row }) => row);
      if (page.length < PAGE_ROWS) return;
      isLater = sql`(${order}, ${tie}) > ${page[PAGE_ROWS - 1].place}`;
    }
  };
}

/** By the name of its file in an export. Only secrets and the server's own bookkeeping are withheld. */
export const EXPORTED_TABLES: Record<string, Reader> = {
  thresholds: rowsOf(thresholdEntries, thresholdEntries.effectiveDate, ['sequence']),
  goals: rowsOf(goals, goals.active),
  events: rowsOf(events, events.date),
  plans: rowsOf(plans, plans.version),
  workouts: rowsOf(workouts, workouts.date, ['noteTemplate', 'fingerprint']),
  'plan-changes': rowsOf(planChanges, planChanges.position, ['position']),
  'time-off': rowsOf(timeOff, timeOff.from),
  rides: rowsOf(rides, rides.startAt, ['isFresh', 'isAnnounced', 'feelActionIds']),
  recordings: rowsOf(rideCopies, rideCopies.startAt, ['powerStream', 'hrStream']),
  ability: rowsOf(abilities, abilities.date, ['thresholdEntries', 'weeklyEstimates']),
  'offer-answers': rowsOf(offerAnswers, offerAnswers.sequence, ['sequence']),
  reminder: rowsOf(reminders, reminders.hour, ['dueAt']),
  records: rowsOf(records, records.setAt),
  celebrations: rowsOf(celebrations, celebrations.date),
  'imported-files': rowsOf(importedFiles, importedFiles.id, ['id']),
  'missed-rides': rowsOf(missedRides, missedRides.from, ['id']),
  connections: rowsOf(connections, connections.provider, [
    'sealedTokens',
    'calendarMarks',
    'calendarBusyUntil',
  ]),
};
