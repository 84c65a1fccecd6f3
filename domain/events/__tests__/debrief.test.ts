import { expect, test } from 'vitest';

import { FOCUSES } from '@/domain/rider';

import { coverageOf, reviewPacing } from '../debrief';
import { nextBlockAfter } from '../next-block';

const FONDO = { type: 'gran_fondo', raceFormat: null } as const;
const TARGET = { pct: 72, watts: 180, bpm: 138 };
const thirdsAt = (values) => values.flatMap((value) => Array(600).fill(value));
const samplesOf = (watts, bpm) => ({
  stretches: [{ start: 0, sec: 1800 }],
  power: watts && Int16Array.from(thirdsAt(watts)),
  hr: bpm && Uint8Array.from(thirdsAt(bpm)),
});

test.each([
  [[205, 180, 160], /started too hard/],
  [[180, 175, 150], /within your target and still faded/],
  [[180, 210, 170], /hardest in the middle/],
  [[170, 180, 195], /finished stronger/],
  [[185, 150, 182], /eased in the middle/],
  [[183, 180, 176], /well paced/],
])('thirds of %j W against 180 get the lesson %s', (thirds, lesson) => {
  expect(reviewPacing(FONDO, samplesOf(thirds, null), TARGET)).toEqual({
    basis: 'power',
    thirds,
    target: 180,
    lesson: expect.stringMatching(lesson),
  });
});

test("a criterium's fade is put down to the bunch and not to the target", () => {
  const review = reviewPacing(
    { type: 'race', raceFormat: 'criterium' },
    samplesOf([280, 250, 220], null),
    TARGET,
  );
  expect(review.lesson).toMatch(/Shelter/);
});

test('a power meter that died leaves the review to heart rate, and with no sensor there is none', () => {
  expect(reviewPacing(FONDO, samplesOf([180, 180, -1], [135, 139, 144]), TARGET)).toMatchObject({
    basis: 'hr',
    thirds: [135, 139, 144],
    target: 138,
  });
  expect(reviewPacing(FONDO, samplesOf(null, null), TARGET)).toBeNull();
});

test.each([
  [100_000, null, 97_000, 'whole'],
  [100_000, null, 60_000, 'part'],
  [16_100, null, 45_000, 'more'],
  [100_000, null, 0, 'unmeasured'],
  [null, 60, 30_000, 'unmeasured'],
  [null, 180, 30_000, 'part'],
])(
  'an event of %s m and %s minutes, ridden for %i m in an hour: %s',
  (distanceM, minutes, riddenM, coverage) => {
    expect(coverageOf({ distanceM, minutes }, { distanceM: riddenM, durationSec: 3600 })).toBe(coverage);
  },
);

test.each(FOCUSES)('a plan for %s is followed by another focus', (focus) => {
  expect(nextBlockAfter({ kind: 'focus', focus }).focus).not.toBe(focus);
});
