import { minBy } from 'es-toolkit';

import type { CHALLENGES, Workout } from '@/contract/workouts';
import type { TrainingZone } from '@/domain/plan/workout';
import type { Day } from '@/hooks/use-days';

export interface LibraryFilter {
  zone: TrainingZone;
  minutes: number;
  challenge: (typeof CHALLENGES)[number];
}

export const LIBRARY_MINUTES = [30, 45, 60, 75, 90, 120, 150, 180, 240, 300];

/** As near as can be to the workout that is to be replaced, or else an easy ride that fits the day. */
export function firstFilter(day: Day | undefined, replaced: Workout | undefined): LibraryFilter {
  const wanted = replaced ? replaced.plannedSec / 60 : (day?.workouts.length === 0 && day.minutes) || 60;
  return {
    zone: replaced?.zone ?? 'endurance',
    minutes: minBy(LIBRARY_MINUTES, (minutes) => Math.abs(minutes - wanted)) ?? wanted,
    challenge: 'right',
  };
}
