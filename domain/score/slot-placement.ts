/** A stretch of the plan, with the lengths that it may take in a ride. */
export interface Slot {
  midpoint: number;
  plannedSec: number;
  minSec: number;
  maxSec: number;
}

export interface SlotCosts {
  /** The running total of how far the ride is from the slot's midpoint. */
  misfit: Float64Array;
  /** The slot's opening seconds, whose misfit is free. At most its `minSec`. */
  settlingSec: number;
  perSecondStretched: number;
}

export interface Placement {
  /** `costs[t]` is the least cost of laying every slot so far over the first t seconds. */
  costs: Float64Array;
  /** Where the last of those slots then starts. */
  startFor: (end: number) => number;
}

/** One step of the dynamic programme, in time linear in the ride's length. */
export function placeSlot(before: Float64Array, slot: Slot, prices: SlotCosts): Placement {
  return slot.minSec === slot.maxSec ? placeFixed(before, slot, prices) : placeElastic(before, slot, prices);
}

function placeFixed(
  before: Float64Array,
  { plannedSec }: Slot,
  { misfit, settlingSec }: SlotCosts,
): Placement {
  const costs = new Float64Array(before.length).fill(Infinity, 0, plannedSec);
  for (let end = plannedSec; end < costs.length; end++) {
    const start = end - plannedSec;
    costs[end] = before[start] + misfit[end] - misfit[start + settlingSec];
  }
  return { costs, startFor: (end) => end - plannedSec };
}

/** On either side of the planned length the cost is linear in the start, so a sliding minimum finds the best. */
function placeElastic(
  before: Float64Array,
  { plannedSec, minSec, maxSec }: Slot,
  { misfit, settlingSec, perSecondStretched }: SlotCosts,
): Placement {
  const costs = new Float64Array(before.length).fill(Infinity);
  const starts = new Int32Array(before.length);
  const queuedStarts = new Int32Array(before.length);
  const queuedCosts = new Float64Array(before.length);
  const sides = [
    { shortest: plannedSec, longest: maxSec, slope: perSecondStretched },
    { shortest: minSec, longest: plannedSec, slope: -perSecondStretched },
  ];

  for (const { shortest, longest, slope } of sides) {
    let head = 0;
    let tail = 0;
    for (let end = shortest; end < costs.length; end++) {
      const start = end - shortest;
      const startCost = before[start] - misfit[start + settlingSec] - slope * start;
      while (tail > head && queuedCosts[tail - 1] > startCost) tail--;
      queuedStarts[tail] = start;
      queuedCosts[tail++] = startCost;
      if (end - queuedStarts[head] > longest) head++;

      const cost = queuedCosts[head] + misfit[end] + slope * (end - plannedSec);
      if (cost < costs[end]) {
        costs[end] = cost;
        starts[end] = queuedStarts[head];
      }
    }
  }
  return { costs, startFor: (end) => starts[end] };
}
