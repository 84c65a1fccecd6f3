import { addSeconds } from 'date-fns/addSeconds';
import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance } from 'fastify';

import { countCall, newestFirst, pageOf, type Site, type WithFields } from '../site';
import { failsToFetch, recordingOf, type StandInRide } from '../stand-in-ride';
import { admitBearer, callerOf } from '../tokens';

export const ACCESS_SEC = 6 * 3600;
export const READ_RIDES = 'activity:read_all';
export const SPORT_TYPES = { ride: 'Ride', ebike: 'EBikeRide', run: 'Run' };
const DROPOUT_EVERY_SEC = 1499;
const NOT_FOUND = stravaError('Record Not Found', 'Activity', 'id');

export function stravaError(message: string, resource: string, field: string, code = 'invalid'): object {
  return { message, errors: [{ resource, field, code }] };
}

function activityOf(ride: StandInRide): object {
  const { id, outing, utcOffsetSec, sport = 'ride', isManual = false, hasEstimatedPower = false } = ride;
  const { distanceM, elevationM, device, isIndoor = false } = recordingOf(ride);
  return {
    id: BigInt(id),
    name: outing.name ?? 'Ride',
    sport_type: SPORT_TYPES[sport],
    start_date: outing.start,
    // The wall clock, with a false Z.
    start_date_local: addSeconds(outing.start, utcOffsetSec),
    distance: distanceM,
    total_elevation_gain: elevationM,
    device_name: device,
    device_watts: !hasEstimatedPower,
    manual: isManual,
    trainer: isIndoor,
  };
}

function streamsOf(ride: StandInRide): object {
  const { points } = recordingOf(ride);
  const dropsOut = (index: number): boolean =>
    ride.recipe.kind === 'free' && (index + 1) % DROPOUT_EVERY_SEC === 0;
  const series = {
    time: points.map(({ time }) => time - getUnixTime(ride.outing.start)),
    watts: points.map(({ power }, index) => (dropsOut(index) ? null : power)),
    heartrate: points.map(({ hr }) => hr),
    cadence: points.map(({ cadence }) => cadence ?? null),
    moving: points.map(({ isStill }) => !isStill),
  };
  const recorded = Object.entries(series).filter(([, data]) => data.some((value) => value !== null));
  return Object.fromEntries(
    recorded.map(([type, data]) => [
      type,
      { data, series_type: 'time', original_size: data.length, resolution: 'high' },
    ]),
  );
}

export function registerStravaApi(api: FastifyInstance, site: Site): void {
  api.addHook('onRequest', async (request, reply) => {
    const { callLimit, refusesOurKeys } = site.switches;
    const { calls, isRefused } = countCall(site, 15 * 60);
    reply.headers({
      'x-ratelimit-limit': `${2 * callLimit},${20 * callLimit}`,
      'x-ratelimit-usage': `${calls},${calls}`,
      'x-readratelimit-limit': `${callLimit},${10 * callLimit}`,
      'x-readratelimit-usage': `${calls},${calls}`,
    });
    if (isRefused)
      return reply
        .code(429)
        .send(stravaError('Rate Limit Exceeded', 'Application', 'rate limit', 'exceeded'));
    if (refusesOurKeys)
      return reply.code(403).send(stravaError('Forbidden', 'Application', 'Status', 'Inactive'));

    const athlete = admitBearer(site, request, ACCESS_SEC)?.athlete;
    if (!athlete) return reply.code(401).send(stravaError('Authorization Error', 'Athlete', 'access_token'));
    if (!athlete.scopes.includes(READ_RIDES)) {
      return reply
        .code(401)
        .send(stravaError('Authorization Error', 'AccessToken', 'activity:read_permission', 'missing'));
    }
  });

  api.get<WithFields>('/athlete/activities', async (request) => {
    const { after } = request.query;
    const rides = newestFirst(callerOf(request).rides, (ride) => ride.outing.start);
    const listed = after
      ? rides.filter(({ outing }) => getUnixTime(outing.start) > Number(after)).reverse()
      : rides;
    return pageOf(listed, request.query).map(activityOf);
  });

  api.get<WithFields>('/activities/:id', async (request, reply) => {
    const ride = callerOf(request).rides.find(({ id }) => id === request.params.id);
    return ride ? activityOf(ride) : reply.code(404).send(NOT_FOUND);
  });

  api.get<WithFields>('/activities/:id/streams', async (request, reply) => {
    const ride = callerOf(request).rides.find(({ id }) => id === request.params.id);
    return !ride || ride.isManual || failsToFetch(ride) ? reply.code(404).send(NOT_FOUND) : streamsOf(ride);
  });
}
