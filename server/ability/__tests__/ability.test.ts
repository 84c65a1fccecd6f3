import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { plusDays } from '@/domain/calendar';
import { abilities } from '@/server/db/schema/ability';
import { storeRide } from '@/server/rides/store-ride';
import { actionOn, riderWithPlan } from '@/test/server/planning';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { rideAt, riderInTraining } from '@/test/server/training';

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ environment: { TRIAL_DAYS: '60' } })));
beforeEach(() => server.setNow(TEST_START));
afterAll(() => server.close());

const day = (days) => plusDays(TEST_START.slice(0, 10), days);
const effortOn = (days, power) => rideAt(`${day(days)}T05:00:00Z`, [{ sec: 1200, power, hr: 160 }]);

describe('the FTP estimate', () => {
  async function riderWithHistory() {
    const rider = await riderInTraining(server);
    await rider.sync(async (scope) => {
      for (const days of range(-70, -3, 8))
        await storeRide(scope, { provider: 'garmin', externalId: `${days}`, recording: effortOn(days, 262) });
    });
    return rider;
  }

  async function expectSameAsReplay(rider) {
    const carriedOn = await rider.call('getAbility');
    await server.ctx.db.delete(abilities).where(eq(abilities.userId, rider.id));
    expect(await rider.call('getAbility')).toEqual(carriedOn);
  }

  test('is null at first, is offered once history shows it, and changes FTP only when accepted', async () => {
    const newcomer = await (await server.onboard()).call('getAbility');
    expect(newcomer).toMatchObject({ estimatedFtpW: null, offer: null });
    expect(newcomer.levels.map(({ isAssumed }) => isAssumed)).toEqual(Array(6).fill(true));

    const rider = await riderWithHistory();
    const offer = { kind: 'ftp', value: 262 } as const;
    expect(await rider.call('getAbility')).toMatchObject({ estimatedFtpW: 262, offer });
    expect((await rider.call('getToday')).abilityOffer).toMatchObject(offer);
    expect(
      (await rider.send('answerAbilityOffer', { body: { ...offer, value: 300, accept: true } })).statusCode,
    ).toBe(409);
    expect((await rider.call('getAccount')).profile?.ftpW).toBe(250);

    await rider.call('answerAbilityOffer', { body: { ...offer, accept: true } });
    expect((await rider.call('getAccount')).profile?.ftpW).toBe(262);
    expect((await rider.call('getToday')).abilityOffer).toBeNull();
  });

  test('carried on through midnights, late rides and deletions is what a replay of every ride gives', async () => {
    const rider = await riderWithHistory();
    const mistake = await rider.ride(effortOn(0, 400));
    await server.travelTo(`${day(9)}T08:00:00Z`);
    await rider.ride(effortOn(-20, 300));
    await server.travelTo(`${day(40)}T08:00:00Z`);
    await rider.call('deleteRide', { params: { id: mistake.id } });
    expect((await rider.call('getAbility')).estimateHistory.length).toBeGreaterThan(10);
    await expectSameAsReplay(rider);
  });

  test('follows a first FTP back through the weeks before it, as a replay does', async () => {
    const rider = await riderInTraining(server, { profile: { ftpW: null } });
    for (const days of range(0, 43, 7)) {
      server.setNow(`${day(days)}T08:00:00Z`);
      await rider.ride(effortOn(days, 200));
    }
    await rider.call('addThreshold', { body: { kind: 'ftp', value: 240 } });
    await expectSameAsReplay(rider);
  });

  test("is replayed for last week when Monday's ride takes Sunday's workout from its ride", async () => {
    const rider = await riderWithHistory();
    const workoutId = await rider.plan(day(-1), 20);
    await rider.ride(effortOn(-1, 266));
    server.setNow(`${day(2)}T08:00:00Z`);
    const params = await rider.ride(effortOn(0, 170));
    await rider.call('linkRide', { params, body: { workoutId } });
    await expectSameAsReplay(rider);
  });
});

test('a rating sizes the next workout in its zone, can be changed, and the week is reviewed on Monday', async () => {
  const rider = await riderWithPlan(server);
  const key = rider.firstPlan.workouts.find(({ isKey }) => isKey)!;
  await server.travelTo(`${key.date}T20:00:00Z`);
  await rider.uploadRides([key]);
  const [ride] = (await rider.call('getRides')).rides;

  async function stepAfter(feel) {
    await rider.call('rateRide', actionOn(ride, { feel }));
    return (await rider.call('getRideEffect', { params: { id: ride.id } })).next?.step;
  }
  const afterEasy = await stepAfter(1);
  expect(afterEasy).toBeGreaterThan(1.22);
  expect(await stepAfter(5)).toBeLessThan(1);
  expect(await stepAfter(1)).toBe(afterEasy);

  expect((await rider.call('getToday')).reviewWeek).toBeNull();
  await server.travelTo(`${day(7)}T08:00:00Z`);
  expect((await rider.call('getToday')).reviewWeek).toBe(day(0));
  expect(await rider.call('getReview')).toMatchObject({
    monday: day(0),
    headline: expect.stringContaining('one ride'),
  });
  await rider.call('markReviewRead', { body: { monday: day(0) } });
  expect((await rider.call('getToday')).reviewWeek).toBeNull();
});

test("a reminder comes once, at the rider's own hour, and only for a workout that is still to be ridden", async () => {
  const availability = [2, 4, 5, 6].map((weekday) => ({ weekday, minutes: 60 }));
  const rider = await riderWithPlan(server, { availability, profile: { timeZone: 'America/New_York' } });
  await rider.call('savePushToken', { body: { token: rider.id, platform: 'ios' } });
  await rider.call('setReminder', { body: { hour: 7 } });
  async function remindersBy(days, utcTime) {
    await server.travelTo(`${day(days)}T${utcTime}:00Z`);
    return server.pushes.filter(({ token }) => token === rider.id).map(({ title }) => title);
  }

  expect(await remindersBy(1, '11:59')).toEqual([]);
  const tuesdays = [`Today: ${rider.firstPlan.workouts[0].title}`];
  expect(await remindersBy(1, '12:00')).toEqual(tuesdays);
  expect(await remindersBy(1, '12:05')).toEqual(tuesdays);
  expect(await remindersBy(2, '12:00'), 'a rest day').toEqual(tuesdays);
  expect(await remindersBy(3, '20:00'), 'hours late').toEqual(tuesdays);
  await rider.call('changeProfile', { body: { notificationsOn: false } });
  expect(await remindersBy(4, '12:00'), 'notifications off').toEqual(tuesdays);
  await rider.call('changeProfile', { body: { notificationsOn: true } });
  await rider.call('changeProfile', { body: { timeZone: 'Europe/Paris' } });
  expect(await remindersBy(5, '06:00'), 'after flying east').toHaveLength(2);
});

test('a long day on an e-bike sets no endurance level', async () => {
  const rider = await riderInTraining(server);
  await rider.deliver({ ...rideAt(`${day(-1)}T05:00:00Z`, [{ sec: 7200, hr: 120 }]), isEbike: true });
  expect((await rider.call('getAbility')).levels[0]).toMatchObject({ zone: 'endurance', isAssumed: true });
});
