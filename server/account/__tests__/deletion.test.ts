import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';

import { keyedHash } from '@/server/auth/secrets';
import { throttles } from '@/server/db/schema/auth';
import { pointsOf, RIDE_START } from '@/test/builders/recording';
import { fitActivity, uploadForm } from '@/test/builders/ride-files';
import { rowsMentioning } from '@/test/server/catalogue';
import { type SourceServer, startSourceServer, THIS_MORNING, upload } from '@/test/server/sources';
import { TEST_PASSWORD } from '@/test/server/test-server';

let server: SourceServer;
beforeAll(async () => void (server = await startSourceServer()));
beforeEach(() => server.reset());
afterAll(() => server.close());

const traces = async ({ id, email }) => [
  ...(await rowsMentioning(server.ctx.db, id)),
  ...(await rowsMentioning(server.ctx.db, email)),
];

test("deleting an account revokes its link and leaves no row or job in any table, and others' rows as they were", async () => {
  const [rider, other] = [await server.linked('strava'), await server.linked('strava')];
  for (const { add } of [rider, other]) await add(upload(THIS_MORNING));
  await server.drain();
  expect(await rider.rides()).toHaveLength(1);
  await server.stranger.send('requestResetCode', { body: { email: rider.email } });
  const othersRows = await traces(other);

  await rider.call('deleteAccount');

  expect(await traces(rider)).toEqual([]);
  expect(
    (await server.ctx.db.select().from(throttles)).filter(({ key }) => !key.startsWith('address')),
  ).toMatchObject([{ key: `strava:${keyedHash(server.ctx.settings, other.id)}` }]);
  expect(await traces(other)).toEqual(othersRows);
  expect(server.countRequests('strava', /revoke/)).toBe(1);
  expect(
    (await server.stranger.send('logIn', { body: { email: rider.email, password: TEST_PASSWORD } }))
      .statusCode,
  ).toBe(401);
});

test('deletion holds with an import in progress', async () => {
  const rider = await server.onboard();
  const files = Array.from({ length: 60 }, (_, day) => [
    `${day}.fit`,
    fitActivity(pointsOf([{ sec: 300, power: 200 }], RIDE_START - day * 86_400)),
  ]);
  const params = await rider.call('importRides', { body: uploadForm(Object.fromEntries(files)) });
  const working = server.drain();
  let progress;
  do progress = await rider.call('getRideImport', { params });
  while (progress.files.length === 0);
  expect(progress.status).toBe('running');

  await rider.call('deleteAccount');
  await working;
  expect(await traces(rider)).toEqual([]);
});
