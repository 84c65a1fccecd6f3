import { and, desc, eq, type SQL, sql } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';

import { events } from '../db/schema/events';
import { rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';

const dayRides = alias(rides, 'day_rides');

/** In a query of `events`: the ride that is the event. Of several that day, the nearest in size, or else the hardest. */
export const eventRideId: SQL<string | null> = sql`${subquery
  .select({ id: dayRides.id })
  .from(dayRides)
  .where(and(eq(dayRides.userId, events.userId), eq(dayRides.localDate, events.date)))
  .orderBy(
    sql`abs(nullif(${dayRides.distanceM}, 0) - ${events.distanceM})`,
    desc(dayRides.tss),
    desc(dayRides.durationSec),
    dayRides.startAt,
  )
  .limit(1)}`;

/** In a query of `rides`: the name of the event that this ride is, or null. */
export const rideEventName: SQL<string | null> = ofRidesEvent(events.name);
export const rideEventId: SQL<string | null> = ofRidesEvent(events.id);

function ofRidesEvent(value: typeof events.name | typeof events.id): SQL<string | null> {
  return sql`${subquery
    .select({ value })
    .from(events)
    .where(
      and(eq(events.userId, rides.userId), eq(events.date, rides.localDate), eq(rides.id, eventRideId)),
    )}`;
}
