// Rides made in the app: logged by hand, or recorded by its player.
import { TZDate, tzOffset } from '@date-fns/tz';
import { addHours } from 'date-fns/addHours';
import { min } from 'date-fns/min';
import { and, between, eq } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';

import { MAX_RECORDED_RIDE_BYTES, type rideRoutes } from '@/contract/rides';
import type { CheckedInput } from '@/contract/route';
import { type LocalDate, plusDays } from '@/domain/calendar';
import { isLoggedAs } from '@/domain/ride/duplicates';
import { cleanLabel } from '@/domain/ride/label';
import { isRefusal } from '@/domain/ride/refusal';

import { workouts } from '../db/schema/plans';
import { rideCopies, type RideRow, rides } from '../db/schema/rides';
import { ApiError } from '../http/api-error';
import { receiveFile } from '../ride-files/receive-file';
import type { RiderScope } from '../riders/rider-scope';
import { withinReachOf } from '../scores/matching';
import { joinRide, startRide, staysDeleted } from './add-copy';
import { type ArrivingRide, readArrivals, timeZoneAt } from './arrival';
import { copiesFrom, type NewCopy } from './copies';
import { chooseFor } from './edits';
import { readRideRow } from './ride-detail';
import { storeRide } from './store-ride';

type LoggedRide = CheckedInput<typeof rideRoutes.logRide>['body'];
type RecordedDetails = CheckedInput<typeof rideRoutes.saveRide>['query'];

const NOTHING_RECORDED = {
  ...{ url: null, device: null, utcOffsetSec: null, isEbike: false, isIndoor: false, isVirtual: false },
  ...{ stretches: [], powerStream: null, hrStream: null, distanceM: 0, elevationM: 0, avgCadence: null },
  ...{ avgPower: null, np: null, powerSec: 0, isPowerStream: false, bestWatts: [] },
  ...{ avgHr: null, hrSec: 0, hrAtBest10Min: null, best20MinHr: null },
};

/** Nothing if the workout has left the plan, or that day, since the rider saw it. The ride stands without it. */
async function workoutNear(
  { tx, riderId }: RiderScope,
  date: LocalDate,
  workoutId?: string | null,
): Promise<{ id: string; title: string } | undefined> {
  if (!workoutId) return undefined;
  const isNear = between(workouts.date, ...withinReachOf([date]));
  const [workout] = await tx
    .select({ id: workouts.id, title: workouts.title })
    .from(workouts)
    .where(and(eq(workouts.id, workoutId), eq(workouts.userId, riderId), isNear));
  return workout;
}

function midnightBefore(date: LocalDate, timeZone: string): Date {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(+new TZDate(year, month - 1, day, timeZone));
}

function loggedCopy({ riderId, profile, now }: RiderScope, logged: LoggedRide, name: string): NewCopy {
  const timeZone = timeZoneAt(profile, new Date(`${logged.date}T12:00Z`));
  const startAt = midnightBefore(logged.date, timeZone);
  const claimedAt = new Date(logged.loggedAt ?? now);
  const loggedAt = claimedAt > startAt ? min([claimedAt, now]) : now;
  const endAt = min([loggedAt, midnightBefore(plusDays(logged.date, 1), timeZone)]);
  return {
    ...NOTHING_RECORDED,
    userId: riderId,
    provider: 'manual',
    externalId: logged.actionId.toLowerCase(),
    name,
    startAt,
    // On the day that the clocks go back, the 25th hour would read as tomorrow.
    endAt: min([endAt, addHours(startAt, 24)]),
    arrivedAt: loggedAt,
    homeOffsetSec: tzOffset(timeZone, startAt) * 60,
    durationSec: logged.minutes * 60,
  };
}

/** The ride that has completed the same workout, or a recording that arrived while the phone was offline. */
async function alreadyRidden(
  { tx, riderId }: RiderScope,
  logged: NewCopy,
  date: LocalDate,
  workoutId?: string,
): Promise<RideRow | undefined> {
  const ofTheDay = await tx
    .select({ ride: rides, copy: rideCopies })
    .from(rides)
    .innerJoin(rideCopies, eq(rideCopies.rideId, rides.id))
    .where(and(eq(rides.userId, riderId), eq(rides.localDate, date)));
  const isUnseen = ({ provider, arrivedAt }: NewCopy): boolean =>
    provider !== 'manual' && Number(arrivedAt) > Number(logged.arrivedAt);
  const seenIds = ofTheDay.filter(({ copy }) => !isUnseen(copy)).map(({ ride }) => ride.id);
  return ofTheDay.find(
    ({ ride, copy }) =>
      ride.plannedWorkoutId === workoutId || (!seenIds.includes(ride.id) && isLoggedAs(copy, logged)),
  )?.ride;
}

export async function logRide(scope: RiderScope, logged: LoggedRide): Promise<{ id: string }> {
  if (logged.date > scope.today)
    throw new ApiError('invalid_input', "A ride can't be logged before its day.");
  const workout = await workoutNear(scope, logged.date, logged.workoutId);
  const copy = loggedCopy(scope, logged, workout?.title ?? 'Ride');
  const [sentBefore] = await scope.tx
    .select({ id: rideCopies.rideId })
    .from(rideCopies)
    .where(copiesFrom(rideCopies, scope.riderId, 'manual', [copy.externalId]));
  if (sentBefore) return sentBefore;
  if (await staysDeleted(scope, copy)) throw new ApiError('no_longer_applies', 'You have deleted this ride.');

  const ridden = await alreadyRidden(scope, copy, logged.date, workout?.id);
  const id = await (ridden ? joinRide(scope, copy, [ridden.id]) : startRide(scope, copy));
  await chooseFor(scope, id, {
    feel: logged.feel,
    ownName: cleanLabel(logged.name ?? null) ?? ridden?.ownName,
    ...(workout && !ridden?.plannedWorkoutId && { linkedWorkoutId: workout.id, isUnlinked: false }),
  });
  return { id };
}

/** The ride in the request's one file. */
export async function receiveRecording(request: FastifyRequest, name?: string): Promise<ArrivingRide[]> {
  const bytes = await receiveFile(request, MAX_RECORDED_RIDE_BYTES, 'A recorded ride');
  const arrivals = await readArrivals([bytes], { name: name ?? null, sport: '' }, MAX_RECORDED_RIDE_BYTES);
  if (isRefusal(arrivals)) throw new ApiError('invalid_input', arrivals.refusal);
  return arrivals;
}

/** When the file is sent again, a rating or a link that the rider has given its ride since then stands. */
export async function saveRecordedRide(
  scope: RiderScope,
  arrivals: ArrivingRide[],
  { workoutId, feel }: RecordedDetails,
): Promise<{ id: string }> {
  const stored = await storeRide(scope, arrivals[0]);
  if (stored.outcome === 'refused') throw new ApiError('invalid_input', stored.reason);
  // A recording that was resumed many hours later holds a second ride.
  for (const later of arrivals.slice(1)) await storeRide(scope, later);

  const ride = await readRideRow(scope.tx, scope.riderId, stored.rideId);
  const workout = ride.isUnlinked ? undefined : await workoutNear(scope, ride.localDate, workoutId);
  await chooseFor(scope, ride.id, {
    feel: ride.feelActionIds.length === 0 && feel ? feel : ride.feel,
    linkedWorkoutId: ride.linkedWorkoutId ?? workout?.id,
  });
  return { id: ride.id };
}
