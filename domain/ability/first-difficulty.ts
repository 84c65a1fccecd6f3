import { repeatsDifficulty } from '../plan/difficulty';
import { LEVEL_LIMITS } from '../plan/level-limits';
import type { TrainingZone } from '../plan/workout';
import type { Level } from '../rider';

function doseDifficulty(level: Level, zone: TrainingZone, dose: 'first' | 'most'): number {
  const { sweetSpotMinutes, thresholdMinutes, vo2Minutes, sprints, hoursPerWeek } = LEVEL_LIMITS[level];
  if (zone === 'endurance') return (dose === 'first' ? 7 : 15) * hoursPerWeek;
  if (zone === 'sprint') return sprints[dose];
  if (zone === 'anaerobic') return repeatsDifficulty(zone, sprints[dose], 60, 180);
  if (zone === 'vo2_max') return repeatsDifficulty(zone, 5, 12 * vo2Minutes[dose], 180);
  return repeatsDifficulty(
    zone,
    3,
    20 * (zone === 'threshold' ? thresholdMinutes : sweetSpotMinutes)[dose],
    300,
  );
}

export function firstDifficulty(level: Level, zone: TrainingZone): number {
  return doseDifficulty(level, zone, 'first');
}

export function mostDifficulty(level: Level, zone: TrainingZone): number {
  return doseDifficulty(level, zone, 'most');
}
