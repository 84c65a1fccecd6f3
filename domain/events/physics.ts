import type { Climb } from './event';

const GRAVITY = 9.81;
const BIKE_AND_KIT_KG = 10;
/** In kg/m³. */
const AIR_DENSITY = 1.2;
const ROLLING_RESISTANCE = 0.005;
const DRIVETRAIN_EFFICIENCY = 0.975;
/** In m², for a rider of 75 kg on the hoods. */
const DRAG_AREA = 0.32;
/** Coasting and surges leave a ride's flat speed at that of this share of its NP. */
const FLAT_SHARE_OF_NP = 0.8;
/** Descents give back the rest of the time that lifting costs. */
const CLIMBING_SHARE = 0.5;
/** Metres a second. */
const TOP_SPEED = 30;
const NEWTON_STEPS = 12;

export interface Terrain {
  distanceM: number;
  climbM: number;
}

const weightN = (weightKg: number): number => (weightKg + BIKE_AND_KIT_KG) * GRAVITY;

/** Metres a second in still air, on a `gradient` of 0 or more. */
function speedAt(watts: number, weightKg: number, gradient: number): number {
  const drag = 0.5 * AIR_DENSITY * DRAG_AREA * Math.sqrt(weightKg / 75);
  const force = weightN(weightKg) * (ROLLING_RESISTANCE + gradient);
  let speed = TOP_SPEED;
  for (let step = 0; step < NEWTON_STEPS; step++)
    speed -=
      (drag * speed ** 3 + force * speed - watts * DRIVETRAIN_EFFICIENCY) / (3 * drag * speed ** 2 + force);
  return speed;
}

/** Moving time round a course that descends about as much as it climbs. */
export function courseSec({ distanceM, climbM }: Terrain, np: number, weightKg: number): number {
  const flatSec = distanceM / speedAt(FLAT_SHARE_OF_NP * np, weightKg, 0);
  return flatSec + (CLIMBING_SHARE * weightN(weightKg) * climbM) / np;
}

export function climbSec({ lengthM, gainM }: Omit<Climb, 'startM'>, watts: number, weightKg: number): number {
  return lengthM / speedAt(watts, weightKg, gainM / lengthM);
}
