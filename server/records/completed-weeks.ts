import { and, between, eq, isNull, ne } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import { isWeekCompleted, NEWS_DAYS } from '@/domain/records/celebrations';

import { workouts } from '../db/schema/plans';
import { celebrations } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import type { RiderScope } from '../riders/rider-scope';
import { didTheWork } from '../scores/did-the-work';

/** Looks again at the recent weeks in which the rides or workouts of `changedDates` lie. */
export async function celebrateWeeks(scope: RiderScope, changedDates: LocalDate[]): Promise<void> {
  const oldest = plusDays(scope.today, -NEWS_DAYS);
  const recent = changedDates.filter((date) => date > oldest && date <= scope.today);
  for (const monday of uniq(recent.map(mondayOf))) await celebrateWeek(scope, monday, changedDates);
}

async function celebrateWeek(
  { tx, riderId }: RiderScope,
  monday: LocalDate,
  changedDates: LocalDate[],
): Promise<void> {
  const sunday = plusDays(monday, 6);
  const { id, date, status, makeUpFor } = workouts;
  const week = await tx
    .select({ id, date, status, makeUpFor, didTheWork, riddenOn: rides.localDate })
    .from(workouts)
    .leftJoin(rides, and(eq(rides.plannedWorkoutId, id), isNull(rides.joinedTo)))
    .where(and(eq(workouts.userId, riderId), between(date, monday, sunday)))
    .orderBy(date);
  const itsBanner = and(
    eq(celebrations.userId, riderId),
    eq(celebrations.kind, 'week_completed'),
    between(celebrations.date, monday, sunday),
  );
  if (!isWeekCompleted(week) || week.some((workout) => workout.riddenOn && !workout.didTheWork)) {
    await tx.delete(celebrations).where(and(itsBanner, ne(celebrations.state, 'dismissed')));
    return;
  }

  const done = week.filter((workout) => workout.status === 'done');
  // Clearing what was left of a week, as illness does, is not completing it.
  const isEarned = done.some((workout) => changedDates.includes(workout.riddenOn ?? workout.date));
  if (!isEarned || (await tx.$count(celebrations, itsBanner)) > 0) return;
  await tx.insert(celebrations).values({
    userId: riderId,
    kind: 'week_completed',
    date: done[done.length - 1].date,
    figure: done.length,
  });
}
