export const SOURCE_PROVIDERS = ['strava', 'garmin', 'wahoo'] as const;
/** `manual` is a ride logged by hand. */
export const RIDE_PROVIDERS = [...SOURCE_PROVIDERS, 'file', 'manual'] as const;

export type SourceProvider = (typeof SOURCE_PROVIDERS)[number];
export type RideProvider = (typeof RIDE_PROVIDERS)[number];

export function isSource(provider: RideProvider): provider is SourceProvider {
  return provider !== 'file' && provider !== 'manual';
}

/** One record as the device wrote it. A reading that it lacks is null, never 0. */
export interface RecordedPoint {
  /** Unix seconds. */
  time: number;
  /** Measured watts. Estimated power is left out by whoever builds the recording. */
  power: number | null;
  hr: number | null;
  cadence?: number | null;
  /** The bike is known not to be travelling. */
  isStill?: boolean;
}

/** A device's own figures for a ride that it kept no samples of. */
export interface RecordedSummary {
  /** Unix seconds. */
  start: number;
  sec: number;
  avgPower: number | null;
  np: number | null;
  avgHr: number | null;
  avgCadence: number | null;
}

/** A ride as a file or a source gave it, before cleaning. It never holds positions. */
export interface Recording {
  name: string | null;
  device: string | null;
  isEbike: boolean;
  isIndoor?: boolean;
  /** Ridden in a game, whose distance and climbing are made up. */
  isVirtual?: boolean;
  /** The local clock less UTC, where the origin says. */
  utcOffsetSec: number | null;
  points: RecordedPoint[];
  /** Counts only when there are no points. */
  summary?: RecordedSummary;
  /** Unix seconds at which the rider, or auto-pause, stopped the timer. */
  timerStops: number[];
  /** The device's own riding time, where it gives one. */
  timerSec: number | null;
  distanceM: number | null;
  elevationM: number | null;
}
