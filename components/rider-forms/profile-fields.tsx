import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import type { z } from 'zod';

import { Field } from '@/components/ui/field';
import { TextField } from '@/components/ui/text-field';
import type { newProfileSchema } from '@/contract/account';

import { ChoiceField } from './choice-field';
import { LEVEL_CHOICES } from './wording';

export interface ProfileAnswers {
  profile: z.input<typeof newProfileSchema>;
}

export function WeightField(end: { unit: string } | { accessory: ReactNode }): ReactNode {
  const { control } = useFormContext<ProfileAnswers>();
  return <TextField control={control} name="profile.weightKg" label="Weight" inputMode="decimal" {...end} />;
}

export function LevelField(): ReactNode {
  return (
    <Field label="Experience">
      <ChoiceField name="profile.level" label="Experience" choices={LEVEL_CHOICES} />
    </Field>
  );
}

export function MaxHrField(): ReactNode {
  const { control, clearErrors } = useFormContext<ProfileAnswers>();
  return (
    <TextField
      control={control}
      name="profile.maxHr"
      label="Maximum heart rate"
      unit="bpm"
      inputMode="numeric"
      hint="Optional. Heart-rate targets stay below it."
      onChangeText={() => clearErrors('profile.thresholdHr')}
    />
  );
}
