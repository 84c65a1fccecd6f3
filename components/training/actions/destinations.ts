import { differenceBy } from 'es-toolkit';

import type { Workout } from '@/contract/workouts';
import { datesThrough, latestOf, type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import { calendarWarnings, type Violation } from '@/domain/plan/safety';
import { warningText } from '@/domain/plan/warnings';
import { isLost } from '@/domain/plan/workout';
import type { Level } from '@/domain/rider';
import type { Day } from '@/hooks/use-days';
import { formatDuration } from '@/lib/format/durations';

export interface Move {
  workout: Workout;
  /** Whole weeks around the days on offer. */
  days: Day[];
  level: Level;
  today: LocalDate;
  planEnd: LocalDate;
}

interface Destination {
  /** What is on that day, or what speaks against it. */
  note: string;
  fit: 'free' | 'rest' | 'warned';
}

const DAYS_EITHER_SIDE = 3;

/** The week around the workout, or the coming week where that has begun. */
export function nearbyDates(workout: Workout, today: LocalDate): LocalDate[] {
  const first = latestOf(plusDays(workout.date, -DAYS_EITHER_SIDE), today);
  return datesThrough(first, plusDays(first, 2 * DAYS_EITHER_SIDE)).filter((date) => date !== workout.date);
}

/** The whole weeks that hold these dates and their neighbours, which the safety rules read. */
export function weeksAround(dates: LocalDate[]): [from: LocalDate, to: LocalDate] {
  return [mondayOf(plusDays(dates[0], -1)), plusDays(mondayOf(plusDays(dates[dates.length - 1], 1)), 6)];
}

function violationsWith({ workout, days, level }: Move, date: LocalDate | null): Violation[] {
  return calendarWarnings(
    days.map((day) => ({
      date: day.date,
      minutes: day.minutes,
      timeOff: day.timeOff?.kind ?? null,
      hasEvent: day.event !== undefined,
      workouts: [
        ...day.workouts.filter((other) => other.id !== workout.id && !isLost(other)),
        ...(day.date === date ? [workout] : []),
      ],
    })),
    level,
  );
}

/** Any day of the plan is allowed, so the worst that a destination carries is a warning. */
export function destinationOn(date: LocalDate, move: Move): Destination | null {
  const day = move.days.find((each) => each.date === date);
  if (!day) return null;
  const warn = (note: string): Destination => ({ note, fit: 'warned' });
  const occupants = day.workouts.filter((other) => !isLost(other)).map(({ title }) => title);
  if (day.event) return warn(`The day of ${day.event.name}`);
  if (occupants.length > 0) return warn(`Already has ${occupants.join(' and ')}`);
  if (day.timeOff) return warn(`You're ${day.timeOff.kind} that day`);

  const isRestDay = day.minutes === 0;
  const broken = differenceBy(
    violationsWith(move, date),
    violationsWith(move, null),
    ({ rule, from }) => rule + from,
  ).find(({ rule }) => !(isRestDay && rule === 'day_minutes'));
  if (broken) return warn(warningText(broken));
  if (isRestDay) return { note: day.setDay ? 'Your day off' : 'Usually a rest day', fit: 'rest' };
  return { note: `Free, with ${formatDuration(day.minutes * 60)} to ride`, fit: 'free' };
}
