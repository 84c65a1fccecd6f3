import { RANGES } from '../rider';
import { bestWattsFor } from './power-curve';

export const DETECTION_DAYS = 90;
const TEST = { sec: 1200, ftpPct: 95 };

/** The FTP that a ride's best 20 minutes suggest, if it is one that a rider could enter. */
export function impliedFtp(bestWatts: readonly number[]): number | null {
  const watts = Math.round((bestWattsFor(bestWatts, TEST.sec) * TEST.ftpPct) / 100);
  return watts >= RANGES.ftpW.min && watts <= RANGES.ftpW.max ? watts : null;
}
