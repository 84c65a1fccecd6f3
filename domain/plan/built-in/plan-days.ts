import { datesThrough, daysBetween, type LocalDate, weekdayOf } from '@/domain/calendar';

import type { PlanBrief } from '../coach';
import { timeOffOn } from '../safety/day-rules';
import { comebacksFrom, covers, type LightWeek } from './comebacks';
import type { SeasonWeek } from './outline';
import type { RoutineDay } from './routine';

/** One date, with everything that is settled about it before any workout is chosen. */
export interface PlanDay {
  date: LocalDate;
  weekday: number;
  week: SeasonWeek;
  daysToEnd: number;
  /** 0 where nothing may be planned. */
  minutes: number;
  role: RoutineDay['role'] | 'test' | 'spin';
  isLongDay: boolean;
  isBeforeHardDay: boolean;
  /** True soon after time off. */
  isComeback: boolean;
  lightWeeks: LightWeek[];
}

const MOST_MINUTES_IN_EASY_SPELL = 90;

/** Every day of the season, from `brief.start`. */
export function planDays(brief: PlanBrief, weeks: SeasonWeek[], routine: RoutineDay[]): PlanDay[] {
  const dates = datesThrough(brief.start, brief.end);
  const firstWeekday = weekdayOf(brief.start);
  const daysIntoFirstWeek = daysBetween(weeks[0].monday, brief.start);
  const { easySpells, lightWeeks } = comebacksFrom(brief.timeOff);
  const hasEvent = brief.goal.kind === 'event';
  const usualOn = (weekday: number): RoutineDay | undefined =>
    routine.find((day) => day.weekday === weekday % 7);

  return dates.map((date, index) => {
    const weekday = (firstWeekday + index) % 7;
    const daysToEnd = dates.length - 1 - index;
    const isFree = !timeOffOn(brief.timeOff, date) && !(hasEvent && daysToEnd === 0);
    const { minutes = 0, role = 'easy', isLongDay = false } = (isFree && usualOn(weekday)) || {};
    const mustBeEasy = easySpells.some((spell) => covers(spell, date));
    const light = lightWeeks.filter((week) => covers(week, date));
    return {
      date,
      weekday,
      week: weeks[Math.floor((daysIntoFirstWeek + index) / 7)],
      daysToEnd,
      minutes: mustBeEasy ? Math.min(minutes, MOST_MINUTES_IN_EASY_SPELL) : minutes,
      role: mustBeEasy ? 'easy' : role,
      isLongDay: isLongDay && !mustBeEasy,
      isBeforeHardDay: (usualOn(weekday + 1)?.role ?? 'easy') !== 'easy' || (hasEvent && daysToEnd === 1),
      isComeback: mustBeEasy || light.length > 0,
      lightWeeks: light,
    };
  });
}
