// Outdoors a warm-up lasts until the road is clear, and a recovery until the lights change. So the planned intervals
// are laid end to end over the ride at the least cost, by dynamic programming in O(intervals × seconds).
import { memoize, sumBy } from 'es-toolkit';

import { type Band, distanceFrom, type Gauge, readingAt, settlingSec } from './bands';
import { type Placement, placeSlot, type Slot } from './slot-placement';

const FIXED_EASY_UP_TO_SEC = 60;
const MAX_STRETCH_SEC = 600;
const CLEARLY_UNDER = 0.85;
/** In % of FTP: the cost of a second stretched or shrunk, riding before or after the workout, and brisk easy riding. */
const PCT = { stretch: 2, spin: 50, cruise: 75 };

/** Where an interval was found, in riding seconds. */
export interface Span {
  startSec: number;
  sec: number;
}

/** What a slot looks for. A reading beyond `least` or `most` counts as that limit. */
interface Wanted {
  midpoint: number;
  least: number;
  most: number;
  /** What a second past the ride's end counts as. */
  unridden: number;
}

export function align(bands: Band[], values: Float64Array, gauge: Gauge): Span[] {
  const length = values.length + sumBy(bands, ({ sec }) => sec);
  const misfitTo = memoize((wanted: Wanted) => runningMisfit(values, length, wanted), {
    getCacheKey: (wanted) => Object.values(wanted).join(),
  });
  const stretchCost = readingAt(PCT.stretch, gauge) - readingAt(0, gauge);

  const slots = bands.map((band, index): Slot => {
    const wanted = wantedFor(bands, index, gauge);
    const lengths = lengthsFor(band, index === 0 || index === bands.length - 1);
    return {
      ...lengths,
      plannedSec: band.sec,
      misfit: misfitTo(wanted),
      settlingSec: Math.min(lengths.minSec, settlingSec(gauge.basis, band.sec)),
      spareSec: band.sec - band.judgedSec,
      stretchCost,
      // Dropping a warm-up's burst costs as much as not riding it, or the burst would be taken for an effort.
      shrinkCost: stretchCost + (band.isHard ? band.midpoint - wanted.least : 0),
    };
  });
  const spin = readingAt(PCT.spin, gauge);
  const spareRiding: Slot = {
    ...{
      plannedSec: 0,
      minSec: 0,
      maxSec: Infinity,
      settlingSec: 0,
      spareSec: 0,
      stretchCost,
      shrinkCost: 0,
    },
    misfit: misfitTo({ midpoint: spin, least: spin, most: Infinity, unridden: spin }),
  };
  const [before, after] = [slots[0], slots[slots.length - 1]].map(({ maxSec }) =>
    maxSec === Infinity ? [] : [spareRiding],
  );
  const spans = cheapestSpans([...before, ...slots, ...after], values.length, length);
  return spans.slice(before.length, before.length + slots.length);
}

/** The intervals by the clock, as a trainer gives them. An easy last one takes any riding that is left. */
export function asPlanned(bands: Band[], riddenSec: number): Span[] {
  let endSec = 0;
  return bands.map(({ sec, effort }, index) => {
    const startSec = endSec;
    endSec += sec;
    const takesTheRest = index === bands.length - 1 && !effort;
    return { startSec, sec: takesTheRest ? Math.max(sec, riddenSec - startSec) : sec };
  });
}

function lengthsFor({ role, isHard, sec }: Band, isOuter: boolean): Pick<Slot, 'minSec' | 'maxSec'> {
  const mayVanish = role === 'warm_up' || role === 'cool_down';
  const keepsLength = isHard || (!mayVanish && sec <= FIXED_EASY_UP_TO_SEC);
  if (keepsLength) return { minSec: mayVanish ? 0 : sec, maxSec: sec };
  const stretchSec = role === 'steady' ? Math.max(MAX_STRETCH_SEC, Math.floor(sec / 2)) : MAX_STRETCH_SEC;
  return { minSec: mayVanish ? 0 : Math.ceil(sec / 2), maxSec: isOuter ? Infinity : sec + stretchSec };
}

/**
 * To a hard step, all easy riding and no riding look alike, and the easy steps around efforts cost nothing once the
 * ride is over. Otherwise it would be cheaper to find the efforts that a rider dropped in the warm-up that they rode.
 * To an easy step coasting looks like spinning, or an effort would be moved to cover a descent. And no riding is too
 * easy for the end of a warm-up, where a rider waits for a clear road.
 */
function wantedFor(bands: Band[], index: number, gauge: Gauge): Wanted {
  const { role, midpoint, powerPct, isHard, isOpenAbove } = bands[index];
  if (!isHard) {
    const isWaiting = role === 'warm_up' && bands[index + 1]?.effort;
    const least = readingAt(isWaiting ? powerPct : Math.min(PCT.spin, powerPct), gauge);
    return { midpoint, least, most: Infinity, unridden: bands.some(({ effort }) => effort) ? midpoint : 0 };
  }
  const least = readingAt(Math.min(PCT.cruise, CLEARLY_UNDER * powerPct), gauge);
  return { midpoint, least, most: isOpenAbove ? midpoint : Infinity, unridden: least };
}

function runningMisfit(values: Float64Array, length: number, wanted: Wanted): Float64Array {
  const { midpoint, least, most, unridden } = wanted;
  const sums = new Float64Array(length + 1);
  for (let second = 0; second < length; second++) {
    const value = second < values.length ? Math.min(most, Math.max(least, values[second])) : unridden;
    sums[second + 1] = sums[second] + (Number.isNaN(value) ? 0 : distanceFrom(midpoint, value));
  }
  return sums;
}

function cheapestSpans(slots: Slot[], riddenSec: number, length: number): Span[] {
  let costs: Float64Array = new Float64Array(length + 1).fill(Infinity, 1);
  const startFinders = slots.map((slot): Placement['startFor'] => {
    const placement = placeSlot(costs, slot);
    costs = placement.costs;
    return placement.startFor;
  });

  let lastEnd = riddenSec;
  for (let later = lastEnd; later <= length; later++) if (costs[later] < costs[lastEnd]) lastEnd = later;
  return startFinders.reduceRight<Span[]>((later, startFor) => {
    const end = later[0]?.startSec ?? lastEnd;
    return [{ startSec: startFor(end), sec: end - startFor(end) }, ...later];
  }, []);
}
