// An effort that is held until its last seconds has a good average, so only its end shows that it was too much.
import { maxBy, range } from 'es-toolkit';

import type { JudgedInterval } from './judged-interval';
import type { RideReview } from './ride-review';
import type { Trace } from './trace';

/** The longer evens out a road, and the shorter catches a late fall on a trainer. */
const STRETCHES_SEC = [30, 10];
const UNDER_SHARE = 0.9;
/** On a road that has already taken power under this share of the target, a later fall may be only a corner. */
const STEADY_FROM_SHARE = 0.8;

interface Stretch {
  interval: JudgedInterval;
  sec: number;
  watts: number;
  isEnding: boolean;
}

/** Counted back from the interval's end. Its opening is left out, since power is still climbing then. */
function stretchesOf(interval: JudgedInterval, sec: number, power: Trace): Stretch[] {
  const { startSec, riddenSec } = interval;
  return range(startSec + riddenSec, startSec + 2 * sec - 1, -sec)
    .map((end, index) => ({
      interval,
      sec,
      watts: power.meanOf(end - sec, end) ?? Infinity,
      isEnding: index === 0,
    }))
    .reverse();
}

function shareOf({ watts, interval }: Stretch): number {
  return watts / interval.band.midpoint;
}

/**
 * The last time that power fell away at an interval's end, in the second half of the work. Road power dips all the
 * time, so it must lie well under any dip in the first half.
 */
export function givingOut({ basis, efforts, main, traces }: RideReview): Stretch | undefined {
  if (basis !== 'power' || efforts.length === 0) return undefined;
  // Sprints and tests are meant to end empty.
  const paced = main.filter(({ band }) => !band.isOpenAbove);
  const falls = STRETCHES_SEC.flatMap((sec) => {
    const stretches = paced.flatMap((interval) => stretchesOf(interval, sec, traces.power));
    const half = Math.ceil(stretches.length / 2);
    const usualDip = Math.min(1, ...stretches.slice(0, half).map(shareOf));
    if (usualDip < STEADY_FROM_SHARE) return [];
    return stretches.slice(half).filter((each) => each.isEnding && shareOf(each) < UNDER_SHARE * usualDip);
  });
  return maxBy(falls, ({ interval }) => interval.startSec);
}
