// Finds the sets of a family that come nearest to a wanted difficulty.
import { clamp, memoize, minBy, range, sortBy } from 'es-toolkit';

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
const LONGEST_LONE_SEC = 15 * 60;
const COST = { eachRecentUse: 0.09, unusualPct: 0.02, loneEffort: 0.06, manyEfforts: 0.02 };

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
  ({ family, shift }: { family: IntervalFamily; shift: number }): Candidate[] => {
    const { repeats, effortSecs, pcts, restSec } = INTERVAL_FAMILIES[family];
    const all: Candidate[] = [];
    for (const effortSec of effortSecs) {
      for (const [place, pct] of pcts(effortSec).entries()) {
        for (const count of range(effortSec > LONGEST_LONE_SEC ? 2 : repeats[0], repeats[1] + 1)) {
          const set = { repeats: count, effortSec, restSec: restSec(effortSec), pct: pct + shift };
          for (const variant of range(variantsOf(family)))
            all.push(candidate(family, set, variant, place * COST.unusualPct));
        }
      }
    }
    return all;
  },
  { getCacheKey: ({ family, shift }) => `${family} ${shift}` },
);

function costed(request: IntervalRequest): { candidate: Candidate; cost: number }[] {
  const { family, minutes, factor = 1, limits, hardSec = Infinity, recent = [] } = request;
  const fitting = candidatesOf({ family, shift: pctShift(request) }).filter(
    (each) =>
      each.sec <= minutes * 60 - WARM_UP_AND_COOL_DOWN_SEC &&
      each.hardSec <= hardSec &&
      each.set.effortSec <= (request.longestEffortSec ?? Infinity) &&
      each.mostFactor >= factor * FACTOR_MARGIN &&
      (!limits || doseShare(each.steps, limits) <= 1),
  );
  const most = Math.max(...fitting.map(({ difficulty }) => difficulty));
  const wanted = Math.min(request.difficulty, most);
  const { hardestSoFar = 0 } = request;
  const least =
    most > STILL_RISES * hardestSoFar
      ? 1.01 * hardestSoFar
      : Math.min(0.95 * most, VARIES_DOWN_TO * hardestSoFar);
  const alike = recent.filter((recipe) => recipe.family === family);
  return fitting.map((each) => {
    const { set, variant, difficulty, oddness } = each;
    const miss = Math.abs(Math.log(difficulty / wanted));
    if (difficulty < least) return { candidate: each, cost: 2 + miss };
    if (miss > -Math.log(VARIES_DOWN_TO)) return { candidate: each, cost: 1 + miss };
    const uses = alike.filter(
      (other) =>
        other.set?.repeats === set.repeats &&
        other.set.effortSec === set.effortSec &&
        other.variant === variant,
    );
    const sameUses = uses.filter((other) => other.set?.pct === set.pct);
    return {
      candidate: each,
      cost:
        (wanted < request.difficulty ? miss / 2 : miss) +
        oddness +
        (COST.eachRecentUse * (uses.length + sameUses.length ** 3)) / 2,
    };
  });
}

function recipeOf({ family, minutes }: IntervalRequest, { set, variant }: Candidate): Recipe {
  return { family, minutes, set, variant };
}

/** Undefined where none of the family's sets fits. */
export function chooseSet(request: IntervalRequest): Recipe | undefined {
  const best = minBy(costed(request), ({ cost }) => cost);
  return best && recipeOf(request, best.candidate);
}

/** Every set that fits, the best first. */
export function rankSets(request: IntervalRequest): Recipe[] {
  return sortBy(costed(request), ['cost']).map((each) => recipeOf(request, each.candidate));
}
