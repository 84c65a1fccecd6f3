// What the rider could do on a date, from the best that they have done. Each effort is faded by its age, and scaled by
// how their watts per beat have moved since.
import { mapValues, mean } from 'es-toolkit';

import { daysBetween, type LocalDate } from '../calendar';
import { bestWattsFor } from '../records/power-curve';
import type { RideEvidence } from './evidence';
import { wattsPerBeatOf } from './watts-per-beat';

/** Few rides are all out, so the mean of the best falls short by about `uplift`, as measured on real riders. */
const EFFORTS = {
  ftp: { sec: 1200, uplift: 1.03 },
  fiveMinutes: { sec: 300, uplift: 1.09 },
  oneMinute: { sec: 60, uplift: 1.13 },
};
export const KEPT_PER_DAY = 1 - 0.0015;
export const RIDES_FOR_ESTIMATE = 5;

export function showsPower({ bestWatts }: RideEvidence): boolean {
  return bestWattsFor(bestWatts, EFFORTS.ftp.sec) > 0;
}

/** In watts. Null with too few rides that have 20 minutes of power. */
export function predictedPower(
  rides: RideEvidence[],
  date: LocalDate,
): Record<keyof typeof EFFORTS, number> | null {
  const withPower = rides.filter(showsPower);
  if (withPower.length < RIDES_FOR_ESTIMATE) return null;

  const wattsPerBeat = wattsPerBeatOf(rides) ?? (() => 1);
  const now = wattsPerBeat(date);
  const scales = withPower.map(
    (ride) => KEPT_PER_DAY ** daysBetween(ride.date, date) * Math.sqrt(now / wattsPerBeat(ride.date)),
  );
  return mapValues(EFFORTS, ({ sec, uplift }) => {
    const efforts = Float64Array.from(
      withPower,
      (ride, index) => bestWattsFor(ride.bestWatts, sec) * scales[index],
    );
    return uplift * mean([...efforts.sort().subarray(-RIDES_FOR_ESTIMATE)]);
  });
}
