import { sumBy } from 'es-toolkit';

import type { Workout } from '@/contract/workouts';
import { plannedOnce } from '@/domain/planner/progress';
import type { Day } from '@/hooks/use-days';

interface Load {
  sec: number;
  tss: number;
}

/** A skipped workout is no longer asked for. */
export function plannedWorkouts(days: Day[]): Workout[] {
  return plannedOnce(days.flatMap(({ workouts }) => workouts)).filter(({ status }) => status !== 'skipped');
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
