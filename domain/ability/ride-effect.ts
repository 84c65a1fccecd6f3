import { sortBy } from 'es-toolkit';

import { TRAINING_ZONES, type TrainingZone } from '../plan/workout';
import { FEELS } from '../ride/feel';
import type { Evidence, WorkoutEvidence } from './evidence';
import { type RIDE_ROLES, setsTheNext, stepAfter } from './outcome';
import { levelOn } from './report';

export interface LevelChange {
  zone: TrainingZone;
  /** Null when no ride had shown it. */
  before: number | null;
  after: number;
}

export interface RideEffect {
  role: (typeof RIDE_ROLES)[number];
  workout: WorkoutEvidence | undefined;
  /** Each level that it raised. */
  levels: LevelChange[];
  /** What each feel, from easy to all out, multiplies the workout's difficulty by. Empty unless it sets the next. */
  steps: number[];
}

/** Biggest gain first. */
export function levelGains(
  before: (zone: TrainingZone) => number | null,
  after: typeof before,
): LevelChange[] {
  const levels = TRAINING_ZONES.map((zone) => ({ zone, before: before(zone), after: after(zone) ?? 0 }));
  return sortBy(
    levels.filter((level) => level.after > (level.before ?? 0)),
    [(level) => (level.before ?? level.after) - level.after],
  );
}

function roleOf(workout: WorkoutEvidence | undefined, { workouts }: Evidence): RideEffect['role'] {
  if (!workout) return 'other';
  if (!setsTheNext(workout)) return 'easy';
  const latest = workouts.findLast((each) => each.zone === workout.zone && setsTheNext(each));
  return latest === workout ? 'sets_next' : 'superseded';
}

export function rideEffect(rideId: string, evidence: Evidence): RideEffect {
  const ride = evidence.rides.find(({ id }) => id === rideId);
  if (!ride) return { role: 'other', workout: undefined, levels: [], steps: [] };

  const workout = evidence.workouts.find(({ id }) => id === ride.workoutId);
  const without = {
    ...evidence,
    rides: evidence.rides.filter((each) => each !== ride),
    workouts: evidence.workouts.filter((each) => each !== workout),
  };
  const role = roleOf(workout, evidence);
  return {
    role,
    workout,
    levels: levelGains(
      (zone) => levelOn(ride.date, zone, without),
      (zone) => levelOn(ride.date, zone, evidence),
    ),
    steps:
      workout && role === 'sets_next'
        ? FEELS.map((feel) => stepAfter({ ...workout, feel }, evidence.workouts))
        : [],
  };
}
