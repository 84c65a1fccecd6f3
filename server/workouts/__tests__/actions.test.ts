import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { dayOf } from '@/test/builders/plan-rider';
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

test('a workout moved from Tuesday to Thursday takes that day, and completed TSS stays', async () => {
  const [first, , , , tuesday, thursday] = rider.firstPlan.workouts;
  server.setNow('2027-03-02T12:00:00Z');
  await rider.uploadRides([first]);
  const before = await rider.readPlan();

  const { effects } = await rider.call('rescheduleWorkout', actionOn(tuesday, { date: thursday.date }));
  expect(effects.find(({ date }) => date === thursday.date)).toMatchObject({
    before: { title: thursday.title },
    after: { title: tuesday.title },
  });
  const after = await rider.readPlan();
  expect(after.workouts.filter(({ date }) => date >= tuesday.date && date <= thursday.date)).toMatchObject([
    {
      id: tuesday.id,
      date: thursday.date,
      movedFrom: tuesday.date,
      intervals: tuesday.intervals,
      choices: [{ kind: 'move', canUndo: true }],
    },
  ]);
  expect(after.completedTss).toBe(before.completedTss);
});

test('a preview tells what the real action then does, and changes nothing', async () => {
  const input = {
    params: { date: dayOf(5) },
    body: { actionId: randomUUID(), minutes: 240, isGroupRide: true },
  };
  const preview = await rider.call('setDay', { ...input, body: { ...input.body, isPreview: true } });
  expect(preview.effects.map(({ headline }) => headline)).toContain('Thursday becomes easy');
  expect(await rider.readPlan()).toEqual(rider.firstPlan);

  const result = await rider.call('setDay', input);
  expect(result).toEqual({ ...preview, changeId: result.changeId });
  const { setDays, workouts } = await rider.call('getCalendar', { query: { from: dayOf(0), to: dayOf(6) } });
  expect(setDays).toEqual([{ changeId: result.changeId, date: dayOf(5), minutes: 240, isGroupRide: true }]);
  expect(workouts.reduce((sec, { plannedSec }) => sec + plannedSec, 0)).toBe(result.week.afterSec);

  await rider.call('undoPlanChange', { params: { id: result.changeId } });
  expect(await rider.readPlan()).toEqual(rider.firstPlan);
});

test("a workout from the library can be added to a rest day, but not under another rider's id", async () => {
  const { workouts } = await rider.call('getLibrary', {
    query: { zone: 'vo2_max', minutes: 45, challenge: 'easier' },
  });
  const body = { actionId: randomUUID(), date: dayOf(4), alternativeId: workouts[0].id };
  const { warnings } = await rider.call('addWorkout', { body });
  expect(warnings).toEqual(["Friday 5 March isn't one of your training days."]);
  expect(await rider.readWorkout({ id: body.actionId })).toMatchObject({ intervals: workouts[0].intervals });

  const other = await riderWithPlan(server);
  await expect(other.call('addWorkout', { body })).rejects.toMatchObject({ status: 400 });
});

test.each([{ madeOn: dayOf(0) }, {}])(
  'a move to Wednesday that syncs on Thursday with %j still counts, and the ride scores against it',
  async (when) => {
    const [tuesday] = rider.firstPlan.workouts;
    await server.travelTo('2027-03-04T07:00:00Z');
    await rider.uploadRides([{ ...tuesday, date: dayOf(2) }]);
    await rider.call('rescheduleWorkout', actionOn(tuesday, { date: dayOf(2), ...when }));

    expect(await rider.readWorkout(tuesday)).toMatchObject({
      date: dayOf(2),
      status: 'done',
      ride: { score: 100 },
    });
    expect((await rider.readPlan()).workouts.filter(({ isMakeUp }) => isMakeUp)).toEqual([]);
    expect(await rider.readChanges()).toMatchObject([
      { title: `${tuesday.title} moved to Wednesday 3 March` },
    ]);
  },
);

test('an action sent twice at once, and again after its undo, applies once', async () => {
  const easy = rider.firstPlan.workouts.filter(({ isKey }) => !isKey)[0];
  const skip = actionOn(easy, { reason: ' Rain ' });
  await Promise.all([rider.call('skipWorkout', skip), rider.call('skipWorkout', skip)]);
  expect(await rider.readWorkout(easy)).toMatchObject({ status: 'skipped', skipReason: 'Rain' });
  await expect(rider.call('skipWorkout', actionOn(easy))).rejects.toMatchObject(noLongerApplies);

  const changes = await rider.readChanges();
  expect(changes).toMatchObject([
    { madeBy: 'rider', cause: 'It was planned for Saturday, and you skipped it (Rain).' },
  ]);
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
    rider.call('rescheduleWorkout', actionOn(thursday, { date: dayOf(84) })),
  ).rejects.toMatchObject({ status: 400 });
});

test("a regenerated workout answers 409, where another rider's or an unknown one answers 404", async () => {
  const [replaced] = rider.firstPlan.workouts;
  const other = await riderWithPlan(server);
  await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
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
  expect(await rider.readWorkout(workout)).toMatchObject({
    ...alternatives[0],
    id: workout.id,
    note: expect.any(String),
  });
});

test('a shortened workout fits the time, and each change to it can be taken back', async () => {
  const [workout] = rider.firstPlan.workouts;
  await rider.call('shortenWorkout', actionOn(workout, { minutes: 45 }));
  expect(await rider.readWorkout(workout)).toMatchObject({ plannedSec: 45 * 60, family: workout.family });
  await rider.call('shortenWorkout', actionOn(workout, { minutes: 35 }));
  await expect(rider.call('shortenWorkout', actionOn(workout, { minutes: 40 }))).rejects.toMatchObject(
    noLongerApplies,
  );

  const [latest, ...others] = await rider.readChanges();
  expect(others).toEqual([]);
  await rider.call('undoPlanChange', { params: latest });
  expect((await rider.readWorkout(workout)).plannedSec).toBe(45 * 60);
  expect(await rider.readChanges()).toMatchObject([{ title: `${workout.title} refitted to 45m` }]);
});

test('a swap may name only a family, and the coach picks one of similar load', async () => {
  const [workout] = rider.firstPlan.workouts;
  await rider.call('swapWorkout', actionOn(workout, { alternativeId: 'over_unders' }));
  expect((await rider.readWorkout(workout)).family).toBe('over_unders');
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
