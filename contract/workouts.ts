import { z } from 'zod';

import { CHOICE_KINDS } from '@/domain/plan/changes';
import {
  type Part,
  STEP_ROLES,
  TARGET_BASES,
  TRAINING_ZONES,
  WORKOUT_FAMILIES,
  WORKOUT_STATUSES,
} from '@/domain/plan/workout';
import { PERSONA_IDS, RANGES } from '@/domain/rider';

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

function partsOf(part: z.ZodType<Part>): z.ZodType<Part> {
  return z.union([
    stepSchema,
    z.object({ times: z.int(), parts: z.array(part), rest: stepSchema.optional() }),
  ]);
}

const zoneField = z.enum(TRAINING_ZONES, 'Choose a zone.');

const prescriptionShape = {
  title: z.string(),
  family: z.enum(WORKOUT_FAMILIES),
  zone: zoneField,
  level: z.number().describe('How difficult it is in its zone, from 1 to 10.'),
  structure: z.array(partsOf(partsOf(stepSchema))).describe('Steps and repeats, as the coach wrote them.'),
  steps: z.array(stepSchema).describe('The structure written out: the base target behind each interval.'),
  intervals: z
    .array(
      z.object({ sec: z.int(), targetLowPct: z.int(), targetHighPct: z.int(), basis: z.enum(TARGET_BASES) }),
    )
    .describe('The targets that the rider sees, after adaptation.'),
  calibration: z.object({
    ftpW: z.int().nullable(),
    thresholdHr: z.int().nullable(),
    maxHr: z.int().nullable(),
    factor: z.number(),
    isByFeel: z.boolean().optional(),
  }),
  plannedTss: z.int(),
  plannedSec: z.int(),
  note: z.string(),
  carbsG: z.int().describe('Grams of carbohydrate to eat an hour. 0 where none are needed.'),
  isTest: z.boolean(),
};

export const workoutSchema = z.object({
  id: idField,
  date: dateField,
  ...prescriptionShape,
  isKey: z.boolean(),
  progression: z
    .enum(['up', 'same', 'down'])
    .nullable()
    .describe('For a key workout of the coach, how it compares with the last one in its zone.'),
  personaId: z.enum(PERSONA_IDS).describe('The coach who wrote its note.'),
  status: z.enum(WORKOUT_STATUSES),
  skipReason: z.string().nullable(),
  isMakeUp: z.boolean(),
  movedFrom: dateField.nullable().describe('For a make-up or a rescheduled workout, the day it came from.'),
  madeUpOn: dateField.nullable().describe('For a missed or skipped workout, the day of its make-up.'),
  choices: z
    .array(z.object({ changeId: idField, kind: z.enum(CHOICE_KINDS), canUndo: z.boolean() }))
    .describe('What the rider has decided about it, oldest first.'),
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

const alternativeSchema = z.object({ id: z.string(), ...prescriptionShape });
export type Alternative = z.infer<typeof alternativeSchema>;
const alternatives = z.array(alternativeSchema).describe('Up to three, the recommended one first.');
const alternativeId = riderText('The workout', 200);

const daySummarySchema = z
  .object({ title: z.string(), sec: z.int(), zone: zoneField, isHard: z.boolean() })
  .nullable();
export const effectSchema = z.object({
  date: dateField,
  before: daySummarySchema,
  after: daySummarySchema,
  headline: z.string().describe('Such as "Thursday becomes easy".'),
  detail: z.string(),
});
export type ShownEffect = z.infer<typeof effectSchema>;

export const actionSchema = z.object({
  actionId: idField.describe('Made by the client, so that sending twice is safe.'),
  madeOn: dateField.optional().describe("The rider's date when they acted, if the action waited offline."),
});
export const previewableSchema = actionSchema.extend({
  isPreview: z.boolean().optional().describe('Answer with what would change, and change nothing.'),
});

export const actionResultSchema = z.object({
  changeId: idField.nullable().describe('Undo this to take the action back. Null where nothing changed.'),
  warnings: z.array(z.string()).describe("What the rider's own choice costs. It stands all the same."),
  effects: z.array(effectSchema),
  week: z.object({ beforeSec: z.int(), afterSec: z.int() }).describe("Planned time in that day's week."),
});
export type ActionResult = z.infer<typeof actionResultSchema>;

export const skipReasonField = riderText('The reason', LIMITS.reasonChars);
/** A skip for this reason counts as sore legs. */
export const TIRED_REASON = 'Too tired';

const workoutMinutes = { label: 'The time', unit: 'min', whole: true, ...RANGES.workoutMinutes };
export const CHALLENGES = ['easier', 'right', 'harder'] as const;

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
    followsRevision: true,
    reply: z.object({ workouts: z.array(z.object({ workoutId: idField, alternatives })) }),
  },
  getLibrary: {
    method: 'GET',
    path: '/library',
    summary: 'Workouts to add or swap in, by zone, length and difficulty',
    access: 'subscriber',
    query: z.object({
      zone: zoneField,
      minutes: quantity(workoutMinutes),
      challenge: z.enum(CHALLENGES, 'Choose easier, right or harder.'),
    }),
    reply: z.object({
      level: z.number().describe("The rider's level in that zone."),
      workouts: alternatives,
    }),
  },
  addWorkout: {
    method: 'POST',
    path: '/workouts',
    summary: "Add a workout from the library to a day. Its id is the action's",
    access: 'subscriber',
    body: previewableSchema.extend({ date: dateField, alternativeId }),
    reply: actionResultSchema,
  },
  skipWorkout: {
    ...workoutAction,
    path: '/workouts/:id/skip',
    summary: 'Skip a workout',
    body: actionSchema.extend({ reason: skipReasonField.nullish() }),
  },
  swapWorkout: {
    ...workoutAction,
    path: '/workouts/:id/swap',
    summary: 'Replace a workout with one of its alternatives, or one from the library',
    body: previewableSchema.extend({ alternativeId }),
  },
  rescheduleWorkout: {
    ...workoutAction,
    path: '/workouts/:id/reschedule',
    summary: "Move a workout to a day from today to the plan's end",
    body: previewableSchema.extend({ date: dateField }),
  },
  resizeWorkout: {
    ...workoutAction,
    path: '/workouts/:id/resize',
    summary: 'Make a workout longer or shorter, keeping its purpose',
    body: previewableSchema.extend({ minutes: quantity(workoutMinutes) }),
  },
  shortenWorkout: {
    ...workoutAction,
    path: '/workouts/:id/shorten',
    summary: 'Resize a workout only if it is longer than this',
    body: actionSchema.extend({ minutes: quantity(workoutMinutes) }),
  },
  completeWorkout: {
    ...workoutAction,
    path: '/workouts/:id/complete',
    summary: 'Mark a workout as ridden to target, without logging a ride',
    body: actionSchema,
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
