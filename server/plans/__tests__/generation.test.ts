import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { soundReply } from '@/dev/model/model-replies';
import { weekdayOf } from '@/domain/calendar';
import { dayOf, eventOnDay, week } from '@/test/builders/plan-rider';
import { riderWithPlan } from '@/test/server/planning';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

import { plans } from '../../db/schema/plans';
import { failStalledPlans } from '../generate-plan';

const answerWell = async ([, { content }]) => JSON.parse(soundReply(JSON.parse(content)));
const draft = vi.fn(answerWell);
let server: TestServer;

beforeAll(async () => {
  server = await startTestServer({
    environment: { TRIAL_DAYS: '90' },
    services: { model: draft },
  });
});
beforeEach(() => {
  server.setNow(TEST_START);
  draft.mockReset();
});
afterAll(() => server.close());

function whileCoachWrites(work: () => Promise<unknown>) {
  draft.mockImplementationOnce(async (messages) => {
    await work();
    return answerWell(messages);
  });
}

test('onboarding with a sportive 10 weeks ahead gives a plan that ends on the event', async () => {
  const goal = eventOnDay(70, 'sportive');
  const { firstPlan: plan, call } = await riderWithPlan(server, { goal });
  expect(plan).toMatchObject({
    status: 'active',
    start: dayOf(0),
    end: dayOf(70),
    version: 1,
    goal,
    completedTss: 0,
  });
  expect(plan.weeks.at(-1)?.phase).toBe('taper');
  expect(plan.weeks.reduce((sum, week) => sum + week.plannedTss, 0)).toBe(plan.plannedTss);
  expect(await call('getToday')).toMatchObject({
    workouts: [],
    nextWorkout: plan.workouts[0],
    latestChange: null,
    planSummary: null,
  });
});

test('a new persona regenerates future workouts, and keeps past ones and progress', async () => {
  const rider = await riderWithPlan(server);
  await server.travelTo('2027-03-04T18:00:00Z');
  await rider.uploadRides([rider.firstPlan.workouts[1]]);
  const before = await rider.readPlan();

  await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
  expect(await rider.readPlan()).toEqual({
    ...before,
    status: 'generating',
    requestedAt: expect.any(String),
  });
  await server.drain();

  const after = await rider.readPlan();
  expect(after).toMatchObject({
    status: 'active',
    version: 2,
    personaId: 'polarized',
    start: before.start,
    end: before.end,
  });
  expect(after.workouts.filter(({ personaId }) => personaId === 'data')).toEqual(before.workouts.slice(0, 2));
  expect(after.workouts.slice(0, 3).map(({ status }) => status)).toEqual(['missed', 'done', 'planned']);
  expect(after.completedTss).toBe(Math.round(before.workouts[1].ride?.tss ?? NaN));
});

test("an event's date is checked only when it is set", async () => {
  const rider = await riderWithPlan(server, { goal: eventOnDay(30) });
  server.setNow('2027-03-15T08:00:00Z');
  await expect(rider.call('changeCoaching', { body: { goal: eventOnDay(31) } })).rejects.toMatchObject({
    status: 400,
  });
  await rider.call('changeCoaching', { body: { goal: eventOnDay(30), personaId: 'motivational' } });
  await server.drain();
  expect(await rider.readPlan()).toMatchObject({ status: 'active', version: 2, end: dayOf(30) });
});

test('an ended plan is summed up, and a new one needs a goal that is still ahead', async () => {
  const rider = await riderWithPlan(server, { goal: eventOnDay(30) });
  server.setNow('2027-04-05T08:00:00Z');
  expect((await rider.call('getToday')).planSummary).toMatchObject({
    workoutsDone: 0,
    workoutsPlanned: rider.firstPlan.workouts.length,
  });
  await expect(rider.call('changeCoaching', { body: {} })).rejects.toMatchObject({ status: 400 });

  await rider.call('changeCoaching', { body: { goal: { kind: 'focus', focus: 'climbing' } } });
  await server.drain();
  const plan = await rider.readPlan();
  expect(plan).toMatchObject({ start: dayOf(35), end: dayOf(35 + 83) });
  expect(plan.workouts.filter(({ status }) => status !== 'planned')).toEqual([]);
});

describe('while the coach is writing', () => {
  test('a newer request wins', async () => {
    const rider = await riderWithPlan(server);
    whileCoachWrites(() => rider.call('changeCoaching', { body: { personaId: 'motivational' } }));
    await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
    await server.drain();
    expect(await rider.readPlan()).toMatchObject({ status: 'active', version: 3, personaId: 'motivational' });
    expect(await rider.readChanges()).toMatchObject([{ title: 'New coach: The Spark' }]);
  });

  test('an edit of the training days is honoured', async () => {
    const rider = await riderWithPlan(server);
    whileCoachWrites(() =>
      rider.call('changeAvailability', { body: { availability: week(0, 0, 60, 0, 60, 0, 0) } }),
    );
    await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
    await server.drain();
    const plan = await rider.readPlan();
    expect(plan).toMatchObject({ status: 'active', personaId: 'polarized' });
    expect(new Set(plan.workouts.map(({ date }) => weekdayOf(date)))).toEqual(new Set([3, 5]));
  });
});

describe('a plan is never left generating', () => {
  test('by a coach that keeps crashing', async () => {
    draft.mockRejectedValue(new Error('crash'));
    const rider = await riderWithPlan(server);
    await expect
      .poll(() => server.hurry().then(rider.readPlan), { timeout: 20_000 })
      .toMatchObject({ status: 'failed', isInForce: false, workouts: [] });
  });

  test('by a job that never ends', async () => {
    const rider = await riderWithPlan(server);
    await rider.call('changeCoaching', { body: {} });
    await server.ctx.db
      .update(plans)
      .set({ requestedAt: new Date(0) })
      .where(eq(plans.userId, rider.id));
    await failStalledPlans(server.ctx);
    expect(await rider.readPlan()).toMatchObject({ status: 'failed', isInForce: true });
  });
});
