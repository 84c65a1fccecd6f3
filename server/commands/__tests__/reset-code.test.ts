import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '@/test/server/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ services: { mailer: null } })));
afterAll(() => server.close());

test('on a server with no mail, the code that the command prints sets a new password', async () => {
  server.setNow(new Date().toISOString());
  const rider = await server.signUp();
  const { DATABASE_URL, SECRET_KEY } = server.ctx.settings;
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'server/commands/reset-code.ts', ` ${rider.email.toUpperCase()}`],
    { env: { ...process.env, DATABASE_URL, SECRET_KEY } },
  );

  const body = { email: rider.email, code: /\d{6}/.exec(stdout)[0], password: 'a brand new password' };
  expect(await rider.call('resetPassword', { body })).toMatchObject({ riderId: rider.id });
});
