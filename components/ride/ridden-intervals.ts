import { partition, sumBy } from 'es-toolkit';

import type { Ride } from '@/contract/rides';
import { stepLabel } from '@/domain/plan/step-groups';
import { stepMidpoint } from '@/domain/plan/targets';
import { type Zone, zoneOf } from '@/domain/plan/zones';
import { effortNumbers, outrunsSensor } from '@/domain/score/efforts';
import { type IntervalResult, STEADY_FROM_PCT } from '@/domain/score/execution-score';

export interface RiddenInterval extends IntervalResult {
  label: string;
  zone: Zone;
  isEffort: boolean;
  isWarmUp: boolean;
  /** Heart rate only had to show that it was ridden. */
  isByFeel: boolean;
  outcome: 'in' | 'uneven' | 'under' | 'over' | 'unridden' | 'unrecorded';
}

/** Efforts are numbered, as the coach's advice counts them. The later steps of one go by their own names. */
export function riddenIntervals({ score, workout }: Ride, durationSec: number): RiddenInterval[] {
  if (!score || !workout) return [];
  const efforts = effortNumbers(workout.steps);
  return score.intervals.map((result, index) => {
    const [step, effort] = [workout.steps[index], efforts[index]];
    const isNumbered = effort !== null && effort !== efforts[index - 1] && efforts.includes(2);
    return {
      ...result,
      label: isNumbered ? `Effort ${effort}` : stepLabel(workout, index),
      zone: zoneOf(stepMidpoint(step)),
      isEffort: effort !== null,
      isWarmUp: step.role === 'warm_up',
      isByFeel: outrunsSensor(step, score.basis),
      outcome: outcomeOf(result, durationSec),
    };
  });
}

/** A warm-up that builds has many steps, which would push the efforts out of a table's first rows. */
export function withWarmUpAsOne(intervals: RiddenInterval[]): RiddenInterval[] {
  const [steps, rest] = partition(intervals, ({ isWarmUp }) => isWarmUp);
  const read = steps.filter(({ ridden }) => ridden !== null);
  if (steps.length < 2 || read.length === 0) return [...steps.slice(0, 1), ...rest];

  const sec = sumBy(read, (step) => step.sec);
  const mean = (figure: 'ridden' | 'inBandPct' | 'targetLow' | 'targetHigh'): number =>
    Math.round(sumBy(read, (step) => Number(step[figure]) * step.sec) / sec);
  const [ridden, targetLow, targetHigh] = [mean('ridden'), mean('targetLow'), mean('targetHigh')];
  const verdict = (ridden < targetLow && 'under') || (ridden > targetHigh ? 'over' : 'in');
  const whole = {
    ...steps[0],
    sec,
    ridden,
    targetLow,
    targetHigh,
    verdict,
    inBandPct: mean('inBandPct'),
  } as const;
  return [{ ...whole, outcome: outcomeOf(whole, Infinity) }, ...rest];
}

function outcomeOf(
  { verdict, inBandPct, startSec, sec }: IntervalResult,
  durationSec: number,
): RiddenInterval['outcome'] {
  if (verdict === 'unridden') return sec > 0 && startSec + sec <= durationSec ? 'unrecorded' : verdict;
  return verdict === 'in' && inBandPct < STEADY_FROM_PCT ? 'uneven' : verdict;
}
