import { z } from 'zod';

import { LEGS } from '@/domain/plan/changes';

import { todayAbilityShape } from './ability';
import { providerField } from './connections';
import { todayEventsShape } from './events';
import { dateField } from './fields';
import { currentFitnessSchema, detectedFtpSchema } from './fitness';
import { offerSchema, planChangeSchema, planHeadShape, timeOffSchema } from './plans';
import { celebrationSchema } from './records';
import { rideSummarySchema } from './rides';
import type { Routes } from './route';
import { subscriptionSchema } from './subscription';
import { workoutSchema } from './workouts';

const todaySchema = z.object({
  date: dateField,
  plan: z.object(planHeadShape),
  planSummary: z
    .object({ workoutsDone: z.int(), workoutsPlanned: z.int(), completedTss: z.int(), plannedTss: z.int() })
    .nullable()
    .describe('Set once the plan has ended.'),
  workouts: z.array(workoutSchema),
  nextWorkout: workoutSchema.nullable(),
  timeOff: timeOffSchema.nullable().describe('The time off that covers today.'),
  latestChange: planChangeSchema.nullable(),
  legs: z.enum(LEGS).nullable().describe("Today's answer."),
  offers: z.array(offerSchema).describe('The most pressing first.'),
  fitness: currentFitnessSchema,
  latestRide: rideSummarySchema.nullable(),
  keyRide: rideSummarySchema.nullish().describe('The latest ride of a key workout, since yesterday.'),
  detectedFtp: detectedFtpSchema.nullable(),
  celebrations: z.array(celebrationSchema),
  reconnect: z.array(providerField).describe('Sources whose link has expired or was revoked.'),
  missingFrom: z.array(providerField).default([]).describe("Sources with rides that couldn't be fetched."),
  ...todayAbilityShape,
  ...todayEventsShape,
  subscription: subscriptionSchema,
});
export type Today = z.infer<typeof todaySchema>;

export const todayRoutes = {
  getToday: {
    method: 'GET',
    path: '/today',
    summary: 'Everything the Today screen shows',
    access: 'subscriber',
    followsRevision: true,
    reply: todaySchema,
  },
} as const satisfies Routes;
