import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';

import { startRelay } from '@/bench/drill/relay';
import { createLog } from '@/server/log';
import { readSettings } from '@/server/settings';
import { createScratchDatabase } from '@/test/server/scratch-database';

import { isDatabaseOutage } from '../connection-fault';
import { openDatabase } from '../database';

test('a connection lost just as its transaction begins leaves its place in the pool free', async () => {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  const db = openDatabase(
    readSettings({ DATABASE_URL: url, SECRET_KEY: 'k'.repeat(32) }),
    createLog('silent'),
  );
  const transact = () => db.transaction(async (tx) => (await tx.execute(sql`select 1 as one`)).rows);

  db.$client.once('acquire', (client) => void client.end());
  await expect(transact()).rejects.toThrow('begin');
  expect(db.$client.totalCount).toBe(0);
  expect(await transact()).toEqual([{ one: 1 }]);
  await db.$client.end();
});

test('a database that freezes counts as an outage, and leaves no open transaction in the pool', async () => {
  const { url, drop } = await createScratchDatabase();
  onTestFinished(drop);
  const relay = await startRelay(url);
  onTestFinished(relay.close);
  const settings = readSettings({ DATABASE_URL: relay.url, SECRET_KEY: 'k'.repeat(32) });
  const db = openDatabase({ ...settings, DATABASE_TIMEOUT_SEC: 1 }, createLog('silent'));

  const frozen = db.transaction((tx) => {
    relay.switches.delayMs = 10_000;
    return tx.execute(sql`select`);
  });
  await expect(frozen).rejects.toSatisfy(isDatabaseOutage);
  expect(db.$client.totalCount).toBe(0);
  await db.$client.end();
});
