import type { Ride } from '@/contract/rides';
import type { ExecutionScore } from '@/domain/score/execution-score';

import { aRide } from './ride';
import { set, step } from './scoring';
import { idOf } from './training';

/** An uneven warm-up and three efforts: one on target, one under it and one with no data. */
export function aScoredRide(changes: Partial<ExecutionScore> = {}): Ride {
  const effort = { sec: 840, targetLow: 238, targetHigh: 263 };
  const rest = {
    sec: 90,
    targetLow: 100,
    targetHigh: 150,
    ridden: 120,
    inBandPct: 100,
    verdict: 'in',
  } as const;
  const steps = [step(900, 55, 70, 'warm_up'), ...set(3, step(840, 95, 105), 90)];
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
      gaveOut: false,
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
        { ...rest, startSec: 1740 },
        { ...effort, startSec: 1830, ridden: 230, inBandPct: 44, verdict: 'under' },
        { ...rest, startSec: 2670 },
        { ...effort, startSec: 2760, ridden: null, inBandPct: 0, verdict: 'unridden' },
      ],
      ...changes,
    },
  });
}
