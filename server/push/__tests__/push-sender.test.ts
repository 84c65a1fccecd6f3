import { afterEach, expect, onTestFinished, test, vi } from 'vitest';

import { startPushGateway } from '@/dev/push-gateway';

import { gatewayPushSender, type PushMessage, PushNotSent } from '../push-sender';

const MESSAGE: PushMessage = {
  token: 'abc',
  platform: 'ios',
  title: 'New record',
  body: '300 W',
  data: { rideId: '7' },
};

afterEach(() => void vi.restoreAllMocks());

function gatewayAnswering(status: number, reply: object = {}) {
  const fetched = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async () => Response.json(reply, { status }));
  const requests = () => fetched.mock.calls.map(([, init]) => JSON.parse(String(init?.body)));
  return { ...gatewayPushSender('http://gateway.test', 'app.pacewright'), requests };
}

test('a push reaches the gateway, and is safe to retry once that is gone', async () => {
  const gateway = await startPushGateway();
  await gatewayPushSender(gateway.url, 'app.pacewright').send(MESSAGE);
  expect(gateway.pushes).toEqual([
    { token: 'abc', title: 'New record', body: '300 W', data: { rideId: '7' } },
  ]);

  const closed = await startPushGateway();
  await Promise.all([gateway.close(), closed.close()]);
  await expect(gatewayPushSender(closed.url, 'app.pacewright').send(MESSAGE)).rejects.toBeInstanceOf(
    PushNotSent,
  );
});

test("a push for a platform that the gateway hasn't enabled isn't counted as sent", async () => {
  const gateway = await startPushGateway();
  onTestFinished(gateway.close);
  gateway.enabled[1] = false;
  await expect(gatewayPushSender(gateway.url, 'app.pacewright').send(MESSAGE)).rejects.toEqual(
    new PushNotSent('The push gateway took nothing. Set ios.enabled in its settings.'),
  );
});

test('only a push for iOS names a topic', async () => {
  const gateway = gatewayAnswering(200, { success: 'ok', counts: 1, logs: [] });
  await gateway.send(MESSAGE);
  await gateway.send({ ...MESSAGE, platform: 'android' });

  const common = {
    tokens: ['abc'],
    title: 'New record',
    message: '300 W',
    sound: 'default',
    data: { rideId: '7' },
  };
  expect(gateway.requests()).toEqual([
    { notifications: [{ ...common, platform: 1, topic: 'app.pacewright', collapse_id: '7' }] },
    { notifications: [{ ...common, platform: 2 }] },
  ]);
});

test.each([
  { status: 503, reply: {}, mayRetry: true },
  { status: 504, reply: {}, mayRetry: false },
  {
    status: 200,
    reply: { success: 'ok', counts: 1, logs: [{ type: 'failed-push', error: 'BadDeviceToken' }] },
    mayRetry: false,
  },
])('a failure with status $status is safe to retry: $mayRetry', async ({ status, reply, mayRetry }) => {
  await expect(gatewayAnswering(status, reply).send(MESSAGE)).rejects.toSatisfy(
    (error) => error instanceof PushNotSent === mayRetry,
  );
});
