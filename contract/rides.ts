import { z } from 'zod';

import { TSS_BASES } from '@/domain/load/tss';
import { TARGET_BASES } from '@/domain/plan/workout';
import { RIDE_PROVIDERS } from '@/domain/ride/recording';

import { dateField, idField, idParams, instantField } from './fields';
import { celebrationSchema, recordSchema } from './records';
import type { Routes } from './route';
import { scoreSchema } from './score';
import { workoutSchema } from './workouts';

export const rideSummarySchema = z.object({
  id: idField,
  name: z.string(),
  localDate: dateField,
  provider: z.enum(RIDE_PROVIDERS),
  device: z.string().nullable(),
  durationSec: z.int(),
  distanceM: z.int(),
  tss: z.number(),
  tssBasis: z.enum(TSS_BASES),
  plannedWorkoutId: idField.nullable(),
  score: scoreSchema.pick({ total: true, didTheWork: true, summary: true }).nullable(),
  hasRecord: z.boolean(),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

const series = z.array(z.int().nullable()).nullable();

const rideSchema = rideSummarySchema.extend({
  startAt: instantField,
  localTime: z.string().describe('The start on the local clock, as HH:mm.'),
  sources: z.array(
    z.object({ provider: z.enum(RIDE_PROVIDERS), device: z.string().nullable(), url: z.string().nullable() }),
  ),
  isEbike: z.boolean(),
  elevationM: z.int(),
  avgPower: z.int().nullable(),
  np: z.int().nullable(),
  avgHr: z.int().nullable(),
  isPowerExcluded: z.boolean(),
  working: z
    .object({
      threshold: z.int().describe('The FTP or threshold heart rate in force on the day.'),
      intensity: z.number(),
      sec: z.int().describe('Less than the duration when only the seconds with power were counted.'),
    })
    .nullable()
    .describe('How the TSS was worked out; null when the basis is none.'),
  bestPower: z.array(z.object({ sec: z.int(), watts: z.int() })),
  zoneTime: z
    .object({ basis: z.enum(TARGET_BASES), sec: z.array(z.int()).describe('From zone 1 up.') })
    .nullable(),
  chart: z
    .object({ stepSec: z.int(), power: series, hr: series })
    .describe('Means over steps of riding time.'),
  score: scoreSchema.nullable(),
  noScoreReason: z.string().nullable(),
  workout: workoutSchema.pick({ id: true, title: true, family: true, steps: true }).nullable(),
  linkableWorkouts: z.array(workoutSchema.pick({ id: true, title: true, date: true, plannedSec: true })),
  records: z.array(recordSchema).describe('The records this ride set when it was ridden, baselines aside.'),
  celebration: celebrationSchema.nullable(),
});
export type Ride = z.infer<typeof rideSchema>;

const oneRide = { access: 'subscriber', params: idParams } as const;

export const rideRoutes = {
  getRides: {
    method: 'GET',
    path: '/rides',
    summary: 'A page of rides, newest first',
    access: 'subscriber',
    query: z.object({ cursor: z.string().max(100).optional() }),
    reply: z.object({ rides: z.array(rideSummarySchema), nextCursor: z.string().nullable() }),
  },
  getRide: { ...oneRide, method: 'GET', path: '/rides/:id', summary: 'One ride', reply: rideSchema },
  deleteRide: { ...oneRide, method: 'DELETE', path: '/rides/:id', summary: 'Delete every copy of a ride' },
  excludeRidePower: {
    ...oneRide,
    method: 'PUT',
    path: '/rides/:id/power',
    summary: "Exclude a ride's power as faulty, or count it again",
    body: z.object({ isExcluded: z.boolean() }),
  },
  linkRide: {
    ...oneRide,
    method: 'PUT',
    path: '/rides/:id/workout',
    summary: 'Link a ride to a workout within a day of it, or unlink it with null',
    body: z.object({ workoutId: idField.nullable() }),
  },
} as const satisfies Routes;
