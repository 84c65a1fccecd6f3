import { sumBy } from 'es-toolkit';

import type { Workout } from '@/contract/workouts';
import type { Day } from '@/hooks/use-days';

export interface Load {
  sec: number;
  tss: number;
}

/** A skipped workout is no longer asked for, and one that is made up is asked for on its new day. */
export function plannedWorkouts(days: Day[]): Workout[] {
  return days
    .flatMap(({ workouts }) => workouts)
    .filter(({ status, madeUpOn }) => status !== 'skipped' && !madeUpOn);
}

export function totalsOf(days: Day[]): { planned: Load; ridden: Load } {
  const workouts = plannedWorkouts(days);
  const events = days.flatMap(({ event }) => event ?? []);
  const rides = days.flatMap((day) => day.rides);
  return {
    planned: {
      sec:
        sumBy(workouts, ({ plannedSec }) => plannedSec) +
        sumBy(events, ({ expected }) => expected?.movingSec ?? 0),
      tss: sumBy(workouts, ({ plannedTss }) => plannedTss) + sumBy(events, ({ tss }) => tss),
    },
    ridden: { sec: sumBy(rides, ({ durationSec }) => durationSec), tss: sumBy(rides, ({ tss }) => tss) },
  };
}
