import { recipeOf } from '../sessions/recipe';
import type { PrescribedWorkout } from '../workout';
import { type CoachedRider, replacerFor } from './replacement';

/** The same kind of workout in exactly `minutes`. Easy riding goes first, and the efforts only after it. */
export function refit(workout: PrescribedWorkout, minutes: number, rider: CoachedRider): PrescribedWorkout {
  return replacerFor(workout, rider, 'shortened')(recipeOf(workout), minutes);
}
