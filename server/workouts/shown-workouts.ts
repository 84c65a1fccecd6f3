import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import type { Workout } from '@/contract/workouts';
import type { CountedWorkout } from '@/domain/planner/progress';

import type { Queryable } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { workouts } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';
import { found } from '../http/api-error';
import { didTheWork } from '../scores/did-the-work';

const parts = alias(rides, 'parts');

/** A workout may have been ridden as several recordings. */
export const workoutTss = sql<number>`${subquery
  .select({ tss: sql`sum(${parts.tss})` })
  .from(parts)
  .where(eq(parts.plannedWorkoutId, workouts.id))}`;

const ride = jsonRow(
  subquery
    .select({
      id: rides.id,
      tss: workoutTss,
      score: sql<number | null>`${rides.score} -> 'total'`,
      didTheWork,
    })
    .from(rides)
    .where(and(eq(rides.plannedWorkoutId, workouts.id), isNull(rides.joinedTo))),
);

const countedFields = { ...pick(workouts, ['date', 'status', 'plannedTss', 'madeUpOn']), ride };

const shownFields = {
  ...countedFields,
  ...pick(workouts, [
    'id',
    'title',
    'family',
    'zone',
    'level',
    'structure',
    'steps',
    'intervals',
    'calibration',
  ]),
  ...pick(workouts, [
    'plannedSec',
    'note',
    'carbsG',
    'isKey',
    'progression',
    'personaId',
    'skipReason',
    'movedFrom',
    'choices',
  ]),
  isTest: sql<boolean>`${workouts.family} = 'test'`,
  isMakeUp: sql<boolean>`${workouts.makeUpFor} is not null`,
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

/** Only what progress is counted from. */
export function countedWorkouts(riderId: SQLWrapper, filter: SQL): SQL<CountedWorkout[]> {
  return jsonRows(
    subquery
      .select(countedFields)
      .from(workouts)
      .where(and(eq(workouts.userId, riderId), filter)),
  );
}

export async function readWorkout(db: Queryable, riderId: string, id: string): Promise<Workout> {
  const { shown } = await selectOnce(db, { shown: shownWorkouts(riderId, eq(workouts.id, id)) });
  return found(shown.at(0), 'workout');
}
