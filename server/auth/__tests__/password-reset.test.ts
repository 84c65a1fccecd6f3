import { addMinutes } from 'date-fns/addMinutes';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer, TEST_PASSWORD, type TestServer } from '@/test/server/test-server';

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

  await expect(rider.call('getAccount')).rejects.toMatchObject({ status: 401 });
  await expect(reset(email, code)).rejects.toMatchObject({ code: 'wrong_code' });
  expect((await server.stranger.send('logIn', { body: { email, password: TEST_PASSWORD } })).statusCode).toBe(
    401,
  );
  expect((await server.stranger.send('logIn', { body: { email, password: NEW_PASSWORD } })).statusCode).toBe(
    200,
  );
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
