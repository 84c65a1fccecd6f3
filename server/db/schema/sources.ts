import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { CONNECTION_STATUSES } from '@/contract/connections';
import { SOURCE_PROVIDERS } from '@/domain/ride/recording';

import { bytes } from '../bytes-column';
import { instant, ownId, riderColumn } from './users';

const provider = () => text({ enum: SOURCE_PROVIDERS }).notNull();

export const connections = pgTable(
  'connections',
  {
    id: ownId(),
    userId: riderColumn(),
    provider: provider(),
    externalAthleteId: text().notNull(),
    status: text({ enum: CONNECTION_STATUSES }).notNull(),
    sealedTokens: text().notNull(),
    accessExpiresAt: instant().notNull(),
    lastSyncAt: instant(),
    catchUpQueuedAt: instant().notNull(),
    historyStatus: text({ enum: ['running', 'waiting', 'done'] }),
    historyStartedAt: instant(),
    /** Granted on the source's consent page, while `sendsWorkouts` is the rider's choice in the app. */
    mayWriteWorkouts: boolean().notNull(),
    sendsWorkouts: boolean().notNull().default(false),
    /** The marks of the workouts on the source's calendar, or null after a sync that didn't finish. */
    calendarMarks: text().default(''),
    calendarBusyUntil: instant().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.provider),
    uniqueIndex().on(table.provider, table.externalAthleteId),
  ],
);
export type ConnectionRow = typeof connections.$inferSelect;

/** A consent page that a rider has opened and not yet come back from. */
export const linkRequests = pgTable(
  'link_requests',
  {
    userId: riderColumn(),
    provider: provider(),
    stateHash: text().notNull().unique('link_requests_state_hash_unique'),
    returnUrl: text().notNull(),
    expiresAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.provider] })],
);

/** Each ride of the last 90 days that a source has announced or listed, and what became of it. */
export const deliveries = pgTable(
  'deliveries',
  {
    userId: riderColumn(),
    connectionId: uuid()
      .notNull()
      .references(() => connections.id, { onDelete: 'cascade' }),
    externalId: text().notNull(),
    name: text(),
    /** When it was announced, until its start is known. */
    startAt: instant().notNull(),
    summary: json(),
    /** A file that can't be downloaded twice, held until its ride is stored. */
    file: bytes(),
    isHistory: boolean().notNull(),
    outcome: text({ enum: ['pending', 'added', 'duplicate', 'refused'] })
      .notNull()
      .default('pending'),
    reason: text(),
    /** Fetches that failed while the source was otherwise up. */
    failures: integer().notNull().default(0),
  },
  (table) => [primaryKey({ columns: [table.connectionId, table.externalId] }), index().on(table.userId)],
);
export type DeliveryRow = typeof deliveries.$inferSelect;

/** A rate limit that has run out, or nearly, for every process to see. */
export const sourcePauses = pgTable(
  'source_pauses',
  {
    provider: provider(),
    isBulkOnly: boolean().notNull(),
    startsAt: instant().notNull(),
    endsAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.provider, table.isBulkOnly] })],
);
