import { beforeAll, beforeEach, expect, test } from 'vitest';

import { encodeFitActivity } from '@/dev/rides/fit-activity';
import { choice, uint8, uint16, uint32 } from '@/domain/fit/fields';
import type { Recording } from '@/domain/ride/recording';
import { pointsOf, recordingOf, RIDE_START } from '@/test/builders/recording';
import {
  fit,
  FIT_SPORT,
  fitActivity,
  fitFile,
  gpxFile,
  travelling,
  uploadForm,
  zipFile,
} from '@/test/builders/ride-files';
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

test('an indoor ride at 18:00 in Los Angeles stays on that day when its local time is just UTC', async () => {
  const rider = await riderInTraining(server, { profile: { timeZone: 'America/Los_Angeles' } });
  const ride = await added(rider, hourAt('2027-02-28T02:00Z', 175, { utcOffsetSec: 0 }));
  expect(ride).toMatchObject({ localDate: '2027-02-27', localTime: '18:00' });
});

test("a GPX from Los Angeles completes that day's workout when it is added after a flight to Paris", async () => {
  const rider = await riderInTraining(server, { profile: { timeZone: 'America/Los_Angeles' } });
  const [saturday] = [await rider.plan('2027-03-06'), await rider.plan('2027-03-07')];
  server.setNow('2027-03-07T17:00Z');
  await rider.call('changeProfile', { body: { timeZone: 'Europe/Paris' } });
  server.setNow('2027-03-07T20:00Z');

  const gpxAt = (start) => Buffer.from(gpxFile(hourAt(start, 175).points));
  expect(await added(rider, gpxAt('2027-03-06T23:15Z'))).toMatchObject({
    localDate: '2027-03-06',
    localTime: '15:15',
    plannedWorkoutId: saturday,
  });
  expect(await added(rider, gpxAt('2027-03-07T18:00Z'))).toMatchObject({ localTime: '19:00' });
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

test.each([
  [
    'FIT',
    fitFile([
      fit.id(),
      fit.session(RIDE_START, FIT_SPORT.cycling, uint32(8, 3_600_000), uint32(9, 3_000_000), uint8(16, 144)),
    ]),
  ],
  [
    'TCX',
    `<TrainingCenterDatabase><Activities><Activity Sport="Biking">${[
      [1200, 124],
      [2400, 154],
    ].map(
      ([sec, hr]) => `<Lap StartTime="2027-02-28T09:00:00Z">
        <TotalTimeSeconds>${sec}</TotalTimeSeconds><DistanceMeters>15000</DistanceMeters>
        <AverageHeartRateBpm><Value>${hr}</Value></AverageHeartRateBpm></Lap>`,
    )}</Activity></Activities></TrainingCenterDatabase>`,
  ],
])('a %s summary with no samples is the ride, until its samples arrive', async (_, file) => {
  const rider = await riderInTraining(server);
  const summary = await added(rider, Buffer.from(file));
  expect(summary).toMatchObject({
    durationSec: 3600,
    distanceM: 30_000,
    avgHr: 144,
    tss: 81,
    chart: { hr: null },
  });
  expect(await rider.ride(recordingOf([{ sec: 3600, power: 200 }]))).toMatchObject({
    id: summary.id,
    tss: 64,
    avgHr: 144,
    distanceM: 30_000,
  });
});

test('a seven-day tour in one track is a ride each day, with its own distance', async () => {
  const days = [1, 2, 3, 4, 5, 6, 7].map((day) =>
    travelling(pointsOf([{ sec: 14_401, hr: 128, everySec: 20 }], RIDE_START - (7 - day) * 86_400), 15 + day),
  );
  const rider = await riderInTraining(server);
  expect(await rider.upload({ 'tour.gpx': gpxFile(days.flat()) })).toHaveLength(7);
  expect((await rider.listRides()).reverse()).toMatchObject(
    days.map((_, index) => ({
      localDate: `2027-02-${22 + index}`,
      tss: expect.closeTo(256, 0),
      distanceM: expect.closeTo(4000 * (16 + index), -1),
    })),
  );
});

test("a trainer app's file gives its distance and setting to a head unit's that has neither", async () => {
  const rider = await riderInTraining(server);
  await rider.upload({
    'app.fit': fitActivity(
      pointsOf([{ sec: 3500, power: 200 }]),
      FIT_SPORT.cycling,
      choice(6, 58),
      uint32(9, 3_240_000),
      uint16(22, 210),
    ),
    'head-unit.fit': fitActivity(
      pointsOf([{ sec: 3600, power: 200, hr: 140 }]).map((point) => ({ ...point, cadence: 90 })),
    ),
  });
  const [only, ...others] = await rider.listRides();
  expect(others).toEqual([]);
  expect(await rider.readRide(only.id)).toMatchObject({
    durationSec: 3600,
    distanceM: 32_400,
    elevationM: 210,
    isVirtual: true,
    avgCadence: 90,
  });
});

test("a French export's e-bike ride adds no power, and its run is refused", async () => {
  const rider = await riderInTraining(server);
  const unnamed = (start) => gpxFile(rideAt(start, [{ sec: 1200, power: 330 }]).points, { type: '' });
  const archive = await zipFile({
    'activities/1.gpx': unnamed('2027-02-26T09:00Z'),
    'activities/2.gpx': unnamed('2027-02-27T09:00Z'),
    'activities.csv':
      'ID,Date,Nom,Type,Fichier\n1,,Boulot,Vélo électrique,activities/1.gpx\n2,,Footing,Course à pied,activities/2.gpx',
  });
  expect(await rider.upload({ 'export.zip': archive })).toMatchObject([
    { outcome: 'added' },
    { outcome: 'refused', reason: 'This is saved as "Course à pied", not as a ride.' },
  ]);
  expect(await rider.call('getPowerCurve', { query: { period: 'all' } })).toEqual({ points: [] });
});

test("an import's list says when its ride has been deleted", async () => {
  const rider = await riderInTraining(server);
  const body = uploadForm({ 'ride.fit': fitActivity(pointsOf([{ sec: 60 }])) });
  const params = await rider.call('importRides', { body });
  await server.drain();
  await rider.call('deleteRide', { params: (await rider.listRides())[0] });
  expect((await rider.call('getRideImport', { params })).files).toEqual([
    { name: 'ride.fit', outcome: 'added', isDeleted: true },
  ]);
});

test('a 3-second recording and a ZIP with no ride are each refused by name, beside a ride', async () => {
  const rider = await riderInTraining(server);
  const files = await rider.upload({
    'blip.fit': fitActivity(pointsOf([{ sec: 3, power: 200 }], RIDE_START - 86_400)),
    'notes.zip': await zipFile({ 'notes.md': 'Inner tubes' }),
    'ride.fit': fitActivity(pointsOf([{ sec: 60 }])),
  });
  expect(files).toMatchObject([
    { name: 'blip.fit', reason: expect.stringContaining('under 10 seconds') },
    { name: 'notes.zip', reason: expect.stringContaining('holds no FIT') },
    { name: 'ride.fit', outcome: 'added' },
  ]);
});
