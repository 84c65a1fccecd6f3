import { METRIC_DETAILS, type RecordMetric } from '@/domain/records/metrics';
import type { Units } from '@/domain/rider';

import { formatWhole } from './numbers';
import { distanceIn, elevationIn, type Measure } from './units';

/** The windows of the power records, which every table of best power lists. */
export const RECORD_WINDOWS_SEC = Object.values(METRIC_DETAILS).flatMap(({ sec }) => sec ?? []);

export function recordIn(units: Units, metric: RecordMetric, value: number): Measure {
  if (metric === 'longest') return distanceIn(units, value);
  if (metric === 'climb') return elevationIn(units, value);
  return { value: formatWhole(value), unit: 'W' };
}

export function formatWattsPerKg(watts: number, weightKg: number): string {
  return (watts / weightKg).toFixed(1);
}
