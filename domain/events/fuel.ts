// The carbohydrate figures follow Jeukendrup, 2014.
import { assumedFtp, type EventRider } from './effort';
import type { EventFacts } from './event';
import { overallIntensity } from './expectation';

export const DRINK_ML_PER_HOUR = { low: 450, high: 750 } as const;
const UNPRACTISED_CARBS_G = 60;
const CARBS_STEP_G = 10;

/** Grams an hour. */
export interface Fuel {
  carbsG: number;
  /** What long rides can train the gut to take. Above `carbsG` only for an event over 3 hours. */
  practisedCarbsG: number;
}

function carbsForLength(hours: number): number {
  if (hours < 1) return 0;
  if (hours < 2) return 30;
  return hours <= 3 ? UNPRACTISED_CARBS_G : 90;
}

export function fuelOf(event: EventFacts, rider: EventRider, movingSec: number): Fuel {
  // A rider burns too little to use more grams than half their watts.
  const usableG = (assumedFtp(rider) * overallIntensity(event, movingSec)) / 2;
  const practisedCarbsG = Math.min(
    carbsForLength(movingSec / 3600),
    Math.floor(usableG / CARBS_STEP_G) * CARBS_STEP_G,
  );
  return { carbsG: Math.min(practisedCarbsG, UNPRACTISED_CARBS_G), practisedCarbsG };
}
