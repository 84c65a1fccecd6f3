import { METRES_PER_FOOT, METRES_PER_MILE } from '@/domain/records/lengths';
import type { Units } from '@/domain/rider';

import { formatWhole } from './numbers';

export const WEIGHT_UNITS = {
  metric: { unit: 'kg', kg: 1 },
  imperial: { unit: 'lb', kg: 0.45359237 },
} as const;

export interface Measure {
  value: string;
  unit: string;
}

export function distanceIn(units: Units, metres: number): Measure {
  return units === 'metric'
    ? { value: (metres / 1000).toFixed(1), unit: 'km' }
    : { value: (metres / METRES_PER_MILE).toFixed(1), unit: 'mi' };
}

export function elevationIn(units: Units, metres: number): Measure {
  return units === 'metric'
    ? { value: formatWhole(metres), unit: 'm' }
    : { value: formatWhole(metres / METRES_PER_FOOT), unit: 'ft' };
}

export function weightIn(units: Units, weightKg: number): Measure {
  const { unit, kg } = WEIGHT_UNITS[units];
  return { value: String(Math.round((weightKg / kg) * 10) / 10), unit };
}

export function formatMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}
