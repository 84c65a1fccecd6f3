import { addMinutes } from 'date-fns/addMinutes';
import { eq, sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { users } from '@/server/db/schema/users';
import { startTestServer, TEST_PASSWORD, type TestServer } from '@/test/server/test-server';

import { issueResetCode } from '../password-reset';
import { hashPassword } from '../passwords';
import { signOutEverywhere } from '../sessions';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const NEW_PASSWORD = 'another long password';
const askForCode = (email) => server.stranger.send('requestResetCode', { body: { email } });
const reset = (email, code) =>
  server.stranger.call('resetPassword', { body: { email, code, password: NEW_PASSWORD } });

async function riderWithCode() {
  const rider = await server.signUp();
  await askForCode(rider.email);
  await server.drain();
  const [code] = server.mails.findLast((mail) => mail.to === rider.email).text.match(/\d{6}/);
  return { ...rider, code, wrongCode: code === '000000' ? '000001' : '000000' };
}

test('the mailed code sets a new password once, and ends all other sessions', async () => {
  const { email, code, ...rider } = await riderWithCode();
  expect(await reset(email, ` ${code.slice(0, 3)} ${code.slice(3)}`)).toMatchObject({ riderId: rider.id });

  const toldWhy = {
    status: 401,
    code: 'signed_out',
    message: expect.stringContaining('password was changed'),
  };
  await expect(rider.call('getAccount')).rejects.toMatchObject(toldWhy);
  await expect(
    server.stranger.call('renewSession', { body: { deviceCredential: rider.deviceCredential } }),
  ).rejects.toMatchObject(toldWhy);
  await expect(reset(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
  expect((await server.stranger.send('logIn', { body: { email, password: TEST_PASSWORD } })).statusCode).toBe(
    401,
  );
  expect((await server.stranger.send('logIn', { body: { email, password: NEW_PASSWORD } })).statusCode).toBe(
    200,
  );
});

test('a sign-in that checked the old password while a reset was under way gets no session', async () => {
  const { db } = server.ctx;
  const { id, email } = await server.signUp();
  const isWaiting = sql`datname = current_database() and wait_event_type = 'Lock'`;
  const [intruder] = await db.transaction(async (tx) => {
    await tx
      .update(users)
      .set({ passwordHash: await hashPassword(NEW_PASSWORD) })
      .where(eq(users.id, id));
    await signOutEverywhere(tx, id);
    const signingIn = server.stranger.call('logIn', { body: { email, password: TEST_PASSWORD } });
    await expect.poll(() => db.$count(sql`pg_stat_activity`, isWaiting), { timeout: 15_000 }).toBe(1);
    return [signingIn.catch(({ code }) => code)];
  });
  expect(await intruder).toBe('wrong_credentials');
});

test('asking again sends the same code, and a new one once it is spent', async () => {
  const { email, code } = await riderWithCode();
  await askForCode(email);
  await server.drain();
  const texts = server.mails.filter(({ to }) => to === email).map(({ text }) => text);
  expect(texts).toEqual([texts[0], texts[0]]);
  await reset(email, code);
  await askForCode(email);
  await server.drain();
  expect(server.mails.at(-1).text).not.toContain(code);
});

test("the operator's code lasts a day", async () => {
  const { id, email } = await server.signUp();
  const { code } = await issueResetCode(server.ctx, email);
  server.setNow(addMinutes(server.ctx.clock.now(), 23 * 60));
  expect(await reset(email, code)).toMatchObject({ riderId: id });
  expect(await issueResetCode(server.ctx, 'nobody@example.com')).toBeNull();
});

test.each([
  [4, 'fulfilled'],
  [5, 'rejected'],
])('after %i wrong tries the right code is %s', async (tries, status) => {
  const { email, code, wrongCode } = await riderWithCode();
  for (let count = 0; count < tries; count++)
    await expect(reset(email, wrongCode)).rejects.toMatchObject({ code: 'wrong_code' });
  expect(await Promise.allSettled([reset(email, code)])).toMatchObject([{ status }]);
});

test('a code is refused after ten minutes', async () => {
  const { email, code } = await riderWithCode();
  server.setNow(addMinutes(server.ctx.clock.now(), 10));
  await expect(reset(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
});

test("one rider's code doesn't open another's account", async () => {
  const [{ code }, other] = [await riderWithCode(), await server.signUp()];
  await expect(reset(other.email, code)).rejects.toMatchObject({ code: 'wrong_code' });
});

test('requests are answered and throttled alike whether or not the address has an account', async () => {
  for (const email of [(await server.signUp()).email, 'nobody@example.com']) {
    const statuses = [];
    for (let count = 0; count < 6; count++) statuses.push((await askForCode(email)).statusCode);
    expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
  }
  await server.drain();
  expect(server.mails.map((mail) => mail.to)).not.toContain('nobody@example.com');
});
