import { beforeAll, beforeEach, expect, test } from 'vitest';

import { storeRide } from '@/server/rides/store-ride';
import { recordingOf, RIDE_START } from '@/test/builders/recording';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

test('pages give every ride once, newest first, even when the ride at the cursor is deleted', async () => {
  const rider = await riderInTraining(server);
  const names = Array.from({ length: 45 }, (_, age) => `Ride ${age}`);
  await rider.sync(async (scope) => {
    for (const [age, name] of names.entries()) {
      const recording = recordingOf([{ sec: 60, power: 200 }], { name, start: RIDE_START - age * 20_000 });
      await storeRide(scope, { provider: 'garmin', externalId: name, recording });
    }
  });
  const first = await rider.call('getRides');
  await rider.call('deleteRide', { params: { id: first.rides.at(-1)!.id } });
  const second = await rider.call('getRides', { query: { cursor: first.nextCursor! } });

  expect([...first.rides, ...second.rides].map(({ name }) => name)).toEqual(names);
  expect(second.nextCursor).toBeNull();
});

test('a cursor that no page gave is refused, and an empty one starts at the top', async () => {
  const rider = await riderInTraining(server);
  await expect(rider.call('getRides', { query: { cursor: '2027-13-01_soon' } })).rejects.toMatchObject({
    code: 'invalid_input',
  });
  expect(await rider.call('getRides', { query: { cursor: '' } })).toEqual({ rides: [], nextCursor: null });
});

test("another rider's ride can't be read or changed", async () => {
  const [owner, other] = [await riderInTraining(server), await riderInTraining(server)];
  const ride = await owner.ride(hourAt('2027-02-28T09:00Z', 200));
  const params = { id: ride.id };
  const replies = await Promise.all([
    other.send('getRide', { params }),
    other.send('deleteRide', { params }),
    other.send('excludeRidePower', { params, body: { isExcluded: true } }),
    other.send('linkRide', { params, body: { workoutId: null } }),
  ]);
  expect(replies.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404]);
  expect(await owner.readRide(ride.id)).toEqual(ride);
});

test('a ride keeps its date when the rider moves to another time zone', async () => {
  const rider = await riderInTraining(server);
  const { id } = await rider.ride(hourAt('2027-02-27T23:30Z', 200));
  await rider.call('changeProfile', { body: { timeZone: 'America/Denver' } });
  await rider.call('excludeRidePower', { params: { id }, body: { isExcluded: true } });
  expect(await rider.readRide(id)).toMatchObject({
    localDate: '2027-02-28',
    localTime: '00:30',
    name: 'Night ride',
  });
});

test('excluding power falls back on heart rate everywhere, and counting it again restores the ride', async () => {
  const rider = await riderInTraining(server);
  await rider.plan('2027-03-01');
  await rider.deliver(hourAt('2027-02-01T09:00Z', 200));
  const ride = await rider.ride(rideAt('2027-03-01T06:00Z', [{ sec: 3600, power: 500, hr: 136 }]));
  const params = { id: ride.id };

  await rider.call('excludeRidePower', { params, body: { isExcluded: true } });
  expect(await rider.readRide(ride.id)).toMatchObject({
    isPowerExcluded: true,
    tssBasis: 'hr',
    np: null,
    bestPower: [],
    celebration: null,
    score: { basis: 'hr', total: 100 },
  });
  expect(await rider.recordValues()).toMatchObject({ p20m: 200 });
  expect((await rider.call('getPowerCurve', { query: { period: 'all' } })).points[0].watts).toBe(200);
  const { days, detectedFtp } = await rider.call('getFitness');
  expect(days.at(-1)?.tss).toBeCloseTo(72.25);
  expect(detectedFtp).toBeNull();

  await rider.call('excludeRidePower', { params, body: { isExcluded: false } });
  await server.drain();
  expect(await rider.readRide(ride.id)).toMatchObject({
    tss: expect.closeTo(400),
    score: ride.score,
    hasRecord: true,
  });
  expect(rider.pushes()).toHaveLength(1);
});
