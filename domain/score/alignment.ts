import { sumOf } from '../numbers';
import { heartRatePct } from '../plan/targets';
import { type Band, distanceFrom, type Gauge, settlingSec } from './bands';

const FIXED_EASY_UP_TO_SEC = 60;
const MAX_STRETCH_SEC = 600;
/** For each second stretched or shrunk, in % of threshold. */
const STRETCH_COST_PCT = { power: 2, hr: 1 };
/** A second with no reading costs this many stretches: enough that easy riding shrinks to fit a short ride. */
const UNREAD_COST_IN_STRETCHES = 1.5;
/** What riding before or after the workout is taken to look like, in % of threshold. */
const SPIN_PCT = { power: 50, hr: heartRatePct(50) };

/** Where an interval was found, in riding seconds. */
export interface Span {
  startSec: number;
  sec: number;
}

interface Slot {
  midpoint: number;
  plannedSec: number;
  minSec: number;
  maxSec: number;
}

/** Finds the planned intervals in a ride, in order, where they differ least from what was ridden. */
export function align(bands: Band[], values: Float64Array, { basis, threshold }: Gauge): Span[] {
  const slots = slotsFor(bands, (SPIN_PCT[basis] * threshold) / 100);
  const plannedSec = sumOf(bands, (band) => band.sec);
  const timeline = timelineOf(values, plannedSec);
  const stretchCost = (STRETCH_COST_PCT[basis] * threshold) / 100;

  // costs[t] is the least cost of laying the slots so far over the first t seconds.
  let costs: Float64Array = new Float64Array(timeline.length + 1).fill(Infinity, 1);
  const startsByEnd = slots.map((slot) => {
    const misfit = runningMisfit(timeline, slot.midpoint, stretchCost * UNREAD_COST_IN_STRETCHES);
    const settling = settlingSec(basis, slot.plannedSec);
    for (let start = 0; start + settling < costs.length; start++) costs[start] -= misfit[start + settling];
    const cheapest = cheapestStarts(costs, slot, stretchCost);
    costs = cheapest.costs;
    for (let end = 0; end < costs.length; end++) costs[end] += misfit[end];
    return cheapest.starts;
  });

  let end = values.length;
  for (let later = end; later < costs.length; later++) if (costs[later] < costs[end]) end = later;
  return spansEndingAt(end, startsByEnd).slice(1, -1);
}

/** A slot for each band, between two that take the spare riding when the workout opens or closes on an effort. */
function slotsFor(bands: Band[], spin: number): Slot[] {
  const slots = bands.map(({ sec, midpoint, isWork }, index) => {
    const isFixed = isWork || sec <= FIXED_EASY_UP_TO_SEC;
    if (isFixed) return { midpoint, plannedSec: sec, minSec: sec, maxSec: sec };
    const isOuter = index === 0 || index === bands.length - 1;
    const maxSec = isOuter ? Infinity : sec + MAX_STRETCH_SEC;
    return { midpoint, plannedSec: sec, minSec: Math.ceil(sec / 2), maxSec };
  });
  const spareBeside = ({ maxSec }: Slot): Slot => ({
    midpoint: spin,
    plannedSec: 0,
    minSec: 0,
    maxSec: maxSec === Infinity ? 0 : Infinity,
  });
  return [spareBeside(slots[0]), ...slots, spareBeside(slots[slots.length - 1])];
}

/**
 * The ride, then room for whatever wasn't ridden. That room counts as 0 only from the planned end:
 * any sooner, and it would be cheaper to find the efforts that a rider dropped in their warm-up.
 */
function timelineOf(values: Float64Array, plannedSec: number): Float64Array {
  const timeline = new Float64Array(values.length + plannedSec).fill(NaN, 0, plannedSec);
  timeline.set(values);
  return timeline;
}

function runningMisfit(timeline: Float64Array, midpoint: number, unreadCost: number): Float64Array {
  const sums = new Float64Array(timeline.length + 1);
  for (let second = 0; second < timeline.length; second++) {
    const value = timeline[second];
    sums[second + 1] = sums[second] + (Number.isNaN(value) ? unreadCost : distanceFrom(midpoint, value));
  }
  return sums;
}

/** For each second at which the slot could end, its cheapest start once stretching or shrinking is paid for. */
function cheapestStarts(
  startCosts: Float64Array,
  { plannedSec, minSec, maxSec }: Slot,
  stretchCost: number,
): { costs: Float64Array; starts: Int32Array } {
  const costs = new Float64Array(startCosts.length).fill(Infinity);
  const starts = new Int32Array(startCosts.length);
  const queue = new Int32Array(startCosts.length);

  // On either side of the planned length the cost is linear in the start, so a sliding minimum finds the best.
  function sweep(shortest: number, longest: number, slope: number): void {
    const costOf = (start: number, end: number): number =>
      startCosts[start] + slope * (end - start - plannedSec);
    let head = 0;
    let tail = 0;
    for (let end = shortest; end < costs.length; end++) {
      const latest = end - shortest;
      while (tail > head && costOf(queue[tail - 1], end) > costOf(latest, end)) tail--;
      queue[tail++] = latest;
      if (end - queue[head] > longest) head++;
      const cost = costOf(queue[head], end);
      if (cost < costs[end]) {
        costs[end] = cost;
        starts[end] = queue[head];
      }
    }
  }

  sweep(plannedSec, maxSec, stretchCost);
  if (minSec < plannedSec) sweep(minSec, plannedSec, -stretchCost);
  return { costs, starts };
}

function spansEndingAt(lastEnd: number, startsByEnd: Int32Array[]): Span[] {
  return startsByEnd.reduceRight<Span[]>((later, starts) => {
    const end = later[0]?.startSec ?? lastEnd;
    return [{ startSec: starts[end], sec: end - starts[end] }, ...later];
  }, []);
}
