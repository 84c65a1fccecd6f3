import { bigint, index, integer, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';

import { PUSH_PLATFORMS } from '@/contract/account';

import { instant, ownId, riderColumn } from './users';

/** One row for each sign-in. */
export const devices = pgTable(
  'devices',
  {
    id: ownId(),
    userId: riderColumn(),
    credentialHash: text().notNull().unique('devices_credential_hash_unique'),
    pushToken: text().unique('devices_push_token_unique'),
    pushPlatform: text({ enum: PUSH_PLATFORMS }),
    lastUsedAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId)],
);

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: riderColumn(),
    deviceId: uuid()
      .notNull()
      .references(() => devices.id, { onDelete: 'cascade' }),
    createdAt: instant().notNull().defaultNow(),
  },
  (table) => [index().on(table.userId), index().on(table.deviceId)],
);

/** The tokens and device credentials that a password reset ended, so that their holders can be told why. */
export const endedSecrets = pgTable(
  'ended_secrets',
  { hash: text().primaryKey(), userId: riderColumn(), endedAt: instant().notNull().defaultNow() },
  (table) => [index().on(table.userId)],
);

export const resetCodes = pgTable('reset_codes', {
  userId: riderColumn().primaryKey(),
  codeHash: text().notNull(),
  /** With the server's key it gives the code again. Null for a code that can't be sent twice. */
  seed: text(),
  expiresAt: instant().notNull(),
  tries: integer().notNull(),
});

/** The columns are rate-limiter-flexible's; `expire` is in Unix milliseconds. */
export const throttles = pgTable('throttles', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
