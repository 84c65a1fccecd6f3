import { median, sumBy, uniqBy } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { freeRide } from '@/dev/rides/free-ride';
import { rideWorkout } from '@/dev/rides/workout-ride';
import { TARGET_BASES } from '@/domain/plan/workout';
import { plannedWorkouts, ridingsOf } from '@/test/builders/ridings';
import { cleaned, HARD_WORKOUTS, outing, scored } from '@/test/builders/scoring';

const SEEDS = [1, 2, 3];
const planned = plannedWorkouts(12);
const hourLong = planned.filter(
  ({ plannedSec, zone, family }) => plannedSec === 3600 && zone !== 'endurance' && family !== 'test',
);

it("gives 100 for riding any family of the planner's workouts exactly, by either sensor", () => {
  for (const workout of uniqBy(planned, ({ family }) => family)) {
    const ride = cleaned(rideWorkout(workout, 'exact', outing(1)));
    for (const basis of TARGET_BASES) {
      expect(scored(workout, ride, { basis }), workout.title).toMatchObject({ total: 100, didTheWork: true });
    }
  }
});

describe.each([
  ...Object.entries(HARD_WORKOUTS),
  ...uniqBy(hourLong, ({ family }) => family).map((workout) => [workout.title, workout] as const),
])('%s', (_, workout) => {
  const riding = ridingsOf(workout);

  it('scores at least 97 on a trainer, and 95 after a longer warm-up or a stop in a recovery', () => {
    expect(riding.exact()).toMatchObject({ total: 100, workDelivered: 1 });
    expect(riding.trainer().total).toBeGreaterThanOrEqual(97);
    expect(riding.longerWarmUp().total).toBeGreaterThanOrEqual(95);
    expect(riding.stopInRecovery().total).toBeGreaterThanOrEqual(95);
  });

  it('scores at least 90 when well ridden outdoors, by either sensor', () => {
    for (const score of SEEDS.flatMap((seed) => [riding.outdoors(seed), riding.byHeartRate(seed)])) {
      expect(score.total).toBeGreaterThanOrEqual(90);
      expect(score.didTheWork).toBe(true);
    }
  });

  it('counts just the efforts that were ridden, and calls the workout partly done', () => {
    const partly = { didTheWork: false, effortsCompleted: riding.keptEfforts };
    expect([riding.softPedalled(), riding.wentHome()]).toMatchObject([partly, partly]);
    expect(riding.spin()).toMatchObject({ ...partly, effortsCompleted: 0 });
    expect(riding.wentHome().total).toBeLessThanOrEqual(70);
  });
});

describe.each(Object.entries(HARD_WORKOUTS))('%s, with no easy riding added,', (_, workout) => {
  const plannedSec = sumBy(workout.steps, ({ sec }) => sec);

  it('scores at most 90 with 40% of it soft-pedalled, and 70 for an easy spin', () => {
    expect(ridingsOf(workout).softPedalled().total).toBeLessThanOrEqual(90);
    expect(ridingsOf(workout).spin().total).toBeLessThanOrEqual(70);
  });

  it('scores at most 85, and 70 at the median, for an unrelated ride', () => {
    const totals = [1, 2, 3, 4, 5, 6, 7].map((seed) => {
      const sec = Math.round(plannedSec * (0.7 + seed / 10));
      return scored(workout, cleaned(freeRide({ sec, intensity: 0.72 }, outing(seed)))).total;
    });
    expect(Math.max(...totals)).toBeLessThanOrEqual(85);
    expect(median(totals)).toBeLessThanOrEqual(70);
  });

  it('sees by heart rate that an easy ride left the work out', () => {
    const ride = cleaned(freeRide({ sec: plannedSec, intensity: 0.55 }, outing(1)));
    expect(scored(workout, ride, { basis: 'hr' }).didTheWork).toBe(false);
  });
});
