// Gives each free day a purpose. It reads only the rider's facts, never their figures, so riding doesn't reshuffle a week.
import { chunk, combinations, maxBy, minBy, range, sortBy, sumBy } from 'es-toolkit';

import { mondayOf } from '../calendar';
import { isHardDay } from '../plan/intensity';
import type { Persona } from '../plan/personas';
import { loadBasisFor } from '../plan/targets';
import { FAMILY_ZONES, type TrainingZone, type WorkoutFamily } from '../plan/workout';
import { isIntervalFamily } from '../workouts/interval-families';
import { SHORTEST_LONG_RIDE_MINUTES } from '../workouts/refit';
import { type Day, hasGroupRide, type Planning, type Slot } from './days';
import { fillTaper, placeOpeners } from './last-rides';
import { suitsLateEfforts } from './long-ride';
import type { PlanWorkout } from './state';

const MINUTES = { easyDay: 60, shortestHard: 25, roomyHard: 60, ampleHard: 120, shortestLong: 90 };
/** Who gets the longer day, after the goal's own choice. */
const ZONES_BY_ROOM: TrainingZone[] = ['threshold', 'sweet_spot', 'anaerobic', 'vo2_max', 'sprint'];
/** Beyond this, an easy ride can be too big for a hard day to follow it. */
const BIG_RIDE_MINUTES = { power: 210, hr: 135 };
const KEY_WORKOUTS = 2;
/** How much a hard day is to be avoided, by the days since the long ride. */
const NEAR_LONG_RIDE = [500, 60, 0, 0, 0, 0, 20];
const DAYS_FOR_A_THIRD_HARD_DAY = 5;

function easySlot({ days }: Planning, day: Day): Slot {
  const before = days[day.index - 1];
  const needsRest = before.timeOff === 'ill' || (before.event && before.event.priority !== 'C');
  const family = needsRest ? 'recovery' : 'endurance';
  const minutes = day.ceiling === 'easy' ? Math.min(day.freeMinutes, MINUTES.easyDay) : day.freeMinutes;
  return { family, purpose: family, minutes, isKey: false, mayBeHard: false };
}

/** For an event or a fixed workout. A lost one still holds its place in the week, until its make-up takes that over. */
export function isFixedHard({ fixed }: Planning, day: Day | undefined): boolean {
  if (!day || day.hasEvent || day.fixed.length === 0) return !!day?.hasEvent;
  // Last week's make-up on an easy day took no place in this one before it was ridden, so it takes none afterwards.
  const isExtra = ({ date, movedFrom, original, purpose }: PlanWorkout): boolean =>
    !!movedFrom && movedFrom < mondayOf(date) && !original && !isOnMenu(purpose);
  const held = day.fixed.filter(
    (each) => !isExtra(each) && fixed.every(({ makeUpFor }) => makeUpFor !== each.id),
  );
  const holdsPlace = (each: PlanWorkout): boolean =>
    !each.original && [each.purpose, each.family].some(isOnMenu);
  return isHardDay(held) || held.some(holdsPlace);
}

export function isMeantHard(planning: Planning, day: Day | undefined): boolean {
  return day?.slot?.mayBeHard || isFixedHard(planning, day);
}

function isOnMenu(purpose: WorkoutFamily | null): boolean {
  return purpose !== null && purpose !== 'openers' && isIntervalFamily(purpose);
}

/** A weekly group ride from before the plan began is taken as ridden. */
function isTakenAsHard(planning: Planning, day: Day | undefined): boolean {
  return isMeantHard(planning, day) || (!!day?.usual?.isGroupRide && day.date < planning.state.plan.start);
}

function hasHardNeighbour(planning: Planning, { index }: Day): boolean {
  return [index - 1, index + 1].some((next) => isTakenAsHard(planning, planning.days[next]));
}

export function hardDaysLeft(planning: Planning, week: Day[]): number {
  return planning.limits.hardDaysPerWeek - week.filter((day) => isTakenAsHard(planning, day)).length;
}

/** A rider who is free every day rests on the shortest, and Monday wins a tie. */
function keepDayOff(week: Day[]): void {
  const shortest = (days: Day[]): Day | undefined =>
    minBy(days, ({ minutes, isOneOff }) => minutes + (isOneOff ? 1000 : 0));
  const usual = week.filter((day) => !day.isOneOff && !day.hasEvent && !day.usual?.isGroupRide);
  const usualRest = week.every(({ minutes, hasEvent }) => minutes > 0 || hasEvent) && shortest(usual);
  if (usualRest) usualRest.freeMinutes = usualRest.openMinutes = 0;

  const isTaken = ({ hasEvent, fixed }: Day): boolean =>
    hasEvent || fixed.some(({ status }) => status !== 'skipped');
  const spare = week.filter(
    (day) => day !== usualRest && (day.freeMinutes > 0 || (day.openMinutes > 0 && !isTaken(day))),
  );
  const rest = week.every((day) => isTaken(day) || spare.includes(day)) && shortest(spare);
  if (rest) rest.freeMinutes = rest.openMinutes = 0;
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
  const { goal, persona, state, weekMinutes, limits } = planning;
  const lists = phase === 'base' || phase === 'build' ? goal[phase] : (goal.peak ?? goal.build);
  const affordsThird =
    state.availability.length >= DAYS_FOR_A_THIRD_HARD_DAY &&
    persona.mostHardShare * weekMinutes >= limits.hardMinutesPerWeek;
  return lists.slice(0, affordsThird ? undefined : KEY_WORKOUTS).map((list, place) => ({
    purpose: familyOf(persona, list[turn % list.length]),
    isKey: place < KEY_WORKOUTS,
  }));
}

function menuLeft(planning: Planning, week: Day[], day: Day): MenuEntry[] {
  const menu = menuOf(planning, day);
  for (const used of usedPurposes(planning, week).filter(isOnMenu)) {
    // With no match this drops the last, and least important.
    const place = menu.findIndex(({ purpose }) => purpose === used);
    menu.splice(place, 1);
  }
  return menu.slice(0, Math.max(0, hardDaysLeft(planning, week)));
}

const leastLongMinutes = ({ goal }: Planning): number =>
  goal.lateEfforts === 'steady' ? SHORTEST_LONG_RIDE_MINUTES : MINUTES.shortestLong;

function longDayOf(planning: Planning, week: Day[], open: Day[]): Day | undefined {
  if (usedPurposes(planning, week).includes('long_ride')) return undefined;
  const suits = ({ stage, ceiling }: Day): boolean =>
    stage !== 'recovery' && stage !== 'taper' && ceiling !== 'easy';
  const longest = maxBy(open.filter(suits).reverse(), ({ freeMinutes }) => freeMinutes);
  // A longer group ride is the week's long ride already, and one that has had its day doesn't move to a shorter.
  const { today, availability } = planning.state;
  const rivals = week.flatMap((day) => [
    day.date <= today && suits(day) ? day.openMinutes : 0,
    ...day.fixed.map(({ family, recipe }) => (family === 'group_ride' ? recipe.minutes : 0)),
  ]);
  const usual = availability.map((day) =>
    day.isGroupRide ? 0 : Math.min(day.minutes, MINUTES.shortestLong),
  );
  const least = Math.max(leastLongMinutes(planning), ...rivals, ...usual);
  return longest && longest.freeMinutes >= least ? longest : undefined;
}

const roomOf = ({ freeMinutes, minutes }: Day): number => Math.min(freeMinutes || minutes, MINUTES.ampleHard);

/** As many as fit with a day between them and away from the long ride, the roomiest first. A taper has one. */
function bestHardDays(
  planning: Planning,
  suitable: Day[],
  longDay: Day | undefined,
  { most, hardAlready }: { most: number; hardAlready: number },
): Day[] {
  const daysAfterLong = ({ index }: Day): number => (longDay ? (index - longDay.index + 7) % 7 : Infinity);
  const merit = (day: Day): number => {
    const later = planning.days.at(day.index + 2);
    const isNearOuting = later && (later.hasEvent || hasGroupRide(later));
    const penalty = (NEAR_LONG_RIDE[daysAfterLong(day)] ?? 0) + (isNearOuting ? 15 : 0);
    const room = 1.5 * Math.min(roomOf(day), MINUTES.roomyHard) + 0.2 * roomOf(day);
    // In the week that a beginner's first fortnight ends, only the later days can hold real intervals or a test.
    const isPastBasics =
      day.stage !== 'basics' && planning.days[day.index - (day.index % 7)].stage === 'basics';
    return (isPastBasics ? 1100 : 1000) + room - penalty - (day.index % 7) / 10;
  };
  // Sunday and Monday are neighbours too, since next week is likely to be the same.
  const areApart = (days: Day[]): boolean =>
    days.every(({ index }) => days.every((other) => (other.index - index + 7) % 7 !== 1));
  const leavesLongRide = (days: Day[]): boolean =>
    hardAlready + days.length <= KEY_WORKOUTS || days.every((day) => daysAfterLong(day) > 1);
  const isInTaper = ({ stage, date }: Day): boolean => stage === 'taper' && date < planning.state.plan.end;
  const suitsTaper = (days: Day[]): boolean =>
    !days.some(isInTaper) ||
    [...days, ...planning.days.slice(-21).filter((day) => isMeantHard(planning, day))].filter(isInTaper)
      .length === 1;
  const roomiestFirst = suitable.toSorted((a, b) => roomOf(b) - roomOf(a));
  const options = range(most + 1)
    .flatMap((count) => combinations(roomiestFirst, count))
    .filter((days) => areApart(days) && leavesLongRide(days) && suitsTaper(days));
  const bestOf = (all: Day[][]): Day[] => maxBy(all, (days) => sumBy(days, merit)) ?? [];
  const keyDays = bestOf(options.filter(({ length }) => length <= KEY_WORKOUTS));
  if (most <= KEY_WORKOUTS) return keyDays;
  // A third never pushes a key workout onto a shorter day.
  const keepsRoom = (days: Day[]): boolean =>
    sumBy(days.slice(0, KEY_WORKOUTS), roomOf) >= sumBy(keyDays, roomOf);
  return bestOf(options.filter(keepsRoom));
}

const isLongDay = (day: Day): boolean =>
  [day.slot, ...day.fixed].some((each) => each?.purpose === 'long_ride');

/** Where the long ride matters most, it isn't cut short for the sake of intervals on the next day. */
function isRoomForHard({ state, goal, days }: Planning, day: Day, long: Day | undefined): boolean {
  const eve = long && (long.index + 1) % 7 === day.index % 7 ? long : days[day.index - 1];
  const isBig = eve.minutes > BIG_RIDE_MINUTES[loadBasisFor(state.thresholds)];
  const followsBigRide = goal.lateEfforts === 'steady' && isBig && (eve === long || isLongDay(eve));
  return day.minutes >= MINUTES.shortestHard && !followsBigRide;
}

/** A hard Sunday would bar the Monday after it, and so hand itself on from week to week. */
function needsMonday(planning: Planning, week: Day[]): boolean {
  const [monday] = week;
  // The shortest of seven days is the day off.
  if (monday.minutes === 0 || week.every(({ minutes }) => minutes >= monday.minutes)) return false;
  const roomy = week.filter((day) => !day.usual?.isGroupRide && day.minutes >= leastLongMinutes(planning));
  const long = maxBy(roomy.reverse(), ({ minutes }) => minutes);
  const usual = week.filter((day) => isRoomForHard(planning, day, long));
  const most = Math.min(planning.limits.hardDaysPerWeek, menuOf(planning, week[6]).length);
  return bestHardDays(planning, usual, long, { most, hardAlready: 0 }).includes(monday);
}

function hardDaysOf(planning: Planning, week: Day[], most: number, longDay: Day | undefined): Day[] {
  const { state, goal } = planning;
  const isWholeWeek = week.every(({ date, timeOff }) => date >= state.plan.start && !timeOff);
  const mayTakeLongDay = goal.lateEfforts !== 'steady' && (isWholeWeek || state.availability.length === 1);
  const long = longDay ?? week.find(isLongDay);
  // A day that safety left empty keeps its place once it has passed, or its intervals would land on another.
  const suitable = week.filter(
    (day) =>
      (day.fixed.length > 0 ? day.freeMinutes : day.openMinutes) >= MINUTES.shortestHard &&
      day.ceiling === 'none' &&
      day.stage !== 'recovery' &&
      (day !== longDay || (mayTakeLongDay && !day.isOneOff)) &&
      isRoomForHard(planning, day, long) &&
      !hasHardNeighbour(planning, day) &&
      !(day === week[6] && needsMonday(planning, week)),
  );
  const hardAlready = week.filter((day) => isMeantHard(planning, day)).length;
  return bestHardDays(planning, suitable, long, { most, hardAlready });
}

function layOutWeek(planning: Planning, week: Day[]): void {
  const { goal, persona } = planning;
  keepDayOff(week);
  const open = week.filter(({ freeMinutes }) => freeMinutes > 0);
  if (open.length === 0) return;
  for (const day of open) day.slot = easySlot(planning, day);

  const longDay = longDayOf(planning, week, open);
  const menu = menuLeft(planning, week, open[0]);
  const hardDays = hardDaysOf(planning, week, menu.length, longDay);
  // Each zone keeps to its day through the plan, so that it never has to shrink into a shorter one.
  const zones = [goal.roomiest, ...ZONES_BY_ROOM];
  const rank = ({ purpose, isKey }: MenuEntry): number => (isKey ? zones.indexOf(FAMILY_ZONES[purpose]) : 99);
  const chosen = sortBy(menu.slice(0, hardDays.length), [rank]);
  for (const [place, day] of hardDays.entries()) {
    const isGentle = day.stage === 'basics' || day.stage === 'comeback';
    const { purpose, isKey } = chosen[place];
    const meant = day.stage === 'taper' ? menuOf(planning, day)[0].purpose : purpose;
    const family = isGentle ? persona.picks.gentle : meant;
    day.slot &&= { family, purpose, minutes: day.freeMinutes, isKey, mayBeHard: true };
  }

  if (!longDay || hardDays.includes(longDay)) return;
  longDay.slot = {
    family: 'long_ride',
    purpose: 'long_ride',
    minutes: longDay.freeMinutes,
    isKey: !!goal.lateEfforts,
    mayBeHard:
      suitsLateEfforts(planning, longDay) &&
      hardDaysLeft(planning, week) > 0 &&
      !hasHardNeighbour(planning, longDay) &&
      !(longDay === week[6] && (isMeantHard(planning, week[0]) || needsMonday(planning, week))),
  };
}

export function layOutWeeks(planning: Planning): void {
  for (const week of chunk(planning.days, 7)) layOutWeek(planning, week);
  placeOpeners(planning);
  fillTaper(planning);
}
