import { heartRatePct } from '@/domain/plan/targets';
import { ZONES } from '@/domain/plan/zones';

import { readingsOf } from './readings';
import { NO_HR, NO_POWER } from './samples';

/**
 * `upToPct` is the zone's top in % of threshold heart rate. It follows from the power zone as a workout's targets do,
 * so that the two agree. The heart can't tell zones 5 to 7 apart.
 */
export const HR_ZONES = ZONES.slice(0, 5).map(({ zone, upToPct }) => ({
  upToPct: zone < 5 ? heartRatePct(upToPct) : Infinity,
}));

function secondsIn(zones: readonly { upToPct: number }[], readings: Int16Array, threshold: number): number[] {
  const seconds = zones.map(() => 0);
  for (const reading of readings) {
    seconds[zones.findIndex(({ upToPct }) => reading * 100 <= upToPct * threshold)]++;
  }
  return seconds;
}

/** Seconds in each of the seven power zones, from zone 1 up. */
export function powerZoneTime(power: Int16Array, ftpW: number): number[] {
  return secondsIn(ZONES, readingsOf(power, NO_POWER), ftpW);
}

/** Seconds in each of the five heart-rate zones, from zone 1 up. */
export function hrZoneTime(hr: Uint8Array, thresholdHr: number): number[] {
  return secondsIn(HR_ZONES, readingsOf(hr, NO_HR), thresholdHr);
}
