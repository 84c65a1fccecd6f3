import { beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { deliveries } from '@/server/db/schema/sources';
import { withRider } from '@/server/riders/rider-scope';
import { storeRide } from '@/server/rides/store-ride';
import { type SourceServer, startSourceServer, THIS_MORNING, upload } from '@/test/server/sources';
import { hourAt } from '@/test/server/training';

import { openLink } from '../links/link';
import { fetchDelivery } from '../sync/fetch-delivery';

let server: SourceServer;
beforeAll(async () => {
  server = await startSourceServer();
  return server.close;
});
beforeEach(() => server.reset());

it("goes by heart rate when Strava's power is an estimate", async () => {
  const rider = await server.linked('strava');
  await rider.add(upload(THIS_MORNING, [{ sec: 3600, power: 320, hr: 128 }], { hasEstimatedPower: true }));
  await server.drain();

  expect(await rider.rides()).toMatchObject([{ tssBasis: 'hr', tss: expect.closeTo(64) }]);
  expect((await rider.call('getRecords')).records).toEqual([]);
  expect((await rider.call('getToday')).detectedFtp).toBeNull();
});

it('waits for Strava streams that lag behind the webhook, at one read a try', async () => {
  const rider = await server.linked('strava');
  server.sources.strava.requests.length = 0;
  await rider.add(upload(THIS_MORNING, undefined, { failingFetches: 3 }));
  await server.drain();
  expect(await rider.rides()).toEqual([]);

  for (let retry = 0; retry < 3; retry++) await server.hurry();
  expect(await rider.rides()).toHaveLength(1);
  expect(server.sources.strava.requests).toHaveLength(2 + 3);
});

it('stores a single-use Garmin file that was downloaded just before a crash, then lets it go', async () => {
  const { db } = server.ctx;
  const rider = await server.linked('garmin');
  await rider.add(upload(THIS_MORNING));
  const [delivery] = await db.select().from(deliveries);
  await fetchDelivery((await openLink(server.ctx, rider.connectionId, false))!, delivery);
  await server.drain();

  expect(await rider.rides()).toHaveLength(1);
  expect(server.countRequests('garmin', /activityFile/)).toBe(1);
  expect(await db.select().from(deliveries)).toMatchObject([{ file: null }]);
});

it.each(['strava', 'garmin'] as const)('follows a change of name at %s', async (provider) => {
  const rider = await server.linked(provider);
  const { id } = await rider.add(upload(THIS_MORNING));
  await server.drain();
  await server.sources[provider].renameRide(rider.athleteId, id, 'Wind & <rain>\0');
  await server.drain();

  expect(await rider.rides()).toMatchObject([{ name: 'Wind & <rain>' }]);
});

it("drops a Strava ride's power when it is marked as an e-bike's, and the ride when it is marked as a run", async () => {
  const rider = await server.linked('strava');
  const { id } = await rider.add(upload(THIS_MORNING, [{ sec: 600, power: 300, hr: 120 }]));
  await server.drain();
  await server.sources.strava.retypeRide(rider.athleteId, id, 'ebike');
  await server.drain();
  expect(await rider.rides()).toMatchObject([{ tssBasis: 'hr' }]);

  await server.sources.strava.retypeRide(rider.athleteId, id, 'run');
  await server.drain();
  expect(await rider.rides()).toEqual([]);
});

it('counts power again when an e-bike ride is changed back, and keeps a ride that only changes its kind', async () => {
  const rider = await server.linked('strava');
  const { id } = await rider.add(
    upload(THIS_MORNING, [{ sec: 600, power: 300, hr: 120 }], { sport: 'ebike' }),
  );
  async function ridesOnceUnassisted() {
    await server.drain();
    await server.sources.strava.retypeRide(rider.athleteId, id, 'ride');
    await server.drain();
    return rider.rides();
  }

  const rides = await ridesOnceUnassisted();
  expect(rides).toMatchObject([{ tssBasis: 'power' }]);
  expect(await ridesOnceUnassisted()).toEqual(rides);
});

it('keeps the id and excluded power of a ride that is switched to e-bike and back, and pushes no record twice', async () => {
  const rider = await server.linked('strava');
  await rider.call('savePushToken', { body: { token: 'phone', platform: 'ios' } });
  await rider.add(upload('2027-02-20T09:00:00Z', [{ sec: 600, power: 200, hr: 120 }]));
  await server.drain();
  const { id } = await rider.add(upload(THIS_MORNING, [{ sec: 600, power: 240, hr: 150 }]));
  await server.drain();
  const [params] = await rider.rides();
  async function switchAndBack() {
    for (const sport of ['ebike', 'ride'] as const) {
      await server.sources.strava.retypeRide(rider.athleteId, id, sport);
      await server.drain();
    }
    return rider.call('getRide', { params });
  }

  expect(await switchAndBack()).toMatchObject({ tssBasis: 'power' });
  expect(server.pushes).toHaveLength(1);
  await rider.call('excludeRidePower', { params, body: { isExcluded: true } });
  expect(await switchAndBack()).toMatchObject({ isPowerExcluded: true, tssBasis: 'hr' });
});

it("keeps a ride whose deletion Strava doesn't confirm", async () => {
  const rider = await server.linked('strava');
  const { id } = await rider.add(upload(THIS_MORNING));
  await server.drain();
  await server.sources.strava.notify({
    object_type: 'activity',
    aspect_type: 'delete',
    object_id: id,
    owner_id: rider.athleteId,
  });
  await server.drain();

  expect(await rider.rides()).toHaveLength(1);
});

describe.each(['strava', 'wahoo'] as const)('at %s', (provider) => {
  it('a deletion removes that ride alone, with all its legs', async () => {
    const rider = await server.linked(provider);
    await rider.add(upload('2027-02-28T09:00:00Z'));
    const { id } = await rider.add(upload(THIS_MORNING));
    await server.drain();
    const secondLeg = { provider, externalId: `${id}:2`, recording: hourAt('2027-03-01T07:30Z', 200) };
    await withRider(server.ctx, rider.id, (scope) => storeRide(scope, secondLeg));
    await server.sources[provider].deleteRide(rider.athleteId, id);
    await (provider === 'wahoo' ? server.catchUp() : server.drain());

    expect(await rider.rides()).toMatchObject([{ localDate: '2027-02-28' }]);
  });

  it('a ride deleted while unlinked goes when its athlete is linked again, and not when another is', async () => {
    const rider = await server.linked(provider);
    const { id } = await rider.add(upload(THIS_MORNING));
    await server.drain();
    await rider.call('unlink', { params: { provider }, query: {} });
    await server.sources[provider].deleteRide(rider.athleteId, id);

    await server.link(rider, provider);
    await server.catchUp();
    expect(await rider.rides()).toHaveLength(1);
    await server.link(rider, provider, { athleteId: rider.athleteId });
    await server.drain();
    expect(await rider.rides()).toEqual([]);
  });

  it('a ride that the rider deleted in the app comes back with neither a catch-up nor an import', async () => {
    const rider = await server.linked(provider);
    await rider.add(upload(THIS_MORNING));
    await server.drain();
    await rider.call('deleteRide', { params: (await rider.rides())[0] });
    await rider.call('importHistory', { params: { provider } });
    await server.catchUp();

    expect(await rider.rides()).toEqual([]);
  });

  it('a late upload with no webhook turns a missed workout into a done one, and withdraws its make-up', async () => {
    const availability = [2, 4, 6].map((weekday) => ({ weekday, minutes: 60 }));
    const rider = await server.linked(provider, {}, { availability });
    const readWorkouts = async () => (await rider.call('getPlan')).workouts;
    const [workout, , saturday] = await readWorkouts();
    // This frees a riding day for the make-up.
    await rider.call('rescheduleWorkout', {
      params: saturday,
      body: { actionId: saturday.id, date: '2027-03-26' },
    });
    await server.travelTo('2027-03-04T19:00:00Z');
    await rider.add(upload('2027-03-04T17:00:00Z'));
    await server.travelTo('2027-03-05T07:00:00Z');
    expect(await readWorkouts()).toContainEqual(
      expect.objectContaining({ id: workout.id, status: 'missed', madeUpOn: expect.any(String) }),
    );

    server.sources[provider].switches.dropsWebhooks = true;
    await rider.add(
      upload(`${workout.date}T17:00:00Z`, [], { recipe: { kind: 'workout', workout, style: 'exact' } }),
    );
    await server.catchUp();

    expect(await readWorkouts()).toContainEqual(
      expect.objectContaining({ id: workout.id, status: 'done', madeUpOn: null }),
    );
    const { days } = await rider.call('getFitness', { query: { range: '6w' } });
    expect(days.find(({ date }) => date === workout.date)?.tss).toBeCloseTo(workout.plannedTss, -0.5);
  });
});
