import type { Recording } from '@/domain/ride/recording';

import { type Outing, record } from './outing';

/** A sensor with no value is not fitted. */
export interface SteadyEffort {
  watts?: number;
  bpm?: number;
}

/** The same reading every second, so that its figures can be worked out by hand. */
export function steadyRide({ sec, watts, bpm }: SteadyEffort & { sec: number }, outing: Outing): Recording {
  const seconds = Array.from({ length: sec }, () => ({ watts: watts ?? 0, hr: bpm }));
  return record(seconds, 'indoors', { ...outing, hasPower: watts !== undefined, hasHr: bpm !== undefined });
}
