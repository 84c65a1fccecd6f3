import { and, between, eq, getTableColumns, isNull, not, sql, sum } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import type { ActionResult } from '@/contract/workouts';
import { type LocalDate, mondayOf, plusDays } from '@/domain/calendar';
import type { Cause } from '@/domain/plan/changes';
import { warningText } from '@/domain/plan/warnings';
import { type Moment, PlanRefusal } from '@/domain/planner/actions';

import type { ServerContext } from '../context';
import { oncePerConnection } from '../db/database';
import { placeholdersFor } from '../db/placeholders';
import { plans, workoutActions, workouts } from '../db/schema/plans';
import { ApiError } from '../http/api-error';
import { type RiderScope, withRider } from '../riders/rider-scope';
import { shownEffects } from './changes';
import { isCurrentPlanOf } from './plan-head';

export interface ActionCall {
  ctx: ServerContext;
  rider: { id: string };
  body: { actionId: string; madeOn?: LocalDate; isPreview?: boolean };
}

class Rehearsed<Result> extends Error {
  constructor(readonly result: Result) {
    super('A rehearsal rolls back.');
  }
}

/** Does `work` under the rider's lock and then rolls it back, so that a preview can't differ from the real thing. */
export function rehearse<Result>(
  ctx: ServerContext,
  riderId: string,
  work: (scope: RiderScope) => Promise<Result>,
): Promise<Result> {
  return withRider(ctx, riderId, async (scope): Promise<Result> => {
    throw new Rehearsed(await work(scope));
  }).catch((error) => {
    if (error instanceof Rehearsed) return error.result;
    throw error;
  });
}

const weekTotal = oncePerConnection((db) =>
  db
    .select({ sec: sum(workouts.plannedSec).mapWith(Number) })
    .from(workouts)
    .where(
      and(
        eq(workouts.userId, sql.placeholder('riderId')),
        between(workouts.date, sql.placeholder('monday'), sql.placeholder('sunday')),
        not(workouts.isSkipped),
        isNull(workouts.madeUpOn),
      ),
    )
    .prepare('week_total'),
);

/** `date` is the day whose week is totalled. */
async function resultOf(scope: RiderScope, cause: Cause | null, date: LocalDate): Promise<ActionResult> {
  const { tx, riderId, today } = scope;
  if (cause) scope.causes.push(cause);
  const change = (await scope.ctx.recompute(scope)).logged.find((each) => each.cause === cause);
  const effects = change?.effects ?? [];

  const monday = mondayOf(date);
  const [{ sec }] = await weekTotal(tx).execute({ riderId, monday, sunday: plusDays(monday, 6) });
  const afterSec = sec ?? 0;
  const addedSec = sumBy(
    effects.filter((effect) => mondayOf(effect.date) === monday),
    ({ before, after }) => (after?.sec ?? 0) - (before?.sec ?? 0),
  );
  return {
    changeId: change?.id ?? null,
    warnings: change?.warnings.map(warningText) ?? [],
    effects: shownEffects(effects, today),
    week: { beforeSec: afterSec - addedSec, afterSec },
  };
}

const planAndAction = oncePerConnection((db) => {
  const [riderId, actionId] = ['riderId', 'actionId'].map(sql.placeholder);
  return db
    .select({ start: plans.start, end: plans.end, applied: workoutActions.result })
    .from(plans)
    .leftJoin(workoutActions, and(eq(workoutActions.userId, riderId), eq(workoutActions.actionId, actionId)))
    .where(isCurrentPlanOf(riderId))
    .orderBy(plans.version)
    .limit(1)
    .prepare('plan_and_action');
});

const saveAction = oncePerConnection((db) =>
  db
    .insert(workoutActions)
    .values(placeholdersFor(getTableColumns(workoutActions)))
    .prepare('save_action'),
);

/** Writes the fact that `decide` gives, and recomputes. An action that arrives again gets its first reply, and changes nothing. */
export function stateFact(
  { ctx, rider, body: { actionId, madeOn, isPreview } }: ActionCall,
  decide: (scope: RiderScope, moment: Moment) => Promise<{ cause: Cause | null; date: LocalDate }>,
): Promise<ActionResult> {
  return (isPreview ? rehearse : withRider)(ctx, rider.id, async (scope) => {
    const { tx, today } = scope;
    const [{ applied, ...plan }] = await planAndAction(tx).execute({ riderId: rider.id, actionId });
    if (applied) return applied;

    const { cause, date } = await decide(scope, { today, madeOn, plan }).catch((error) => {
      throw error instanceof PlanRefusal ? new ApiError(error.code, error.message) : error;
    });
    const result = await resultOf(scope, cause, date);
    await saveAction(tx).execute({ userId: rider.id, actionId, result });
    return result;
  });
}
