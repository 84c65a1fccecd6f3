import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { dayOf, week } from '@/test/builders/plan-rider';
import { riderWithPlan } from '@/test/server/planning';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

import { workouts } from '../../db/schema/plans';
import { extendAccess } from '../../subscription/purchases';
import { passMidnight, queueMidnights } from '../midnight';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(() => server.setNow(TEST_START));
afterAll(() => server.close());

test("a workout is missed at its rider's own midnight, once, and is planned again if the clock goes back", async () => {
  const riders = [
    await riderWithPlan(server),
    await riderWithPlan(server, { profile: { timeZone: 'America/Denver' } }),
  ];
  async function statusesAt(now: string) {
    server.setNow(now);
    await queueMidnights(server.ctx);
    await server.drain();
    return Promise.all(riders.map(async (rider) => (await rider.readPlan()).workouts[0].status));
  }

  expect(await statusesAt('2027-03-02T22:59:59Z')).toEqual(['planned', 'planned']);
  expect(await statusesAt('2027-03-02T23:00:00Z')).toEqual(['missed', 'planned']);
  expect(await statusesAt('2027-03-04T12:00:00Z')).toEqual(['missed', 'missed']);
  expect(await riders[0].readChanges()).toHaveLength(1);
  expect(await statusesAt(TEST_START)).toEqual(['planned', 'planned']);
});

test('after months without a request, no past workout is still planned', async () => {
  const rider = await riderWithPlan(server);
  server.setNow('2027-05-20T12:00:00Z');
  await passMidnight(server.ctx, { riderId: rider.id });
  const rows = await server.ctx.db.select().from(workouts).where(eq(workouts.userId, rider.id));
  const past = rows.filter(({ date }) => date < '2027-05-20');
  expect(new Set(past.map(({ status }) => status))).toEqual(new Set(['missed']));
});

test("Tuesday's ride, uploaded on Friday, turns missed into done and withdraws the make-up", async () => {
  const rider = await riderWithPlan(server, { availability: week(0, 60, 0, 60, 0, 60, 0) });
  const [tuesday, thursday, saturday] = rider.firstPlan.workouts;
  await server.travelTo('2027-03-04T18:00:00Z');
  await rider.uploadRides([thursday]);
  await server.travelTo('2027-03-05T18:00:00Z');
  expect(await rider.readWorkout(tuesday)).toMatchObject({ status: 'missed', madeUpOn: saturday.date });
  expect((await rider.readPlan()).weeks[0].plannedTss).toBe(tuesday.plannedTss + thursday.plannedTss);

  await rider.uploadRides([tuesday]);
  const { workouts, completedTss } = await rider.readPlan();
  expect(workouts[0]).toMatchObject({
    status: 'done',
    madeUpOn: null,
    ride: { score: 100, didTheWork: true },
  });
  expect(workouts.filter(({ date }) => date === saturday.date)).toEqual([saturday]);
  expect(Math.abs(completedTss - tuesday.plannedTss - thursday.plannedTss)).toBeLessThanOrEqual(1);

  await rider.call('deleteRide', { params: { id: workouts[0].ride?.id ?? '' } });
  expect(await rider.readWorkout(tuesday)).toMatchObject({
    status: 'missed',
    madeUpOn: saturday.date,
    ride: null,
  });
});

test('an interval workout ridden as planned counts at once, and changes nothing that follows', async () => {
  const rider = await riderWithPlan(server, { availability: week(0, 90, 90, 90, 0, 240, 150) });
  const [tuesday, ...coming] = rider.firstPlan.workouts.slice(0, 10);
  await server.travelTo(`${tuesday.date}T18:00:00Z`);
  await rider.uploadRides([tuesday]);

  expect(tuesday.family).toBe('threshold');
  expect((await rider.readPlan()).workouts.slice(1, 10).map(({ title }) => title)).toEqual(
    coming.map(({ title }) => title),
  );
  expect(await rider.readChanges()).toEqual([]);
});

test.each([
  ['exact', 1.03, 'Targets raised by 3%'],
  ['badly', 0.95, 'Targets lowered by 5%'],
] as const)(
  'three rides in the %s style take the factor to %d, once however they return',
  async (style, factor, title) => {
    const rider = await riderWithPlan(server, { availability: week(0, 60, 0, 0, 60, 0, 0) });
    const ridden = rider.firstPlan.workouts.slice(0, 3);
    for (const workout of ridden) {
      server.setNow(`${workout.date}T12:00:00Z`);
      await rider.uploadRides([workout], style);
    }
    await rider.call('deleteRide', { params: { id: (await rider.readWorkout(ridden[2])).ride?.id ?? '' } });
    await rider.uploadRides(ridden.toReversed(), style);

    const { nextWorkout } = await rider.call('getToday');
    const latestChange = (await rider.readChanges()).find((change) => change.title === title);
    expect(nextWorkout?.calibration.factor).toBe(factor);
    expect(latestChange).toMatchObject({ title, madeBy: 'coach', canUndo: true });

    const undo = { params: { id: latestChange?.id ?? '' } };
    await rider.call('undoPlanChange', undo);
    await rider.call('undoPlanChange', undo);
    expect((await rider.call('getToday')).nextWorkout.calibration.factor).toBe(1);
    expect(await rider.readChanges()).not.toContainEqual(expect.objectContaining({ title }));
  },
);

test('rides that arrive as history complete their workouts and leave the targets alone', async () => {
  const rider = await riderWithPlan(server);
  server.setNow('2027-03-09T12:00:00Z');
  await rider.uploadRides(rider.firstPlan.workouts.slice(0, 3));
  const { workouts } = await rider.readPlan();
  expect(workouts.slice(0, 3).map(({ ride }) => ride?.score)).toEqual([100, 100, 100]);
  expect(workouts.at(-1)?.calibration.factor).toBe(1);
  await expect(
    rider.call('answerOffer', { params: { kind: 'lower_targets' }, body: { accept: true } }),
  ).rejects.toMatchObject({ code: 'not_offered' });
});

test('time off clears its days and shows on Today, until its own rider ends it', async () => {
  const [rider, other] = [await riderWithPlan(server), await riderWithPlan(server)];
  const entry = await rider.call('addTimeOff', {
    body: { kind: 'ill', from: dayOf(0), to: dayOf(13) },
  });
  expect((await rider.readPlan()).workouts[0].date > entry.to).toBe(true);
  expect(await rider.call('getToday')).toMatchObject({
    timeOff: entry,
    latestChange: { title: 'Unwell from Monday 1 March to Sunday 14 March' },
  });

  server.setNow('2027-03-04T08:00:00Z');
  const params = { id: entry.id };
  await expect(other.call('endTimeOff', { params })).rejects.toMatchObject({ status: 404 });
  await rider.call('endTimeOff', { params });
  expect((await rider.readPlan()).timeOff).toEqual([{ ...entry, to: dayOf(2) }]);
  expect(await rider.call('getToday')).toMatchObject({
    timeOff: null,
    workouts: [{ status: 'planned', isKey: false }],
  });
});

test("a heart-rate rider's first FTP turns the coming workouts into power workouts", async () => {
  const rider = await riderWithPlan(server, { profile: { ftpW: null } });
  await rider.call('addThreshold', { body: { kind: 'ftp', value: 220 } });
  const { workouts } = await rider.readPlan();
  expect(new Set(workouts.flatMap(({ intervals }) => intervals.map(({ basis }) => basis)))).toEqual(
    new Set(['power']),
  );
});

test('legs can be answered twice, and the second answer takes back what the first led to', async () => {
  const rider = await riderWithPlan(server);
  await server.travelTo('2027-03-02T07:00:00Z');
  const before = await rider.call('getToday');
  const say = (legs) =>
    rider.call('answerLegs', { params: { date: dayOf(1) }, body: { actionId: randomUUID(), legs } });

  await say('sore');
  expect(await rider.call('getToday')).toMatchObject({ legs: 'sore', offers: [{ kind: 'easy_day' }] });
  for (let sent = 0; sent < 2; sent++)
    await rider.call('answerOffer', { params: { kind: 'easy_day' }, body: { accept: true } });
  expect(await rider.call('getToday')).toMatchObject({ offers: [], workouts: [{ title: 'Recovery spin' }] });

  await say('ok');
  expect(await rider.call('getToday')).toEqual({ ...before, legs: 'ok' });
});

test('midnight passes a long-expired rider by, and their plan catches up when they are back', async () => {
  const rider = await riderWithPlan(server);
  await server.travelTo('2027-04-26T07:00:00Z');
  const statuses = await server.ctx.db
    .selectDistinct({ status: workouts.status })
    .from(workouts)
    .where(eq(workouts.userId, rider.id));
  expect(statuses).toEqual([{ status: 'planned' }]);

  await extendAccess(server.ctx, rider.email, 30);
  expect((await rider.call('getToday')).latestChange.title).toBe('Your plan restarts gently');
});
