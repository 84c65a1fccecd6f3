import { scaleLinear } from 'd3-scale';

import type { Workout } from '@/contract/workouts';
import { totalSec } from '@/domain/plan/intensity';
import { stepMidpoint } from '@/domain/plan/targets';
import { type Zone, zoneOf } from '@/domain/plan/zones';

type WorkoutProfile = Pick<Workout, 'steps' | 'intervals'>;

/** In points, from the top left corner. */
export interface IntervalBar {
  zone: Zone;
  x: number;
  width: number;
  bandTop: number;
  bandBottom: number;
}

interface Plot {
  width: number;
  top: number;
  bottom: number;
  gap: number;
}

const THRESHOLD_PCT = 100;
/** So that a sprint in a long ride can still be seen. */
const NARROWEST_BAR = 1.25;
/** In gaps. Narrower bars stand shoulder to shoulder. */
const NARROWEST_WITH_GAP = 3;

/** Heart rate levels off near threshold, so its bars take their height from the effort behind the target. */
function targetBands({ steps, intervals }: WorkoutProfile): { lowPct: number; highPct: number }[] {
  return intervals.map(({ basis, targetLowPct, targetHighPct }, index) =>
    basis === 'hr' ? steps[index] : { lowPct: targetLowPct, highPct: targetHighPct },
  );
}

/** Width is time and height is target. The plot always reaches threshold, so that an easy ride looks easy. */
export function layOutIntervals(
  workout: WorkoutProfile,
  plot: Plot,
): { bars: IntervalBar[]; thresholdY: number } {
  const bands = targetBands(workout);
  const highestPct = Math.max(THRESHOLD_PCT, ...bands.map(({ highPct }) => highPct));
  const toX = scaleLinear([0, totalSec(workout.steps)], [0, plot.width + plot.gap]);
  const toY = scaleLinear([0, highestPct], [plot.bottom, plot.top]);

  let startSec = 0;
  let elapsedSec = 0;
  const bars = workout.steps.flatMap((step, index) => {
    const next = workout.steps.at(index + 1);
    // An effort too long for one step is still drawn as one bar.
    const runsOn = next?.lowPct === step.lowPct && next.highPct === step.highPct;
    elapsedSec += step.sec;
    if (runsOn) return [];

    const x = toX(startSec);
    const room = toX(elapsedSec - startSec);
    startSec = elapsedSec;
    return {
      zone: zoneOf(stepMidpoint(step)),
      x,
      width: Math.max(NARROWEST_BAR, room - (room < NARROWEST_WITH_GAP * plot.gap ? 0 : plot.gap)),
      bandTop: toY(bands[index].highPct),
      bandBottom: toY(bands[index].lowPct),
    };
  });
  // Harder bars are drawn last, and so stay whole where narrow ones overlap.
  return { bars: bars.sort((a, b) => a.zone - b.zone), thresholdY: toY(THRESHOLD_PCT) };
}
