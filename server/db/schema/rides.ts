import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  date,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { TSS_BASES, type TssWorking } from '@/domain/load/tss';
import type { Feel } from '@/domain/ride/feel';
import { RIDE_PROVIDERS } from '@/domain/ride/recording';
import type { Stretch } from '@/domain/ride/samples';
import type { ExecutionScore, IntervalResult } from '@/domain/score/execution-score';

import { bytes } from '../bytes-column';
import { workouts } from './plans';
import { instant, ownId, riderColumn } from './users';

const workoutColumn = () => uuid().references(() => workouts.id, { onDelete: 'set null' });

/** Where a recording came from and the seconds it covers: all it takes to know the ride again. */
const identity = () => ({
  userId: riderColumn(),
  provider: text({ enum: RIDE_PROVIDERS }).notNull(),
  externalId: text().notNull(),
  startAt: instant().notNull(),
  endAt: instant().notNull(),
  stretches: jsonb().$type<Stretch[]>().notNull(),
});

const figures = () => ({
  device: text(),
  isEbike: boolean().notNull(),
  /** A virtual ride is indoors too. */
  isIndoor: boolean().notNull().default(false),
  isVirtual: boolean().notNull().default(false),
  durationSec: integer().notNull(),
  distanceM: integer().notNull(),
  elevationM: integer().notNull(),
  avgPower: doublePrecision(),
  np: doublePrecision(),
  avgHr: doublePrecision(),
  avgCadence: smallint(),
  /** The mean heart rate in the best 10 minutes of power. */
  hrAtBest10Min: doublePrecision('hr_at_best_10_min'),
  best20MinHr: doublePrecision('best_20_min_hr'),
  powerSec: integer().notNull(),
  hrSec: integer().notNull().default(0),
  isPowerStream: boolean().notNull(),
  /** Best power for as many of CURVE_DURATIONS_SEC as fit in the ride. */
  bestWatts: smallint().array().notNull(),
});

/** A ride as it counts, however many devices and sources recorded it. */
export const rides = pgTable(
  'rides',
  {
    id: ownId(),
    userId: riderColumn(),
    /** With `externalId`, names the copy that is counted. */
    provider: text({ enum: RIDE_PROVIDERS }).notNull(),
    externalId: text().notNull(),
    name: text().notNull(),
    startAt: instant().notNull(),
    localDate: date().notNull(),
    /** HH:mm. */
    localTime: text().notNull(),
    ...figures(),
    tss: doublePrecision().notNull(),
    tssBasis: text({ enum: TSS_BASES }).notNull(),
    working: jsonb().$type<TssWorking>(),
    plannedWorkoutId: workoutColumn(),
    /** The first of the recordings that are scored with this one as a single workout. */
    joinedTo: uuid().references((): AnyPgColumn => rides.id, { onDelete: 'set null' }),
    score: jsonb().$type<Omit<ExecutionScore, 'intervals'>>(),
    intervalResults: jsonb().$type<IntervalResult[]>().notNull().default([]),

    /** The name that the rider gave it here, which outranks any copy's. */
    ownName: text(),
    note: text(),
    feel: smallint().$type<Feel>(),
    /** The latest actions that set `feel`, so that one sent again can't undo a later one. */
    feelActionIds: uuid().array().notNull().default([]),
    isPowerExcluded: boolean().notNull().default(false),
    isHrExcluded: boolean().notNull().default(false),
    linkedWorkoutId: workoutColumn(),
    isUnlinked: boolean().notNull().default(false),
    /** The FTP that its best 20 minutes suggest. */
    impliedFtpW: integer(),
    isFtpDeclined: boolean().notNull().default(false),

    /** It was over 48 hours old when it arrived. */
    isHistory: boolean().notNull(),
    /** Its counted copy has just arrived, and the next recompute decides whether that is news. */
    isFresh: boolean().notNull().default(false),
    /** Its records have been announced, which happens once at most. */
    isAnnounced: boolean().notNull().default(false),
  },
  (table) => [
    index().on(table.userId, table.localDate, table.startAt, table.id),
    index('rides_scored_index')
      .on(table.userId, table.localDate, table.startAt, table.id)
      .where(sql`score is not null`),
    index().on(table.userId, table.localDate, table.impliedFtpW),
    index('rides_declined_ftp_index')
      .on(table.userId, table.impliedFtpW)
      .where(sql`is_ftp_declined`),
    index('rides_fresh_index')
      .on(table.userId)
      .where(sql`is_fresh`),
    index().on(table.plannedWorkoutId),
    index().on(table.linkedWorkoutId),
    index('rides_joined_index')
      .on(table.joinedTo)
      .where(sql`joined_to is not null`),
  ],
);
export type RideRow = typeof rides.$inferSelect;

export const rideColumn = () => uuid().references(() => rides.id, { onDelete: 'cascade' });

/** A copy logged by hand has no stretches. Its start and end bound the time in which it can have been ridden. */
export const rideCopies = pgTable(
  'ride_copies',
  {
    id: ownId(),
    ...identity(),
    rideId: rideColumn().notNull(),
    arrivedAt: instant(),
    name: text(),
    /** Its page at the source. */
    url: text(),
    /** The local clock less UTC, where the recording says. */
    utcOffsetSec: integer(),
    /** The same by the time zone that the rider was in. */
    homeOffsetSec: integer().notNull(),
    ...figures(),
    /** Deflated 1 Hz samples, as is `hrStream`. */
    powerStream: bytes(),
    hrStream: bytes(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.provider, table.externalId),
    index().on(table.userId, table.endAt, table.startAt),
    index().on(table.rideId),
  ],
);
export type CopyRow = typeof rideCopies.$inferSelect;

/** What is left of a ride deleted in the app, so that no sync brings it back. */
export const deletedCopies = pgTable('deleted_copies', identity(), (table) => [
  primaryKey({ columns: [table.userId, table.provider, table.externalId] }),
]);
