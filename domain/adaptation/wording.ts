import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { daysBetween, type LocalDate } from '../calendar';
import { sumOf } from '../numbers';
import { dayName } from '../plan/safety/timeline';
import type { DatedWorkout } from '../plan/workout';
import type { PlanState } from './plan-state';
import { plannedFrom } from './plan-workouts';

/** "Sunday" within a week of today, otherwise "Sun 16 May". */
export function nearDayName(date: LocalDate, today: LocalDate): string {
  return Math.abs(daysBetween(today, date)) < 7 ? format(parseISO(date), 'EEEE') : dayName(date);
}

export function spanName(from: LocalDate, to: LocalDate): string {
  return from === to ? `on ${dayName(from)}` : `from ${dayName(from)} to ${dayName(to)}`;
}

export function counted(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** The title of a single workout, or how many there are. */
export function workoutsName(workouts: DatedWorkout[]): string {
  return workouts.length === 1 ? workouts[0].title : counted(workouts.length, 'workout');
}

export function workoutLine({ date, title, plannedSec, plannedTss }: DatedWorkout): string {
  return `${dayName(date)}: ${title}, ${Math.round(plannedSec / 60)} min, ${plannedTss} TSS`;
}

export function restLine(date: LocalDate): string {
  return `${dayName(date)}: rest`;
}

/** What is planned between two days, by default in the rest of the plan. */
export function loadLine(
  state: PlanState,
  from: LocalDate = state.today,
  to: LocalDate = state.season.end,
): string {
  const workouts = plannedFrom(state, from).filter(({ date }) => date <= to);
  if (workouts.length === 0) return 'No workouts';
  const tss = sumOf(workouts, ({ plannedTss }) => plannedTss);
  return `${counted(workouts.length, 'workout')}, ${tss} TSS, ${spanName(from, to)}`;
}
