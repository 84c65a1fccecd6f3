import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { sql } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';

import { courseSec } from '@/domain/events/physics';
import { events } from '@/server/db/schema/events';
import { selectOnce } from '@/server/db/subquery';
import { withRider } from '@/server/riders/rider-scope';
import { roadOf, routeGpx } from '@/test/builders/events';
import { uploadForm } from '@/test/builders/ride-files';
import { startTestServer, TEST_START, type TestServer } from '@/test/server/test-server';
import { rideAt, riderInTraining } from '@/test/server/training';

import { seasonEvents, seasonFacts } from '../season';

const GOAL = {
  kind: 'event',
  eventName: 'Alpine Fondo',
  eventDate: '2027-04-25',
  eventType: 'gran_fondo',
  distanceM: 170_000,
  climbM: 3400,
} as const;
const FONDO = { name: 'Alpine Fondo', date: '2027-04-25', type: 'gran_fondo', priority: 'A' } as const;
const CRITERIUM = {
  name: 'Club crit',
  date: '2027-03-09',
  type: 'race',
  priority: 'C',
  raceFormat: 'criterium',
} as const;
const COURSE = roadOf([20, 0], [10, 7], [10, -7], [20, 0]).join(' ');

let server: TestServer;
beforeAll(async () => void (server = await startTestServer({ environment: { TRIAL_DAYS: '365' } })));
afterEach(() => server.setNow(TEST_START));
afterAll(() => server.close());

async function riderWithGoal(goal: object = GOAL) {
  const rider = await riderInTraining(server, { goal });
  const list = async () => (await rider.call('getEvents')).events;
  return {
    ...rider,
    list,
    dates: async () => (await list()).map(({ date }) => date.slice(5)),
    add: (body) => rider.call('addEvent', { body }),
    change: ({ id }, body) => rider.call('changeEvent', { params: { id }, body }),
    remove: ({ id }, query = {}) => rider.call('removeEvent', { params: { id }, query }),
    season: (planned = goal) =>
      withRider(server.ctx, rider.id, async (scope) =>
        seasonEvents(await selectOnce(scope.tx, seasonFacts(rider.id, scope.today)), scope, planned),
      ),
    async coach(body) {
      await rider.call('changeCoaching', { body });
      await server.drain();
    },
  };
}

describe('the goal', () => {
  test('is the A event, with its time and a verdict', async () => {
    const rider = await riderWithGoal();
    expect(await rider.list()).toMatchObject([
      { ...FONDO, expected: { movingSec: expect.closeTo(29_640, -2), tss: 354 }, readiness: 'unprepared' },
    ]);
    expect(await rider.season()).toMatchObject([{ ...FONDO, movingSec: 29_700, tss: 355, carbsPerHour: 80 }]);
  });

  test('takes a course with no new plan, and keeps it under a new coach or date', async () => {
    const rider = await riderWithGoal();
    const [event] = await rider.list();
    await rider.change(event, { ...FONDO, course: COURSE });
    expect(await rider.call('getPlan')).toMatchObject({
      status: 'active',
      version: 1,
      goal: { distanceM: 60_000, climbM: 700 },
    });

    await rider.coach({ personaId: 'polarized' });
    await rider.change(event, { ...FONDO, date: '2027-05-02' });
    await server.drain();
    expect(await rider.call('getPlan')).toMatchObject({ end: '2027-05-02', version: 3 });
    expect(await rider.list()).toMatchObject([
      { id: event.id, date: '2027-05-02', pacing: { climbs: [{ gainM: 700 }] } },
    ]);
  });

  test('takes its event with it when it is replaced, and leaves the others', async () => {
    const rider = await riderWithGoal();
    await rider.add(CRITERIUM);
    await rider.coach({ goal: { kind: 'focus', focus: 'ftp' } });
    expect(await rider.list()).toMatchObject([{ ...CRITERIUM, expected: null, tss: 100 }]);
    expect(await rider.season(GOAL)).toMatchObject([CRITERIUM, FONDO]);
  });

  test('has its course again when a request for another is dropped', async () => {
    const rider = await riderWithGoal();
    await rider.change((await rider.list())[0], { ...FONDO, course: COURSE });
    const before = await rider.list();
    await rider.call('changeCoaching', { body: { goal: { kind: 'focus', focus: 'ftp' } } });
    await rider.call('changeCoaching', { body: { goal: { ...GOAL, eventDate: '2027-08-01' } } });
    await rider.call('dropPlanRequest');
    expect(await rider.list()).toEqual(before);
  });

  test('is followed by a plan of its own, also one that is started on its evening', async () => {
    const rider = await riderWithGoal();
    server.setNow('2027-04-25T18:00:00Z');
    await rider.coach({ goal: { kind: 'focus', focus: 'ftp' } });
    expect(await rider.call('getToday')).toMatchObject({
      plan: { start: '2027-04-25' },
      latestChange: { title: 'New plan: FTP focus' },
    });
  });

  test('that has passed stays when a request for the next is dropped', async () => {
    const rider = await riderWithGoal();
    server.setNow('2027-04-26T08:00:00Z');
    await rider.call('changeCoaching', { body: { goal: { ...GOAL, eventDate: '2027-08-01' } } });
    await rider.call('dropPlanRequest');
    expect(await rider.dates()).toEqual(['04-25']);
  });

  test('stored before there were events, it becomes one, and an abandoned goal does not', async () => {
    const rider = await riderWithGoal();
    await rider.coach({
      goal: { kind: 'event', eventName: 'Étape', eventDate: '2027-06-06', eventType: 'sportive' },
    });
    await server.ctx.db.delete(events);
    await server.ctx.db.execute(
      sql.raw(readFileSync('server/db/migrations/0004_copy_goal_events.sql', 'utf8')),
    );
    expect(await rider.list()).toMatchObject([
      { name: 'Étape', date: '2027-06-06', priority: 'A', type: 'sportive' },
    ]);
  });
});

test('a series passes over taken days, and changes or goes one week at a time or from a week on', async () => {
  const rider = await riderWithGoal({ kind: 'focus', focus: 'ftp' });
  await rider.add({ ...CRITERIUM, name: 'Championship', priority: 'B', date: '2027-03-16' });
  await rider.add({ ...CRITERIUM, repeatUntil: '2027-04-14' });
  expect(await rider.dates()).toEqual(['03-09', '03-16', '03-23', '03-30', '04-06', '04-13']);

  const [first, , , fourth, fifth] = await rider.list();
  await rider.remove(fifth);
  await rider.change(fourth, { ...CRITERIUM, date: '2027-03-31', minutes: ' 45 min', withLaterWeeks: true });
  expect(await rider.dates()).toEqual(['03-09', '03-16', '03-23', '03-31', '04-14']);
  expect((await rider.list()).map(({ tss }) => tss)).toEqual([100, 100, 100, 75, 75]);

  await rider.remove(first, { withLaterWeeks: 'true' });
  expect(await rider.dates()).toEqual(['03-16']);
});

describe('bad input gets its reason and changes nothing', () => {
  let rider, before;
  beforeAll(async () => {
    rider = await riderWithGoal();
    await rider.add({ ...CRITERIUM, date: '2027-04-06' });
    before = await rider.list();
  });

  const adding = (changes) => () => rider.add({ ...CRITERIUM, ...changes });
  test.each([
    ['a day that has passed', adding({ date: '2027-02-28' }), /today or later/],
    ['a second event on a day', adding({ date: '2027-04-25' }), /Alpine Fondo is already on that day/],
    ['a second A event', adding({ priority: 'A' }), /B or C/],
    ['over 2,000 km', adding({ distanceM: 2_000_001 }), /2,000 km/],
    ['impossible climbing', adding({ distanceM: 20_000, climbM: 9000 }), /No road/],
    ["climbing too great for the course's length", adding({ course: COURSE, climbM: 9000 }), /No road/],
    ['a course with a cliff', adding({ course: '0 900 0' }), /course is damaged/],
    ["a sportive's race format", adding({ type: 'sportive' }), /Only a race/],
    ['a B series', adding({ priority: 'B', repeatUntil: '2027-04-01' }), /Only a C/],
    ['a series of two years', adding({ repeatUntil: '2029-03-01' }), /52 weeks/],
    [
      "a move to another's day",
      () => rider.change(before[0], { ...CRITERIUM, date: FONDO.date }),
      /already on/,
    ],
    [
      "a goal on another's day",
      () => rider.coach({ goal: { ...GOAL, eventDate: '2027-04-06' } }),
      /Club crit is already/,
    ],
    [
      'a goal moved to next week',
      () => rider.change(before[1], { ...FONDO, date: '2027-03-08' }),
      /4 to 52 weeks/,
    ],
    ['a goal made a B event', () => rider.change(before[1], { ...FONDO, priority: 'B' }), /Goal & coach/],
    ["removing the goal's event", () => rider.remove(before[1]), /is your goal/],
  ])('%s', async (_, attempt, reason) => {
    await expect(attempt()).rejects.toMatchObject({ status: 400, message: expect.stringMatching(reason) });
    expect(await rider.list()).toEqual(before);
  });
});

test('a file is read as a course, with no positions and no ride, and one with no altitude is refused', async () => {
  const rider = await riderWithGoal();
  const read = (altitudesM) =>
    rider.call('readCourse', { body: uploadForm({ 'route.gpx': routeGpx(altitudesM) }) });
  expect(await read(roadOf([0.6, 7]))).toEqual({
    name: 'Three Cols',
    distanceM: 600,
    climbM: 42,
    course: '0 7 14 21 28 35 42',
  });
  await expect(read([null, null, null, null])).rejects.toMatchObject({
    status: 400,
    message: expect.stringMatching(/no altitude/),
  });
  expect(await rider.listRides()).toEqual([]);
});

test('outdoor rides calibrate the time, and virtual or assisted ones do not', async () => {
  const rider = await riderWithGoal();
  const rideFiveDays = async (from, changes) => {
    for (const day of range(from, from + 5)) {
      const figures = { distanceM: 21_000, elevationM: 200, ...changes };
      await rider.deliver(rideAt(`2027-02-${day}T09:00:00Z`, [{ sec: 2200, power: 200 }], figures));
    }
    return (await rider.list())[0].expected;
  };
  expect(await rideFiveDays(10, { isVirtual: true })).toMatchObject({ source: 'ftp' });
  expect(await rideFiveDays(15, { isEbike: true })).toMatchObject({ source: 'ftp' });
  const calibrated = await rideFiveDays(20, {});
  const ratio = 2200 / courseSec({ distanceM: 21_000, climbM: 200 }, 200, 72);
  expect([calibrated.source, calibrated.movingSec / 29_640]).toEqual(['rides', expect.closeTo(ratio, 1)]);
});

test('the ride on the day is the event: it takes the name, is debriefed, and leads to the next block', async () => {
  const rider = await riderWithGoal({ ...GOAL, distanceM: 50_000, climbM: 400 });
  const [{ expected, pacing }] = await rider.list();
  server.setNow('2027-04-25T15:00:00Z');
  const warmUp = await rider.ride(
    rideAt('2027-04-25T06:00:00Z', [{ sec: 900, power: 150 }], { distanceM: 6000 }),
  );
  expect((await rider.call('getToday')).nextBlock).toBeNull();

  const spells = [235, 205, 180].map((power) => ({ sec: 2000, power }));
  const ride = await rider.ride(rideAt('2027-04-25T08:00:00Z', spells, { distanceM: 49_500 }));
  expect([ride.name, (await rider.readRide(warmUp.id)).name]).toEqual(['Alpine Fondo', 'Morning ride']);
  expect(await rider.call('getDebrief', { params: { date: '2027-04-25' } })).toMatchObject({
    pacing: {
      thirds: [235, 205, 180],
      target: pacing.overall.watts,
      lesson: expect.stringMatching(/started too hard/),
    },
    season: { start: '2027-03-01', ftpW: { before: 250, after: 250 }, rides: 2, riddenSec: 6900 },
  });

  server.setNow('2027-04-26T08:00:00Z');
  await rider.call('addThreshold', { body: { kind: 'ftp', value: 280 } });
  const goal = { kind: 'focus', focus: (await rider.call('getToday')).nextBlock.focus };
  await rider.coach({ goal });
  expect(await rider.list()).toMatchObject([{ ...FONDO, expected, ride: { id: ride.id } }]);
  expect(await rider.season(goal)).toMatchObject([FONDO]);
});

test('the longer days that the verdict offers make the rider ready', async () => {
  const rider = await server.onboard({
    goal: { ...GOAL, eventDate: '2027-06-20', distanceM: 120_000, climbM: 1500 },
  });
  const readEvent = async () => (await rider.call('getEvents')).events[0];
  const { readiness, preparation } = await readEvent();
  for (const { date, minutes } of preparation.longerDays)
    await rider.call('setDay', { params: { date }, body: { actionId: randomUUID(), minutes } });
  expect([readiness, (await readEvent()).readiness]).toEqual(['hard_finish', 'ready']);
});

test('adding an event is named in the changes, and removing it restores the plan', async () => {
  const rider = await server.onboard();
  const { workouts } = await rider.call('getPlan');
  const params = await rider.call('addEvent', { body: { ...CRITERIUM, priority: 'B' } });
  expect((await rider.call('getPlan')).workouts.map(({ date }) => date)).not.toContain(CRITERIUM.date);
  expect(JSON.stringify((await rider.call('getPlanChanges')).changes[0])).toContain(CRITERIUM.name);

  await rider.call('removeEvent', { params });
  expect((await rider.call('getPlan')).workouts).toEqual(workouts);
});
