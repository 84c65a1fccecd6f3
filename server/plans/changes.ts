import { and, between, desc, eq, lt, not, type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { PlanChange, SetDay } from '@/contract/plans';
import type { ReplyOf } from '@/contract/routes';
import type { ShownEffect } from '@/contract/workouts';
import type { LocalDate } from '@/domain/calendar';
import type { Change, Effect } from '@/domain/plan/changes';
import { changeWords, effectWords } from '@/domain/planner/change-words';

import type { Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { planChanges } from '../db/schema/plans';
import { selectOnce, subquery } from '../db/subquery';
import { ApiError, found } from '../http/api-error';
import { saveAvailability } from '../riders/availability';
import type { RiderScope } from '../riders/rider-scope';

const PAGE_SIZE = 30;
const LISTED_FIELDS = ['id', 'madeOn', 'cause', 'words', 'effects', 'makeUp', 'undoUntil'] as const;

export type ListedChange = Pick<Change, (typeof LISTED_FIELDS)[number]>;

function standsFor(riderId: string | SQLWrapper): SQL | undefined {
  return and(eq(planChanges.userId, riderId), not(planChanges.isUndone), not(planChanges.isSuperseded));
}

/** Newest first. */
export function listedChanges(
  riderId: string | SQLWrapper,
  filter: SQL | undefined,
  limit: number,
): SQL<ListedChange[]> {
  return jsonRows(
    subquery
      .select(pick(planChanges, LISTED_FIELDS))
      .from(planChanges)
      .where(and(standsFor(riderId), filter))
      .orderBy(desc(planChanges.position))
      .limit(limit),
  );
}

/** The dates to which the rider has given other than their usual time. */
export function setDaysBetween(
  riderId: string | SQLWrapper,
  from: LocalDate | SQLWrapper,
  to: LocalDate | SQLWrapper,
): SQL<SetDay[]> {
  const { id, cause, lastDay } = planChanges;
  const date = sql<LocalDate>`(${cause} ->> 'date')::date`;
  return jsonRows(
    subquery
      .select({
        changeId: id,
        date,
        minutes: sql<number>`${cause} -> 'minutes'`,
        isGroupRide: sql<boolean>`${cause} -> 'isGroupRide'`,
      })
      .from(planChanges)
      .where(
        and(
          standsFor(riderId),
          sql`${lastDay} >= ${from} and ${cause} ->> 'kind' = 'day'`,
          between(date, from, to),
        ),
      )
      .orderBy(date),
  );
}

/** Given `today`, the coming days go by their weekday alone. */
export function shownEffects(effects: Effect[], today?: LocalDate): ShownEffect[] {
  return effects
    .filter(({ isOutdated }) => !isOutdated)
    .map((effect) => ({ ...omit(effect, ['isOutdated', 'eventName']), ...effectWords(effect, today) }));
}

export function shownChange(change: ListedChange, today: LocalDate): PlanChange {
  const { id, madeOn, effects, undoUntil } = change;
  return {
    id,
    madeOn,
    ...changeWords(change, today),
    effects: shownEffects(effects),
    canUndo: (undoUntil ?? '') >= today,
  };
}

async function readChange(
  db: Queryable,
  riderId: string,
  id: string,
): Promise<typeof planChanges.$inferSelect> {
  const [change] = await db
    .select()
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
  const { changes } = await selectOnce(db, { changes: listedChanges(riderId, isOlder, PAGE_SIZE + 1) });
  return {
    changes: changes.slice(0, PAGE_SIZE).map((change) => shownChange(change, today)),
    nextCursor: changes.length > PAGE_SIZE ? changes[PAGE_SIZE - 1].id : null,
  };
}

/** Safe to send twice. */
export async function undo(scope: RiderScope, id: string): Promise<void> {
  const {
    id: changeId,
    isUndone,
    isSuperseded,
    undoUntil,
    cause,
  } = await readChange(scope.tx, scope.riderId, id);
  if (isUndone) return;
  if ((undoUntil ?? '') < scope.today || (cause.kind === 'availability' && isSuperseded))
    throw new ApiError(
      'no_longer_applies',
      "That change can't be undone: its day has passed, or it has been ridden or replaced.",
    );
  if (cause.kind === 'availability') await saveAvailability(scope, cause.before);
  scope.causes.push({ kind: 'undo', changeId });
}
