import {
  bigint,
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';

import { IMPORT_OUTCOMES } from '@/contract/imports';
import type { Listing } from '@/server/ride-files/read-ride-file';

import { bytes } from '../bytes-column';
import { instant, ownId, riderColumn } from './users';

const byteCount = () => bigint({ mode: 'number' }).notNull();
const serialId = () => bigint({ mode: 'number' }).primaryKey().generatedAlwaysAsIdentity();

export const rideImports = pgTable(
  'ride_imports',
  {
    id: ownId(),
    userId: riderColumn(),
    status: text({ enum: ['receiving', 'running', 'done'] }).notNull(),
    /** When bytes last arrived, by the database's clock. */
    activeAt: instant().notNull().defaultNow(),
    uploadedBytes: byteCount().default(0),
    /** The first free address in the import's chunks. While receiving, the size that the request declared. */
    storedBytes: byteCount().default(0),
    /** This and `unpackedBytes` add up over every archive opened, nested ones included. */
    entries: integer().notNull().default(0),
    unpackedBytes: byteCount().default(0),
  },
  (table) => [index('ride_imports_user_idx').on(table.userId)],
);

const importColumns = () => ({
  userId: riderColumn(),
  importId: uuid()
    .notNull()
    .references(() => rideImports.id, { onDelete: 'cascade' }),
});

/** An upload's files laid end to end, then the archives unpacked from them. Each is deleted once read. */
export const importChunks = pgTable(
  'import_chunks',
  { ...importColumns(), start: byteCount(), bytes: bytes().notNull() },
  (table) => [
    primaryKey({ columns: [table.importId, table.start] }),
    index('import_chunks_user_idx').on(table.userId),
  ],
);

/** The files still to read, and where each lies in the chunks. */
export const pendingFiles = pgTable(
  'pending_files',
  {
    id: serialId(),
    ...importColumns(),
    name: text().notNull(),
    start: byteCount(),
    end: byteCount(),
    unpackedBytes: byteCount(),
    packing: text({ enum: ['none', 'deflate', 'unreadable'] }).notNull(),
    isArchive: boolean().notNull(),
    /** The number of archives around it. */
    depth: integer().notNull(),
    listing: jsonb().$type<Listing>(),
    /** Its part of the progress bar, from 0 to 1. */
    share: doublePrecision().notNull(),
    tries: integer().notNull().default(0),
    /** A worker is reading it, or has died doing so. */
    isHeld: boolean().notNull().default(false),
    /** The result that says that its outermost archive holds no rides, until one of its files gives another. */
    emptyResultId: bigint({ mode: 'number' }),
  },
  (table) => [
    index('pending_files_order_idx').on(table.importId, table.start, table.id),
    index('pending_files_user_idx').on(table.userId),
  ],
);
export type PendingFile = typeof pendingFiles.$inferSelect;

export const importedFiles = pgTable(
  'imported_files',
  {
    id: serialId(),
    ...importColumns(),
    name: text().notNull(),
    outcome: text({ enum: IMPORT_OUTCOMES }).notNull(),
    /** Not a foreign key: the result stands even if the ride is deleted later. */
    rideId: uuid(),
    reason: text(),
  },
  (table) => [
    index('imported_files_order_idx').on(table.importId, table.id),
    index('imported_files_user_idx').on(table.userId),
  ],
);
