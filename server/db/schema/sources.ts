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
    /** Only for a source whose rides can be listed. */
    listedAt: instant(),
    /** The source has refused this rider's calls until then. */
    pausedUntil: instant(),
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
/** Names a rider's link to a source, whether or not it exists now. */
export type LinkKey = Pick<ConnectionRow, 'userId' | 'provider'>;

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

/** The stored rides of a link that has gone, until the same athlete is linked again. */
export const pastDeliveries = pgTable(
  'past_deliveries',
  {
    userId: riderColumn(),
    provider: provider(),
    externalAthleteId: text().notNull(),
    externalId: text().notNull(),
    startAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One ride that couldn't be fetched or, with no `externalId`, a time in which none could. */
export const missedRides = pgTable(
  'missed_rides',
  {
    id: ownId(),
    userId: riderColumn(),
    provider: provider(),
    externalId: text(),
    name: text(),
    from: instant().notNull(),
    /** Null while the link is still broken. */
    to: instant(),
    isDismissed: boolean().notNull().default(false),
  },
  (table) => [uniqueIndex().on(table.userId, table.provider, table.externalId)],
);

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
