import { sql } from 'drizzle-orm';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { LIMITS } from '@/contract/limits';
import { fileNotice } from '@/dev/sources/garmin/garmin-rides';
import { STAND_IN_KEYS } from '@/dev/sources/site';
import { SOURCE_PROVIDERS } from '@/domain/ride/recording';
import { deliveries } from '@/server/db/schema/sources';
import { uploadForm } from '@/test/builders/ride-files';
import { type SourceServer, startSourceServer, THIS_MORNING, upload } from '@/test/server/sources';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

const { webhookSecret } = STAND_IN_KEYS;

async function statusOf(url: string, payload?: string | object) {
  return (
    await server.api.inject({ method: 'POST', url, payload, headers: { 'content-type': 'application/json' } })
  ).statusCode;
}

describe.each(SOURCE_PROVIDERS)('a webhook from %s', (provider) => {
  it("brings a ride that is scored against the day's workout", async () => {
    const rider = await server.linked(provider);
    const [workout] = (await rider.call('getPlan')).workouts;
    server.setNow(`${workout.date}T19:00:00Z`);
    await rider.add(
      upload(`${workout.date}T16:00:00Z`, [], { recipe: { kind: 'workout', workout, style: 'exact' } }),
    );
    await server.drain();

    expect(await rider.rides()).toMatchObject([
      { provider, name: 'Lanes', plannedWorkoutId: workout.id, score: { total: 100 } },
    ]);
    expect((await rider.connection()).lastSyncAt).toBe(`${workout.date}T19:00:00.000Z`);
  });

  it('takes its turn behind an upload that came first', async () => {
    const rider = await server.linked(provider);
    await rider.call('importRides', { body: uploadForm({ 'ride.fit': 'anything' }) });
    await rider.add(upload(THIS_MORNING));

    const { rows } = await server.ctx.db.execute(
      sql`select task_identifier as name from graphile_worker.jobs where run_at <= now() order by priority, run_at`,
    );
    expect(rows).toEqual([{ name: 'import-rides' }, { name: 'fetch-source-ride' }]);
    await server.drain();
  });

  it('passes over a run, and takes no power from an e-bike', async () => {
    const rider = await server.linked(provider);
    const spells = [{ sec: 600, power: 330, hr: 120 }];
    await rider.add(upload('2027-02-28T09:00:00Z', spells, { sport: 'run' }));
    await rider.add(upload(THIS_MORNING, spells, { sport: 'ebike' }));
    await server.drain();

    expect(await rider.rides()).toMatchObject([{ localDate: '2027-03-01', tssBasis: 'hr' }]);
  });

  it('is refused without the secret, or with a body that is not JSON of its kind', async () => {
    expect(await statusOf(`/webhooks/${provider}/guess`, {})).toBe(404);
    for (const body of [undefined, '{"cut', '[]', '['.repeat(100_000)]) {
      expect(await statusOf(`/webhooks/${provider}/${webhookSecret}`, body)).toBe(400);
    }
  });

  it('leaves no row or job when its rider has been deleted', async () => {
    const rider = await server.linked(provider);
    await rider.call('deleteAccount');
    const countJobs = () => server.ctx.db.$count(sql`graphile_worker.jobs`);
    const jobsBefore = await countJobs();
    await rider.add(upload(THIS_MORNING));

    expect(await server.ctx.db.$count(deliveries)).toBe(0);
    expect(await countJobs()).toBe(jobsBefore);
  });
});

it('refuses a Wahoo webhook with the wrong token in its body', async () => {
  const rider = await server.linked('wahoo');
  const workout = { id: 1, starts: THIS_MORNING, workout_type_id: 0 };
  const event = { user: { id: rider.athleteId }, workout_summary: { workout } };
  const url = `/webhooks/wahoo/${webhookSecret}`;

  expect(await statusOf(url, { ...event, webhook_token: 'guess' })).toBe(400);
  expect(await server.ctx.db.$count(deliveries)).toBe(0);
  expect(await statusOf(url, { ...event, webhook_token: webhookSecret })).toBe(200);
});

it('takes a body beyond the usual limit, but none over 10 MB', async () => {
  const url = `/webhooks/garmin/${webhookSecret}`;

  expect(await statusOf(url, { padding: 'x'.repeat(2 * LIMITS.jsonBodyBytes) })).toBe(200);
  expect(await statusOf(url, { padding: 'x'.repeat(LIMITS.webhookBodyBytes) })).toBe(413);
});

it("answers Strava's handshake only for the right verify token", async () => {
  const handshake = (token: string) =>
    server.api.inject(
      `/webhooks/strava/${webhookSecret}?hub.mode=subscribe&hub.challenge=abc&hub.verify_token=${token}`,
    );

  expect((await handshake(webhookSecret)).json()).toEqual({ 'hub.challenge': 'abc' });
  expect((await handshake('guess')).statusCode).toBe(400);
});

it('fetches a ride once and pushes its record once, however often the webhook is repeated', async () => {
  const rider = await server.linked('strava');
  await rider.call('savePushToken', { body: { token: 'phone', platform: 'ios' } });
  await rider.add(upload('2027-02-20T09:00:00Z'));
  await server.drain();
  const { id } = await rider.add(upload(THIS_MORNING, [{ sec: 600, power: 260 }]));
  for (let repeat = 0; repeat < 2; repeat++) {
    await server.sources.strava.notify({
      object_type: 'activity',
      aspect_type: 'create',
      object_id: id,
      owner_id: rider.athleteId,
    });
    await server.drain();
  }

  expect(await rider.rides()).toHaveLength(2);
  expect(server.countRequests('strava', /streams/)).toBe(2);
  expect(server.pushes).toHaveLength(1);
});

it('gives each rider of a mixed Garmin batch their own ride, past items that are unreadable or unknown', async () => {
  const { garmin } = server.sources;
  const riders = [await server.linked('garmin'), await server.linked('garmin')];
  const notices = riders.map(({ athlete }, index) => {
    athlete.rides.push({
      ...upload(THIS_MORNING, [{ sec: 600 * (index + 1), power: 200 }]),
      id: `7${index}`,
    });
    return fileNotice(garmin, athlete, athlete.rides[0]);
  });
  await garmin.notify({ activityFiles: [{ userId: 5 }, { ...notices[0], userId: 'stranger' }, ...notices] });
  await server.drain();

  expect(await riders[0].rides()).toMatchObject([{ durationSec: 600, device: 'Garmin Edge 840' }]);
  expect(await riders[1].rides()).toMatchObject([{ durationSec: 1200 }]);
});
