import { describe, expect, it } from 'vitest';

import { median } from '@/bench/timing';
import { freeRide } from '@/dev/rides/free-ride';
import { type RideStyle, rideWorkout } from '@/dev/rides/workout-ride';
import { sumOf } from '@/domain/numbers';
import {
  type Block,
  blocksOf,
  cleaned,
  HARD_WORKOUTS,
  outing,
  riddenAs,
  scored,
} from '@/test/builders/scoring';

const SEEDS = [1, 2, 3, 4, 5, 6, 7];

describe.each(Object.entries(HARD_WORKOUTS))('a workout of %s', (_, workout) => {
  const blocks = blocksOf(workout);
  const plannedSec = sumOf(blocks, ([sec]) => sec);
  const effortCount = (blocks.length - 1) / 2;
  const keptEfforts = effortCount * 0.6;
  const kept = blocks.slice(0, 1 + 2 * keptEfforts);
  const rides = (style: RideStyle) => SEEDS.map((seed) => cleaned(rideWorkout(workout, style, outing(seed))));

  it('scores 100 when ridden exactly', () => {
    expect(scored(workout, riddenAs(blocks))).toMatchObject({
      total: 100,
      workDelivered: 1,
      effortsPlanned: effortCount,
      effortsCompleted: effortCount,
      didTheWork: true,
    });
  });

  it('scores at least 97 on a trainer with lag and noise', () => {
    for (const ride of rides('trainer')) expect(scored(workout, ride).total).toBeGreaterThanOrEqual(97);
  });

  it('scores at least 95 after 10 minutes more warm-up', () => {
    const score = scored(workout, riddenAs([[600, 120], ...blocks]));
    expect(score.intervals[1].startSec).toBe(1500);
    expect(score.total).toBeGreaterThanOrEqual(95);
  });

  it('scores at least 95 with a 3-minute stop in a recovery', () => {
    const recovery = blocks.findIndex(([sec, watts]) => sec > 60 && watts === 100);
    const score = scored(workout, riddenAs(blocks.toSpliced(recovery, 0, [180, 0])));
    expect(score.total).toBeGreaterThanOrEqual(95);
  });

  it('scores at least 80, and 90 at the median, when well ridden outdoors', () => {
    const scores = rides('outdoors').map((ride) => scored(workout, ride));
    const totals = scores.map(({ total }) => total);
    expect(Math.min(...totals)).toBeGreaterThanOrEqual(80);
    expect(median(totals)).toBeGreaterThanOrEqual(90);
    expect(scores.filter(({ didTheWork }) => !didTheWork)).toEqual([]);
  });

  it('scores at most 90, and says so, when the last 40% of efforts are soft-pedalled', () => {
    const soft = blocks.slice(kept.length).map(([sec, watts]): Block => [sec, Math.min(watts, 120)]);
    const score = scored(workout, riddenAs([...kept, ...soft]));
    expect(score.total).toBeLessThanOrEqual(90);
    expect(score).toMatchObject({
      didTheWork: false,
      summary: `completed ${keptEfforts} of ${effortCount} efforts`,
    });
  });

  it('scores at most 70, with the first efforts in place, when the rider drops 40% and goes home', () => {
    const score = scored(workout, riddenAs(kept));
    expect(score.total).toBeLessThanOrEqual(70);
    expect(score).toMatchObject({ didTheWork: false, effortsCompleted: keptEfforts });
    expect(score.intervals[1]).toMatchObject({ startSec: 900, verdict: 'in' });
    expect(score.intervals.at(-2)).toMatchObject({ ridden: null, verdict: 'unridden' });
  });

  it('scores at most 70 for an easy spin', () => {
    const score = scored(workout, riddenAs([[plannedSec, 110]]));
    expect(score.total).toBeLessThanOrEqual(70);
    expect(score).toMatchObject({ didTheWork: false, effortsCompleted: 0 });
  });

  it('scores at most 85, and 70 at the median, for an unrelated ride', () => {
    const totals = SEEDS.map((seed) => {
      const sec = Math.round(plannedSec * (0.7 + seed / 10));
      return scored(workout, cleaned(freeRide({ sec, intensity: 0.72 }, outing(seed)))).total;
    });
    expect(Math.max(...totals)).toBeLessThanOrEqual(85);
    expect(median(totals)).toBeLessThanOrEqual(70);
  });

  it('scores at least 80 by heart rate when well ridden', () => {
    for (const ride of rides('outdoors')) {
      const score = scored(workout, ride, { basis: 'hr' });
      expect(score.total).toBeGreaterThanOrEqual(80);
      expect(score.didTheWork).toBe(true);
    }
  });

  it('sees by heart rate that an easy ride left the work out', () => {
    const ride = cleaned(freeRide({ sec: plannedSec, intensity: 0.55 }, outing(1)));
    expect(scored(workout, ride, { basis: 'hr' }).didTheWork).toBe(false);
  });
});
