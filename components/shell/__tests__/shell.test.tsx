import { focusManager } from '@tanstack/react-query';
import { act, screen } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { API_VERSION } from '@/contract/features';
import { addAction, useActionQueue } from '@/lib/offline/action-queue';
import { reschedule } from '@/lib/offline/workout-action';
import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { fillIn, press, see } from '@/test/app/gestures';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aProfile, aSession, RIDER_ID, someFeatures } from '@/test/builders/account';
import { aPush } from '@/test/builders/device-services';
import { aPlanChange, aWorkout, idOf } from '@/test/builders/training';

const changesTitled = (title: string) => ({ changes: [aPlanChange({ title })], nextCursor: null });

async function returnToApp() {
  act(() => [false, true].forEach((isFocused) => focusManager.setFocused(isFocused)));
  await passTime(100);
}

describe('a backend in trouble', () => {
  test('a slow call shows a spinner, times out after 15 s, and can be retried', async () => {
    const backend = new Backend();
    backend.delay('getAccount', 60_000);
    await renderApp('/settings', { backend });
    await screen.findByLabelText('Loading');
    await passTime(14_000);
    expect(screen.getByLabelText('Still loading')).toBeOnTheScreen();

    await passTime(1100);
    expect(screen.getByText(/took too long/)).toBeOnTheScreen();
    backend.recover();
    await press('Retry');
    await see('rider@example.com');
  });

  test('a cold start out of reach opens cached data under the banner, which goes on reconnecting', async () => {
    const { backend } = await renderApp('/settings');
    await see('72 kg · Intermediate');
    backend.goOffline();
    await restartApp('/settings', { backend });
    await see('Offline', '72 kg · Intermediate');

    backend.answer('getAccount', anAccount({ profile: aProfile({ weightKg: 70 }) }));
    backend.recover();
    await see('70 kg · Intermediate');
    expect(screen.queryByText('Offline')).toBeNull();
  });

  test('a failed refresh keeps what was loaded, even through a restart', async () => {
    const backend = new Backend({ getPlanChanges: changesTitled('Targets raised') });
    await renderApp('/changes', { backend });
    await see('Targets raised');
    backend.fail('getPlanChanges');
    await returnToApp();
    await see(/Couldn't refresh/, 'Targets raised');

    backend.goOffline();
    await restartApp('/changes', { backend });
    await see('Offline', 'Targets raised');
  });

  test("offline, the device counts the days on from the server's date", async () => {
    const { backend } = await renderApp('/');
    await see('Thursday 13 May');
    backend.goOffline();
    await passTime(1000);
    jest.setSystemTime(addDays(Date.now(), 2));
    await restartApp('/', { backend });
    await see('Saturday 15 May');
  });

  test('offline after a flight west, the day that had begun at home is not counted twice', async () => {
    // 08:00 on Wednesday in Paris is 23:00 on Tuesday where the device is now.
    const now = new Date('2027-05-11T23:00');
    jest.useFakeTimers({ now });
    const backend = new Backend({ getAccount: anAccount({ today: '2027-05-12', now: now.toISOString() }) });
    await renderApp('/settings', { backend });
    await see('rider@example.com');
    await passTime(1000);
    backend.goOffline();
    jest.setSystemTime(new Date('2027-05-12T13:00'));
    await restartApp('/', { backend });
    await see('Offline', 'Wednesday 12 May');
  });
});

describe('a 401', () => {
  test('signs the rider out and clears their cache, but keeps their unsent actions', async () => {
    const { backend } = await renderApp('/settings');
    await see('rider@example.com');
    expect(await storedOnDevice()).toContain('rider@example.com');
    backend.fail('all', 'signed_out');
    act(() => void addAction(reschedule(aWorkout(), '2027-05-14'), { riderId: RIDER_ID }));

    await see('Forgot password?');
    expect(await storedOnDevice()).not.toContain('rider@example.com');
    expect(useActionQueue.getState().actions).toHaveLength(1);
  });

  test('leaves nothing for the next rider to see while their own data loads', async () => {
    const { backend } = await renderApp('/');
    await see(aWorkout().title);
    backend.fail('all', 'signed_out');
    await returnToApp();
    await fillIn('Email', 'other@example.com');
    await fillIn('Password', 'long enough');

    backend.recover();
    backend.answer('logIn', aSession({ riderId: idOf(99) }));
    backend.answer('getAccount', anAccount({ id: idOf(99) }));
    backend.delay('getToday', 10_000);
    backend.delay('getCalendar', 10_000);
    await press('Sign in');
    await screen.findByRole('tab', { name: 'Today' });
    expect(screen.queryByText(aWorkout().title)).toBeNull();
  });
});

test("the profile follows the phone's time zone once, though the first try times out", async () => {
  const backend = new Backend(
    accountReplies(anAccount({ profile: aProfile({ timeZone: 'America/Denver' }) })),
  );
  backend.delay('changeProfile', 60_000);
  await renderApp('/settings', { backend });
  await see('rider@example.com');
  await passTime(16_000);
  backend.recover();
  await passTime(5000);
  await returnToApp();
  expect(backend.calls('changeProfile')).toEqual(Array(2).fill({ body: { timeZone: 'Europe/London' } }));
});

test('an app too old for its server says so', async () => {
  const getFeatures = someFeatures({ oldestApiVersion: API_VERSION + 1 });
  await renderApp('/settings', { backend: new Backend({ getFeatures }) });
  await see('Time to update');
  expect(screen.queryByText('Settings')).toBeNull();
});

test('a push opens its ride when tapped, and not before', async () => {
  const push = aPush();
  const { getPathname } = await renderApp('/settings', { push });
  await see('rider@example.com');

  await act(async () => push.deliver({ rideId: idOf(7), wasTapped: false }));
  expect(getPathname()).toBe('/settings');
  await act(async () => push.deliver({ rideId: idOf(7), wasTapped: true }));
  expect(getPathname()).toBe(`/rides/${idOf(7)}`);
});

test('a link opened while signed out is followed after signing in', async () => {
  const linking = jest.requireMock('expo-linking');
  const link = jest.spyOn(linking, 'useLinkingURL').mockReturnValue(linking.createURL('changes'));
  const { getPathname } = await renderApp('/changes', { signIn: false });
  await fillIn('Email', 'rider@example.com');
  await fillIn('Password', 'long enough');
  await press('Sign in');

  await see('Nothing has changed yet');
  await press('Back');
  expect(getPathname()).toBe('/');
  link.mockRestore();
});

test('after a screen crashes, the rider can carry on from Today', async () => {
  const silenced = jest.spyOn(console, 'error').mockImplementation(() => {});
  const getPlanChanges = { changes: [aPlanChange({ madeOn: 'not a date' })], nextCursor: null };
  await renderApp('/changes', { backend: new Backend({ getPlanChanges }) });
  await press('Carry on');

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  silenced.mockRestore();
});

test('a link to nowhere offers a way back', async () => {
  const { getPathname } = await renderApp('/nowhere');
  await press('Go back');
  expect(getPathname()).toBe('/');
});
