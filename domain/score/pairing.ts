/** Of the planned duration, either way. */
const DURATION_TOLERANCE = 0.5;

export interface PairableRide {
  id: string;
  startAt: Date;
  durationSec: number;
  /** The workout that the rider linked this ride to. */
  linkedWorkoutId: string | null;
  /** The rider took this ride off its workout, so it is matched no more. */
  isUnlinked: boolean;
}

export interface PairableWorkout {
  id: string;
  plannedSec: number;
  isSkipped: boolean;
}

interface Candidate {
  ride: PairableRide;
  workout: PairableWorkout;
  gapSec: number;
}

function bestFirst(a: Candidate, b: Candidate): number {
  return (
    Number(b.ride.linkedWorkoutId !== null) - Number(a.ride.linkedWorkoutId !== null) ||
    a.gapSec - b.gapSec ||
    Number(a.workout.isSkipped) - Number(b.workout.isSkipped) ||
    a.ride.startAt.getTime() - b.ride.startAt.getTime() ||
    a.workout.plannedSec - b.workout.plannedSec ||
    a.ride.id.localeCompare(b.ride.id) ||
    a.workout.id.localeCompare(b.workout.id)
  );
}

function isAllowed({ ride, workout, gapSec }: Candidate): boolean {
  if (ride.linkedWorkoutId !== null) return ride.linkedWorkoutId === workout.id;
  return !ride.isUnlinked && gapSec <= workout.plannedSec * DURATION_TOLERANCE;
}

/**
 * Pairs one day's workouts one to one with that day's rides and with any ride linked to them by hand.
 * Returns workout ids by ride id.
 */
export function pairDay(
  rides: readonly PairableRide[],
  workouts: readonly PairableWorkout[],
): Map<string, string> {
  const candidates = rides.flatMap((ride) =>
    workouts.map((workout) => ({ ride, workout, gapSec: Math.abs(ride.durationSec - workout.plannedSec) })),
  );
  const pairs = new Map<string, string>();
  const takenWorkouts = new Set<string>();
  for (const { ride, workout } of candidates.filter(isAllowed).sort(bestFirst)) {
    if (pairs.has(ride.id) || takenWorkouts.has(workout.id)) continue;
    pairs.set(ride.id, workout.id);
    takenWorkouts.add(workout.id);
  }
  return pairs;
}
