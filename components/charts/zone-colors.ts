import { type ColorToken, PALETTES } from '@/constants/colors';
import type { TrainingZone } from '@/domain/plan/workout';
import type { Zone } from '@/domain/plan/zones';

/** The power zone whose colour stands for each kind of training. */
export const POWER_ZONES: Record<TrainingZone, Zone> = {
  endurance: 2,
  sweet_spot: 3,
  threshold: 4,
  vo2_max: 5,
  anaerobic: 6,
  sprint: 7,
};

export function zoneColor(zone: Zone): ColorToken {
  return `z${zone}`;
}

/** Large areas take the dark theme's brighter colours in both themes. */
export function zoneFill(zone: Zone): string {
  return PALETTES.dark[zoneColor(zone)];
}
