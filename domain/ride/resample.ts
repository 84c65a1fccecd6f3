import type { CleanPoint } from './clean-points';
import { NO_HR, NO_POWER, type RideSamples, ridingSecOf, type Stretch } from './samples';

const PAUSE_GAP_SEC = 30;
const POWER_HOLD_SEC = 10;
/** A handful of points this far from all others come from a wrong clock or a button pressed by mistake. */
const STRAY = { apartSec: 3600, underPoints: 30 };

function splitWhere(points: CleanPoint[], isBreak: (from: number, to: number) => boolean): CleanPoint[][] {
  const runs: CleanPoint[][] = [];
  let first = 0;
  for (let next = 1; next <= points.length; next++) {
    if (next === points.length || isBreak(points[next - 1].time, points[next].time)) {
      runs.push(points.slice(first, next));
      first = next;
    }
  }
  return runs;
}

/** The points of each stretch of riding. A pause is a long gap, or any gap in which the timer stopped. */
export function splitAtPauses(points: CleanPoint[], timerStops: readonly number[]): CleanPoint[][] {
  const stops = new Set(timerStops.map(Math.floor));
  const isPause = (from: number, to: number): boolean => {
    if (to - from === 1) return false;
    if (to - from > PAUSE_GAP_SEC) return true;
    for (let time = from; time < to; time++) if (stops.has(time)) return true;
    return false;
  };

  const outings = splitWhere(points, (from, to) => to - from > STRAY.apartSec);
  const mostPoints = outings.reduce((most, { length }) => Math.max(most, length), 0);
  return outings
    .filter(({ length }) => length >= Math.min(STRAY.underPoints, mostPoints))
    .flatMap((outing) => splitWhere(outing, isPause));
}

export function stretchOf(run: CleanPoint[]): Stretch {
  return { start: run[0].time, sec: run[run.length - 1].time - run[0].time + 1 };
}

/** Fills the seconds that smart recording skipped with the reading before them. */
export function resample(runs: CleanPoint[][]): RideSamples {
  const stretches = runs.map(stretchOf);
  const power = new Int16Array(ridingSecOf(stretches));
  const hr = new Uint8Array(power.length);

  let sec = 0;
  for (const run of runs) {
    for (let index = 0; index < run.length; index++) {
      const point = run[index];
      const gapSec = index + 1 < run.length ? run[index + 1].time - point.time : 1;
      for (let held = 0; held < gapSec; held++, sec++) {
        power[sec] = held === 0 || gapSec <= POWER_HOLD_SEC ? point.power : NO_POWER;
        hr[sec] = point.hr;
      }
    }
  }
  return {
    stretches,
    power: power.some((watts) => watts > 0) ? power : null,
    hr: hr.some((bpm) => bpm !== NO_HR) ? hr : null,
  };
}
