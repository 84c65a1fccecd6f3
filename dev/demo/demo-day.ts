import { randomUUID } from 'node:crypto';

import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { and, eq } from 'drizzle-orm';

import { daysBetween, type LocalDate } from '@/domain/calendar';
import type { TrainingZone } from '@/domain/plan/workout';
import { swap } from '@/domain/planner/actions';
import type { Feel } from '@/domain/ride/feel';
import { libraryWorkouts } from '@/domain/workouts/library';
import { answerOffer } from '@/server/ability/offers';
import type { ServerContext } from '@/server/context';
import { abilities } from '@/server/db/schema/ability';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import { stateFact } from '@/server/plans/state-fact';
import { changeRider, type RiderScope } from '@/server/riders/rider-scope';
import { rateRide } from '@/server/rides/edits';
import { readRideRow } from '@/server/rides/ride-detail';
import { storeRide } from '@/server/rides/store-ride';
import { readLibraryRider } from '@/server/workouts/alternatives';

import type { RideStyle } from '../rides/workout-ride';
import { withNewId } from '../sources/athletes';
import { localUpload, recordingOf, type RideUpload, type StandInRide } from '../sources/stand-in-ride';

const TRUE_FTP_W = 258;
const HILL_CLIMB = { kind: 'record', sec: 300, watts: 318 } as const;
/** Days of the plan, counted from its first Monday. */
const MISSED_DAY = 29;
const BAD_DAY = 8;
/** Library workouts that the rider takes in place of the coach's, so that most zones have a level. */
const SWAPS: Record<number, TrainingZone> = { 11: 'anaerobic', 18: 'vo2_max', 32: 'threshold' };
const FEELS: Record<RideStyle, Feel> = { exact: 2, outdoors: 2, trainer: 2, fading: 3, badly: 5 };

export interface Season {
  ctx: ServerContext;
  riderId: string;
  start: LocalDate;
  rides: StandInRide[];
}

export function addRides({ ctx, riderId, rides }: Season, uploads: RideUpload[], feel?: Feel): Promise<void> {
  return changeRider(ctx, riderId, async (scope) => {
    for (const ride of uploads.map(withNewId)) {
      rides.push(ride);
      const stored = await storeRide(scope, {
        provider: 'strava',
        externalId: ride.id,
        recording: recordingOf(ride),
      });
      if (feel && stored.outcome === 'added')
        await rateRide(scope, await readRideRow(scope.tx, riderId, stored.rideId), {
          actionId: randomUUID(),
          feel,
        });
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

async function workoutOn({ ctx, riderId }: Season, date: LocalDate): Promise<WorkoutRow | undefined> {
  const [workout] = await ctx.db
    .select()
    .from(workouts)
    .where(and(eq(workouts.userId, riderId), eq(workouts.date, date)));
  return workout;
}

async function swapWorkout(season: Season, date: LocalDate, zone: TrainingZone): Promise<void> {
  const { ctx, riderId } = season;
  const workout = await workoutOn(season, date);
  if (!workout) return;
  const rider = await readLibraryRider(ctx.db, riderId, date);
  const [{ recipe }] = libraryWorkouts({ zone, minutes: 75, challenge: 'right' }, rider);
  await stateFact({ ctx, rider: { id: riderId }, body: { actionId: randomUUID() } }, async (_, moment) => ({
    cause: swap(workout, moment, recipe),
    date,
  }));
}

export async function liveDay(season: Season, date: LocalDate): Promise<void> {
  const { ctx, riderId } = season;
  const day = daysBetween(season.start, date);
  if (day in SWAPS) await swapWorkout(season, date, SWAPS[day]);
  const workout = await workoutOn(season, date);
  if (!workout || day === MISSED_DAY) return;

  const { title: name, calibration, family } = workout;
  const outing = {
    name,
    start: addHours(parseISO(date), 7),
    seed: day,
    ftpW: Number(calibration.ftpW),
    trueFtpW: TRUE_FTP_W,
  };
  const style = styleFor(workout, day);
  await addRides(season, [localUpload({ kind: 'workout', workout, style }, outing)], FEELS[style]);
  if (family === 'test') await changeRider(ctx, riderId, acceptOffer);
}

export function rideHillClimb(season: Season, date: LocalDate): Promise<void> {
  const outing = { name: 'Club hill climb', start: addHours(parseISO(date), 18), seed: 1, ftpW: TRUE_FTP_W };
  return addRides(season, [localUpload(HILL_CLIMB, outing)], 4);
}
