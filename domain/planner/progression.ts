// Fills a slot with the workout that the rider is ready for, taking each one before it as completed.
import { clamp, mapValues } from 'es-toolkit';

import type { Ability } from '../ability/ability';
import { USUAL_STEP, usualStep } from '../ability/outcome';
import { daysBetween } from '../calendar';
import { firstDifficulty } from '../plan/level-limits';
import { FAMILY_ZONES, type Recipe, type TrainingZone } from '../plan/workout';
import { EASY_VARIANTS, TEST_WITH_SPRINTS } from '../workouts/build';
import { chooseSet, type IntervalRequest, mostDifficulty } from '../workouts/choose-set';
import { isIntervalFamily } from '../workouts/interval-families';
import type { NotedWorkout } from '../workouts/notes';
import { recoverySpin } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { type Day, type Planning, type Slot, type Stage, weekOf } from './days';
import { hardSecLeft } from './hard-time';
import { chooseLateEfforts, LONG_RIDE_STEP, practisedFuel } from './long-ride';
import { BASICS_DAYS } from './outline';

export interface Progression {
  /** The difficulty of the next workout in each zone. */
  next: Record<TrainingZone, number>;
  /** The hardest workout in each zone that the plan holds before this day. */
  hardest: Record<TrainingZone, number>;
  /** The longest ride that the rider is ready for. */
  reachMinutes: number;
  /** What the last long ride practised, in grams an hour. */
  carbsG: number;
  /** The interval workouts of the last weeks. */
  recent: { index: number; recipe: Recipe }[];
  ability: Ability;
}

/** Of the rider's next difficulty. */
const STAGE_SHARES: Record<Stage, number> = {
  loading: 1,
  basics: 0.15,
  comeback: 0.4,
  recovery: 1,
  easing: 0.75,
  taper: 0.4,
};
const MINUTES = { test: 75, anyEasyRide: 120 };
/** Of the long ride, for the week's other rides. */
const SHORTER_RIDE_SHARE = 0.75;
const RECENT_DAYS = 28;
/** Of the hardest set that fits: for each week that the plan has left, and at the least. A tiny set can spare nothing. */
const PACE = { perWeek: 0.96, least: 0.65, fromSec: 420 };
/** A beginner's first fortnight holds nothing above tempo. */
const FIRST_OPENERS_PCT = 85;
/** The longest rides belong to the last ten weeks. */
const LONGEST_RIDES = { fromDaysOut: 70, extraMinutes: 60 };

export function startingProgression(planning: Planning, ability: Ability): Progression {
  const [{ state, limits, days, todayIndex }, { zones }] = [planning, ability];
  const next = mapValues(limits.doses, (_, zone) => zones[zone]?.next ?? firstDifficulty(state.level, zone));
  const hourTss = planning.prescribed({ family: 'endurance', minutes: 180 }, state.plan.end).plannedTss / 3;
  const past = days
    .slice(0, todayIndex + 1)
    .flatMap(({ index, fixed }) =>
      fixed.filter(({ status }) => status === 'done').map(({ recipe }) => ({ index, recipe })),
    );
  return {
    next,
    hardest: mapValues(next, () => 0),
    reachMinutes: Math.max(limits.doses.endurance[0], (60 * (zones.endurance?.next ?? 0)) / hourTss),
    carbsG: past.findLast(({ recipe }) => recipe.carbsG)?.recipe.carbsG ?? 0,
    recent: past.filter(({ recipe }) => recipe.set),
    ability,
  };
}

export function copyOf(progression: Progression): Progression {
  return { ...progression, next: { ...progression.next }, hardest: { ...progression.hardest } };
}

/** Mirrors what the rider model will make of the day's workouts once they have been ridden as planned. */
export function advance(progression: Progression, { index, date, fixed, session }: Day): void {
  const { next, hardest, ability } = progression;
  const workouts: NotedWorkout[] = fixed.filter(({ status }) => status === 'planned');
  if (session) workouts.push(session);
  for (const { zone, difficulty, family, recipe } of workouts) {
    if (family === 'test' || family === 'group_ride') continue;
    next[zone] = Math.max(next[zone], difficulty * usualStep(date, ability.zones[zone]?.allOutOn));
    hardest[zone] = Math.max(hardest[zone], difficulty);
    const grown = Math.max(recipe.minutes * USUAL_STEP, recipe.minutes + LONG_RIDE_STEP);
    progression.reachMinutes = Math.max(progression.reachMinutes, grown);
    progression.carbsG = recipe.carbsG ?? progression.carbsG;
    if (recipe.set) progression.recent = [...recentOn(progression, index), { index, recipe }];
  }
}

function recentOn({ recent }: Progression, index: number): Progression['recent'] {
  return recent.filter((each) => index - each.index < RECENT_DAYS);
}

export function shareOf({ state }: Planning, { stage, phase, date }: Day): number {
  if (stage === 'easing' && phase !== 'taper') return 1;
  const growth = stage === 'basics' ? 1 + daysBetween(state.memory.firstDay, date) / BASICS_DAYS : 1;
  return STAGE_SHARES[stage] * growth;
}

/** The difficulty that a day calls for, if it is for intervals. */
export function askedOf(planning: Planning, day: Day, { next }: Progression): number | undefined {
  const { family, minutes = 0 } = day.slot ?? {};
  if (!family || family === 'openers' || !isIntervalFamily(family)) return undefined;
  const [full, share] = [next[FAMILY_ZONES[family]], shareOf(planning, day)];
  // A rider may be ready for more than their day or level allows, and a light day must still be lighter than that.
  return share === 1
    ? full
    : share * Math.min(full, mostDifficulty({ family, minutes, limits: planning.limits }));
}

function minutesOf(planning: Planning, day: Day, { reachMinutes }: Progression): number {
  const { slot } = day;
  if (!slot || day.isOneOff) return slot?.minutes ?? 0;
  const { fromDaysOut, extraMinutes } = LONGEST_RIDES;
  const daysOut = daysBetween(day.date, planning.state.plan.end);
  const longestMinutes = planning.limits.doses.endurance[1] - (daysOut > fromDaysOut ? extraMinutes : 0);
  const reach = Math.min(reachMinutes, longestMinutes);
  const week = weekOf(planning, day);
  const longest =
    week.find((other) => other.slot?.purpose === 'long_ride') ??
    week.findLast(({ minutes }) => week.every((other) => other.minutes <= minutes));
  const most =
    day === longest ? reach : Math.min(reach, Math.max(MINUTES.anyEasyRide, SHORTER_RIDE_SHARE * reach));
  return Math.min(slot.minutes, roundMinutes(most));
}

/**
 * A persona's share of a small week, or the few anaerobic minutes allowed, would be used up at once and leave months
 * of the same workout. So the hardest set that they hold is kept for the plan's end, and built up to.
 */
function paced({ persona, state }: Planning, { date }: Day, request: IntervalRequest): IntervalRequest {
  const most = mostDifficulty(request);
  const isShared = persona.mostHardShare < 1 && most < mostDifficulty({ ...request, hardSec: Infinity });
  if (request.family !== 'anaerobic' && !(isShared && Number(request.hardSec) >= PACE.fromSec))
    return request;
  const share = clamp(PACE.perWeek ** (daysBetween(date, state.plan.end) / 7 - 1), PACE.least, 1);
  return { ...request, difficulty: Math.min(request.difficulty, share * most) };
}

/** As long as the day and the rider allow. The week is fitted to their fitness afterwards. */
export function freshRecipe(planning: Planning, day: Day, slot: Slot, progression: Progression): Recipe {
  const { family } = slot;
  const minutes = minutesOf(planning, day, progression);
  const hardSec = (): number => hardSecLeft(planning, day, (each) => minutesOf(planning, each, progression));
  const dayNumber = daysBetween(planning.state.memory.firstDay, day.date);
  if (family === 'recovery') return recoverySpin({ minutes });
  if (isIntervalFamily(family)) {
    const isFull = shareOf(planning, day) === 1 && family !== 'openers';
    const request = {
      family,
      minutes,
      difficulty: day.asked ?? (minutes > 30 ? 3 : 2),
      hardestSoFar: isFull ? progression.hardest[FAMILY_ZONES[family]] : 0,
      factor: planning.calibration.factor,
      limits: planning.limits,
      hardSec: family === 'openers' || family === 'tempo' || family === 'sweet_spot' ? Infinity : hardSec(),
      bestPct: progression.ability.bestPct,
      recent: recentOn(progression, day.index).map(({ recipe }) => recipe),
    };
    const chosen = chooseSet(isFull ? paced(planning, day, request) : request);
    if (!chosen?.set) return { family: 'endurance', minutes };
    const isTempoOnly =
      family === 'openers' && planning.state.level === 'beginner' && dayNumber < BASICS_DAYS;
    return isTempoOnly ? { ...chosen, set: { ...chosen.set, pct: FIRST_OPENERS_PCT } } : chosen;
  }
  if (family === 'test') {
    const { goal } = planning.state.plan;
    const variant = goal.kind === 'focus' && goal.focus === 'sprint' ? TEST_WITH_SPRINTS : 0;
    return { family, minutes: Math.min(minutes, MINUTES.test), variant };
  }
  const variant = Math.abs(family === 'long_ride' ? day.turn : dayNumber) % EASY_VARIANTS;
  if (family !== 'long_ride') return { family, minutes, variant };
  const fuel = practisedFuel(planning, day, minutes, progression.carbsG);
  return { family, minutes, variant, ...chooseLateEfforts(planning, day, minutes, hardSec()), ...fuel };
}
