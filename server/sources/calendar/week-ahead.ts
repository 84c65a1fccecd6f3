import { hash } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, between, eq } from 'drizzle-orm';

import { midnightOf, plusDays } from '@/domain/calendar';
import { labelSteps } from '@/domain/plan/step-groups';
import { absoluteTarget } from '@/domain/plan/targets';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import type { RiderScope } from '@/server/riders/rider-scope';
import { thresholdOf } from '@/server/workout-files/exported-workout';

import type { CalendarStep, CalendarWorkout } from './source-calendar';

const DAYS = 7;
const MARK_CHARS = 16;

function calendarWorkout(workout: WorkoutRow, timeZone: string): CalendarWorkout {
  const { userId, date, title, note } = workout;
  const threshold = thresholdOf(workout);
  const steps = labelSteps(workout).map(({ role, label, interval }): CalendarStep => ({
    role,
    label,
    sec: interval.sec,
    basis: interval.basis,
    low: absoluteTarget(interval.targetLowPct, threshold),
    high: absoluteTarget(interval.targetHighPct, threshold),
  }));
  const content = { date, noon: addHours(midnightOf(date, timeZone), 12), title, note, steps };
  return { ...content, mark: hash('sha256', JSON.stringify([userId, content])).slice(0, MARK_CHARS) };
}

export async function weekAhead({ tx, riderId, today, profile }: RiderScope): Promise<CalendarWorkout[]> {
  const { userId, date, status } = workouts;
  const planned = await tx
    .select()
    .from(workouts)
    .where(and(eq(userId, riderId), between(date, today, plusDays(today, DAYS - 1)), eq(status, 'planned')))
    .orderBy(date, workouts.id);
  return planned.map((workout) => calendarWorkout(workout, profile.timeZone));
}
