// The one way that workouts are made to fit: while something is over a limit, take the smallest step that helps.
import type { LocalDate } from '../calendar';
import { checkCalendar, checkLoad, checkWorkouts, FATIGUE_DAYS, type Violation } from '../plan/safety';
import type { Recipe } from '../plan/workout';
import { resized } from '../workouts/refit';
import { type Day, type Planning, project, setSession } from './days';
import { type Relief, REMEDIES, type Remedy } from './remedies';

/** Days that hold too much, and what to try on them, the mildest first. */
export interface Excess {
  from: LocalDate;
  to: LocalDate;
  remedies: Remedy[];
  violation?: Violation;
}

type Excesses = () => Iterable<Excess>;

/** The days being written, and those after them that they tire, where the rider's own facts may already lie. */
export function spanOf(window: Day[]): [number, number] {
  return [window[0].index, window[window.length - 1].index + FATIGUE_DAYS - 1];
}

function relieve(planning: Planning, editable: Day[], { from, to, remedies, violation }: Excess): boolean {
  const days = editable.filter(({ date }) => from <= date && date <= to);
  for (const remedy of remedies) {
    let best: { day: Day; recipe: Recipe; relief: Relief } | undefined;
    for (const day of days) {
      if (!day.session) continue;
      const relief = remedy(day.session, day, planning);
      if (relief && (!best || relief.rank > best.relief.rank))
        best = { day, recipe: day.session.recipe, relief };
    }
    if (!best) continue;
    const { day, recipe, relief } = best;
    setSession(planning, day, typeof relief.to === 'number' ? resized(recipe, relief.to) : relief.to);
    if (violation) day.easedFor.push(violation);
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
      for (const violation of check(planning.days, span, planning.limits))
        yield { from: violation.from, to: violation.to, violation, remedies: REMEDIES[violation.rule] };
    }
  });
}
