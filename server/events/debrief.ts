import { and, between, count, eq, min, sql } from 'drizzle-orm';

import type { Debrief } from '@/contract/events';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { reviewPacing } from '@/domain/events/debrief';
import { thresholdsOn } from '@/domain/load/thresholds';

import { readLevelsOn } from '../ability/read-ability';
import type { Database } from '../db/database';
import { plans } from '../db/schema/plans';
import { rides } from '../db/schema/rides';
import { readLoads } from '../fitness/loads';
import { readRideRow } from '../rides/ride-detail';
import { readSamples } from '../rides/streams';
import { readEntries } from '../thresholds/entries';
import { readForecasts } from './read-events';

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

/** A season starts with the first version of the plan that ends on `end`. */
async function readSeasonReview(db: Database, riderId: string, end: LocalDate): Promise<Debrief['season']> {
  const [{ start }] = await db
    .select({ start: min(plans.start) })
    .from(plans)
    .where(and(eq(plans.userId, riderId), eq(plans.end, end)));
  if (!start) return null;

  const [entries, { days, firstRideDate }, [totals], levelsBefore, levelsAfter] = await Promise.all([
    readEntries(db, riderId),
    readLoads(db, riderId, plusDays(start, -1), end),
    db
      .select({ rides: count(), riddenSec: sql<number>`coalesce(sum(${rides.durationSec}), 0)::int` })
      .from(rides)
      .where(and(eq(rides.userId, riderId), between(rides.localDate, start, end))),
    readLevelsOn(db, riderId, start),
    readLevelsOn(db, riderId, end),
  ]);
  const hadRidden = firstRideDate !== null && firstRideDate < start;
  return {
    ...totals,
    start,
    ftpW: { before: thresholdsOn(entries, start).ftpW, after: thresholdsOn(entries, end).ftpW },
    ctl: { before: hadRidden ? days[0].ctl : null, after: days[days.length - 1].ctl },
    levels: levelsAfter.map(({ zone, level }) => ({
      zone,
      before: levelsBefore.find((each) => each.zone === zone)?.level ?? null,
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
