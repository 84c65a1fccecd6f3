// Ways to change a recipe that keep as much of its purpose as they can.
import { difficultyOf } from '../plan/difficulty';
import { FAMILY_ZONES, type IntervalSet, type Recipe, stepsOf } from '../plan/workout';
import { RANGES } from '../rider';
import { build, lateEfforts, partsSec, WARM_UP_AND_COOL_DOWN_SEC } from './build';
import { chooseSet, type IntervalRequest } from './choose-set';
import { isIntervalFamily, setParts } from './interval-families';
import { roundMinutes } from './steps';

export const SHORTEST_TEST_MINUTES = 25;
export const SHORTEST_LONG_RIDE_MINUTES = 60;
/** A long ride's efforts, and the rests between them, come in this last share of it. */
export const LATE_SHARE = 0.4;
const LONGEST_SPIN_MINUTES = 45;

// Fitting a week asks this of the same few sets again and again.
const setSecs = new WeakMap<IntervalSet, number>();

function setSec({ family, set, variant }: Pick<Recipe, 'family' | 'variant'> & { set: IntervalSet }): number {
  const sec =
    setSecs.get(set) ??
    partsSec(isIntervalFamily(family) ? setParts(family, set, variant) : lateEfforts(set));
  setSecs.set(set, sec);
  return sec;
}

function setDifficulty(recipe: Recipe): number {
  const steps = stepsOf(build(recipe).structure);
  return difficultyOf({ zone: FAMILY_ZONES[recipe.family], steps, plannedTss: Infinity });
}

/** The shortest that it can be with all of its efforts. */
export function leastMinutes({ family, minutes, set, variant, written }: Recipe): number {
  if (family === 'test') return Math.min(minutes, 45);
  if (!isIntervalFamily(family)) return RANGES.workoutMinutes.min;
  if (written || !set) return minutes;
  return Math.ceil((WARM_UP_AND_COOL_DOWN_SEC + setSec({ family, set, variant })) / 60);
}

/** Easy riding is added or lost first, and efforts only where they no longer fit. */
export function resized(recipe: Recipe, minutes: number): Recipe {
  const { written, set, ...plain } = recipe;
  const { family } = recipe;
  const easy: Recipe = { family: 'endurance', minutes };
  if (isIntervalFamily(family)) {
    if (set && minutes >= leastMinutes(recipe)) return { ...recipe, minutes };
    const difficulty = setDifficulty(recipe);
    return chooseSet({ family, minutes, difficulty, longestEffortSec: set?.effortSec }) ?? easy;
  }
  if (family === 'test' && minutes < SHORTEST_TEST_MINUTES) return easy;
  if (!set || minutes < SHORTEST_LONG_RIDE_MINUTES) return { ...plain, minutes };

  if (setSec({ family, set }) <= LATE_SHARE * minutes * 60) return { ...recipe, minutes };
  const fewer = set.repeats > 1 ? { ...recipe, set: { ...set, repeats: set.repeats - 1 } } : plain;
  return resized(fewer, minutes);
}

/** At about `share` of its difficulty. A test can't be half ridden, so it becomes an easy ride. */
export function lightened(
  recipe: Recipe,
  share: number,
  within?: Pick<IntervalRequest, 'limits' | 'factor'>,
): Recipe {
  const { family, minutes } = recipe;
  if (isIntervalFamily(family)) {
    const [difficulty, longestEffortSec] = [share * setDifficulty(recipe), recipe.set?.effortSec];
    return chooseSet({ ...within, family, minutes, difficulty, longestEffortSec }) ?? withoutEfforts(recipe);
  }
  const shorter = Math.max(RANGES.workoutMinutes.min, roundMinutes(share * minutes));
  return resized(family === 'test' ? withoutEfforts(recipe) : recipe, shorter);
}

export function withoutEfforts({ family, minutes, carbsG }: Recipe): Recipe {
  return { family: family === 'long_ride' ? family : 'endurance', minutes, ...(carbsG && { carbsG }) };
}

export function recoverySpin({ minutes }: Pick<Recipe, 'minutes'>): Recipe {
  return { family: 'recovery', minutes: Math.min(minutes, LONGEST_SPIN_MINUTES) };
}
