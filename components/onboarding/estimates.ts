import { useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';

import { weightTypedIn } from '@/components/rider-forms/schemas';
import { maxHrField } from '@/contract/fields';
import { estimateFtp, estimateMaxHr, estimateThresholdHr } from '@/domain/plan/estimates';

import type { Answers } from './draft';

/** Undefined until the weight and level are given. */
export function typicalFtp({ weightKg, units = 'metric', level }: Answers['profile']): number | undefined {
  const kg = weightTypedIn(units).safeParse(weightKg).data;
  return kg && level && estimateFtp(level, kg);
}

/** From the rider's maximum where they know it, or else from their age. */
export function typicalThresholdHr({ maxHr }: Answers['profile'], age?: number): number | undefined {
  const topHr = maxHrField.safeParse(maxHr).data ?? (age && estimateMaxHr(age));
  return topHr && estimateThresholdHr(topHr);
}

/** Keeps each threshold that is an estimate in step with the answers behind it. */
export function useFollowingEstimates<Checked>({
  control,
  setValue,
}: UseFormReturn<Answers, unknown, Checked>): void {
  const [profile, age] = useWatch({ control, name: ['profile', 'age'] });
  const ftpW = profile.isFtpEstimated && typicalFtp(profile);
  const thresholdHr = profile.isThresholdHrEstimated && typicalThresholdHr(profile, age);

  useEffect(() => {
    if (ftpW) setValue('profile.ftpW', String(ftpW));
    if (thresholdHr) setValue('profile.thresholdHr', String(thresholdHr));
  }, [ftpW, thresholdHr, setValue]);
}
