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

type SetLimits = Omit<IntervalRequest, 'difficulty'>;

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
const VARIES_DOWN_TO = 0.88;
/** A set within this ratio of the wanted difficulty beats any that is not. */
const NEAR = 1.35;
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
function pctShift({ family, bestPct }: SetLimits): number {
  const shift = (best: number | null | undefined, typical: number, share: number): number =>
    best ? clamp(Math.round((best - typical) * share), -2, 4) : 0;
  if (family === 'anaerobic') return shift(bestPct?.oneMinute, 170, 0.2);
  return family === 'vo2_long' || family === 'hill_repeats' ? shift(bestPct?.fiveMinutes, 118, 0.5) : 0;
}

function candidate(family: IntervalFamily, set: IntervalSet, variant: number, oddness: number): Candidate {
  const steps = stepsOf(setParts(family, set, variant));
  const zone = FAMILY_ZONES[family];
  // The warm-up's openers spend a little of the reserve too.
  const canBeRidden = (factor: number): boolean => lowestWPrime(steps, factor) >= LEAST_W_PRIME + 0.08;
  return {
    set,
    variant,
    steps,
    sec: totalSec(steps),
    hardSec: intensityMix(steps).hardSec,
    difficulty: family === 'openers' ? set.repeats : difficultyOf({ zone, steps, plannedTss: 0 }),
    mostFactor: FACTORS.findLast(canBeRidden) ?? 0,
    oddness: oddness + (set.repeats === 1 ? COST.loneEffort : 0) + (set.repeats > 4 ? COST.manyEfforts : 0),
  };
}

function candidatesOf(family: IntervalFamily, shift: number, limits?: LevelLimits): Candidate[] {
  const { repeats: counts, effortSecs, pcts, restSecs } = INTERVAL_FAMILIES[family];
  // A surge into the next zone counts as its effort's own, so that no family outgrows the others of its zone.
  const mostSec = limits ? 60 * limits.doses[FAMILY_ZONES[family]][1] : MOST_WORK_SEC;
  const all = effortSecs.flatMap((effortSec) => {
    const times = range(effortSec > LONGEST_LONE_SEC ? 2 : counts[0], counts[1] + 1);
    const [[usualPct], [usualRestSec]] = [pcts(effortSec), restSecs(effortSec)];
    return cartesianProduct(times, pcts(effortSec), restSecs(effortSec), range(variantsOf(family)))
      .filter(([repeats]) => repeats * effortSec <= mostSec)
      .map(([repeats, pct, restSec, variant]) => {
        const oddness = COST.unusual * (Number(pct !== usualPct) + 2 * Number(restSec !== usualRestSec));
        return candidate(family, { repeats, effortSec, restSec, pct: pct + shift }, variant, oddness);
      });
  });
  return sortBy(all, ['difficulty']).filter(({ steps }) => !limits || doseShare(steps, limits) <= 1);
}

/** The easiest first. */
const setsOf = memoize(
  (request: SetLimits) => candidatesOf(request.family, pctShift(request), request.limits),
  { getCacheKey: (request) => `${request.family} ${pctShift(request)} ${request.limits?.hoursPerWeek}` },
);

function fits(request: SetLimits, { sec, hardSec, set, mostFactor }: Candidate): boolean {
  return (
    sec <= request.minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC &&
    hardSec <= (request.hardSec ?? Infinity) &&
    set.effortSec <= (request.longestEffortSec ?? Infinity) &&
    mostFactor >= (request.factor ?? 1) * FACTOR_MARGIN
  );
}

/** The difficulty of the hardest set that fits. */
export function mostDifficulty(request: SetLimits, sets: Candidate[] = setsOf(request)): number {
  return sets.findLast((each) => fits(request, each))?.difficulty ?? Infinity;
}

/** Lower is better. */
function costOf(
  { family, difficulty: asked, hardestSoFar = 0, recent = [] }: IntervalRequest,
  most: number,
): (candidate: Candidate) => number {
  const wanted = Math.min(asked, most);
  const least =
    most > STILL_RISES * hardestSoFar
      ? 1.01 * hardestSoFar
      : Math.min(0.98 * most, VARIES_DOWN_TO * hardestSoFar);
  const alike = recent.flatMap((each) =>
    each.family === family ? { variant: each.variant, ...each.set } : [],
  );

  return ({ set, variant, difficulty, oddness }) => {
    const miss = Math.abs(Math.log(difficulty / wanted));
    if (miss > Math.log(NEAR)) return COST.farOff + miss;
    const uses = alike.filter(
      (each) => each.repeats === set.repeats && each.effortSec === set.effortSec && each.variant === variant,
    );
    return (
      (wanted < asked ? miss / 2 : miss) +
      oddness +
      COST.eachRecentUse * uses.length +
      (difficulty < least ? COST.fallingBack * (least / difficulty) ** 2 : 0) +
      (uses.filter(({ pct }) => pct === set.pct).length >= 2 ? COST.thirdUse : 0)
    );
  };
}

function recipeOf({ family, minutes }: IntervalRequest, { set, variant }: Candidate): Recipe {
  return { family, minutes, set, variant };
}

/** Undefined where none of the family's sets fits. */
export function chooseSet(request: IntervalRequest): Recipe | undefined {
  const sets = setsOf(request);
  const most = mostDifficulty(request, sets);
  const wanted = Math.min(request.difficulty, most);
  const near = sets.filter(
    (each) => each.difficulty >= wanted / NEAR && each.difficulty <= wanted * NEAR && fits(request, each),
  );
  const fitting = near.length > 0 ? near : sets.filter((each) => fits(request, each));
  const best = minBy(fitting, costOf(request, most));
  return best && recipeOf(request, best);
}

/** Every set that fits, the best first. */
export function rankSets(request: IntervalRequest): Recipe[] {
  const fitting = setsOf(request).filter((each) => fits(request, each));
  const cost = memoize(costOf(request, mostDifficulty(request)));
  return sortBy(fitting, [cost]).map((each) => recipeOf(request, each));
}
