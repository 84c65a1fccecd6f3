import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';

import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { workerHeartbeats } from '@/server/db/schema/workers';
import { startTestServer, type TestServer } from '@/test/server/test-server';

import { enqueue, job, PRIORITY } from '../job';
import { runJobs } from '../runner';

const A_MINUTE_AGO = sql`now() - interval '1 minute'`;
const IS_WAITING = sql`datname = current_database() and wait_event_type = 'Lock'`;
const PATIENTLY = { timeout: 15_000 };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const countJobs = (name: string) =>
  server.ctx.db.$count(sql`graphile_worker.jobs`, sql`task_identifier = ${name}`);

test('with no worker the server is healthy, and says why it is not ready', async () => {
  expect(await server.stranger.call('getHealth')).toEqual({ status: 'ok' });
  await expect(server.stranger.call('getReadiness')).rejects.toMatchObject({
    status: 503,
    message: expect.stringContaining('No worker'),
  });
});

test('a worker takes over the jobs of a dead worker, and leaves a live one alone', async () => {
  const { db } = server.ctx;
  const done = [];
  const note = job({ name: 'note' }, async (_ctx, { holder }) => void done.push(holder));
  for (const holder of ['dead', 'alive']) await enqueue(db, note, { holder });
  await db.execute(
    sql`update graphile_worker._private_jobs set locked_at = ${A_MINUTE_AGO}, locked_by = payload ->> 'holder'`,
  );
  await db.insert(workerHeartbeats).values([{ poolId: 'dead', beatAt: A_MINUTE_AGO }, { poolId: 'alive' }]);

  onTestFinished(runJobs(server.ctx, [note]).stop);
  await expect.poll(() => done, PATIENTLY).toEqual(['dead']);
  expect(await server.stranger.call('getReadiness')).toMatchObject({ workers: 2, dueJobs: 0, failedJobs: 0 });
});

test('a hanging source fills only its lane and a busy rider half of theirs, and stopping waits for both', async () => {
  const { db, settings } = server.ctx;
  const service = new EventEmitter();
  const done = [];
  const hang = job({ name: 'hang', priority: PRIORITY.riderIsWaiting }, async () => {
    await once(service, 'answer');
    done.push('hang');
  });
  const ride = job({ name: 'ride' }, async () => void done.push('ride'));
  for (let count = 0; count < 30; count++) {
    await enqueue(db, hang, { provider: 'strava', riderId: randomUUID() });
    await enqueue(db, hang, { riderId: 'noisy' });
  }
  const hanging = 1.5 * settings.WORKER_CONCURRENCY;

  const runner = runJobs(server.ctx, [hang, ride]);
  await expect.poll(() => service.listenerCount('answer'), PATIENTLY).toBe(hanging);
  await enqueue(db, ride, { provider: 'wahoo', riderId: 'noisy' });
  await enqueue(db, ride, { riderId: 'bystander' });
  await expect.poll(() => done, PATIENTLY).toEqual(['ride', 'ride']);

  setTimeout(() => service.emit('answer'), 100);
  await runner.stop();
  expect(done).toHaveLength(2 + hanging);
  expect(await countJobs('hang')).toBe(60 - hanging);
});

test('a job is still queued when a worker takes the one with its key at the same moment', async () => {
  const { db } = server.ctx;
  const kind = { name: 'keyed', key: () => 'rider' };
  await enqueue(db, kind, {});

  const [queued] = await db.transaction(async (worker) => {
    await worker.execute(
      sql`update graphile_worker._private_jobs set locked_at = now() where key is not null`,
    );
    const queueing = enqueue(db, kind, {});
    await expect.poll(() => db.$count(sql`pg_stat_activity`, IS_WAITING), PATIENTLY).toBe(1);
    return [queueing];
  });
  await queued;
  expect(await countJobs('keyed')).toBe(2);
});
