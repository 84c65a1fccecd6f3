import { beforeAll, beforeEach, expect, test } from 'vitest';

import { gpxFile } from '@/test/builders/ride-files';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { added, hourAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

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
