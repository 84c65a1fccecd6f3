import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { issueReceipt, localReceipts } from '@/dev/store-stand-in';
import { onboardingAnswers } from '@/test/builders/onboarding';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

import { extendAccess } from '../purchases';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer()));
beforeEach(() => {
  server.setNow(TEST_START);
  server.ctx.receipts = localReceipts;
});
afterAll(() => server.close());

const TRIAL_END = '2027-03-15T08:00:00Z';
const buy = (rider, receipt = issueReceipt(server.ctx.clock.now(), rider.id)) =>
  rider.call('submitReceipt', { body: { receipt } });

async function accessAt(rider, instant) {
  server.setNow(instant);
  return [(await rider.call('getSubscription')).state, (await rider.send('getFitness')).statusCode];
}

test('the trial lasts 14 days to the second, and the Paywall still gets its forecast', async () => {
  const rider = await server.onboard();
  expect(await accessAt(rider, '2027-03-15T07:59:59Z')).toEqual(['trial', 200]);
  expect(await accessAt(rider, TRIAL_END)).toEqual(['expired', 402]);
  expect((await rider.call('getSubscription')).outlook.forecast.at(-1).ctl).toBeGreaterThan(0);
});

test('a purchase gives access until it runs out, then 7 days of grace', async () => {
  const rider = await server.onboard();
  await buy(rider, issueReceipt(new Date('2027-05-01T08:00:00Z'), rider.id));
  expect(await accessAt(rider, '2027-05-31T08:00:00Z')).toEqual(['active', 200]);
  expect(await accessAt(rider, '2027-06-08T07:59:59Z')).toEqual(['grace', 200]);
  expect(await accessAt(rider, '2027-06-08T08:00:00Z')).toEqual(['expired', 402]);
});

test("a false receipt and another rider's are refused, even before that rider has sent it", async () => {
  const [buyer, other] = [await server.onboard(), await server.onboard()];
  const receipt = issueReceipt(server.ctx.clock.now(), buyer.id);
  for (const given of ['made up', receipt])
    await expect(buy(other, given)).rejects.toMatchObject({ status: 422 });
  expect(await buy(buyer, receipt)).toEqual(await buy(buyer, receipt));
  expect(await accessAt(other, TRIAL_END)).toEqual(['expired', 402]);
  expect(await accessAt(buyer, TRIAL_END)).toEqual(['active', 200]);
});

test('a purchase that names no buyer renews only the account that holds it', async () => {
  const [buyer, other] = [await server.onboard(), await server.onboard()];
  const purchase = { id: 'older', riderId: buyer.id, paidUntil: new Date('2027-04-01T08:00:00Z') };
  server.ctx.receipts = { check: async () => purchase };
  await buy(buyer);
  Object.assign(purchase, { riderId: null, paidUntil: new Date('2027-05-01T08:00:00Z') });

  await expect(buy(other)).rejects.toMatchObject({ status: 422 });
  expect(await buy(buyer)).toMatchObject({ renewsAt: '2027-05-01T08:00:00.000Z' });
});

test('with no billing handed in, as in release, no request grants access', async () => {
  server.ctx.receipts = null;
  const rider = await server.onboard();
  server.setNow(TRIAL_END);

  await expect(buy(rider)).rejects.toMatchObject({
    status: 422,
    message: 'Purchases are unavailable on this server.',
  });
  await expect(rider.call('onboard', { body: onboardingAnswers() })).rejects.toMatchObject({
    code: 'already_onboarded',
  });
  await rider.call('changeProfile', {
    body: { state: 'active', renewsAt: '2030-01-01', trialEndsAt: '2030-01-01' },
  });
  expect(await accessAt(rider, TRIAL_END)).toEqual(['expired', 402]);
});

test("an operator's extension adds to the access that is left, and ends when it says", async () => {
  const rider = await server.onboard();
  expect(await extendAccess(server.ctx, rider.email, 30)).toEqual(new Date('2027-04-14T08:00:00Z'));
  expect(await accessAt(rider, '2027-04-13T08:00:00Z')).toEqual(['active', 200]);
  expect(await rider.call('getSubscription')).toMatchObject({ isGranted: true, daysLeft: 1 });
  expect(await accessAt(rider, '2027-04-14T08:00:00Z')).toEqual(['expired', 402]);
  expect(await extendAccess(server.ctx, 'nobody@example.com', 30)).toBeNull();
});
