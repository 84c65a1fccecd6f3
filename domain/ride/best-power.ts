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

/** Each sample's second on the clock, counted from the ride's start. */
function clockOf(stretches: Stretch[], sampleCount: number): Uint32Array {
  const clock = new Uint32Array(sampleCount);
  let index = 0;
  for (const { start, sec } of stretches) {
    const offset = start - stretches[0].start;
    for (let within = 0; within < sec; within++) clock[index++] = offset + within;
  }
  return clock;
}

/** A window that opens in a pause loses nothing by moving on to the next sample, so only those are tried. */
function mostWork(workBefore: Int32Array, clock: Uint32Array, windowSec: number): number {
  let most = 0;
  for (let first = 0, end = 0; end < clock.length; first++) {
    const closesAt = clock[first] + windowSec;
    while (end < clock.length && clock[end] < closesAt) end++;
    most = Math.max(most, workBefore[end] - workBefore[first]);
  }
  return most;
}

/**
 * The highest mean over any window of clock time, with pauses and dropouts as 0 W, in whole watts.
 * It has an entry for each of CURVE_DURATIONS_SEC that fits in the ride, and none without power.
 */
export function bestPowerCurve({ stretches, power }: RideSamples): BestPower[] {
  if (!power) return [];
  const workBefore = new Int32Array(power.length + 1);
  for (let sec = 0; sec < power.length; sec++)
    workBefore[sec + 1] = workBefore[sec] + Math.max(0, power[sec]);

  const clock = clockOf(stretches, power.length);
  return CURVE_DURATIONS_SEC.filter((sec) => sec <= elapsedSecOf(stretches)).map((sec) => ({
    sec,
    watts: Math.round(mostWork(workBefore, clock, sec) / sec),
  }));
}
