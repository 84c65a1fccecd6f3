import { boolean, doublePrecision, integer, jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { LEVELS, PERSONA_IDS, UNITS } from '@/domain/rider';

import { instant, riderColumn } from './users';

export const profiles = pgTable('profiles', {
  userId: riderColumn().primaryKey(),
  weightKg: doublePrecision().notNull(),
  level: text({ enum: LEVELS }).notNull(),
  /** This and `thresholdHr` mirror the latest dated entries. */
  ftpW: integer(),
  thresholdHr: integer(),
  maxHr: integer(),
  /** The rider has no sensors, and `thresholdHr` is only there to count load by. Never true with an FTP. */
  isByFeel: boolean().notNull().default(false),
  units: text({ enum: UNITS }).notNull(),
  personaId: text({ enum: PERSONA_IDS }).notNull(),
  notificationsOn: boolean().notNull().default(true),
  timeZone: text().notNull(),
  /** The zones that the rider has left, oldest first, so that a ride added later gets the day it was ridden on. */
  pastTimeZones: jsonb().$type<{ timeZone: string; until: string }[]>().notNull().default([]),
  createdAt: instant().notNull(),
  /** Goes up each time the rider's lock is taken, so an unchanged number means that their training is unchanged. */
  revision: integer().notNull().default(0),
});
export type ProfileRow = typeof profiles.$inferSelect;

export const availability = pgTable(
  'availability',
  {
    userId: riderColumn(),
    weekday: integer().notNull(),
    minutes: integer().notNull(),
    isGroupRide: boolean().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.weekday] })],
);

/** The state is not stored: it follows from these two instants and the clock. */
export const subscriptions = pgTable('subscriptions', {
  userId: riderColumn().primaryKey(),
  trialEndsAt: instant().notNull(),
  renewsAt: instant(),
  /** Unique, so that one purchase can't serve two accounts. */
  purchaseId: text().unique('subscriptions_purchase_id_unique'),
});
