import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { and, eq } from 'drizzle-orm';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import { answerOffer } from '@/server/ability/offers';
import type { ServerContext } from '@/server/context';
import { abilities } from '@/server/db/schema/ability';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import { changeRider, type RiderScope } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';

import type { RideStyle } from '../rides/workout-ride';
import { withNewId } from '../sources/athletes';
import { localUpload, recordingOf, type RideUpload, type StandInRide } from '../sources/stand-in-ride';

const TRUE_FTP_W = 258;
const HILL_CLIMB = { kind: 'record', sec: 300, watts: 318 } as const;
/** Days of the plan, counted from its first Monday. */
const MISSED_DAY = 29;
const BAD_DAY = 8;

export interface Season {
  ctx: ServerContext;
  riderId: string;
  start: LocalDate;
  rides: StandInRide[];
}

export function addRides({ ctx, riderId, rides }: Season, uploads: RideUpload[]): Promise<void> {
  return changeRider(ctx, riderId, async (scope) => {
    for (const ride of uploads.map(withNewId)) {
      rides.push(ride);
      await storeRide(scope, { provider: 'strava', externalId: ride.id, recording: recordingOf(ride) });
    }
  });
}

function styleFor({ family, isKey }: WorkoutRow, day: number): RideStyle {
  if (day === BAD_DAY) return 'badly';
  if (family === 'test') return 'trainer';
  if (family === 'long_ride' || !isKey) return 'outdoors';
  return (['fading', 'trainer', 'outdoors'] as const)[day % 3];
}

async function acceptOffer(scope: RiderScope): Promise<void> {
  const [{ offer }] = await scope.tx.select().from(abilities).where(eq(abilities.userId, scope.riderId));
  if (offer?.kind === 'ftp') await answerOffer(scope, { kind: 'ftp', value: offer.value, accept: true });
}

export async function liveDay(season: Season, date: LocalDate): Promise<void> {
  const { ctx, riderId } = season;
  const day = daysBetween(season.start, date);
  const [workout] = await ctx.db
    .select()
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), eq(workouts.date, date)));
  if (!workout || day === MISSED_DAY) return;

  const { title: name, calibration, family } = workout;
  const outing = {
    name,
    start: addHours(parseISO(date), 7),
    seed: day,
    ftpW: Number(calibration.ftpW),
    trueFtpW: TRUE_FTP_W,
  };
  await addRides(season, [localUpload({ kind: 'workout', workout, style: styleFor(workout, day) }, outing)]);
  if (family === 'test') await changeRider(ctx, riderId, acceptOffer);
}

export function rideHillClimb(season: Season, date: LocalDate): Promise<void> {
  const outing = { name: 'Club hill climb', start: addHours(parseISO(date), 18), seed: 1, ftpW: TRUE_FTP_W };
  return addRides(season, [localUpload(HILL_CLIMB, outing)]);
}
