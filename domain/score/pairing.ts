import { groupBy, sortBy, sumBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';

/** Of the planned duration, either way. */
const DURATION_TOLERANCE = 0.5;
/** Recordings with less than this between them may be one workout. The count bounds the work on a day of many. */
const JOIN = { underMs: 15 * 60_000, mostParts: 6 };
/** What a ride of just the right length is worth when it can't be scored: as much as one that ignored the targets. */
const UNSCORED_FIT = 70;

export interface PairableRide {
  id: string;
  localDate: LocalDate;
  startAt: Date;
  /** Null for a ride logged by hand, which has no real place on the clock. */
  endAt: Date | null;
  durationSec: number;
  /** The workout that the rider linked this ride to. Rides linked to the same one are scored together. */
  linkedWorkoutId: string | null;
  /** It takes no workout by itself, being an event or having been unlinked. */
  standsAlone: boolean;
}

export interface PairableWorkout {
  id: string;
  date: LocalDate;
  plannedSec: number;
  isSkipped: boolean;
}

/** A workout with the recordings that carried it out, in riding order. */
export interface Match<Ride, Workout> {
  workout: Workout;
  rides: Ride[];
}

type AnyMatch = Match<PairableRide, PairableWorkout>;

/**
 * Gives each workout the riding that followed it best, with the same result in any order of arrival.
 * `totalOf` is the Execution Score, and is only asked where there is a choice to make.
 */
export async function pairRides<Ride extends PairableRide, Workout extends PairableWorkout>(
  rides: readonly Ride[],
  workouts: readonly Workout[],
  totalOf: (match: Match<Ride, Workout>) => Promise<number | null>,
): Promise<Match<Ride, Workout>[]> {
  const inOrder = sortBy(rides, ['startAt', 'id']);
  const linkedTo = groupBy(inOrder, ({ linkedWorkoutId }) => linkedWorkoutId ?? '');
  const runsOn = groupBy(runsOf(inOrder), ([first]) => first.localDate);
  const candidates = workouts.flatMap((workout) =>
    workout.id in linkedTo
      ? [{ workout, rides: linkedTo[workout.id] }]
      : (runsOn[workout.date] ?? []).map((run) => ({ workout, rides: run })).filter(isNearInLength),
  );

  const claims = groupBy(candidates.flatMap(idsIn), (id) => id);
  const ranked = [];
  for (const match of candidates) {
    const total = idsIn(match).some((id) => claims[id].length > 1) ? await totalOf(match) : null;
    ranked.push({ match, fit: total ?? UNSCORED_FIT * (1 - gapSec(match) / match.workout.plannedSec) });
  }

  const taken = new Set<string>();
  return ranked
    .sort((a, b) => b.fit - a.fit || breakTie(a.match, b.match))
    .flatMap(({ match }) => {
      if (idsIn(match).some((id) => taken.has(id))) return [];
      for (const id of idsIn(match)) taken.add(id);
      return match;
    });
}

/** Each ride that is free to match: alone, and with each of those that closely follow it. */
function runsOf<Ride extends PairableRide>(inOrder: Ride[]): Ride[][] {
  return inOrder.flatMap((_, first) => {
    const next = inOrder.slice(first, first + JOIN.mostParts);
    const runs: Ride[][] = [];
    for (const [index, ride] of next.entries()) {
      if (ride.linkedWorkoutId || ride.standsAlone || (index > 0 && !follows(ride, next[index - 1]))) break;
      runs.push(next.slice(0, index + 1));
    }
    return runs;
  });
}

function follows(ride: PairableRide, { endAt }: PairableRide): boolean {
  return ride.endAt !== null && endAt !== null && ride.startAt.getTime() - endAt.getTime() < JOIN.underMs;
}

function idsIn({ workout, rides }: AnyMatch): string[] {
  return [workout, ...rides].map(({ id }) => id);
}

function gapSec({ workout, rides }: AnyMatch): number {
  return Math.abs(sumBy(rides, ({ durationSec }) => durationSec) - workout.plannedSec);
}

function isNearInLength(match: AnyMatch): boolean {
  return gapSec(match) <= match.workout.plannedSec * DURATION_TOLERANCE;
}

function breakTie(a: AnyMatch, b: AnyMatch): number {
  return (
    gapSec(a) - gapSec(b) ||
    Number(a.workout.isSkipped) - Number(b.workout.isSkipped) ||
    a.rides[0].startAt.getTime() - b.rides[0].startAt.getTime() ||
    a.workout.plannedSec - b.workout.plannedSec ||
    idsIn(a).join().localeCompare(idsIn(b).join())
  );
}
