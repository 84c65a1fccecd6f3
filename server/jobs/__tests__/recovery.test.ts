import { type SQL, sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { workerHeartbeats } from '@/server/db/schema/workers';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { enqueue } from '../job';
import { beat, freeAbandonedJobs, retrySoon } from '../recovery';

const FAILED_SIX_TIMES = sql`attempts = 6, last_error = 'ServiceFault', run_at = now() + interval '400 seconds'`;
const KILLED_ON_LAST_TRY = sql`attempts = 8, locked_by = 'dead', locked_at = now() - interval '1 minute'`;
const OLD = sql`created_at = now() - interval '10 minutes'`;
const LATE = sql`run_at = now() - interval '2 minutes'`;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterEach(() => void vi.restoreAllMocks());
afterAll(() => server.close());

/** Leaves one job in the queue, in this state. */
async function queueOne(state: SQL, payload = {}) {
  const { db } = server.ctx;
  await db.execute(sql`delete from graphile_worker._private_jobs`);
  await enqueue(db, { name: 'fetch', maxAttempts: 8 }, payload);
  return (await db.execute(sql`update graphile_worker._private_jobs set ${state} returning *`)).rows[0];
}

const queued = async () =>
  (
    await server.ctx.db.execute(
      sql`select attempts, locked_by as holder, run_at <= now() as due from graphile_worker.jobs`,
    )
  ).rows;

test('a young job that keeps failing is tried again soon, and an old one backs off', async () => {
  await retrySoon(server.ctx.db, await queueOne(FAILED_SIX_TIMES), 0);
  expect(await queued()).toMatchObject([{ attempts: 3, due: true }]);
  await retrySoon(server.ctx.db, await queueOne(sql`${FAILED_SIX_TIMES}, ${OLD}`), 0);
  expect(await queued()).toMatchObject([{ attempts: 6, due: false }]);
});

test.each([
  ['a young job is tried again', KILLED_ON_LAST_TRY, 3],
  ['an old one gives up', sql`${KILLED_ON_LAST_TRY}, ${OLD}`, 8],
])("after a worker's death on the last try, %s", async (_, state, attempts) => {
  const { db } = server.ctx;
  await queueOne(state);
  await db.insert(workerHeartbeats).values({ poolId: 'dead', beatAt: sql`now() - interval '1 minute'` });
  await freeAbandonedJobs(db);
  expect(await queued()).toMatchObject([{ attempts, holder: null }]);
});

test("readiness names a source that is in trouble, and fails when the server's own work is late", async () => {
  let now = performance.now();
  async function readinessWith(state, payload) {
    await queueOne(state, payload);
    await beat(server.ctx.db, 'alive');
    vi.spyOn(performance, 'now').mockReturnValue((now += 60_000));
    return server.stranger.call('getReadiness');
  }
  for (const state of [LATE, FAILED_SIX_TIMES])
    expect(await readinessWith(state, { provider: 'strava' })).toMatchObject({ troubledLanes: ['strava'] });
  await expect(readinessWith(LATE)).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('behind'),
  });
});
