// The workouts that a rider can add or swap in. An id spells out its recipe, so a choice made offline needs no lookup.
import { clamp, partition, range, uniqBy } from 'es-toolkit';

import { isHard } from '../plan/intensity';
import { LEVEL_LIMITS } from '../plan/level-limits';
import {
  type Calibration,
  FAMILY_ZONES,
  type PrescribedWorkout,
  type Recipe,
  type TrainingZone,
  WORKOUT_FAMILIES,
} from '../plan/workout';
import { type Level, RANGES } from '../rider';
import { EASY_VARIANTS, FOOD_FROM_MINUTES, workoutOf } from './build';
import { chooseSet, rankSets } from './choose-set';
import { INTERVAL_FAMILIES, type IntervalFamily, isIntervalFamily } from './interval-families';
import type { NotedWorkout } from './notes';
import { leastMinutes, recoverySpin, resized } from './refit';

export interface LibraryRider {
  level: Level;
  calibration: Calibration;
  /** The difficulty of the rider's next workout in each zone. */
  next: Record<TrainingZone, number>;
}

export type Challenge = keyof typeof CHALLENGE_SHARES;

const CHALLENGE_SHARES = { easier: 0.7, right: 1, harder: 1.3 };
const MOST_ON_OFFER = 3;
const SIMILAR_LOAD = 0.15;
/** How far the rider's own power curve can move a family's targets, in points. */
const PCT_LEEWAY = 5;

export function idOf({ family, minutes, variant = 0, set }: Recipe): string {
  const efforts = set ? `:${set.repeats}:${set.effortSec}:${set.restSec}:${set.pct}` : '';
  return `${family}:${minutes}:${variant}${efforts}`;
}

/** Undefined for an id that the library could not have given. */
export function recipeOf(id: string): Recipe | undefined {
  const [name, ...figures] = id.split(':');
  const [minutes, variant, repeats, effortSec, restSec, pct] = figures.map(Number);
  const family = WORKOUT_FAMILIES.find((each) => each === name);
  const isWithin = (value: number, low: number, high: number): boolean =>
    Number.isInteger(value) && value >= low && value <= high;
  const { min, max } = RANGES.workoutMinutes;
  if (!family || family === 'test' || !isWithin(minutes, min, max) || !isWithin(variant, 0, EASY_VARIANTS))
    return undefined;
  if (!isIntervalFamily(family)) return { family, minutes, variant };

  const table = INTERVAL_FAMILIES[family];
  const [usualPct] = table.pcts(effortSec);
  const isKnown =
    isWithin(repeats, ...table.repeats) &&
    table.effortSecs.includes(effortSec) &&
    table.restSecs(effortSec).includes(restSec) &&
    isWithin(pct, usualPct - PCT_LEEWAY, usualPct + PCT_LEEWAY);
  const recipe = { family, minutes, variant, set: { repeats, effortSec, restSec, pct } };
  return isKnown && leastMinutes(recipe) <= minutes ? recipe : undefined;
}

function familiesOf(zone: TrainingZone): IntervalFamily[] {
  const families = WORKOUT_FAMILIES.filter(isIntervalFamily).filter((each) => FAMILY_ZONES[each] === zone);
  // Tempo is sweet spot's lesser relation, so it comes last.
  return partition(families, (family) => family !== 'tempo').flat();
}

function easyRecipes(family: 'endurance' | 'long_ride', minutes: number): Recipe[] {
  return range(EASY_VARIANTS).map((variant) => ({ family, minutes, variant }));
}

function firstDifferent(workouts: NotedWorkout[]): NotedWorkout[] {
  return uniqBy(workouts, ({ title }) => title).slice(0, MOST_ON_OFFER);
}

export function libraryWorkouts(
  { zone, minutes, challenge }: { zone: TrainingZone; minutes: number; challenge: Challenge },
  rider: LibraryRider,
): NotedWorkout[] {
  if (zone === 'endurance') {
    const [steady, rolling, rising, spinUps] = easyRecipes(
      minutes > FOOD_FROM_MINUTES ? 'long_ride' : 'endurance',
      minutes,
    );
    const spin = { ...recoverySpin({ minutes }), minutes };
    const recipes = { easier: [spin, steady], right: [steady, spinUps, rolling], harder: [rising, rolling] };
    return recipes[challenge].map((recipe) => workoutOf(recipe, rider.calibration));
  }
  const [limits, { factor }] = [LEVEL_LIMITS[rider.level], rider.calibration];
  const ranked = familiesOf(zone).map((family) => {
    const request = { family, minutes, limits, factor, difficulty: rider.next[zone] };
    // Easier and harder are reckoned from what fits the time. Harder may pass the level's limits, with a warning.
    const right = chooseSet(request);
    if (!right) return [];
    const difficulty = CHALLENGE_SHARES[challenge] * workoutOf(right, rider.calibration).difficulty;
    return rankSets({ ...request, difficulty, limits: challenge === 'harder' ? undefined : limits });
  });
  const inTurn = range(2 * MOST_ON_OFFER).flatMap((place) =>
    ranked.flatMap((recipes) => recipes[place] ?? []),
  );
  return firstDifferent(inTurn.map((recipe) => workoutOf(recipe, rider.calibration)));
}

/** Different workouts of similar load that fit `dayMinutes`, the closest in purpose first. */
export function similarWorkouts(
  workout: PrescribedWorkout,
  dayMinutes: number,
  rider: LibraryRider,
): NotedWorkout[] {
  const minutes = Math.round(workout.plannedSec / 60);
  const isSimilar = ({ plannedTss }: PrescribedWorkout): boolean =>
    Math.abs(plannedTss - workout.plannedTss) <= SIMILAR_LOAD * workout.plannedTss;
  const zones: TrainingZone[] = [workout.zone, 'sweet_spot', 'threshold', 'vo2_max', 'anaerobic', 'sprint'];
  const families =
    workout.zone === 'endurance' && !isHard(workout) ? ['tempo' as const] : zones.flatMap(familiesOf);
  const request = { minutes, limits: LEVEL_LIMITS[rider.level], factor: rider.calibration.factor };
  const intervals = [...new Set(families)]
    .filter((family) => family !== 'openers')
    .flatMap(
      (family) => chooseSet({ ...request, family, difficulty: rider.next[FAMILY_ZONES[family]] }) ?? [],
    );
  const easy = easyRecipes(workout.family === 'long_ride' ? 'long_ride' : 'endurance', minutes);

  const recipes = workout.zone === 'endurance' ? [...easy, ...intervals] : [...intervals, ...easy];
  return recipes
    .map((recipe) => {
      const sameLength = workoutOf(recipe, rider.calibration);
      if (isSimilar(sameLength)) return sameLength;
      const scaled = 5 * Math.round((minutes * workout.plannedTss) / sameLength.plannedTss / 5);
      const fitting = clamp(scaled, RANGES.workoutMinutes.min, Math.max(minutes, dayMinutes));
      return workoutOf(resized(recipe, fitting), rider.calibration);
    })
    .filter((other) => isSimilar(other) && other.title !== workout.title);
}

export function alternativesTo(...given: Parameters<typeof similarWorkouts>): NotedWorkout[] {
  return firstDifferent(similarWorkouts(...given));
}
