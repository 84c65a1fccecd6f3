import { describe, expect, test } from 'vitest';

import { preparationFor } from '../preparation';
import { readinessOf } from '../readiness';
import { recoveryDays } from '../recovery';

const HOUR = 3600;
/** A Sunday. */
const EVENT_DATE = '2027-06-27';
const FONDO = { movingSec: 8 * HOUR, lowSec: 7 * HOUR, highSec: 9 * HOUR, tss: 354, source: 'ftp' } as const;

function prepare(saturdayMinutes, changes = {}, date = EVENT_DATE) {
  return preparationFor(date, FONDO, {
    today: '2027-04-20',
    planEnd: EVENT_DATE,
    projection: { ctl: 40, atl: 40, date: '2027-04-20', tss: [...Array(68).fill(60), 354] },
    outings: [{ date: '2027-05-29', sec: saturdayMinutes * 60 }],
    events: [{ date: EVENT_DATE, priority: 'A', tss: 354 }],
    availability: [
      { weekday: 2, minutes: 60, isGroupRide: false },
      { weekday: 6, minutes: saturdayMinutes, isGroupRide: false },
    ],
    setDays: [],
    timeOff: [],
    recoveryMondays: [],
    lowestTsb: -25,
    tssPerHour: 46,
    ...changes,
  });
}

test.for([
  [4, 200, 2.8, 40, 'ready'],
  [4, 200, 2.75, 40, 'hard_finish'],
  [4, 200, 1.9, 40, 'unprepared'],
  [9, 400, 5, 40, 'ready'],
  [9, 400, 3, 40, 'hard_finish'],
  [9, 400, 2.9, 40, 'unprepared'],
  [9, 401, 5, 40, 'unprepared'],
])(
  '%i hours and %i TSS, after a longest ride of %f hours and at a CTL of %i: %s',
  ([hours, tss, longest, ctl, readiness]) => {
    expect(readinessOf({ movingSec: hours * HOUR, tss }, longest * HOUR, ctl)).toBe(readiness);
  },
);

test('recovery grows with the load, and is a week after an A event', () => {
  expect([149, 150, 300, 450].map((tss) => recoveryDays({ priority: 'B', tss }))).toEqual([1, 2, 3, 5]);
  expect(recoveryDays({ priority: 'A', tss: 60 })).toBe(7);
});

test("the morning's fitness leaves out the event's own load", () => {
  expect(prepare(240).ctl).toBeCloseTo(60 - 20 * (41 / 42) ** 68);
});

test('no day is offered that the planner would have to cut back', () => {
  const longest = (tssPerHour) => prepare(210, { tssPerHour }).longerDays.at(-1)?.minutes;
  expect([46, 70, 80].map(longest)).toEqual([300, 240, undefined]);
});

test('a long ride counts only in the eight weeks before the event', () => {
  const outings = ['2027-05-01', '2027-05-02', EVENT_DATE].map((date, index) => ({
    date,
    sec: [6, 4, 8][index] * HOUR,
  }));
  expect(prepare(240, { outings }).longestRideSec).toBe(4 * HOUR);
});

test("an event after the plan's end is judged from there", () => {
  expect(prepare(240, {}, '2027-12-05')).toMatchObject({
    isAfterPlan: true,
    longestRideSec: 4 * HOUR,
    longerDays: [],
  });
});

describe('longer days', () => {
  const datesOf = ({ longerDays }) => longerDays.map(({ date }) => date);

  test('a small gap takes one day, on the longest weekday three weeks out', () => {
    expect(prepare(240).longerDays).toMatchObject([{ date: '2027-06-05', minutes: 300 }]);
  });

  test('a big gap takes two steps', () => {
    expect(prepare(180).longerDays).toMatchObject([
      { date: '2027-06-05', minutes: 240 },
      { date: '2027-06-12', minutes: 300 },
    ]);
  });

  test('no step is more than half as long again, even if that falls short', () => {
    expect(prepare(120).longerDays.map(({ minutes }) => minutes)).toEqual([180, 270]);
  });

  test('one that takes the place of a group ride says so', () => {
    const availability = [
      { weekday: 2, minutes: 60, isGroupRide: false },
      { weekday: 6, minutes: 240, isGroupRide: true },
    ];
    expect(prepare(240, { availability }).longerDays).toEqual([
      { date: '2027-06-05', minutes: 300, replacesGroupRide: true },
    ]);
  });

  test.each([
    ['a recovery week', { recoveryMondays: ['2027-05-31'] }],
    ['time off', { timeOff: [{ kind: 'away', from: '2027-06-04', to: '2027-06-06' }] }],
    ['a day off', { setDays: [{ date: '2027-06-05', minutes: 0 }] }],
    ['the days before another event', { events: [{ date: '2027-06-06', priority: 'B', tss: 100 }] }],
    ['the past', { today: '2027-06-05' }],
  ])('none falls in %s', (_, changes) => {
    expect(datesOf(prepare(240, changes))).toEqual(['2027-06-12']);
  });

  test('none is offered in the last fortnight, or once the day has been given', () => {
    expect(datesOf(prepare(240, { today: '2027-06-14' }))).toEqual([]);
    expect(datesOf(prepare(240, { setDays: [{ date: '2027-06-05', minutes: 300 }] }))).toEqual([]);
  });
});

test('a rider who is fresh each Saturday is offered a longer day than one who is not', () => {
  const ridden = (tssOn) => ({
    ctl: 35,
    atl: 35,
    date: '2027-04-20',
    tss: Array.from({ length: 69 }, tssOn),
  });
  const offered = (projection) => prepare(180, { projection, lowestTsb: -20, tssPerHour: 69 }).longerDays;
  expect(offered(ridden(() => 35))).toEqual([]);
  expect(offered(ridden((_, day) => (day % 7 === 4 ? 245 : 0))).at(-1).minutes).toBeGreaterThan(240);
});
