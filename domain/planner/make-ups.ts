// A missed or skipped key workout moves to the first day within a week that can safely take it.
import { sortBy, sumBy, uniq } from 'es-toolkit';

import { daysBetween, plusDays } from '../calendar';
import { inForce, type OriginalWorkout } from '../plan/changes';
import { isHardDay } from '../plan/intensity';
import { findViolations, illnessBefore, type Rule } from '../plan/safety';
import { FAMILY_ZONES, type Recipe } from '../plan/workout';
import { isIntervalFamily } from '../workouts/interval-families';
import { leastMinutes, resized } from '../workouts/refit';
import { roundMinutes } from '../workouts/steps';
import { unridden } from './choices';
import { type Day, type Planning, project, setSession } from './days';
import { type Draft, isFor } from './draft';
import { makeSafe, spanOf } from './ease';
import { type DraftDay, rideOf } from './state';

export const MAKE_UP_DAYS = 7;
/** A long ride is only made up where this much of it fits. */
const LEAST_LONG_SHARE = 0.7;

/** The key workouts that call for a make-up, whether or not they have one. */
export function owedWorkouts({ state, days }: Planning): OriginalWorkout[] {
  if (state.today > state.plan.end) return [];
  const restartedOn = inForce(state.changes, 'restart').at(-1)?.cause.from ?? '';
  return days.flatMap((day) =>
    day.fixed.flatMap((workout) => {
      const lost = unridden(workout);
      if (!lost || lost.makeUpFor || day.timeOff || day.date < restartedOn) return [];
      // What the day's other workouts asked for can't also stand in for this one.
      const othersTss = sumBy(day.fixed, (other) => (rideOf(state, other) ? other.plannedTss : 0));
      const spareTss = (state.ridden.get(day.date)?.tss ?? 0) - othersTss;
      const wasMatched = spareTss >= workout.plannedTss && workout === lost;
      const isDeclined = state.changes.some(
        ({ cause, isUndone }) => isUndone && cause.kind === 'missed' && cause.workoutId === lost.id,
      );
      return wasMatched || isDeclined ? [] : lost;
    }),
  );
}

function canTake({ days }: Planning, day: Day, lost: OriginalWorkout, seenOn?: string): boolean {
  const { slot, session, index, date } = day;
  const { family, minutes } = lost.recipe;
  const gap = daysBetween(lost.date, day.date);
  if (!slot || day.makesUp || gap < 1 || gap > MAKE_UP_DAYS || isHardDay(day.fixed)) return false;
  if (day.ceiling !== 'none' || day.stage === 'taper' || day.stage === 'comeback') return false;
  // Nothing is made up after an illness.
  if (illnessBefore(days, index) || illnessBefore(days, index - gap)) return false;

  const isNextWeek = gap > index % 7;
  const isSameKind = FAMILY_ZONES[slot.family] === FAMILY_ZONES[family] && slot.family !== 'test';
  // A long ride's day may have stood empty when the make-up took it.
  const isEasy =
    !session || ((!slot.isKey || date === seenOn) && session.zone === 'endurance' && !slot.mayBeHard);
  const fits =
    slot.minutes >= (family === 'long_ride' ? LEAST_LONG_SHARE * minutes : leastMinutes(lost.recipe));
  return fits && (isEasy || (isNextWeek && (isSameKind || (family === 'test' && slot.mayBeHard))));
}

/** Longest first. Intervals that take a longer ride's place keep its time, as easy riding. */
function versionsFor({ session, freeMinutes }: Day, recipe: Recipe, isSeen: boolean): Recipe[] {
  const own = Math.min(recipe.minutes, freeMinutes);
  const replaced = !isSeen && isIntervalFamily(recipe.family) ? (session?.recipe.minutes ?? 0) : 0;
  const least = roundMinutes(Math.max(leastMinutes(recipe), LEAST_LONG_SHARE * own), Math.ceil);
  return uniq([Math.max(own, replaced), own, Math.min(own, least)]).map((minutes) =>
    minutes === recipe.minutes ? recipe : resized(recipe, minutes),
  );
}

/** Easy rides may give way to it, but no other key workout. */
function tryOn(planning: Planning, window: Day[], day: Day, versions: Recipe[]): boolean {
  const before = window.map(({ session, easedFor }) => ({ session, easedFor: [...easedFor] }));
  const easy = window.filter((each) => each !== day && !each.isLocked && !each.makesUp && !each.slot?.isKey);
  for (const recipe of versions) {
    setSession(planning, day, recipe);
    makeSafe(planning, window, easy);
    const violations = findViolations(planning.days, spanOf(window), planning.limits);
    // Form that is too low has to be mended first, since what is left of the breach may reach back to this day.
    const last = (rule: Rule): Day => (rule === 'form' && window.findLast(({ session }) => session)) || day;
    if (!violations.some(({ rule, from, to }) => from <= last(rule).date && day.date <= to)) return true;
    for (const [place, other] of window.entries()) {
      setSession(planning, other, before[place].session?.recipe ?? null);
      other.easedFor = [...before[place].easedFor];
    }
  }
  project(planning.days, spanOf(window));
  return false;
}

function isPlaced({ fixed, days }: Planning, lost: OriginalWorkout): boolean {
  return fixed.some(({ makeUpFor }) => makeUpFor === lost.id) || days.some(({ makesUp }) => makesUp === lost);
}

/** For the draft to remember. */
export function unplacedMakeUps(planning: Planning, owed: OriginalWorkout[]): DraftDay[] {
  return owed
    .filter(
      (lost) => daysBetween(lost.date, planning.state.today) <= MAKE_UP_DAYS && !isPlaced(planning, lost),
    )
    .map(({ id, date }) => ({ date: plusDays(date, MAKE_UP_DAYS), slot: id, recipe: null }));
}

export function placeMakeUps(planning: Planning, window: Day[], owed: OriginalWorkout[], draft: Draft): void {
  if (owed.length === 0) return;
  const { state } = planning;
  // One that the rider has seen has first pick and never comes sooner, and once its day has begun it stays.
  const seenOf = ({ id }: OriginalWorkout): DraftDay | undefined =>
    [...draft.locked, ...draft.days].find(({ slot, date }) => slot === id && date >= state.today);
  const recent = owed.filter(({ date }) => daysBetween(date, window[0].date) <= MAKE_UP_DAYS);
  // One that lightens its day goes first, or another would shorten rides for a load that is about to go.
  const addedTss = (lost: OriginalWorkout): number => {
    const { recipe, date = '' } = seenOf(lost) ?? {};
    const replaced = window.find((day) => day.date === date)?.session?.plannedTss ?? 0;
    return recipe ? planning.prescribed(recipe, date).plannedTss - replaced : Infinity;
  };
  for (const lost of sortBy(recent, [addedTss])) {
    if (isPlaced(planning, lost)) continue;

    // Where the rider has seen that no day would do, only a day that has changed since can take it.
    const isRefused = seenOf(lost)?.recipe === null;
    const seen = isRefused ? undefined : seenOf(lost);
    const recipe = seen?.recipe ?? lost.recipe;
    const hasBegun = !!seen && draft.locked.includes(seen);
    // A long ride gives up its day only if no other in the week will do.
    const isLong = ({ slot, date }: Day): boolean => slot?.family === 'long_ride' && date !== seen?.date;
    const day = sortBy(window, [isLong]).find((each) => {
      if (each.date < (seen?.date ?? '') || !canTake(planning, each, lost, seen?.date)) return false;
      if (isRefused && draft.seen.some((entry) => isFor(entry, each))) return false;
      if (!hasBegun || each.date !== state.today)
        return !each.isLocked && tryOn(planning, window, each, versionsFor(each, recipe, !!seen));
      setSession(planning, each, recipe);
      return true;
    });
    if (day) day.makesUp = lost;
  }
}
