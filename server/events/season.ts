import { gte } from 'drizzle-orm';
import { sortBy } from 'es-toolkit';

import { plusDays } from '@/domain/calendar';
import { calibrationRides } from '@/domain/events/calibration';
import { eventOfGoal } from '@/domain/events/event';
import { loadToRecoverFrom } from '@/domain/events/recovery';
import { seasonEventOf } from '@/domain/events/season-event';
import type { Goal, SeasonEvent } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { events } from '../db/schema/events';
import { selectOnce } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';
import { outdoorRides, storedEvents } from './event-queries';

/** Longer than any event's recovery. */
const LOOK_BACK_DAYS = 14;

/** The events that a plan for `goal` must respect, in date order. */
export async function readSeasonEvents(
  { tx, riderId, today, profile }: Pick<RiderScope, 'riderId' | 'today' | 'profile'> & { tx: Queryable },
  goal: Goal,
): Promise<SeasonEvent[]> {
  const since = plusDays(today, -LOOK_BACK_DAYS);
  const stored = await selectOnce(tx, {
    events: storedEvents(riderId, gte(events.date, since)),
    rides: outdoorRides(riderId, since, today),
  });
  const goalDate = goal.kind === 'event' ? goal.eventDate : null;
  const kept = stored.events.filter(
    ({ priority, date }) => priority !== 'A' || date <= today || date === goalDate,
  );
  // The plan in force keeps its event until the plan for a newer goal is valid.
  const replaced =
    goal.kind === 'event' && goal.eventDate > today && !kept.some(({ date }) => date === goalDate)
      ? [{ ...eventOfGoal(goal), minutes: null, climbs: [], ride: null }]
      : [];
  const rides = calibrationRides(stored.rides, today);
  return sortBy([...kept, ...replaced], ['date']).map((event) => {
    const planned = seasonEventOf(event, profile, rides);
    return { ...planned, tss: loadToRecoverFrom(planned.tss, event.ride) };
  });
}
