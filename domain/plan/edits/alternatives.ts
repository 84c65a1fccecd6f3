import { clamp } from '@/domain/numbers';

import { cruisingStep, isHard, workSec } from '../intensity';
import { LEVEL_LIMITS } from '../level-limits';
import { INTERVAL_FAMILIES, type IntervalFamily, isIntervalFamily } from '../sessions/interval-families';
import type { Recipe } from '../sessions/recipe';
import { demandOf } from '../sessions/set-choice';
import { PATTERN_COUNT } from '../sessions/steady-rides';
import { EASY_PCT, SHORTEST_RIDE_MINUTES, toFives } from '../sessions/steps';
import { suitableFamily } from '../sessions/suitable-family';
import { stepMidpoint } from '../targets';
import type { PrescribedWorkout, WorkoutFamily } from '../workout';
import { type CoachedRider, type Replacer, replacerFor } from './replacement';

export interface AlternativeWorkout extends PrescribedWorkout {
  /** Names the kind of workout, so that it still applies after the rider's targets have changed. */
  id: string;
}

const MOST_ALTERNATIVES = 3;
const TSS_TOLERANCE = 0.15;
/** Of the like amount of work. The others are tried where that gives the wrong load, or makes an easy day hard. */
const WORK_SCALES = [1, 1.25, 0.6, 0.35];
const MIDDLING_SHARE = 0.6;

/** The families closest in purpose, nearest first. Those of an easy ride never make a hard day. */
const NEIGHBOURS: Record<WorkoutFamily, IntervalFamily[]> = {
  recovery: [],
  endurance: ['tempo', 'openers'],
  long_ride: ['tempo', 'openers'],
  tempo: ['tempo'],
  sweet_spot: ['sweet_spot', 'threshold', 'tempo', 'climbing'],
  threshold: ['over_unders', 'climbing', 'sweet_spot', 'threshold', 'vo2_long'],
  over_unders: ['threshold', 'climbing', 'sweet_spot', 'over_unders'],
  climbing: ['threshold', 'over_unders', 'sweet_spot', 'climbing', 'vo2_long'],
  vo2_long: ['vo2_short', 'vo2_long', 'over_unders', 'climbing'],
  vo2_short: ['vo2_long', 'vo2_short', 'anaerobic', 'over_unders'],
  anaerobic: ['vo2_short', 'sprints', 'anaerobic', 'vo2_long', 'race_simulation', 'over_unders'],
  sprints: ['anaerobic', 'vo2_short', 'race_simulation', 'sprints'],
  race_simulation: ['over_unders', 'vo2_short', 'threshold', 'race_simulation', 'vo2_long', 'anaerobic'],
  openers: [],
  test: ['threshold', 'climbing', 'sweet_spot', 'vo2_long'],
  group_ride: ['race_simulation', 'sweet_spot', 'threshold'],
};

/** How far into its family's range of work the workout is: 1 is the most that the level allows. */
function shareOfMost({ family, steps }: PrescribedWorkout, { level }: CoachedRider): number {
  if (!isIntervalFamily(family) || family === 'test') return MIDDLING_SHARE;
  return workSec(steps) / 60 / INTERVAL_FAMILIES[family].dose(LEVEL_LIMITS[level]).most;
}

function intervalRecipes(workout: PrescribedWorkout, rider: CoachedRider): Recipe[] {
  const ability = { level: rider.level, calibration: workout.calibration };
  const families = new Set(NEIGHBOURS[workout.family].map((family) => suitableFamily(family, ability)));
  return [...families]
    .filter((family) => rider.personaId !== 'polarized' || (family !== 'tempo' && family !== 'sweet_spot'))
    .flatMap((family) => {
      const { dose, pcts } = INTERVAL_FAMILIES[family];
      const { first, most } = dose(LEVEL_LIMITS[rider.level]);
      const pct = family === workout.family ? demandOf(workout).pct : pcts[0];
      const workMinutes = first === most ? most : Math.ceil(most * shareOfMost(workout, rider));
      return WORK_SCALES.map((scale) => ({
        family,
        workMinutes: scale * workMinutes,
        pct,
        recentTitles: [workout.title],
      }));
    });
}

function steadyRecipes({ family, steps }: PrescribedWorkout): Recipe[] {
  const pct = clamp(stepMidpoint(cruisingStep(steps)), EASY_PCT.endurance, EASY_PCT.firm);
  return Array.from({ length: PATTERN_COUNT }, (_, turn) =>
    family === 'long_ride' ? { family, turn, pct, tempoMinutes: 0 } : { family: 'endurance', turn, pct },
  );
}

/** Keeps the workout's length where that gives a similar load, and otherwise scales it. */
function atSimilarLoad(
  workout: PrescribedWorkout,
  recipe: Recipe,
  replace: Replacer,
  dayMinutes: number,
): PrescribedWorkout | undefined {
  const isSimilar = ({ plannedTss }: PrescribedWorkout): boolean =>
    Math.abs(plannedTss - workout.plannedTss) <= TSS_TOLERANCE * workout.plannedTss;
  const lasting = (sec: number): PrescribedWorkout =>
    replace(recipe, clamp(toFives(sec / 60), SHORTEST_RIDE_MINUTES, dayMinutes));
  const sameLength = lasting(workout.plannedSec);
  if (isSimilar(sameLength)) return sameLength;
  return [lasting((sameLength.plannedSec * workout.plannedTss) / sameLength.plannedTss)].find(isSimilar);
}

/** Different workouts of similar load that fit `dayMinutes`, the closest in purpose first. */
export function alternativesFor(
  workout: PrescribedWorkout,
  rider: CoachedRider,
  dayMinutes: number,
): AlternativeWorkout[] {
  if (dayMinutes < SHORTEST_RIDE_MINUTES) return [];
  const replace = replacerFor(workout, rider, 'swapped');
  const [intervals, steady] = [intervalRecipes(workout, rider), steadyRecipes(workout)];
  const isSteady = workout.family === 'endurance' || workout.family === 'long_ride';
  const alternatives: AlternativeWorkout[] = [];

  for (const recipe of isSteady ? [...steady, ...intervals] : [...intervals, ...steady]) {
    const id = 'turn' in recipe ? `${recipe.family}-${recipe.turn}` : recipe.family;
    if (alternatives.some((alternative) => alternative.id === id)) continue;
    const found = atSimilarLoad(workout, recipe, replace, dayMinutes);
    if (!found || (isHard(found) && !isHard(workout))) continue;
    if ([workout, ...alternatives].some(({ title }) => title === found.title)) continue;
    alternatives.push({ ...found, id });
    if (alternatives.length === MOST_ALTERNATIVES) break;
  }
  return alternatives;
}
