import { create } from 'xmlbuilder';

import { intervalMidpoint } from '@/domain/plan/targets';

import type { ExportedWorkout } from './exported-workout';

/** Zwift reads a low and a high power as a ramp, so a band is written as its midpoint. */
export function encodeZwo({ title, note, intervals }: ExportedWorkout): string {
  const steps = intervals.map((interval) => ({
    '@Duration': interval.sec,
    '@Power': intervalMidpoint(interval) / 100,
  }));
  const file = {
    author: 'Pacewright',
    name: title,
    description: note,
    sportType: 'bike',
    workout: { SteadyState: steps },
  };
  return create({ workout_file: file }, { encoding: 'UTF-8', invalidCharReplacement: '' }).end({
    pretty: true,
  });
}
