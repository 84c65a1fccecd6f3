import { sumBy } from 'es-toolkit';

/** Marks a second with no power reading. Coasting is 0. */
export const NO_POWER = -1;
/** Marks a second with no heart rate. */
export const NO_HR = 0;

/** Unbroken riding between two pauses. */
export interface Stretch {
  /** Unix seconds. */
  start: number;
  sec: number;
}

/** A cleaned ride at 1 Hz in riding time: the stretches laid end to end. */
export interface RideSamples {
  stretches: Stretch[];
  /** Watts; null when the ride has no usable power at all. */
  power: Int16Array | null;
  /** Beats per minute; null when the ride has none. */
  hr: Uint8Array | null;
}

export function ridingSecOf(stretches: readonly Stretch[]): number {
  return sumBy(stretches, ({ sec }) => sec);
}

/** Clock time from the first sample to the end of the last, pauses included. */
export function elapsedSecOf(stretches: readonly Stretch[]): number {
  const last = stretches[stretches.length - 1];
  return last.start + last.sec - stretches[0].start;
}
