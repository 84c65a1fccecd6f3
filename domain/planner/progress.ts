import { sumBy } from 'es-toolkit';

import type { PlanWorkout } from './state';

export interface CountedWorkout extends Pick<PlanWorkout, 'date' | 'status' | 'plannedTss' | 'madeUpOn'> {
  ride: { tss: number } | null;
}

export interface Progress {
  workoutsDone: number;
  workoutsPlanned: number;
  completedTss: number;
  plannedTss: number;
}

/** A workout and its make-up are planned once, on the make-up's day. */
export function plannedOnce<Workout extends Pick<PlanWorkout, 'madeUpOn'>>(workouts: Workout[]): Workout[] {
  return workouts.filter(({ madeUpOn }) => madeUpOn === null);
}

export function progressOf(workouts: CountedWorkout[]): Progress {
  const planned = plannedOnce(workouts);
  return {
    workoutsDone: planned.filter(({ status }) => status === 'done').length,
    workoutsPlanned: planned.length,
    completedTss: Math.round(sumBy(workouts, ({ ride }) => ride?.tss ?? 0)),
    plannedTss: sumBy(planned, ({ plannedTss }) => plannedTss),
  };
}
