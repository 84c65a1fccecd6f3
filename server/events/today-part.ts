import { and, eq, gte, lte, or, sql, type SQLWrapper } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import type { EventSummary } from '@/contract/events';
import type { LocalDate } from '@/domain/calendar';
import { isRidden } from '@/domain/events/debrief';
import { type NextBlock, nextBlockAfter } from '@/domain/events/next-block';
import type { Goal } from '@/domain/rider';

import { events } from '../db/schema/events';
import type { Subqueries } from '../db/subquery';
import { type StoredEvent, storedEvents } from './event-queries';

interface EventPart {
  events: StoredEvent[];
}

/** The week ahead is there for a phone that reaches an event's morning offline. */
export function eventPart(riderId: SQLWrapper, today: SQLWrapper): Subqueries<EventPart> {
  const isDue = or(lte(events.date, sql`${today}::date + 7`), eq(events.priority, 'A'));
  return { events: storedEvents(riderId, and(gte(events.date, sql`${today}::date - 2`), isDue)) };
}

export function finishEventPart(
  part: EventPart,
  plan: { status: string; goal: Goal; end: LocalDate },
  today: LocalDate,
): { events: EventSummary[]; nextBlock: NextBlock | null } {
  const isOver =
    plan.end < today ||
    part.events.some((event) => event.priority === 'A' && event.date === plan.end && isRidden(event));
  return {
    events: part.events.map((event) => omit(event, ['climbs'])),
    nextBlock: isOver && plan.status !== 'generating' ? nextBlockAfter(plan.goal) : null,
  };
}
