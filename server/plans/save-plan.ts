import { hash } from 'node:crypto';

import { eq, getTableColumns, inArray, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import { chunk, isEqual, mapValues, omit, pick } from 'es-toolkit';

import { midnightOf, plusDays } from '@/domain/calendar';
import type { PlanState, PlanWorkout } from '@/domain/planner/state';
import { timeOffOf } from '@/domain/planner/time-off';
import { idOf } from '@/domain/workouts/library';

import { oncePerConnection } from '../db/database';
import { insertRows } from '../db/insert-rows';
import { placeholdersFor } from '../db/placeholders';
import { adaptations, planChanges, plans, retiredWorkouts, timeOff, workouts } from '../db/schema/plans';
import type { RiderScope } from '../riders/rider-scope';
import { keepEarlierTargets } from '../workouts/earlier-targets';
import type { StoredPlan } from './load-plan';

/** A device holds no workouts further ahead than this, so it can't act on them late. */
const RETIRED_DAYS = 70;
/** Writing a year's workouts as one text would hold up the process for tens of milliseconds. */
const WORKOUTS_PER_UPSERT = 30;

const columns = Object.entries(getTableColumns(workouts));
const FIELDS = columns.map(([field]) => field) as (keyof PlanWorkout)[];

/** The rows travel as one JSON value, which is several times quicker than a parameter for each field. */
const upsertWorkouts = oncePerConnection((db) => {
  const shape = columns.map(
    ([field, column]) => sql`${sql.identifier(field)} ${sql.raw(column.getSQLType())}`,
  );
  const incoming = mapValues(
    omit(getTableColumns(workouts), ['id', 'userId', 'planId', 'earlierTargets']),
    ({ name }) => sql`excluded.${sql.identifier(toSnakeCase(name))}`,
  );
  return db
    .insert(workouts)
    .select(
      sql`select * from jsonb_to_recordset(${sql.placeholder('rows')}) as incoming(${sql.join(shape, sql`, `)})`,
    )
    .onConflictDoUpdate({
      target: workouts.id,
      set: incoming,
      setWhere: sql`${workouts.userId} = excluded.user_id`,
    })
    .prepare('upsert_workouts');
});

const retireWorkouts = oncePerConnection((db) => {
  const gone = db.$with('gone').as(
    db
      .delete(workouts)
      .where(inArray(workouts.id, sql`(select unnest(${sql.placeholder('ids')}::uuid[]))`))
      .returning({ userId: workouts.userId, workoutId: workouts.id, date: workouts.date }),
  );
  return db
    .with(gone)
    .insert(retiredWorkouts)
    .select(sql`select * from ${gone} where date <= ${sql.placeholder('through')}`)
    .onConflictDoNothing()
    .prepare('retire_workouts');
});

const upsertChange = oncePerConnection((db) => {
  const row = placeholdersFor(omit(getTableColumns(planChanges), ['position']));
  return db
    .insert(planChanges)
    .values(row)
    .onConflictDoUpdate({ target: planChanges.id, set: omit(row, ['id', 'userId']) })
    .prepare('upsert_change');
});

const saveOutline = oncePerConnection((db) =>
  db
    .update(plans)
    .set(placeholdersFor(pick(plans, ['outline', 'assumed'])))
    .where(eq(plans.id, sql.placeholder('planId')))
    .prepare('save_outline'),
);

const saveMemory = oncePerConnection((db) =>
  db
    .update(adaptations)
    .set(placeholdersFor(pick(adaptations, ['memory', 'outlook', 'dayStartsAt', 'dayEndsAt'])))
    .where(eq(adaptations.userId, sql.placeholder('riderId')))
    .prepare('save_memory'),
);

/** Everything else about a workout follows from these. */
function fingerprintOf(workout: PlanWorkout): string {
  const { date, recipe, calibration, note, status, skipReason, movedFrom, makeUpFor, madeUpOn, choices } =
    workout;
  const { ftpW, thresholdHr, maxHr, factor, isByFeel } = calibration;
  const { plannedTss, purpose, isKey, isEased, progression, personaId, isSkipped, isDoneByHand } = workout;
  const parts = [
    [date, idOf(recipe), plannedTss, note, ftpW, thresholdHr, maxHr, factor, isByFeel],
    [purpose, isKey, isEased, progression, personaId, status, isSkipped, isDoneByHand, skipReason],
    [movedFrom, makeUpFor, madeUpOn, choices.map(({ changeId, canUndo }) => [changeId, canUndo])],
  ];
  return hash('md5', JSON.stringify(parts), 'base64');
}

async function saveWorkouts(
  { tx, riderId, today }: RiderScope,
  { planId, rows, state }: StoredPlan,
  next: PlanWorkout[],
): Promise<void> {
  const ids = new Set(next.map(({ id }) => id));
  const removed = rows.filter(({ id }) => !ids.has(id));
  if (removed.length > 0) {
    await retireWorkouts(tx).execute({
      ids: removed.map(({ id }) => id),
      through: plusDays(today, RETIRED_DAYS),
    });
  }

  const stored = new Map([
    ...state.workouts.map((workout) => [workout.id, fingerprintOf(workout)] as const),
    ...rows.map(({ id, fingerprint }) => [id, fingerprint] as const),
  ]);
  const changed = next.flatMap((workout) => {
    const fingerprint = fingerprintOf(workout);
    return stored.get(workout.id) === fingerprint
      ? []
      : { ...pick(workout, FIELDS), userId: riderId, planId, fingerprint };
  });
  for (const batch of chunk(changed, WORKOUTS_PER_UPSERT))
    await upsertWorkouts(tx).execute({ rows: JSON.stringify(batch) });
}

async function saveChanges({ tx, riderId }: RiderScope, state: PlanState, next: PlanState): Promise<void> {
  const stored = new Map(state.changes.map((change) => [change.id, change]));
  for (const change of next.changes.filter((each) => !isEqual(each, stored.get(each.id))))
    await upsertChange(tx).execute({ ...change, userId: riderId });

  const booked = timeOffOf(next.changes);
  if (isEqual(booked, timeOffOf(state.changes))) return;
  await tx.delete(timeOff).where(eq(timeOff.userId, riderId));
  await insertRows(
    tx,
    timeOff,
    booked.map((entry) => ({ ...entry, userId: riderId })),
  );
}

export function riderDay({ today, profile: { timeZone } }: RiderScope): {
  dayStartsAt: Date;
  dayEndsAt: Date;
} {
  return { dayStartsAt: midnightOf(today, timeZone), dayEndsAt: midnightOf(plusDays(today, 1), timeZone) };
}

/** Writes only what differs from the stored plan. */
export async function savePlan(scope: RiderScope, stored: StoredPlan, next: PlanState): Promise<void> {
  const { tx, riderId } = scope;
  const { planId, state } = stored;
  await saveWorkouts(scope, stored, next.workouts);
  await keepEarlierTargets(scope, state.workouts, next.workouts);
  await saveChanges(scope, state, next);
  if (stored.isInForce && !isEqual(next.plan, state.plan))
    await saveOutline(tx).execute({ ...next.plan, planId });
  await saveMemory(tx).execute({ riderId, memory: next.memory, outlook: next.outlook, ...riderDay(scope) });
}
