/** A stretch of the plan: the lengths that it may take in a ride, and what each costs. */
export interface Slot {
  plannedSec: number;
  minSec: number;
  maxSec: number;
  /** The running total of how far the ride is from what the slot asks for. */
  misfit: Float64Array;
  /** Its opening seconds, whose misfit is free. At most its `minSec`. */
  settlingSec: number;
  /** Its closing seconds, which are free too if its length is fixed. */
  spareSec: number;
  /** For each second. */
  stretchCost: number;
  shrinkCost: number;
}

export interface Placement {
  /** `costs[t]` is the least cost of laying every slot so far over the first t seconds. */
  costs: Float64Array;
  /** Where the last of those slots then starts. */
  startFor: (end: number) => number;
}

/** One step of the dynamic programme, in time linear in the ride's length. */
export function placeSlot(before: Float64Array, slot: Slot): Placement {
  return slot.minSec === slot.maxSec ? placeFixed(before, slot) : placeElastic(before, slot);
}

function placeFixed(before: Float64Array, { plannedSec, misfit, settlingSec, spareSec }: Slot): Placement {
  const costs = new Float64Array(before.length).fill(Infinity, 0, plannedSec);
  for (let end = plannedSec; end < costs.length; end++) {
    const start = end - plannedSec;
    costs[end] = before[start] + misfit[end - spareSec] - misfit[start + settlingSec];
  }
  return { costs, startFor: (end) => end - plannedSec };
}

/** On either side of the planned length the cost is linear in the start, so a sliding minimum finds the best. */
function placeElastic(
  before: Float64Array,
  { plannedSec, minSec, maxSec, misfit, settlingSec, stretchCost, shrinkCost }: Slot,
): Placement {
  const costs = new Float64Array(before.length).fill(Infinity);
  const starts = new Int32Array(before.length);
  const queuedStarts = new Int32Array(before.length);
  const queuedCosts = new Float64Array(before.length);
  const sides = [
    { shortest: plannedSec, longest: maxSec, slope: stretchCost },
    { shortest: minSec, longest: plannedSec, slope: -shrinkCost },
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
