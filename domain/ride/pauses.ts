import { sumBy } from 'es-toolkit';

import type { CleanPoint } from './clean-points';
import { NO_POWER, type Stretch } from './samples';

export const PAUSE_GAP_SEC = 30;
/** As seldom as a satellite tracker reports. */
const MAX_SPACING_SEC = 600;
const STANDING = { minSec: 600, movingShare: 0.05 };
export const LONG_BREAK_SEC = 6 * 3600;
/** This little riding, this far from the rest, comes from a wrong clock or a button pressed by mistake. */
const SCRAPS = [
  { underSec: 30, apartSec: 3600 },
  { underSec: 120, apartSec: LONG_BREAK_SEC },
];

/** The points of one stretch of riding. */
export type Run = CleanPoint[];

export interface Riding {
  runs: Run[];
  /** A gap this long is ordinary for the recording: twice its median spacing. */
  ordinaryGapSec: number;
  /** Time that the device counted while the bike stood. */
  standingSec: number;
}

export function stretchOf(run: Run): Stretch {
  return { start: run[0].time, sec: run[run.length - 1].time - run[0].time + 1 };
}

export function secondsIn(runs: Run[]): number {
  return sumBy(runs, (run) => stretchOf(run).sec);
}

function splitWhere<Item>(items: Item[], isBreak: (before: Item, after: Item) => boolean): Item[][] {
  const parts: Item[][] = [];
  let first = 0;
  for (let next = 1; next <= items.length; next++) {
    if (next === items.length || isBreak(items[next - 1], items[next])) {
      parts.push(items.slice(first, next));
      first = next;
    }
  }
  return parts;
}

export function splitAtBreaks(runs: Run[], overSec: number): Run[][] {
  return splitWhere(runs, (before, after) => after[0].time - before[before.length - 1].time > overSec);
}

function medianSpacingSec(points: CleanPoint[]): number {
  const gaps = new Uint16Array(Math.max(1, points.length - 1));
  for (let next = 1; next < points.length; next++) {
    gaps[next - 1] = Math.min(points[next].time - points[next - 1].time, MAX_SPACING_SEC);
  }
  return gaps.sort()[(gaps.length - 1) >> 1];
}

/** A trainer never moves, so standing counts as a pause only in a ride that otherwise does. */
function withoutStanding(runs: Run[], points: CleanPoint[]): Run[] {
  const moving = sumBy(points, ({ isStill }) => Number(!isStill));
  if (moving === points.length || moving < points.length * STANDING.movingShare) return runs;

  // Some devices write 0 W throughout when no meter is paired.
  const hasMeter = points.some(({ power }) => power > 0);
  const isIdle = ({ isStill, power }: CleanPoint): boolean => isStill && (!hasMeter || power === NO_POWER);
  const isStanding = (spell: Run): boolean => isIdle(spell[0]) && stretchOf(spell).sec >= STANDING.minSec;
  return runs.flatMap((run) => {
    const spells = splitWhere(run, (before, after) => isIdle(before) !== isIdle(after));
    if (!spells.some(isStanding)) return [run];
    return splitWhere(spells, (before, after) => isStanding(before) || isStanding(after))
      .filter(([first]) => !isStanding(first))
      .map((ridden) => ridden.flat());
  });
}

function withoutScraps(runs: Run[], { underSec, apartSec }: (typeof SCRAPS)[number]): Run[] {
  const outings = splitAtBreaks(runs, apartSec);
  const longestSec = outings.reduce((longest, outing) => Math.max(longest, secondsIn(outing)), 0);
  return outings.filter((outing) => secondsIn(outing) >= Math.min(underSec, longestSec)).flat();
}

/** A pause is a long gap, any gap in which the timer stopped, or a long stand with the power meter asleep. */
export function splitAtPauses(points: CleanPoint[], timerStops: readonly number[]): Riding {
  const ordinaryGapSec = 2 * medianSpacingSec(points);
  const stops = new Set(timerStops.map(Math.floor));
  const timed = splitWhere(points, ({ time: from }, { time: to }) => {
    if (to - from === 1) return false;
    if (to - from > Math.max(PAUSE_GAP_SEC, ordinaryGapSec)) return true;
    for (let time = from; time < to; time++) if (stops.has(time)) return true;
    return false;
  });
  const ridden = withoutStanding(timed, points);
  return {
    runs: SCRAPS.reduce(withoutScraps, ridden),
    ordinaryGapSec,
    standingSec: secondsIn(timed) - secondsIn(ridden),
  };
}
