import { and, eq, gte, isNotNull } from 'drizzle-orm';
import { memoize, omit } from 'es-toolkit';

import type { RiderEvent } from '@/contract/events';
import { earliestOf, type LocalDate, plusDays } from '@/domain/calendar';
import { calibrationRides } from '@/domain/events/calibration';
import { drawnProfile, terrainOf } from '@/domain/events/course';
import { expectationOf, typicalLoad } from '@/domain/events/expectation';
import { fuelOf } from '@/domain/events/fuel';
import { pacingOf } from '@/domain/events/pacing';
import { preparationFor } from '@/domain/events/preparation';
import { readinessOf } from '@/domain/events/readiness';
import { thresholdsOn } from '@/domain/load/thresholds';

import type { Database } from '../db/database';
import { jsonRow, jsonRows } from '../db/json-select';
import { events } from '../db/schema/events';
import { profiles } from '../db/schema/riders';
import { selectOnce, subquery } from '../db/subquery';
import { found } from '../http/api-error';
import { readEntries } from '../thresholds/entries';
import { outdoorRides, storedEvents } from './event-queries';
import { readTraining } from './training';

const LISTED_DAYS_BACK = 365;

type EventForecast = Omit<RiderEvent, 'readiness' | 'preparation'>;

/** A past event is forecast from the thresholds and rides of the days before it, so riding it changes nothing. */
export async function readForecasts(
  db: Database,
  riderId: string,
  since: LocalDate,
  today: LocalDate,
): Promise<EventForecast[]> {
  const { weightKg, level, ftpW, thresholdHr, maxHr, isByFeel } = profiles;
  const [stored, entries] = await Promise.all([
    selectOnce(db, {
      events: storedEvents(riderId, gte(events.date, since)),
      courses: jsonRows(
        subquery
          .select({ id: events.id, altitudesM: events.altitudesM })
          .from(events)
          .where(and(eq(events.userId, riderId), gte(events.date, since), isNotNull(events.altitudesM))),
      ),
      rides: outdoorRides(riderId, since, today),
      profile: jsonRow(
        subquery
          .select({ weightKg, level, ftpW, thresholdHr, maxHr, isByFeel })
          .from(profiles)
          .where(eq(profiles.userId, riderId)),
      ),
    }),
    readEntries(db, riderId),
  ]);
  const profile = found(stored.profile, 'account');
  const ridesBefore = memoize((date: LocalDate) => calibrationRides(stored.rides, date));

  return stored.events.map((event) => {
    const rider =
      event.date < today ? { ...profile, ...thresholdsOn(entries, plusDays(event.date, -1)) } : profile;
    const expected = expectationOf(event, rider, ridesBefore(earliestOf(event.date, today)));
    const altitudesM = stored.courses.find(({ id }) => id === event.id)?.altitudesM ?? null;
    return {
      ...omit(event, ['climbs']),
      expected,
      tss: expected?.tss ?? typicalLoad(event, rider),
      profileM: altitudesM && drawnProfile(altitudesM),
      courseM: altitudesM && terrainOf(altitudesM).distanceM,
      pacing: expected && pacingOf(event, rider, expected.movingSec),
      fuel: expected && fuelOf(event, rider, expected.movingSec),
    };
  });
}

export async function readEvents(db: Database, riderId: string, today: LocalDate): Promise<RiderEvent[]> {
  const [forecasts, training] = await Promise.all([
    readForecasts(db, riderId, plusDays(today, -LISTED_DAYS_BACK), today),
    readTraining(db, riderId, today),
  ]);
  const toCome = forecasts
    .filter(({ date, ride }) => date >= today && !ride)
    .map(({ date, expected }) => ({ date, sec: expected?.movingSec ?? 0 }));
  const season = training && { ...training, events: forecasts, outings: [...training.outings, ...toCome] };

  return forecasts.map((event) => {
    const { date, expected } = event;
    if (!season || !expected || date < today) return { ...event, preparation: null, readiness: 'ready' };
    const preparation = preparationFor(date, expected, season);
    return {
      ...event,
      preparation,
      readiness: readinessOf(expected, preparation.longestRideSec, preparation.ctl),
    };
  });
}
