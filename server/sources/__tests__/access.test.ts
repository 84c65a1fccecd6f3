import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { SOURCE_PROVIDERS } from '@/domain/ride/recording';
import { extendAccess } from '@/server/subscription/purchases';
import {
  RIDE_SCOPE,
  type SourceServer,
  startSourceServer,
  THIS_MORNING,
  upload,
} from '@/test/server/sources';

import { openLink } from '../links/link';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

describe.each(SOURCE_PROVIDERS)('access to %s', (provider) => {
  it('is refreshed once when two syncs find it expired, and the new refresh token is saved', async () => {
    const rider = await server.linked(provider);
    server.sources[provider].switches.delayMs = 50;
    for (const exchanges of [2, 3]) {
      server.passHours(25);
      const links = await Promise.all([1, 2].map(() => openLink(server.ctx, rider.connectionId, false)));
      await Promise.all(links.map((link) => link?.source.checkAccess(link.api)));

      expect(server.countRequests(provider, /token/)).toBe(exchanges);
    }
    expect((await rider.connection()).status).toBe('linked');
  });

  it('shows Reconnect on Today once revoked, and not after reconnecting', async () => {
    const rider = await server.linked(provider);
    await server.sources[provider].revoke(rider.athleteId);
    await (provider === 'wahoo' ? server.catchUp() : server.drain());
    expect(await rider.reconnect()).toEqual([provider]);

    await rider.add(upload(THIS_MORNING));
    await server.drain();
    await server.link(rider, provider, { athleteId: rider.athleteId });
    await server.drain();
    expect(await rider.reconnect()).toEqual([]);
    expect(await rider.rides()).toHaveLength(1);
  });

  it('shows Reconnect, with the rider still signed in, once the ride scope is withdrawn', async () => {
    const rider = await server.linked(provider);
    await server.sources[provider].withdrawScope(rider.athleteId, RIDE_SCOPE[provider]);
    await server.catchUp();

    expect(await rider.reconnect()).toEqual([provider]);
    expect((await rider.connection()).status).toBe('revoked');
  });

  it.each(['isDown', 'refusesOurKeys'] as const)(
    'stays linked and loses no ride while the source %s',
    async (fault) => {
      const rider = await server.linked(provider);
      const { switches } = server.sources[provider];
      await rider.add(upload(THIS_MORNING));
      switches[fault] = true;
      await server.drain();
      server.passHours(25);
      await server.catchUp();
      for (let retry = 0; retry < 8; retry++) await server.hurry();
      expect(await rider.reconnect()).toEqual([]);

      switches[fault] = false;
      await server.hurry();
      expect(await rider.rides()).toHaveLength(1);
    },
  );
});

it('marks a link expired when its refresh token has lapsed', async () => {
  const rider = await server.linked('wahoo');
  await extendAccess(server.ctx, rider.email, 90);
  server.passHours(61 * 24);
  await server.catchUp();

  expect((await rider.connection()).status).toBe('expired');
});

it('ignores a deregistration while the tokens still work', async () => {
  const rider = await server.linked('garmin');
  await server.sources.garmin.notify({ deregistrations: [{ userId: rider.athleteId }] });
  await server.drain();

  expect(await rider.reconnect()).toEqual([]);
});

it("changes Today's tag when a link breaks", async () => {
  const rider = await server.linked('strava');
  const { etag } = (await rider.send('getToday')).headers;
  await server.sources.strava.revoke(rider.athleteId);
  await server.drain();

  expect((await rider.send('getToday')).headers.etag).not.toBe(etag);
});
