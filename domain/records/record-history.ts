import type { LocalDate } from '../calendar';
import { METRIC_DETAILS, RECORD_METRICS, type RecordMetric } from './metrics';
import { bestWattsFor, type CurveRide } from './power-curve';

export interface RecordRide extends CurveRide {
  isEbike: boolean;
  distanceM: number;
  elevationM: number;
  /** It has just arrived, and is not history. */
  isFresh: boolean;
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

/**
 * A fresh ride can be dated before all others and still beat the record that the rider knew. That is no baseline,
 * for as long as the beaten effort is among `rides`.
 */
export function withKnownGain(
  entry: RecordEntry,
  rides: readonly RecordRide[],
  known: readonly RecordEntry[],
): RecordEntry {
  const { metric, value, previousValue, rideId } = entry;
  if (previousValue !== null) return entry;
  const saved = known.find((record) => record.rideId === rideId && record.metric === metric);
  const isFresh = rides.some((ride) => ride.id === rideId && ride.isFresh);
  const beaten = saved || !isFresh ? saved?.previousValue : bestsOf(known).get(metric);
  const isGain = beaten && beaten < value && rides.some((ride) => valueOf(ride, metric) === beaten);
  return isGain ? { ...entry, previousValue: beaten } : entry;
}

/** Leaves out baselines, and what a late arrival set on its day but a `known` record has since matched. */
export function newsAmong(entries: readonly RecordEntry[], known: readonly RecordEntry[]): RecordEntry[] {
  const bests = bestsOf(known);
  return entries.filter(
    ({ metric, value, previousValue }) => previousValue !== null && value > (bests.get(metric) ?? 0),
  );
}
