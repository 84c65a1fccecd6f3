import { beforeAll, beforeEach, expect, test } from 'vitest';

import { choice, uint8, uint16, uint32 } from '@/domain/fit/fields';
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
import { added, rideAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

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
