import type { RideMeasures } from '../ride/measure-ride';
import type { Thresholds } from '../rider';

export const TSS_BASES = ['power', 'hr', 'none'] as const;
export type TssBasis = (typeof TSS_BASES)[number];

/** Sheds floating-point noise only, so that an hour at FTP is 100 and not 99.999999999997. */
const TSS_DECIMALS = 6;

/** What went into the formula. */
export interface TssWorking {
  /** The FTP or threshold heart rate. */
  threshold: number;
  intensity: number;
  sec: number;
}

export interface RideStress {
  tss: number;
  tssBasis: TssBasis;
  working: TssWorking | null;
}

export type LoadThresholds = Pick<Thresholds, 'ftpW' | 'thresholdHr'>;
type MeasuredRide = Pick<RideMeasures, 'np' | 'avgHr' | 'powerSec' | 'isPowerStream'> & {
  durationSec: number;
};

/**
 * Training Stress Score: an hour at threshold is 100.
 * `intensity` is NP over FTP, or average over threshold heart rate; both formulas reduce to this one.
 */
export function trainingStress(durationSec: number, intensity: number): number {
  return (durationSec / 3600) * intensity ** 2 * 100;
}

function stressBy(tssBasis: TssBasis, effort: number, threshold: number, sec: number): RideStress {
  const intensity = effort / threshold;
  return {
    tss: Number(trainingStress(sec, intensity).toFixed(TSS_DECIMALS)),
    tssBasis,
    working: { threshold, intensity, sec },
  };
}

/** A power stream comes first, then heart rate, then whatever seconds have power. */
export function rideStress(ride: MeasuredRide, { ftpW, thresholdHr }: LoadThresholds): RideStress {
  const { np, avgHr, durationSec } = ride;
  if (np && ftpW && ride.isPowerStream) return stressBy('power', np, ftpW, durationSec);
  if (avgHr && thresholdHr) return stressBy('hr', avgHr, thresholdHr, durationSec);
  if (np && ftpW) return stressBy('power', np, ftpW, ride.powerSec);
  return { tss: 0, tssBasis: 'none', working: null };
}
