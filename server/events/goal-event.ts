import { and, eq, gt, or } from 'drizzle-orm';

import { eventOfGoal } from '@/domain/events/event';
import type { Goal } from '@/domain/rider';

import { type EventRow, events } from '../db/schema/events';
import { ApiError } from '../http/api-error';
import type { RiderScope } from '../riders/rider-scope';

export function dayTaken({ name }: Pick<EventRow, 'name'>): ApiError {
  return new ApiError(
    'invalid_input',
    `${name} is already on that day, and a day holds one event. Move or remove it first, or choose another day.`,
  );
}

/** Makes the A event ahead that of `goal`. Its course and stated time last as long as its distance does. */
export async function saveGoalEvent({ tx, riderId, today }: RiderScope, goal: Goal): Promise<void> {
  const event = goal.kind === 'event' ? eventOfGoal(goal) : undefined;
  const isAhead = and(eq(events.priority, 'A'), gt(events.date, today));
  const replaced = await tx
    .delete(events)
    .where(and(eq(events.userId, riderId), or(isAhead, event && eq(events.date, event.date))))
    .returning();
  if (!event) return;
  const saved = replaced.find(({ date }) => date === event.date) ?? replaced.at(0);
  if (saved && saved.priority !== 'A') throw dayTaken(saved);

  const isSame =
    saved?.distanceM === event.distanceM && (event.distanceM !== null || saved.name === event.name);
  await tx.insert(events).values({ ...(isSame && saved), ...event, id: saved?.id, userId: riderId });
}
