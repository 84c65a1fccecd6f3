import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { rideCopies } from '@/server/db/schema/rides';
import { withRider } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

import { renameCopy } from '../edits';
import { removeCopies } from '../removal';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const EVENING = '2027-02-28T17:00Z';
const COPIES = {
  garmin: hourAt(EVENING, 200),
  strava: hourAt(EVENING, 200, { name: 'Chaingang' }),
  file: rideAt('2027-02-28T17:03Z', [{ sec: 56 * 60, power: 205 }]),
};
type Origin = keyof typeof COPIES;

describe('copies of one ride', () => {
  test.each([
    'garmin, strava, file',
    'garmin, file, strava',
    'strava, garmin, file',
    'strava, file, garmin',
    'file, garmin, strava',
    'file, strava, garmin',
    'garmin + strava + file',
  ])('count once, under one id and with one push, when they arrive as %s', async (order) => {
    const rider = await riderInTraining(server);
    await rider.deliver(rideAt('2027-01-01T09:00Z', [{ sec: 60, power: 150 }]));
    const results = [];
    for (const together of order.split(', ')) {
      const origins = together.split(' + ') as Origin[];
      results.push(...(await Promise.all(origins.map((origin) => rider.deliver(COPIES[origin], origin)))));
    }

    const [ride, ...older] = await rider.listRides();
    expect(older).toHaveLength(1);
    expect(ride).toMatchObject({ tss: expect.closeTo(64), provider: 'garmin', name: 'Chaingang' });
    expect(results.map(({ outcome }) => outcome).sort()).toEqual(['added', 'duplicate', 'duplicate']);
    expect(results).toMatchObject(Array(3).fill({ rideId: ride.id }));
    expect(rider.pushes()).toHaveLength(1);
  });

  test('are ignored when their external id is known', async () => {
    const rider = await riderInTraining(server);
    const ride = await rider.ride(COPIES.garmin, 'garmin', '1');
    expect(await rider.deliver(hourAt('2027-02-20T09:00Z', 300), 'garmin', '1')).toEqual({
      outcome: 'duplicate',
      rideId: ride.id,
    });
    expect(await rider.readRide(ride.id)).toEqual(ride);
  });

  test("don't include another rider's, or a ride inside a pause", async () => {
    const [rider, other] = [await riderInTraining(server), await riderInTraining(server)];
    await other.deliver(COPIES.garmin);
    await rider.deliver(
      rideAt('2027-02-28T16:00Z', [{ sec: 600, power: 150 }, { gapSec: 9000 }, { sec: 600, power: 150 }]),
    );
    expect(await rider.deliver(COPIES.garmin)).toMatchObject({ outcome: 'added' });
  });

  test('lose their power when any of them says that it was an e-bike', async () => {
    const rider = await riderInTraining(server);
    await rider.deliver(COPIES.garmin);
    expect(await rider.ride({ ...COPIES.strava, isEbike: true }, 'strava')).toMatchObject({
      isEbike: true,
      np: null,
      chart: { power: null },
    });
    expect(await rider.recordValues()).toEqual({});
  });

  test('join two halves when one spans both, and part them when that one is deleted', async () => {
    const rider = await riderInTraining(server);
    const first = await rider.ride(hourAt(EVENING, 200));
    await rider.deliver(hourAt('2027-02-28T18:00Z', 200));

    await rider.deliver(rideAt(EVENING, [{ sec: 7200, power: 200 }]), 'wahoo');
    expect(await rider.listRides()).toMatchObject([{ id: first.id, durationSec: 7200 }]);

    await rider.sync((scope) => removeCopies(scope, 'wahoo'));
    expect(await rider.listRides()).toMatchObject([
      { durationSec: 3600 },
      { id: first.id, durationSec: 3600 },
    ]);
  });

  test.each([
    [0, 1],
    [1, 0],
  ])('lend the counted one a sensor that it lacks, second by second (%i, %i)', async (...order) => {
    const rider = await riderInTraining(server);
    const watch = rideAt('2027-02-28T16:58Z', [
      { sec: 120, hr: 90 },
      { sec: 1800, hr: 130 },
      { sec: 1800, hr: 150 },
    ]);
    const arrivals = [
      [COPIES.garmin, 'garmin'],
      [watch, 'wahoo'],
    ];
    await rider.deliver(...arrivals[order[0]]);
    const { chart, ...ride } = await rider.ride(...arrivals[order[1]]);
    expect(ride).toMatchObject({ provider: 'garmin', tss: 64, avgHr: 140 });
    expect([chart.hr[0], chart.hr.at(-1)]).toEqual([130, 150]);
  });

  test('are kept only up to a number that no rider reaches', async () => {
    const rider = await riderInTraining(server);
    await rider.sync(async (scope) => {
      const recording = rideAt(EVENING, [{ sec: 60 }]);
      for (let copy = 0; copy < 40; copy++)
        await storeRide(scope, { provider: 'file', externalId: `${copy}`, recording });
    });
    expect(await server.ctx.db.$count(rideCopies, eq(rideCopies.userId, rider.id))).toBe(16);
  });

  test('take a new title from their source', async () => {
    const rider = await riderInTraining(server);
    await rider.deliver(COPIES.strava, 'strava', '7');
    await rider.sync((scope) => renameCopy(scope, { provider: 'strava', externalId: '7' }, ' Club\nrun '));
    expect(await rider.listRides()).toMatchObject([{ name: 'Club run' }]);
  });
});

describe('deletion', () => {
  test('at the source promotes the other copy, and removes a ride that has none', async () => {
    const rider = await riderInTraining(server);
    const { id } = await rider.ride(COPIES.garmin, 'garmin', 'both');
    await rider.deliver(COPIES.file, 'wahoo', 'both');
    await rider.deliver(hourAt('2027-02-27T09:00Z', 300), 'garmin', 'alone');
    const kept = await rider.ride(hourAt('2027-02-26T09:00Z', 100), 'garmin', 'kept');

    await rider.sync((scope) => removeCopies(scope, 'garmin', ['both', 'alone', 'unknown']));
    expect(await rider.listRides()).toMatchObject([
      { id, provider: 'wahoo', durationSec: 3360 },
      { id: kept.id },
    ]);
    expect(await rider.recordValues()).toMatchObject({ p20m: 205, p60m: 100 });
  });

  test('of an empty list of ids removes nothing', async () => {
    const rider = await riderInTraining(server);
    await rider.deliver(COPIES.garmin);
    await rider.sync((scope) => removeCopies(scope, 'garmin', []));
    expect(await rider.listRides()).toHaveLength(1);
  });

  test("in the app holds against every source, but not against the rider's own file", async () => {
    const rider = await riderInTraining(server);
    const { id } = await rider.ride(COPIES.garmin);
    await rider.deliver(COPIES.file, 'file');
    await rider.call('deleteRide', { params: { id } });

    const refusal = { outcome: 'refused', reason: expect.stringContaining('You deleted') };
    expect(await rider.deliver(COPIES.garmin)).toEqual(refusal);
    expect(await rider.deliver(COPIES.strava, 'strava')).toEqual(refusal);
    expect(await rider.listRides()).toEqual([]);
    expect((await rider.call('getFitness')).current.ctl).toBe(0);
    expect(await rider.call('getPowerCurve', { query: { period: 'all' } })).toEqual({ points: [] });

    expect(await rider.deliver(COPIES.file, 'file')).toMatchObject({ outcome: 'added' });
  });
});

describe('storing', () => {
  test('refuses a ride dated over a day ahead, and one with no samples', async () => {
    const rider = await riderInTraining(server);
    expect(await rider.deliver(hourAt('2027-03-02T08:01Z', 200))).toMatchObject({
      reason: expect.stringContaining('future'),
    });
    expect(await rider.deliver(rideAt(EVENING, []))).toMatchObject({
      reason: expect.stringContaining('no recorded samples'),
    });
  });

  test('is settled by a job when the caller never gets to it', async () => {
    const rider = await riderInTraining(server);
    await withRider(server.ctx, rider.id, (scope) =>
      storeRide(scope, { provider: 'garmin', externalId: '1', recording: COPIES.garmin }),
    );
    expect(await rider.recordValues()).toEqual({});
    await server.hurry();
    expect(await rider.recordValues()).toMatchObject({ p60m: 200 });
  });
});
