// What the model must return. It uses only integers, enums and nulls, which every server's grammar can enforce.
import { z } from 'zod';

import { INTERVAL_SEC, TARGET_PCT } from '@/domain/plan/targets';
import { type Recipe, WORKOUT_FAMILIES } from '@/domain/plan/workout';
import type { DraftDay } from '@/domain/planner/state';
import { RANGES } from '@/domain/rider';

const MOST_REPEATS = 12;
const seconds = z.int().min(INTERVAL_SEC.min).max(INTERVAL_SEC.max);

/** Tests and group rides stay where the outline has them. */
export const modelFamilySchema = z.enum(WORKOUT_FAMILIES).exclude(['test', 'group_ride']);

const modelWorkoutSchema = z.object({
  day: z.int().min(0).max(RANGES.eventDaysAhead.max),
  family: modelFamilySchema,
  minutes: z.int().min(RANGES.workoutMinutes.min).max(RANGES.dayMinutes.max),
  set: z
    .object({
      repeats: z.int().min(1).max(MOST_REPEATS),
      effortSec: seconds,
      restSec: seconds,
      pct: z.int().min(TARGET_PCT.min).max(TARGET_PCT.max),
    })
    .nullable(),
  note: z.string(),
});

export const modelAnswerSchema = z.object({ workouts: z.array(modelWorkoutSchema) });

export type ModelWorkout = z.infer<typeof modelWorkoutSchema>;
export type ModelAnswer = z.infer<typeof modelAnswerSchema>;

/** A day as the built-in coach has it, for the model to write its own way. */
export type OutlinedDay = DraftDay & { recipe: Recipe };

export const UNUSABLE_ANSWER = "The language model's answer wasn't a usable plan.";

/** The model has no draft to offer. The message is for the rider. */
export class DraftError extends Error {
  constructor(
    message: string,
    /** What the model should do differently. Empty where a second try can't help. */
    readonly objections: string[] = [],
  ) {
    super(message);
  }
}
