import { z } from 'zod';

import { RECORD_METRICS } from '@/domain/records/metrics';

import { dateField, idField } from './fields';
import type { Routes } from './route';

export const recordSchema = z.object({
  id: idField,
  metric: z.enum(RECORD_METRICS),
  value: z.number().describe('Watts, or metres for longest and climb.'),
  previousValue: z.number().nullable().describe('Null for a baseline: the first value of its metric.'),
  rideId: idField,
  setAt: dateField,
  isNew: z.boolean().describe('Set in the last week, and not a baseline.'),
});
export type RideRecord = z.infer<typeof recordSchema>;

const celebrationShape = {
  id: idField,
  isSeen: z.boolean().describe('Confetti and the haptic have played.'),
};
export const celebrationSchema = z.discriminatedUnion('kind', [
  z.object({
    ...celebrationShape,
    kind: z.literal('records'),
    rideId: idField,
    records: z.array(recordSchema),
  }),
  z.object({ ...celebrationShape, kind: z.literal('week_completed'), monday: dateField, workouts: z.int() }),
  z.object({ ...celebrationShape, kind: z.literal('fitness_high'), ctl: z.int() }),
]);
export type Celebration = z.infer<typeof celebrationSchema>;

export const recordRoutes = {
  getRecords: {
    method: 'GET',
    path: '/records',
    summary: 'The standing records, and the celebrations not yet dismissed',
    access: 'subscriber',
    reply: z.object({ records: z.array(recordSchema), celebrations: z.array(celebrationSchema) }),
  },
  markCelebration: {
    method: 'PUT',
    path: '/celebrations/:id',
    summary: 'Note that a celebration has played, or was dismissed',
    access: 'subscriber',
    params: z.object({ id: idField }),
    body: z.object({ state: z.enum(['seen', 'dismissed']) }),
  },
} as const satisfies Routes;
