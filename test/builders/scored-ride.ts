import type { Ride } from '@/contract/rides';
import type { ExecutionScore } from '@/domain/score/execution-score';

import { aRide } from './ride';
import { step } from './scoring';
import { idOf } from './training';

/** An uneven warm-up and three efforts: one on target, one under it and one with no data. */
export function aScoredRide(changes: Partial<ExecutionScore> = {}): Ride {
  const effort = { sec: 900, targetLow: 238, targetHigh: 263 };
  const steps = [step(900, 55, 70, 'warm_up'), ...Array.from({ length: 3 }, () => step(900, 95, 105))];
  return aRide({
    plannedWorkoutId: idOf(1),
    workout: { id: idOf(1), title: 'Threshold 3 × 15', family: 'threshold', steps },
    noScoreReason: null,
    score: {
      total: 94,
      power: 96,
      duration: 100,
      zones: 84,
      basis: 'power',
      workDelivered: 0.97,
      effortsPlanned: 3,
      effortsCompleted: 3,
      lesson: 'faded',
      testResult: null,
      effortSec: 2700,
      effortTargetPct: 100,
      effortWatts: 243,
      effortHr: 160,
      personaId: 'data',
      didTheWork: true,
      summary: 'faded in the second effort',
      feedback: 'Open the first effort 5 W easier.',
      intervals: [
        { startSec: 0, sec: 900, targetLow: 138, targetHigh: 175, ridden: 160, inBandPct: 32, verdict: 'in' },
        { ...effort, startSec: 900, ridden: 255, inBandPct: 96, verdict: 'in' },
        { ...effort, startSec: 1800, ridden: 230, inBandPct: 44, verdict: 'under' },
        { ...effort, startSec: 2700, ridden: null, inBandPct: 0, verdict: 'unridden' },
      ],
      ...changes,
    },
  });
}
