import { date, integer, jsonb, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';

import { type Climb, EVENT_PRIORITIES } from '@/domain/events/event';
import { EVENT_TYPES, RACE_FORMATS } from '@/domain/rider';

import { ownId, riderColumn } from './users';

/** A row for each day with an event. An A event mirrors the goal while it is ahead, and outlives it. */
export const events = pgTable(
  'events',
  {
    id: ownId(),
    userId: riderColumn(),
    date: date().notNull(),
    name: text().notNull(),
    priority: text({ enum: EVENT_PRIORITIES }).notNull(),
    type: text({ enum: EVENT_TYPES }).notNull(),
    raceFormat: text({ enum: RACE_FORMATS }),
    distanceM: integer(),
    climbM: integer(),
    minutes: integer(),
    /** The course's altitude in metres, every 100 m from the start. */
    altitudesM: jsonb().$type<number[]>(),
    /** Found when the course is saved, so that planning never reads the altitudes. */
    climbs: jsonb().$type<Climb[]>().notNull().default([]),
    /** Shared by the weeks of a series. */
    seriesId: uuid(),
  },
  (table) => [uniqueIndex().on(table.userId, table.date)],
);
export type EventRow = typeof events.$inferSelect;
