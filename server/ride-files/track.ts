import { clamp } from '@/domain/numbers';
import { MAX_SPEED } from '@/domain/ride/clean-ride';
import type { RecordedPoint } from '@/domain/ride/recording';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** An altimeter wanders by less than this on the flat. */
const ALTITUDE_NOISE_M = 3;
/** Metres a second. Anything steeper is the altimeter finding its level. */
const MAX_RISE_RATE = 5;
const STEP_SEC = { min: 5, max: 60 };

/** A point with its whereabouts, which serve for distance and climbing and never leave this folder. */
export interface TrackPoint extends RecordedPoint {
  odometerM: number | null;
  altitudeM: number | null;
  /** Degrees, as is `lon`. */
  lat: number | null;
  lon: number | null;
}

type With<Key extends keyof TrackPoint> = TrackPoint & Record<Key, number>;

function pointsWith<Key extends keyof TrackPoint>(track: TrackPoint[], ...keys: Key[]): With<Key>[] {
  return track.filter((point): point is With<Key> => keys.every((key) => point[key] !== null));
}

function greatCircleM(from: With<'lat' | 'lon'>, to: With<'lat' | 'lon'>): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon));
  return 2 * EARTH_RADIUS_M * Math.asin(chord);
}

/** The time that a step may have taken: sensors catch up in bursts, and a long gap is a stop. */
function stepSec(from: TrackPoint, to: TrackPoint): number {
  return clamp(to.time - from.time, STEP_SEC.min, STEP_SEC.max);
}

/** Leaves out steps that no bicycle could make, such as a bad fix, a reset odometer or a lift by train. */
function sumOfSteps<Point extends TrackPoint>(
  points: Point[],
  stepM: (from: Point, to: Point) => number,
): number {
  let total = 0;
  for (let index = 1; index < points.length; index++) {
    const step = stepM(points[index - 1], points[index]);
    if (step > 0 && step <= MAX_SPEED * stepSec(points[index - 1], points[index])) total += step;
  }
  return total;
}

export function trackDistanceM(track: TrackPoint[]): number {
  return (
    sumOfSteps(pointsWith(track, 'odometerM'), (from, to) => to.odometerM - from.odometerM) ||
    sumOfSteps(pointsWith(track, 'lat', 'lon'), greatCircleM)
  );
}

export function trackClimbingM(track: TrackPoint[]): number {
  const points = pointsWith(track, 'altitudeM');
  let total = 0;
  let level = points[0]?.altitudeM;
  for (let index = 1; index < points.length; index++) {
    const rise = points[index].altitudeM - level;
    if (Math.abs(rise) < ALTITUDE_NOISE_M) continue;
    if (rise > 0 && rise <= MAX_RISE_RATE * stepSec(points[index - 1], points[index])) total += rise;
    level = points[index].altitudeM;
  }
  return total;
}
