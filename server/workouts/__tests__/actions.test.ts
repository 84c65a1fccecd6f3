import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { seasonDay } from '@/test/builders/plan-brief';
import { actionOn, riderWithPlan } from '@/test/server/planning';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

let server: TestServer;
let rider: Awaited<ReturnType<typeof riderWithPlan>>;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  server.setNow(TEST_START);
  rider = await riderWithPlan(server);
});
afterAll(() => server.close());

const noLongerApplies = { status: 409, code: 'no_longer_applies' };

test('a workout moved from Tuesday to Thursday appears there with a warning, and nothing else changes', async () => {
  const [first, , , , tuesday, thursday] = rider.firstPlan.workouts;
  server.setNow('2027-03-02T12:00:00Z');
  await rider.uploadRides([first]);
  const before = await rider.readPlan();

  const { warnings } = await rider.call('rescheduleWorkout', actionOn(tuesday, { date: thursday.date }));
  expect(warnings[0]).toBe(`Thu 11 Mar already has ${thursday.title}.`);
  const after = await rider.readPlan();
  expect(await rider.readWorkout(tuesday)).toEqual({
    ...tuesday,
    date: thursday.date,
    movedFrom: tuesday.date,
  });
  expect(after).toMatchObject({ completedTss: before.completedTss, plannedTss: before.plannedTss });
  expect(after.workouts.filter(({ id }) => id !== tuesday.id)).toEqual(before.workouts.toSpliced(4, 1));
});

test('an action sent twice at once, and again after its undo, applies once', async () => {
  const easy = rider.firstPlan.workouts.filter(({ isKey }) => !isKey)[0];
  const skip = actionOn(easy, { reason: ' Rain ' });
  await Promise.all([rider.call('skipWorkout', skip), rider.call('skipWorkout', skip)]);
  expect(await rider.readWorkout(easy)).toMatchObject({ status: 'skipped', skipReason: 'Rain' });
  await expect(rider.call('skipWorkout', actionOn(easy))).rejects.toMatchObject(noLongerApplies);

  const changes = await rider.readChanges();
  expect(changes).toMatchObject([{ madeBy: 'rider', cause: 'You skipped it: Rain' }]);
  await rider.call('undoPlanChange', { params: { id: changes[0].id } });
  await rider.call('skipWorkout', skip);
  expect(await rider.readWorkout(easy)).toEqual(easy);
});

test('a skip that arrives after midnight still counts, but a move to a day now past does not', async () => {
  const [tuesday, thursday] = rider.firstPlan.workouts;
  await server.travelTo('2027-03-03T07:00:00Z');
  await rider.call('skipWorkout', actionOn(tuesday));
  expect((await rider.readWorkout(tuesday)).status).toBe('skipped');
  await expect(
    rider.call('rescheduleWorkout', actionOn(thursday, { date: tuesday.date })),
  ).rejects.toMatchObject(noLongerApplies);
  await expect(
    rider.call('rescheduleWorkout', actionOn(thursday, { date: seasonDay(84) })),
  ).rejects.toMatchObject({ status: 400 });
});

test("a regenerated workout answers 409, where another rider's or an unknown one answers 404", async () => {
  const [replaced] = rider.firstPlan.workouts;
  const other = await riderWithPlan(server);
  await rider.call('changeCoaching', { body: { personaId: 'motivational' } });
  await server.drain();

  await expect(rider.call('skipWorkout', actionOn(replaced))).rejects.toMatchObject(noLongerApplies);
  await expect(other.call('skipWorkout', actionOn(replaced))).rejects.toMatchObject({ status: 404 });
  for (const workout of [other.firstPlan.workouts[0], { id: randomUUID() }]) {
    const { params, body } = actionOn(workout);
    const replies = await Promise.all([
      rider.send('skipWorkout', { params, body }),
      rider.send('getWorkout', { params }),
      rider.send('getAlternatives', { params }),
      rider.send('getWorkoutFile', { params, query: { format: 'fit' } }),
    ]);
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([404, 404, 404, 404]);
  }
});

test('a swap takes one of the alternatives that were cached for offline use', async () => {
  const [workout] = rider.firstPlan.workouts;
  const [{ alternatives }] = (await rider.call('getUpcomingAlternatives')).workouts;
  expect(await rider.call('getAlternatives', { params: { id: workout.id } })).toEqual({ alternatives });
  await expect(
    rider.call('swapWorkout', actionOn(workout, { alternativeId: 'unknown' })),
  ).rejects.toMatchObject(noLongerApplies);

  await rider.call('swapWorkout', actionOn(workout, { alternativeId: alternatives[0].id }));
  expect(await rider.readWorkout(workout)).toEqual({ ...workout, ...alternatives[0], id: workout.id });
});

test('a shortened workout fits the time, and only the latest change to it can be undone', async () => {
  const [workout] = rider.firstPlan.workouts;
  await rider.call('shortenWorkout', actionOn(workout, { minutes: 45 }));
  expect(await rider.readWorkout(workout)).toMatchObject({ plannedSec: 45 * 60, family: workout.family });
  await rider.call('shortenWorkout', actionOn(workout, { minutes: 35 }));
  await expect(rider.call('shortenWorkout', actionOn(workout, { minutes: 40 }))).rejects.toMatchObject(
    noLongerApplies,
  );

  const changes = await rider.readChanges();
  expect(changes.map(({ canUndo }) => canUndo)).toEqual([true, false]);
  await expect(rider.call('undoPlanChange', { params: { id: changes[1].id } })).rejects.toMatchObject(
    noLongerApplies,
  );
  expect(await rider.call('getPlanChanges', { query: { cursor: changes[0].id } })).toEqual({
    changes: [changes[1]],
    nextCursor: null,
  });
});

test('a workout can be marked as done once its day has come', async () => {
  const [workout] = rider.firstPlan.workouts;
  await expect(rider.call('completeWorkout', actionOn(workout))).rejects.toMatchObject(noLongerApplies);
  server.setNow('2027-03-03T07:00:00Z');
  await rider.call('completeWorkout', actionOn(workout));
  expect(await rider.readWorkout(workout)).toMatchObject({ status: 'done', ride: null });
});

test('a workout downloads as a file, and a heart-rate one only as FIT', async () => {
  const byHeartRate = await riderWithPlan(server, { profile: { ftpW: null } });
  const download = (owner: typeof rider, format: string) =>
    owner.send('getWorkoutFile', { params: { id: owner.firstPlan.workouts[0].id }, query: { format } });
  expect((await download(rider, 'zwo')).body).toContain('<workout_file>');
  expect((await download(byHeartRate, 'fit')).statusCode).toBe(200);
  expect((await download(byHeartRate, 'zwo')).statusCode).toBe(400);
});
