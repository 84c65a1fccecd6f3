import { createHash } from 'node:crypto';

import type { FitEncoderField } from 'fit-file-parser/encoder';

import { absoluteTarget, intervalMidpoint } from '@/domain/plan/targets';
import type { Interval } from '@/domain/plan/workout';

import { type ExportedWorkout, thresholdOf } from './exported-workout';
import { choice, FIT_CYCLING, startFitFile, text, uint16, uint32 } from './fit-fields';

const WORKOUT_FILE = 5;
const MESSAGE = { workout: 26, step: 27 };
const TIMED = 0;
const CUSTOM_RANGE = 0;
const INTENSITY = { active: 0, warmUp: 2, coolDown: 3 };
/** The offset marks a target as watts or beats; without it, a device reads a percentage of its own settings. */
const TARGET = { power: { type: 4, offset: 1000 }, hr: { type: 1, offset: 100 } };

export function encodeFitWorkout(workout: ExportedWorkout): Uint8Array {
  const { title, date, intervals } = workout;
  const serialNumber = createHash('sha256').update(title).digest().readUInt32BE();
  const file = startFitFile({ type: WORKOUT_FILE, serialNumber, createdAt: new Date(date) });
  const heading = { sport: choice(4, FIT_CYCLING), steps: uint16(6, intervals.length), name: text(8, title) };
  file.writeMessage(MESSAGE.workout, Object.values(heading));
  intervals.forEach((_, index) => file.writeMessage(MESSAGE.step, stepFields(workout, index)));
  return file.close();
}

function stepFields(workout: ExportedWorkout, index: number): FitEncoderField[] {
  const { sec, targetLowPct, targetHighPct, basis } = workout.intervals[index];
  const { type, offset } = TARGET[basis];
  const threshold = thresholdOf(workout);
  return Object.values({
    index: uint16(254, index),
    durationType: choice(1, TIMED),
    milliseconds: uint32(2, sec * 1000),
    targetType: choice(3, type),
    zone: uint32(4, CUSTOM_RANGE),
    low: uint32(5, offset + absoluteTarget(targetLowPct, threshold)),
    high: uint32(6, offset + absoluteTarget(targetHighPct, threshold)),
    intensity: choice(7, intensityOf(workout.intervals, index)),
  });
}

function intensityOf(intervals: Interval[], index: number): number {
  const isHardest = intervals.every((other) => intervalMidpoint(other) <= intervalMidpoint(intervals[index]));
  if (isHardest) return INTENSITY.active;
  if (index === 0) return INTENSITY.warmUp;
  return index === intervals.length - 1 ? INTENSITY.coolDown : INTENSITY.active;
}
