import { randomUUID } from 'node:crypto';

import { beforeAll, beforeEach, expect, test } from 'vitest';

import { daysBetween, plusDays } from '@/domain/calendar';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { rideAt } from '@/test/server/training';

import { changeRider } from '../../riders/rider-scope';
import { storeRide } from '../../rides/store-ride';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { TRIAL_DAYS: '90' } });
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const markDone = (rider, { id }) =>
  rider.call('completeWorkout', { params: { id }, body: { actionId: randomUUID() } });

function rideWithNoSensor(rider, { date, plannedSec }) {
  const recording = rideAt(`${date}T07:00Z`, [{ sec: plannedSec }]);
  return changeRider(server.ctx, rider.id, (scope) =>
    storeRide(scope, { provider: 'garmin', externalId: date, recording }),
  );
}

test("yesterday's workout counts as soon as it is marked done", async () => {
  const rider = await server.onboard();
  const [workout] = (await rider.call('getPlan')).workouts;
  server.setNow(`${plusDays(workout.date, 1)}T12:00Z`);
  const missed = await rider.call('getFitness');
  await markDone(rider, workout);
  const done = await rider.call('getFitness');
  expect(done.forecastFromCtl - missed.forecastFromCtl).toBeCloseTo(workout.plannedTss / 42);
});

test.each([
  ['marked done', markDone],
  ['ridden with no sensor', rideWithNoSensor],
])('workouts that were %s still count two months on', async (_, carryOut) => {
  const [rider, absent] = [await server.onboard(), await server.onboard()];
  const today = '2027-05-01';
  let extraCtl = 0;
  for (const date of ['2027-03-02', '2027-03-04', '2027-03-06']) {
    server.setNow(`${date}T18:00Z`);
    const [workout] = (await rider.call('getToday')).workouts;
    await carryOut(rider, workout);
    extraCtl += (workout.plannedTss / 42) * (41 / 42) ** (daysBetween(date, today) - 1);
  }

  server.setNow(`${today}T12:00Z`);
  const [ctl, absentCtl] = await Promise.all(
    [rider, absent].map(async ({ call }) => (await call('getFitness')).forecastFromCtl),
  );
  expect(ctl - absentCtl).toBeCloseTo(extraCtl);
});
