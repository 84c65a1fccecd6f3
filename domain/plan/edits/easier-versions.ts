import { isHard } from '../intensity';
import { recipeOf } from '../sessions/recipe';
import { SHORTEST_RIDE_MINUTES, toFives } from '../sessions/steps';
import type { PrescribedWorkout } from '../workout';
import { type CoachedRider, replacerFor } from './replacement';

const SHARES_OF_TIME = [1, 0.85, 0.7, 0.5, 0.35];
const RECOVERY_MINUTES = [45, 30, SHORTEST_RIDE_MINUTES];

/** Ever lighter stand-ins, none longer than `workout`: shorter versions of it, endurance rides and recovery spins. */
export function easierVersions(workout: PrescribedWorkout, rider: CoachedRider): PrescribedWorkout[] {
  const replace = replacerFor(workout, rider, 'eased');
  const lengths = SHARES_OF_TIME.map((share) => toFives((share * workout.plannedSec) / 60)).filter(
    (minutes) => minutes >= SHORTEST_RIDE_MINUTES,
  );
  const shorter = lengths
    .map((minutes) => replace(recipeOf(workout), minutes))
    .filter((version) => isHard(version) === isHard(workout));
  const steady = isHard(workout)
    ? lengths.map((minutes) => replace({ family: 'endurance', turn: 0 }, minutes))
    : [];
  const spins = RECOVERY_MINUTES.map((minutes) => replace({ family: 'recovery' }, minutes));

  return [...shorter, ...steady, ...spins]
    .filter(
      ({ plannedTss, plannedSec }) => plannedTss < workout.plannedTss && plannedSec <= workout.plannedSec,
    )
    .sort((a, b) => b.plannedTss - a.plannedTss);
}
