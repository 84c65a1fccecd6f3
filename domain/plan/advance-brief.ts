import { datesThrough, type LocalDate, plusDays } from '../calendar';
import { loadSeries } from '../load/fitness';
import { sumOf } from '../numbers';
import type { PlanBrief } from './coach';
import type { DatedWorkout } from './workout';

/** The brief for the day after `through`, if the rider rides `workouts` exactly until then. */
export function advanceBrief(brief: PlanBrief, workouts: DatedWorkout[], through: LocalDate): PlanBrief {
  const workoutsOn = (date: LocalDate): DatedWorkout[] => workouts.filter((workout) => workout.date === date);
  const loads = loadSeries(brief.fitness, datesThrough(brief.from, through), (date) =>
    sumOf(workoutsOn(date), ({ plannedTss }) => plannedTss),
  );
  const { ctl, atl } = loads.at(-1) ?? brief.fitness;
  return {
    ...brief,
    from: plusDays(through, 1),
    fitness: { ctl, atl },
    recentDays: [
      ...brief.recentDays,
      ...loads.map(({ date, tss }) => ({ date, tss, workouts: workoutsOn(date) })),
    ],
  };
}
