import type { LocalDate } from '../calendar';
import { METRIC_DETAILS, RECORD_METRICS, type RecordMetric } from './metrics';
import { bestWattsFor, type CurveRide } from './power-curve';

export interface RecordRide extends CurveRide {
  isEbike: boolean;
  distanceM: number;
  elevationM: number;
}

export interface RecordEntry {
  metric: RecordMetric;
  /** Whole watts or metres. */
  value: number;
  /** Null for a baseline: the first value of its metric. */
  previousValue: number | null;
  rideId: string;
  setAt: LocalDate;
}

/** 0 where the ride can set no such record. */
function valueOf(ride: RecordRide, metric: RecordMetric): number {
  if (ride.isEbike) return 0;
  const { sec } = METRIC_DETAILS[metric];
  if (sec !== null) return bestWattsFor(ride.bestWatts, sec);
  return metric === 'longest' ? ride.distanceM : ride.elevationM;
}

function bestsOf(history: readonly RecordEntry[]): Map<RecordMetric, number> {
  return new Map(history.toSorted((a, b) => a.value - b.value).map(({ metric, value }) => [metric, value]));
}

/** The records that `rides` set, taken in the order ridden, after those set `earlier`. */
export function recordsSetBy(rides: readonly RecordRide[], earlier: readonly RecordEntry[]): RecordEntry[] {
  const bests = bestsOf(earlier);
  const entries: RecordEntry[] = [];
  for (const ride of rides) {
    for (const metric of RECORD_METRICS) {
      const value = valueOf(ride, metric);
      const previousValue = bests.get(metric) ?? null;
      if (value <= (previousValue ?? 0)) continue;
      entries.push({ metric, value, previousValue, rideId: ride.id, setAt: ride.localDate });
      bests.set(metric, value);
    }
  }
  return entries;
}

/** Leaves out baselines, and what a late arrival set on its day but a `known` record has since matched. */
export function newsAmong(entries: readonly RecordEntry[], known: readonly RecordEntry[]): RecordEntry[] {
  const bests = bestsOf(known);
  return entries.filter(
    ({ metric, value, previousValue }) => previousValue !== null && value > (bests.get(metric) ?? 0),
  );
}
