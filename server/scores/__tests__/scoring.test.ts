import { readFileSync } from 'node:fs';

import { eq, sql } from 'drizzle-orm';
import { beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

import { rides } from '../../db/schema/rides';
import { changeRider } from '../../riders/rider-scope';
import { storeRide } from '../../rides/store-ride';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});

test('a score from before advice had a memory keeps its figures and words, and gains its coach', async () => {
  const rider = await riderInTraining(server, { personaId: 'polarized' });
  await rider.plan('2027-03-01');
  const { id, score } = await rider.ride(hourAt('2027-03-01T06:00Z', 175));
  const newer = {
    lesson: null,
    gaveOut: false,
    testResult: null,
    effortSec: null,
    effortTargetPct: null,
    effortWatts: null,
    effortHr: null,
    personaId: 'polarized',
  };
  const { db } = server.ctx;
  await db
    .update(rides)
    .set({ score: sql`score - ${sql.param(Object.keys(newer))}::text[]` })
    .where(eq(rides.id, id));

  await db.execute(readFileSync('server/db/migrations/0001_name_the_coach_of_each_score.sql', 'utf8'));
  expect((await rider.readRide(id)).score).toEqual({ ...score, ...newer });
});

test('a heart-rate beginner who rides every workout far over its band has their targets cut', async () => {
  const availability = [1, 3, 5].map((weekday) => ({ weekday, minutes: 45 }));
  const rider = await server.onboard({
    availability,
    profile: { level: 'beginner', ftpW: null, thresholdHr: 160 },
  });
  const { workouts } = await rider.call('getPlan');
  for (const { date, plannedSec } of workouts.slice(0, 3)) {
    server.setNow(`${date}T12:00Z`);
    const recording = rideAt(`${date}T09:00Z`, [{ sec: plannedSec, hr: 160 }]);
    await changeRider(server.ctx, rider.id, (scope) =>
      storeRide(scope, { provider: 'garmin', externalId: date, recording }),
    );
  }
  const next = await rider.call('getWorkout', {
    params: { id: (await rider.call('getPlan')).workouts[3].id },
  });
  expect(next.calibration.factor).toBe(0.95);
});
