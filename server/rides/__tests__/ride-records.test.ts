import { beforeAll, beforeEach, expect, test } from 'vitest';

import { recordingOf } from '@/test/builders/recording';
import { FIT_SPORT, fitActivity } from '@/test/builders/ride-files';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { added, hourAt, rideAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

test('a stop counts as 0 W in a record', async () => {
  const rider = await riderInTraining(server);
  await added(rider, recordingOf([{ sec: 150, power: 400 }, { gapSec: 120 }, { sec: 150, power: 400 }]));
  expect(await rider.recordValues()).toEqual({ p5s: 400, p1m: 400, p5m: 240 });
});

test('a spike sets no record and sends no push', async () => {
  const rider = await riderInTraining(server);
  await rider.ride(
    rideAt('2027-02-01T09:00Z', [
      { sec: 5, power: 900 },
      { sec: 3600, power: 220 },
    ]),
  );
  const ride = await added(
    rider,
    recordingOf([
      { sec: 1800, power: 200 },
      { sec: 1, power: 16_000 },
      { sec: 1799, power: 200 },
    ]),
  );
  expect(ride.bestPower).toContainEqual({ sec: 5, watts: 200 });
  expect(ride).toMatchObject({ tss: expect.closeTo(64), records: [] });
  expect(await rider.recordValues()).toMatchObject({ p5s: 900 });
  expect(rider.pushes()).toEqual([]);
});

test('"no value" codes give neither power nor heart rate', async () => {
  const rider = await riderInTraining(server);
  const ride = await added(
    rider,
    recordingOf([
      { sec: 600, power: 65_535, hr: 255 },
      { sec: 3000, power: 65_535, hr: 144 },
    ]),
  );
  expect(ride).toMatchObject({ tssBasis: 'hr', tss: 81, np: null });
  expect(await rider.recordValues()).toEqual({});
});

test('an e-bike ride adds heart-rate load, and no record or FTP prompt', async () => {
  const rider = await riderInTraining(server);
  await rider.ride(hourAt('2027-02-01T09:00Z', 200, { distanceM: 80_000, elevationM: 1000 }));
  const before = await rider.recordValues();
  const ride = await added(
    rider,
    recordingOf([{ sec: 10_800, power: 300, hr: 112 }], {
      isEbike: true,
      distanceM: 90_000,
      elevationM: 1500,
    }),
  );
  expect(ride).toMatchObject({ isEbike: true, distanceM: 90_000, tssBasis: 'hr', tss: expect.closeTo(147) });
  expect(await rider.recordValues()).toEqual(before);
  expect((await rider.call('getFitness')).detectedFtp).toBeNull();
});

test('a run with power gives no record, match or FTP prompt', async () => {
  const rider = await riderInTraining(server);
  const id = await rider.plan('2027-03-01');
  const { points } = rideAt('2027-03-01T06:00Z', [{ sec: 2700, power: 330 }]);
  expect(await rider.upload({ 'run.fit': fitActivity(points, FIT_SPORT.running) })).toMatchObject([
    { outcome: 'refused' },
  ]);
  expect(await rider.recordValues()).toEqual({});
  expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ status: 'planned' });
  expect((await rider.call('getFitness')).detectedFtp).toBeNull();
});
