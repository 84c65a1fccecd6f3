import { beforeAll, expect, test } from 'vitest';

import { workouts } from '@/server/db/schema/plans';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining, steadyWorkout } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test("Today names a key workout's ride behind a later commute, until the day after it is over", async () => {
  const rider = await riderInTraining(server);
  server.setNow('2027-03-03T08:00Z');
  await rider.sync(async (scope) => {
    await scope.tx
      .insert(workouts)
      .values({ ...(await steadyWorkout(scope, '2027-03-02', 60)), isKey: true });
  });
  const workout = await rider.ride(hourAt('2027-03-02T06:00Z', 175));
  const commute = await rider.ride(rideAt('2027-03-03T06:00Z', [{ sec: 900, power: 120 }]));
  expect(await rider.call('getToday')).toMatchObject({
    keyRide: { id: workout.id },
    latestRide: { id: commute.id },
  });

  server.setNow('2027-03-04T08:00Z');
  expect((await rider.call('getToday')).keyRide).toBeNull();
});
