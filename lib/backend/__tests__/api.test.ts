import { onlineManager } from '@tanstack/react-query';

import { beginSession, endSession, useSession } from '@/lib/session/session';
import { Backend } from '@/test/app/backend';
import { connectTo } from '@/test/app/render-app';
import { aSession, RIDER_ID } from '@/test/builders/account';
import { idOf } from '@/test/builders/training';

import { api } from '../api';
import { exchange } from '../exchange';

let backend: Backend;

/** As after a launch: the rider is remembered and the token is not. */
beforeEach(async () => {
  jest.useFakeTimers();
  backend = connectTo(new Backend());
  await beginSession(aSession());
  useSession.setState({ token: null });
});

test('calls that start together share one renewal', async () => {
  await Promise.all([api('getAccount'), api('getToday'), api('getPlan')]);
  expect(backend.calls('renewSession')).toHaveLength(1);
});

test('a revoked device credential signs the rider out', async () => {
  backend.fail('renewSession', 'signed_out');
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'signed_out' });
  expect(useSession.getState().riderId).toBeNull();
});

test("a call is not sent when the credential turns out to be another rider's", async () => {
  backend.answer('renewSession', aSession({ riderId: idOf(99) }));
  await expect(api('deleteAccount')).rejects.toMatchObject({ code: 'signed_out' });
  expect(backend.calls('deleteAccount')).toEqual([]);
});

test("a call that straggles in after a sign-out doesn't cancel its revocation", async () => {
  await endSession({ owesSignOut: true });
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'signed_out' });
  expect(useSession.getState().owesSignOut).toBe(true);
});

test("a proxy's error page counts as offline, and the rider stays signed in", async () => {
  globalThis.fetch = async () => new Response('<h1>Bad gateway</h1>', { status: 502 });
  await expect(api('getAccount')).rejects.toMatchObject({ code: 'unreachable' });
  expect(onlineManager.isOnline()).toBe(false);
  expect(useSession.getState().riderId).toBe(RIDER_ID);
});

test('a transfer outlasts 15 s while bytes flow, and times out 15 s after they stop', async () => {
  const onFailure = jest.fn();
  exchange({ method: 'POST', path: '/ride-imports' }, ({ signal, keepAlive }) => {
    for (const ms of [10_000, 20_000, 30_000]) setTimeout(keepAlive, ms);
    return new Promise((_, reject) => signal.addEventListener('abort', reject));
  }).catch(onFailure);

  await jest.advanceTimersByTimeAsync(44_000);
  expect(onFailure).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1000);
  expect(onFailure).toHaveBeenCalledWith(expect.objectContaining({ code: 'timeout' }));
});

test('an unchanged reply is asked for by its ETag and used again, but never for the next rider', async () => {
  const asked: unknown[] = [];
  await beginSession(aSession());
  globalThis.fetch = async (_, request) => {
    const etag = new Headers(request?.headers).get('If-None-Match');
    asked.push(etag);
    return etag
      ? new Response(null, { status: 304 })
      : Response.json({ date: '2027-05-13' }, { headers: { ETag: 'W/"7"' } });
  };
  const first = await api('getToday');
  expect(await api('getToday')).toBe(first);

  await beginSession(aSession({ riderId: idOf(99) }));
  await api('getToday');
  expect(asked).toEqual([null, 'W/"7"', null]);
});
