import type { Recipe, Step, StepRole } from '@/domain/plan/workout';
import { INTERVAL_FAMILIES, type IntervalFamily } from '@/domain/workouts/interval-families';

export function stepAt(role: StepRole, sec: number, pct: number, details: Partial<Step> = {}): Step {
  return { role, sec, lowPct: pct - 5, highPct: pct + 5, ...details };
}

/** One of the library's, at its usual target and rest. */
export function intervalRecipe(
  family: IntervalFamily,
  repeats: number,
  effortSec: number,
  minutes = 60,
): Recipe {
  const { restSecs, pcts } = INTERVAL_FAMILIES[family];
  return {
    family,
    minutes,
    set: { repeats, effortSec, restSec: restSecs(effortSec)[0], pct: pcts(effortSec)[0] },
  };
}

export const SPRINT = stepAt('effort', 30, 180, { lowPct: 160, highPct: 200, allOutSec: 12 });
