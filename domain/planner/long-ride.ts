// What a long ride holds besides its hours: efforts on tired legs, and practice at eating.
import { clamp, median, sumBy } from 'es-toolkit';

import { daysBetween } from '../calendar';
import { neededRideSec } from '../events/readiness';
import { workSec } from '../plan/intensity';
import type { Recipe } from '../plan/workout';
import { FOOD_FROM_MINUTES, LATE_EFFORTS } from '../workouts/build';
import { LATE_SHARE } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, weekOf } from './days';

/** Just under what makes a hard day. */
export const LIGHT_DAY_MINUTES = { steady: 14, attacks: 6 };
const ATTACK_PCT = 125;
const EFFORT_MINUTES = { attack: 1.5, usual: 15, longest: 30 };
const CARBS_G = { step: 10, first: 40, mostUnpractised: 60 };

/** The long ride that the goal needs, in minutes. */
function neededMinutes({ goal, goalEvent, limits }: Planning): number {
  if (goal.lateEfforts !== 'steady') return FOOD_FROM_MINUTES;
  return goalEvent?.movingSec
    ? roundMinutes(neededRideSec(goalEvent.movingSec) / 60, Math.ceil)
    : limits.doses.endurance[0];
}

/** What a long ride keeps until the week's other rides are short: what the goal needs, or the last one's length. */
export function keptMinutes(planning: Planning, { index }: Day): number {
  const isLong = ({ family }: Pick<Recipe, 'family'>): boolean => family === 'long_ride';
  const last = planning.days
    .slice(Math.max(0, index - 15), index)
    .findLast(({ workouts }) => workouts.some(isLong))
    ?.workouts.find(isLong);
  return Math.max(neededMinutes(planning), (last?.plannedSec ?? 0) / 60);
}

export function suitsLateEfforts(
  { goal: { lateEfforts } }: Planning,
  { stage, ceiling, phase }: Day,
): boolean {
  const isDue = lateEfforts === 'steady' || (lateEfforts === 'attacks' && phase !== 'base');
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
  if (!kind || !suitsLateEfforts(planning, day)) return {};

  const climbs = kind === 'steady' ? (goalEvent?.climbsSec ?? []) : [];
  const usualMinutes = climbs.length > 0 ? median(climbs) / 60 : EFFORT_MINUTES.usual;
  const intervalMinutes =
    sumBy(weekOf(planning, day), ({ session }) => (session ? workSec(session.steps) : 0)) / 60;
  // Tempo suits a light day or a long climb, but never outweighs the week's intervals.
  const isTempo =
    (!day.slot?.mayBeHard || usualMinutes > EFFORT_MINUTES.longest) &&
    intervalMinutes > LIGHT_DAY_MINUTES.steady;
  const pct = kind === 'attacks' ? ATTACK_PCT : persona.lateEffortPct[isTempo ? 'light' : 'hard'];

  const [first, most] =
    limits.doses[kind === 'attacks' ? 'anaerobic' : pct >= 95 ? 'threshold' : 'sweet_spot'];
  const progress =
    daysBetween(state.plan.goalStart, day.date) / daysBetween(state.plan.goalStart, state.plan.end);
  const workMinutes = Math.min(
    0.6 * first + progress * (most - 0.6 * first),
    0.75 * LATE_SHARE * minutes,
    pct < 88 ? 0.65 * intervalMinutes : day.slot?.mayBeHard ? Infinity : LIGHT_DAY_MINUTES[kind],
    pct >= 95 ? hardSec / 60 : Infinity,
  );
  if (workMinutes < 3) return {};

  const wanted = kind === 'attacks' ? EFFORT_MINUTES.attack : Math.min(usualMinutes, EFFORT_MINUTES.longest);
  // Going round three counts keeps one week's long ride from being the last one again.
  const repeats = clamp(Math.round(workMinutes / wanted), 1, kind === 'attacks' ? 6 : 4) + (day.turn % 3);
  const eachMinutes = workMinutes / repeats;
  const unitSec = kind === 'attacks' || eachMinutes < 3 ? 15 : eachMinutes >= 20 ? 300 : 60;
  const effortSec = unitSec * Math.floor((60 * workMinutes) / repeats / unitSec);
  const restSec = clamp(60 * Math.floor((LATE_SHARE * minutes - workMinutes) / repeats), 60, 300);
  return {
    set: { repeats, effortSec, restSec, pct },
    variant: LATE_EFFORTS[climbs.length > 0 ? 'climbs' : kind],
  };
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
  const first = clamp(
    goalEvent.carbsPerHour - CARBS_G.step * (ridesLeft - 2),
    CARBS_G.first,
    CARBS_G.mostUnpractised,
  );
  return { carbsG: Math.min(goalEvent.carbsPerHour, first) };
}
