import { answerConsent, type ConsentChoice } from '@/dev/sources/answer-consent';
import { startSourceStandIns } from '@/dev/sources/source-stand-ins';
import type { StandInOptions } from '@/dev/sources/stand-in';
import type { RideUpload } from '@/dev/sources/stand-in-ride';
import { SOURCE_PROVIDERS, type SourceProvider } from '@/domain/ride/recording';
import { connections, sourcePauses } from '@/server/db/schema/sources';
import { users } from '@/server/db/schema/users';
import { connectionOf } from '@/server/sources/links/connection-list';
import { queueCatchUps } from '@/server/sources/sync/catch-up';

import type { AnswerChanges } from '../builders/onboarding';
import type { Spell } from '../builders/recording';
import { startTestServer, TEST_START, type TestRider } from './test-server';
import { rideAt } from './training';

export const RETURN_URL = 'pacewright://connect';
export const RIDE_SCOPE = { strava: 'activity:read_all', garmin: 'ACTIVITY_EXPORT', wahoo: 'workouts_read' };
export const THIS_MORNING = '2027-03-01T06:00:00Z';

export function upload(
  start: string,
  spells: Spell[] = [{ sec: 600, power: 200 }],
  changes: Partial<RideUpload> = {},
): RideUpload {
  return {
    recipe: { kind: 'recorded', recording: rideAt(start, spells) },
    outing: { start: new Date(start), seed: 1, ftpW: 250, name: 'Lanes' },
    utcOffsetSec: 3600,
    ...changes,
  };
}

/** The test server, with the real adapters pointed at the stand-ins, whose athletes start with no rides. */
export async function startSourceServer(switches?: StandInOptions['switches']) {
  const sources = await startSourceStandIns({
    clock: { now: (): Date => server.ctx.clock.now() },
    apiUrl: (): string => server.api.listeningOrigin,
    switches: { stockDays: 0, ...switches },
  });
  const usualSwitches = { ...sources.strava.switches };
  const server = await startTestServer({ environment: sources.environment });
  await server.api.listen({ host: '127.0.0.1', port: 0 });
  const { db, clock } = server.ctx;

  // The shortest plan is the cheapest to write and to adapt.
  const goal = {
    kind: 'event',
    eventName: 'Spring Classic',
    eventDate: '2027-04-04',
    eventType: 'sportive',
  } as const;
  const onboard = (answers?: AnswerChanges) => server.onboard({ goal, ...answers });

  /** Goes through the consent page, and returns the callback's path without visiting it. */
  async function consent(rider: TestRider, provider: SourceProvider, choice?: ConsentChoice) {
    const { url } = await rider.call('startLink', { params: { provider }, body: { returnUrl: RETURN_URL } });
    const { pathname, search } = await answerConsent(url, choice);
    return pathname + search;
  }

  async function ticketFrom(callback: string) {
    const { headers } = await server.api.inject(callback);
    return String(new URL(String(headers.location)).searchParams.get('ticket'));
  }

  const redeem = async (rider: TestRider, provider: SourceProvider, ticket: string) =>
    (await rider.call('finishLink', { params: { provider }, body: { ticket } })).result;

  const link = async (rider: TestRider, provider: SourceProvider, choice?: ConsentChoice) =>
    redeem(rider, provider, await ticketFrom(await consent(rider, provider, choice)));

  /** The import that linking queues hasn't run yet. */
  async function justLinked(provider: SourceProvider, choice?: ConsentChoice, answers?: AnswerChanges) {
    const rider = await onboard(answers);
    await link(rider, provider, choice);
    const [{ id, externalAthleteId: athleteId }] = await db
      .select()
      .from(connections)
      .where(connectionOf(rider.id, provider));
    return {
      ...rider,
      athleteId,
      connectionId: id,
      athlete: sources[provider].athlete(athleteId),
      add: (ride: RideUpload) => sources[provider].addRide(athleteId, ride),
      rides: async () => (await rider.call('getRides')).rides,
      reconnect: async () => (await rider.call('getToday')).reconnect,
      connection: async () =>
        (await rider.call('getConnections')).connections[SOURCE_PROVIDERS.indexOf(provider)],
    };
  }

  const passHours = (hours: number) => server.setNow(new Date(clock.now().getTime() + hours * 3_600_000));

  return {
    ...server,
    ...{ sources, onboard, consent, ticketFrom, redeem, link, justLinked, passHours },

    async linked(...given: Parameters<typeof justLinked>) {
      const rider = await justLinked(...given);
      await server.drain();
      return rider;
    },

    countRequests: (provider: SourceProvider, route: RegExp) =>
      sources[provider].requests.filter((request) => route.test(request)).length,

    /** Moves the clock on to the next periodic catch-up, and runs it. */
    async catchUp() {
      passHours(7);
      await queueCatchUps(server.ctx);
      await server.drain();
    },

    /** Back to no riders, no faults and the starting time. */
    async reset() {
      await db.delete(users);
      await db.delete(sourcePauses);
      server.setNow(TEST_START);
      server.pushes.length = 0;
      for (const provider of SOURCE_PROVIDERS) {
        Object.assign(sources[provider].switches, usualSwitches);
        sources[provider].requests.length = 0;
      }
    },

    close: () => Promise.all([sources.close(), server.close()]),
  };
}

export type SourceServer = Awaited<ReturnType<typeof startSourceServer>>;
export type LinkedRider = Awaited<ReturnType<SourceServer['linked']>>;
