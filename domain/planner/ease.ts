// The one way that workouts are made to fit: while something is over a limit, take the smallest step that helps.
import type { LocalDate } from '../calendar';
import { checkCalendar, checkLoad, checkWorkouts, FATIGUE_DAYS, type Violation } from '../plan/safety';
import type { Recipe } from '../plan/workout';
import { resized } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, project, setSession } from './days';
import { type Relief, REMEDIES, type Remedy } from './remedies';

/** Days that hold too much, and what to try on them, the mildest first. */
export interface Excess {
  from: LocalDate;
  to: LocalDate;
  remedies: Remedy[];
  violation?: Violation;
  /** At least this many have to go, which saves taking them off a step at a time. */
  minutes?: number;
}

type Excesses = () => Iterable<Excess>;

/** The days being written, and those after them that they tire, where the rider's own facts may already lie. */
export function spanOf(window: Day[]): [number, number] {
  return [window[0].index, window[window.length - 1].index + FATIGUE_DAYS - 1];
}

/** By `share` of the way to `floor`, and by one step at least. */
function shortened(recipe: Recipe, floor: number, share: number): Recipe {
  const byStep = roundMinutes(recipe.minutes - 1, Math.floor);
  const byShare = roundMinutes(recipe.minutes - share * (recipe.minutes - floor), Math.ceil);
  return resized(recipe, Math.max(floor, Math.min(byStep, byShare)));
}

function relieve(planning: Planning, editable: Day[], excess: Excess): boolean {
  const days = editable.filter(({ date }) => excess.from <= date && date <= excess.to);
  for (const remedy of excess.remedies) {
    let best: (Relief & { day: Day; recipe: Recipe }) | undefined;
    let spareMinutes = 0;
    for (const day of days) {
      const relief = day.session && remedy(day.session, day, planning);
      if (!day.session || !relief) continue;
      const [{ to, rank }, { recipe }] = [relief, day.session];
      if (typeof to === 'number') spareMinutes += recipe.minutes - to;
      if (!best || rank > best.rank) best = { to, rank, day, recipe };
    }
    if (!best) continue;
    const { to, day, recipe } = best;
    const share = (excess.minutes ?? 0) / spareMinutes;
    setSession(planning, day, typeof to === 'number' ? shortened(recipe, to, share) : to);
    if (excess.violation) day.easedFor.push(excess.violation);
    return true;
  }
  return false;
}

/** Ends when nothing is over a limit, or nothing that `editable` can do would help. */
export function ease(planning: Planning, window: Day[], editable: Day[], excesses: Excesses): void {
  for (let isEased = true; isEased;) {
    project(planning.days, spanOf(window));
    isEased = false;
    for (const excess of excesses()) if ((isEased = relieve(planning, editable, excess))) break;
  }
}

export function makeSafe(planning: Planning, window: Day[], editable: Day[]): void {
  const [first, last] = [window[0].index, window[window.length - 1].index];
  // Each check looks only as far as these days reach: to the next day or the week's end, or as far as they tire.
  const checks = [
    [checkCalendar, [first, Math.max(last + 1, last - (last % 7) + 6)]],
    [checkLoad, spanOf(window)],
    [checkWorkouts, [first, last]],
  ] satisfies [unknown, [number, number]][];
  ease(planning, window, editable, function* () {
    for (const [check, span] of checks) {
      for (const violation of check(planning.days, span, planning.limits)) {
        const { rule, from, to, value, limit } = violation;
        yield {
          from,
          to,
          violation,
          remedies: REMEDIES[rule],
          minutes: rule === 'week_minutes' ? value - limit : 0,
        };
      }
    }
  });
}
