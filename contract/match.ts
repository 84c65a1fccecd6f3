import { z } from 'zod';

import { idField } from './fields';
import { scoreSchema } from './score';
import { workoutSchema } from './workouts';

const series = z.array(z.int().nullable()).nullable();

export const chartSchema = z
  .object({ stepSec: z.int(), power: series, hr: series })
  .describe('Means over steps of riding time.');

/** What a ride has to do with the plan. */
export const matchSchema = z.object({
  score: scoreSchema.nullable(),
  noScoreReason: z.string().nullable(),
  workout: workoutSchema.pick({ id: true, title: true, family: true, steps: true }).nullable(),
  joined: z
    .object({
      rides: z.array(z.object({ id: idField, localTime: z.string(), durationSec: z.int() })),
      chart: chartSchema,
    })
    .nullable()
    .default(null)
    .describe(
      'Where several recordings carried out the workout: all of them, which the score covers as one.',
    ),
  linkableWorkouts: z.array(
    workoutSchema
      .pick({ id: true, title: true, date: true, plannedSec: true })
      .extend({ isTaken: z.boolean().optional().describe('Another ride has completed it.') }),
  ),
});
export type RideMatch = z.infer<typeof matchSchema>;

export const linkSchema = z.object({
  workoutId: idField.nullable(),
  isJoined: z
    .boolean()
    .optional()
    .describe("Score it as one with the workout's rides, rather than in their place."),
});
