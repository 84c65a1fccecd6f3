import { beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { deliveries } from '@/server/db/schema/sources';
import { fileNotice } from '@/server/sources/garmin/garmin-webhook';
import {
  type LinkedRider,
  type SourceServer,
  startSourceServer,
  THIS_MORNING,
  upload,
} from '@/test/server/sources';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer({ isEnterprise: true });
  return server.close;
});
beforeEach(() => server.reset());

const historyOf = async (rider: LinkedRider) => (await rider.connection()).history;

/** Two rides a day from mid-December, each stronger than the last. */
function givePast({ athlete }: LinkedRider, count: number) {
  athlete.rides = Array.from({ length: count }, (_, index) => {
    const start = new Date(Date.parse('2026-12-10T06:00:00Z') + index * 12 * 3_600_000).toISOString();
    return { ...upload(start, [{ sec: 60, power: 150 + index }]), id: String(index + 1) };
  });
  return athlete.rides;
}

it('resumes after a rate limit, explains empty rides, stays linked and pushes no record', async () => {
  const rider = await server.justLinked('strava');
  await rider.call('savePushToken', { body: { token: 'phone', platform: 'ios' } });
  const rides = givePast(rider, 150);
  rides[5].isManual = rides[70].isManual = true;
  rides[120].failingFetches = Infinity;
  server.passHours(1);
  server.sources.strava.switches.callLimit = 100;
  await server.drain();
  await server.hurry();
  expect(await historyOf(rider)).toMatchObject({ status: 'waiting', found: 150, added: 78 });

  server.passHours(0.25);
  await server.hurry();
  const explained = { name: 'Lanes', reason: expect.stringContaining('no recorded samples') };
  expect(await rider.connection()).toMatchObject({
    status: 'linked',
    history: { status: 'done', found: 150, added: 147, refused: [explained, explained, explained] },
  });
  expect(server.countRequests('strava', /streams/)).toBe(148);
  expect(server.pushes).toEqual([]);
});

it("leaves part of the rate limit to another rider's new ride", async () => {
  const other = await server.linked('strava');
  const importer = await server.justLinked('strava');
  givePast(importer, 12);
  server.passHours(2);
  server.sources.strava.switches.callLimit = 10;
  await server.drain();
  await other.add(upload(THIS_MORNING));
  await server.drain();

  expect(await historyOf(importer)).toMatchObject({ status: 'waiting' });
  expect(await other.rides()).toHaveLength(1);
});

it.each(['strava', 'wahoo'] as const)(
  'makes no call to %s for any rider between a 429 and its reset',
  async (provider) => {
    const riders = [await server.linked(provider), await server.linked(provider)];
    const { switches, requests } = server.sources[provider];
    switches.callLimit = requests.length = 0;
    for (const rider of riders) await rider.call('importHistory', { params: { provider } });
    await server.drain();
    await server.hurry();
    expect(requests).toHaveLength(1);

    switches.callLimit = 100;
    server.passHours(24);
    await server.hurry();
    await server.hurry();
    for (const rider of riders) expect(await historyOf(rider)).toMatchObject({ status: 'done' });
  },
);

it('pauses only the rider whom Garmin refused', async () => {
  const [refused, other] = [await server.linked('garmin'), await server.linked('garmin')];
  const { switches } = server.sources.garmin;
  server.passHours(2);
  switches.callLimit = 0;
  await refused.add(upload('2027-03-01T09:00:00Z'));
  await server.drain();
  switches.callLimit = 100;
  await other.add(upload('2027-03-01T09:00:00Z'));
  await server.hurry();
  expect([(await refused.rides()).length, (await other.rides()).length]).toEqual([0, 1]);

  server.passHours(1);
  await server.hurry();
  expect(await refused.rides()).toHaveLength(1);
});

it("stops one rider at their day's share of calls, and carries on for the others", async () => {
  const other = await server.linked('strava');
  const importer = await server.justLinked('strava');
  givePast(importer, 12);
  const { settings } = server.ctx;
  const usual = settings.SOURCE_CALLS_PER_DAY;
  onTestFinished(() => void (settings.SOURCE_CALLS_PER_DAY = usual));
  settings.SOURCE_CALLS_PER_DAY = 10;
  await server.drain();
  await other.add(upload(THIS_MORNING));
  await server.drain();

  expect(await historyOf(importer)).toMatchObject({ status: 'waiting', added: 8 });
  expect(await other.rides()).toHaveLength(1);
});

it('keeps the local time of a ride with a false Z, also when it is imported twice', async () => {
  const rider = await server.justLinked('strava');
  rider.athlete.rides = [
    { ...upload('2027-02-01T10:00:00Z', undefined, { utcOffsetSec: 8 * 3600 }), id: '1' },
  ];
  for (const counts of [
    { added: 1, duplicates: 0 },
    { added: 0, duplicates: 1 },
  ]) {
    await server.drain();
    const rides = await rider.rides();
    expect(rides).toHaveLength(1);
    expect(await rider.call('getRide', { params: rides[0] })).toMatchObject({
      localDate: '2027-02-01',
      localTime: '18:00',
    });
    expect(await historyOf(rider)).toMatchObject({ status: 'done', ...counts });
    await rider.call('importHistory', { params: { provider: 'strava' } });
  }
  expect(server.countRequests('strava', /streams/)).toBe(1);
});

it.each(['strava', 'wahoo'] as const)(
  'pages through the last 90 days at %s, and no further',
  async (provider) => {
    const rider = await server.justLinked(provider);
    rider.athlete.rides = Array.from({ length: 300 }, (_, index) => {
      const start = new Date(Date.parse(THIS_MORNING) - index * 10 * 3_600_000).toISOString();
      return { ...upload(start, [], { isManual: true }), id: String(index + 1) };
    });
    await server.drain();

    expect(await historyOf(rider)).toMatchObject({ status: 'done', found: 216 });
  },
);

it('gets past a file that keeps failing, explains it, and fetches it at a later catch-up', async () => {
  const rider = await server.justLinked('wahoo');
  givePast(rider, 3)[0].failingFetches = 7;
  await server.drain();
  await server.hurry();
  expect(await historyOf(rider)).toMatchObject({ status: 'waiting', added: 2 });

  for (let retry = 0; retry < 5; retry++) await server.hurry();
  expect(await historyOf(rider)).toMatchObject({
    status: 'done',
    refused: [{ reason: expect.stringContaining("didn't hand over") }],
  });

  await server.catchUp();
  expect(await rider.rides()).toHaveLength(3);
});

describe("Garmin's backfill", () => {
  it('brings history by webhook, and is not upset by being asked twice', async () => {
    const rider = await server.justLinked('garmin');
    givePast(rider, 3);
    await server.drain();
    expect(await historyOf(rider)).toMatchObject({ status: 'done', found: 3, added: 3 });

    await rider.call('importHistory', { params: { provider: 'garmin' } });
    await server.drain();
    await server.hurry();
    expect(await historyOf(rider)).toMatchObject({ status: 'done', found: 0 });
  });

  it('brings a ride whose link was spent by a worker that then died', async () => {
    const rider = await server.linked('garmin');
    server.passHours(2);
    await rider.add(upload('2027-03-01T09:00:00Z'));
    const [{ summary }] = await server.ctx.db.select().from(deliveries);
    const headers = { authorization: `Bearer ${rider.athlete.tokens[0].access}` };
    expect((await fetch(fileNotice.parse(summary).callbackURL, { headers })).status).toBe(200);

    await server.drain();
    await server.hurry();
    expect(await rider.rides()).toHaveLength(1);
  });

  it('finds nothing, and stays linked, when the rider withheld their history', async () => {
    const rider = await server.linked('garmin', { without: 'HISTORICAL_DATA_EXPORT' });
    await server.hurry();

    expect(await rider.connection()).toMatchObject({
      status: 'linked',
      history: { status: 'done', found: 0 },
    });
  });
});
