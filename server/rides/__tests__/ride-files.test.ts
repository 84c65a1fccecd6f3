import { beforeAll, beforeEach, expect, test } from 'vitest';

import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { uint16 } from '@/domain/fit/fields';
import type { Recording } from '@/domain/ride/recording';
import { pointsOf, recordingOf, RIDE_START } from '@/test/builders/recording';
import { FIT_SPORT, fitActivity } from '@/test/builders/ride-files';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining, type TrainingRider } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const FIT_SESSION_AVG_POWER = 20;

async function added(rider: TrainingRider, ride: Recording | Buffer) {
  const [file] = await rider.upload({ 'ride.fit': Buffer.isBuffer(ride) ? ride : encodeFitActivity(ride) });
  expect(file.outcome).toBe('added');
  return rider.readRide(file.rideId!);
}

test('an hour at FTP is 100 TSS by power', async () => {
  const ride = await added(await riderInTraining(server), recordingOf([{ sec: 3600, power: 250, hr: 150 }]));
  expect(ride).toMatchObject({
    np: 250,
    tss: 100,
    tssBasis: 'power',
    working: { threshold: 250, intensity: expect.closeTo(1), sec: 3600 },
  });
  expect(ride.zoneTime).toEqual({ basis: 'power', sec: [0, 0, 0, 3600, 0, 0, 0] });
});

test('an hour at 144 bpm is 81 TSS for a rider with a threshold of 160 and no FTP', async () => {
  const rider = await riderInTraining(server, { profile: { ftpW: null } });
  const ride = await added(rider, recordingOf([{ sec: 3600, power: 250, hr: 144 }]));
  expect(ride).toMatchObject({ tss: 81, tssBasis: 'hr', zoneTime: { basis: 'hr' } });
});

test('a workout ridden exactly scores 100, with feedback, and is done', async () => {
  const rider = await riderInTraining(server);
  const id = await rider.plan('2027-03-01');
  const ride = await added(rider, hourAt('2027-03-01T06:00Z', 175));
  expect(ride).toMatchObject({
    plannedWorkoutId: id,
    noScoreReason: null,
    score: { total: 100, feedback: expect.stringMatching(/\w/) },
  });
  expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ status: 'done' });
});

test('an hour with the timer off adds no TSS', async () => {
  const hour = { sec: 3600, power: 200 };
  const recording = recordingOf([hour, { gapSec: 3600 }, hour], {
    timerStops: [RIDE_START + 3599],
    timerSec: 7200,
  });
  expect(await added(await riderInTraining(server), recording)).toMatchObject({
    durationSec: 7200,
    np: 200,
    tss: expect.closeTo(128),
  });
});

test('a stop counts as 0 W in a record', async () => {
  const rider = await riderInTraining(server);
  await added(rider, recordingOf([{ sec: 150, power: 400 }, { gapSec: 120 }, { sec: 150, power: 400 }]));
  expect(await rider.recordValues()).toEqual({ p5s: 400, p1m: 400, p5m: 240 });
});

test("coasting counts in the average, whatever the device's summary says", async () => {
  const points = pointsOf(
    Array.from({ length: 60 }, (_, minute) => ({ sec: 60, power: minute % 2 ? 0 : 300 })),
  );
  const ride = await added(
    await riderInTraining(server),
    fitActivity(points, FIT_SPORT.cycling, uint16(FIT_SESSION_AVG_POWER, 300)),
  );
  expect(ride).toMatchObject({ avgPower: 150, np: 231, tss: expect.closeTo(85, 0) });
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

test("an evening ride in Denver completes that day's workout for a rider from Paris", async () => {
  const rider = await riderInTraining(server);
  const id = await rider.plan('2027-03-09');
  await server.travelTo('2027-03-10T05:00Z');
  const ride = await added(rider, hourAt('2027-03-10T02:30Z', 175, { utcOffsetSec: -7 * 3600 }));
  expect(ride).toMatchObject({ localDate: '2027-03-09', localTime: '19:30', name: 'Evening ride' });
  expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ status: 'done' });
});
