import { and, eq, gte } from 'drizzle-orm';
import { groupBy } from 'es-toolkit';

import type { Plan, PlanWeek } from '@/contract/plans';
import type { Workout } from '@/contract/workouts';
import { writerOf } from '@/domain/adaptation/model-weeks';
import { plannedOnce, progressOf } from '@/domain/adaptation/progress';
import { type LocalDate, mondayOf } from '@/domain/calendar';
import type { OutlineWeek } from '@/domain/plan/coach';
import { intensityMix } from '@/domain/plan/intensity';

import type { Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { plans, timeOff, workouts } from '../db/schema/plans';
import { selectOnce, subquery } from '../db/subquery';
import { shownWorkouts } from '../workouts/shown-workouts';
import { isCurrentPlanOf, timeOffFields } from './load-plan';
import { currentVersions, planHead } from './plan-head';

function planWeek(week: OutlineWeek, weekWorkouts: Workout[] = []): PlanWeek {
  const { plannedTss, completedTss } = progressOf(weekWorkouts);
  return {
    ...week,
    plannedTss,
    completedTss,
    ...intensityMix(plannedOnce(weekWorkouts).flatMap(({ steps }) => steps)),
  };
}

/** One statement, so that a plan being replaced is never seen half old and half new. */
export async function readPlan(db: Queryable, riderId: string, today: LocalDate): Promise<Plan> {
  const { start, outline, tradeOffs, assumed, modelWroteThrough, version } = plans;
  const planStart = subquery
    .select({ start })
    .from(plans)
    .where(isCurrentPlanOf(riderId))
    .orderBy(version)
    .limit(1);
  const {
    versions,
    seasons: [season],
    ...calendar
  } = await selectOnce(db, {
    versions: currentVersions(riderId),
    seasons: jsonRows(
      subquery
        .select({ outline, tradeOffs, assumed, modelWroteThrough })
        .from(plans)
        .where(isCurrentPlanOf(riderId))
        .orderBy(version),
    ),
    workouts: shownWorkouts(riderId, gte(workouts.date, planStart)),
    timeOff: jsonRows(
      subquery
        .select(timeOffFields)
        .from(timeOff)
        .where(and(eq(timeOff.userId, riderId), gte(timeOff.to, planStart)))
        .orderBy(timeOff.from),
    ),
  });

  const head = planHead(versions);
  const { completedTss, plannedTss } = progressOf(calendar.workouts);
  const byWeek = groupBy(calendar.workouts, ({ date }) => mondayOf(date));
  return {
    ...head,
    ...calendar,
    completedTss,
    plannedTss,
    writtenBy: writerOf({ ...season, ...head }, today),
    assumedCtl: season.assumed.ctl,
    tradeOffs: season.tradeOffs,
    weeks: season.outline.map((week) => planWeek(week, byWeek[week.monday])),
  };
}
