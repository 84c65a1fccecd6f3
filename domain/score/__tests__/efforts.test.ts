import { describe, expect, it } from 'vitest';

import { rideWorkout } from '@/dev/rides/workout-ride';
import {
  type Block,
  blocksOf,
  cleaned,
  HARD_WORKOUTS,
  outing,
  repeats,
  riddenAs,
  scored,
  set,
  step,
  workoutOf,
} from '@/test/builders/scoring';

const { sprints } = HARD_WORKOUTS;

describe('the efforts of a ride', () => {
  const fourBySix = repeats('threshold', 4, step(360, 95, 105), 180);
  const effortStarts = ({ intervals }: { intervals: { startSec: number }[] }) =>
    intervals.filter((_, index) => index % 2 === 1).map(({ startSec }) => startSec);

  it.each([300, 0])('are all found after %i s of a 15-minute warm-up', (sec) => {
    const score = scored(fourBySix, riddenAs([[sec, 120], ...blocksOf(fourBySix).slice(1)]));
    expect(score).toMatchObject({ effortsCompleted: 4, power: 100, lesson: 'short_warm_up' });
  });

  it('stay where they were ridden when they are weak, and none is invented after the rider stops', () => {
    const score = scored(
      fourBySix,
      cleaned(
        rideWorkout({ ...fourBySix, steps: [...fourBySix.steps, step(780, 40, 60)] }, 'badly', outing(1)),
      ),
    );
    effortStarts(score).forEach((startSec, index) =>
      expect(Math.abs(startSec - 900 - 540 * index)).toBeLessThan(15),
    );
    expect([1, 3, 5, 7].map((index) => score.intervals[index].verdict)).toEqual([
      'under',
      'under',
      'under',
      'unridden',
    ]);
    expect(score.feedback).toMatch(/^The first 3 efforts averaged .* and then you stopped/);
  });

  it("don't include a warm-up's bursts, even when the rider drops the last real one", () => {
    const bursts = [step(600, 50, 70), step(60, 110, 120), step(180, 45, 65)];
    const steps = [
      ...bursts.map((each) => ({ ...each, role: 'warm_up' as const })),
      ...set(4, step(60, 120, 130), 180),
    ];
    const workout = workoutOf('anaerobic', steps);
    const score = scored(workout, riddenAs(blocksOf(workout).slice(0, -2)));
    expect(score).toMatchObject({ effortsPlanned: 4, effortsCompleted: 3 });
  });

  it('can all be completed by a rider who gave out in the last half minute', () => {
    const blocks = blocksOf(fourBySix);
    const cracked = scored(fourBySix, riddenAs(blocks.toSpliced(-2, 1, [330, 200], [30, 165])));
    expect([scored(fourBySix, riddenAs(blocks)), cracked]).toMatchObject([
      { gaveOut: false },
      { gaveOut: true, effortsCompleted: 4, lesson: 'faded' },
    ]);
    expect(cracked.feedback).toContain('Late in effort 4 your power fell to 165 W');
  });

  it('show a rider who gave out ten seconds from the end, or in the effort before the last', () => {
    const blocks = blocksOf(fourBySix);
    const rides = [
      blocks.toSpliced(-2, 1, [350, 200], [10, 165]),
      blocks.toSpliced(-4, 1, [330, 200], [30, 165]),
    ];
    expect(rides.map((ride) => scored(fourBySix, riddenAs(ride)).gaveOut)).toEqual([true, true]);
  });

  it('have not given out at a corner, on a road that has already broken their rhythm', () => {
    const blocks = blocksOf(fourBySix)
      .toSpliced(-2, 1, [340, 205], [10, 0], [10, 200])
      .toSpliced(1, 1, [170, 205], [10, 0], [180, 205]);
    expect(scored(fourBySix, riddenAs(blocks)).gaveOut).toBe(false);
  });

  it('have not given out in a dip like those that the road gave earlier', () => {
    const rolling = blocksOf(fourBySix).flatMap(([sec, watts]): Block[] =>
      watts === 200
        ? [
            [150, 208],
            [30, 160],
            [150, 208],
            [30, 160],
          ]
        : [[sec, watts]],
    );
    expect(scored(fourBySix, riddenAs(rolling))).toMatchObject({ gaveOut: false, effortsCompleted: 4 });
  });

  it('make up for a weak one, unless they end in a collapse', () => {
    const riddenAt = (...efforts: number[]) =>
      scored(
        fourBySix,
        riddenAs(blocksOf(fourBySix).map(([sec, watts], index) => [sec, efforts[(index - 1) / 2] ?? watts])),
      );
    expect([
      riddenAt(208, 170, 208, 206),
      riddenAt(220, 210, 200, 170),
      riddenAt(195, 170, 195, 195),
    ]).toMatchObject([
      { effortsCompleted: 3, didTheWork: true, lesson: 'uneven' },
      { effortsCompleted: 3, didTheWork: false, lesson: 'started_too_hard' },
      { effortsCompleted: 3, didTheWork: false, lesson: 'too_weak' },
    ]);
  });

  it('deliver all their work anywhere in a heart-rate band, or in one that is open above', () => {
    const lowBeats = blocksOf(fourBySix).map(([sec, watts]): Block => [
      sec,
      watts,
      watts === 200 ? 153 : 122,
    ]);
    const lowSprints = blocksOf(sprints).map(([sec, watts]): Block => [sec, Math.min(watts, 322)]);
    expect(scored(fourBySix, riddenAs(lowBeats), { basis: 'hr' }).workDelivered).toBe(1);
    expect(scored(sprints, riddenAs(lowSprints)).workDelivered).toBe(1);
  });

  it('count a climb and the surge over its top as one', () => {
    const climbs = repeats('climbing', 4, [step(300, 90, 100), step(60, 105, 115)], 180);
    expect(scored(climbs, riddenAs(blocksOf(climbs)))).toMatchObject({
      effortsPlanned: 4,
      effortsCompleted: 4,
    });
  });

  it('are not moved to cover a descent', () => {
    const workout = workoutOf('tempo', [step(1800, 55, 75), step(600, 75, 85), step(1800, 55, 75)]);
    const [out, effort] = blocksOf(workout);
    expect(scored(workout, riddenAs([out, effort, [600, 0], [1200, 130]])).effortsCompleted).toBe(1);
  });

  it('need only the all-out seconds of a sprint, and one huge sprint makes up for no other', () => {
    const jumps = repeats('sprints', 4, { ...step(30, 160, 200), allOutSec: 10 }, 240);
    const blocks = blocksOf(jumps).flatMap((block): Block[] =>
      block[0] === 30
        ? [
            [10, 900],
            [20, 0],
          ]
        : [block],
    );
    expect(scored(jumps, riddenAs(blocks))).toMatchObject({
      total: 100,
      effortsCompleted: 4,
      workDelivered: 1,
    });
    expect(scored(jumps, riddenAs(blocks.with(1, [10, 100]))).workDelivered).toBeLessThan(0.9);
  });
});
