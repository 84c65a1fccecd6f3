// The ways in which a workout gets ridden, well and badly, and the planner's workouts to try them on.
import { sumBy, uniqBy } from 'es-toolkit';
import fc from 'fast-check';

import { type RideStyle, rideWorkout } from '@/dev/rides/workout-ride';
import type { ScoredWorkout } from '@/domain/score/bands';
import { effortNumbers } from '@/domain/score/efforts';

import { aPlanRider } from './plan-rider';
import { type Block, blocksOf, cleaned, outing, riddenAs, scored, THRESHOLDS } from './scoring';
import { variedRiders } from './varied-riders';

/** Each different workout that these riders are given, for a rider with `THRESHOLDS`. */
export function plannedWorkouts(riders: number) {
  const all = fc
    .sample(variedRiders, { numRuns: riders, seed: 3 })
    .flatMap((setup) => aPlanRider(setup).state.workouts);
  return uniqBy(all, ({ title, plannedSec }) => title + plannedSec)
    .filter(({ family }) => family !== 'group_ride')
    .map((workout) => ({ ...workout, calibration: { ...THRESHOLDS, factor: 1 } }));
}

export function ridingsOf(workout: ScoredWorkout) {
  const blocks = blocksOf(workout);
  const efforts = effortNumbers(workout.steps);
  const keptEfforts = Math.floor(0.6 * Math.max(...efforts.map(Number)));
  const cut = efforts.indexOf(keptEfforts + 1);
  const rest = workout.steps.findIndex(
    ({ sec, role }, index) => sec > 60 && role !== 'effort' && index > efforts.indexOf(1),
  );
  const scoredAs = (ridden: Block[]) => scored(workout, riddenAs(ridden));
  const styled = (style: RideStyle, seed: number) => cleaned(rideWorkout(workout, style, outing(seed)));
  return {
    /** The first 60%, which `softPedalled` and `wentHome` ride in full. */
    keptEfforts,
    exact: () => scoredAs(blocks),
    trainer: (seed = 1) => scored(workout, styled('trainer', seed)),
    outdoors: (seed = 1) => scored(workout, styled('outdoors', seed)),
    byHeartRate: (seed = 1) => scored(workout, styled('outdoors', seed), { basis: 'hr' }),
    longerWarmUp: () => scoredAs([[600, 120], ...blocks]),
    stopInRecovery: () => scoredAs(blocks.toSpliced(rest, 0, [180, 0])),
    softPedalled: () =>
      scoredAs(blocks.map(([sec, watts], index) => [sec, index >= cut && efforts[index] ? 120 : watts])),
    wentHome: () => scoredAs(blocks.slice(0, cut)),
    spin: () => scoredAs([[sumBy(blocks, ([sec]) => sec), 110]]),
  };
}
