import fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { plusDays } from '@/domain/calendar';
import { EVENT_TYPES, RACE_FORMATS, RANGES } from '@/domain/rider';
import { eventFacts } from '@/test/builders/events';

import { calibrationRides } from '../calibration';
import { EVENT_RANGES, isClimbingPossible } from '../event';
import { expectationOf } from '../expectation';
import { fuelOf } from '../fuel';
import { pacingOf } from '../pacing';
import { courseSec } from '../physics';

const RIDER = { weightKg: 72, level: 'intermediate', ftpW: 250, thresholdHr: 160, maxHr: 180 } as const;
const BY_HEART_RATE = { ...RIDER, ftpW: null };
const SPORTIVE = eventFacts({ type: 'sportive', distanceM: 80_000, climbM: 800 });

/** Rides that each took `ratio` times the formula's time. */
function ridesAt(ratio, count, distanceM = 70_000) {
  const ride = { distanceM, climbM: distanceM / 100, np: 180 };
  const movingSec = ratio * courseSec(ride, ride.np, RIDER.weightKg);
  return Array.from({ length: count }, (_, age) => ({
    ...ride,
    movingSec,
    date: plusDays('2027-03-01', -age - 1),
  }));
}

describe('expected time', () => {
  test.for([
    [77, 301, 41.3, 514, 77, 5],
    [64, 234, 59.4, 834, 125, 1],
    [67, 176, 71.1, 916, 155, 13],
    [88, 222, 118.1, 2983, 357, -6],
    [62, 274, 137.2, 2115, 216, 26],
  ])(
    'a real ride at %i kg and NP %i, of %f km and %i m in %i minutes, is missed by %i%%',
    ([kg, np, km, climbM, minutes, errorPct]) => {
      const sec = courseSec({ distanceM: km * 1000, climbM }, np, kg);
      expect(Math.abs(100 * (sec / 60 / minutes - 1) - errorPct)).toBeLessThan(1);
    },
  );

  test('a rider who trains by feel has its load on the scale of power, like their rides', () => {
    const tssOf = (rider) => expectationOf(eventFacts({ minutes: 300 }), rider, []).tss;
    expect(tssOf({ ...BY_HEART_RATE, isByFeel: true })).toBe(tssOf(RIDER));
    expect(tssOf(BY_HEART_RATE)).toBeGreaterThan(tssOf(RIDER));
  });

  test('a fondo of 170 km and 3,400 m takes 8 h 14 min at NP 164, for 354 TSS', () => {
    const { movingSec, lowSec, highSec, tss } = expectationOf(eventFacts(), RIDER, []);
    expect([Math.round(movingSec / 60), tss]).toEqual([8 * 60 + 14, 354]);
    expect(pacingOf(eventFacts(), RIDER, movingSec).overall.watts).toBe(164);
    expect(lowSec / movingSec).toBeCloseTo(0.85);
    expect(highSec / movingSec).toBeCloseTo(1.15);
  });

  test("an unknown size has none, and the rider's own time outranks ours", () => {
    expect(expectationOf(eventFacts({ distanceM: null }), RIDER, [])).toBeNull();
    expect(expectationOf(eventFacts({ type: 'race', minutes: 45 }), RIDER, [])).toMatchObject({
      movingSec: 2700,
      tss: 75,
      source: 'stated',
    });
  });

  test('a hill climb is timed from its gradient, and a short one above FTP', () => {
    const hill = eventFacts({ type: 'race', raceFormat: 'hill_climb', distanceM: 8000, climbM: 560 });
    const { movingSec } = expectationOf(hill, RIDER, []);
    const speed = 8000 / movingSec;
    expect((82 * 9.81 * 0.075 * speed + 0.6 * 0.3135 * speed ** 3) / 0.975).toBeCloseTo(250, 0);
    expect(pacingOf(hill, RIDER, 300).overall.pct).toBe(112);
  });

  test('is finite, inside its range and longer for more climbing, for any rider and event', () => {
    const event = fc.record({
      type: fc.constantFrom(...EVENT_TYPES),
      raceFormat: fc.constantFrom(null, ...RACE_FORMATS),
      distanceM: fc.integer(EVENT_RANGES.distanceM),
      climbM: fc.integer(EVENT_RANGES.climbM),
    });
    fc.assert(
      fc.property(
        event.filter(isClimbingPossible),
        fc.integer(RANGES.weightKg),
        fc.integer(RANGES.ftpW),
        (facts, weightKg, ftpW) => {
          const rider = { ...RIDER, weightKg, ftpW };
          const { movingSec, lowSec, highSec } = expectationOf(eventFacts(facts), rider, []);
          const hillier = expectationOf(eventFacts({ ...facts, climbM: facts.climbM + 20 }), rider, []);
          expect(0 < lowSec && lowSec < movingSec && movingSec < highSec && highSec < Infinity).toBe(true);
          expect(hillier.movingSec).toBeGreaterThan(movingSec);
        },
      ),
    );
  });
});

describe('calibration', () => {
  const timeWith = (rides, event = SPORTIVE) => expectationOf(event, RIDER, rides);

  test('takes five rides, and then narrows the range up to 100 km', () => {
    expect(timeWith(ridesAt(0.9, 4))).toEqual(timeWith([]));
    const { movingSec, highSec, source } = timeWith(ridesAt(0.9, 5));
    expect(movingSec / timeWith([]).movingSec).toBeCloseTo(0.893, 2);
    expect([source, (highSec / movingSec).toFixed(2)]).toEqual(['rides', '1.12']);

    const fondo = timeWith(ridesAt(0.9, 5), eventFacts());
    expect(fondo.highSec / fondo.movingSec).toBeCloseTo(1.15);
  });

  test('follows the ten rides nearest in distance', () => {
    expect(timeWith([...ridesAt(1.3, 30, 25_000), ...ridesAt(0.9, 10)])).toEqual(timeWith(ridesAt(0.9, 10)));
  });

  test.each([
    ['from the day itself', { date: '2027-03-01' }],
    ['over a year old', { date: '2026-02-28' }],
    ['under 20 km', { distanceM: 19_000, movingSec: 2700 }],
    ['with no climbing', { climbM: 100 }],
    ['at a walk', { movingSec: 7 * 3600 }],
    ['in a car', { movingSec: 3600 }],
  ])('leaves out a ride %s', (_, change) => {
    const [ride] = ridesAt(1, 1);
    expect(calibrationRides([ride, { ...ride, ...change }], '2027-03-01')).toEqual([ride]);
  });

  test('with no power, goes by usual pace and counts the load by heart rate', () => {
    const rides = ridesAt(1, 5).map((ride) => ({ ...ride, np: null, movingSec: 10_500 }));
    expect(expectationOf(SPORTIVE, BY_HEART_RATE, rides)).toMatchObject({
      movingSec: 12_000,
      tss: 256,
      source: 'rides',
    });
    expect(expectationOf(SPORTIVE, BY_HEART_RATE, []).source).toBe('level');
  });
});

describe('pacing and fuel', () => {
  const climbs = [
    { startM: 1000, lengthM: 500, gainM: 30 },
    { startM: 22_000, lengthM: 12_000, gainM: 780 },
  ];

  test("a climb is ridden above the event's NP, the more so the shorter it is", () => {
    const paced = pacingOf(eventFacts({ climbs }), RIDER, 29_640).climbs;
    expect(paced.map(({ target }) => target)).toEqual([
      { pct: 79, watts: 197, bpm: 143 },
      { pct: 72, watts: 180, bpm: 138 },
    ]);
    expect(Math.round(paced[1].sec / 60)).toBe(66);
  });

  test('a long climb in a race stays at 90% of FTP', () => {
    expect(pacingOf(eventFacts({ type: 'race', climbs }), RIDER, 7200).climbs[1].target.pct).toBe(90);
  });

  test('a hilly event with no course gets a target for a short climb and a long one', () => {
    expect(pacingOf(eventFacts(), RIDER, 29_640).anyClimbs.map(({ target }) => target.watts)).toEqual([
      197, 180,
    ]);
  });

  test.each([
    [0.75, 300, 0, 0],
    [1.5, 300, 30, 30],
    [2.5, 300, 60, 60],
    [4, 300, 60, 90],
    [8, 250, 60, 80],
    [5, 130, 40, 40],
  ])(
    '%f hours at an FTP of %i take %i g an hour, and %i once practised',
    (hours, ftpW, carbsG, practisedCarbsG) => {
      expect(fuelOf(eventFacts(), { ...RIDER, ftpW }, hours * 3600)).toEqual({ carbsG, practisedCarbsG });
    },
  );
});
