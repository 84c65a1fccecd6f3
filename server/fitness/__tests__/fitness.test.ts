import { beforeAll, beforeEach, expect, test } from 'vitest';

import { CURVE_PERIODS } from '@/contract/fitness';
import { dailyLoads } from '@/server/db/schema/training';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { hourAt, rideAt, riderInTraining } from '@/test/server/training';

import { readOutlook } from '../fitness-report';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  return server.close;
});
beforeEach(() => server.setNow(TEST_START));

test("planned load stays out of today's values, and a ride moves form only tomorrow", async () => {
  const rider = await riderInTraining(server);
  await server.ctx.db
    .insert(dailyLoads)
    .values({ userId: rider.id, date: '2027-02-28', tss: 50, ctl: 50, atl: 50, tsb: 0 });
  await rider.plan('2027-03-01', 120);

  const before = await rider.call('getFitness');
  expect(before.days.at(-1)).toMatchObject({ date: '2027-03-01', tss: 0, tsb: 0 });
  expect(before.forecast[0].date).toBe('2027-03-02');
  expect(before.forecast[0].tsb).toBeLessThan(-5);

  await rider.deliver(hourAt('2027-03-01T06:00Z', 250));
  const after = await rider.call('getFitness');
  expect(after.current).toMatchObject({ tsb: 0, ctl: expect.closeTo(51.2, 1), atl: expect.closeTo(57.1, 1) });

  server.setNow('2027-03-02T08:00Z');
  expect((await rider.call('getFitness')).current.tsb).toBeCloseTo(-6, 1);
});

test('a day has the same values in every range, and whichever way the clock has jumped', async () => {
  const rider = await riderInTraining(server);
  for (const day of ['2025-11-05', '2026-12-20', '2027-02-10', '2027-02-28'])
    await rider.deliver(hourAt(`${day}T09:00Z`, 250));
  const daysOf = async (range: '6w' | '1y') => (await rider.call('getFitness', { query: { range } })).days;

  server.setNow('2027-03-11T08:00Z');
  const year = await daysOf('1y');
  expect(year).toHaveLength(365);
  expect(year[0].ctl).toBeGreaterThan(0);
  expect(await daysOf('6w')).toEqual(year.slice(-42));
  server.setNow('2027-02-19T08:00Z');
  expect(await daysOf('6w')).toEqual(year.slice(-62, -20));
});

test('a ride dated tomorrow is in the forecast, and in the days once its date comes', async () => {
  const rider = await riderInTraining(server);
  server.setNow('2027-03-01T20:00Z');
  await rider.deliver(hourAt('2027-03-01T18:00Z', 250, { utcOffsetSec: 13 * 3600 }));
  const { current, forecast } = await rider.call('getFitness');
  expect(current.ctl).toBe(0);
  expect(forecast[0]).toMatchObject({ date: '2027-03-02', tss: 100 });

  server.setNow('2027-03-02T08:00Z');
  expect((await rider.call('getFitness')).days.at(-1)).toMatchObject({ date: '2027-03-02', tss: 100 });
});

test('the forecast and the outlook follow the planner to the event, and hold its load', async () => {
  const goal = {
    kind: 'event',
    eventName: 'La Marmotte',
    eventDate: '2027-05-09',
    eventType: 'sportive',
  } as const;
  const rider = await server.onboard({ goal });
  const { event, forecast, forecastFromCtl } = await rider.call('getFitness');
  const [{ ctl }, { date, tsb, tss }] = forecast.slice(-2);

  expect(event).toEqual({ name: 'La Marmotte', date });
  // A new rider's own fitness starts from zero, which would show them tired on a day that the plan makes them fresh for.
  expect(forecastFromCtl).toBeCloseTo((await rider.call('getPlan')).assumedCtl, 0);
  expect(tsb).toBeGreaterThan(0);
  expect(tss).toBeGreaterThan(100);
  expect((await readOutlook(server.ctx.db, rider.id, '2027-03-01'))?.forecast.at(-1)).toEqual({
    date: '2027-05-09',
    ctl,
  });
});

test('there is no outlook with nothing ridden or planned', async () => {
  const rider = await riderInTraining(server);
  expect(await readOutlook(server.ctx.db, rider.id, '2027-03-01')).toBeNull();
});

test('each period of the power curve takes the best of its own days', async () => {
  const rider = await riderInTraining(server);
  const wattsOn = { '2027-02-02': 200, '2027-02-01': 300, '2026-03-02': 400, '2026-03-01': 500 };
  const expected = [];
  for (const [date, watts] of Object.entries(wattsOn)) {
    const ride = await rider.ride(rideAt(`${date}T09:00Z`, [{ sec: 60, power: watts }]));
    expected.push({ sec: 60, watts, rideId: ride.id, date });
  }
  const curves = await Promise.all(
    CURVE_PERIODS.map((period) => rider.call('getPowerCurve', { query: { period } })),
  );
  expect(curves.map(({ points }) => points.at(-1))).toEqual(expected);
});

test('Today agrees with the other screens, and shows the latest ride even without a score', async () => {
  const rider = await riderInTraining(server);
  const first = await rider.ride(hourAt('2027-02-20T09:00Z', 200));
  expect((await rider.call('getToday')).latestRide?.id).toBe(first.id);

  await rider.plan('2027-03-01');
  await rider.deliver(hourAt('2027-03-01T04:00Z', 300));
  await rider.deliver(rideAt('2027-03-01T06:00Z', [{ sec: 600, power: 100 }]));
  const { current, detectedFtp } = await rider.call('getFitness');
  const { celebrations } = await rider.call('getRecords');
  const [latest] = await rider.listRides();

  expect([detectedFtp?.watts, celebrations[0].kind]).toEqual([285, 'records']);
  expect(await rider.call('getToday')).toMatchObject({
    fitness: current,
    detectedFtp,
    celebrations,
    latestRide: latest,
  });
});
