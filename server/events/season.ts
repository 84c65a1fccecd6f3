import { gte, sql, type SQLWrapper } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import type { LocalDate } from '@/domain/calendar';
import { calibrationRides, type OutdoorRide } from '@/domain/events/calibration';
import { eventOfGoal } from '@/domain/events/event';
import { loadToRecoverFrom } from '@/domain/events/recovery';
import { seasonEventOf } from '@/domain/events/season-event';
import type { Goal, SeasonEvent } from '@/domain/rider';

import { events } from '../db/schema/events';
import type { Subqueries } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';
import { outdoorRides, type StoredEvent, storedEvents } from './event-queries';

/** Longer than any event's recovery. */
const LOOK_BACK_DAYS = 14;

interface SeasonFacts {
  events: StoredEvent[];
  outdoorRides: OutdoorRide[];
}

export function seasonFacts(
  riderId: string | SQLWrapper,
  today: LocalDate | SQLWrapper,
): Subqueries<SeasonFacts> {
  const since = sql`${today}::date - ${LOOK_BACK_DAYS}::int`;
  return {
    events: storedEvents(riderId, gte(events.date, since)),
    outdoorRides: outdoorRides(riderId, since, today),
  };
}

/** The events that a plan for `goal` must respect, in date order. */
export function seasonEvents(
  stored: SeasonFacts,
  { today, profile }: Pick<RiderScope, 'today' | 'profile'>,
  goal: Goal,
): SeasonEvent[] {
  const goalDate = goal.kind === 'event' ? goal.eventDate : null;
  const kept = stored.events.filter(
    ({ priority, date }) => priority !== 'A' || date <= today || date === goalDate,
  );
  // The plan in force keeps its event until the plan for a newer goal is valid.
  const replaced =
    goal.kind === 'event' && goal.eventDate > today && !kept.some(({ date }) => date === goalDate)
      ? [{ ...eventOfGoal(goal), minutes: null, climbs: [], ride: null }]
      : [];
  const rides = calibrationRides(stored.outdoorRides, today);
  return sortBy([...kept, ...replaced], ['date']).map((event) => {
    const planned = seasonEventOf(event, profile, rides);
    return { ...planned, tss: loadToRecoverFrom(planned.tss, event.ride) };
  });
}
