import fc from 'fast-check';
import { expect, test } from 'vitest';

import { roadOf } from '@/test/builders/events';

import { courseFrom, drawnProfile, findClimbs } from '../course';

const pointsOf = (altitudes, stepM = 100) =>
  altitudes.map((altitudeM, step) => ({ distanceM: step * stepM, altitudeM }));

test('a climb lasts through a short dip, ends at a long flat, and may finish the course', () => {
  const road = roadOf([10, 0], [3, 6], [0.2, -2], [2, 8], [1, 0], [1, 5], [5, -6], [2, 10]);
  expect(findClimbs(road)).toEqual([
    { startM: 10_000, lengthM: 5200, gainM: 336 },
    { startM: 16_200, lengthM: 1000, gainM: 50 },
    { startM: 22_200, lengthM: 2000, gainM: 200 },
  ]);
});

test.each([
  ['too short', [0.4, 12]],
  ['too gentle', [8, 2.5]],
  ['too low', [0.7, 4]],
])('a rise that is %s is no climb', (_, rise) => {
  expect(findClimbs(roadOf([2, 0], rise, [2, 0]))).toEqual([]);
});

test('climbs never overlap, on any road', () => {
  const stretch = fc.tuple(fc.constantFrom(0.1, 0.5, 2), fc.integer({ min: -12, max: 12 }));
  fc.assert(
    fc.property(fc.array(stretch, { minLength: 20, maxLength: 60 }), (stretches) => {
      const road = roadOf(...stretches);
      const marks = [
        ...findClimbs(road).flatMap(({ startM, lengthM }) => [startM, startM + lengthM]),
        (road.length - 1) * 100,
      ];
      expect(marks).toEqual(marks.toSorted((a, b) => a - b));
    }),
  );
});

test('sparse points, a standstill, a gap in altitude and a spike all give the same road', () => {
  const road = roadOf([2, 0], [4, 5], [2, -5]);
  const clean = courseFrom(pointsOf(road));
  expect(clean).toMatchObject({ distanceM: 8000, climbM: 195 });

  const points = pointsOf(road);
  for (const messy of [
    points.filter((_, step) => step % 10 === 0),
    points.flatMap((point) => [point, point, point]),
    pointsOf(road.map((altitude, step) => (step < 3 || (step > 25 && step < 35) ? null : altitude))),
    pointsOf(road.with(10, 400)),
  ])
    expect(courseFrom(messy)).toEqual(clean);
});

test.each([
  ['no points', [], /no route/],
  ['no altitude', pointsOf([null, null, null], 1000), /no altitude/],
  ['an altitude of 0 throughout', pointsOf([0, 0, 0], 1000), /no altitude/],
  ['2,001 km', pointsOf([0, 10], 2_001_000), /over 2,000 km/],
  ['a cliff', pointsOf([0, 3000], 5000), /more climbing than any road/],
])('a course with %s is refused', (_, points, reason) => {
  expect(courseFrom(points)).toEqual({ refusal: expect.stringMatching(reason) });
});

test('a long course is thinned for drawing, and keeps its ends', () => {
  const profile = drawnProfile(roadOf([200, 1]));
  expect([profile.length, profile[0], profile.at(-1)]).toEqual([300, 0, 2000]);
});
