import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '@/test/server/test-server';

import { giveWay, runGivingWay } from '../polls';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '4' } });
});
afterEach(() => vi.useRealTimers());
afterAll(() => server.close());

test('Today is answered while other work holds every connection', async () => {
  const rider = await server.onboard();
  const held = await Promise.all([1, 2, 3, 4].map(() => server.ctx.db.$client.connect()));
  const reply = await rider.send('getToday').finally(() => held.forEach((client) => client.release()));
  expect(reply.statusCode).toBe(200);
});

test.each([
  ['until it is answered', (poll) => poll.release()],
  ['for 5 ms at most', (poll, waited) => vi.advanceTimersByTime(5) && waited.then(() => poll.release())],
])('long work waits for a poll in hand %s', async (_, end) => {
  vi.useFakeTimers({ toFake: ['performance'] });
  const poll = await server.ctx.pollDb.$client.connect();
  const resume = vi.fn();
  const waited = giveWay(server.ctx.pollDb).then(resume);
  await poll.query('select pg_sleep(0.03)');
  expect(resume).not.toHaveBeenCalled();

  await Promise.all([end(poll, waited), waited]);
  expect(resume).toHaveBeenCalled();
});

test('other work gets a turn once steps have run for 3 ms', async () => {
  vi.useFakeTimers({ toFake: ['performance'] });
  function* steps() {
    const order = [];
    setImmediate(() => order.push('other'));
    for (const step of [1, 2, 3, 4]) {
      order.push(step);
      vi.advanceTimersByTime(1);
      yield;
    }
    return order;
  }
  expect(await runGivingWay(server.ctx.pollDb, steps())).toEqual([1, 2, 3, 'other', 4]);
});
