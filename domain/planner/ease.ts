// The one way that workouts are made to fit: while something is over a limit, take the smallest step that helps.
import { maxBy } from 'es-toolkit';

import type { LocalDate } from '../calendar';
import { cappedHardSec, isHard } from '../plan/intensity';
import {
  checkCalendar,
  checkLoad,
  checkWorkouts,
  FATIGUE_DAYS,
  type Rule,
  type Violation,
} from '../plan/safety';
import type { Recipe } from '../plan/workout';
import { RANGES } from '../rider';
import { isIntervalFamily } from '../workouts/interval-families';
import type { NotedWorkout } from '../workouts/notes';
import {
  leastMinutes,
  lightened,
  recoverySpin,
  resized,
  SHORTEST_LONG_RIDE_MINUTES,
  withoutEfforts,
} from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, project, setSession } from './days';
import { keptMinutes } from './long-ride';

/** The day with the highest rank goes first. Undefined where the step doesn't apply, and a null result is a day off. */
type Remedy = (
  session: NotedWorkout,
  day: Day,
  planning: Planning,
) => { apply: () => Recipe | null; rank: number } | undefined;

/** Days that hold too much, and what to try on them, the mildest first. */
export interface Excess {
  from: LocalDate;
  to: LocalDate;
  remedies: Remedy[];
  violation?: Violation;
}

const MINUTES = { worthwhile: 45, shortest: RANGES.workoutMinutes.min };
const LIGHTER = 0.85;

const isEasy = ({ family }: NotedWorkout): boolean => family === 'endurance' || family === 'recovery';

const isLight = ({ stage }: Day): boolean => stage === 'recovery' || stage === 'taper';

/**
 * Every workout gives up about the same share of its spare time, except that a light week levels the longest first.
 * Those that the rider has yet to see go before any that they have.
 */
function shortenTo(floorOf: (recipe: Recipe, day: Day, planning: Planning) => number): Remedy {
  return ({ recipe }, day, planning) => {
    const floor = Math.max(floorOf(recipe, day, planning), roundMinutes(leastMinutes(recipe), Math.ceil));
    if (recipe.minutes <= floor) return undefined;
    const minutes = Math.max(floor, roundMinutes(recipe.minutes - 1, Math.floor));
    const spare =
      (recipe.minutes - floor) / Math.max(1, Math.min(isLight(day) ? 300 : day.minutes, 300) - floor);
    return { apply: () => resized(recipe, minutes), rank: spare + (day.drafted ? 0 : 10) };
  };
}

const trim = shortenTo(({ family }, day, planning) => {
  if (day.isOneOff) return Infinity;
  return family === 'long_ride' && day.stage === 'loading' ? keptMinutes(planning, day) : MINUTES.worthwhile;
});
const shorten = shortenTo(({ family }, day) => {
  if (day.isOneOff) return Infinity;
  return family === 'long_ride' ? SHORTEST_LONG_RIDE_MINUTES : RANGES.dayMinutes.min;
});
const shortenAny = shortenTo(() => RANGES.dayMinutes.min);
const cut = shortenTo(() => MINUTES.shortest);

const spin: Remedy = ({ family, recipe }, { index }) =>
  family === 'endurance' ? { apply: () => recoverySpin(recipe), rank: index } : undefined;
const dropEasy: Remedy = (session, { minutes }) =>
  isEasy(session) ? { apply: () => null, rank: -minutes } : undefined;
const drop: Remedy = ({ plannedTss }) => ({ apply: () => null, rank: -plannedTss });

const lighten: Remedy = (session, { date }, { prescribed, limits, calibration }) => {
  if (!isIntervalFamily(session.family) || !isHard(session)) return undefined;
  const recipe = lightened(session.recipe, LIGHTER, { limits, factor: calibration.factor });
  const isLighter =
    recipe.family !== session.family || prescribed(recipe, date).difficulty < session.difficulty;
  return isLighter ? { apply: () => recipe, rank: cappedHardSec(session) } : undefined;
};
const makeEasy: Remedy = (session, { index, slot }) => {
  const hasEfforts = session.steps.some(({ role }) => role === 'effort');
  return hasEfforts
    ? { apply: () => withoutEfforts(session.recipe), rank: index - (slot?.isKey ? 100 : 0) }
    : undefined;
};
const makeHardEasy: Remedy = (session, ...rest) => (isHard(session) ? makeEasy(session, ...rest) : undefined);
const shortenBigRide: Remedy = (session, ...rest) =>
  isHard(session) ? undefined : shorten(session, ...rest);

export const LESS_TIME = [trim, shorten];
export const LESS_WORK: Remedy[] = [
  lighten,
  (session, ...rest) => (session.family === 'test' ? undefined : makeEasy(session, ...rest)),
];
export const LIGHT_WEEK = [trim, shorten, spin, dropEasy];
export const TAPER = [trim, shorten, dropEasy, lighten, cut];
const LESS_LOAD = [trim, shorten, shortenAny, spin, dropEasy, lighten, makeEasy, drop];

const REMEDIES: Record<Rule, Remedy[]> = {
  step_range: [makeEasy],
  warm_up: [makeEasy],
  cool_down: [makeEasy],
  dose: LESS_WORK,
  w_prime: LESS_WORK,
  hard_minutes: LESS_WORK,
  back_to_back: [makeHardEasy],
  event_day: [drop],
  hard_before_event: [makeHardEasy],
  hard_after_illness: [makeHardEasy],
  hard_days: [makeHardEasy],
  hard_after_big_ride: [shortenBigRide, makeHardEasy],
  day_off: [dropEasy, drop],
  day_minutes: [cut, lighten, drop],
  week_minutes: [trim, shorten, shortenAny, dropEasy, drop],
  load_after_illness: LESS_LOAD,
  form: LESS_LOAD,
  ramp: LESS_LOAD,
};

/** The days being written, and those after them that they tire, where the rider's own facts may already lie. */
export function spanOf(window: Day[]): [number, number] {
  return [window[0].index, window[window.length - 1].index + FATIGUE_DAYS - 1];
}

function relieve(planning: Planning, editable: Day[], { from, to, remedies, violation }: Excess): boolean {
  const days = editable.filter(({ date }) => from <= date && date <= to);
  for (const remedy of remedies) {
    const options = days.map((day) => ({ day, step: day.session && remedy(day.session, day, planning) }));
    const best = maxBy(options, ({ step }) => step?.rank ?? -Infinity);
    if (!best?.step) continue;
    setSession(planning, best.day, best.step.apply());
    if (violation) best.day.easedFor.push(violation);
    return true;
  }
  return false;
}

/** Ends when nothing is over a limit, or nothing that `editable` can do would help. */
export function ease(
  planning: Planning,
  window: Day[],
  editable: Day[],
  excesses: () => Iterable<Excess>,
): void {
  for (let isEased = true; isEased;) {
    project(planning.days, spanOf(window));
    isEased = false;
    for (const excess of excesses()) {
      isEased = relieve(planning, editable, excess);
      if (isEased) break;
    }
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
