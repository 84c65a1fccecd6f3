import { range } from 'es-toolkit';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { shownInterval } from '@/domain/plan/targets';
import { type Part, type Step, stepsOf, type WorkoutFamily } from '@/domain/plan/workout';
import type { Sample } from '@/domain/sensors/latest-readings';
import { SPRINT, stepAt } from '@/test/builders/player';

import { deviceBlocks } from '../device-blocks';
import { bent, type LiveRide, pausedRide, resumed, rideSecond, trainerWatts } from '../live-ride';
import { extendStep, placeOf, skipStep, stepEnds, trimIntensity } from '../progress';

const STEPS = [stepAt('warm_up', 60, 60), stepAt('effort', 120, 100), stepAt('cool_down', 60, 50)];

function started(steps = STEPS, family: WorkoutFamily = 'threshold', ftpW: number | null = 250) {
  const calibration = { ftpW, thresholdHr: 160, maxHr: null, factor: 1 };
  const workout = {
    family,
    steps,
    calibration,
    intervals: steps.map((step) => shownInterval(step, calibration)),
  };
  return resumed(
    pausedRide(workout, { stepSecs: steps.map(({ sec }) => sec), riddenSec: 0, intensityPct: 100 }, []),
  );
}

function after(ride: LiveRide, sec: number, sample: Partial<Sample> = {}, isOnTrainer = true) {
  return range(sec).reduce(
    (now) =>
      now.status === 'riding'
        ? rideSecond(now, { power: 200, cadence: 90, hr: null, ...sample }, isOnTrainer)
        : now,
    ride,
  );
}

describe('ERG', () => {
  it("holds each band's midpoint from its first second", () => {
    expect([0, 59, 60, 179, 180].map((sec) => trainerWatts(after(started(), sec)))).toEqual([
      150, 150, 250, 250, 125,
    ]);
  });

  it.each([
    ['a test', started(STEPS, 'test'), [150, null]],
    ['a sprint', started([STEPS[0], SPRINT]), [150, null]],
    ['a group ride', started(STEPS, 'group_ride'), [null, null]],
    ['a rider with no FTP', started(STEPS, 'threshold', null), [null, null]],
  ])('lets go for %s', (_, ride, watts) => {
    expect([ride, after(ride, 60)].map(trainerWatts)).toEqual(watts);
  });

  it.each([
    ['cadence', { cadence: 30, power: 250 }, { cadence: 80 }],
    ['power alone', { cadence: 0, power: 20 }, { cadence: 0 }],
  ])('lets go of a rider who stalls, by %s, and comes back over 10 s', (_, stalling, spinning) => {
    const effort = after(started(), 70);
    expect(trainerWatts(after(effort, 4, stalling))).toBe(250);
    const stalled = after(effort, 8, stalling);
    expect([0, 2, 3, 8, 13].map((sec) => trainerWatts(after(stalled, sec, spinning)))).toEqual([
      null,
      null,
      125,
      188,
      250,
    ]);
  });

  it('takes no silence for a stall', () => {
    expect(trainerWatts(after(started(), 100, { power: null, cadence: null }))).toBe(250);
  });

  it('lets go in a pause, and starts again from half', () => {
    const paused = { ...after(started(), 70), status: 'paused' as const };
    expect([paused, resumed(paused)].map(trainerWatts)).toEqual([null, 125]);
  });

  it('follows the intensity, within its limits', () => {
    const trimmed = (pct: number) => bent(after(started(), 60), (progress) => trimIntensity(progress, pct));
    expect([-4, 500].map(trimmed).map(trainerWatts)).toEqual([240, 300]);
  });
});

describe('a ride', () => {
  it('skips and extends steps, and ends a lap with each', () => {
    const skipped = bent(after(started(), 10), skipStep);
    const extended = bent(after(skipped, 20), extendStep);
    expect(placeOf(extended.progress)).toEqual({ index: 1, intoSec: 20, leftSec: 160 });
    expect(stepEnds(after(extended, 300).progress)).toEqual([9, 189, 329]);
  });

  it('goes past the end only while the rider pedals', () => {
    const ridingOn = after(started(), 300);
    expect(ridingOn.status).toBe('riding');
    expect(after(ridingOn, 999, { power: null }).progress.riddenSec).toBe(330);
    expect(after(started(), 999, { power: null })).toMatchObject({
      status: 'waiting',
      progress: { riddenSec: 240 },
    });
  });

  it('waits for a rider who has left the trainer, but not for one on a descent', () => {
    expect(after(started(), 100, { power: 0 }).progress.riddenSec).toBe(30);
    expect(after(started(), 100, { power: 0 }, false).progress.riddenSec).toBe(100);
  });
});

it('gives a device blocks that play as the workout is written, however it nests', () => {
  const step = fc.nat(999).map((sec) => stepAt('effort', sec, 100));
  const { part } = fc.letrec<{ part: Part }>((tie) => ({
    part: fc.oneof(
      { maxDepth: 3 },
      step,
      fc.record({
        times: fc.integer({ min: 1, max: 4 }),
        parts: fc.array(tie('part'), { minLength: 1, maxLength: 3 }),
        rest: fc.option(step, { nil: undefined }),
      }),
    ),
  }));
  fc.assert(
    fc.property(fc.array(part, { maxLength: 3 }), (structure) => {
      const all = stepsOf(structure);
      const played: Step[] = deviceBlocks(structure).flatMap(({ times, steps }) =>
        range(times).flatMap(() => steps.map((index) => all[index])),
      );
      expect(played).toEqual(all);
    }),
  );
});
