import { eq } from 'drizzle-orm';
import { beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { pushes } from '@/server/db/schema/records';
import { changeRider } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';
import { startTestServer, type TestServer } from '@/test/server/test-server';
import { rideAt, riderInTraining } from '@/test/server/training';

import { PushNotSent, type PushSender } from '../push-sender';
import { sendPush } from '../ride-pushes';

const send = vi.fn<PushSender['send']>();
let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ services: { push: { send } } });
  return server.close;
});
beforeEach(() => void send.mockReset());

async function riderWithPushWaiting() {
  const rider = await riderInTraining(server);
  await rider.deliver(rideAt('2027-02-01T09:00Z', [{ sec: 60, power: 200 }]));
  await changeRider(server.ctx, rider.id, async (scope) => {
    await storeRide(scope, {
      provider: 'wahoo',
      externalId: '1',
      recording: rideAt('2027-03-01T06:00Z', [{ sec: 60, power: 300 }]),
    });
  });
  return rider;
}

test('one push lists every record of the ride', async () => {
  await riderWithPushWaiting();
  await server.drain();
  expect(send.mock.calls).toMatchObject([
    [{ title: '2 new personal records', body: '5 s power: 300 W · 1 min power: 300 W' }],
  ]);
});

test('a push that never left is tried again until it does', async () => {
  send.mockRejectedValueOnce(new PushNotSent('The gateway is down.'));
  await riderWithPushWaiting();
  for (let round = 0; round < 3; round++) await server.hurry();
  expect(send).toHaveBeenCalledTimes(2);
});

test('a push that may have left is not sent again', async () => {
  send.mockRejectedValue(new Error('Timed out.'));
  await riderWithPushWaiting();
  await server.drain();
  await server.hurry();
  expect(send).toHaveBeenCalledOnce();
});

test('a push whose worker died while sending is not sent again', async () => {
  const rider = await riderWithPushWaiting();
  const [{ id }] = await server.ctx.db.select().from(pushes).where(eq(pushes.userId, rider.id));
  send.mockReturnValueOnce(new Promise(() => {}));
  void sendPush(server.ctx, id);
  await vi.waitFor(() => expect(send).toHaveBeenCalled(), 10_000);

  await server.hurry();
  expect(send).toHaveBeenCalledOnce();
});

test('a waiting push is dropped when the rider turns notifications off', async () => {
  const rider = await riderWithPushWaiting();
  await rider.call('changeProfile', { body: { notificationsOn: false } });
  await server.drain();
  expect(send).not.toHaveBeenCalled();
});

test('a waiting push is dropped when someone else signs in on that phone', async () => {
  const other = await server.signUp();
  const rider = await riderWithPushWaiting();
  await other.call('savePushToken', { body: { token: rider.id, platform: 'ios' } });
  await server.drain();
  expect(send).not.toHaveBeenCalled();
});
