import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { rideCopies, rides } from '@/server/db/schema/rides';
import { fitActivity, uploadForm } from '@/test/builders/ride-files';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

import { renameCopy } from '../edits';
import { removeCopies } from '../removal';

const TODAY = '2027-03-01';
const MORNING = '2027-03-01T07:00Z';

let server: TestServer;
let rider;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(async () => {
  server.setNow('2027-03-01T12:00Z');
  rider = await riderInTraining(server);
});

const aLog = (changes = {}) => ({ actionId: randomUUID(), date: TODAY, minutes: 60, feel: 2, ...changes });
const log = (body) => rider.call('logRide', { body: aLog(body) });
const rate = ({ id }, feel, actionId = randomUUID()) =>
  rider.call('rateRide', { params: { id }, body: { actionId, feel } });
const edit = ({ id }, body) => rider.call('editRide', { params: { id }, body });
const todaysTss = async () => (await rider.call('getFitness')).days.at(-1).tss;

describe('what a rider says about a ride', () => {
  test('gives one without sensors a load, and a rating sent again undoes no later one', async () => {
    const ride = await rider.ride(rideAt(MORNING, [{ sec: 3600 }]));
    const first = randomUUID();
    await rate(ride, 5, first);
    await rate(ride, 1);
    await rate(ride, 5, first);
    expect(await rider.listRides()).toMatchObject([{ feel: 1, tss: 36, tssBasis: 'feel' }]);
    expect(await todaysTss()).toBe(36);
  });

  test('outlasts a new title at the source and a richer copy, and a blank name gives the title back', async () => {
    const ride = await rider.ride(rideAt(MORNING, [{ sec: 3600, hr: 140 }]), 'strava', '1');
    await edit(ride, { name: ' Club  run ', note: 'Windy.\nTwo gels.' });
    await rate(ride, 4);
    await rider.sync((scope) => renameCopy(scope, { provider: 'strava', externalId: '1' }, 'Loop'));
    expect(await rider.ride(hourAt(MORNING, 200))).toMatchObject({
      id: ride.id,
      name: 'Club run',
      note: 'Windy.\nTwo gels.',
      feel: 4,
    });

    await edit(ride, { name: '' });
    expect(await rider.readRide(ride.id)).toMatchObject({ name: 'Loop', note: 'Windy.\nTwo gels.' });
  });

  test('holds for both recordings of a workout saved in two, which share its score', async () => {
    await rider.plan(TODAY);
    await rider.deliver(rideAt(MORNING, [{ sec: 1800, power: 175 }]));
    await rate(await rider.ride(rideAt('2027-03-01T07:32Z', [{ sec: 1800, power: 175 }])), 2);
    expect(await rider.listRides()).toMatchObject(Array(2).fill({ feel: 2, score: { total: 100 } }));
  });

  test('can exclude its heart rate, and count it again', async () => {
    const ride = await rider.ride(
      rideAt(MORNING, [
        { sec: 1800, power: 250, hr: 215 },
        { sec: 1800, hr: 215 },
      ]),
    );
    const exclude = (isExcluded) => rider.call('excludeRideHr', { params: ride, body: { isExcluded } });
    await exclude(true);
    expect(await rider.readRide(ride.id)).toMatchObject({
      tss: 50,
      tssBasis: 'power',
      avgHr: null,
      chart: { hr: null },
    });
    expect(await todaysTss()).toBe(50);
    await exclude(false);
    expect(await rider.readRide(ride.id)).toEqual(ride);
  });
});

describe('a ride logged by hand', () => {
  test('builds load once however often it is sent, and keeps it when FTP changes', async () => {
    const body = aLog({ name: 'Spin class' });
    const [first, again] = [await log(body), await log(body)];
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 300, effectiveDate: '2027-02-01' } });
    expect(again).toEqual(first);
    expect(await rider.listRides()).toMatchObject([
      { ...first, name: 'Spin class', localDate: TODAY, provider: 'manual', tssBasis: 'feel' },
    ]);
    expect(await todaysTss()).toBeCloseTo(51.84);
  });

  test('can have its minutes corrected, and stays deleted when it is sent again', async () => {
    const body = aLog();
    const ride = await log(body);
    await edit(ride, { minutes: '30' });
    expect(await todaysTss()).toBeCloseTo(25.92);

    await rider.call('deleteRide', { params: ride });
    await expect(log(body)).rejects.toMatchObject({ code: 'no_longer_applies' });
    expect(await rider.deliver(hourAt(MORNING, 200))).toMatchObject({ outcome: 'added' });
  });

  test.each([
    ['2026-10-25', 1],
    ['2026-03-29', 1440],
    [TODAY, 1440],
  ])('stays on %s when it lasts %i minutes', async (date, minutes) => {
    await log({ date, minutes });
    expect(await rider.listRides()).toMatchObject([{ localDate: date, durationSec: 60 * minutes }]);
  });

  test('is refused for a day to come', async () => {
    await expect(log({ date: '2027-03-02' })).rejects.toMatchObject({ code: 'invalid_input' });
  });

  test('completes its workout whatever its length, and stands when the workout has gone', async () => {
    const workoutId = await rider.plan(TODAY, 90);
    const { id } = await log({ workoutId, minutes: 20 });
    expect(await rider.readRide(id)).toMatchObject({
      name: 'Steady',
      plannedWorkoutId: workoutId,
      score: null,
    });
    expect(await rider.call('getWorkout', { params: { id: workoutId } })).toMatchObject({ status: 'done' });

    await log({ workoutId: randomUUID() });
    expect(await rider.listRides()).toHaveLength(2);
  });

  test('gives way to a recording of it, and comes back if the source deletes that', async () => {
    const { id } = await log({ minutes: 75, name: 'Café loop' });
    expect(await rider.deliver(hourAt(MORNING, 200))).toEqual({ outcome: 'added', rideId: id });
    expect(await rider.listRides()).toMatchObject([
      { name: 'Café loop', feel: 2, tss: 64, provider: 'garmin' },
    ]);

    await rider.sync((scope) => removeCopies(scope, 'garmin'));
    expect(await rider.listRides()).toMatchObject([{ id, durationSec: 4500, tssBasis: 'feel' }]);
  });

  test('gives way to a recording that arrived while the phone was offline', async () => {
    const { id } = await rider.ride(hourAt(MORNING, 200));
    server.setNow('2027-03-01T13:00Z');
    expect(await log({ loggedAt: '2027-03-01T09:00:00Z' })).toEqual({ id });
    expect(await todaysTss()).toBe(64);
  });

  test('stands beside a recording that the rider had seen, one far shorter, and one that began later', async () => {
    await rider.deliver(hourAt('2027-03-01T05:00Z', 200));
    await log();
    await rider.deliver(rideAt('2027-03-01T10:00Z', [{ sec: 1200, power: 150 }]));
    server.setNow('2027-03-01T20:00Z');
    await rider.deliver(hourAt('2027-03-01T17:00Z', 200));
    expect(await rider.listRides()).toHaveLength(4);
  });
});

describe('a ride recorded in the app', () => {
  const save = (query, spell = { sec: 1200, power: 175 }) =>
    rider.call('saveRide', {
      query,
      body: uploadForm({ 'ride.fit': fitActivity(rideAt(MORNING, [spell]).points) }),
    });

  test("belongs to the workout that was started, once, and still does when a bike computer's copy merges in", async () => {
    const workoutId = await rider.plan(TODAY, 90);
    const { id } = await save({ workoutId, name: 'Steady' });
    expect(await save({ workoutId, feel: 3 })).toEqual({ id });
    expect(await rider.ride(rideAt(MORNING, [{ sec: 1250, power: 175, hr: 130 }]))).toMatchObject({
      id,
      name: 'Steady',
      provider: 'garmin',
      plannedWorkoutId: workoutId,
      feel: 3,
    });
  });

  test('gets its load from how it felt when it had no sensors', async () => {
    await save({ feel: 1 }, { sec: 3600 });
    expect(await todaysTss()).toBe(36);
  });

  test('is kept when its workout has gone and the trial has ended', async () => {
    server.setNow('2027-04-01T12:00Z');
    const { id } = await save({ workoutId: randomUUID() });
    expect(await server.ctx.db.$count(rides, eq(rides.id, id))).toBe(1);
  });
});

test('rides stored before there were heart-rate figures get them from their samples', async () => {
  const { db } = server.ctx;
  const { id } = await rider.ride(rideAt(MORNING, [{ sec: 1500, power: 200, hr: 150 }], { device: 'Zwift' }));
  const stored = await db.select().from(rides).where(eq(rides.id, id));
  const unknown = { hrSec: 1, hrAtBest10Min: null, best20MinHr: null, isIndoor: false, isVirtual: false };
  await db.update(rides).set(unknown).where(eq(rides.id, id));
  await db
    .update(rideCopies)
    .set({ ...unknown, arrivedAt: null })
    .where(eq(rideCopies.rideId, id));

  await db.execute(
    sql`select graphile_worker.add_job('remeasure', ${JSON.stringify({ riderId: rider.id })}::json)`,
  );
  await server.drain();
  expect(stored).toMatchObject([{ hrAtBest10Min: 150, best20MinHr: 150, isVirtual: true }]);
  expect(await db.select().from(rides).where(eq(rides.id, id))).toEqual(stored);
});
