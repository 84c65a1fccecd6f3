import { z } from 'zod';

import { THRESHOLD_KINDS } from '@/domain/load/thresholds';

import { dateField, ftpField, idField, idParams, thresholdHrField } from './fields';
import type { Routes } from './route';

const FITNESS_RANGES = ['6w', '3m', '1y'] as const;
export const CURVE_PERIODS = ['28d', '90d', '1y', 'all'] as const;
export const THRESHOLD_SOURCES = ['manual', 'detected', 'estimated', 'test'] as const;

export type FitnessRange = (typeof FITNESS_RANGES)[number];
export type CurvePeriod = (typeof CURVE_PERIODS)[number];
export type { ThresholdKind } from '@/domain/load/thresholds';

const loadShape = { ctl: z.number(), atl: z.number(), tsb: z.number() };
const dailyLoads = z.array(z.object({ date: dateField, tss: z.number(), ...loadShape }));

export const currentFitnessSchema = z.object({
  ...loadShape,
  isCalibrating: z.boolean(),
  reading: z.string().describe('One line in plain words.'),
});
export type CurrentFitness = z.infer<typeof currentFitnessSchema>;

export const detectedFtpSchema = z.object({ watts: z.int(), rideId: idField, date: dateField });
export type DetectedFtp = z.infer<typeof detectedFtpSchema>;

const thresholdEntrySchema = z.object({
  id: idField,
  kind: z.enum(THRESHOLD_KINDS),
  value: z.int().describe('Watts or bpm.'),
  source: z.enum(THRESHOLD_SOURCES),
  effectiveDate: dateField,
});
export type ThresholdEntry = z.infer<typeof thresholdEntrySchema>;

const effectiveDate = dateField
  .optional()
  .describe('If left out, today for a new entry and unchanged for a correction. Never in the future.');
export const newThresholdSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('ftp'), value: ftpField, effectiveDate }),
  z.object({ kind: z.literal('threshold_hr'), value: thresholdHrField, effectiveDate }),
]);

const fitnessSchema = z.object({
  current: currentFitnessSchema,
  days: dailyLoads.describe('Every day of the range, oldest first, up to today. Zero before the first ride.'),
  forecast: dailyLoads.describe("From tomorrow to the plan's end, if the plan is ridden."),
  forecastFromCtl: z
    .number()
    .nullable()
    .default(null)
    .describe(
      "The fitness that the planner and the forecast start from, where a short history makes today's differ.",
    ),
  event: z.object({ name: z.string(), date: dateField }).nullable(),
  detectedFtp: detectedFtpSchema.nullable(),
});
export type FitnessReport = z.infer<typeof fitnessSchema>;

const curvePointSchema = z.object({ sec: z.int(), watts: z.int(), rideId: idField, date: dateField });
export type CurvePoint = z.infer<typeof curvePointSchema>;

export const fitnessRoutes = {
  getFitness: {
    method: 'GET',
    path: '/fitness',
    summary: 'CTL, ATL and TSB by day, with the forecast',
    access: 'subscriber',
    query: z.object({ range: z.enum(FITNESS_RANGES, 'The range must be 6w, 3m or 1y.').default('6w') }),
    reply: fitnessSchema,
  },
  getPowerCurve: {
    method: 'GET',
    path: '/power-curve',
    summary: 'Best power by duration',
    access: 'subscriber',
    query: z.object({
      period: z.enum(CURVE_PERIODS, 'The period must be 28d, 90d, 1y or all.').default('90d'),
    }),
    reply: z.object({ points: z.array(curvePointSchema) }),
  },
  getThresholds: {
    method: 'GET',
    path: '/thresholds',
    summary: 'FTP and threshold heart rate over time, newest first',
    access: 'rider',
    reply: z.object({ entries: z.array(thresholdEntrySchema) }),
  },
  addThreshold: {
    method: 'POST',
    path: '/thresholds',
    summary: 'Add an entry, and recompute rides from its date on',
    access: 'rider',
    body: newThresholdSchema,
  },
  correctThreshold: {
    method: 'PUT',
    path: '/thresholds/:id',
    summary: 'Correct an entry, and recompute its rides',
    access: 'rider',
    params: idParams,
    body: newThresholdSchema,
  },
  deleteThreshold: {
    method: 'DELETE',
    path: '/thresholds/:id',
    summary: 'Delete an entry, and recompute its rides',
    access: 'rider',
    params: idParams,
  },
  answerDetectedFtp: {
    method: 'POST',
    path: '/detected-ftp',
    summary: 'Accept or decline the detected FTP',
    access: 'subscriber',
    body: z.object({ watts: z.int(), accept: z.boolean() }),
  },
} as const satisfies Routes;
