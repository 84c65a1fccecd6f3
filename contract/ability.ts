import { z } from 'zod';

import { OFFER_CAUSES } from '@/domain/ability/offer';
import { RIDE_ROLES } from '@/domain/ability/outcome';
import { THRESHOLD_KINDS } from '@/domain/load/thresholds';
import { TRAINING_ZONES } from '@/domain/plan/workout';
import { RECORD_METRICS } from '@/domain/records/metrics';
import { FEELS } from '@/domain/ride/feel';
import { LEVELS, PERSONA_IDS } from '@/domain/rider';

import { dateField, idField, idParams } from './fields';
import type { Routes } from './route';

const zone = z.enum(TRAINING_ZONES);
const thresholdKind = z.enum(THRESHOLD_KINDS);
const level = z.enum(LEVELS, 'Choose a level.');
const series = z.array(z.object({ date: dateField, value: z.number() }));

const offerSchema = z.discriminatedUnion('kind', [
  z.object({
    kind: thresholdKind,
    value: z.int().describe('Watts or bpm, as is current.'),
    current: z.int().nullable(),
    cause: z.enum(OFFER_CAUSES),
    date: dateField.describe('When the cause showed.'),
  }),
  z.object({ kind: z.literal('level'), value: level, current: level }),
]);

const offerReplySchema = z.discriminatedUnion('kind', [
  z.object({ kind: thresholdKind, value: z.int(), accept: z.boolean() }),
  z.object({ kind: z.literal('level'), value: level, accept: z.boolean() }),
]);
export type OfferReply = z.infer<typeof offerReplySchema>;

export const todayAbilityShape = {
  abilityOffer: offerSchema.nullish().describe('A new FTP, threshold heart rate or stated level.'),
  reviewWeek: dateField
    .nullish()
    .describe("Last week's Monday, early in a week, while its review is unread."),
};

const abilitySchema = z.object({
  estimatedFtpW: z
    .int()
    .nullable()
    .describe('Null until five rides have 20 minutes of power, or a test is ridden.'),
  estimateHistory: series.describe('Weekly for half a year, and then today.'),
  estimatedThresholdHr: z.int().nullable(),
  levels: z.array(
    z.object({
      zone,
      level: z.number().describe('From 1 to 10.'),
      isAssumed: z.boolean().describe('No ride has shown it, so it is only where the next workout starts.'),
      change: z.number().nullable().describe("In four weeks, with both ends at today's FTP."),
    }),
  ),
  predictedBests: z.array(z.object({ sec: z.int(), watts: z.int() })),
  wattsPerBeat: series,
  offer: offerSchema.nullable(),
});

const levelGains = z.array(z.object({ zone, before: z.number().nullable(), after: z.number() }));

const rideEffectSchema = z.object({
  feel: z.literal(FEELS).nullable().describe('The rating that the rest follows from.'),
  role: z.enum(RIDE_ROLES),
  zone: zone.nullable().describe('Of its workout.'),
  levels: levelGains.describe(
    'Each level that the ride raised, or showed for the first time. Biggest gain first.',
  ),
  steps: z
    .array(z.number())
    .describe("What each feel multiplies the workout's difficulty by, where it sets the next."),
  next: z
    .object({
      id: idField,
      date: dateField,
      title: z.string(),
      step: z.number().describe("Its difficulty over this one's."),
    })
    .nullable()
    .describe('The workout that it sets.'),
});
export type RideEffect = z.infer<typeof rideEffectSchema>;

const load = z.object({ sec: z.int(), tss: z.number() });
const reviewSchema = z.object({
  monday: dateField,
  personaId: z.enum(PERSONA_IDS),
  headline: z.string(),
  days: z.array(z.object({ date: dateField, ridden: load, planned: load })),
  records: z.array(z.object({ metric: z.enum(RECORD_METRICS), before: z.int(), after: z.int() })),
  levels: levelGains,
  focus: z.object({ title: z.string(), text: z.string() }).describe('One thing to work on.'),
  ahead: z.object({ workouts: z.int(), sec: z.int(), text: z.string() }).describe('From today to Sunday.'),
});
export type Review = z.infer<typeof reviewSchema>;

const HOUR_ERROR = 'The hour must be from 0 to 23.';
const reminderSchema = z.object({
  hour: z
    .int(HOUR_ERROR)
    .min(0, HOUR_ERROR)
    .max(23, HOUR_ERROR)
    .nullable()
    .describe("On the rider's clock. Null is off."),
});

export const abilityRoutes = {
  getAbility: {
    method: 'GET',
    path: '/ability',
    summary: 'Estimated thresholds, and the level in each zone',
    access: 'subscriber',
    reply: abilitySchema,
  },
  answerAbilityOffer: {
    method: 'POST',
    path: '/ability/offer',
    summary: 'Accept or decline the FTP, threshold heart rate or level on offer',
    access: 'subscriber',
    body: offerReplySchema,
  },
  getRideEffect: {
    method: 'GET',
    path: '/rides/:id/effect',
    summary: 'What a ride and its rating changed',
    access: 'subscriber',
    params: idParams,
    reply: rideEffectSchema,
  },
  getReview: {
    method: 'GET',
    path: '/review',
    summary: 'Last week in review',
    access: 'subscriber',
    reply: reviewSchema,
  },
  markReviewRead: {
    method: 'PUT',
    path: '/review/read',
    summary: "Take a week's review off Today",
    access: 'subscriber',
    body: z.object({ monday: dateField }),
  },
  getReminder: {
    method: 'GET',
    path: '/reminder',
    summary: "When the rider is reminded of the day's workout",
    access: 'rider',
    reply: reminderSchema,
  },
  setReminder: {
    method: 'PUT',
    path: '/reminder',
    summary: 'Set the reminder, or turn it off',
    access: 'rider',
    body: reminderSchema,
  },
} as const satisfies Routes;
