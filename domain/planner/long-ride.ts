// What a long ride holds besides its hours: efforts on tired legs, and practice at eating.
import { clamp, median, sumBy } from 'es-toolkit';

import { daysBetween } from '../calendar';
import { neededRideSec } from '../events/readiness';
import { workSec } from '../plan/intensity';
import type { Recipe } from '../plan/workout';
import { FOOD_FROM_MINUTES, LATE_EFFORTS } from '../workouts/build';
import { isIntervalFamily } from '../workouts/interval-families';
import { LATE_SHARE, SHORTEST_LONG_RIDE_MINUTES } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, weekOf } from './days';

/** Just under what makes a hard day. */
const LIGHT_DAY_MINUTES = { steady: 14, attacks: 6 };
/** In a week with no intervals, attacks are longer and steadier, since they are its only work at threshold. */
const ATTACKS = { short: { pct: 125, minutes: 1.5 }, long: { pct: 105, minutes: 3 } };
const EFFORT_MINUTES = { usual: 15, longest: 30 };
/** Late tempo lasts at most this share of the week's intervals. */
const TEMPO_SHARE = 0.65;
/** A long ride grows by at least this many minutes. */
export const LONG_RIDE_STEP = 15;
/** With an event this near, even a beginner's first long rides end with a little tempo. */
const FIRST_TASTE = { fromDaysOut: 56, set: { repeats: 1, effortSec: 180, restSec: 60, pct: 80 } };
const CARBS_G = { step: 10, first: 40, mostUnpractised: 60 };

/** The long ride that the goal needs, in minutes. */
export function neededMinutes({ goal, goalEvent, limits }: Planning): number {
  if (goal.lateEfforts !== 'steady') return FOOD_FROM_MINUTES;
  return goalEvent?.movingSec
    ? roundMinutes(neededRideSec(goalEvent.movingSec) / 60, Math.ceil)
    : limits.doses.endurance[0];
}

/** The last long ride's length, and a step more where it is a key workout. */
export function grownMinutes(planning: Planning, { index, slot }: Day): number {
  const isLong = ({ family }: Pick<Recipe, 'family'>): boolean => family === 'long_ride';
  const lately = planning.days.slice(Math.max(0, index - 15), index);
  const last = lately.findLast(({ workouts }) => workouts.some(isLong))?.workouts.find(isLong);
  const step = slot?.isKey ? LONG_RIDE_STEP : 0;
  return Math.max(SHORTEST_LONG_RIDE_MINUTES, (last?.plannedSec ?? 0) / 60 + step);
}

export function suitsLateEfforts({ goal }: Planning, { stage, ceiling, phase }: Day): boolean {
  const isDue = goal.lateEfforts === 'steady' || (goal.lateEfforts === 'attacks' && phase !== 'base');
  return isDue && ceiling === 'none' && (stage === 'loading' || stage === 'easing');
}

/** They grow through the plan, and take the length of the course's climbs. `hardSec` is what the week has left at 95% or more. */
export function chooseLateEfforts(
  planning: Planning,
  day: Day,
  minutes: number,
  hardSec: number,
): Pick<Recipe, 'set' | 'variant'> {
  const { goal, goalEvent, persona, limits, state } = planning;
  const kind = goal.lateEfforts;
  const isEventNear = !!goalEvent && daysBetween(day.date, goalEvent.date) <= FIRST_TASTE.fromDaysOut;
  if (kind === 'steady' && day.stage === 'basics' && day.ceiling === 'none' && isEventNear)
    return { set: FIRST_TASTE.set, variant: LATE_EFFORTS.steady };
  if (!kind || !suitsLateEfforts(planning, day)) return {};

  const climbs = kind === 'steady' ? (goalEvent?.climbsSec ?? []) : [];
  const usualMinutes = climbs.length > 0 ? median(climbs) / 60 : EFFORT_MINUTES.usual;
  const week = weekOf(planning, day);
  const intervalMinutes = sumBy(week, ({ session }) => (session ? workSec(session.steps) : 0)) / 60;
  const planned = week.flatMap(({ slot, fixed }) => (slot ? [slot, ...fixed] : fixed));
  const attack = ATTACKS[planned.some(({ family }) => isIntervalFamily(family)) ? 'short' : 'long'];
  // Tempo suits a light day or a long climb, but never outweighs the week's intervals.
  const isTempo =
    (!day.slot?.mayBeHard || usualMinutes > EFFORT_MINUTES.longest) &&
    TEMPO_SHARE * intervalMinutes > LIGHT_DAY_MINUTES.steady;
  const pct = kind === 'attacks' ? attack.pct : persona.lateEffortPct[isTempo ? 'light' : 'hard'];

  const [first, most] = limits.doses[pct > 120 ? 'anaerobic' : pct >= 95 ? 'threshold' : 'sweet_spot'];
  const progress =
    daysBetween(state.plan.goalStart, day.date) / daysBetween(state.plan.goalStart, state.plan.end);
  const workMinutes = Math.min(
    0.6 * first + progress * (most - 0.6 * first),
    0.5 * LATE_SHARE * minutes,
    pct < 88 ? TEMPO_SHARE * intervalMinutes : day.slot?.mayBeHard ? Infinity : LIGHT_DAY_MINUTES[kind],
    pct >= 95 ? hardSec / 60 : Infinity,
  );
  if (workMinutes < 3) return {};

  const wanted = kind === 'attacks' ? attack.minutes : Math.min(usualMinutes, EFFORT_MINUTES.longest);
  // Going round three counts keeps one week's long ride from being the last one again.
  const repeats = clamp(Math.round(workMinutes / wanted), 1, kind === 'attacks' ? 6 : 4) + (day.turn % 3);
  const eachMinutes = workMinutes / repeats;
  const unitSec = kind === 'attacks' || eachMinutes < 3 ? 15 : eachMinutes >= 20 ? 300 : 60;
  const effortSec = unitSec * Math.floor((60 * workMinutes) / repeats / unitSec);
  const restSec = clamp(60 * Math.floor((LATE_SHARE * minutes - workMinutes) / repeats), 60, 300);
  const variant = LATE_EFFORTS[climbs.length > 0 ? 'climbs' : kind];
  return { set: { repeats, effortSec, restSec, pct }, variant };
}

/** Long rides build to the event's figure a step at a time from `lastG`, starting high enough to rehearse it twice. */
export function practisedFuel(
  { goalEvent, days }: Planning,
  day: Day,
  minutes: number,
  lastG: number,
): Pick<Recipe, 'carbsG'> {
  if (!goalEvent || goalEvent.carbsPerHour < CARBS_G.first || minutes < FOOD_FROM_MINUTES) return {};
  if (lastG > 0) return { carbsG: Math.min(goalEvent.carbsPerHour, lastG + CARBS_G.step) };
  const ridesLeft = days.slice(day.index).filter(({ slot }) => slot?.family === 'long_ride').length;
  const inTime = goalEvent.carbsPerHour - CARBS_G.step * (ridesLeft - 2);
  return { carbsG: Math.min(goalEvent.carbsPerHour, clamp(inTime, CARBS_G.first, CARBS_G.mostUnpractised)) };
}
