import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { startTestServer, type TestServer } from '@/test/server/test-server';

import { lockRider, withRider } from '../rider-scope';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { DATABASE_POOL_SIZE: '4' } });
});
afterAll(() => server.close());
afterEach(() => vi.restoreAllMocks());

const revisionOf = (rider) => withRider(server.ctx, rider.id, async ({ profile }) => profile.revision);

/** As another process would hold it. */
const whileLocked = (rider, work) =>
  server.ctx.db.transaction(async (tx) => {
    await lockRider(server.ctx, tx, rider.id);
    await work();
  });

test("200 changes that wait for one rider's lock hold up nobody else, and then run in order", async () => {
  const [noisy, bystander] = [await server.onboard(), await server.onboard()];
  const before = await revisionOf(noisy);
  let changes;
  await whileLocked(noisy, async () => {
    changes = Promise.all(range(200).map(() => revisionOf(noisy)));
    await bystander.call('changeProfile', { body: { weightKg: 71 } });
    await Promise.all([
      bystander.call('getToday'),
      noisy.call('getToday'),
      server.stranger.call('getHealth'),
    ]);
  });
  expect(await changes).toEqual(range(before + 2, before + 202));
});

test('a change that has waited too long is refused, and nothing of it is saved', async () => {
  const rider = await server.onboard();
  await whileLocked(rider, async () => {
    let now = performance.now();
    vi.spyOn(performance, 'now').mockImplementation(() => (now += 1000));
    const response = await rider.send('changeProfile', { body: { weightKg: 99 } });
    expect([response.statusCode, response.headers['retry-after']]).toEqual([429, '5']);
  });
  expect((await rider.call('getAccount')).profile.weightKg).not.toBe(99);
});
