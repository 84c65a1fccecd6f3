import { z } from 'zod';

import { CHANGE_AUTHORS, OFFER_KINDS } from '@/domain/adaptation/plan-state';
import { COACH_KINDS, PHASES } from '@/domain/plan/coach';
import { TIME_OFF_KINDS } from '@/domain/rider';

import { availabilitySchema, goalSchema, personaIdField } from './coaching';
import { dateField, idField, idParams } from './fields';
import type { Routes } from './route';
import { workoutSchema } from './workouts';

export const PLAN_STATUSES = ['generating', 'active', 'failed', 'archived'] as const;

const timeOffShape = { kind: z.enum(TIME_OFF_KINDS), from: dateField, to: dateField };
export const newTimeOffSchema = z
  .object(timeOffShape)
  .refine(({ from, to }) => from <= to, { path: ['to'], error: "The last day can't be before the first." });
export const timeOffSchema = z.object({ id: idField, ...timeOffShape });
export type TimeOffEntry = z.infer<typeof timeOffSchema>;

export const planChangeSchema = z.object({
  id: idField,
  madeOn: dateField,
  madeBy: z.enum(CHANGE_AUTHORS),
  title: z.string().describe('What changed.'),
  cause: z.string().describe('Why, in plain words.'),
  before: z.string(),
  after: z.string(),
  canUndo: z.boolean(),
  isUndone: z.boolean(),
});
export type PlanChange = z.infer<typeof planChangeSchema>;

const offerKind = z.enum(OFFER_KINDS);
export const offerSchema = z.object({ kind: offerKind, title: z.string(), reason: z.string() });
export type Offer = z.infer<typeof offerSchema>;

const planWeekSchema = z.object({
  monday: dateField,
  phase: z.enum(PHASES),
  isRecovery: z.boolean(),
  plannedTss: z.int(),
  completedTss: z.int(),
  easySec: z.int().describe('Planned time at or under 75% of FTP.'),
  moderateSec: z.int(),
  hardSec: z.int().describe('Planned time at 95% of FTP or more.'),
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

export const planHeadShape = {
  status: z
    .enum(PLAN_STATUSES)
    .describe(
      'Of the newest plan. While it is generating or failed, the rest describes the plan still in force, if any.',
    ),
  failure: z.string().nullable().describe('Why the newest plan failed.'),
  isInForce: z.boolean().describe('False until a first plan has been built.'),
  start: dateField,
  end: dateField,
  version: z.int(),
  goal: goalSchema,
  personaId: personaIdField,
};

const planSchema = z.object({
  ...planHeadShape,
  writtenBy: z.enum(COACH_KINDS).describe('The coach that wrote the workouts now at hand.'),
  assumedCtl: z.number().describe('The starting fitness that the planner used.'),
  completedTss: z.int(),
  plannedTss: z.int(),
  tradeOffs: z.array(z.string()),
  weeks: z.array(planWeekSchema),
  timeOff: z.array(timeOffSchema),
  workouts: z.array(workoutSchema),
});
export type Plan = z.infer<typeof planSchema>;

export const planRoutes = {
  getPlan: {
    method: 'GET',
    path: '/plan',
    summary: 'The whole plan',
    access: 'subscriber',
    reply: planSchema,
  },
  changeCoaching: {
    method: 'PUT',
    path: '/coaching',
    summary: 'Regenerate future workouts, with a new goal or persona where given. An empty body retries',
    access: 'subscriber',
    body: z.object({ goal: goalSchema.optional(), personaId: personaIdField.optional() }),
  },
  changeAvailability: {
    method: 'PUT',
    path: '/availability',
    summary: 'Change the training days, and refit the plan to them',
    access: 'rider',
    body: z.object({ availability: availabilitySchema }),
  },
  addTimeOff: {
    method: 'POST',
    path: '/time-off',
    summary: 'Clear the plan for illness or travel',
    access: 'subscriber',
    body: newTimeOffSchema,
    reply: timeOffSchema,
  },
  endTimeOff: {
    method: 'DELETE',
    path: '/time-off/:id',
    summary: 'End time off now, or cancel it if it is still ahead',
    access: 'subscriber',
    params: idParams,
  },
  answerOffer: {
    method: 'POST',
    path: '/plan/offers/:kind',
    summary: 'Accept or decline a change that the coach has offered',
    access: 'subscriber',
    params: z.object({ kind: offerKind }),
    body: z.object({ accept: z.boolean() }),
  },
  getPlanChanges: {
    method: 'GET',
    path: '/plan-changes',
    summary: 'What changed and why, newest first',
    access: 'subscriber',
    query: z.object({ cursor: idField.optional() }),
    reply: z.object({ changes: z.array(planChangeSchema), nextCursor: idField.nullable() }),
  },
  undoPlanChange: {
    method: 'POST',
    path: '/plan-changes/:id/undo',
    summary: 'Undo a change whose workouts are still ahead',
    access: 'subscriber',
    params: idParams,
  },
} as const satisfies Routes;
