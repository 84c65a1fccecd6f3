import type { LocalDate } from '../calendar';
import { type BestPower, CURVE_DURATIONS_SEC } from '../ride/best-power';

export interface CurveRide {
  id: string;
  localDate: LocalDate;
  /** Best power for as many of CURVE_DURATIONS_SEC as fit in the ride. */
  bestWatts: number[];
}

export interface BestEffort extends BestPower {
  rideId: string;
  date: LocalDate;
}

/** 0 when the ride is shorter than `sec` or has no power. */
export function bestWattsFor(bestWatts: readonly number[], sec: number): number {
  return bestWatts[CURVE_DURATIONS_SEC.indexOf(sec)] ?? 0;
}

/** Raises `earlier` by `rides`, which are in the order ridden, so a tie stays with whoever did it first. */
export function powerCurve(rides: readonly CurveRide[], earlier: readonly BestEffort[] = []): BestEffort[] {
  const curve = [...earlier];
  for (const { id, localDate, bestWatts } of rides) {
    bestWatts.forEach((watts, index) => {
      if (index < curve.length && watts <= curve[index].watts) return;
      curve[index] = { sec: CURVE_DURATIONS_SEC[index], watts, rideId: id, date: localDate };
    });
  }
  return curve;
}

/**
 * The all-time curve once the rides from `from` on have become `rides`.
 * Null when one of its points has lost its effort, since only the older rides can say what comes next.
 */
export function revisedCurve(
  curve: readonly BestEffort[],
  from: LocalDate,
  rides: readonly CurveRide[],
): BestEffort[] | null {
  const revised = powerCurve(
    rides,
    curve.map((point) => (point.date < from ? point : { ...point, watts: -1 })),
  );
  return curve.every(({ watts }, index) => revised[index].watts >= watts) ? revised : null;
}
