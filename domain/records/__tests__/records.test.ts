import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { announcementOf } from '../announcement';
import { isFitnessHigh, isWeekCompleted } from '../celebrations';
import { impliedFtp } from '../detected-ftp';
import { powerCurve, revisedCurve } from '../power-curve';
import { newsAmong, type RecordRide, recordsSetBy } from '../record-history';

function ridesOf(rides: Partial<RecordRide>[], month = '2027-01'): RecordRide[] {
  return rides.map((ride, index) => {
    const localDate = `${month}-${10 + index}`;
    return {
      id: localDate,
      localDate,
      bestWatts: [],
      isEbike: false,
      distanceM: 0,
      elevationM: 0,
      isFresh: false,
      ...ride,
    };
  });
}

describe('records', () => {
  const history = recordsSetBy(
    ridesOf([
      { elevationM: 500 },
      { elevationM: 500 },
      { elevationM: 900, isEbike: true },
      { elevationM: 501 },
    ]),
    [],
  );

  test('start with a baseline, must be strictly higher, and are never set on an e-bike', () => {
    expect(history).toMatchObject([
      { metric: 'climb', value: 500, previousValue: null, setAt: '2027-01-10' },
      { metric: 'climb', value: 501, previousValue: 500, setAt: '2027-01-13' },
    ]);
  });

  test('are news unless they are baselines or already matched', () => {
    expect(newsAmong(history, [])).toEqual([history[1]]);
    expect(newsAmong(history, history)).toEqual([]);
  });

  test("are announced in the rider's units", () => {
    const records = [
      { metric: 'longest', value: 160_934 },
      { metric: 'climb', value: 1524 },
    ] as const;
    expect(announcementOf(records, 'metric').body).toBe('Longest ride: 160.9 km · Most climbing: 1524 m');
    expect(announcementOf(records, 'imperial').body).toBe('Longest ride: 100.0 mi · Most climbing: 5000 ft');
  });
});

describe('a revised all-time curve', () => {
  const month = (name: string) =>
    fc
      .array(fc.record({ bestWatts: fc.array(fc.nat(3), { maxLength: 4 }) }), { maxLength: 4 })
      .map((rides) => ridesOf(rides, name));

  test('is the curve of all the rides, unless it asks for them', () => {
    fc.assert(
      fc.property(month('2027-01'), month('2027-02'), month('2027-02'), (older, was, is) => {
        const revised = revisedCurve(powerCurve([...older, ...was]), '2027-02-01', is);
        expect([null, powerCurve([...older, ...is])]).toContainEqual(revised);
      }),
      { numRuns: 500 },
    );
  });

  test('never needs the older rides when rides are only added', () => {
    fc.assert(
      fc.property(month('2027-01'), month('2027-02'), month('2027-03'), (older, added, newer) => {
        expect(revisedCurve(powerCurve([...older, ...newer]), '2027-02-01', [...added, ...newer])).toEqual(
          powerCurve([...older, ...added, ...newer]),
        );
      }),
    );
  });
});

test('no FTP is implied by a ride under 20 minutes, or beyond what a rider may enter', () => {
  expect([Array(20).fill(330), Array(40).fill(330), Array(40).fill(700)].map(impliedFtp)).toEqual([
    null,
    314,
    null,
  ]);
});

test('a week with a missed workout is completed only once its make-up is done', () => {
  const missed = { id: 'a', status: 'missed', makeUpFor: null } as const;
  expect(isWeekCompleted([missed, { id: 'b', status: 'done', makeUpFor: 'a' }])).toBe(true);
  expect(isWeekCompleted([missed, { id: 'b', status: 'done', makeUpFor: null }])).toBe(false);
  expect(isWeekCompleted([])).toBe(false);
});

test.each([
  { when: 'it beats the past', change: {}, isHigh: true },
  { when: 'it shows as the same number', change: { highestCtl: 59.6 }, isHigh: false },
  { when: 'the history is under six weeks', change: { firstRideDate: '2027-02-01' }, isHigh: false },
  { when: 'one was celebrated 13 days ago', change: { lastCelebratedOn: '2027-02-16' }, isHigh: false },
])('a CTL is a high to celebrate when $when: $isHigh', ({ change, isHigh }) => {
  const past = { firstRideDate: '2026-01-01', highestCtl: 59, lastCelebratedOn: '2027-02-15', ...change };
  expect(isFitnessHigh({ date: '2027-03-01', ctl: 60 }, past)).toBe(isHigh);
});
