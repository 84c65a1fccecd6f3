import { randomUUID } from 'node:crypto';

import {
  and,
  asc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  isNull,
  or,
  type SQL,
  sql,
  type SQLWrapper,
  sum,
} from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { MatchedRide, PlanState } from '@/domain/adaptation/plan-state';
import { LOAD_MEMORY_DAYS } from '@/domain/adaptation/planning-fitness';
import type { TrainingProfile } from '@/domain/adaptation/profile-change';
import { earliestOf, type LocalDate, plusDays } from '@/domain/calendar';

import { adaptations, goals, planChanges, plans, timeOff, workouts } from '../db/schema/plans';
import type { ProfileRow } from '../db/schema/riders';
import { rides } from '../db/schema/rides';
import { readAvailability } from '../riders/availability';
import type { RiderScope } from '../riders/rider-scope';

/** How far into an earlier plan the safety rules and the coach look. */
const EARLIER_PLAN_DAYS = 56;

export interface StoredPlan {
  planId: string;
  state: PlanState;
}

export const timeOffFields = omit(getTableColumns(timeOff), ['userId']);

/** The plan in force, and a newer one that is generating or failed. The literal lets a prepared statement use the partial index. */
export function isCurrentPlanOf(riderId: string | SQLWrapper): SQL {
  return sql`${plans.userId} = ${riderId} and ${plans.status} <> 'archived'`;
}

export function trainingProfile({ level, ftpW, thresholdHr, maxHr }: ProfileRow): TrainingProfile {
  return { level, thresholds: { ftpW, thresholdHr, maxHr } };
}

async function readCalendar(
  { tx, riderId }: RiderScope,
  since: LocalDate,
): Promise<Pick<PlanState, 'workouts' | 'rides'>> {
  const hasStaleStatus = sql`(${workouts.status} = 'done') <> (${rides.id} is not null or ${workouts.isDoneByHand})`;
  const rows = await tx
    .select({
      workout: omit(getTableColumns(workouts), ['userId', 'planId']),
      ride: pick(getTableColumns(rides), [
        'localDate',
        'startAt',
        'durationSec',
        'tss',
        'isHistory',
        'impliedFtpW',
        'score',
      ]),
    })
    .from(workouts)
    .leftJoin(rides, and(eq(rides.plannedWorkoutId, workouts.id), isNull(rides.joinedTo)))
    .where(and(eq(workouts.userId, riderId), or(gte(workouts.date, since), hasStaleStatus)))
    .orderBy(workouts.date, workouts.id);

  const matched = rows.flatMap(({ workout, ride }): MatchedRide[] => {
    if (!ride) return [];
    const { localDate, startAt, score, ...figures } = ride;
    const scores = {
      score: score?.total ?? null,
      workDelivered: score?.workDelivered ?? null,
      didTheWork: score?.didTheWork ?? null,
    };
    return [{ ...figures, ...scores, workoutId: workout.id, date: localDate, startMs: startAt.getTime() }];
  });
  return { workouts: rows.map(({ workout }) => workout), rides: matched };
}

async function readRiddenTss({ tx, riderId }: RiderScope, since: LocalDate): Promise<Map<LocalDate, number>> {
  const days = await tx
    .select({ date: rides.localDate, tss: sum(rides.tss).mapWith(Number) })
    .from(rides)
    .where(and(eq(rides.userId, riderId), gte(rides.localDate, since)))
    .groupBy(rides.localDate);
  return new Map(days.map(({ date, tss }) => [date, tss]));
}

/** The plan in force, or else the first one that the rider is waiting for. */
export async function loadPlan(scope: RiderScope): Promise<StoredPlan> {
  const { tx, riderId, today } = scope;
  const [{ planId, status, memory, ...season }] = await tx
    .select({
      planId: plans.id,
      memory: adaptations.memory,
      goal: goals.goal,
      ...pick(getTableColumns(plans), [
        'status',
        'personaId',
        'start',
        'goalStart',
        'end',
        'outline',
        'tradeOffs',
        'assumed',
        'modelWroteThrough',
      ]),
    })
    .from(plans)
    .innerJoin(goals, eq(goals.id, plans.goalId))
    .innerJoin(adaptations, eq(adaptations.userId, plans.userId))
    .where(isCurrentPlanOf(riderId))
    .orderBy(asc(plans.version))
    .limit(1);

  const yearAgo = plusDays(today, -LOAD_MEMORY_DAYS);
  const state: PlanState = {
    today,
    season,
    memory,
    isInForce: status === 'active',
    ...trainingProfile(scope.profile),
    ...(await readCalendar(scope, earliestOf(season.start, plusDays(today, -EARLIER_PLAN_DAYS)))),
    riddenTss: await readRiddenTss(scope, yearAgo),
    availability: await readAvailability(tx, riderId),
    timeOff: await tx
      .select(timeOffFields)
      .from(timeOff)
      .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, yearAgo)))
      .orderBy(timeOff.from, timeOff.id),
    changes: await tx
      .select(omit(getTableColumns(planChanges), ['userId', 'position']))
      .from(planChanges)
      .where(and(eq(planChanges.userId, riderId), isNotNull(planChanges.undoUntil)))
      .orderBy(planChanges.position),
    newId: randomUUID,
  };
  return { planId, state };
}
