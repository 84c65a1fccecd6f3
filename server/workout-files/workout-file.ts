import slugify from 'slugify';

import { formatRefusal, type WorkoutFileFormat } from '@/contract/workout-files';
import { ApiError } from '@/server/http/api-error';

import { encodeErg, encodeMrc } from './course';
import type { ExportedWorkout } from './exported-workout';
import { encodeFitWorkout } from './fit-workout';
import { encodeZwo } from './zwo';

const MAX_STEM_LENGTH = 60;

export interface WorkoutFile {
  /** Lower-case ASCII letters, digits and hyphens before the extension: safe in a header and on any disk. */
  name: string;
  type: string;
  body: Buffer;
}

type Encoder = (workout: ExportedWorkout, fileName: string) => string | Uint8Array;

const FORMATS: Record<WorkoutFileFormat, { type: string; encode: Encoder }> = {
  fit: { type: 'application/vnd.ant.fit', encode: encodeFitWorkout },
  zwo: { type: 'application/xml; charset=utf-8', encode: encodeZwo },
  erg: { type: 'text/plain; charset=utf-8', encode: encodeErg },
  mrc: { type: 'text/plain; charset=utf-8', encode: encodeMrc },
};

export function workoutFile(workout: ExportedWorkout, format: WorkoutFileFormat): WorkoutFile {
  const refusal = formatRefusal(workout, format);
  if (refusal) throw new ApiError('invalid_input', refusal);
  const { type, encode } = FORMATS[format];
  const title = oneLine(workout.title);
  const name = `${fileStem(`${workout.date} ${title}`)}.${format}`;
  return { name, type, body: Buffer.from(encode({ ...workout, title, note: oneLine(workout.note) }, name)) };
}

function oneLine(words: string): string {
  return words.replace(/[\s\p{Cc}]+/gu, ' ').trim();
}

function fileStem(words: string): string {
  const spelt = words.replace(/ ?× ?/g, 'x').replace(/[\p{P}\p{S}]/gu, ' ');
  return slugify(spelt, { lower: true, strict: true }).slice(0, MAX_STEM_LENGTH);
}
