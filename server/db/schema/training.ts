import { date, doublePrecision, index, integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { THRESHOLD_SOURCES } from '@/contract/fitness';
import { THRESHOLD_KINDS } from '@/domain/load/thresholds';

import { ownId, riderColumn } from './users';

export const thresholdEntries = pgTable(
  'threshold_entries',
  {
    id: ownId(),
    userId: riderColumn(),
    kind: text({ enum: THRESHOLD_KINDS }).notNull(),
    /** Watts or bpm. */
    value: integer().notNull(),
    source: text({ enum: THRESHOLD_SOURCES }).notNull(),
    effectiveDate: date().notNull(),
    /** Orders the entries of one day. */
    sequence: integer().generatedAlwaysAsIdentity(),
  },
  (table) => [index().on(table.userId)],
);

/** A row for each day with a ride. A day of rest follows from the row before it, so no row waits on the clock. */
export const dailyLoads = pgTable(
  'daily_loads',
  {
    userId: riderColumn(),
    date: date().notNull(),
    tss: doublePrecision().notNull(),
    ctl: doublePrecision().notNull(),
    atl: doublePrecision().notNull(),
    tsb: doublePrecision().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);

/** Days whose rides have changed since the last settle. */
export const unsettledDays = pgTable(
  'unsettled_days',
  { userId: riderColumn(), date: date().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.date] })],
);
