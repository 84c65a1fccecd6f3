import type { ThresholdKind } from '@/contract/fitness';
import type { Ride } from '@/contract/rides';
import { formatCount } from '@/lib/format/numbers';

/** The threshold whose lack leaves this ride without a TSS. */
export function missingThreshold({ working, np, avgHr }: Ride): ThresholdKind | null {
  if (working) return null;
  if (np) return 'ftp';
  return avgHr ? 'threshold_hr' : null;
}

function explainNoTss(ride: Ride): string {
  if (ride.np) return 'This ride has power, but no FTP to compare it with. Add your FTP to get its TSS.';
  if (ride.avgHr)
    return 'This ride has heart rate, but no threshold to compare it with. Add yours to get its TSS.';
  const lack = ride.isPowerExcluded
    ? 'Its power is excluded and it recorded no heart rate'
    : 'It recorded neither power nor heart rate';
  return `${lack}, so this ride adds no load. TSS needs one of the two, and its threshold.`;
}

export function explainTss(ride: Ride): string {
  if (!ride.working) return explainNoTss(ride);
  const { threshold, intensity, sec } = ride.working;
  const effort =
    ride.tssBasis === 'power'
      ? `Normalized power of ${ride.np} W against your ${threshold} W FTP`
      : `An average heart rate of ${ride.avgHr} bpm against your ${threshold} bpm threshold`;
  const minutes = formatCount(Math.round(sec / 60), 'minute');
  const span =
    sec < ride.durationSec ? `counted only for the ${minutes} that had power` : `held for ${minutes}`;
  const working = `${effort} is an intensity of ${intensity.toFixed(2)}, ${span}.`;
  return ride.isPowerExcluded ? `${working} You excluded this ride's power.` : working;
}
