import { beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { SOURCE_PROVIDERS } from '@/domain/ride/recording';
import { connections } from '@/server/db/schema/sources';
import {
  RETURN_URL,
  RIDE_SCOPE,
  type SourceServer,
  startSourceServer,
  THIS_MORNING,
  upload,
} from '@/test/server/sources';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

const countLinks = () => server.ctx.db.$count(connections);

describe.each(SOURCE_PROVIDERS)('linking %s', (provider) => {
  const params = { provider };

  it('returns to the app after consent, and links once the app redeems the ticket', async () => {
    const rider = await server.onboard();
    const { headers } = await server.api.inject(await server.consent(rider, provider));
    const [returnLink, ticket] = String(headers.location).split('&ticket=');
    expect(returnLink).toBe(`${RETURN_URL}?provider=${provider}`);
    expect(await countLinks()).toBe(0);

    expect(await server.redeem(rider, provider, ticket)).toBe('linked');
    expect((await rider.call('getConnections')).connections).toContainEqual(
      expect.objectContaining({ provider, status: 'linked' }),
    );
  });

  it('links nothing when consent is refused, or given without the rides', async () => {
    const rider = await server.onboard();

    expect(await server.link(rider, provider, { decision: 'refuse' })).toBe('refused');
    expect(await server.link(rider, provider, { without: RIDE_SCOPE[provider] })).toBe('missing_scope');
    expect(await countLinks()).toBe(0);
  });

  it('keeps tokens out of the database and the log', async () => {
    const [{ access, refresh }] = (await server.linked(provider)).athlete.tokens;
    const written = JSON.stringify([await server.ctx.db.select().from(connections), server.logs]);

    expect(written).not.toContain(access);
    expect(written).not.toContain(refresh);
  });

  it('revokes at the source on unlinking, even with a lapsed access token, and keeps the rides', async () => {
    const rider = await server.linked(provider);
    await rider.add(upload(THIS_MORNING));
    await server.drain();
    server.passHours(30);
    await rider.call('unlink', { params, query: {} });

    await expect.poll(() => rider.athlete.tokens).toEqual([]);
    expect((await rider.connection()).status).toBe('unlinked');
    expect(await rider.rides()).toHaveLength(1);
  });

  it('revokes at the source when the account is deleted', async () => {
    const rider = await server.linked(provider);
    await rider.call('deleteAccount');

    await expect.poll(() => rider.athlete.tokens).toEqual([]);
  });
});

it("refuses a state that is made up, missing or another source's", async () => {
  const callback = await server.consent(await server.onboard(), 'strava');
  for (const forged of [
    callback.replace('state=', 'state=x'),
    callback.replace('state=', 'other='),
    callback.replace('strava', 'wahoo'),
  ]) {
    expect((await server.api.inject(forged)).statusCode).toBe(400);
  }
});

describe('a ticket', () => {
  let rider, callback, ticket;
  beforeEach(async () => {
    rider = await server.onboard();
    callback = await server.consent(rider, 'strava');
    ticket = await server.ticketFrom(callback);
  });

  it('works once, and spends its callback too', async () => {
    const results = await Promise.all([1, 2].map(() => server.redeem(rider, 'strava', ticket)));

    expect(results.sort()).toEqual(['failed', 'linked']);
    expect(server.countRequests('strava', /token/)).toBe(1);
    expect((await server.api.inject(callback)).statusCode).toBe(400);
  });

  it('links nobody when the consent page was forwarded to another rider', async () => {
    expect(await server.redeem(await server.onboard(), 'strava', ticket)).toBe('failed');
    expect(await server.redeem(rider, 'strava', ticket)).toBe('failed');
    expect(await countLinks()).toBe(0);
  });

  it('fails when altered, made up, or given for another source', async () => {
    expect(await server.redeem(rider, 'strava', `AAAA${ticket}`)).toBe('failed');
    expect(await server.redeem(rider, 'strava', 'none')).toBe('failed');
    expect(await server.redeem(rider, 'wahoo', ticket)).toBe('failed');
  });

  it('fails an hour after the link was started', async () => {
    server.passHours(1);

    expect(await server.redeem(rider, 'strava', ticket)).toBe('failed');
  });

  it('fails when the source is down at the exchange', async () => {
    server.sources.strava.switches.isDown = true;

    expect(await server.redeem(rider, 'strava', ticket)).toBe('failed');
  });
});

it("takes return links only to the app's own scheme and site", async () => {
  const rider = await server.onboard();
  const statusFor = async (returnUrl: string) =>
    (await rider.send('startLink', { params: { provider: 'strava' }, body: { returnUrl } })).statusCode;

  expect(await statusFor('http://localhost:4000/connect')).toBe(200);
  for (const foreign of [
    'https://other.example/',
    'http://localhost:4000@other.example/',
    'otherapp://connect',
    'javascript:void(0)',
  ]) {
    expect(await statusFor(foreign)).toBe(400);
  }
});

it('refuses an athlete whom another rider has linked, and leaves that link working', async () => {
  const first = await server.linked('garmin');
  expect(await server.link(await server.onboard(), 'garmin', { athleteId: first.athleteId })).toBe('taken');

  await first.add(upload(THIS_MORNING));
  await server.drain();
  expect(await first.rides()).toHaveLength(1);
});

it("removes the source's rides on unlinking when asked, and drops one that was on its way", async () => {
  const rider = await server.linked('strava');
  await rider.add(upload(THIS_MORNING));
  await server.drain();
  await rider.add(upload('2027-03-01T07:00:00Z'));
  await rider.call('unlink', { params: { provider: 'strava' }, query: { rides: 'remove' } });
  await server.drain();

  expect(await rider.rides()).toEqual([]);
});

it('ends a listing of history quietly when the rider unlinks during it', async () => {
  const rider = await server.justLinked('strava');
  rider.athlete.rides = [{ ...upload(THIS_MORNING), id: '1' }];
  const source = server.ctx.sources.strava;
  const { listRides } = source;
  const listing = vi.spyOn(source, 'listRides').mockImplementationOnce(async (...given) => {
    const listed = await listRides(...given);
    await rider.call('unlink', { params: { provider: 'strava' }, query: {} });
    return listed;
  });
  server.logs.length = 0;
  await server.drain();

  expect(listing).toHaveResolvedWith([expect.objectContaining({ externalId: '1' })]);
  expect(JSON.stringify(server.logs)).not.toContain('A job failed');
  expect(await rider.rides()).toEqual([]);
});

it.each([{ isDown: true }, { delayMs: 9000 }])(
  "deletes an account without the source's answer, given %o",
  async (fault) => {
    const rider = await server.linked('strava');
    Object.assign(server.sources.strava.switches, fault);
    await rider.call('deleteAccount');

    expect(rider.athlete.tokens).toHaveLength(1);
    expect(await countLinks()).toBe(0);
  },
);

it('points to the export archive where a source gives no history', async () => {
  const rider = await server.linked('garmin');

  expect(await rider.connection()).toMatchObject({ givesHistory: false, history: null });
  await expect(rider.call('importHistory', { params: { provider: 'garmin' } })).rejects.toThrow('archive');
});
