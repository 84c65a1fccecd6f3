import { clamp, sum } from 'es-toolkit';

export const INTENSITY_PCT = { min: 50, max: 120 } as const;
export const EXTENSION_SEC = 60;

/** How far a rider is through a workout, and how they have bent it. */
export interface Progress {
  /** Each step's length, once skipped or extended. */
  stepSecs: number[];
  riddenSec: number;
  /** Scales every target; 100 is as planned. */
  intensityPct: number;
}

/** Past the workout's end, it is the last step with nothing left. */
export interface Place {
  index: number;
  intoSec: number;
  leftSec: number;
}

export function placeOf({ stepSecs, riddenSec }: Progress): Place {
  let index = 0;
  let intoSec = riddenSec;
  while (index < stepSecs.length - 1 && intoSec >= stepSecs[index]) intoSec -= stepSecs[index++];
  return { index, intoSec, leftSec: Math.max(0, stepSecs[index] - intoSec) };
}

/** Negative once the rider is past the end. */
export function secToGo({ stepSecs, riddenSec }: Progress): number {
  return sum(stepSecs) - riddenSec;
}

function lengthenStep(progress: Progress, sec: number): Progress {
  const { index } = placeOf(progress);
  return {
    ...progress,
    stepSecs: progress.stepSecs.map((length, at) => (at === index ? length + sec : length)),
  };
}

export function skipStep(progress: Progress): Progress {
  return lengthenStep(progress, -placeOf(progress).leftSec);
}

export function extendStep(progress: Progress): Progress {
  return lengthenStep(progress, EXTENSION_SEC);
}

export function trimIntensity(progress: Progress, byPct: number): Progress {
  return {
    ...progress,
    intensityPct: clamp(progress.intensityPct + byPct, INTENSITY_PCT.min, INTENSITY_PCT.max),
  };
}

/** The last ridden second of each step, counted from 0. Riding on past the end belongs to the last step. */
export function stepEnds({ stepSecs, riddenSec }: Progress): number[] {
  let endSec = 0;
  const ends = stepSecs.slice(0, -1).map((sec) => (endSec += sec));
  return [...ends.filter((sec) => sec < riddenSec), riddenSec].map((sec) => sec - 1);
}
