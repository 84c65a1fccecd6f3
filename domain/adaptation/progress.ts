import { sumOf } from '../numbers';
import type { PlanState, PlanWorkout } from './plan-state';

export interface Progress {
  workoutsDone: number;
  workoutsPlanned: number;
  completedTss: number;
  plannedTss: number;
}

export interface CountedWorkout extends Pick<PlanWorkout, 'status' | 'plannedTss' | 'madeUpOn'> {
  ride: { tss: number } | null;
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
    completedTss: Math.round(sumOf(workouts, ({ ride }) => ride?.tss ?? 0)),
    plannedTss: sumOf(planned, ({ plannedTss }) => plannedTss),
  };
}

export function planProgress({ workouts, rides, season }: PlanState): Progress {
  const rideOf = new Map(rides.map((ride) => [ride.workoutId, ride]));
  const counted = workouts.filter(({ date }) => date >= season.start);
  return progressOf(counted.map((workout) => ({ ...workout, ride: rideOf.get(workout.id) ?? null })));
}
