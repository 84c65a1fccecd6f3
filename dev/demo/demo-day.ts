import { addHours } from 'date-fns/addHours';
import { parseISO } from 'date-fns/parseISO';
import { and, eq } from 'drizzle-orm';

import { rescheduleWorkout } from '@/domain/adaptation/actions';
import { workoutsOn } from '@/domain/adaptation/plan-workouts';
import { daysBetween, type LocalDate, plusDays } from '@/domain/calendar';
import type { ServerContext } from '@/server/context';
import { type WorkoutRow, workouts } from '@/server/db/schema/plans';
import { editPlan } from '@/server/plans/edit-plan';
import { changeRider, type RiderScope, withRider } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';
import { answerDetectedFtp } from '@/server/thresholds/changes';
import { readDetectedFtp } from '@/server/thresholds/detected-ftp';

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

/** Pushes tomorrow's ride back a day, which leaves a riding day free for a make-up. */
function clearTomorrow(scope: RiderScope): Promise<unknown> {
  const [tomorrow, dayAfter] = [1, 2].map((days) => plusDays(scope.today, days));
  return editPlan(scope, (state) => rescheduleWorkout(state, workoutsOn(state, tomorrow)[0], dayAfter));
}

async function acceptDetectedFtp(scope: RiderScope): Promise<void> {
  const detected = await readDetectedFtp(scope.tx, scope.riderId, scope.today);
  if (detected) await answerDetectedFtp(scope, { watts: detected.watts, accept: true });
}

export async function liveDay(season: Season, date: LocalDate): Promise<void> {
  const { ctx, riderId } = season;
  const day = daysBetween(season.start, date);
  if (day === MISSED_DAY) await withRider(ctx, riderId, clearTomorrow);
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
  if (family === 'test') await changeRider(ctx, riderId, acceptDetectedFtp);
}

export function rideHillClimb(season: Season, date: LocalDate): Promise<void> {
  const outing = { name: 'Club hill climb', start: addHours(parseISO(date), 18), seed: 1, ftpW: TRUE_FTP_W };
  return addRides(season, [localUpload(HILL_CLIMB, outing)]);
}
