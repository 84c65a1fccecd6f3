import { z } from 'zod';

import { STEP_ROLES, TARGET_BASES, WORKOUT_FAMILIES, WORKOUT_STATUSES } from '@/domain/plan/workout';
import { RANGES } from '@/domain/rider';

import { dateField, idField, idParams, quantity, riderText } from './fields';
import { LIMITS } from './limits';
import type { Routes } from './route';
import { WORKOUT_FILE_FORMATS } from './workout-files';

const stepSchema = z.object({
  role: z.enum(STEP_ROLES),
  sec: z.int(),
  lowPct: z.int(),
  highPct: z.int(),
  allOutSec: z.int().optional(),
  cadence: z.object({ low: z.int(), high: z.int() }).optional(),
  label: z.string().optional(),
  cue: z.string().optional(),
});

const sessionShape = {
  title: z.string(),
  family: z.enum(WORKOUT_FAMILIES),
  intervals: z
    .array(
      z.object({ sec: z.int(), targetLowPct: z.int(), targetHighPct: z.int(), basis: z.enum(TARGET_BASES) }),
    )
    .describe('The targets that the rider sees, after adaptation.'),
  steps: z
    .array(stepSchema)
    .describe('The base target behind each interval, in % of FTP. Zones are read from these.'),
  calibration: z.object({
    ftpW: z.int().nullable(),
    thresholdHr: z.int().nullable(),
    maxHr: z.int().nullable(),
    factor: z.number(),
  }),
  plannedTss: z.int(),
  plannedSec: z.int(),
  note: z.string(),
  isKey: z.boolean(),
  isTest: z.boolean(),
};

export const workoutSchema = z.object({
  id: idField,
  date: dateField,
  ...sessionShape,
  status: z.enum(WORKOUT_STATUSES),
  skipReason: z.string().nullable(),
  movedFrom: dateField.nullable().describe('For a make-up or a rescheduled workout, the day it came from.'),
  madeUpOn: dateField.nullable().describe('For a missed or skipped workout, the day of its make-up.'),
  ride: z
    .object({
      id: idField,
      tss: z.number(),
      score: z.int().nullable(),
      didTheWork: z.boolean().describe('False where the score found that work was left out.'),
    })
    .nullable()
    .describe('The matched ride. A done workout without one was completed by hand.'),
});
export type Workout = z.infer<typeof workoutSchema>;

const alternativeSchema = z.object({ id: z.string(), ...sessionShape });
export type Alternative = z.infer<typeof alternativeSchema>;
const alternatives = z.array(alternativeSchema).describe('Up to three, the recommended one first.');

const action = z.object({ actionId: idField.describe('Made by the client, so that sending twice is safe.') });
export const skipReasonField = riderText('The reason', LIMITS.reasonChars);
export const SHORTEST_REFIT_MINUTES = 20;

const actionResultSchema = z.object({
  warnings: z.array(z.string()).describe("What the rider's own move costs. The move is made all the same."),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

const workoutAction = {
  method: 'POST',
  access: 'subscriber',
  params: idParams,
  reply: actionResultSchema,
} as const;

export const workoutRoutes = {
  getWorkout: {
    method: 'GET',
    path: '/workouts/:id',
    summary: 'One workout',
    access: 'subscriber',
    params: idParams,
    reply: workoutSchema,
  },
  getAlternatives: {
    method: 'GET',
    path: '/workouts/:id/alternatives',
    summary: 'Workouts of similar load to swap in',
    access: 'subscriber',
    params: idParams,
    reply: z.object({ alternatives }),
  },
  getUpcomingAlternatives: {
    method: 'GET',
    path: '/plan/alternatives',
    summary: "The alternatives of the next 14 days' workouts, for use offline",
    access: 'subscriber',
    reply: z.object({ workouts: z.array(z.object({ workoutId: idField, alternatives })) }),
  },
  skipWorkout: {
    ...workoutAction,
    path: '/workouts/:id/skip',
    summary: 'Skip a workout',
    body: action.extend({ reason: skipReasonField.nullish() }),
  },
  swapWorkout: {
    ...workoutAction,
    path: '/workouts/:id/swap',
    summary: 'Replace a workout with one of its alternatives',
    body: action.extend({ alternativeId: riderText('The alternative', 200) }),
  },
  rescheduleWorkout: {
    ...workoutAction,
    path: '/workouts/:id/reschedule',
    summary: "Move a workout to a day from today to the plan's end",
    body: action.extend({ date: dateField }),
  },
  shortenWorkout: {
    ...workoutAction,
    path: '/workouts/:id/shorten',
    summary: 'Refit a workout to fewer minutes, keeping its purpose',
    body: action.extend({
      minutes: quantity({
        label: 'The time',
        unit: 'min',
        whole: true,
        min: SHORTEST_REFIT_MINUTES,
        max: RANGES.dayMinutes.max,
      }),
    }),
  },
  completeWorkout: {
    ...workoutAction,
    path: '/workouts/:id/complete',
    summary: 'Mark a workout as done when nothing recorded it',
    body: action,
  },
  getWorkoutFile: {
    method: 'GET',
    path: '/workouts/:id/file',
    summary: "A workout as a file, with the rider's current targets",
    access: 'subscriber',
    params: idParams,
    query: z.object({ format: z.enum(WORKOUT_FILE_FORMATS, 'The format must be fit, zwo, erg or mrc.') }),
    reply: 'file',
  },
} as const satisfies Routes;
