import { and, eq, gt, ne, or, type SQL } from 'drizzle-orm';

import { eventOfGoal } from '@/domain/events/event';
import type { Goal } from '@/domain/rider';

import { type EventRow, events } from '../db/schema/events';
import { plans } from '../db/schema/plans';
import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';

export function dayTaken({ name }: Pick<EventRow, 'name'>): ApiError {
  return new ApiError(
    'invalid_input',
    `${name} is already on that day, and a day holds one event. Move or remove it first, or choose another day.`,
  );
}

function goalEventsAhead({ riderId, today }: RiderScope): SQL | undefined {
  return and(eq(events.userId, riderId), eq(events.priority, 'A'), gt(events.date, today));
}

/**
 * Makes the A event ahead that of `goal`. Its course and stated time last as long as its distance does. A different
 * event that the plan in force aims at stays for now, since the rider may yet go back to that plan.
 */
export async function saveGoalEvent(scope: RiderScope, goal: Goal): Promise<void> {
  const { tx, riderId } = scope;
  const event = goal.kind === 'event' ? eventOfGoal(goal) : undefined;
  const replaced = await tx
    .delete(events)
    .where(or(goalEventsAhead(scope), event && and(eq(events.userId, riderId), eq(events.date, event.date))))
    .returning();
  const isSame = ({ distanceM, name }: EventRow): boolean =>
    distanceM === event?.distanceM && (distanceM !== null || name === event.name);
  const saved = replaced.find(({ date }) => date === event?.date) ?? replaced.find(isSame);
  if (saved && saved.priority !== 'A') throw dayTaken(saved);
  if (event)
    await tx
      .insert(events)
      .values({ ...(saved && isSame(saved) && saved), ...event, id: saved?.id, userId: riderId });

  const [inForce] = await tx
    .select({ end: plans.end })
    .from(plans)
    .where(and(eq(plans.userId, riderId), eq(plans.status, 'active')));
  const aimedAt = replaced.find((row) => row !== saved && row.date === inForce?.end);
  if (aimedAt) await tx.insert(events).values(aimedAt);
}

/** Once the plan for `goal` is in force. */
export async function dropOtherGoalEvents(scope: RiderScope, goal: Goal): Promise<void> {
  const isOther = goal.kind === 'event' ? ne(events.date, goal.eventDate) : undefined;
  await scope.tx.delete(events).where(and(goalEventsAhead(scope), isOther));
}
