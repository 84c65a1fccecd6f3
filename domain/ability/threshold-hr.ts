import type { RideEvidence } from './evidence';

const RIDES_NEEDED = 10;
const PERCENTILE = 0.9;

/** What the rider's harder rides hold for 20 minutes. It is good to about 6 bpm for someone who does ride hard. */
export function estimatedThresholdHr(rides: RideEvidence[]): number | null {
  const rates = rides.flatMap(({ best20MinHr }) => best20MinHr ?? []).sort((a, b) => a - b);
  return rates.length < RIDES_NEEDED ? null : Math.round(rates[Math.ceil(PERCENTILE * rates.length) - 1]);
}
