import { z } from 'zod';

import { CHANGE_AUTHORS, LEGS, OFFER_KINDS } from '@/domain/plan/changes';
import { COACH_KINDS, PHASES } from '@/domain/plan/season';
import { RANGES, TIME_OFF_KINDS } from '@/domain/rider';

import { availabilitySchema, goalSchema, personaIdField } from './coaching';
import { dateField, idField, idParams, instantField, quantity } from './fields';
import { rideSummarySchema } from './rides';
import type { Routes } from './route';
import { actionResultSchema, actionSchema, effectSchema, previewableSchema, workoutSchema } from './workouts';

export const PLAN_STATUSES = ['generating', 'active', 'failed', 'archived'] as const;
/** The most days that one read of the calendar may span. */
export const CALENDAR_DAYS = 63;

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
  before: z.string().describe('With `after`, a figure that it changed. Both are empty where there is none.'),
  after: z.string(),
  effects: z.array(effectSchema).describe('The days that it changed, as far as they still are so.'),
  canUndo: z.boolean(),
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
});
export type PlanWeek = z.infer<typeof planWeekSchema>;

export const planHeadShape = {
  status: z
    .enum(PLAN_STATUSES)
    .describe(
      'Of the newest plan. While it is generating or failed, the rest describes the plan still in force, if any.',
    ),
  failure: z.string().nullable().describe('Why the newest plan failed.'),
  requestedAt: instantField.describe('When the newest plan was asked for.'),
  coach: z.enum(COACH_KINDS).describe('Who was asked for it.'),
  isInForce: z.boolean().describe('False until a first plan has been built.'),
  start: dateField,
  end: dateField,
  version: z.int(),
  goal: goalSchema,
  personaId: personaIdField,
};

const seasonSchema = z.object({
  ...planHeadShape,
  writtenBy: z.enum(COACH_KINDS).describe('The coach that wrote the workouts now at hand.'),
  assumedCtl: z.number().describe('The starting fitness that the planner used.'),
  completedTss: z.int(),
  plannedTss: z.int(),
  tradeOffs: z.array(z.string()).describe("What the plan gave up, and what the rider's own choices cost."),
  weeks: z.array(planWeekSchema),
  timeOff: z.array(timeOffSchema),
});
export type Season = z.infer<typeof seasonSchema>;

const planSchema = seasonSchema.extend({
  weeks: z.array(
    planWeekSchema.extend({
      easySec: z.int().describe('Planned time at or under 75% of FTP.'),
      moderateSec: z.int(),
      hardSec: z.int().describe('Planned time at 95% of FTP or more.'),
    }),
  ),
  workouts: z.array(workoutSchema),
});
export type Plan = z.infer<typeof planSchema>;

const setDaySchema = z.object({
  changeId: idField.describe('Undo this to go back to the usual day.'),
  date: dateField,
  minutes: z.int(),
  isGroupRide: z.boolean(),
});
export type SetDay = z.infer<typeof setDaySchema>;

const calendarSchema = z.object({
  workouts: z.array(workoutSchema),
  rides: z.array(rideSummarySchema),
  setDays: z.array(setDaySchema).describe('The dates that differ from the usual week.'),
  warnings: z
    .array(z.object({ date: dateField, message: z.string() }))
    .describe("The safety rules that the rider's own choices break."),
});
export type Calendar = z.infer<typeof calendarSchema>;

const dayMinutes = quantity({
  label: 'The time',
  unit: 'min',
  whole: true,
  min: 0,
  max: RANGES.dayMinutes.max,
}).refine(
  (minutes) => minutes === 0 || minutes >= RANGES.workoutMinutes.min,
  `Give at least ${RANGES.workoutMinutes.min} minutes, or 0 for a day off.`,
);
const dateParams = z.object({ date: dateField });

export const planRoutes = {
  getPlan: {
    method: 'GET',
    path: '/plan',
    summary: 'The whole plan',
    access: 'subscriber',
    followsRevision: true,
    reply: planSchema,
  },
  getSeason: {
    method: 'GET',
    path: '/plan/season',
    summary: 'The plan by weeks, without its workouts',
    access: 'subscriber',
    followsRevision: true,
    reply: seasonSchema,
  },
  getCalendar: {
    method: 'GET',
    path: '/calendar',
    summary: `What is planned and what was ridden, over at most ${CALENDAR_DAYS} days`,
    access: 'subscriber',
    followsRevision: true,
    query: z.object({ from: dateField, to: dateField }),
    reply: calendarSchema,
  },
  changeCoaching: {
    method: 'PUT',
    path: '/coaching',
    summary: 'Regenerate future workouts, with a new goal or persona where given. An empty body retries',
    access: 'subscriber',
    body: z.object({
      goal: goalSchema.optional(),
      personaId: personaIdField.optional(),
      coach: z.literal('built_in').optional().describe('Do without the language model.'),
    }),
  },
  dropPlanRequest: {
    method: 'DELETE',
    path: '/coaching',
    summary: 'Keep the plan in force, and drop a newer one that is waiting or has failed',
    access: 'subscriber',
  },
  changeAvailability: {
    method: 'PUT',
    path: '/availability',
    summary: 'Change the training days, and refit the plan to them',
    access: 'rider',
    body: z.object({ availability: availabilitySchema }),
  },
  setDay: {
    method: 'PUT',
    path: '/days/:date',
    summary: 'Give one date more or less time, or a group ride. 0 minutes is a day off',
    access: 'subscriber',
    params: dateParams,
    body: previewableSchema.extend({ minutes: dayMinutes, isGroupRide: z.boolean().optional() }),
    reply: actionResultSchema,
  },
  answerLegs: {
    method: 'PUT',
    path: '/days/:date/legs',
    summary: 'Say how the legs feel that day',
    access: 'subscriber',
    params: dateParams,
    body: actionSchema.extend({ legs: z.enum(LEGS, 'Choose fresh, ok, tired or sore.') }),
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
    body: actionSchema.partial().extend({ accept: z.boolean() }),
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
    summary: 'Take back a change whose day is still ahead. Safe to send twice',
    access: 'subscriber',
    params: idParams,
  },
} as const satisfies Routes;
