import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { type ModelStandIn, startModelStandIn } from '@/dev/model/model-stand-in';
import { riderWithPlan } from '@/test/server/planning';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

let model: ModelStandIn;
let server: TestServer;

beforeAll(async () => {
  model = await startModelStandIn();
  server = await startTestServer({
    environment: { MODEL_URL: model.url, MODEL_NAME: 'stand-in', TRIAL_DAYS: '90' },
  });
});
beforeEach(() => {
  server.setNow(TEST_START);
  model.setBehaviour('well');
  model.requests.length = 0;
});
afterAll(() => Promise.all([server.close(), model.close()]));

test('the model writes later weeks as they draw near, and the plan says so only where it did', async () => {
  const rider = await riderWithPlan(server);
  await server.travelTo('2027-03-06T08:00:00Z');
  expect(model.requests).toHaveLength(1);

  model.setBehaviour('prose');
  await server.travelTo('2027-03-07T08:00:00Z');
  const byModel = async () =>
    (await rider.readPlan()).workouts.filter(({ note }) => note.includes('stand-in model'));
  expect((await byModel()).at(-1).date <= '2027-03-14').toBe(true);

  model.setBehaviour('well');
  await server.travelTo('2027-03-08T08:00:00Z');
  expect((await byModel()).at(-1).date).toBe('2027-03-21');
  expect(await rider.readPlan()).toMatchObject({ status: 'active', writtenBy: 'model', version: 1 });
  expect((await rider.readChanges())[0].title).toBe('Your next weeks are written');
});

test("the built-in coach fills in where a fact spoils the model's workouts, and undoing it restores them", async () => {
  const rider = await riderWithPlan(server);
  await rider.call('addTimeOff', { body: { kind: 'ill', from: '2027-03-01', to: '2027-03-02' } });
  expect((await rider.readPlan()).workouts[0]).toMatchObject({
    zone: 'endurance',
    note: expect.not.stringContaining('stand-in'),
  });
  await rider.call('undoPlanChange', { params: (await rider.readChanges())[0] });
  expect(await rider.readPlan()).toEqual(rider.firstPlan);
  expect(model.requests).toHaveLength(1);
});

test('after a failure, the rider can take the built-in coach or keep the plan that they have', async () => {
  const rider = await riderWithPlan(server);
  model.setBehaviour('prose');
  await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
  await server.drain();
  await rider.call('dropPlanRequest');
  expect(await rider.readPlan()).toEqual(rider.firstPlan);

  await rider.call('changeCoaching', { body: { coach: 'built_in' } });
  await server.drain();
  expect(await rider.readPlan()).toMatchObject({
    status: 'active',
    writtenBy: 'built_in',
    personaId: 'data',
  });
});

test('one bad answer is retried', async () => {
  model.setBehaviour('badly_once');
  const { firstPlan } = await riderWithPlan(server);
  expect(firstPlan).toMatchObject({ status: 'active', writtenBy: 'model' });
  expect(model.requests).toHaveLength(2);
});

test('two bad answers fail the new plan and leave the old one in force, until a retry succeeds', async () => {
  const rider = await riderWithPlan(server);
  model.setBehaviour('badly');
  await rider.call('changeCoaching', { body: { personaId: 'polarized' } });
  await server.drain();
  expect(await rider.readPlan()).toEqual({
    ...rider.firstPlan,
    status: 'failed',
    failure: expect.any(String),
    requestedAt: expect.any(String),
  });
  expect(model.requests).toHaveLength(3);

  model.setBehaviour('well');
  await rider.call('changeCoaching', { body: {} });
  await server.drain();
  expect(await rider.readPlan()).toMatchObject({ status: 'active', failure: null, personaId: 'polarized' });
});
