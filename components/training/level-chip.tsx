import { upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';

import { POWER_ZONES, zoneColor } from '@/components/charts/zone-colors';
import { Chip } from '@/components/ui/chip';
import type { Workout } from '@/contract/workouts';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import type { WorkoutFamily } from '@/domain/plan/workout';
import { joinFacts } from '@/lib/format/facts';

const PROGRESSION_WORDS = { up: 'a step up', same: 'your level', down: 'easier' };
/** These aren't meant to move a level. */
const UNLEVELLED: WorkoutFamily[] = ['recovery', 'openers', 'test', 'group_ride'];

export function LevelChip({
  workout: { family, zone, level, progression },
}: {
  workout: Pick<Workout, 'family' | 'zone' | 'level' | 'progression'>;
}): ReactNode {
  if (UNLEVELLED.includes(family)) return null;
  return (
    <Chip
      className="self-start"
      swatch={zoneColor(POWER_ZONES[zone])}
      label={joinFacts(
        `${upperFirst(ZONE_NAMES[zone])} ${level.toFixed(1)}`,
        progression && PROGRESSION_WORDS[progression],
      )}
    />
  );
}
