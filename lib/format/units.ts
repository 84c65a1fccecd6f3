import { round } from 'es-toolkit';

import { METRES_PER_FOOT, METRES_PER_MILE } from '@/domain/records/lengths';
import type { Units } from '@/domain/rider';

import { formatWhole } from './numbers';

export const WEIGHT_UNITS = {
  metric: { unit: 'kg', kg: 1 },
  imperial: { unit: 'lb', kg: 0.45359237 },
} as const;

export interface LengthUnit {
  unit: string;
  metres: number;
  decimals: number;
}

export const DISTANCE_UNITS: Record<Units, LengthUnit> = {
  metric: { unit: 'km', metres: 1000, decimals: 1 },
  imperial: { unit: 'mi', metres: METRES_PER_MILE, decimals: 1 },
};

export const ELEVATION_UNITS: Record<Units, LengthUnit> = {
  metric: { unit: 'm', metres: 1, decimals: 0 },
  imperial: { unit: 'ft', metres: METRES_PER_FOOT, decimals: 0 },
};

export interface Measure {
  value: string;
  unit: string;
}

/** With no needless decimal: 170 or 16.1. */
export function lengthIn({ metres, decimals }: LengthUnit, lengthM: number): number {
  return round(lengthM / metres, decimals);
}

export function distanceIn(units: Units, metres: number): Measure {
  const { unit, decimals } = DISTANCE_UNITS[units];
  return { value: lengthIn(DISTANCE_UNITS[units], metres).toFixed(decimals), unit };
}

export function elevationIn(units: Units, metres: number): Measure {
  return { value: formatWhole(lengthIn(ELEVATION_UNITS[units], metres)), unit: ELEVATION_UNITS[units].unit };
}

/**
 * Metres, from "170,5", "170.5 km" or "3,400 m". Null for anything else, and for a distance such as "1,200", which
 * is a hill climb to some riders and a brevet to others.
 */
export function readTypedLength(typed: string, { unit, metres, decimals }: LengthUnit): number | null {
  const digits = typed
    .toLowerCase()
    .replace(/[\s'’]/g, '')
    .replace(new RegExp(`${unit}$`), '');
  if (/^[1-9]\d{0,2}[.,]\d{3}$/.test(digits))
    return decimals === 0 ? Number(digits.replace(/[.,]/, '')) * metres : null;
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(digits) ? Number(digits.replace(',', '.')) * metres : null;
}

export function weightIn(units: Units, weightKg: number): Measure {
  const { unit, kg } = WEIGHT_UNITS[units];
  return { value: String(Math.round((weightKg / kg) * 10) / 10), unit };
}

export function formatMeasure({ value, unit }: Measure): string {
  return `${value} ${unit}`;
}
