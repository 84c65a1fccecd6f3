import { expect, test } from 'vitest';

import { build } from '@/domain/workouts/build';
import { effortStep, recoveryStep } from '@/domain/workouts/steps';
import { dayOf } from '@/test/builders/plan-rider';

import { levelOf, repeatsDifficulty } from '../difficulty';
import { prescribe } from '../prescribe';
import { calendarWarnings, lowestWPrime } from '../safety';
import { stepsOf } from '../workout';

const CALIBRATION = { ftpW: 250, thresholdHr: null, maxHr: null, factor: 1 };
const WORKOUTS = {
  H: [
    prescribe(
      build({
        family: 'sweet_spot',
        minutes: 60,
        set: { repeats: 3, effortSec: 600, restSec: 180, pct: 90 },
      }),
      CALIBRATION,
    ),
  ],
  e: [prescribe(build({ family: 'endurance', minutes: 60 }), CALIBRATION)],
  L: [prescribe(build({ family: 'long_ride', minutes: 180 }), CALIBRATION)],
};

test.each([
  ['H.H.e..', []],
  ['HH.....', [{ rule: 'back_to_back', from: dayOf(0), to: dayOf(1) }]],
  ['H.H.H..', [{ rule: 'hard_days', from: dayOf(0), to: dayOf(6), value: 3, limit: 2 }]],
  ['eeeeeee', [{ rule: 'day_off' }]],
  ['..L....', [{ rule: 'day_minutes', to: dayOf(2), value: 180, limit: 90 }]],
  ['x..H...', [{ rule: 'hard_after_illness', limit: 3 }]],
  ['x...H..', []],
])('the week %s (Hard, easy, Long, x for ill) breaks %j', (pattern, broken) => {
  const days = [...pattern].map((letter, index) => ({
    date: dayOf(index),
    minutes: 90,
    timeOff: letter === 'x' ? ('ill' as const) : null,
    hasEvent: false,
    workouts: WORKOUTS[letter] ?? [],
  }));
  expect(calendarWarnings(days, 'intermediate')).toMatchObject(broken);
});

test.each([
  [240, 115, 240, 0.51],
  [300, 120, 300, 0.19],
  [300, 120, 150, -0.07],
])('five efforts of %d s at %d%% with %d s of rest leave %d of the reserve', (sec, pct, restSec, left) => {
  const steps = stepsOf([{ times: 5, parts: [effortStep(sec, pct)], rest: recoveryStep(restSec) }]);
  expect(lowestWPrime(steps, 1)).toBeCloseTo(left, 2);
});

test.each([
  ['sweet_spot', 3, 600, 300, 12.4],
  ['sweet_spot', 2, 1200, 300, 20.9],
  ['threshold', 2, 1200, 300, 27.3],
  ['vo2_max', 5, 180, 180, 7.5],
  ['anaerobic', 5, 60, 180, 1.6],
] as const)(
  'in %s, %d efforts of %d s with %d s of rest have a difficulty of %d',
  (...[zone, times, sec, restSec, difficulty]) => {
    expect(Math.abs(repeatsDifficulty(zone, times, sec, restSec) - difficulty)).toBeLessThan(0.1);
  },
);

test('threshold levels run from 2 × 5 to 3 × 20', () => {
  const levels = [
    [2, 300],
    [3, 1200],
  ].map(([times, sec]) => levelOf('threshold', repeatsDifficulty('threshold', times, sec, 300)));
  expect(levels).toEqual([1, 10]);
});
