import { basisFor } from '../targets';
import type { IntervalFamily } from './interval-families';
import type { Ability } from './set-choice';

/** Heart rate lags too far to follow these, so a rider who has only that gets longer, even efforts. */
const BY_HEART_RATE: Partial<Record<IntervalFamily, IntervalFamily>> = {
  over_unders: 'threshold',
  vo2_short: 'vo2_long',
  anaerobic: 'vo2_long',
};

/** `family`, or the nearest one that this rider can do well. */
export function suitableFamily(family: IntervalFamily, { level, calibration }: Ability): IntervalFamily {
  if (basisFor(calibration) === 'hr') return BY_HEART_RATE[family] ?? family;
  return level === 'beginner' && family === 'anaerobic' ? 'vo2_short' : family;
}
