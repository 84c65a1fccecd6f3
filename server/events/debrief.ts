import { and, between, count, eq, exists, min, or, sql } from 'drizzle-orm';

import type { Debrief } from '@/contract/events';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { reviewPacing } from '@/domain/events/debrief';
import { thresholdsOn } from '@/domain/load/thresholds';

import { readLevelsOn } from '../ability/read-ability';
import type { Database } from '../db/database';
import { events } from '../db/schema/events';
import { plans } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { subquery } from '../db/subquery';
import { readLoads } from '../fitness/loads';
import { readRideRow } from '../rides/ride-detail';
import { readSamples } from '../rides/streams';
import { readEntries } from '../thresholds/entries';
import { readForecasts } from './read-events';

/** A zone with no level at the start counts from the one that these first days showed. */
const FIRST_LEVELS_DAYS = 14;

async function readPacing(
  db: Database,
  riderId: string,
  date: LocalDate,
  today: LocalDate,
): Promise<Debrief['pacing']> {
  const [event] = await readForecasts(db, riderId, date, today);
  if (event?.date !== date || !event.ride) return null;
  const samples = await readSamples(db, await readRideRow(db, riderId, event.ride.id));
  return reviewPacing(event, samples, event.pacing?.overall ?? null);
}

/** A season ends with an A event or with the plan in force, and starts with the first plan that aimed at that day. */
async function readSeasonReview(db: Database, riderId: string, end: LocalDate): Promise<Debrief['season']> {
  const goalEvent = subquery
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.userId, riderId), eq(events.date, end), eq(events.priority, 'A')));
  const [season] = await db
    .select({ start: min(plans.start) })
    .from(plans)
    .where(and(eq(plans.userId, riderId), eq(plans.end, end)))
    .having(or(sql`bool_or(${eq(plans.status, 'active')})`, exists(goalEvent)));
  const start = season?.start;
  if (!start) return null;

  const [entries, { days }, [totals], levelsAfter, ...firstLevels] = await Promise.all([
    readEntries(db, riderId),
    readLoads(db, riderId, plusDays(start, -1), end),
    db
      .select({ rides: count(), riddenSec: sql<number>`coalesce(sum(${rides.durationSec}), 0)::int` })
      .from(rides)
      .where(and(eq(rides.userId, riderId), between(rides.localDate, start, end))),
    readLevelsOn(db, riderId, end),
    readLevelsOn(db, riderId, start),
    readLevelsOn(db, riderId, plusDays(start, FIRST_LEVELS_DAYS)),
  ]);
  return {
    ...totals,
    start,
    ftpW: { before: thresholdsOn(entries, start).ftpW, after: thresholdsOn(entries, end).ftpW },
    ctl: { before: days[0].ctl, after: days[days.length - 1].ctl },
    levels: levelsAfter.map(({ zone, level }) => ({
      zone,
      before: firstLevels.flat().find((each) => each.zone === zone)?.level ?? null,
      after: level,
    })),
  };
}

export async function readDebrief(
  db: Database,
  riderId: string,
  date: LocalDate,
  today: LocalDate,
): Promise<Debrief> {
  if (date > today) return { pacing: null, season: null };
  const [pacing, season] = await Promise.all([
    readPacing(db, riderId, date, today),
    readSeasonReview(db, riderId, date),
  ]);
  return { pacing, season };
}
