import { memoize } from 'es-toolkit';

import { sumOf } from '../numbers';
import { heartRatePct } from '../plan/targets';
import { type Band, distanceFrom, type Gauge, settlingSec } from './bands';
import { type Placement, placeSlot, type Slot } from './slot-placement';

const FIXED_EASY_UP_TO_SEC = 60;
const MAX_STRETCH_SEC = 600;
/** For each second stretched or shrunk, in % of threshold. */
const STRETCH_COST_PCT = { power: 2, hr: 1 };
/** What riding before or after the workout is taken to look like, in % of threshold. */
const SPIN_PCT = { power: 50, hr: heartRatePct(50) };

/** Where an interval was found, in riding seconds. */
export interface Span {
  startSec: number;
  sec: number;
}

/** Finds the planned intervals in a ride, in order, where they differ least from what was ridden. */
export function align(bands: Band[], values: Float64Array, { basis, threshold }: Gauge): Span[] {
  const spin = (SPIN_PCT[basis] * threshold) / 100;
  const timeline = timelineOf(values, bands, spin);
  const perSecondStretched = (STRETCH_COST_PCT[basis] * threshold) / 100;
  const misfitTo = memoize((midpoint: number) => runningMisfit(timeline, midpoint));

  let costs: Float64Array = new Float64Array(timeline.length + 1).fill(Infinity, 1);
  const startFinders = slotsFor(bands, spin).map((slot) => {
    const misfit = misfitTo(slot.midpoint);
    const prices = { misfit, settlingSec: settlingSec(basis, slot.plannedSec), perSecondStretched };
    const placement = placeSlot(costs, slot, prices);
    costs = placement.costs;
    return placement.startFor;
  });

  let end = values.length;
  for (let later = end; later < costs.length; later++) if (costs[later] < costs[end]) end = later;
  return spansEndingAt(end, startFinders).slice(1, -1);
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
 * The ride, then room for whatever wasn't ridden. Up to the planned end that room looks like the warm-up:
 * were it 0, it would be cheaper to find the efforts that a rider dropped in the warm-up that they rode.
 */
function timelineOf(values: Float64Array, bands: Band[], spin: number): Float64Array {
  const plannedSec = sumOf(bands, (band) => band.sec);
  const warmUp = bands[0].isWork ? spin : bands[0].midpoint;
  const timeline = new Float64Array(values.length + plannedSec).fill(warmUp, 0, plannedSec);
  timeline.set(values);
  return timeline;
}

function runningMisfit(timeline: Float64Array, midpoint: number): Float64Array {
  const sums = new Float64Array(timeline.length + 1);
  for (let second = 0; second < timeline.length; second++) {
    const value = timeline[second];
    sums[second + 1] = sums[second] + (Number.isNaN(value) ? 0 : distanceFrom(midpoint, value));
  }
  return sums;
}

function spansEndingAt(lastEnd: number, startFinders: Placement['startFor'][]): Span[] {
  return startFinders.reduceRight<Span[]>((later, startFor) => {
    const end = later[0]?.startSec ?? lastEnd;
    return [{ startSec: startFor(end), sec: end - startFor(end) }, ...later];
  }, []);
}
