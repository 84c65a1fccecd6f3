// The small steps by which a workout can give way, and the order in which each kind of excess tries them.
import { cappedHardSec, isHard, workSec } from '../plan/intensity';
import type { Rule } from '../plan/safety';
import type { Recipe } from '../plan/workout';
import { RANGES } from '../rider';
import { isIntervalFamily } from '../workouts/interval-families';
import type { NotedWorkout } from '../workouts/notes';
import {
  leastMinutes,
  lightened,
  recoverySpin,
  SHORTEST_LONG_RIDE_MINUTES,
  withoutEfforts,
} from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, weekOf } from './days';
import { grownMinutes, neededMinutes } from './long-ride';
import { LOADING_STAGES } from './outline';

/** The day with the highest rank goes first. */
export interface Relief {
  /** Another workout, a day off, or the fewest minutes that this one may be shortened to. */
  to: Recipe | null | number;
  rank: number;
}

export type Remedy = (session: NotedWorkout, day: Day, planning: Planning) => Relief | false;

const MINUTES = { worthwhile: 45, shortest: RANGES.workoutMinutes.min };
const LIGHTER = 0.85;
const FEWEST_RIDES = 4;

const isEasy = ({ family }: NotedWorkout): boolean => family === 'endurance' || family === 'recovery';
const isLight = ({ stage }: Day): boolean => stage === 'recovery' || stage === 'taper';

/**
 * Every workout gives up about the same share of its spare time, except that a light week levels the longest first.
 * Those that the rider has yet to see go before any that they have.
 */
function shortenTo(floorOf: (recipe: Recipe, day: Day, planning: Planning) => number): Remedy {
  return ({ recipe }, day, planning) => {
    const floor = Math.max(floorOf(recipe, day, planning), roundMinutes(leastMinutes(recipe), Math.ceil));
    if (recipe.minutes <= floor) return false;
    const room = Math.max(1, Math.min(isLight(day) ? 300 : day.minutes, 300) - floor);
    const rank = (recipe.minutes - floor) / room + (day.drafted ? 0 : 10);
    return { to: floor, rank };
  };
}

/** A loading week's long ride keeps what the goal needs until the other rides are short, and then still grows. */
const trim = shortenTo(({ family }, day, planning) => {
  if (day.isOneOff) return Infinity;
  if (family !== 'long_ride' || !LOADING_STAGES.includes(day.stage)) return MINUTES.worthwhile;
  return Math.max(neededMinutes(planning), grownMinutes(planning, day));
});
const spareKeyRide = shortenTo(({ family }, day, planning) => {
  if (day.isOneOff || !planning.goal.lateEfforts || !LOADING_STAGES.includes(day.stage)) return Infinity;
  return family === 'long_ride' ? grownMinutes(planning, day) : RANGES.dayMinutes.min;
});
const shorten = shortenTo(({ family }, day) => {
  if (day.isOneOff) return Infinity;
  return family === 'long_ride' ? SHORTEST_LONG_RIDE_MINUTES : RANGES.dayMinutes.min;
});
const shortenAny = shortenTo(() => RANGES.dayMinutes.min);
const cut = shortenTo(() => MINUTES.shortest);
/** Its efforts shrink to fit. */
const squeeze: Remedy = ({ recipe }) =>
  recipe.minutes > MINUTES.shortest && { to: MINUTES.shortest, rank: 0 };

const spin: Remedy = ({ family, recipe }, { index }) =>
  family === 'endurance' && { to: recoverySpin(recipe), rank: index };
const dropEasy: Remedy = (session, { minutes }) => isEasy(session) && { to: null, rank: -minutes };
/** A week with a key long ride loses one of many short rides before that ride stops growing. */
const dropSpare: Remedy = (session, day, planning) => {
  const week = weekOf(planning, day);
  const hasKeyRide = week.some((each) => each.slot?.isKey && each.session?.family === 'long_ride');
  const isSpare = !day.isOneOff && week.filter(({ workouts }) => workouts.length > 0).length > FEWEST_RIDES;
  return hasKeyRide && isSpare && LOADING_STAGES.includes(day.stage) && dropEasy(session, day, planning);
};
const drop: Remedy = ({ plannedTss }) => ({ to: null, rank: -plannedTss });

const lighten: Remedy = (session, { date }, { prescribed, limits, calibration }) => {
  if (!isIntervalFamily(session.family) || !isHard(session)) return false;
  const to = lightened(session.recipe, LIGHTER, { limits, factor: calibration.factor });
  const isLighter = to.family !== session.family || prescribed(to, date).difficulty < session.difficulty;
  return isLighter && { to, rank: cappedHardSec(session) };
};
const makeEasy: Remedy = ({ steps, recipe }, { index, slot }) =>
  workSec(steps) > 0 && { to: withoutEfforts(recipe), rank: index - (slot?.isKey ? 100 : 0) };
const makeHardEasy: Remedy = (session, ...rest) => isHard(session) && makeEasy(session, ...rest);
const makeWorkEasy: Remedy = (session, ...rest) => session.family !== 'test' && makeEasy(session, ...rest);
const shortenBigRide: Remedy = (session, ...rest) => !isHard(session) && shorten(session, ...rest);

export const LESS_TIME = [trim, spareKeyRide, dropSpare, shorten];
export const LESS_WORK = [lighten, makeWorkEasy];
export const LIGHT_WEEK = [trim, shorten, spin, dropEasy];
export const TAPER = [trim, shorten, cut, dropEasy, lighten, squeeze];
/** A group ride keeps a taper lively enough by itself. */
export const TAPER_WITH_GROUP = [...TAPER, drop];
const LESS_LOAD = [trim, shorten, shortenAny, spin, dropEasy, lighten, makeEasy, drop];

export const REMEDIES: Record<Rule, Remedy[]> = {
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
