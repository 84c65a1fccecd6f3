import { and, between, eq, isNull, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';

import { type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import { isWeekCompleted, NEWS_DAYS } from '@/domain/records/celebrations';

import { oncePerConnection } from '../db/database';
import { jsonRows } from '../db/json-select';
import { workouts } from '../db/schema/plans';
import { celebrations } from '../db/schema/records';
import { rides } from '../db/schema/rides';
import { ONE_ROW, subquery } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';
import { didTheWork } from '../scores/did-the-work';

const weekStatement = oncePerConnection((db) => {
  const [riderId, monday, sunday] = ['riderId', 'monday', 'sunday'].map(sql.placeholder);
  const { id, date, status, makeUpFor } = workouts;
  const week = subquery
    .select({ id, date, status, makeUpFor, didTheWork, riddenOn: rides.localDate })
    .from(workouts)
    .leftJoin(rides, and(eq(rides.plannedWorkoutId, id), isNull(rides.joinedTo)))
    .where(and(eq(workouts.userId, riderId), between(date, monday, sunday)))
    .orderBy(date);
  const banners = subquery
    .select({ id: celebrations.id, state: celebrations.state })
    .from(celebrations)
    .where(
      and(
        eq(celebrations.userId, riderId),
        eq(celebrations.kind, 'week_completed'),
        between(celebrations.date, monday, sunday),
      ),
    );
  return db
    .select({ week: jsonRows(week), banners: jsonRows(banners) })
    .from(ONE_ROW)
    .prepare('week_to_celebrate');
});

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
  const [{ week, banners }] = await weekStatement(tx).execute({ riderId, monday, sunday });
  if (!isWeekCompleted(week) || week.some((workout) => workout.riddenOn && !workout.didTheWork)) {
    for (const { id, state } of banners)
      if (state !== 'dismissed') await tx.delete(celebrations).where(eq(celebrations.id, id));
    return;
  }

  const done = week.filter((workout) => workout.status === 'done');
  // Clearing what was left of a week, as illness does, is not completing it.
  const isEarned = done.some((workout) => changedDates.includes(workout.riddenOn ?? workout.date));
  if (!isEarned || banners.length > 0) return;
  await tx.insert(celebrations).values({
    userId: riderId,
    kind: 'week_completed',
    date: done[done.length - 1].date,
    figure: done.length,
  });
}
