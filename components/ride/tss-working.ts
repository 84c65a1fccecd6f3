import type { ThresholdKind } from '@/contract/fitness';
import type { Ride } from '@/contract/rides';
import { FEEL_WORDS } from '@/domain/ride/feel';
import { formatCount } from '@/lib/format/numbers';

type Working = NonNullable<Ride['working']>;

const LACKS: Record<ThresholdKind, string> = {
  ftp: 'This ride has power, but no FTP to compare it with. Add your FTP to measure its TSS.',
  threshold_hr:
    'This ride has heart rate, but no threshold to compare it with. Add yours to measure its TSS.',
};

/** The threshold whose lack leaves this ride without a measured TSS. */
export function missingThreshold({ tssBasis, np, avgHr, isHrPatchy }: Ride): ThresholdKind | null {
  if (tssBasis === 'power' || tssBasis === 'hr') return null;
  if (np) return 'ftp';
  return avgHr && !isHrPatchy ? 'threshold_hr' : null;
}

function whyUnmeasured(ride: Ride): string {
  const missing = missingThreshold(ride);
  if (missing) return LACKS[missing];
  if (ride.provider === 'manual') return 'If a recording of it arrives, that takes its place.';
  if (ride.isHrPatchy) return 'Its heart rate covers too little of the ride to measure by.';
  return 'There is no power or heart rate to measure this ride by.';
}

function describeEffort({ tssBasis, np, avgHr, feel }: Ride, { threshold }: Working): string {
  if (tssBasis === 'feel' && feel) return `A ride that felt ${FEEL_WORDS[feel].toLowerCase()} counts as`;
  return tssBasis === 'power'
    ? `Normalized power of ${np} W against your ${threshold} W FTP is`
    : `An average heart rate of ${avgHr} bpm against your ${threshold} bpm threshold is`;
}

function showWorking(ride: Ride, working: Working): string {
  const { intensity, sec } = working;
  const time = sec < 60 ? formatCount(sec, 'second') : formatCount(Math.round(sec / 60), 'minute');
  const span = sec < ride.durationSec ? `counted only for the ${time} that had power` : `held for ${time}`;
  return `${describeEffort(ride, working)} an intensity of ${intensity.toFixed(2)}, ${span}.`;
}

export function explainTss(ride: Ride): string {
  const { working, tssBasis } = ride;
  const excluded = [ride.isPowerExcluded && 'power', ride.isHrExcluded && 'heart rate'].filter(Boolean);
  return [
    working && showWorking(ride, working),
    excluded.length > 0 && `You excluded this ride's ${excluded.join(' and ')}.`,
    (tssBasis === 'none' || tssBasis === 'feel') && whyUnmeasured(ride),
    tssBasis === 'none' && 'Say how it felt to get an estimate.',
  ]
    .filter(Boolean)
    .join(' ');
}
