import { boolean, date, index, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import type { CurvePoint } from '@/contract/fitness';
import { RECORD_METRICS } from '@/domain/records/metrics';

import { devices } from './auth';
import { rideColumn } from './rides';
import { ownId, riderColumn } from './users';

/** Every record ever set. The highest of each metric is the one that stands. */
export const records = pgTable(
  'records',
  {
    id: ownId(),
    userId: riderColumn(),
    metric: text({ enum: RECORD_METRICS }).notNull(),
    /** Watts or metres. */
    value: integer().notNull(),
    /** Null for a baseline. */
    previousValue: integer(),
    rideId: rideColumn().notNull(),
    setAt: date().notNull(),
  },
  (table) => [
    uniqueIndex().on(table.rideId, table.metric),
    index().on(table.userId, table.metric, table.value),
  ],
);

export const allTimeCurves = pgTable('all_time_curves', {
  userId: riderColumn().primaryKey(),
  points: jsonb().$type<CurvePoint[]>().notNull(),
});

export const celebrations = pgTable(
  'celebrations',
  {
    id: ownId(),
    userId: riderColumn(),
    kind: text({ enum: ['records', 'week_completed', 'fitness_high'] }).notNull(),
    /** The day of the ride or workout that earned it. */
    date: date().notNull(),
    rideId: rideColumn(),
    /** A completed week's number of workouts, or a fitness high's CTL. */
    figure: integer().notNull().default(0),
    state: text({ enum: ['new', 'seen', 'dismissed'] })
      .notNull()
      .default('new'),
  },
  (table) => [index().on(table.userId, table.date), index().on(table.rideId)],
);

export const pushes = pgTable(
  'pushes',
  {
    id: ownId(),
    userId: riderColumn(),
    rideId: rideColumn().notNull(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    title: text().notNull(),
    body: text().notNull(),
    /** Set before the gateway is called, so that a crash can lose a push but never repeat one. */
    isClaimed: boolean().notNull().default(false),
  },
  (table) => [
    uniqueIndex().on(table.rideId, table.deviceId),
    index().on(table.userId),
    index().on(table.deviceId),
  ],
);
