import { and, desc, eq, exists, getTableColumns, gte, isNotNull, not, type SQL, sql } from 'drizzle-orm';
import { omit, sortBy } from 'es-toolkit';

import { type LocalDate, plusDays } from '@/domain/calendar';
import { CALIBRATION, type OutdoorRide } from '@/domain/events/calibration';
import { eventOfGoal } from '@/domain/events/event';
import { seasonEventOf } from '@/domain/events/season-event';
import type { Goal, SeasonEvent } from '@/domain/rider';

import type { Queryable } from '../db/database';
import { jsonRows } from '../db/json-select';
import { events } from '../db/schema/events';
import { rides } from '../db/schema/rides';
import { selectOnce, subquery } from '../db/subquery';
import type { RiderScope } from '../riders/rider-scope';

/** Longer than any event's recovery. */
const LOOK_BACK_DAYS = 14;

/** Read only for a rider who has an event with a distance from `since` on. */
function outdoorRides(riderId: string, since: LocalDate): SQL<OutdoorRide[]> {
  const sizedEvents = subquery
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.userId, riderId), gte(events.date, since), isNotNull(events.distanceM)));
  return jsonRows(
    subquery
      .select({
        date: rides.localDate,
        distanceM: rides.distanceM,
        climbM: rides.elevationM,
        movingSec: rides.durationSec,
        np: sql<number | null>`case when ${rides.isPowerStream} then ${rides.np} end`,
      })
      .from(rides)
      .where(
        and(
          exists(sizedEvents),
          eq(rides.userId, riderId),
          gte(rides.localDate, plusDays(since, -CALIBRATION.days)),
          gte(rides.distanceM, CALIBRATION.leastDistanceM),
          not(rides.isEbike),
        ),
      )
      .orderBy(desc(rides.localDate), desc(rides.startAt)),
  );
}

/** The events that a plan for `goal` must respect, in date order. */
export async function readSeason(
  { tx, riderId, today, profile }: Pick<RiderScope, 'riderId' | 'today' | 'profile'> & { tx: Queryable },
  goal: Goal,
): Promise<SeasonEvent[]> {
  const since = plusDays(today, -LOOK_BACK_DAYS);
  const stored = await selectOnce(tx, {
    events: jsonRows(
      subquery
        .select(omit(getTableColumns(events), ['userId', 'altitudesM']))
        .from(events)
        .where(and(eq(events.userId, riderId), gte(events.date, since))),
    ),
    rides: outdoorRides(riderId, since),
  });
  const goalDate = goal.kind === 'event' ? goal.eventDate : null;
  const kept = stored.events.filter(
    ({ priority, date }) => priority !== 'A' || date <= today || date === goalDate,
  );
  // The plan in force keeps its event until the plan for a newer goal is valid.
  const replaced =
    goal.kind === 'event' && goal.eventDate >= since && !kept.some(({ date }) => date === goalDate)
      ? [{ ...eventOfGoal(goal), minutes: null, climbs: [] }]
      : [];
  return sortBy([...kept, ...replaced], ['date']).map((event) => seasonEventOf(event, profile, stored.rides));
}
