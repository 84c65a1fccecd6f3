import type { Units } from '../rider';
import { METRES_PER_FOOT, METRES_PER_MILE } from './lengths';
import { METRIC_DETAILS } from './metrics';
import type { RecordEntry } from './record-history';

const LENGTHS = {
  longest: {
    metric: { unit: 'km', metres: 1000 },
    imperial: { unit: 'mi', metres: METRES_PER_MILE },
    decimals: 1,
  },
  climb: { metric: { unit: 'm', metres: 1 }, imperial: { unit: 'ft', metres: METRES_PER_FOOT }, decimals: 0 },
};

type NewRecord = Pick<RecordEntry, 'metric' | 'value'>;

function describe({ metric, value }: NewRecord, units: Units): string {
  const { label } = METRIC_DETAILS[metric];
  if (metric !== 'longest' && metric !== 'climb') return `${label} power: ${value} W`;
  const { unit, metres } = LENGTHS[metric][units];
  return `${label}: ${(value / metres).toFixed(LENGTHS[metric].decimals)} ${unit}`;
}

/** The words of the one push for a ride. */
export function announcementOf(records: readonly NewRecord[], units: Units): { title: string; body: string } {
  return {
    title: records.length === 1 ? 'New personal record' : `${records.length} new personal records`,
    body: records.map((record) => describe(record, units)).join(' · '),
  };
}
