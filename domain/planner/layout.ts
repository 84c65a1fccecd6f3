// Gives each free day a purpose. It reads only the rider's facts, never their figures, so riding doesn't reshuffle a week.
import { chunk, combinations, maxBy, minBy, range, sortBy, sumBy } from 'es-toolkit';

import { plusDays } from '../calendar';
import { isHardDay } from '../plan/intensity';
import type { Persona } from '../plan/personas';
import { FAMILY_ZONES, isLost, type WorkoutFamily } from '../plan/workout';
import { isIntervalFamily } from '../workouts/interval-families';
import { SHORTEST_LONG_RIDE_MINUTES } from '../workouts/refit';
import type { Day, Planning, Slot } from './days';
import { suitsLateEfforts } from './long-ride';
import { BASICS_DAYS, TAPER_DAYS } from './outline';

const MINUTES = { easyDay: 60, shortestHard: 25, roomyHard: 60, ampleHard: 120, shortestLong: 90 };
const KEY_WORKOUTS = 2;
const DAYS_FOR_A_THIRD_HARD_DAY = 5;

function easySlot({ days }: Planning, day: Day): Slot {
  const before = days[day.index - 1];
  const needsRest = before.timeOff === 'ill' || (before.event && before.event.priority !== 'C');
  const family = needsRest ? 'recovery' : 'endurance';
  const minutes = day.ceiling === 'easy' ? Math.min(day.freeMinutes, MINUTES.easyDay) : day.freeMinutes;
  return { family, purpose: family, minutes, isKey: false, mayBeHard: false };
}

/** A lost workout still holds its place in the week, until its make-up takes that over. */
export function isMeantHard({ fixed }: Planning, day: Day | undefined): boolean {
  if (!day) return false;
  if (day.hasEvent || day.slot?.mayBeHard) return true;
  if (day.fixed.length === 0) return false;
  const held = day.fixed.filter(({ id }) => fixed.every(({ makeUpFor }) => makeUpFor !== id));
  return (
    isHardDay(held) ||
    held.some(({ original, purpose, family }) => !original && [purpose, family].some(isOnMenu))
  );
}

function isOnMenu(purpose: WorkoutFamily | null): boolean {
  return purpose !== null && purpose !== 'openers' && isIntervalFamily(purpose);
}

export function hasHardNeighbour(planning: Planning, { index }: Day): boolean {
  return isMeantHard(planning, planning.days[index - 1]) || isMeantHard(planning, planning.days[index + 1]);
}

export function hardDaysLeft(planning: Planning, week: Day[]): number {
  return planning.limits.hardDaysPerWeek - week.filter((day) => isMeantHard(planning, day)).length;
}

/** A rider who is free every day rests on the shortest, and Monday wins a tie. */
function keepDayOff({ state }: Planning, week: Day[]): void {
  const shortest = (days: Day[]): Day | undefined =>
    minBy(days, ({ minutes, isOneOff }) => minutes + (isOneOff ? 1000 : 0));
  const isGroupDay = ({ index }: Day): boolean =>
    state.availability.some(({ weekday, isGroupRide }) => isGroupRide && weekday === (index + 1) % 7);
  const usual = week.filter((day) => !day.isOneOff && !day.hasEvent && !isGroupDay(day));
  const usualRest = week.every(({ minutes, hasEvent }) => minutes > 0 || hasEvent) && shortest(usual);
  if (usualRest) usualRest.freeMinutes = 0;

  const isBusy = ({ freeMinutes, hasEvent, fixed }: Day): boolean =>
    freeMinutes > 0 || hasEvent || fixed.some((workout) => !isLost(workout) || workout.status === 'missed');
  const rest = week.every(isBusy) && shortest(week.filter(({ freeMinutes }) => freeMinutes > 0));
  if (rest) rest.freeMinutes = 0;
}

/** What the week's past workouts, and those that the rider took over, were for. */
function usedPurposes({ fixed }: Planning, week: Day[]): (WorkoutFamily | null)[] {
  return fixed
    .map((workout) => workout.original ?? workout)
    .filter(({ date }) => date >= week[0].date && date <= week[6].date)
    .map(({ purpose }) => purpose);
}

function familyOf({ picks }: Persona, entry: string): WorkoutFamily {
  return entry in picks ? picks[entry as keyof typeof picks] : (entry as WorkoutFamily);
}

type MenuEntry = Pick<Slot, 'purpose' | 'isKey'>;

function menuOf(planning: Planning, { phase, turn }: Day): MenuEntry[] {
  const { goal, persona, state } = planning;
  const lists = phase === 'base' || phase === 'build' ? goal[phase] : (goal.peak ?? goal.build);
  return lists
    .slice(0, state.availability.length >= DAYS_FOR_A_THIRD_HARD_DAY ? undefined : KEY_WORKOUTS)
    .map((list, place) => ({
      purpose: familyOf(persona, list[turn % list.length]),
      isKey: place < KEY_WORKOUTS,
    }));
}

function menuLeft(planning: Planning, week: Day[], day: Day): MenuEntry[] {
  const menu = menuOf(planning, day);
  for (const used of usedPurposes(planning, week).filter(isOnMenu)) {
    // With no match this drops the last, and least important.
    menu.splice(
      menu.findIndex(({ purpose }) => purpose === used),
      1,
    );
  }
  return menu.slice(0, Math.max(0, hardDaysLeft(planning, week)));
}

function longDayOf(planning: Planning, week: Day[], open: Day[]): Day | undefined {
  if (usedPurposes(planning, week).includes('long_ride')) return undefined;
  const suits = ({ stage, ceiling }: Day): boolean =>
    stage !== 'recovery' && stage !== 'taper' && ceiling !== 'easy';
  const longest = maxBy(open.filter(suits).reverse(), ({ freeMinutes }) => freeMinutes);
  const least = planning.goal.lateEfforts === 'steady' ? SHORTEST_LONG_RIDE_MINUTES : MINUTES.shortestLong;
  // A longer group ride is the week's long ride already, and one that has had its day doesn't move to a shorter.
  const { plan, today } = planning.state;
  const pastMinutes = week
    .filter(
      (day) => day.date >= plan.start && day.date < today && suits(day) && !day.timeOff && !day.hasEvent,
    )
    .map(({ minutes }) => minutes);
  const groupMinutes = week
    .flatMap(({ fixed }) => fixed.filter(({ family }) => family === 'group_ride'))
    .map(({ recipe }) => recipe.minutes);
  const usualMinutes = planning.state.availability
    .filter(({ isGroupRide }) => !isGroupRide)
    .map(({ minutes }) => Math.min(minutes, MINUTES.shortestLong));
  return longest && longest.freeMinutes >= Math.max(least, ...pastMinutes, ...groupMinutes, ...usualMinutes)
    ? longest
    : undefined;
}

/** Whether a group ride or an event follows with only one day between. */
function isCloseBeforeOuting({ days }: Planning, { index }: Day): boolean {
  const later = days.at(index + 2);
  return !!later && (later.hasEvent || later.fixed.some(({ family }) => family === 'group_ride'));
}

/** As many as fit with a day between them, on roomy days, and away from the long ride. A taper has one. */
function hardDaysOf(planning: Planning, week: Day[], most: number, longDay: Day | undefined): Day[] {
  const { state, goal } = planning;
  const isWholeWeek = week.every(({ date, timeOff }) => date >= state.plan.start && !timeOff);
  const mayTakeLongDay = goal.lateEfforts !== 'steady' && (isWholeWeek || state.availability.length === 1);
  const longIndex =
    (longDay ?? week.find(({ fixed }) => fixed.some(({ purpose }) => purpose === 'long_ride')))?.index ?? NaN;
  // A hard Sunday would bar the Monday after it, and so hand itself on from week to week, always on tired legs.
  const prefersMonday =
    longIndex === week[5].index && state.availability.length < 7 && week[0].minutes >= MINUTES.roomyHard;
  const suitable = week.filter(
    (day) =>
      !(day === week[6] && prefersMonday) &&
      day.freeMinutes >= MINUTES.shortestHard &&
      day.ceiling === 'none' &&
      day.stage !== 'recovery' &&
      (day !== longDay || (mayTakeLongDay && !day.isOneOff)) &&
      !hasHardNeighbour(planning, day),
  );
  const daysAfterLong = ({ index }: Day): number => (index - longIndex + 7) % 7;
  const merit = (day: Day): number => {
    const penalty =
      ({ 0: 500, 1: 60, 6: 20 }[daysAfterLong(day)] ?? 0) + (isCloseBeforeOuting(planning, day) ? 15 : 0);
    const room =
      1.5 * Math.min(day.freeMinutes, MINUTES.roomyHard) + 0.2 * Math.min(day.freeMinutes, MINUTES.ampleHard);
    return 1000 + room - penalty - (day.index % 7) / 10;
  };
  // Sunday and Monday are neighbours too, since next week is likely to be the same.
  const areApart = (days: Day[]): boolean =>
    days.every(({ index }) => days.every((other) => (other.index - index + 7) % 7 !== 1));
  const hardAlready = week.filter((day) => isMeantHard(planning, day)).length;
  const leavesLongRide = (days: Day[]): boolean =>
    hardAlready + days.length <= KEY_WORKOUTS ||
    days.every((day) => daysAfterLong(day) > 1 || Number.isNaN(longIndex));
  const isInTaper = ({ stage, date }: Day): boolean => stage === 'taper' && date < state.plan.end;
  const suitsTaper = (days: Day[]): boolean =>
    !days.some(isInTaper) ||
    [...days, ...planning.days.slice(-21).filter((day) => isMeantHard(planning, day))].filter(isInTaper)
      .length === 1;
  const options = range(most + 1).flatMap((count) => combinations(suitable, count));
  return (
    maxBy(
      options.filter((days) => areApart(days) && leavesLongRide(days) && suitsTaper(days)),
      (days) => sumBy(days, merit),
    ) ?? []
  );
}

function layOutWeek(planning: Planning, week: Day[]): void {
  const { state, goal, persona } = planning;
  keepDayOff(planning, week);
  const open = week.filter(({ freeMinutes }) => freeMinutes > 0);
  if (open.length === 0) return;
  for (const day of open) day.slot = easySlot(planning, day);

  const longDay = longDayOf(planning, week, open);
  const menu = menuLeft(planning, week, open[0]);
  const hardDays = hardDaysOf(planning, week, menu.length, longDay);
  // Each zone keeps to its day from week to week, and the goal's own has the longest.
  const zones = goal.build.flat().map((entry) => FAMILY_ZONES[familyOf(persona, entry)]);
  const chosen = sortBy(menu.slice(0, hardDays.length), [
    ({ purpose }) => [...zones, FAMILY_ZONES[purpose]].indexOf(FAMILY_ZONES[purpose]),
  ]);
  for (const [place, day] of sortBy(hardDays, [
    ({ freeMinutes }) => -Math.min(freeMinutes, MINUTES.ampleHard),
  ]).entries()) {
    const isGentle = day.stage === 'basics' || day.stage === 'comeback';
    const { purpose } = day.stage === 'taper' ? menuOf(planning, day)[0] : chosen[place];
    const family = isGentle ? persona.picks.gentle : purpose;
    day.slot = { ...chosen[place], family, minutes: day.freeMinutes, mayBeHard: true };
  }

  if (!longDay || hardDays.includes(longDay)) return;
  longDay.slot = {
    family: 'long_ride',
    purpose: 'long_ride',
    minutes: longDay.freeMinutes,
    isKey: state.plan.goal.kind === 'event' || goal.lateEfforts === 'steady',
    mayBeHard:
      suitsLateEfforts(planning, longDay) &&
      hardDaysLeft(planning, week) > 0 &&
      !hasHardNeighbour(planning, longDay) &&
      !(longDay === week[6] && isMeantHard(planning, week[0])),
  };
}

/** The last ride before an A or B event wakes the legs. */
function placeOpeners({ days, state }: Planning): void {
  const from = plusDays(state.memory.firstDay, state.level === 'beginner' ? BASICS_DAYS : 0);
  for (const { event, index } of days) {
    if (!event || event.priority === 'C') continue;
    const last = days
      .slice(Math.max(0, index - (event.priority === 'A' ? TAPER_DAYS : 3)), index)
      .findLast(({ slot }) => slot);
    if (last?.slot?.family === 'endurance' && !last.isAroundEvent && last.date >= from)
      last.slot = { ...last.slot, family: 'openers', purpose: 'openers' };
  }
}

export function layOutWeeks(planning: Planning): void {
  for (const week of chunk(planning.days, 7)) layOutWeek(planning, week);
  placeOpeners(planning);
}
