import type { Plan } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { trainingDayOn } from '@/domain/adaptation/plan-workouts';
import { isLost } from '@/domain/adaptation/statuses';
import { datesThrough, type LocalDate, plusDays } from '@/domain/calendar';
import { isHard, isHardDay } from '@/domain/plan/intensity';
import type { DayAvailability } from '@/domain/rider';
import { formatDuration } from '@/lib/format/durations';

import { planDay } from '../plan-day';

export interface Move {
  workout: Workout;
  plan: Plan;
  availability: DayAvailability[];
  today: LocalDate;
}

interface Destination {
  /** What is on that day, or what speaks against it. */
  note: string;
  fit: 'free' | 'rest' | 'warned';
}

const DAYS_EITHER_SIDE = 3;

/** The week around the workout, or the coming week where that has begun. */
export function nearbyDates({ workout, plan, today }: Move): LocalDate[] {
  const earliest = plusDays(workout.date, -DAYS_EITHER_SIDE);
  const first = earliest > today ? earliest : today;
  return datesThrough(first, plusDays(first, 2 * DAYS_EITHER_SIDE)).filter(
    (date) => date !== workout.date && date <= plan.end,
  );
}

/** Any day of the plan is allowed, so the worst that a destination carries is a warning. */
export function destinationOn(date: LocalDate, { workout, plan, availability }: Move): Destination {
  const othersOn = (day: LocalDate): Workout[] =>
    planDay(plan, day).workouts.filter((other) => other.id !== workout.id && !isLost(other));
  const warn = (note: string): Destination => ({ note, fit: 'warned' });
  const { eventName, timeOff } = planDay(plan, date);
  const occupants = othersOn(date).map(({ title }) => title);
  const freeSec = 60 * (trainingDayOn(availability, date)?.minutes ?? 0);

  if (eventName) return warn(`The day of ${eventName}`);
  if (occupants.length > 0) return warn(`Already has ${occupants.join(' and ')}`);
  if (timeOff) return warn(`You're ${timeOff.kind} that day`);
  if (isHard(workout) && [-1, 1].some((days) => isHardDay(othersOn(plusDays(date, days))))) {
    return warn(freeSec === 0 ? 'A rest day, next to a hard day' : 'Next to another hard day');
  }
  if (freeSec === 0) return { note: 'Usually a rest day', fit: 'rest' };
  if (freeSec < workout.plannedSec) return warn(`You have only ${formatDuration(freeSec)} that day`);
  return { note: `Free, with ${formatDuration(freeSec)} to ride`, fit: 'free' };
}
