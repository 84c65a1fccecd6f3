// What each weekday is for. It stays the same all season, so that the rider can build a life around it.
import { sortBy } from 'es-toolkit';

import { sumOf } from '@/domain/numbers';
import type { DayAvailability } from '@/domain/rider';

import type { PlanBrief } from '../coach';
import { LEVEL_LIMITS } from '../level-limits';
import { LONG_RIDE_MINUTES } from '../sessions/steady-rides';
import { buildsToDistance } from './aim';
import { polarizedFloor } from './polarized';
import { minutesOf } from './totals';

export interface RoutineDay extends DayAvailability {
  role: 'intervals' | 'group' | 'easy';
  isLongDay: boolean;
}

/** Beyond this, more time adds nothing to a session of intervals. */
const AMPLE_MINUTES = 75;
/** A day this long can hold a ride that rules out a hard day after it. */
export const BIG_DAY_MINUTES = 135;

const SHORT_WEEK_MINUTES = 4 * 60;
const FRIDAY = 5;
/** The shares of a day that threshold and VO2 max work can fill, and of the level's largest dose that is usual. */
const WORK_SHARE = { threshold: 0.5, vo2: 0.35, ofDose: 0.9 } as const;

const POINTS = {
  groupRide: 1000,
  hardDay: 10,
  ampleTime: 10,
  polarizedMinute: 3,
  tooFewEasyDays: -30,
  onLongDay: -8,
  crowdsLongDay: -25,
  afterLongDay: -25,
  afterBigDay: -5,
  beforeLongDay: -1.5,
  blocksMakeUps: -2,
  twoDaysAfterHard: -0.5,
} as const;

function mondayFirst({ weekday }: DayAvailability): number {
  return (weekday + 6) % 7;
}

function daysEarlier(
  days: DayAvailability[],
  day: DayAvailability,
  gap: number,
): DayAvailability | undefined {
  return days.find(({ weekday }) => (weekday + gap) % 7 === day.weekday);
}

/**
 * At most six days, the longest first. A rider who is free all week rests on the shortest; of several, the
 * nearest to Friday, where a key workout that was missed earlier in the week can still be made up.
 */
function ridingDays(availability: DayAvailability[]): DayAvailability[] {
  const longestFirst = [...availability].sort(
    (a, b) => b.minutes - a.minutes || mondayFirst(b) - mondayFirst(a),
  );
  if (longestFirst.length < 7) return longestFirst;
  const [dayOff] = sortBy(availability, [
    'isGroupRide',
    'minutes',
    ({ weekday }) => Math.abs(weekday - FRIDAY),
  ]);
  return longestFirst.filter((day) => day !== dayOff);
}

/** The minutes a week that a plan may fill. */
export function usableMinutes({ availability, level }: PlanBrief): number {
  return Math.min(minutesOf(ridingDays(availability)), LEVEL_LIMITS[level].hoursPerWeek * 60);
}

/** A light week can take less off such a rider, since rides can only shrink so far. */
export function hasShortWeeks({ availability }: PlanBrief): boolean {
  return minutesOf(availability) < SHORT_WEEK_MINUTES;
}

/** How much of a usual week's riding time `days` hold: under 1 in a part-week, or with time off. */
export function shareOfWeek(
  { availability }: PlanBrief,
  days: Omit<DayAvailability, 'isGroupRide'>[],
): number {
  const usual = ridingDays(availability);
  const open = usual.filter(({ weekday }) => days.some((day) => day.weekday === weekday && day.minutes > 0));
  return minutesOf(open) / minutesOf(usual);
}

/** Roughly the hard minutes in a threshold session on the longest of `days` and VO2 max sessions on the rest. */
function hardMinutesIn(days: DayAvailability[], { level }: PlanBrief): number {
  const { thresholdMinutes, vo2Minutes } = LEVEL_LIMITS[level];
  return sumOf(days, (day) =>
    day === days[0]
      ? Math.min(WORK_SHARE.threshold * day.minutes, WORK_SHARE.ofDose * thresholdMinutes.most)
      : Math.min(WORK_SHARE.vo2 * day.minutes, WORK_SHARE.ofDose * vo2Minutes.most),
  );
}

function pointsFor(hardDays: DayAvailability[], days: DayAvailability[], brief: PlanBrief): number {
  const [longDay] = days;
  const spareDay = brief.availability.find((day) => !days.includes(day));
  const intervalDays = hardDays.filter((day) => !day.isGroupRide);
  let points = POINTS.groupRide * (hardDays.length - intervalDays.length);
  for (const day of intervalDays) {
    const dayBefore = daysEarlier(days, day, 1);
    points += POINTS.hardDay + POINTS.ampleTime * Math.min(1, day.minutes / AMPLE_MINUTES);
    if (daysEarlier(hardDays, day, 2)) points += POINTS.twoDaysAfterHard;
    if (spareDay && mondayFirst(day) >= mondayFirst(spareDay) - 1) points += POINTS.blocksMakeUps;
    if (day === daysEarlier(days, longDay, 1)) points += POINTS.beforeLongDay;
    if (day === longDay && day.minutes >= LONG_RIDE_MINUTES) {
      const isWorkEnough = buildsToDistance(brief.goal) && day.minutes >= BIG_DAY_MINUTES;
      points += isWorkEnough || hardDays.length > 2 ? POINTS.crowdsLongDay : POINTS.onLongDay;
    }
    if (dayBefore && dayBefore.minutes >= BIG_DAY_MINUTES) {
      points += dayBefore === longDay ? POINTS.afterLongDay : POINTS.afterBigDay;
    }
  }
  if (hardDays.length > 2 && hardDays.length === days.length) points += POINTS.tooFewEasyDays;
  if (brief.personaId !== 'polarized') return points;
  const floor = polarizedFloor(brief.level, usableMinutes(brief), LEVEL_LIMITS[brief.level].hardDaysPerWeek);
  return points + POINTS.polarizedMinute * Math.min(floor, hardMinutesIn(intervalDays, brief));
}

/** Tries every safe choice of hard days, and keeps the best. A group ride left out becomes an easy day. */
export function weeklyRoutine(brief: PlanBrief): RoutineDay[] {
  const days = ridingDays(brief.availability);
  const [hardDays] = days
    .reduce<DayAvailability[][]>(
      (choices, day) => [...choices, ...choices.map((rest) => [...rest, day])],
      [[]],
    )
    .filter((choice) => choice.length <= LEVEL_LIMITS[brief.level].hardDaysPerWeek)
    .filter((choice) => choice.length > 0 && !choice.some((day) => daysEarlier(choice, day, 1)))
    // Of equal choices, those early in the week and away from the long day come first.
    .reverse()
    .sort((a, b) => pointsFor(b, days, brief) - pointsFor(a, days, brief));

  return days.map((day) => {
    const hardRole = day.isGroupRide ? 'group' : 'intervals';
    return { ...day, role: hardDays.includes(day) ? hardRole : 'easy', isLongDay: day === days[0] };
  });
}
