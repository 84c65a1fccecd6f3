import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { absoluteTarget, heartRatePct } from '@/domain/plan/targets';
import { zoneOf } from '@/domain/plan/zones';
import { cleaned, recordingOf, type Spell } from '@/test/builders/recording';

import { CURVE_DURATIONS_SEC } from '../best-power';
import { rideChart } from '../chart';
import { measureRide } from '../measure-ride';
import { hrZoneTime, powerZoneTime } from '../zone-time';

const rideOf = (spells: Spell[]) => cleaned(recordingOf(spells));

describe('measureRide', () => {
  it('leaves dropouts out of average power and NP', () => {
    const measures = measureRide(rideOf([{ sec: 100, power: 250 }, { sec: 20 }, { sec: 100, power: 250 }]));
    expect(measures).toMatchObject({ avgPower: 250, np: expect.closeTo(250), powerSec: 200 });
  });

  it('gives the average as NP for a ride under 30 s', () => {
    expect(
      measureRide(
        rideOf([
          { sec: 10, power: 100 },
          { sec: 10, power: 300 },
        ]),
      ).np,
    ).toBe(200);
  });

  it('averages heart rate by time, not by record', () => {
    expect(
      measureRide(
        rideOf([
          { sec: 60, hr: 100, everySec: 20 },
          { sec: 60, hr: 160 },
        ]),
      ).avgHr,
    ).toBe(130);
  });

  it.each([
    [80, true],
    [79, false],
  ])('with power for %i s in 100, has a power stream: %s', (sec, isPowerStream) => {
    expect(measureRide(rideOf([{ sec, power: 200 }, { sec: 100 - sec }])).isPowerStream).toBe(isPowerStream);
  });

  it('gives the heart rate in the best 10 minutes of power, and the highest over 20 minutes', () => {
    const spells = [
      { sec: 1200, power: 200, hr: 170 },
      { gapSec: 900 },
      { sec: 600, power: 300, hr: 155 },
      { sec: 300, power: 100, hr: 120 },
    ];
    expect(measureRide(rideOf(spells))).toMatchObject({ hrSec: 2100, hrAtBest10Min: 155, best20MinHr: 170 });
  });

  it('has no figures for a ride without sensors', () => {
    expect(measureRide(rideOf([{ sec: 60 }]))).toEqual({
      avgPower: null,
      np: null,
      avgHr: null,
      powerSec: 0,
      hrSec: 0,
      hrAtBest10Min: null,
      best20MinHr: null,
      isPowerStream: false,
      bestPower: [],
    });
  });

  it('finds the same best powers as trying every window of clock time', () => {
    const riding = fc.record({ sec: fc.integer({ min: 1, max: 40 }), power: fc.option(fc.nat(1000)) });
    const pause = fc.record({ gapSec: fc.integer({ min: 31, max: 120 }) });
    fc.assert(
      fc.property(fc.array(fc.oneof(riding, riding, pause)), (middle) => {
        const spells = [{ sec: 30, power: 1 }, ...middle, { sec: 1, power: null }];
        const clock = spells.flatMap((spell) =>
          'gapSec' in spell ? Array(spell.gapSec).fill(0) : Array(spell.sec).fill(spell.power ?? 0),
        );
        const bruteForce = CURVE_DURATIONS_SEC.filter((sec) => sec <= clock.length).map((sec) => {
          const sums = clock
            .slice(sec - 1)
            .map((_, from) => clock.slice(from, from + sec).reduce((a, b) => a + b));
          return { sec, watts: Math.round(Math.max(...sums) / sec) };
        });
        expect(measureRide(rideOf(spells)).bestPower).toEqual(bruteForce);
      }),
    );
  });

  it('measures a ride whose halves lie decades apart without filling the gap', () => {
    const { bestPower } = measureRide(
      rideOf([{ sec: 120, power: 300 }, { gapSec: 2e9 }, { sec: 120, power: 200 }]),
    );
    expect(bestPower).toContainEqual({ sec: 240, watts: 150 });
  });
});

describe('time in zones', () => {
  it('puts the top of a power zone inside it, and dropouts nowhere', () => {
    const spells = [
      { sec: 5, power: 0 },
      { sec: 10, power: 110 },
      { sec: 20, power: 111 },
      { sec: 9 },
      { sec: 3, power: 301 },
    ];
    expect(powerZoneTime(rideOf(spells).samples.power!, 200)).toEqual([15, 20, 0, 0, 0, 0, 3]);
  });

  it('sorts heart rate into five zones', () => {
    const spells = [124, 140, 152, 164, 165, null].map((hr, index) => ({ sec: index + 1, hr }));
    expect(hrZoneTime(rideOf(spells).samples.hr!, 160)).toEqual([1, 2, 3, 4, 5]);
  });

  it.each([50, 65, 70, 82, 98, 112])(
    'puts the heart rate for %i% of FTP in the zone of that power',
    (pct) => {
      const { hr } = rideOf([{ sec: 60, hr: absoluteTarget(heartRatePct(pct), 160) }]).samples;
      expect(hrZoneTime(hr!, 160).indexOf(60) + 1).toBe(zoneOf(pct));
    },
  );
});

describe('rideChart', () => {
  it('averages steps of riding time, skipping pauses and leaving dropouts blank', () => {
    const spells = [{ sec: 301, power: 100 }, { gapSec: 900 }, { sec: 299, power: 400 }, { sec: 299 }];
    expect(rideChart(rideOf(spells).samples)).toEqual({
      stepSec: 3,
      power: [...Array(100).fill(100), 300, ...Array(99).fill(400), ...Array(100).fill(null)],
      hr: null,
    });
  });
});
