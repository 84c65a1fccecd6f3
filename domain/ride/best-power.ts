import { elapsedSecOf, type RideSamples, type Stretch } from './samples';

/** The windows of every power curve, about evenly spaced on a log scale. */
export const CURVE_DURATIONS_SEC: readonly number[] = [
  1, 2, 3, 4, 5, 6, 8, 10, 12, 15, 20, 25, 30, 35, 40, 50, 60, 75, 90, 105, 120, 150, 180, 210, 240, 300, 360,
  420, 480, 600, 720, 900, 1080, 1200, 1500, 1800, 2100, 2400, 2700, 3000, 3600, 4500, 5400, 6300, 7200, 9000,
  10800, 14400, 18000, 21600,
];

export interface BestPower {
  sec: number;
  watts: number;
}

interface Work {
  /** Joules done before each sample, and at last in the whole ride. */
  before: Int32Array;
  peakWatts: number;
  /** `first` is the index of the stretch's first sample. */
  stretches: (Stretch & { first: number })[];
}

function workOf(stretches: Stretch[], power: Int16Array): Work {
  const before = new Int32Array(power.length + 1);
  let peakWatts = 1;
  let joules = 0;
  for (let sec = 0; sec < power.length; sec++) {
    const watts = power[sec];
    if (watts > 0) joules += watts;
    if (watts > peakWatts) peakWatts = watts;
    before[sec + 1] = joules;
  }
  const placed: Work['stretches'] = [];
  let first = 0;
  for (const { start, sec } of stretches) {
    placed.push({ start, sec, first });
    first += sec;
  }
  return { before, peakWatts, stretches: placed };
}

/** The samples from `first` up to `end`, and the joules done in them. */
interface Effort {
  first: number;
  end: number;
  joules: number;
}

/** A window that opens in a pause loses nothing by moving on to the next sample, so only those are tried. */
function hardestEffort({ before, peakWatts, stretches }: Work, windowSec: number): Effort {
  let hardest = { first: 0, end: 0, joules: 0 };
  let closing = 0;
  for (const { start, sec, first } of stretches) {
    for (let within = 0; within < sec; within++) {
      const closesAt = start + within + windowSec;
      while (closing + 1 < stretches.length && stretches[closing + 1].start < closesAt) closing++;
      const last = stretches[closing];
      const end = last.first + Math.min(last.sec, closesAt - last.start);
      const joules = before[end] - before[first + within];
      if (joules > hardest.joules) hardest = { first: first + within, end, joules };
      // Each second that the window moves gains it the peak at most, so this many can't catch up.
      else within += Math.floor((hardest.joules - joules) / peakWatts);
    }
  }
  return hardest;
}

export function bestEffort(stretches: Stretch[], power: Int16Array, windowSec: number): Effort {
  return hardestEffort(workOf(stretches, power), windowSec);
}

/**
 * The highest mean over any window of clock time, with pauses and dropouts as 0 W, in whole watts.
 * It has an entry for each of CURVE_DURATIONS_SEC that fits in the ride, and none without power.
 */
export function bestPowerCurve({ stretches, power }: RideSamples): BestPower[] {
  if (!power) return [];
  const work = workOf(stretches, power);
  return CURVE_DURATIONS_SEC.filter((sec) => sec <= elapsedSecOf(stretches)).map((sec) => ({
    sec,
    watts: Math.round(hardestEffort(work, sec).joules / sec),
  }));
}
