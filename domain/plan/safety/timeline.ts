import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import {
  datesThrough,
  earliestOf,
  latestOf,
  type LocalDate,
  mondayOf,
  plusDays,
  weekdayOf,
} from '@/domain/calendar';
import { loadAfter, loadSeries, NO_FITNESS } from '@/domain/load/fitness';
import { sumOf } from '@/domain/numbers';

import type { PlanBrief } from '../coach';
import { isHardDay } from '../intensity';
import type { DatedWorkout } from '../workout';

const MONDAY = 1;

/** A ridden or planned day, as the safety rules see it. */
export interface TimelineDay {
  date: LocalDate;
  weekday: number;
  workouts: DatedWorkout[];
  tss: number;
  isHard: boolean;
  isEvent: boolean;
  /** True where planned workouts can still be changed. Only such a day is ever blamed. */
  canChange: boolean;
  ctlBefore: number;
  ctl: number;
}

export interface ComingDay extends TimelineDay {
  nextMorningTsb: number;
}

export function dayName(date: LocalDate): string {
  return format(parseISO(date), 'EEE d MMM');
}

/** Runs one day of the CTL formula backwards. */
function ctlBeforeDay(date: LocalDate, ctl: number, tss: number): number {
  const weight = loadAfter(NO_FITNESS, date, 1).ctl;
  return (ctl - weight * tss) / (1 - weight);
}

/** Every day before `brief.from` that the brief speaks for, oldest first. */
export function pastDays({ start, from, fitness, recentDays }: PlanBrief): TimelineDay[] {
  const first = earliestOf(latestOf(start, mondayOf(from)), recentDays.at(0)?.date ?? from);
  const ridden = new Map(recentDays.map((day) => [day.date, day]));
  const days: TimelineDay[] = [];
  for (const date of datesThrough(first, plusDays(from, -1)).reverse()) {
    const { tss, workouts } = ridden.get(date) ?? { tss: 0, workouts: [] };
    const ctl = days.at(-1)?.ctlBefore ?? fitness.ctl;
    days.push({
      date,
      weekday: weekdayOf(date),
      workouts,
      tss,
      isHard: isHardDay(workouts),
      isEvent: false,
      canChange: false,
      ctlBefore: ctlBeforeDay(date, ctl, tss),
      ctl,
    });
  }
  return days.reverse();
}

/** Every day from `brief.from` to the plan's end, with the fitness that riding `workouts` would bring. */
export function comingDays({ from, end, goal, fitness }: PlanBrief, workouts: DatedWorkout[]): ComingDay[] {
  const dates = datesThrough(from, end);
  const planned = new Map(dates.map((date): [LocalDate, DatedWorkout[]] => [date, []]));
  for (const workout of workouts) planned.get(workout.date)?.push(workout);
  const workoutsOn = (date: LocalDate): DatedWorkout[] => planned.get(date) ?? [];
  const loads = loadSeries(fitness, dates, (date) => sumOf(workoutsOn(date), ({ plannedTss }) => plannedTss));
  const firstWeekday = weekdayOf(from);

  return loads.map(({ date, tss, ctl, atl }, index) => {
    const isEvent = goal.kind === 'event' && date === goal.eventDate;
    return {
      date,
      weekday: (firstWeekday + index) % 7,
      workouts: workoutsOn(date),
      tss,
      isHard: isEvent || isHardDay(workoutsOn(date)),
      isEvent,
      canChange: workoutsOn(date).length > 0,
      ctlBefore: (loads[index - 1] ?? fitness).ctl,
      ctl,
      nextMorningTsb: ctl - atl,
    };
  });
}

/** Splits consecutive days at each Monday. */
export function calendarWeeks<Day extends { weekday: number }>(days: Day[]): Day[][] {
  const weeks: Day[][] = [];
  for (const day of days) {
    if (day.weekday === MONDAY || weeks.length === 0) weeks.push([]);
    weeks[weeks.length - 1].push(day);
  }
  return weeks;
}

/** The workout to ease first where `days` hold too much: the heaviest that can change, sparing key ones. */
export function mostExpendable(days: TimelineDay[]): DatedWorkout | undefined {
  return days
    .flatMap((day) => (day.canChange ? day.workouts : []))
    .sort((a, b) => Number(a.isKey) - Number(b.isKey) || b.plannedTss - a.plannedTss)
    .at(0);
}
