// A week is drafted at its fullest, then shortened a few minutes at a time until it fits.
import { hasSet } from '../sessions/recipe';
import { SHORTEST_RIDE_MINUTES } from '../sessions/steps';
import type { Stint } from './ledger';
import { overloadingRides } from './overload';
import { buildRide, type Ride } from './ride';
import { tssOf } from './totals';

/** Under this, a rider with plenty of days is better off resting. */
const SHORTEST_OF_MANY_RIDES = { minutes: 30, fromRides: 4 } as const;

/** Longer rides move in rounder steps. */
const STEP_MINUTES = { fine: 5, coarse: 15, coarseAbove: 90 } as const;

function oneStepShorter({ minutes }: Ride): number {
  const step = minutes > STEP_MINUTES.coarseAbove ? STEP_MINUTES.coarse : STEP_MINUTES.fine;
  return step * (Math.ceil(minutes / step) - 1);
}

function withMostToSpare(rides: Ride[]): Ride {
  return rides.reduce((most, ride) =>
    ride.minutes / ride.coreMinutes > most.minutes / most.coreMinutes ? ride : most,
  );
}

/** Shortens or drops rides until they are safe and no longer `isTooMuch`. */
export function trimToFit(stint: Stint, drafted: Ride[], isTooMuch?: (rides: Ride[]) => boolean): Ride[] {
  const { minutes, fromRides } = SHORTEST_OF_MANY_RIDES;
  const shortest = drafted.length >= fromRides ? minutes : SHORTEST_RIDE_MINUTES;
  const rides = [...drafted];
  for (;;) {
    const suspects = isTooMuch?.(rides) ? rides : overloadingRides(stint, rides);
    if (suspects.length === 0) return rides;
    // A ride with efforts is the last to be dropped.
    const first = suspects.filter((suspect) => suspect.minutes > shortest || !hasSet(suspect.recipe));
    const ride = withMostToSpare(first.length > 0 ? first : suspects);
    if (ride.minutes <= shortest) {
      // Starting again gives the other rides back whatever the dropped one frees.
      return trimToFit(
        stint,
        drafted.filter(({ day }) => day !== ride.day),
        isTooMuch,
      );
    }
    rides[rides.indexOf(ride)] = buildRide(ride, oneStepShorter(ride), stint.brief);
  }
}

/** Comes as near to `tss` as it can from above, without cutting into any ride's core. */
export function trimTowards(stint: Stint, drafted: Ride[], tss: number): Ride[] {
  const rides = [...drafted];
  const settled = new Set<Ride>();
  while (settled.size < rides.length) {
    const ride = withMostToSpare(rides.filter((candidate) => !settled.has(candidate)));
    const canGive = !ride.isFixed && oneStepShorter(ride) >= ride.coreMinutes;
    const shorter = canGive && buildRide(ride, oneStepShorter(ride), stint.brief);
    if (shorter && tssOf(rides) - ride.tss + shorter.tss >= tss) rides[rides.indexOf(ride)] = shorter;
    else settled.add(ride);
  }
  return trimToFit(stint, rides);
}
