import { readFileSync } from 'node:fs';

import { eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

import { rides } from '../../db/schema/rides';
import { changeRider } from '../../riders/rider-scope';
import { storeRide } from '../../rides/store-ride';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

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

test.each([
  ['before two changes', '05:00', 250],
  ['between them', '09:00', 270],
  ['after both', '14:00', 290],
])('a ride that arrives late is held to the FTP of its start: %s that day', async (_, start, ftpW) => {
  const rider = await server.onboard();
  const params = (await rider.call('getPlan')).workouts.find(({ isKey, isTest }) => isKey && !isTest);
  const shown = [];
  for (const [time, value] of [
    ['08:00', 270],
    ['13:00', 290],
  ]) {
    server.setNow(`${params.date}T${time}Z`);
    shown.push(await rider.call('getWorkout', { params }));
    await rider.call('addThreshold', { body: { kind: 'ftp', value } });
  }
  const latest = await rider.call('getWorkout', { params });
  const { intervals, note } = [...shown, latest].find(({ calibration }) => calibration.ftpW === ftpW);

  server.setNow(`${params.date}T20:00Z`);
  const efforts = intervals.map(({ sec, targetLowPct, targetHighPct }) => ({
    sec,
    power: Math.round((ftpW * (targetLowPct + targetHighPct)) / 200),
  }));
  const recording = rideAt(`${params.date}T${start}Z`, efforts);
  await changeRider(server.ctx, rider.id, (scope) =>
    storeRide(scope, { provider: 'garmin', externalId: 'late', recording }),
  );
  const done = await rider.call('getWorkout', { params });
  expect(done).toMatchObject({ intervals, note, calibration: { ftpW }, ride: { score: 100 } });

  await rider.call('deleteRide', { params: done.ride });
  expect((await rider.call('getWorkout', { params })).intervals).toEqual(latest.intervals);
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

describe('advice that cites an earlier ride', () => {
  async function twoShortRides() {
    const rider = await riderInTraining(server);
    const ids = [];
    for (const date of ['2027-02-24', '2027-02-28']) {
      await rider.plan(date);
      ids.push((await rider.ride(rideAt(`${date}T09:00Z`, [{ sec: 2400, power: 175 }]))).id);
    }
    const feedback = async () => (await rider.readRide(ids[1])).score.feedback;
    expect(await feedback()).toContain('the same pattern as on 24 February');
    return { rider, params: { id: ids[0] }, feedback };
  }

  test.each([
    ['is deleted', (rider, params) => rider.call('deleteRide', { params })],
    ['is unlinked', (rider, params) => rider.call('linkRide', { params, body: { workoutId: null } })],
    ['loses its workout to a better one', (rider) => rider.ride(hourAt('2027-02-24T15:00Z', 175))],
  ])('stops citing it when that ride %s', async (_, change) => {
    const { rider, params, feedback } = await twoShortRides();
    await change(rider, params);
    expect(await feedback()).toMatch(/^The ride lasted 40 min against 60 min planned\./);
  });

  test('keeps its words while they are true', async () => {
    const { rider, params, feedback } = await twoShortRides();
    const given = await feedback();
    await rider.plan('2027-02-26', 120);
    await rider.ride(rideAt('2027-02-26T09:00Z', [{ sec: 7200, power: 175 }]));
    await rider.call('editRide', { params, body: { name: 'Lunch' } });
    expect(await feedback()).toBe(given);
  });
});
