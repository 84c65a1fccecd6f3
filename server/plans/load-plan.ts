import { hash, randomUUID } from 'node:crypto';

import {
  and,
  between,
  desc,
  eq,
  exists,
  getTableColumns,
  gt,
  gte,
  inArray,
  isNull,
  lt,
  ne,
  not,
  or,
  type SQL,
  sql,
} from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import { datesThrough, earliestOf, type LocalDate, plusDays } from '@/domain/calendar';
import type { ThresholdKind } from '@/domain/load/thresholds';
import type { Cause } from '@/domain/plan/changes';
import { spansAtStake } from '@/domain/planner/change-log';
import { lookBackFrom } from '@/domain/planner/choices';
import { draftedThrough } from '@/domain/planner/draft';
import { LOAD_MEMORY_DAYS } from '@/domain/planner/fitness';
import type { PlanState } from '@/domain/planner/state';

import { oncePerConnection } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { adaptations, goals, planChanges, plans, workouts } from '../db/schema/plans';
import type { ProfileRow } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { ONE_ROW, subquery } from '../db/subquery';
import { seasonEvents, seasonFacts } from '../events/season';
import { availabilityOf } from '../riders/availability';
import type { RiderScope } from '../riders/rider-scope';
import { workoutTss } from '../workouts/shown-workouts';
import { isCurrentPlanOf } from './plan-head';

function testedValue(kind: ThresholdKind): SQL<number | null> {
  return sql`case when ${rides.score} #>> '{testResult,kind}' = ${kind} then ${rides.score} #> '{testResult,value}' end`;
}

/** An unplanned ride of half an hour makes a hard day from this intensity. By heart rate, the same riding reads higher. */
const HARD_RIDE = { sec: 1800, intensity: 0.8, hrIntensity: 0.92 };

export interface StoredPlan {
  planId: string;
  /** False while the rider's first plan is still to be written. */
  isInForce: boolean;
  state: PlanState;
  /** Of every workout that a replan may write, also those too far ahead to have been read. */
  rows: { id: string; date: LocalDate; fingerprint: string }[];
}

export const workoutFields = omit(getTableColumns(workouts), [
  'userId',
  'planId',
  'fingerprint',
  'earlierTargets',
]);

/** One prepared statement, since it runs for every change and at every rider's midnight. */
const planStatement = oncePerConnection((db) => {
  const [riderId, from, through, dates, changedFrom, yearAgo] = [
    'riderId',
    'from',
    'through',
    'dates',
    'changedFrom',
    'yearAgo',
  ].map(sql.placeholder);
  const { id, date, family, status } = workouts;
  const own = eq(workouts.userId, riderId);
  const lastBefore = (filter: SQL | undefined, count: number): SQL =>
    sql`${subquery
      .select({ id })
      .from(workouts)
      .where(and(own, lt(date, from), gte(date, yearAgo), filter))
      .orderBy(desc(date))
      .limit(count)}`;
  const hasRide = (filter?: SQL): SQL =>
    exists(
      subquery
        .select({ id: rides.id })
        .from(rides)
        .where(and(eq(rides.plannedWorkoutId, id), filter)),
    );
  const isStale = sql`(${status} = 'planned' or (${status} = 'done') <> (${hasRide()} or ${workouts.isDoneByHand}))`;
  const plannedOn = subquery
    .select({ date: sql`(${adaptations.memory} ->> 'plannedOn')::date` })
    .from(adaptations)
    .where(eq(adaptations.userId, riderId));
  const near = subquery
    .select({ id })
    .from(workouts)
    .where(
      and(
        own,
        gte(date, sql`least(${changedFrom}::date, ${plannedOn})`),
        or(between(date, from, through), sql`${date} = any(${dates}::date[])`, and(lt(date, from), isStale)),
      ),
    );
  const lastHard = lastBefore(and(eq(status, 'done'), ne(workouts.zone, 'endurance')), 3);
  const isNeeded = inArray(
    id,
    sql`(${near} union all ${lastBefore(eq(family, 'test'), 1)} union all ${lastHard})`,
  );

  const intensity = sql`sqrt(${rides.tss} * 36 / greatest(${rides.durationSec}, 1))`;
  const isHardRide = sql`${rides.plannedWorkoutId} is null and ${rides.durationSec} >= ${HARD_RIDE.sec}
    and ${intensity} >= case ${rides.tssBasis} when 'hr' then ${HARD_RIDE.hrIntensity}::float8 else ${HARD_RIDE.intensity}::float8 end`;
  const loads = subquery
    .select({
      date: rides.localDate,
      tss: rides.tss,
      isHard: sql<boolean>`${isHardRide}`.as('is_hard'),
    })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gte(rides.localDate, yearAgo)))
    .unionAll(
      subquery
        .select({ date, tss: workouts.plannedTss, isHard: sql<boolean>`false`.as('is_hard') })
        .from(workouts)
        .where(
          and(
            own,
            lt(date, from),
            gte(date, yearAgo),
            eq(status, 'done'),
            not(isNeeded),
            not(hasRide(gt(rides.tss, 0))),
          ),
        ),
    )
    .as('loads');

  return db
    .select({
      plan: jsonRow(
        subquery
          .select({
            ...pick(getTableColumns(plans), [
              'id',
              'status',
              'personaId',
              'start',
              'goalStart',
              'end',
              'outline',
              'assumed',
              'modelDraft',
              'modelWroteThrough',
            ]),
            ...pick(getTableColumns(adaptations), ['memory', 'outlook']),
            goal: goals.goal,
          })
          .from(plans)
          .innerJoin(goals, eq(goals.id, plans.goalId))
          .innerJoin(adaptations, eq(adaptations.userId, plans.userId))
          .where(isCurrentPlanOf(riderId))
          .orderBy(plans.version)
          .limit(1),
      ),
      ...seasonFacts(riderId, sql.placeholder('today')),
      workouts: jsonRows(subquery.select(workoutFields).from(workouts).where(isNeeded).orderBy(date, id)),
      rows: jsonRows(
        subquery
          .select({ id, date, fingerprint: workouts.fingerprint })
          .from(workouts)
          .where(and(own, gte(date, from))),
      ),
      rides: jsonRows(
        subquery
          .select({
            workoutId: id,
            date: rides.localDate,
            startMs: sql<number>`extract(epoch from ${rides.startAt}) * 1000`,
            tss: workoutTss,
            isHistory: rides.isHistory,
            score: sql<number | null>`${rides.score} -> 'total'`,
            workDelivered: sql<number | null>`${rides.score} -> 'workDelivered'`,
            gaveOut: sql<boolean | null>`${rides.score} -> 'gaveOut'`,
            feel: rides.feel,
            testedFtpW: testedValue('ftp'),
            testedHr: testedValue('threshold_hr'),
          })
          .from(workouts)
          .innerJoin(rides, and(eq(rides.plannedWorkoutId, id), isNull(rides.joinedTo)))
          .where(isNeeded),
      ),
      ridden: jsonRows(
        subquery
          .select({
            date: loads.date,
            tss: sql<number>`sum(${loads.tss})`,
            isHard: sql<boolean>`bool_or(${loads.isHard})`,
          })
          .from(loads)
          .groupBy(loads.date),
      ),
      availability: availabilityOf(riderId),
      changes: jsonRows(
        subquery
          .select(omit(getTableColumns(planChanges), ['userId', 'position']))
          .from(planChanges)
          .where(
            and(
              eq(planChanges.userId, riderId),
              or(isNull(planChanges.lastDay), gte(planChanges.lastDay, from)),
            ),
          )
          .orderBy(planChanges.position),
      ),
    })
    .from(ONE_ROW)
    .prepare('load_plan');
});

export function thresholdsOf({ ftpW, thresholdHr, maxHr, isByFeel }: ProfileRow): PlanState['thresholds'] {
  return { ftpW, thresholdHr, maxHr, ...(isByFeel && { isByFeel }) };
}

/** Shaped like a name-based UUID, which is what ids are checked against. */
function namedId(name: string): string {
  return hash('md5', name).replace(/^(.{8})(.{4}).(.{3}).(.{3})/, '$1-$2-3$3-8$4-');
}

/** The plan in force, or else the first one that the rider is waiting for, with what `causes` may touch. */
export async function loadPlan(
  { tx, riderId, today, profile }: RiderScope,
  causes: Cause[] = [],
): Promise<StoredPlan> {
  const from = lookBackFrom(today);
  const rideDates = causes.flatMap((cause) => (cause.kind === 'rides' ? plusDays(cause.from, -1) : []));
  const [{ plan: found, rows, ridden, events, outdoorRides, ...facts }] = await planStatement(tx).execute({
    riderId,
    today,
    from,
    through: draftedThrough(today),
    dates: spansAtStake(today, causes)
      .slice(1)
      .flatMap((span) => datesThrough(...span)),
    changedFrom: earliestOf(from, ...rideDates),
    yearAgo: plusDays(today, -LOAD_MEMORY_DAYS),
  });
  if (!found) throw new Error('An onboarded rider has no plan.');

  const { id, status, memory, outlook, ...plan } = found;
  const state: PlanState = {
    ...facts,
    today,
    level: profile.level,
    thresholds: thresholdsOf(profile),
    events: seasonEvents({ events, outdoorRides }, { today, profile }, plan.goal),
    ridden: new Map(ridden.map((day) => [day.date, day])),
    plan,
    memory,
    outlook,
    newId: (name) => (name ? namedId(`${riderId} ${name}`) : randomUUID()),
  };
  return { planId: id, isInForce: status === 'active', state, rows };
}
