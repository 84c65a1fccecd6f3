import { create } from 'xmlbuilder';

import { intervalMidpoint } from '@/domain/plan/targets';

import { exportedSteps, type ExportedWorkout } from './exported-workout';

/** Zwift reads a low and a high power as a ramp, so a band is written as its midpoint. */
export function encodeZwo(workout: ExportedWorkout): string {
  const heading = { author: 'Pacewright', name: workout.title, description: workout.note, sportType: 'bike' };
  const file = create({ workout_file: heading }, { encoding: 'UTF-8', invalidCharReplacement: '' });
  const blocks = file.ele('workout');

  function add(name: string, attributes: object, message = ''): void {
    const block = blocks.ele(name, attributes);
    if (message) block.ele('textevent', { timeoffset: 0, message });
  }

  exportedSteps(workout).forEach(({ sec, target, advice }, index) => {
    const { allOutSec, cadence } = workout.steps[index];
    if (target) {
      const pedalling = cadence && { CadenceLow: cadence.low, CadenceHigh: cadence.high };
      add(
        'SteadyState',
        { Duration: sec, Power: intervalMidpoint(workout.intervals[index]) / 100, ...pedalling },
        advice,
      );
    } else if (allOutSec) {
      add('MaxEffort', { Duration: allOutSec }, advice);
      if (allOutSec < sec) add('FreeRide', { Duration: sec - allOutSec, FlatRoad: 1 });
    } else add('FreeRide', { Duration: sec, FlatRoad: 1 }, advice);
  });
  return file.end({ pretty: true });
}
