import { screen } from '@testing-library/react-native';

import { Backend } from '@/test/app/backend';
import { press, see } from '@/test/app/gestures';
import { passTime, renderApp } from '@/test/app/render-app';
import { accountReplies } from '@/test/app/replies/account';
import { anAccount, aSubscription, bareFeatures, RIDER_ID, TODAY } from '@/test/builders/account';
import { aStore } from '@/test/builders/device-services';
import { aToday } from '@/test/builders/training';

const ENDED = 'Your trial has ended. Your plan is saved.';
const expired = aSubscription({ state: 'expired', daysLeft: 0 });
const lockedBackend = () => new Backend(accountReplies(anAccount({ subscription: expired })));

test('after the trial, Progress shows the Paywall with the forecast, and Settings still opens', async () => {
  const backend = lockedBackend();
  const outlook = { days: [{ date: TODAY, ctl: 47.2 }], forecast: [{ date: '2027-06-20', ctl: 54.4 }] };
  backend.answer('getSubscription', { ...expired, outlook });
  await renderApp('/progress', { backend, billing: aStore() });

  await see('Keep building to 20 June', ENDED, '€8.50 a month');
  expect(await screen.findByRole('img', { name: /47 today.*54 by 20 June/ })).toBeOnTheScreen();
  await press('Settings');
  await see('Trial ended', 'Export my data', 'Delete account');
  await press(/Goal & coach/);
  await see(ENDED);
});

test('a rider without power is promised no power curve', async () => {
  const account = anAccount({ subscription: expired });
  const profile = { ...account.profile!, ftpW: null };
  await renderApp('/', { backend: new Backend(accountReplies({ ...account, profile })) });

  await see('Fitness, levels and records');
  expect(screen.queryByText(/power curve/)).toBeNull();
});

test('a 402 while the app is open leads to the Paywall', async () => {
  const { backend } = await renderApp('/changes');
  await screen.findByRole('button', { name: 'Back' });
  await passTime(1000);
  backend.answer('getAccount', anAccount({ subscription: expired }));
  backend.fail('getToday', 'subscription_required');
  await passTime(60_000);
  await see(ENDED);
});

test('a device with no store points to the phone app', async () => {
  await renderApp('/', { backend: lockedBackend() });
  await see('Subscribe in the phone app');
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a server that checks no receipts sells nothing and names its operator, whose extension opens the app', async () => {
  const backend = lockedBackend();
  backend.answer('getFeatures', bareFeatures({ contact: 'club@example.com' }));
  await renderApp('/', { backend, billing: aStore() });
  await see('Purchases are unavailable', /club@example.com/);
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();

  const granted = {
    state: 'active',
    isGranted: true,
    renewsAt: '2027-06-12T12:00:00.000Z',
    daysLeft: 30,
  } as const;
  backend.answer('getAccount', anAccount({ subscription: aSubscription(granted) }));
  await passTime(10_000);
  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  await press('Settings');
  await see('Full access', '30 days left · ends 12 Jun 2027');
  expect(screen.queryByText(/subscri/i)).toBeNull();
});

test('the store is told which rider is buying', async () => {
  const billing = aStore({ subscribe: async (riderId) => `bought by ${riderId}` });
  const { backend } = await renderApp('/', { backend: lockedBackend(), billing });
  await press('Subscribe');
  expect(backend.calls('submitReceipt')).toEqual([{ body: { receipt: `bought by ${RIDER_ID}` } }]);
});

test.each([
  ['Subscribe', 'new-receipt'],
  ['Restore purchases', 'old-receipt'],
])('%s opens the app once the server has counted the receipt', async (button, receipt) => {
  const { backend } = await renderApp('/', {
    backend: lockedBackend(),
    billing: aStore({ restore: async () => 'old-receipt' }),
  });
  await press(button);

  expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  expect(backend.calls('submitReceipt')).toEqual([{ body: { receipt } }]);
});

test('a refused purchase, or nothing to restore, changes nothing and says so', async () => {
  const billing = aStore({ subscribe: () => Promise.reject(new Error('Declined')) });
  const { backend } = await renderApp('/', { backend: lockedBackend(), billing });
  await press('Subscribe');
  await see("The purchase didn't go through. Nothing has changed.");
  await press('Restore purchases');
  await see('The store has no purchase to restore.', ENDED);
  expect(backend.calls('submitReceipt')).toEqual([]);
});

test('a receipt that the server refuses opens nothing', async () => {
  const { backend } = await renderApp('/', { backend: lockedBackend(), billing: aStore() });
  backend.fail('submitReceipt', 'purchase_refused', "The purchase couldn't be confirmed.");
  await press('Subscribe');
  await see(/The purchase couldn't be confirmed/, ENDED);
});

test.each(['grace', 'expired'] as const)(
  'a renewal that the store has taken is sent unasked when the server says %s',
  async (state) => {
    const subscription = aSubscription({ state, renewsAt: '2027-05-12T12:00:00.000Z', daysLeft: 6 });
    const billing = aStore({
      getState: async () => ({ state: 'active', price: '€8.50', period: 'month' }),
      restore: async () => 'renewal',
    });
    await renderApp('/settings', {
      backend: new Backend(accountReplies(anAccount({ subscription }))),
      billing,
    });
    await see('Subscribed');
  },
);

test("a forecast that starts from the coach's estimate promises no leap from the rides so far", async () => {
  const backend = lockedBackend();
  const forecast = [
    { date: '2027-05-14', ctl: 27 },
    { date: '2027-06-20', ctl: 32 },
  ];
  backend.answer('getSubscription', { ...expired, outlook: { days: [{ date: TODAY, ctl: 8 }], forecast } });
  await renderApp('/', { backend });
  expect(await screen.findByRole('img', { name: /about 27 today.*32 by 20 June/ })).toBeOnTheScreen();
});

test("Today warns before an operator's extension ends, and says whom to ask", async () => {
  const subscription = aSubscription({
    state: 'active',
    isGranted: true,
    renewsAt: '2027-05-15T12:00:00.000Z',
    daysLeft: 2,
  });
  const getFeatures = bareFeatures({ contact: 'club@example.com' });
  await renderApp('/', { backend: new Backend({ getFeatures, getToday: aToday({ subscription }) }) });
  await see('2 days left of your access', /club@example.com/, 'Get in touch');
});
