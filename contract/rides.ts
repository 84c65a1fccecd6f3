import { z } from 'zod';

import { TSS_BASES } from '@/domain/load/tss';
import { TARGET_BASES } from '@/domain/plan/workout';
import { FEELS } from '@/domain/ride/feel';
import { RIDE_PROVIDERS } from '@/domain/ride/recording';

import { dateField, idField, idParams, instantField, orBlank, quantity, riderText } from './fields';
import { LIMITS } from './limits';
import { chartSchema, linkSchema, matchSchema } from './match';
import { celebrationSchema, recordSchema } from './records';
import type { Routes } from './route';
import { scoreSchema } from './score';

const MAX_NOTE_CHARS = 2000;
/** A day of riding at a sample a second takes under half of this. */
export const MAX_RECORDED_RIDE_BYTES = 4 * 2 ** 20;

const feelField = z.literal(FEELS, 'Choose how it felt.').describe('From 1 (easy) to 5 (all out).');
const nameField = orBlank(riderText('The name', LIMITS.nameChars));
const noteField = orBlank(riderText('The note', MAX_NOTE_CHARS));
const minutesField = quantity({ label: 'Time', unit: 'min', min: 1, max: 1440, whole: true });

export const loggedRideSchema = z.object({
  date: dateField,
  minutes: minutesField,
  feel: feelField,
  name: nameField.optional(),
});

export const rideEditSchema = z
  .object({
    name: nameField.describe('Blank brings back the name that the ride came with.'),
    note: noteField,
    minutes: minutesField.describe('Only for a ride logged by hand.'),
  })
  .partial();

export const rideSummarySchema = z.object({
  id: idField,
  name: z.string(),
  localDate: dateField,
  provider: z.enum(RIDE_PROVIDERS),
  device: z.string().nullable(),
  isIndoor: z.boolean().default(false),
  isVirtual: z.boolean().default(false),
  feel: feelField.nullable().default(null),
  durationSec: z.int(),
  distanceM: z.int(),
  tss: z.number(),
  tssBasis: z.enum(TSS_BASES),
  plannedWorkoutId: idField.nullable(),
  score: scoreSchema.pick({ total: true, didTheWork: true, summary: true }).nullable(),
  hasRecord: z.boolean(),
});
export type RideSummary = z.infer<typeof rideSummarySchema>;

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
  isHrPatchy: z.boolean().default(false).describe('Its heart rate covers too little of it to give a TSS.'),
  avgCadence: z.int().nullable().default(null),
  note: z.string().nullable().default(null),
  eventId: idField.nullable().default(null).describe('The event that this ride was.'),
  isPowerExcluded: z.boolean(),
  isHrExcluded: z.boolean().default(false),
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
  chart: chartSchema,
  ...matchSchema.shape,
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
  logRide: {
    method: 'POST',
    path: '/rides',
    summary: 'Log a ride by hand. It gives way to a recording of it',
    access: 'subscriber',
    body: loggedRideSchema.extend({
      actionId: idField,
      workoutId: idField.nullish().describe('The workout that it completes, if that is still in the plan.'),
      loggedAt: instantField.optional().describe('For a ride that was logged offline.'),
    }),
    reply: idParams,
  },
  saveRide: {
    method: 'POST',
    path: '/rides/recorded',
    summary: 'Save the FIT file of a ride recorded in the app. Open after the trial, so that none is lost',
    access: 'rider',
    query: z
      .object({
        workoutId: idField.describe('The workout that was started, if that is still in the plan.'),
        name: riderText('The name', LIMITS.nameChars),
        feel: z.coerce.number<number>().pipe(feelField),
      })
      .partial(),
    body: 'multipart',
    reply: idParams,
  },
  getRide: { ...oneRide, method: 'GET', path: '/rides/:id', summary: 'One ride', reply: rideSchema },
  deleteRide: { ...oneRide, method: 'DELETE', path: '/rides/:id', summary: 'Delete every copy of a ride' },
  editRide: {
    ...oneRide,
    method: 'PATCH',
    path: '/rides/:id',
    summary: "Change a ride's name or note",
    body: rideEditSchema,
  },
  rateRide: {
    ...oneRide,
    method: 'PUT',
    path: '/rides/:id/feel',
    summary: 'Say how a ride felt',
    body: z.object({ actionId: idField, feel: feelField }),
  },
  excludeRideHr: {
    ...oneRide,
    method: 'PUT',
    path: '/rides/:id/heart-rate',
    summary: "Exclude a ride's heart rate as faulty, or count it again",
    body: z.object({ isExcluded: z.boolean() }),
  },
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
    body: linkSchema,
  },
} as const satisfies Routes;
