import { z } from 'zod';

import { THRESHOLD_KINDS } from '@/domain/load/thresholds';
import { TARGET_BASES } from '@/domain/plan/workout';
import { PERSONA_IDS } from '@/domain/rider';
import { LESSON_KINDS } from '@/domain/score/advice/lesson';
import type { ExecutionScore } from '@/domain/score/execution-score';

export const scoreSchema = z.object({
  total: z.int(),
  power: z.int(),
  duration: z.int(),
  zones: z.int(),
  basis: z.enum(TARGET_BASES),
  workDelivered: z.number().nullable(),
  effortsPlanned: z.int(),
  effortsCompleted: z.int(),
  effortSec: z.int().nullable().default(null),
  effortTargetPct: z.number().nullable().default(null),
  effortWatts: z.int().nullable().default(null),
  effortHr: z.int().nullable().default(null),
  didTheWork: z.boolean(),
  gaveOut: z.boolean().default(false),
  testResult: z
    .object({ kind: z.enum(THRESHOLD_KINDS), value: z.int() })
    .nullable()
    .default(null),
  personaId: z.enum(PERSONA_IDS).default('data').describe('The coach who gave the feedback.'),
  lesson: z.enum(LESSON_KINDS).nullable().default(null).describe('What the feedback is about.'),
  summary: z.string(),
  feedback: z.string(),
  intervals: z.array(
    z.object({
      startSec: z.int(),
      sec: z.int(),
      targetLow: z.number(),
      targetHigh: z.number(),
      ridden: z.number().nullable(),
      inBandPct: z.number(),
      verdict: z.enum(['in', 'under', 'over', 'unridden']),
    }),
  ),
}) satisfies z.ZodType<ExecutionScore>;
