import { clamp } from 'es-toolkit';

import type { Recording } from '@/domain/ride/recording';

import type { RiddenSecond } from './pedalling';

const MASS_KG = 82;
const GRAVITY = 9.81;
const ROLLING_RESISTANCE = 0.005;
/** Half the air's density times the drag area, in kg/m. */
const DRAG = 0.23;
/** Metres a second. */
const SPEED = { least: 2, most: 17 };

/** How far and how high the pedalling carries a rider and bike. */
export function travel(
  seconds: RiddenSecond[],
  gradientAt: (watts: number) => number,
): Pick<Recording, 'distanceM' | 'elevationM'> {
  let speed = SPEED.least;
  let distanceM = 0;
  let elevationM = 0;
  for (const { watts } of seconds) {
    const gradient = gradientAt(watts);
    const force = watts / speed - DRAG * speed ** 2 - MASS_KG * GRAVITY * (ROLLING_RESISTANCE + gradient);
    speed = clamp(speed + force / MASS_KG, SPEED.least, SPEED.most);
    distanceM += speed;
    elevationM += Math.max(0, gradient) * speed;
  }
  return { distanceM: Math.round(distanceM), elevationM: Math.round(elevationM) };
}
