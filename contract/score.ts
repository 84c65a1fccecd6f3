import { z } from 'zod';

import { TARGET_BASES } from '@/domain/plan/workout';
import { PERSONA_IDS } from '@/domain/rider';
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
  effortTargetPct: z.number().nullable(),
  effortWatts: z.int().nullable(),
  effortHr: z.int().nullable(),
  didTheWork: z.boolean(),
  summary: z.string(),
  feedback: z.string(),
  personaId: z.enum(PERSONA_IDS),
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
