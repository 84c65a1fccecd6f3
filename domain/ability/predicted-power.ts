// What the rider could do today, from the best that they have done, each allowing for its age and for the fitness
// that their heart rate showed at the time.
import { mean } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { bestWattsFor } from '../records/power-curve';
import type { RideEvidence } from './evidence';

/** Few rides are all out, so the mean of the best falls short of what a rider can do by about `uplift`. */
export const EFFORTS = {
  ftp: { sec: 1200, uplift: 1.03 },
  fiveMinutes: { sec: 300, uplift: 1.09 },
  oneMinute: { sec: 60, uplift: 1.13 },
};
export const KEPT_PER_DAY = 1 - 0.0015;
export const RIDES_NEEDED = 5;

export function predictedWatts(
  rides: RideEvidence[],
  effort: keyof typeof EFFORTS,
  date: LocalDate,
): number | null {
  const { sec, uplift } = EFFORTS[effort];
  const best = rides
    .map((ride) => bestWattsFor(ride.bestWatts, sec) * KEPT_PER_DAY ** daysBetween(ride.date, date))
    .filter((watts) => watts > 0)
    .sort((a, b) => b - a);
  return best.length < RIDES_NEEDED ? null : uplift * mean(best.slice(0, RIDES_NEEDED));
}
