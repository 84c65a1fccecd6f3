import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { recordingOf } from '@/dev/sources/stand-in-ride';
import { extendAccess } from '@/server/subscription/purchases';
import { uploadForm } from '@/test/builders/ride-files';
import { type SourceServer, startSourceServer, THIS_MORNING, upload } from '@/test/server/sources';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

const missedBy = async (rider) => (await rider.connection()).missed;
const THIS_MORNINGS_RIDE = { kind: 'ride', name: 'Lanes', from: '2027-03-01T06:00:00.000Z' };

it('names a Garmin ride whose one download dropped halfway, until its file is added', async () => {
  const rider = await server.linked('garmin');
  const ride = await rider.add(upload(THIS_MORNING, undefined, { failingFetches: 1 }));
  await server.drain();
  await server.hurry();
  expect(await rider.connection()).toMatchObject({ lastSyncAt: null, missed: [THIS_MORNINGS_RIDE] });

  await rider.call('importRides', { body: uploadForm({ 'ride.fit': encodeFitActivity(recordingOf(ride)) }) });
  await server.drain();
  expect(await missedBy(rider)).toEqual([]);
});

it('names a Strava ride whose streams never come, and leaves it dismissed while catch-ups go on trying', async () => {
  const rider = await server.linked('strava');
  await rider.add(upload(THIS_MORNING, undefined, { failingFetches: Infinity }));
  for (let tries = 0; tries < 7; tries++) await server.hurry();
  expect(await missedBy(rider)).toMatchObject([THIS_MORNINGS_RIDE]);

  await rider.call('dismissMissedRides', { params: { provider: 'strava' } });
  await server.catchUp();
  expect(await missedBy(rider)).toEqual([]);
  expect(server.countRequests('strava', /streams/)).toBe(8);
});

it('names the days for which a Garmin link was revoked', async () => {
  const rider = await server.linked('garmin');
  await server.catchUp();
  await server.sources.garmin.revoke(rider.athleteId);
  await server.drain();
  const gap = { kind: 'gap', name: null, from: '2027-03-01T15:00:00.000Z' };
  expect(await missedBy(rider)).toEqual([{ ...gap, to: null }]);

  server.setNow('2027-03-09T12:00:00Z');
  await server.link(rider, 'garmin', { athleteId: rider.athleteId });
  expect(await missedBy(rider)).toEqual([{ ...gap, to: '2027-03-09T12:00:00.000Z' }]);
});

describe('a rider whose access ended long ago', () => {
  it.each(['strava', 'wahoo'] as const)(
    'costs no call to %s, and has every ride on their return',
    async (provider) => {
      const rider = await server.linked(provider);
      const { requests } = server.sources[provider];
      requests.length = 0;
      server.setNow('2027-05-01T12:00:00Z');
      await rider.add(upload('2027-05-01T09:00:00Z'));
      server.sources[provider].switches.dropsWebhooks = true;
      await rider.add(upload('2027-04-30T09:00:00Z'));
      await server.catchUp();
      // Wahoo doesn't count downloads.
      expect(requests.filter((request) => !request.includes('/files/'))).toEqual([]);

      server.setNow('2027-12-01T12:00:00Z');
      await extendAccess(server.ctx, rider.email, 30);
      await server.catchUp();
      // Wahoo ends tokens that have lain unused for 60 days.
      if (provider === 'wahoo') await server.link(rider, provider, { athleteId: rider.athleteId });
      await server.drain();
      expect(await rider.rides()).toMatchObject([{ localDate: '2027-05-01' }, { localDate: '2027-04-30' }]);
    },
  );

  it("still gets Garmin's rides, which can't be asked for later", async () => {
    const rider = await server.linked('garmin');
    server.setNow('2027-05-01T12:00:00Z');
    await rider.add(upload('2027-05-01T09:00:00Z'));
    await server.drain();
    await extendAccess(server.ctx, rider.email, 30);
    expect(await rider.rides()).toHaveLength(1);
  });
});
