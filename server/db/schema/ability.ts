import { boolean, date, index, integer, jsonb, pgTable, smallint, text } from 'drizzle-orm/pg-core';

import type { Ability } from '@/domain/ability/ability';
import type { FtpEstimate } from '@/domain/ability/ftp-estimate';
import type { AbilityOffer, DetectedFtp } from '@/domain/ability/offer';
import type { AbilityReport } from '@/domain/ability/report';
import type { DatedThreshold } from '@/domain/load/thresholds';

import { instant, riderColumn } from './users';

/** Worked out at each change and each midnight, so that screens only read it. */
export const abilities = pgTable('abilities', {
  userId: riderColumn().primaryKey(),
  /** With the next two, what it was worked out for. */
  date: date().notNull(),
  thresholdEntries: jsonb().$type<DatedThreshold[]>().notNull(),
  /** The latest half year, from which the estimate carries on without reading older rides. */
  weeklyEstimates: jsonb().$type<FtpEstimate[]>().notNull(),
  /** A hash of the plan's facts that it was worked out from. Null once it must be worked out again. */
  fingerprint: text(),
  ability: jsonb().$type<Ability>(),
  report: jsonb().$type<AbilityReport>().notNull(),
  offer: jsonb().$type<AbilityOffer>(),
  detectedFtp: jsonb().$type<DetectedFtp>(),
  /** The Monday of the latest week whose review the rider has read. */
  reviewedWeek: date(),
});

export const offerAnswers = pgTable(
  'offer_answers',
  {
    sequence: integer().primaryKey().generatedAlwaysAsIdentity(),
    userId: riderColumn(),
    date: date().notNull(),
    offer: jsonb().$type<AbilityOffer>().notNull(),
    isAccepted: boolean().notNull(),
  },
  (table) => [index().on(table.userId, table.date)],
);

/** A row for each rider who wants to be reminded of the day's workout. */
export const reminders = pgTable(
  'reminders',
  {
    userId: riderColumn().primaryKey(),
    /** On the rider's own clock. */
    hour: smallint().notNull(),
    dueAt: instant().notNull(),
  },
  (table) => [index().on(table.dueAt)],
);
