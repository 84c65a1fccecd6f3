import { hash } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { and, between, eq } from 'drizzle-orm';

import { midnightOf, plusDays } from '@/domain/calendar';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import type { RiderScope } from '@/server/riders/rider-scope';
import { exportedBlocks } from '@/server/workout-files/exported-workout';

import type { CalendarWorkout } from './source-calendar';

const DAYS = 7;
const MARK_CHARS = 16;

function calendarWorkout(workout: WorkoutRow, timeZone: string): CalendarWorkout {
  const { userId, date, title, note, plannedSec } = workout;
  const noon = addHours(midnightOf(date, timeZone), 12);
  const content = { date, noon, title, note, plannedSec, blocks: exportedBlocks(workout) };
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
