import type { Ride } from '@/contract/rides';
import { stepLabel } from '@/domain/plan/step-groups';
import { isWork, stepMidpoint } from '@/domain/plan/targets';
import { type Zone, zoneOf } from '@/domain/plan/zones';
import type { IntervalResult } from '@/domain/score/execution-score';

export interface RiddenInterval extends IntervalResult {
  label: string;
  zone: Zone;
  isEffort: boolean;
}

/** Efforts are numbered, as the coach's advice counts them. */
export function riddenIntervals({ score, workout }: Ride): RiddenInterval[] {
  if (!score || !workout) return [];
  let efforts = 0;
  return score.intervals.map((result, index) => {
    const step = workout.steps[index];
    const isEffort = isWork(step);
    const label = isEffort && score.effortsPlanned > 1 ? `Effort ${++efforts}` : stepLabel(workout, index);
    return { ...result, label, zone: zoneOf(stepMidpoint(step)), isEffort };
  });
}
