import { and, eq, getTableColumns, sql } from 'drizzle-orm';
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
import type { PagedTable } from './export-files';

type Reader = (db: Queryable, riderId: string) => Promise<PagedTable>;
type Page = { row: object; place: string[] }[];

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
  return async (db, riderId) => {
    const pageAfter = (place?: string[]): Promise<Page> =>
      db
        .select({ row: columns, place: sql<string[]>`array[${order}::text, ${tie}::text]` })
        .from<PgTable>(table)
        .where(and(eq(table.userId, riderId), place && sql`(${order}, ${tie}) > ${place}`))
        .orderBy(order, tie)
        .limit(PAGE_ROWS);
    const first = await pageAfter();
    return {
      firstPage: first.map(({ row }) => row),
      async *laterPages() {
        for (let page = first; page.length === PAGE_ROWS;) {
          page = await pageAfter(page[PAGE_ROWS - 1].place);
          yield page.map(({ row }) => row);
        }
      },
    };
  };
}

/** By the name of its file in an export. Only secrets and the server's own bookkeeping are withheld. */
export const EXPORTED_TABLES: Record<string, Reader> = {
  thresholds: rowsOf(thresholdEntries, thresholdEntries.effectiveDate, ['sequence']),
  goals: rowsOf(goals, goals.active),
  events: rowsOf(events, events.date),
  plans: rowsOf(plans, plans.version),
  workouts: rowsOf(workouts, workouts.date, ['noteTemplate', 'fingerprint', 'earlierTargets']),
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
