import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Workout } from '@/contract/workouts';

import type { Queryable } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';
import { found } from '../http/api-error';

/** What a rider is shown of any session, planned or on offer. */
export const SESSION_FIELDS = [
  'id',
  'title',
  'family',
  'intervals',
  'steps',
  'calibration',
  'plannedTss',
  'plannedSec',
  'note',
  'isKey',
] as const;

const shownFields = {
  ...pick(workouts, [...SESSION_FIELDS, 'date', 'status', 'skipReason', 'movedFrom', 'madeUpOn']),
  isTest: sql<boolean>`${workouts.family} = 'test'`,
  ride: jsonRow(
    subquery
      .select({
        id: rides.id,
        tss: rides.tss,
        score: sql<number | null>`${rides.score} -> 'total'`,
        didTheWork: sql<boolean>`coalesce(${rides.score} -> 'didTheWork', 'true')`,
      })
      .from(rides)
      .where(and(eq(rides.plannedWorkoutId, workouts.id), isNull(rides.joinedTo))),
  ),
};

/** In date order. */
export function shownWorkouts(
  riderId: string | SQLWrapper,
  filter: SQL | undefined,
  limit?: number,
): SQL<Workout[]> {
  const select = subquery
    .select(shownFields)
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), filter))
    .orderBy(workouts.date, workouts.id);
  return jsonRows(limit ? select.limit(limit) : select);
}

export async function readWorkout(db: Queryable, riderId: string, id: string): Promise<Workout> {
  const { shown } = await selectOnce(db, { shown: shownWorkouts(riderId, eq(workouts.id, id)) });
  return found(shown.at(0), 'workout');
}
