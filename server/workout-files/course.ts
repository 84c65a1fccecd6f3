import { absoluteTarget, intervalMidpoint } from '@/domain/plan/targets';
import { thresholdFor } from '@/domain/player/step-target';

import type { ExportedWorkout } from './exported-workout';

/** In these formats brackets open a section, `=` gives a setting and `;` starts a comment. None can be escaped. */
const MARKUP = /[[\]=;]/g;

interface Scale {
  headings: string[];
  valueOf: (pct: number) => number;
}

export function encodeErg(workout: ExportedWorkout, fileName: string): string {
  const ftpW = thresholdFor('power', workout.calibration);
  const headings = [`FTP = ${ftpW}`, 'MINUTES WATTS'];
  return encodeCourse(workout, fileName, { headings, valueOf: (pct) => absoluteTarget(pct, ftpW) });
}

export function encodeMrc(workout: ExportedWorkout, fileName: string): string {
  return encodeCourse(workout, fileName, { headings: ['MINUTES PERCENT'], valueOf: (pct) => pct });
}

function encodeCourse({ title, intervals }: ExportedWorkout, fileName: string, scale: Scale): string {
  let endSec = 0;
  const points = intervals.flatMap((interval) => {
    const value = scale.valueOf(intervalMidpoint(interval));
    endSec += interval.sec;
    return [endSec - interval.sec, endSec].map((sec) => `${(sec / 60).toFixed(3)}\t${value}`);
  });
  return [
    '[COURSE HEADER]',
    'VERSION = 2',
    'UNITS = ENGLISH',
    `DESCRIPTION = ${title.replace(MARKUP, '')}`,
    `FILE NAME = ${fileName}`,
    ...scale.headings,
    '[END COURSE HEADER]',
    '[COURSE DATA]',
    ...points,
    '[END COURSE DATA]',
    '',
  ].join('\r\n');
}
