import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { pointsOf } from '@/test/builders/recording';
import { gpxFile } from '@/test/builders/ride-files';
import { rowsMentioning } from '@/test/server/catalogue';
import { startTestServer, TEST_PASSWORD, type TestServer } from '@/test/server/test-server';
import { riderInTraining } from '@/test/server/training';

const mailer = { send: ({ to, text }) => Promise.reject(new Error(`550 No mailbox ${to}\n    at ${text}`)) };

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ services: { mailer } })));
afterAll(() => server.close());

/** Makes the database refuse new rows, with an error that quotes them. */
const breakTable = (table) =>
  server.ctx.db.execute(sql`alter table ${sql.identifier(table)} add check (false) not valid`);

test("logs, error replies and failed jobs hold nothing of the rider's, even when things go wrong", async () => {
  const rider = await riderInTraining(server);
  await server.stranger.send('requestResetCode', { body: { email: rider.email } });
  await server.drain();
  await server.api.inject(`/nowhere?code=${rider.token}`);

  await breakTable('rides');
  await rider.upload({
    [`${rider.email}_1.gpx`]: gpxFile(pointsOf([{ sec: 120, power: 200 }]), { name: 'Past my front door' }),
  });
  await breakTable('users');
  const failed = await server.stranger.send('signUp', {
    body: { email: 'private@example.com', password: TEST_PASSWORD },
  });
  const garbled = await server.api.inject({
    method: 'POST',
    url: '/auth/login',
    headers: { 'content-type': 'application/json' },
    payload: `{"email": ${rider.email}`,
  });

  expect(failed.json()).toEqual({
    code: 'server_fault',
    message: 'Something went wrong on our side. Try again.',
  });
  const log = server.logs.join('');
  for (const sign of ['A request failed', 'A job failed', '23514']) expect(log).toContain(sign);

  const jobs = (await rowsMentioning(server.ctx.db, rider.id)).filter(({ table }) =>
    table.startsWith('graphile_worker'),
  );
  expect(jobs).not.toHaveLength(0);
  const everything = log + garbled.body + JSON.stringify(jobs);
  for (const secret of [
    '@example.com',
    rider.token,
    rider.deviceCredential,
    TEST_PASSWORD,
    '$argon2',
    'front door',
    'new password',
  ]) {
    expect(everything).not.toContain(secret);
  }
});
