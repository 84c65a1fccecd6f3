import {
  and,
  desc,
  eq,
  getTableColumns,
  gte,
  isNotNull,
  min,
  not,
  type SQL,
  sql,
  type SQLWrapper,
} from 'drizzle-orm';
import { omit, pick } from 'es-toolkit';

import type { EventSummary } from '@/contract/events';
import type { LocalDate } from '@/domain/calendar';
import { CALIBRATION, type OutdoorRide } from '@/domain/events/calibration';
import type { EventFacts } from '@/domain/events/event';

import { jsonRow, jsonRows } from '../db/json-select';
import { events } from '../db/schema/events';
import { rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { eventRideId } from './event-ride';

export type StoredEvent = EventSummary & EventFacts;

/** In date order, each with its ride. */
export function storedEvents(riderId: string | SQLWrapper, which: SQL | undefined): SQL<StoredEvent[]> {
  const ride = subquery
    .select(pick(getTableColumns(rides), ['id', 'durationSec', 'distanceM', 'tss']))
    .from(rides)
    .where(eq(rides.id, eventRideId));
  return jsonRows(
    subquery
      .select({ ...omit(getTableColumns(events), ['userId', 'altitudesM']), ride: jsonRow(ride) })
      .from(events)
      .where(and(eq(events.userId, riderId), which))
      .orderBy(events.date),
  );
}

/** What calibrates the events from `since` on, newest first. No ride is read unless one of them has a distance. */
export function outdoorRides(
  riderId: string | SQLWrapper,
  since: LocalDate | SQLWrapper,
  today: LocalDate | SQLWrapper,
): SQL<OutdoorRide[]> {
  const firstForecast = subquery
    .select({ date: min(sql`least(${events.date}, ${today})`) })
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
          eq(rides.userId, riderId),
          gte(rides.localDate, sql`${firstForecast} - ${CALIBRATION.days}::int`),
          gte(rides.distanceM, CALIBRATION.leastDistanceM),
          not(rides.isEbike),
          not(rides.isIndoor),
        ),
      )
      .orderBy(desc(rides.localDate), desc(rides.startAt)),
  );
}
