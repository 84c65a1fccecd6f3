// Finds the sets of a family that come nearest to a wanted difficulty.
import { cartesianProduct, clamp, memoize, minBy, range, sortBy } from 'es-toolkit';

import { difficultyOf } from '../plan/difficulty';
import { intensityMix, totalSec } from '../plan/intensity';
import type { LevelLimits } from '../plan/level-limits';
import { doseShare, LEAST_W_PRIME, lowestWPrime } from '../plan/safety';
import { FAMILY_ZONES, type IntervalSet, type Recipe, type Step, stepsOf } from '../plan/workout';
import { WARM_UP_AND_COOL_DOWN_SEC } from './build';
import { INTERVAL_FAMILIES, type IntervalFamily, setParts, variantsOf } from './interval-families';

export interface IntervalRequest {
  family: IntervalFamily;
  difficulty: number;
  /** The hardest that the rider has done. A set goes beyond it while it can, and never falls far below. */
  hardestSoFar?: number;
  /** Of the whole workout. */
  minutes: number;
  /** The rider's target factor. */
  factor?: number;
  limits?: LevelLimits;
  longestEffortSec?: number;
  /** The most time at 95% or more. */
  hardSec?: number;
  /** The rider's best minute and five minutes, in % of FTP. */
  bestPct?: { oneMinute: number | null; fiveMinutes: number | null };
  /** Ridden lately, and so best avoided. */
  recent?: Recipe[];
}

interface Candidate {
  set: IntervalSet;
  variant: number;
  steps: Step[];
  sec: number;
  hardSec: number;
  difficulty: number;
  /** The highest factor at which it can still be ridden. */
  mostFactor: number;
  /** How far it strays from the family's usual shape, on the scale of a miss in difficulty. */
  oddness: number;
}

/** Leaves room for one raise. */
const FACTOR_MARGIN = 1.03;
const FACTORS = range(80, 116).map((pct) => pct / 100);
/** Once the hardest set that fits is reached, sets vary down to this share of it. */
const VARIES_DOWN_TO = 0.86;
const STILL_RISES = 1.02;
const MOST_WORK_SEC = 2 * 3600;
const LONGEST_LONE_SEC = 15 * 60;
const COST = {
  farOff: 3,
  thirdUse: 2,
  fallingBack: 1,
  eachRecentUse: 0.07,
  unusual: 0.02,
  loneEffort: 0.06,
  manyEfforts: 0.02,
};

/** Short efforts follow the rider's own curve, a little: ordinary rides seldom show a true best. */
function pctShift({ family, bestPct }: IntervalRequest): number {
  const shift = (best: number | null | undefined, typical: number, share: number): number =>
    best ? clamp(Math.round((best - typical) * share), -2, 4) : 0;
  if (family === 'anaerobic') return shift(bestPct?.oneMinute, 170, 0.2);
  return family === 'vo2_long' || family === 'hill_repeats' ? shift(bestPct?.fiveMinutes, 118, 0.5) : 0;
}

function candidate(family: IntervalFamily, set: IntervalSet, variant: number, oddness: number): Candidate {
  const steps = stepsOf(setParts(family, set, variant));
  // The warm-up's openers spend a little of the reserve too.
  const canBeRidden = (factor: number): boolean => lowestWPrime(steps, factor) >= LEAST_W_PRIME + 0.08;
  return {
    set,
    variant,
    steps,
    sec: totalSec(steps),
    hardSec: intensityMix(steps).hardSec,
    difficulty:
      family === 'openers' ? set.repeats : difficultyOf({ zone: FAMILY_ZONES[family], steps, plannedTss: 0 }),
    mostFactor: FACTORS.findLast(canBeRidden) ?? 0,
    oddness: oddness + (set.repeats === 1 ? COST.loneEffort : 0) + (set.repeats > 4 ? COST.manyEfforts : 0),
  };
}

const candidatesOf = memoize(
  ({
    family,
    shift,
    limits,
  }: Pick<IntervalRequest, 'family' | 'limits'> & { shift: number }): Candidate[] => {
    if (limits) return candidatesOf({ family, shift }).filter(({ steps }) => doseShare(steps, limits) <= 1);
    const { repeats, effortSecs, pcts, restSecs } = INTERVAL_FAMILIES[family];
    const all = effortSecs.flatMap((effortSec) => {
      const counts = range(effortSec > LONGEST_LONE_SEC ? 2 : repeats[0], repeats[1] + 1);
      const [[usualPct], [usualRestSec]] = [pcts(effortSec), restSecs(effortSec)];
      return cartesianProduct(counts, pcts(effortSec), restSecs(effortSec), range(variantsOf(family)))
        .filter(([count]) => count * effortSec <= MOST_WORK_SEC)
        .map(([count, pct, restSec, variant]) => {
          const oddness = COST.unusual * (Number(pct !== usualPct) + 2 * Number(restSec !== usualRestSec));
          return candidate(
            family,
            { repeats: count, effortSec, restSec, pct: pct + shift },
            variant,
            oddness,
          );
        });
    });
    return sortBy(all, ['difficulty']);
  },
  { getCacheKey: ({ family, shift, limits }) => `${family} ${shift} ${limits?.hoursPerWeek}` },
);

function fittingSets(request: IntervalRequest): Candidate[] {
  const { family, minutes, factor = 1, limits, hardSec = Infinity, longestEffortSec = Infinity } = request;
  const roomSec = minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC;
  return candidatesOf({ family, shift: pctShift(request), limits }).filter(
    (each) =>
      each.sec <= roomSec &&
      each.hardSec <= hardSec &&
      each.set.effortSec <= longestEffortSec &&
      each.mostFactor >= factor * FACTOR_MARGIN,
  );
}

/** Lower is better. `fitting` has the hardest last. */
function costOf(
  { family, difficulty: asked, hardestSoFar = 0, recent = [] }: IntervalRequest,
  fitting: Candidate[],
): (candidate: Candidate) => number {
  const most = fitting.at(-1)?.difficulty ?? 0;
  const wanted = Math.min(asked, most);
  const least =
    most > STILL_RISES * hardestSoFar
      ? 1.01 * hardestSoFar
      : Math.min(0.95 * most, VARIES_DOWN_TO * hardestSoFar);
  const alike = recent.filter((recipe) => recipe.family === family);

  return ({ set, variant, difficulty, oddness }) => {
    const miss = Math.abs(Math.log(difficulty / wanted));
    if (miss > 0.3) return COST.farOff + miss;
    const uses = alike.filter(
      (other) =>
        other.set?.repeats === set.repeats &&
        other.set.effortSec === set.effortSec &&
        other.variant === variant,
    );
    return (
      (wanted < asked ? miss / 2 : miss) +
      oddness +
      COST.eachRecentUse * uses.length +
      (difficulty < least ? COST.fallingBack : 0) +
      (uses.filter((other) => other.set?.pct === set.pct).length >= 2 ? COST.thirdUse : 0)
    );
  };
}

function recipeOf({ family, minutes }: IntervalRequest, { set, variant }: Candidate): Recipe {
  return { family, minutes, set, variant };
}

/** Undefined where none of the family's sets fits. */
export function chooseSet(request: IntervalRequest): Recipe | undefined {
  const fitting = fittingSets(request);
  const best = minBy(fitting, costOf(request, fitting));
  return best && recipeOf(request, best);
}

/** The difficulty of the hardest set that fits. */
export function mostDifficulty(request: Omit<IntervalRequest, 'difficulty'>): number {
  return fittingSets({ ...request, difficulty: 0 }).at(-1)?.difficulty ?? Infinity;
}

/** Every set that fits, the best first. */
export function rankSets(request: IntervalRequest): Recipe[] {
  const fitting = fittingSets(request);
  return sortBy(fitting, [memoize(costOf(request, fitting))]).map((each) => recipeOf(request, each));
}
