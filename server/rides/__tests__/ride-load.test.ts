import { beforeAll, beforeEach, expect, test } from 'vitest';

import { uint16, uint32 } from '@/domain/fit/fields';
import { pointsOf, recordingOf, RIDE_START } from '@/test/builders/recording';
import { FIT_SPORT, fitActivity, gpxFile, travelling } from '@/test/builders/ride-files';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { added, hourAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const FIT_SESSION_AVG_POWER = 20;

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

test('two hours with a point every 48 s count as two hours', async () => {
  const points = travelling(pointsOf([{ sec: 7201, hr: 136, everySec: 48 }]), 25);
  expect(await added(await riderInTraining(server), Buffer.from(gpxFile(points)))).toMatchObject({
    durationSec: 7200,
    distanceM: expect.closeTo(50_000, -1),
    tss: 144.5,
  });
});

test("one minute of heart rate doesn't stand in for three hours of power", async () => {
  const recording = recordingOf([{ sec: 10_800, power: 170 }, { sec: 60, hr: 215 }, { sec: 3540 }]);
  expect(await added(await riderInTraining(server), recording)).toMatchObject({
    tssBasis: 'power',
    tss: expect.closeTo(139, 0),
    isHrPatchy: true,
  });
});

test('a 25-minute stop with the timer on and the meter asleep adds no TSS', async () => {
  const hour = { sec: 3600, power: 200 };
  const points = pointsOf([hour, { sec: 1500 }, hour]).map((point, sec) => ({
    ...point,
    northM: 8 * (Math.min(sec, 3600) + Math.max(0, sec - 5100)),
  }));
  const file = fitActivity(points, FIT_SPORT.cycling, uint32(8, 8_700_000));
  expect(await added(await riderInTraining(server), file)).toMatchObject({ durationSec: 7200, tss: 128 });
});
