import { hash } from 'node:crypto';

import type { FitEncoderField } from 'fit-file-parser/encoder';

import { choice, FIT_CYCLING, startFitFile, text, uint16, uint32 } from '@/domain/fit/fields';
import type { StepRole } from '@/domain/plan/workout';

import { exportedBlocks, type ExportedStep, type ExportedWorkout } from './exported-workout';

const WORKOUT_FILE = 5;
const MESSAGE = { workout: 26, step: 27 };
const DURATION = { timed: 0, repeat: 6 };
const CUSTOM_RANGE = 0;
const OPEN_TARGET = 2;
/** The offset marks a target as watts or beats; without it, a device reads a percentage of its own settings. */
const TARGET = { power: { type: 4, offset: 1000 }, hr: { type: 1, offset: 100 } };
const INTENSITY: Record<StepRole, number> = { effort: 0, steady: 0, warm_up: 2, cool_down: 3, recovery: 4 };

type Fields = Record<string, FitEncoderField>;

export function encodeFitWorkout(workout: ExportedWorkout): Uint8Array {
  const { title, date } = workout;
  const blocks = exportedBlocks(workout);
  const rows: Fields[] = [];
  for (const { times, steps } of blocks) {
    const first = rows.length;
    rows.push(...steps.map(stepFields));
    if (times > 1) rows.push(repeatFields(first, times));
  }

  // Any change of content makes it a new file, which a device that holds the old one will take.
  const serialNumber = hash('sha256', JSON.stringify([title, blocks]), 'buffer').readUInt32BE();
  const file = startFitFile({ type: WORKOUT_FILE, serialNumber, createdAt: new Date(date) });
  const heading = { sport: choice(4, FIT_CYCLING), steps: uint16(6, rows.length), name: text(8, title) };
  file.writeMessage(MESSAGE.workout, Object.values(heading));
  rows.forEach((fields, index) =>
    file.writeMessage(MESSAGE.step, [uint16(254, index), ...Object.values(fields)]),
  );
  return file.close();
}

function stepFields({ label, sec, role, advice, target }: ExportedStep): Fields {
  return {
    name: text(0, label),
    durationType: choice(1, DURATION.timed),
    milliseconds: uint32(2, sec * 1000),
    targetType: choice(3, target ? TARGET[target.basis].type : OPEN_TARGET),
    zone: uint32(4, CUSTOM_RANGE),
    ...(target && {
      low: uint32(5, TARGET[target.basis].offset + target.low),
      high: uint32(6, TARGET[target.basis].offset + target.high),
    }),
    intensity: choice(7, INTENSITY[role]),
    ...(advice && { notes: text(8, advice) }),
  };
}

/** It follows its steps, and counts their first time through too. */
function repeatFields(firstIndex: number, times: number): Fields {
  return {
    durationType: choice(1, DURATION.repeat),
    from: uint32(2, firstIndex),
    targetType: choice(3, OPEN_TARGET),
    times: uint32(4, times),
  };
}
