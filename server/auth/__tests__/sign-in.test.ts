import { range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { devices, sessions } from '@/server/db/schema/auth';
import { users } from '@/server/db/schema/users';
import { apiClient } from '@/test/server/api-client';
import { startTestServer, TEST_PASSWORD, type TestServer } from '@/test/server/test-server';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());

const logIn = (email, password = TEST_PASSWORD) =>
  server.stranger.call('logIn', { body: { email, password } });
const renew = (deviceCredential) => server.stranger.call('renewSession', { body: { deviceCredential } });

describe('signing up and in', () => {
  test('an email is the same whatever its case and stray spaces', async () => {
    const rider = await server.signUp(' Me@Example.com ');
    expect(await logIn('ME@example.COM')).toMatchObject({ riderId: rider.id });
    expect(await rider.call('getAccount')).toMatchObject({ email: 'me@example.com', profile: null });
    await expect(server.signUp('me@example.com')).rejects.toMatchObject({ status: 409, code: 'email_taken' });
  });

  test('a wrong password and an unknown address get the same 401', async () => {
    const { email } = await server.signUp();
    const refusal = { status: 401, code: 'wrong_credentials', message: 'Wrong email or password.' };
    await expect(logIn(email, 'not the password')).rejects.toMatchObject(refusal);
    await expect(logIn('nobody@example.com')).rejects.toMatchObject(refusal);
  });

  test('a short password is refused with the length needed', async () => {
    const attempt = server.stranger.call('signUp', {
      body: { email: 'short@example.com', password: 'short' },
    });
    await expect(attempt).rejects.toMatchObject({ status: 400, message: 'Use at least 8 characters.' });
  });

  test('the database holds no password, token or device credential', async () => {
    const { token, deviceCredential } = await server.signUp();
    const stored = JSON.stringify(
      await Promise.all([users, devices, sessions].map((table) => server.ctx.db.select().from(table))),
    );
    expect(stored).toContain('$argon2id$');
    for (const secret of [TEST_PASSWORD, token, deviceCredential]) expect(stored).not.toContain(secret);
  });

  const statusFrom = async (remoteAddress, email, password = TEST_PASSWORD) =>
    (
      await server.api.inject({
        method: 'POST',
        url: '/auth/login',
        payload: { email, password },
        remoteAddress,
      })
    ).statusCode;

  test("ten wrong guesses, even sent at once, shut out the guesser's network and not the owner", async () => {
    const [guessed, other] = [await server.signUp(), await server.signUp()];
    const statuses = await Promise.all(
      range(14).map((host) => statusFrom(`2001:db8::${host}`, guessed.email, 'a guess')),
    );
    expect(statuses.filter((status) => status === 401)).toHaveLength(10);
    expect(await statusFrom('2001:db8::99', guessed.email)).toBe(429);
    expect(await statusFrom('2001:db8::99', other.email)).toBe(200);
    expect(await logIn(guessed.email)).toMatchObject({ riderId: guessed.id });
  });

  test('after many guesses at one email, each new address gets only two, and the owner still gets in', async () => {
    const { email } = await server.signUp();
    await Promise.all(range(50).map(() => statusFrom('192.0.2.1', email, 'a guess')));
    const statuses = await Promise.all(range(3).map(() => statusFrom('192.0.2.2', email, 'a guess')));
    expect(statuses.toSorted()).toEqual([401, 401, 429]);
    expect(await statusFrom('192.0.2.3', email)).toBe(200);
  });
});

describe('the device credential', () => {
  test('gets a new token, and is no token itself', async () => {
    const { id, deviceCredential } = await server.signUp();
    const { token } = await renew(deviceCredential);
    expect(await apiClient(server.api, token).call('getAccount')).toMatchObject({ id });
    await expect(apiClient(server.api, deviceCredential).call('getAccount')).rejects.toMatchObject({
      status: 401,
    });
    await expect(renew(token)).rejects.toMatchObject({ status: 401 });
  });

  test('reaches a browser only as an HttpOnly cookie', async () => {
    const { id, email } = await server.signUp();
    const response = await server.stranger.send('logIn', {
      body: { email, password: TEST_PASSWORD, client: 'browser' },
    });
    const [cookie] = response.cookies;
    expect(response.json().deviceCredential).toBeNull();
    expect(cookie).toMatchObject({ httpOnly: true, sameSite: 'Strict', path: '/auth' });

    const renewed = await server.api.inject({
      method: 'POST',
      url: '/auth/session',
      payload: {},
      cookies: { [cookie.name]: cookie.value },
    });
    expect(renewed.json()).toMatchObject({ riderId: id, deviceCredential: null });
  });

  test("signing out ends this device's token, credential and push token, and no other device's", async () => {
    const rider = await server.signUp();
    const tablet = await logIn(rider.email);
    await rider.call('savePushToken', { body: { token: 'signed-out-phone', platform: 'ios' } });
    await rider.call('logOut');

    await expect(rider.call('getAccount')).rejects.toMatchObject({ status: 401, code: 'signed_out' });
    await expect(renew(rider.deviceCredential)).rejects.toMatchObject({ status: 401 });
    expect(JSON.stringify(await server.ctx.db.select().from(devices))).not.toContain('signed-out-phone');
    expect(await renew(tablet.deviceCredential)).toMatchObject({ riderId: rider.id });
  });

  test('a push token moves to the rider who registered it last', async () => {
    const [first, second] = [await server.signUp(), await server.signUp()];
    for (const rider of [first, second])
      await rider.call('savePushToken', { body: { token: 'shared-phone', platform: 'android' } });
    const holders = (await server.ctx.db.select().from(devices)).filter(
      (device) => device.pushToken === 'shared-phone',
    );
    expect(holders).toMatchObject([{ userId: second.id }]);
  });
});
