// A course is its altitude at even steps. It says nothing of where the road is.
import { clamp, mean, median, round } from 'es-toolkit';

import type { Refusal } from '../ride/refusal';
import { type Climb, EVENT_RANGES, isClimbingPossible } from './event';
import type { Terrain } from './physics';

export const COURSE_STEP_M = 100;
/** From below the Dead Sea's shore to above the highest road. */
const ALTITUDE_M = { min: -600, max: 7000 } as const;

/** A road that rises by less than this counts as flat. */
const FALSE_FLAT = 0.015;
const CLOSING_FALL_M = 10;
const LEAST_CLIMB = { lengthM: 500, gradient: 0.03, gainM: 30 };
const DRAWN_POINTS = 300;

const REFUSALS = {
  noDistance: {
    refusal: 'This file holds no route, or one under 200 m. Choose another, or type the distance.',
  },
  tooLong: { refusal: 'This course is over 2,000 km (1,242 miles), the most that an event can be.' },
  noAltitude: {
    refusal: 'This course has no altitude. Export it with elevation, or type the distance and climbing.',
  },
  impossible: {
    refusal: 'This course has more climbing than any road of its length, so its altitude is faulty.',
  },
} satisfies Record<string, Refusal>;

interface CoursePoint {
  distanceM: number;
  altitudeM: number | null;
}
type KnownPoint = CoursePoint & { altitudeM: number };

export interface Course extends Terrain {
  altitudesM: number[];
}

function isWithin(value: number | null, { min, max }: { min: number; max: number }): boolean {
  return value !== null && value >= min && value <= max;
}

function atEvenSteps(points: KnownPoint[], distanceM: number): number[] {
  let next = 1;
  return Array.from({ length: Math.round(distanceM / COURSE_STEP_M) + 1 }, (_, step) => {
    const at = step * COURSE_STEP_M;
    while (next < points.length - 1 && points[next].distanceM <= at) next++;
    const [from, to] = [points[next - 1], points[next]];
    const share = clamp((at - from.distanceM) / (to.distanceM - from.distanceM) || 0, 0, 1);
    return from.altitudeM + share * (to.altitudeM - from.altitudeM);
  });
}

/** The start and finish stay as they are, so that a hill climb keeps its whole height. */
function byThrees(values: number[], middle: (three: number[]) => number): number[] {
  return values.map((value, at) =>
    at > 0 && at < values.length - 1 ? middle(values.slice(at - 1, at + 2)) : value,
  );
}

export function terrainOf(altitudesM: number[]): Terrain {
  const climbM = altitudesM.reduce(
    (sum, altitude, at) => sum + Math.max(0, altitude - (altitudesM[at - 1] ?? altitude)),
    0,
  );
  return { distanceM: (altitudesM.length - 1) * COURSE_STEP_M, climbM: Math.round(climbM) };
}

export function isCourse(altitudesM: number[]): boolean {
  const terrain = terrainOf(altitudesM);
  return (
    altitudesM.every((altitude) => isWithin(altitude, ALTITUDE_M)) &&
    isWithin(terrain.distanceM, EVENT_RANGES.distanceM) &&
    isClimbingPossible(terrain)
  );
}

/** `points` are in order along the road. */
export function courseFrom(points: CoursePoint[]): Course | Refusal {
  const lengthM = points.at(-1)?.distanceM ?? 0;
  if (lengthM < EVENT_RANGES.distanceM.min) return REFUSALS.noDistance;
  if (lengthM > EVENT_RANGES.distanceM.max) return REFUSALS.tooLong;
  const known = points.filter((point): point is KnownPoint => isWithin(point.altitudeM, ALTITUDE_M));
  // Route planners with no elevation to give write 0 everywhere.
  if (known.length < 2 || known.every(({ altitudeM }) => altitudeM === 0)) return REFUSALS.noAltitude;

  const altitudesM = byThrees(byThrees(atEvenSteps(known, lengthM), median), mean).map((m) => round(m, 1));
  return isCourse(altitudesM) ? { ...terrainOf(altitudesM), altitudesM } : REFUSALS.impossible;
}

/** A climb runs from a low to a peak, and lasts through any dip or level stretch that is short enough. */
export function findClimbs(altitudesM: number[]): Climb[] {
  const heights = [
    ...altitudesM.map((altitude, at) => altitude - FALSE_FLAT * COURSE_STEP_M * at),
    -Infinity,
  ];
  const rises: Climb[] = [];
  let [low, peak] = [0, 0];
  heights.forEach((height, at) => {
    if (height > heights[peak]) peak = at;
    if (height > heights[low] && height > heights[peak] - CLOSING_FALL_M) return;
    const gainM = Math.round(altitudesM[peak] - altitudesM[low]);
    rises.push({ startM: low * COURSE_STEP_M, lengthM: (peak - low) * COURSE_STEP_M, gainM });
    low = peak = at;
  });
  return rises.filter(
    ({ lengthM, gainM }) =>
      lengthM >= LEAST_CLIMB.lengthM && gainM >= Math.max(LEAST_CLIMB.gainM, LEAST_CLIMB.gradient * lengthM),
  );
}

/** About as many altitudes as a phone has room to draw, still at even steps. */
export function drawnProfile(altitudesM: number[]): number[] {
  const length = Math.min(altitudesM.length, DRAWN_POINTS);
  return Array.from(
    { length },
    (_, at) => altitudesM[Math.round((at * (altitudesM.length - 1)) / (length - 1))],
  );
}
