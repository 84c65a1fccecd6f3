import { type ColorToken, PALETTES } from '@/constants/colors';
import type { Zone } from '@/domain/plan/zones';

export function zoneColor(zone: Zone): ColorToken {
  return `z${zone}`;
}

/** Large areas take the dark theme's brighter colours in both themes. */
export function zoneFill(zone: Zone): string {
  return PALETTES.dark[zoneColor(zone)];
}
