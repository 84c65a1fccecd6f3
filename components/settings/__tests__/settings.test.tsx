import { act, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Modal } from 'react-native';

import { handOverFile } from '@/lib/backend/hand-over-file';
import { addAction, useActionQueue } from '@/lib/offline/action-queue';
import { reschedule } from '@/lib/offline/workout-action';
import { readDeviceCredential } from '@/lib/session/device-credential';
import { Backend } from '@/test/app/backend';
import { storedOnDevice } from '@/test/app/device-storage';
import { fillIn, press, see } from '@/test/app/gestures';
import { aPickedFile } from '@/test/app/phone-files';
import { passTime, renderApp, restartApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aProfile, bareFeatures, RIDER_ID } from '@/test/builders/account';
import { aPush, aStore } from '@/test/builders/device-services';
import { aPlanHead, aToday, aWorkout, idOf } from '@/test/builders/training';

describe('editors', () => {
  test('a weight is typed and shown in the units that the rider chose', async () => {
    const { backend } = await renderApp('/settings');
    await press('Imperial', 'radio');
    await press(/158.7 lb/);
    await fillIn('Weight', '20');
    await press('Save');
    await see('Weight must be from 67 to 551 lb.');

    await fillIn('Weight', '165');
    await press('Save');
    await see('165 lb · Intermediate');
    expect(backend.calls('changeProfile')[1].body).toMatchObject({ weightKg: 74.84 });
  });

  test('a new training day and a group ride are saved', async () => {
    const { backend } = await renderApp('/settings');
    await press(/Availability/);
    await press('Sunday', 'switch');
    await press("Increase Sunday's time");
    await press('Group ride on Sunday', 'checkbox');
    await press('Save');

    await see('4 days · up to 6h 15m a week');
    expect(backend.calls('changeAvailability')[0].body).toEqual({
      availability: [{ weekday: 0, minutes: 75, isGroupRide: true }, ...anAccount().availability],
    });
  });

  test('an editor that opens on old values takes the new ones, and sends only what was edited', async () => {
    const { backend } = await renderApp('/settings');
    await see('72 kg · Intermediate');
    await passTime(100);
    backend.answer('getAccount', anAccount({ profile: aProfile({ level: 'advanced' }) }));
    backend.delay('getAccount', 1000);
    await press(/Profile/);
    await fillIn('Weight', '80');
    await passTime(1100);
    expect(screen.getByRole('radio', { name: /Advanced/ })).toBeChecked();

    await press('Save');
    expect(backend.calls('changeProfile')).toEqual([{ body: { weightKg: 80 } }]);
  });

  test('a day changed on another device outlasts a save of the week here', async () => {
    const { backend } = await renderApp('/settings/availability');
    await press('Sunday', 'switch');
    const monday = { weekday: 1, minutes: 90, isGroupRide: false };
    backend.answer('getAccount', anAccount({ availability: [monday] }));
    await press('Save');
    expect(backend.calls('changeAvailability')[0].body).toEqual({
      availability: [{ weekday: 0, minutes: 60, isGroupRide: false }, monday],
    });
  });

  test('a failed save keeps the changes, and leaving asks before they are lost', async () => {
    const { backend, getPathname } = await renderApp('/settings');
    await press(/Profile/);
    await fillIn('Weight', '80');
    backend.fail('changeProfile');
    await press('Save');
    await see('The server had a fault.');

    await press('Back');
    await press('Keep editing');
    expect(screen.getByLabelText('Weight')).toHaveDisplayValue('80');

    await press('Back');
    await press('Discard');
    expect(getPathname()).toBe('/settings');
  });
});

describe('Goal & coach', () => {
  test('a new coach is sent only once confirmed, and without a goal that is too near to set again', async () => {
    const backend = new Backend(accountReplies(anAccount({ today: '2027-06-10' })));
    const { getPathname } = await renderApp('/settings/coaching', { backend });
    await press(/The Purist/, 'radio');
    await press('Save');
    expect(backend.calls('changeCoaching')).toEqual([]);

    backend.answer('getToday', aToday({ plan: aPlanHead({ status: 'generating' }) }));
    await press('Rebuild plan');
    await see('Rebuilding your plan');
    expect(backend.calls('changeCoaching')).toEqual([{ body: { personaId: 'polarized' } }]);
    expect(getPathname()).toBe('/plan');
  });

  test('an event that is over has to give way to a new goal', async () => {
    const backend = new Backend(accountReplies(anAccount({ today: '2027-06-25' })));
    await renderApp('/settings/coaching', { backend });
    await press('Build a fresh plan');
    await see('Choose a focus.');

    await press(/Sprint/, 'radio');
    await press('Save');
    await press('Rebuild plan');
    expect(backend.calls('changeCoaching')[0].body).toMatchObject({
      goal: { kind: 'focus', focus: 'sprint' },
    });
  });

  test('a rebuild that failed can be retried or put away from above the tabs', async () => {
    const backend = new Backend({ getToday: aToday({ plan: aPlanHead({ status: 'failed' }) }) });
    await renderApp('/plan', { backend });
    await see("The new plan couldn't be built");
    await press('Retry');
    expect(backend.calls('changeCoaching')).toEqual([{ body: {} }]);

    backend.answer('dropPlanRequest', () => backend.answer('getToday', aToday()));
    await press('Keep my plan');
    await waitFor(() => expect(screen.queryByText("The new plan couldn't be built")).toBeNull());
  });
});

describe('notifications', () => {
  test('turning them on asks for permission and registers the token', async () => {
    const push = aPush();
    const backend = new Backend(accountReplies(anAccount({ profile: aProfile({ notificationsOn: false }) })));
    await renderApp('/settings', { backend, push });
    await see('Notifications');
    expect(push.requestPermission).not.toHaveBeenCalled();

    await press(/Notifications/, 'switch');
    await screen.findByRole('switch', { checked: true });
    await waitFor(() =>
      expect(backend.calls('savePushToken')).toEqual([{ body: { token: 'push-token', platform: 'ios' } }]),
    );
  });

  test('a denied permission is explained, and no token is sent', async () => {
    const { backend } = await renderApp('/settings', { push: aPush({ isAllowed: false }) });
    await see('Blocked on this device');
    expect(backend.calls('savePushToken')).toEqual([]);
  });

  test('a phone that can get no token says so', async () => {
    await renderApp('/settings', {
      push: { ...aPush(), getToken: () => Promise.reject(new Error('No Firebase')) },
    });
    await see('Not working on this device');
  });

  test('a bare server asks for no permission, and offers neither pushes, sources nor a store', async () => {
    const push = aPush();
    await renderApp('/settings', {
      backend: new Backend({ getFeatures: bareFeatures() }),
      push,
      billing: aStore(),
    });
    await see('Add ride files, or a whole export');
    await passTime(1000);
    expect(screen.queryByText(/notifications|source|subscri/i)).toBeNull();
    expect(push.requestPermission).not.toHaveBeenCalled();
  });

  test('the switch goes back when the change is not saved', async () => {
    const { backend } = await renderApp('/settings');
    backend.fail('changeProfile');
    await press(/Notifications/, 'switch');
    await see('The server had a fault.');
    expect(await screen.findByRole('switch', { checked: true })).toBeOnTheScreen();
  });
});

describe('account', () => {
  test('Manage opens the store, and the export is handed over as a ZIP', async () => {
    const billing = aStore();
    await renderApp('/settings', { billing });
    await press('Manage subscription');
    await press(/Export my data/);

    expect(billing.manage).toHaveBeenCalled();
    const [name, chunks] = jest.mocked(handOverFile).mock.calls[0];
    expect([name, Buffer.concat(chunks).toString()]).toEqual(['pacewright-2027-05-13.zip', 'exportAccount']);
  });

  test('signing out tells the server and leaves nothing on the device', async () => {
    const { backend } = await renderApp('/settings');
    await press('Sign out');
    await press('Yes, sign out');

    await see('Forgot password?');
    expect(backend.calls('logOut')).toHaveLength(1);
    expect(await storedOnDevice()).toBe('');
    expect(await readDeviceCredential()).toBeNull();
  });

  test("signing out deletes the rider's files, and leaves another rider's unsent actions", async () => {
    await renderApp('/settings');
    const picked = new File(aPickedFile().uri);
    const [exported, font] = ['pacewright-2027-05-13.zip', 'ExponentAsset-1.ttf'].map(
      (name) => new File(Paths.cache, name),
    );
    for (const file of [exported, font]) file.create();
    await act(() => addAction(reschedule(aWorkout(), '2027-05-14'), { riderId: idOf(99) }));
    await press('Sign out');
    await press('Yes, sign out');
    await restartApp('/');

    expect([picked.exists, exported.exists, font.exists]).toEqual([false, false, true]);
    expect(useActionQueue.getState().actions).toMatchObject([{ riderId: idOf(99) }]);
  });

  test('a deletion under way offers no Cancel that it could not keep', async () => {
    const { backend } = await renderApp('/settings');
    await press('Delete account');
    await fillIn('Type DELETE to confirm', 'DELETE');
    backend.delay('deleteAccount', 3000);
    await press('Delete everything');
    expect(screen.getByRole('button', { name: 'Cancel' })).toBeDisabled();
    act(() => screen.UNSAFE_getByType(Modal).props.onRequestClose());
    await see('Deleting', 'Your account and all its data are deleted.');
  });

  test('signing out offline warns about unsent changes, then drops them', async () => {
    const { backend } = await renderApp('/settings');
    await press('Sign out');
    backend.goOffline();
    act(() => void addAction(reschedule(aWorkout(), '2027-05-14'), { riderId: RIDER_ID }));
    await see(/You will lose 1 change/);
    await press('Sign out anyway');

    await see('Forgot password?');
    expect(useActionQueue.getState().actions).toEqual([]);
  });

  test('a sign-out made offline holds through a restart, and reaches the server on reconnecting', async () => {
    const { backend } = await renderApp('/settings');
    await press('Sign out');
    backend.goOffline();
    await press('Yes, sign out');
    await restartApp('/settings', { backend });
    await see('Forgot password?');

    backend.recover();
    await passTime(3000);
    expect(backend.calls('logOut')).toHaveLength(1);
    expect(await readDeviceCredential()).toBeNull();
    expect(await storedOnDevice()).toBe('');
    await see('Forgot password?');
  });

  test('a sign-out that the server missed is sent before the next sign-in', async () => {
    const { backend } = await renderApp('/settings');
    await press('Sign out');
    backend.goOffline();
    await press('Yes, sign out');
    await fillIn('Email', 'rider@example.com');
    await fillIn('Password', 'long enough');

    backend.recover();
    await press('Sign in');
    expect(backend.calls('logOut')).toHaveLength(1);
    await passTime(4000);
    expect(backend.calls('logOut')).toHaveLength(1);
    expect(await readDeviceCredential()).not.toBeNull();
  });

  test('deletion needs the word, survives a failure, and wipes the device', async () => {
    const { backend } = await renderApp('/settings');
    await press('Delete account');
    await fillIn('Type DELETE to confirm', 'DELET');
    expect(screen.getByRole('button', { name: 'Delete everything' })).toBeDisabled();

    await fillIn('Type DELETE to confirm', 'DELETE ');
    backend.fail('deleteAccount');
    await press('Delete everything');
    await see('The server had a fault.');

    backend.recover();
    await press('Delete everything');
    await see('Forgot password?', 'Your account and all its data are deleted.');
    expect(await storedOnDevice()).toBe('');
  });
});
