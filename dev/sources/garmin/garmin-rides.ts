import { randomUUID } from 'node:crypto';

import { getUnixTime } from 'date-fns/getUnixTime';
import type { FastifyInstance } from 'fastify';

import { encodeFitActivity } from '@/dev/rides/fit-activity';

import type { Athlete } from '../athletes';
import type { Site, WithFields } from '../site';
import { failsToFetch, recordingOf, type StandInRide } from '../stand-in-ride';
import { callerOf } from '../tokens';

const ACTIVITY_TYPES = { ride: 'ROAD_BIKING', ebike: 'E_BIKE_FITNESS', run: 'RUNNING' };

export function summaryNotice(
  athlete: Athlete,
  { id, outing, utcOffsetSec, sport = 'ride' }: StandInRide,
): object {
  return {
    userId: athlete.id,
    summaryId: id,
    activityId: BigInt(id),
    activityType: ACTIVITY_TYPES[sport],
    activityName: outing.name,
    deviceName: 'Edge 840',
    startTimeInSeconds: getUnixTime(outing.start),
    startTimeOffsetInSeconds: utcOffsetSec,
  };
}

export function fileNotice({ url }: Pick<Site, 'url'>, athlete: Athlete, ride: StandInRide): object {
  const callbackURL = `${url()}/wellness-api/rest/activityFile?id=${ride.id}&token=${randomUUID()}`;
  return { ...summaryNotice(athlete, ride), summaryId: `${ride.id}-file`, fileType: 'FIT', callbackURL };
}

export function registerGarminRides(api: FastifyInstance, site: Site): void {
  const spentTokens = new Set<string>();
  const backfilled = new Set<string>();

  api.get<WithFields>('/wellness-api/rest/activityFile', async (request, reply) => {
    const { id, token } = request.query;
    const ride = callerOf(request).rides.find((own) => own.id === id);
    if (!ride || spentTokens.has(token))
      return reply.code(410).send({ errorMessage: 'Invalid download token' });
    spentTokens.add(token);
    const file = encodeFitActivity(recordingOf(ride));
    if (!failsToFetch(ride)) return file;
    // The connection drops halfway, and the link is spent all the same.
    const { raw } = reply.hijack();
    raw
      .writeHead(200, { 'content-length': file.length })
      .write(file.subarray(0, file.length / 2), () => raw.destroy());
  });

  api.get('/wellness-api/rest/activities', async (_request, reply) =>
    reply.code(400).send({ errorMessage: 'InvalidPullTokenException failure' }),
  );

  api.get<WithFields>('/wellness-api/rest/backfill/activities', async (request, reply) => {
    const athlete = callerOf(request);
    if (!site.switches.isEnterprise) return reply.code(403).send({ errorMessage: 'Backfill is not enabled' });
    if (backfilled.has(athlete.id + request.url))
      return reply.code(409).send({ errorMessage: 'duplicate backfill' });
    backfilled.add(athlete.id + request.url);

    const { summaryStartTimeInSeconds: from, summaryEndTimeInSeconds: to } = request.query;
    const rides = athlete.rides.filter(
      ({ outing }) => getUnixTime(outing.start) >= Number(from) && getUnixTime(outing.start) < Number(to),
    );
    await site.notify({ activityFiles: rides.map((ride) => fileNotice(site, athlete, ride)) });
    return reply.code(202).send();
  });
}
