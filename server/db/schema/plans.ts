import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  doublePrecision,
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
import type { ActionResult } from '@/contract/workouts';
import type { Change } from '@/domain/plan/changes';
import { COACH_KINDS } from '@/domain/plan/season';
import { TRAINING_ZONES, WORKOUT_FAMILIES, WORKOUT_STATUSES } from '@/domain/plan/workout';
import type { Memory, Outlook, Plan, PlanWorkout } from '@/domain/planner/state';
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
    outline: jsonb().$type<Plan['outline']>().notNull(),
    assumed: jsonb().$type<Plan['assumed']>().notNull(),
    modelDraft: jsonb().$type<Plan['modelDraft']>().notNull(),
    modelWroteThrough: date(),
    /** Who was asked to write it. */
    coach: text({ enum: COACH_KINDS }).notNull(),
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

/** What a new threshold can change in a workout. */
export const TARGET_FIELDS = [
  ...([
    'title',
    'recipe',
    'structure',
    'steps',
    'calibration',
    'intervals',
    'plannedTss',
    'plannedSec',
  ] as const),
  ...(['difficulty', 'level', 'noteTemplate', 'note', 'carbsG'] as const),
];

export interface EarlierTargets {
  untilMs: number;
  shown: Pick<PlanWorkout, (typeof TARGET_FIELDS)[number]>;
}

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
    recipe: jsonb().$type<PlanWorkout['recipe']>().notNull(),
    structure: jsonb().$type<PlanWorkout['structure']>().notNull(),
    steps: jsonb().$type<PlanWorkout['steps']>().notNull(),
    calibration: jsonb().$type<PlanWorkout['calibration']>().notNull(),
    intervals: jsonb().$type<PlanWorkout['intervals']>().notNull(),
    plannedTss: integer().notNull(),
    plannedSec: integer().notNull(),
    zone: text({ enum: TRAINING_ZONES }).notNull(),
    difficulty: doublePrecision().notNull(),
    level: doublePrecision().notNull(),
    purpose: text({ enum: WORKOUT_FAMILIES }),
    isKey: boolean().notNull(),
    isEased: boolean().notNull(),
    progression: text().$type<PlanWorkout['progression']>(),
    noteTemplate: text().notNull(),
    note: text().notNull(),
    carbsG: integer().notNull(),
    personaId: text({ enum: PERSONA_IDS }).notNull(),
    status: text({ enum: WORKOUT_STATUSES }).notNull(),
    isDoneByHand: boolean().notNull(),
    isSkipped: boolean().notNull(),
    skipReason: text(),
    choices: jsonb().$type<PlanWorkout['choices']>().notNull(),
    original: jsonb().$type<PlanWorkout['original']>(),
    movedFrom: date(),
    makeUpFor: uuid(),
    madeUpOn: date(),
    /** A hash of the rest, so that a replan can tell which rows to write without reading them. */
    fingerprint: text().notNull(),
    /** What it was before each change of threshold on its own day, oldest first. */
    earlierTargets: jsonb().$type<EarlierTargets[]>(),
  },
  (table) => [index().on(table.userId, table.date), index().on(table.planId)],
);
export type WorkoutRow = typeof workouts.$inferSelect;

/** The ids of deleted workouts, so that a late action on one can be told from an action on nothing. */
export const retiredWorkouts = pgTable(
  'retired_workouts',
  { userId: riderColumn(), workoutId: uuid().notNull(), date: date() },
  (table) => [primaryKey({ columns: [table.userId, table.workoutId] })],
);

/** Each action that has been applied, with the reply to give if it is sent again. */
export const workoutActions = pgTable(
  'workout_actions',
  { userId: riderColumn(), actionId: uuid().notNull(), result: jsonb().$type<ActionResult>().notNull() },
  (table) => [primaryKey({ columns: [table.userId, table.actionId] })],
);

/** What the changes that book and end time off add up to. */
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

/** The rider's facts, and every other cause for which the plan changed. */
export const planChanges = pgTable(
  'plan_changes',
  {
    id: ownId(),
    userId: riderColumn(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    madeOn: date().notNull(),
    cause: jsonb().$type<Change['cause']>().notNull(),
    words: jsonb().$type<Change['words']>(),
    effects: jsonb().$type<Change['effects']>().notNull(),
    warnings: jsonb().$type<Change['warnings']>().notNull(),
    makeUp: text(),
    lastDay: date(),
    undoUntil: date(),
    isUndone: boolean().notNull(),
    isSuperseded: boolean().notNull(),
  },
  (table) => [index().on(table.userId, table.position), index().on(table.userId, table.lastDay)],
);

export const adaptations = pgTable(
  'adaptations',
  {
    userId: riderColumn().primaryKey(),
    memory: jsonb().$type<Memory>().notNull(),
    outlook: jsonb().$type<Outlook>(),
    /** The rider's day on which they were last replanned. Every request reads it, so it is kept outside `memory` too. */
    plannedOn: text().generatedAlwaysAs(sql`memory ->> 'plannedOn'`),
    dayStartsAt: instant().notNull(),
    dayEndsAt: instant().notNull(),
  },
  (table) => [index().on(table.dayStartsAt), index().on(table.dayEndsAt)],
);
