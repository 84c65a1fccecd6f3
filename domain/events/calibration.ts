// Corrects the formula by the rider's own rides, which know their position, roads and habits.
import { median } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { courseSec, type Terrain } from './physics';

export const CALIBRATION = { days: 365, leastDistanceM: 20_000 } as const;
/** Less than this means no altimeter, or a trainer. */
const LEAST_CLIMB_PER_KM = 2;
const SPEED_KMH = { min: 12, max: 45 };
const RIDES_USED = { min: 5, max: 10 };
/** A metre of climbing takes about as long as this many on the flat. */
const FLAT_METRES_PER_CLIMBED = 20;

/** Ridden on real roads, with no motor. */
export interface OutdoorRide extends Terrain {
  date: LocalDate;
  movingSec: number;
  np: number | null;
}

/** The plain rides of the year before `date`. */
export function calibrationRides(rides: OutdoorRide[], date: LocalDate): OutdoorRide[] {
  return rides.filter(
    (ride) => ride.date < date && isPlainRide(ride) && daysBetween(ride.date, date) <= CALIBRATION.days,
  );
}

export function isPlainRide({ distanceM, climbM, movingSec }: OutdoorRide): boolean {
  const speedKmh = (3.6 * distanceM) / movingSec;
  return (
    distanceM >= CALIBRATION.leastDistanceM &&
    climbM >= (LEAST_CLIMB_PER_KM * distanceM) / 1000 &&
    speedKmh >= SPEED_KMH.min &&
    speedKmh <= SPEED_KMH.max
  );
}

function medianOfNearest<Ride extends OutdoorRide>(
  rides: Ride[],
  distanceM: number,
  measure: (ride: Ride) => number,
): number | null {
  const gapM = (ride: Ride): number => Math.abs(ride.distanceM - distanceM);
  const nearest = [...rides].sort((a, b) => gapM(a) - gapM(b)).slice(0, RIDES_USED.max);
  return nearest.length < RIDES_USED.min ? null : median(nearest.map(measure));
}

/** Actual over predicted time at about this distance. Null with too few rides that have power. */
export function timeRatio(rides: OutdoorRide[], distanceM: number, weightKg: number): number | null {
  const withPower = rides.filter((ride): ride is OutdoorRide & { np: number } => Boolean(ride.np));
  return medianOfNearest(withPower, distanceM, (ride) => ride.movingSec / courseSec(ride, ride.np, weightKg));
}

/** The time at the rider's usual pace, for one with no power. Null with too few rides. */
export function usualPaceSec(rides: OutdoorRide[], course: Terrain): number | null {
  const flatM = ({ distanceM, climbM }: Terrain): number => distanceM + FLAT_METRES_PER_CLIMBED * climbM;
  const pace = medianOfNearest(rides, course.distanceM, (ride) => ride.movingSec / flatM(ride));
  return pace && pace * flatM(course);
}
