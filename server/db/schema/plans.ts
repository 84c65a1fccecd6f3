import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';

import { PLAN_STATUSES } from '@/contract/plans';
import {
  CHANGE_AUTHORS,
  type Memory,
  type Offer,
  type Reversal,
  type Season,
} from '@/domain/adaptation/plan-state';
import type { Progress } from '@/domain/adaptation/progress';
import {
  type Calibration,
  type Interval,
  type Step,
  WORKOUT_FAMILIES,
  WORKOUT_STATUSES,
} from '@/domain/plan/workout';
import { type Goal, PERSONA_IDS, TIME_OFF_KINDS } from '@/domain/rider';

import { instant, ownId, riderColumn } from './users';

export const goals = pgTable(
  'goals',
  {
    id: ownId(),
    userId: riderColumn(),
    goal: jsonb().$type<Goal>().notNull(),
    active: boolean().notNull(),
  },
  (table) => [index().on(table.userId)],
);

/** One row for each version. A rider has at most one that is active, and one newer that is generating or failed. */
export const plans = pgTable(
  'plans',
  {
    id: ownId(),
    userId: riderColumn(),
    goalId: uuid()
      .notNull()
      .references(() => goals.id, { onDelete: 'cascade' }),
    personaId: text({ enum: PERSONA_IDS }).notNull(),
    version: integer().notNull(),
    status: text({ enum: PLAN_STATUSES }).notNull(),
    failure: text(),
    start: date().notNull(),
    goalStart: date().notNull(),
    end: date().notNull(),
    outline: jsonb().$type<Season['outline']>().notNull(),
    tradeOffs: jsonb().$type<string[]>().notNull(),
    assumed: jsonb().$type<Season['assumed']>().notNull(),
    modelWroteThrough: date(),
    /** By the database's clock, as are the jobs that it times. */
    requestedAt: instant().notNull().defaultNow(),
  },
  (table) => [
    uniqueIndex().on(table.userId, table.version),
    index().on(table.goalId),
    index('plans_current_index')
      .on(table.userId)
      .where(sql`status <> 'archived'`),
    index('plans_generating_index')
      .on(table.requestedAt)
      .where(sql`status = 'generating'`),
  ],
);

/** The rider's calendar, whichever version of the plan wrote each row. A replaced workout is deleted. */
export const workouts = pgTable(
  'workouts',
  {
    id: ownId(),
    userId: riderColumn(),
    planId: uuid()
      .notNull()
      .references(() => plans.id, { onDelete: 'cascade' }),
    date: date().notNull(),
    title: text().notNull(),
    family: text({ enum: WORKOUT_FAMILIES }).notNull(),
    steps: jsonb().$type<Step[]>().notNull(),
    calibration: jsonb().$type<Calibration>().notNull(),
    intervals: jsonb().$type<Interval[]>().notNull(),
    plannedTss: integer().notNull(),
    plannedSec: integer().notNull(),
    noteTemplate: text().notNull(),
    note: text().notNull(),
    isKey: boolean().notNull(),
    status: text({ enum: WORKOUT_STATUSES }).notNull(),
    isDoneByHand: boolean().notNull(),
    isSkipped: boolean().notNull(),
    skipReason: text(),
    isRidersChoice: boolean().notNull(),
    movedFrom: date(),
    makeUpFor: uuid(),
    madeUpOn: date(),
    isMakeUpDecided: boolean().notNull(),
  },
  (table) => [index().on(table.userId, table.date), index().on(table.planId)],
);
export type WorkoutRow = typeof workouts.$inferSelect;

/** The ids of deleted workouts, so that a late action on one can be told from an action on nothing. */
export const retiredWorkouts = pgTable(
  'retired_workouts',
  { userId: riderColumn(), workoutId: uuid().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.workoutId] })],
);

/** Each action that has been applied, with the reply to give if it is sent again. */
export const workoutActions = pgTable(
  'workout_actions',
  { userId: riderColumn(), actionId: uuid().notNull(), warnings: jsonb().$type<string[]>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.actionId] })],
);

export const timeOff = pgTable(
  'time_off',
  {
    id: ownId(),
    userId: riderColumn(),
    kind: text({ enum: TIME_OFF_KINDS }).notNull(),
    from: date().notNull(),
    to: date().notNull(),
  },
  (table) => [index().on(table.userId, table.to)],
);

export const planChanges = pgTable(
  'plan_changes',
  {
    id: ownId(),
    userId: riderColumn(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    madeOn: date().notNull(),
    madeBy: text({ enum: CHANGE_AUTHORS }).notNull(),
    title: text().notNull(),
    cause: text().notNull(),
    before: text().notNull(),
    after: text().notNull(),
    reversal: jsonb().$type<Reversal>(),
    undoUntil: date(),
    isUndone: boolean().notNull(),
  },
  (table) => [
    index().on(table.userId, table.position),
    index('plan_changes_open_index')
      .on(table.userId)
      .where(sql`undo_until is not null`),
  ],
);

export const adaptations = pgTable(
  'adaptations',
  {
    userId: riderColumn().primaryKey(),
    memory: jsonb().$type<Memory>().notNull(),
    /** This and `progress` are worked out at each write, so that Today only reads them. */
    offers: jsonb().$type<Offer[]>().notNull().default([]),
    progress: jsonb().$type<Progress>(),
    /** The rider's day for which the midnight work has been done. */
    dayStartsAt: instant().notNull(),
    dayEndsAt: instant().notNull(),
  },
  (table) => [index().on(table.dayStartsAt), index().on(table.dayEndsAt)],
);
