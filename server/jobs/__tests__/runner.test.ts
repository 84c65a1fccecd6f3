import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { workerHeartbeats } from '@/server/db/schema/workers';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { enqueue, job } from '../job';
import { runJobs } from '../runner';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

test('with no worker the server is healthy, and says why it is not ready', async () => {
  expect(await server.stranger.call('getHealth')).toEqual({ status: 'ok' });
  await expect(server.stranger.call('getReadiness')).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('No worker'),
  });
});

test("a worker takes over a dead worker's job, and leaves a live one's alone", async () => {
  const { db } = server.ctx;
  const done = [];
  const note = job({ name: 'note' }, async (_ctx, { holder }) => void done.push(holder));
  for (const holder of ['dead', 'alive']) await enqueue(db, note, { holder });
  await db.execute(
    sql`update graphile_worker._private_jobs set locked_at = now(), locked_by = payload ->> 'holder'`,
  );
  await db
    .insert(workerHeartbeats)
    .values([{ poolId: 'dead', beatAt: sql`now() - interval '1 minute'` }, { poolId: 'alive' }]);

  onTestFinished(runJobs(server.ctx, [note]).stop);
  await expect.poll(() => done, { timeout: 15_000 }).toEqual(['dead']);
  expect(await server.stranger.call('getReadiness')).toMatchObject({ workers: 2, dueJobs: 0, failedJobs: 0 });
});
