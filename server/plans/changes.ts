import { and, desc, eq, lt, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { PlanChange } from '@/contract/plans';
import type { ReplyOf } from '@/contract/routes';
import { undoChange } from '@/domain/adaptation/undo';
import type { LocalDate } from '@/domain/calendar';

import type { Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { planChanges } from '../db/schema/plans';
import { selectOnce, subquery } from '../db/subquery';
import { found } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';
import { editPlan } from './edit-plan';

const PAGE_SIZE = 30;

/** Newest first. */
export function shownChanges(
  riderId: string | SQLWrapper,
  today: LocalDate | SQLWrapper,
  filter: SQL | undefined,
  limit: number,
): SQL<PlanChange[]> {
  const { id, madeOn, madeBy, title, cause, before, after, isUndone, undoUntil } = planChanges;
  const canUndo = sql<boolean>`coalesce(${undoUntil} >= ${today}, false)`;
  return jsonRows(
    subquery
      .select({ id, madeOn, madeBy, title, cause, before, after, isUndone, canUndo })
      .from(planChanges)
      .where(and(eq(planChanges.userId, riderId), filter))
      .orderBy(desc(planChanges.position))
      .limit(limit),
  );
}

async function readChange(
  db: Queryable,
  riderId: string,
  id: string,
): Promise<{ id: string; position: number; isUndone: boolean }> {
  const [change] = await db
    .select({ id: planChanges.id, position: planChanges.position, isUndone: planChanges.isUndone })
    .from(planChanges)
    .where(and(eq(planChanges.id, id), eq(planChanges.userId, riderId)));
  return found(change, 'change');
}

export async function readChanges(
  db: Queryable,
  riderId: string,
  today: LocalDate,
  cursor?: string,
): Promise<ReplyOf<'getPlanChanges'>> {
  const isOlder = cursor
    ? lt(planChanges.position, (await readChange(db, riderId, cursor)).position)
    : undefined;
  const { changes } = await selectOnce(db, { changes: shownChanges(riderId, today, isOlder, PAGE_SIZE + 1) });
  return {
    changes: changes.slice(0, PAGE_SIZE),
    nextCursor: changes.length > PAGE_SIZE ? changes[PAGE_SIZE - 1].id : null,
  };
}

/** Safe to send twice. */
export async function undo(scope: RiderScope, changeId: string): Promise<void> {
  const { id, isUndone } = await readChange(scope.tx, scope.riderId, changeId);
  if (!isUndone) await editPlan(scope, (state) => ({ state: undoChange(state, id) }));
}
