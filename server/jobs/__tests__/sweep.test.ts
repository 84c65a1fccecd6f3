import { type SQL, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '@/test/server/test-server';

import { enqueue, job } from '../job';
import { sweepQueue } from '../sweep';

const fetchRide = job({ name: 'fetch', maxAttempts: 8, key: () => 'ride' }, async () => {});
const FAILED_SIX_TIMES = sql`attempts = 6, run_at = now() + interval '400 seconds'`;
const KILLED_ON_LAST_TRY = sql`attempts = 8, locked_by = 'dead', locked_at = now() - interval '1 minute'`;
const OLD = sql`created_at = now() - interval '10 minutes'`;

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

async function afterSweep(state: SQL) {
  const { db } = server.ctx;
  await db.execute(sql`delete from graphile_worker._private_jobs`);
  await enqueue(db, fetchRide, {});
  await db.execute(sql`update graphile_worker._private_jobs set ${state}`);
  await sweepQueue(db, [fetchRide]);
  const { rows } = await db.execute(
    sql`select attempts, locked_by as holder, run_at < now() + interval '30 seconds' as soon from graphile_worker.jobs`,
  );
  return rows;
}

test('a young job that keeps failing is tried again soon, and an old one backs off', async () => {
  expect(await afterSweep(FAILED_SIX_TIMES)).toMatchObject([{ attempts: 3, soon: true }]);
  expect(await afterSweep(sql`${FAILED_SIX_TIMES}, ${OLD}`)).toMatchObject([{ attempts: 6, soon: false }]);
});

test("a worker's death costs a young job no try, and an old one gives up", async () => {
  expect(await afterSweep(KILLED_ON_LAST_TRY)).toMatchObject([{ attempts: 7, holder: null }]);
  expect(await afterSweep(sql`${KILLED_ON_LAST_TRY}, ${OLD}`)).toMatchObject([{ attempts: 8, holder: null }]);
});

test('a superseded job goes once it has stopped running, and one that gave up stays', async () => {
  expect(await afterSweep(sql`attempts = 8, key = null`)).toEqual([]);
  expect(await afterSweep(sql`attempts = 8, key = null, locked_by = 'new', locked_at = now()`)).toHaveLength(
    1,
  );
  expect(await afterSweep(sql`attempts = 8`)).toHaveLength(1);
});
