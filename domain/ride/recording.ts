export const SOURCE_PROVIDERS = ['strava', 'garmin', 'wahoo'] as const;
export const RIDE_PROVIDERS = [...SOURCE_PROVIDERS, 'file'] as const;

export type SourceProvider = (typeof SOURCE_PROVIDERS)[number];
export type RideProvider = (typeof RIDE_PROVIDERS)[number];

/** One record as the device wrote it. A reading that it lacks is null, never 0. */
export interface RecordedPoint {
  /** Unix seconds. */
  time: number;
  /** Measured watts. Estimated power is left out by whoever builds the recording. */
  power: number | null;
  hr: number | null;
}

/** A ride as a file or a source gave it, before cleaning. It never holds positions. */
export interface Recording {
  name: string | null;
  device: string | null;
  isEbike: boolean;
  /** The local clock less UTC, where the origin says. */
  utcOffsetSec: number | null;
  points: RecordedPoint[];
  /** Unix seconds at which the rider, or auto-pause, stopped the timer. */
  timerStops: number[];
  /** The device's own riding time, where it gives one. */
  timerSec: number | null;
  distanceM: number | null;
  elevationM: number | null;
}
