import { countBy, range } from 'es-toolkit';
import { afterAll, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';

import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';

const ORIGIN = 'https://app.example';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer({ environment: { RIDER_REQUESTS_PER_MINUTE: '200', WEB_ORIGINS: ORIGIN } });
});
afterAll(() => server.close());

describe('a route that follows the revision', () => {
  const poll = ({ token }, tag = '') =>
    server.api.inject({
      url: '/today',
      headers: { authorization: `Bearer ${token}`, 'if-none-match': tag, origin: ORIGIN },
    });

  test('answers 304 to its own tag, which a browser may read, until the rider changes something', async () => {
    const rider = await server.onboard();
    const { etag } = (await poll(rider)).headers;
    expect(await poll(rider, `"other", ${etag}`)).toMatchObject({
      statusCode: 304,
      body: '',
      headers: { etag, 'access-control-expose-headers': expect.stringContaining('etag') },
    });
    await rider.call('changeProfile', { body: { weightKg: 71 } });
    expect((await poll(rider, etag)).statusCode).toBe(200);
  });

  test("answers in full to another rider's tag, also when both ask at once", async () => {
    const [rider, twin] = [await server.onboard(), await server.onboard()];
    const { etag } = (await poll(rider)).headers;
    const replies = await Promise.all([rider, twin, { token: 'unknown' }].map((asker) => poll(asker, etag)));
    expect(replies.map(({ statusCode }) => statusCode)).toEqual([304, 200, 401]);
  });

  test("answers in full on a new date, and when the trial's days count down", async () => {
    const rider = await server.onboard();
    for (const later of ['2027-03-02T07:59:00Z', '2027-03-02T08:01:00Z']) {
      const { etag } = (await poll(rider)).headers;
      server.setNow(later);
      expect((await poll(rider, etag)).statusCode).toBe(200);
    }
    server.setNow(TEST_START);
  });
});

test("a rider past the minute's requests is told how long to wait, and others are not", async () => {
  const [noisy, bystander] = [await server.signUp(), await server.signUp()];
  const replies = await Promise.all(range(220).map(() => noisy.send('getAccount')));
  expect(countBy(replies, ({ statusCode }) => statusCode)).toEqual({ 200: 200, 429: 20 });
  expect(Number(replies.at(-1).headers['retry-after'])).toBeGreaterThan(0);
  expect((await bystander.send('getAccount')).statusCode).toBe(200);
});

test.each([
  ['one long list', range(80_000).map(() => ({}))],
  ['many short ones', range(40).map(() => range(40).map(() => range(40)))],
])('a body of %s is refused before its items are checked', async (_, availability) => {
  const rider = await server.signUp();
  await expect(rider.call('onboard', { body: { availability } })).rejects.toMatchObject({
    status: 400,
    message: 'A request can hold at most 500 fields and list items.',
  });
});

test.each([
  ['500 values', { list: range(499).map(() => []) }, false],
  ['501 values', { list: range(500).map(() => []) }, true],
  ['commas, brackets and quotes in a text', { text: '", [{\\'.repeat(1000) }, false],
  ['a list after a text that ends in a backslash', { text: '\\', list: range(500) }, true],
])('a body of %s is counted as JSON reads it', async (_, body, isTooMuch) => {
  const { message } = (await server.stranger.send('signUp', { body })).json();
  expect(message.includes('at most 500 fields')).toBe(isTooMuch);
});

test('while the database gives no answer, health and signed-in routes answer 503 in 5 s', async () => {
  const rider = await server.signUp();
  const queries = [server.ctx.db, server.ctx.pollDb].map(({ $client }) =>
    vi.spyOn($client, 'query').mockReturnValue(new Promise(() => {})),
  );
  vi.useFakeTimers({ toFake: ['setTimeout'] });
  onTestFinished(() => void vi.useRealTimers().restoreAllMocks());

  const replies = Promise.all([server.stranger.send('getHealth'), rider.send('getAccount')]);
  while (queries.some(({ mock }) => mock.calls.length === 0)) await new Promise(setImmediate);
  vi.advanceTimersByTime(5000);
  expect(await replies).toMatchObject([{ statusCode: 503 }, { statusCode: 503 }]);
});
