import { beforeAll, beforeEach, expect, test } from 'vitest';

import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining, type TrainingRider } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

const TODAY = '2027-03-01';
const DAWN = '2027-03-01T04:00Z';
const MORNING = '2027-03-01T06:00Z';

function link(rider: TrainingRider, id: string, workoutId: string | null, isJoined?: boolean) {
  return rider.call('linkRide', { params: { id }, body: { workoutId, isJoined } });
}

test('a ride that followed it better takes the workout over, and gives it back when it is deleted', async () => {
  const rider = await riderInTraining(server);
  const workoutId = await rider.plan(TODAY);
  const commute = await rider.ride(rideAt(DAWN, [{ sec: 3480, power: 110 }]));
  const real = await rider.ride(rideAt(MORNING, [{ sec: 3900, power: 175 }]));

  expect([commute.plannedWorkoutId, real.plannedWorkoutId]).toEqual([workoutId, workoutId]);
  expect(await rider.readRide(commute.id)).toMatchObject({
    plannedWorkoutId: null,
    score: null,
    noScoreReason: expect.stringContaining('Another ride'),
  });

  await rider.call('deleteRide', { params: { id: real.id } });
  expect(await rider.readRide(commute.id)).toMatchObject({
    plannedWorkoutId: workoutId,
    score: commute.score,
  });
});

test('a workout saved as two files is scored as one, and the rider can part and join them', async () => {
  const rider = await riderInTraining(server);
  const workoutId = await rider.plan(TODAY);
  const second = await rider.ride(rideAt('2027-03-01T06:36:30Z', [{ sec: 1500, power: 175 }]));
  const first = await rider.ride(rideAt(MORNING, [{ sec: 2100, power: 175 }]));
  const asOne = {
    plannedWorkoutId: workoutId,
    score: { total: 100 },
    joined: { rides: [{ id: first.id }, { id: second.id }] },
  };
  expect([first, await rider.readRide(second.id)]).toMatchObject([asOne, asOne]);
  expect(await rider.call('getPlan')).toMatchObject({ completedTss: 49 });

  await link(rider, second.id, null);
  expect(await rider.readRide(first.id)).toMatchObject({ joined: null, score: { duration: 58 } });
  await link(rider, second.id, workoutId, true);
  expect(await rider.readRide(first.id)).toMatchObject(asOne);
  await rider.call('deleteRide', { params: { id: first.id } });
  expect(await rider.readRide(second.id)).toMatchObject({ joined: null, score: { duration: 42 } });
});

test('a workout that runs past midnight in two files loses its full score with the second', async () => {
  const rider = await riderInTraining(server);
  await rider.plan('2027-02-28');
  const part = (start: string, sec: number) =>
    rider.ride(rideAt(start, [{ sec, power: 175 }], { utcOffsetSec: 3600 }));
  const [first, second] = [await part('2027-02-28T22:20Z', 2100), await part('2027-02-28T23:01Z', 1500)];
  expect(second).toMatchObject({ localDate: TODAY, score: { total: 100 } });
  await rider.call('deleteRide', { params: { id: second.id } });
  expect((await rider.readRide(first.id)).score?.duration).toBe(58);
});

test('advice keeps its words and its coach, and the next ride hears something new', async () => {
  const rider = await riderInTraining(server);
  await rider.plan('2027-02-28');
  await rider.plan(TODAY);
  const { id, score } = await rider.ride(hourAt('2027-02-28T06:00Z', 175));
  const next = await rider.ride(hourAt(MORNING, 175));
  expect(next.score?.feedback).not.toContain(score?.feedback.slice(0, 20));

  await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
  await rider.call('editRide', { params: { id }, body: { name: 'Sunday spin' } });
  expect((await rider.readRide(id)).score).toEqual({ ...score, personaId: 'data' });
});

test('an unmatched ride says why it has no score', async () => {
  const rider = await riderInTraining(server);
  const ride = await rider.ride(rideAt(DAWN, [{ sec: 1799, power: 175 }]));
  expect(ride.noScoreReason).toContain('No workout was planned');
  await rider.plan(TODAY);
  expect((await rider.readRide(ride.id)).noScoreReason).toContain('50% longer or shorter');
});

test.each([
  { what: 'a group ride', family: 'group_ride', sensors: { power: 175 }, reason: 'group ride' },
  { what: 'a ride with no sensors', family: 'endurance', sensors: {}, reason: 'no power or heart rate' },
  {
    what: 'heart rate with no threshold',
    family: 'endurance',
    sensors: { hr: 136 },
    reason: 'Add your threshold',
  },
] as const)('$what completes its workout without a score', async ({ family, sensors, reason }) => {
  const rider = await riderInTraining(server, { profile: { thresholdHr: null } });
  const id = await rider.plan(TODAY, 60, family);
  const ride = await rider.ride(rideAt(MORNING, [{ sec: 3600, ...sensors }]));
  expect(ride).toMatchObject({ score: null, noScoreReason: expect.stringContaining(reason) });
  expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ status: 'done' });
});

test("a link by hand reaches the next day's workout, frees the ride's own, and holds against a better fit", async () => {
  const rider = await riderInTraining(server);
  const [own, next] = [await rider.plan(TODAY), await rider.plan('2027-03-02', 30)];
  const spare = await rider.ride(rideAt(DAWN, [{ sec: 2400, power: 175 }]));
  const ride = await rider.ride(hourAt(MORNING, 175));
  expect(ride.linkableWorkouts).toMatchObject([{ id: next }]);

  await link(rider, ride.id, next);
  await rider.deliver(rideAt('2027-03-02T06:00Z', [{ sec: 1800, power: 175 }]));
  expect(await rider.listRides()).toMatchObject([
    { plannedWorkoutId: null },
    { id: ride.id, plannedWorkoutId: next, score: { total: expect.any(Number) } },
    { id: spare.id, plannedWorkoutId: own },
  ]);
});

test('the latest link to a workout wins', async () => {
  const rider = await riderInTraining(server);
  const workoutId = await rider.plan(TODAY);
  await link(rider, (await rider.ride(hourAt(MORNING, 175))).id, workoutId);
  await link(rider, (await rider.ride(rideAt(DAWN, [{ sec: 600, power: 175 }]))).id, workoutId);
  expect(await rider.listRides()).toMatchObject([
    { plannedWorkoutId: null },
    { plannedWorkoutId: workoutId },
  ]);
});

test('an unlinked ride stays unlinked when another copy of it arrives', async () => {
  const rider = await riderInTraining(server);
  const id = await rider.plan(TODAY);
  await link(rider, (await rider.ride(hourAt(MORNING, 175))).id, null);

  const ride = await rider.ride(hourAt(MORNING, 175), 'strava');
  expect(ride).toMatchObject({
    score: null,
    workout: null,
    noScoreReason: expect.stringContaining('unlinked'),
  });
  expect(await rider.call('getWorkout', { params: { id } })).toMatchObject({ status: 'planned' });
});

test("a link to a workout two days away, or to another rider's, is refused", async () => {
  const [rider, other] = [await riderInTraining(server), await riderInTraining(server)];
  const { id } = await rider.ride(hourAt(MORNING, 175));
  await expect(link(rider, id, await rider.plan('2027-03-03'))).rejects.toMatchObject({
    code: 'invalid_input',
  });
  await expect(link(rider, id, await other.plan(TODAY))).rejects.toMatchObject({ code: 'not_found' });
});
