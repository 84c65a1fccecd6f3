import { clamp } from 'es-toolkit';

import { MAX_SPEED } from '@/domain/ride/clean-ride';
import type { RecordedPoint } from '@/domain/ride/recording';

const EARTH_RADIUS_M = 6_371_000;
const RADIANS_PER_DEGREE = Math.PI / 180;
/** An altimeter wanders by less than this on the flat. */
const ALTITUDE_NOISE_M = 3;
/** Metres a second. Anything steeper is the altimeter finding its level. */
const MAX_RISE_RATE = 5;
const STEP_SEC = { min: 5, max: 60 };
/** A parked bike's GPS wanders, so it is still when it stays this near for this long. */
const STILL = { withinM: 25, forSec: 60 };
/** 18 km/h. It is read in hops, because one bad fix spoils two at most. */
const RIDING_PACE = { speed: 5, forSec: 30, hopSec: 10 };

/**
 * A point with its whereabouts, which serve for distance and climbing and never leave this folder.
 * On a course, its time is NaN.
 */
export interface TrackPoint extends Required<RecordedPoint> {
  odometerM: number | null;
  altitudeM: number | null;
  /** Degrees, as is `lon`. */
  lat: number | null;
  lon: number | null;
}

function odometerStepM(from: TrackPoint, to: TrackPoint): number {
  return from.odometerM === null || to.odometerM === null ? 0 : to.odometerM - from.odometerM;
}

function greatCircleM(from: TrackPoint, to: TrackPoint): number {
  if (from.lat === null || from.lon === null || to.lat === null || to.lon === null) return 0;
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS_PER_DEGREE) / 2) ** 2;
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const chord = Math.sqrt(haversine(to.lat - from.lat) + narrowing * haversine(to.lon - from.lon));
  return 2 * EARTH_RADIUS_M * Math.asin(chord);
}

const hasOdometer = ({ odometerM }: TrackPoint): boolean => odometerM !== null;
const hasPosition = ({ lat, lon }: TrackPoint): boolean => lat !== null && lon !== null;
const isLocated = (point: TrackPoint): boolean => hasOdometer(point) || hasPosition(point);

/** By whichever shows more, since a wheel sensor and a GPS can each stall. */
function metresApart(from: TrackPoint, to: TrackPoint): number {
  return Math.max(Math.abs(odometerStepM(from, to)), greatCircleM(from, to));
}

/** The time that a step may have taken: sensors catch up in bursts, and a long gap is a stop. */
function stepSec(from: TrackPoint, to: TrackPoint): number {
  return clamp(to.time - from.time, STEP_SEC.min, STEP_SEC.max) || Infinity;
}

/**
 * The metres travelled by each point that says where it is, by the odometer or else by positions. Steps that no
 * bicycle could make are left out, such as a bad fix, a reset odometer or a lift by train.
 */
export function distancesAlong(
  track: TrackPoint[],
  maxSpeed = MAX_SPEED,
): { points: TrackPoint[]; metres: number[] } {
  function along(points: TrackPoint[], stepM: typeof greatCircleM): ReturnType<typeof distancesAlong> {
    let total = 0;
    const metres = points.map((point, index) => {
      const step = index && stepM(points[index - 1], point);
      return step > 0 && step <= maxSpeed * stepSec(points[index - 1], point) ? (total += step) : total;
    });
    return { points, metres };
  }
  const byOdometer = along(track.filter(hasOdometer), odometerStepM);
  return byOdometer.metres.at(-1) ? byOdometer : along(track.filter(hasPosition), greatCircleM);
}

export function trackDistanceM(track: TrackPoint[]): number {
  return distancesAlong(track).metres.at(-1) ?? 0;
}

/** From each trough to the peak after it. A rise or a dip within the altimeter's noise makes neither. */
export function trackClimbingM(track: TrackPoint[]): number {
  const points = track.filter(({ altitudeM }) => altitudeM !== null);
  let [total, height, trough, peak] = [0, 0, 0, 0];
  const climbM = (): number => (peak - trough >= ALTITUDE_NOISE_M ? peak - trough : 0);
  for (let index = 1; index < points.length; index++) {
    const [from, to] = [points[index - 1], points[index]];
    const rise = Number(to.altitudeM) - Number(from.altitudeM);
    if (Math.abs(rise) <= MAX_RISE_RATE * stepSec(from, to)) height += rise;
    peak = Math.max(peak, height);
    if (height < trough || peak - height >= ALTITUDE_NOISE_M) {
      total += climbM();
      trough = peak = height;
    }
  }
  return total + climbM();
}

export function holdsRidingPace(track: TrackPoint[]): boolean {
  const points = track.filter(isLocated);
  let [from] = points;
  let heldSec = 0;
  for (const to of points) {
    const sec = to.time - from.time;
    if (sec < RIDING_PACE.hopSec) continue;
    heldSec = metresApart(from, to) >= RIDING_PACE.speed * sec ? heldSec + sec : 0;
    if (heldSec >= RIDING_PACE.forSec) return true;
    from = to;
  }
  return false;
}

export function averagesRidingPace(distanceM: number, sec: number): boolean {
  return distanceM >= RIDING_PACE.speed * sec;
}

/** Sets `isStill`. A track that never reaches a riding pace is a trainer's, whose rider works without moving. */
export function markStillness(track: TrackPoint[]): void {
  if (!holdsRidingPace(track)) return;
  let first = 0;
  for (let next = 1; next <= track.length; next++) {
    const [anchor, point] = [track[first], track.at(next)];
    if (point && isLocated(anchor) && isLocated(point) && metresApart(anchor, point) <= STILL.withinM)
      continue;
    if (track[next - 1].time - anchor.time >= STILL.forSec) {
      for (let index = first; index < next; index++) track[index].isStill = true;
    }
    first = next;
  }
}
