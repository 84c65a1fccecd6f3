import type { RecordedPoint } from './recording';
import { NO_HR, NO_POWER } from './samples';

// A device whose clock was never set counts from 1970 or, in a FIT file, gives dates up to July 1998.
const EARLIEST_TIME = Date.UTC(1999, 0) / 1000;
const LATEST_TIME = Date.UTC(2099, 0) / 1000;
export const MAX_HR = 250;
export const MAX_WATTS = 2500;
const NO_VALUE_WATTS = 0xffff;
const SPIKE = { aboveWatts: 1000, maxSamples: 4, neighbourShare: 0.25 };

/** The readings of one whole second, with NO_POWER and NO_HR for those it lacks. */
export interface CleanPoint {
  time: number;
  power: number;
  hr: number;
  isStill: boolean;
}

export function isRealTime(time: number): boolean {
  return time >= EARLIEST_TIME && time < LATEST_TIME;
}

/** Points in time order, one a second at most, without impossible times and readings. */
export function cleanPoints(recorded: readonly RecordedPoint[]): CleanPoint[] {
  const inOrder = recorded.filter(({ time }) => isRealTime(time)).sort((a, b) => a.time - b.time);

  const points: CleanPoint[] = [];
  let point: CleanPoint | undefined;
  for (const { time, power, hr, isStill = false } of inOrder) {
    if (point?.time !== Math.floor(time)) {
      point = { time: Math.floor(time), power: NO_POWER, hr: NO_HR, isStill };
      points.push(point);
    }
    if (power !== null && power >= 0 && power < NO_VALUE_WATTS) point.power = Math.round(power);
    if (hr !== null && hr >= 1 && hr <= MAX_HR) point.hr = Math.round(hr);
  }
  dropSpikes(points.filter(({ power }) => power !== NO_POWER));
  return points;
}

/** A real sprint builds and fades, so a short burst out of next to nothing is the meter's fault. */
function dropSpikes(powered: CleanPoint[]): void {
  for (let first = 0; first < powered.length; first++) {
    if (powered[first].power <= SPIKE.aboveWatts) continue;
    let end = first;
    let peak = 0;
    while (end < powered.length && powered[end].power > SPIKE.aboveWatts) {
      peak = Math.max(peak, powered[end++].power);
    }
    const higherNeighbour = Math.max(powered[first - 1]?.power ?? 0, powered[end]?.power ?? 0);
    const isSpike = end - first <= SPIKE.maxSamples && higherNeighbour < peak * SPIKE.neighbourShare;
    for (const point of powered.slice(first, end)) {
      if (isSpike || point.power > MAX_WATTS) point.power = NO_POWER;
    }
    first = end;
  }
}
