import type { Feel } from '../ride/feel';
import type { RideMeasures } from '../ride/measure-ride';
import type { Thresholds } from '../rider';

/** `feel` is an estimate from how the rider says it felt. */
export const TSS_BASES = ['power', 'hr', 'feel', 'none'] as const;
export type TssBasis = (typeof TSS_BASES)[number];

/** Sheds floating-point noise only, so that an hour at FTP is 100 and not 99.999999999997. */
const TSS_DECIMALS = 6;
/** Heart rate stands for the whole ride, so it must cover at least this share of it. */
const MIN_HR_COVERAGE = 0.2;
const INTENSITY_BY_FEEL: Record<Feel, number> = { 1: 0.6, 2: 0.72, 3: 0.83, 4: 0.92, 5: 1 };

/** What went into the formula. */
export interface TssWorking {
  /** The FTP or threshold heart rate; 1 for an estimate by feel. */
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
type MeasuredRide = Pick<RideMeasures, 'np' | 'avgHr' | 'powerSec' | 'hrSec' | 'isPowerStream'> & {
  durationSec: number;
  feel?: Feel | null;
};

/**
 * Training Stress Score: an hour at threshold is 100.
 * `intensity` is NP over FTP, or average over threshold heart rate; both formulas reduce to this one.
 */
export function trainingStress(durationSec: number, intensity: number): number {
  return (durationSec / 3600) * intensity ** 2 * 100;
}

/** The share of FTP that can be held in a race of this length. */
export function raceIntensity(durationSec: number): number {
  return Math.max(1, durationSec / 3600) ** -0.15;
}

export function intensityByFeel(feel: Feel, durationSec: number): number {
  return Math.min(INTENSITY_BY_FEEL[feel], raceIntensity(durationSec));
}

export function hasEnoughHr({ hrSec, durationSec }: Pick<MeasuredRide, 'hrSec' | 'durationSec'>): boolean {
  return hrSec >= durationSec * MIN_HR_COVERAGE;
}

function stressBy(tssBasis: TssBasis, effort: number, threshold: number, sec: number): RideStress {
  const intensity = effort / threshold;
  return {
    tss: Number(trainingStress(sec, intensity).toFixed(TSS_DECIMALS)),
    tssBasis,
    working: { threshold, intensity, sec },
  };
}

/** A power stream comes first, then whichever sensor covers more of the ride, then how it felt. */
export function rideStress(ride: MeasuredRide, { ftpW, thresholdHr }: LoadThresholds): RideStress {
  const { np, avgHr, durationSec, feel } = ride;
  if (np && ftpW && ride.isPowerStream) return stressBy('power', np, ftpW, durationSec);
  const isHrBetter = hasEnoughHr(ride) && (!ftpW || ride.hrSec > ride.powerSec);
  if (avgHr && thresholdHr && isHrBetter) return stressBy('hr', avgHr, thresholdHr, durationSec);
  if (np && ftpW) return stressBy('power', np, ftpW, ride.powerSec);
  if (feel) return stressBy('feel', intensityByFeel(feel, durationSec), 1, durationSec);
  return { tss: 0, tssBasis: 'none', working: null };
}
