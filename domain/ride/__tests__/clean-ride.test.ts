import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { cleaned, pointsOf, recordingOf, RIDE_START } from '@/test/builders/recording';

import { cleanRide } from '../clean-ride';
import { isRefusal } from '../refusal';
import { NO_HR, NO_POWER } from '../samples';
import { stagesOf } from '../tours';

const minute = [{ sec: 60, power: 200, hr: 140 }];
/** A minute of riding follows the points, to make a ride of them. */
function samplesOf(points) {
  const rest = pointsOf(minute, Math.max(...points.map(({ time }) => time)) + 1);
  const { power, hr } = cleaned(recordingOf([], { points: [...points, ...rest] })).samples;
  return { power: [...power!.slice(0, -60)], hr: [...hr!.slice(0, -60)] };
}
const wattsAfterCleaning = (watts: number[]) =>
  samplesOf(pointsOf(watts.map((power) => ({ sec: 1, power })))).power;

describe('pauses', () => {
  it.each([
    [30, 1, 149],
    [31, 2, 120],
  ])(
    'with %i s between two records gives %i stretches and %i s of riding',
    (betweenSec, stretches, durationSec) => {
      const ride = cleaned(recordingOf([...minute, { gapSec: betweenSec - 1 }, ...minute]));
      expect(ride.samples.stretches).toHaveLength(stretches);
      expect(ride.durationSec).toBe(durationSec);
    },
  );

  it('makes a short gap a pause when the timer stopped in it', () => {
    const ride = cleaned(
      recordingOf([...minute, { gapSec: 5 }, ...minute], { timerStops: [RIDE_START + 59] }),
    );
    expect(ride.samples.stretches).toEqual([
      { start: RIDE_START, sec: 60 },
      { start: RIDE_START + 65, sec: 60 },
    ]);
  });

  it('starts and ends at the real riding when stray points lie weeks away', () => {
    const weeks = 27 * 86_400;
    const spells = [{ sec: 3 }, { gapSec: weeks - 3 }, ...minute, { gapSec: weeks }, { sec: 1 }];
    const ride = cleaned(recordingOf(spells, { start: RIDE_START - weeks }));
    expect([ride.startAt, ride.endAt]).toEqual([
      new Date('2027-02-28T09:00:00Z'),
      new Date('2027-02-28T09:01:00Z'),
    ]);
  });

  it('drops a stray point even from a ride of a few seconds', () => {
    const ride = cleaned(
      recordingOf([{ sec: 1 }, { gapSec: 1e8 - 1 }, { sec: 15 }], { start: RIDE_START - 1e8 }),
    );
    expect(ride.samples.stretches).toEqual([{ start: RIDE_START, sec: 15 }]);
  });

  it.each([
    [58.4, 58],
    [0, 60],
    [4_000_000, 60],
    [NaN, 60],
  ])('turns a device timer of %d s on a one-minute ride into %i s', (timerSec, durationSec) => {
    expect(cleaned(recordingOf(minute, { timerSec })).durationSec).toBe(durationSec);
  });
});

describe('standing with the timer on', () => {
  const hour = { sec: 3600, power: 200, hr: 140 };
  function aroundStop(stop, changes = {}) {
    const points = pointsOf([hour, stop, hour]).map((point, sec) => ({
      ...point,
      isStill: sec >= 3600 && sec < 3600 + stop.sec,
    }));
    return cleaned(recordingOf([], { points, timerSec: points.length, ...changes }));
  }

  it.each([
    ['is a pause after 10 minutes with the meter asleep', { sec: 600, hr: 80 }, 7200],
    ['is riding when it is shorter', { sec: 599, hr: 80 }, 7799],
    ['is riding while the meter reads, as on rollers before a race', { sec: 1500, power: 150 }, 8700],
  ])('%s', (_, stop, durationSec) => {
    expect(aroundStop(stop)).toMatchObject({ durationSec });
  });

  it("isn't taken off a timer that has left it out", () => {
    expect(aroundStop({ sec: 1500 }, { timerSec: 7200 }).durationSec).toBe(7200);
  });

  it('is riding when the ride never moves', () => {
    const points = pointsOf([{ sec: 3600, hr: 140 }]).map((point) => ({ ...point, isStill: true }));
    expect(cleaned(recordingOf([], { points })).durationSec).toBe(3600);
  });
});

describe('long breaks', () => {
  const night = { gapSec: 6 * 3600 };
  it.each([
    ['part two rides of 10 minutes', [{ sec: 600 }, night, { sec: 600 }], [600, 600]],
    ['must be over 6 hours', [{ sec: 600 }, { gapSec: 6 * 3600 - 1 }, { sec: 600 }], [1200]],
    [
      'leave a few minutes with the ride before',
      [{ sec: 600 }, night, { sec: 300 }, night, { sec: 700 }],
      [900, 700],
    ],
    ['cut off a scrap of under 2 minutes', [{ sec: 119 }, night, { sec: 600 }], [600]],
  ])('%s', (_, spells, durations) => {
    expect(stagesOf(recordingOf(spells)).map((stage) => cleaned(stage).durationSec)).toEqual(durations);
  });
});

describe('readings', () => {
  it('holds power across 10 s between records but not 11, and heart rate across both', () => {
    const spells = [10, 11, 1].map((sec) => ({ sec, everySec: sec, power: 200, hr: 140 }));
    const { power, hr } = samplesOf(pointsOf(spells));
    expect([...power!]).toEqual([...Array(11).fill(200), ...Array(10).fill(NO_POWER), 200]);
    expect([...hr!]).toEqual(Array(22).fill(140));
  });

  it('keeps coasting, and leaves out missing power and a heart rate of 0 or 255', () => {
    const spells = [{ power: 100, hr: 0 }, { power: 0, hr: 255 }, { hr: 120 }].map((spell) => ({
      sec: 1,
      ...spell,
    }));
    const { power, hr } = samplesOf(pointsOf(spells));
    expect([...power!]).toEqual([100, 0, NO_POWER]);
    expect([...hr!]).toEqual([NO_HR, NO_HR, 120]);
  });

  it('sorts records and merges those that share a second', () => {
    const points = [
      { time: RIDE_START + 1, power: 210, hr: 141 },
      { time: RIDE_START, power: 200, hr: null },
      { time: RIDE_START + 0.5, power: null, hr: 140 },
    ];
    const { power, hr } = samplesOf(points);
    expect([...power!, ...hr!]).toEqual([200, 210, 140, 141]);
  });

  it.each([
    ['four samples out of nothing', [200, 1200, 1300, 1200, 1100, 200], [1, 2, 3, 4]],
    ['a sample over 2,500 W within a sprint', [900, 1200, 2600, 1200, 900], [2]],
    ['a burst in the very first sample', [1800, 100], [0]],
    ['nothing of a five-second sprint', [100, 1200, 1300, 1200, 1100, 1050, 100], []],
    ['nothing of a short sprint that builds', [200, 700, 1200, 1100, 100], []],
  ])('drops %s', (_, watts, dropped: number[]) => {
    expect(wattsAfterCleaning(watts)).toEqual(
      watts.map((value, sec) => (dropped.includes(sec) ? NO_POWER : value)),
    );
  });

  it('has no power when it is all zero', () => {
    expect(cleaned(recordingOf([{ sec: 60, power: 0 }])).samples.power).toBeNull();
  });
});

describe('ranges', () => {
  it('accepts 72 hours of riding and refuses a second more', () => {
    const lasting = (sec: number) => recordingOf([{ sec: sec - 1, everySec: 15 }, { sec: 1 }]);
    expect(cleaned(lasting(72 * 3600)).durationSec).toBe(72 * 3600);
    expect(cleanRide(lasting(72 * 3600 + 1))).toEqual({ refusal: 'A ride can be at most 72 hours long.' });
  });

  it('refuses a recording of three seconds, or with no samples or no real date', () => {
    expect(() => cleaned(recordingOf([{ sec: 3, power: 200 }]))).toThrow('under 10 seconds');
    expect(() => cleaned(recordingOf([]))).toThrow('no recorded samples');
    expect(() => cleaned(recordingOf(minute, { start: 5000 }))).toThrow('no usable date');
  });

  it.each([
    [-25_199, -25_200],
    [20_700, 20_700],
    [-3, 0],
    [4000, null],
    [-1_136_663_435, null],
  ])('reads a UTC offset of %i s as %s', (utcOffsetSec, expected) => {
    expect(cleaned(recordingOf(minute, { utcOffsetSec })).utcOffsetSec).toBe(expected);
  });

  it('forgets a distance or a climb that no rider could manage in the time', () => {
    const ride = cleaned(recordingOf(minute, { distanceM: 900_000, elevationM: 65_000 }));
    expect(ride).toMatchObject({ distanceM: 0, elevationM: 0 });
  });

  it.each([
    [' Col\0de\r\n Joux ', 'Col de Joux'],
    [`${'a'.repeat(119)}🚴`, 'a'.repeat(119)],
    ['\0 ', null],
  ])('stores the name %j as one line of whole characters', (name, expected) => {
    expect(cleaned(recordingOf(minute, { name })).name).toBe(expected);
  });

  it('gives a refusal or storable figures for any numbers at all', () => {
    const wild = fc.option(fc.oneof(fc.double(), fc.integer({ min: -10, max: 70_000 })));
    const time = fc.oneof(
      fc.double(),
      fc.integer({ min: 0, max: 2 ** 32 }),
      fc.integer({ min: RIDE_START, max: RIDE_START + 99 }),
    );
    const points = fc.array(fc.record({ time, power: wild, hr: wild }), { minLength: 5 });
    const changes = fc.record({
      points,
      timerSec: wild,
      distanceM: wild,
      elevationM: wild,
      utcOffsetSec: wild,
    });
    fc.assert(
      fc.property(changes, (change) => {
        const ride = cleanRide(recordingOf([], change));
        fc.pre(!isRefusal(ride));
        for (const figure of [ride.durationSec - 1, ride.distanceM, ride.elevationM]) {
          expect(Number.isInteger(figure) && figure >= 0 && figure < 2 ** 31).toBe(true);
        }
        expect(ride.startAt.getUTCFullYear()).toBeGreaterThan(1998);
        expect(ride.endAt.getUTCFullYear()).toBeLessThan(2100);
        expect(Math.max(...(ride.samples.power ?? []))).toBeLessThanOrEqual(2500);
      }),
    );
  });
});
