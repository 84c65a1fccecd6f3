import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/rider-forms/choice-field';
import { Button } from '@/components/ui/button';
import { Revealed } from '@/components/ui/scroller';
import { Sheet } from '@/components/ui/sheet';
import { TextField } from '@/components/ui/text-field';
import { quantity } from '@/contract/fields';

import type { Answers } from '../draft';
import { typicalFtp, typicalThresholdHr } from '../estimates';
import { type Equipment, EstimateCard } from './estimate-card';

const AGES = { min: 13, max: 100 };
const ageField = quantity({ label: 'Age', unit: 'years', ...AGES });

const EQUIPMENT = {
  power: { title: 'Yes, I have power', subtitle: 'A smart trainer counts', icon: 'flash-outline' },
  heartRate: { title: 'No, heart rate only', subtitle: 'A chest strap or a watch', icon: 'heart-outline' },
  none: { title: 'No, I ride by feel', subtitle: 'No sensors needed', icon: 'body-outline' },
} as const;

interface EstimateSheetProps {
  profile: Answers['profile'];
  lastAge: number | undefined;
  onUse: (equipment: Equipment, age: number | undefined) => void;
  onClose: () => void;
}

export function EstimateSheet({ profile, lastAge, onUse, onClose }: EstimateSheetProps): ReactNode {
  const form = useForm<{ equipment: Equipment; age: string }>({
    defaultValues: { age: String(lastAge ?? '') },
  });
  const { equipment, age } = useWatch({ control: form.control });
  const years = ageField.safeParse(age).data;
  const needsAge = equipment && equipment !== 'power' && !typicalThresholdHr(profile);
  const value =
    equipment && (equipment === 'power' ? typicalFtp(profile) : typicalThresholdHr(profile, years));

  return (
    <Sheet
      isTall
      title="Do you have a power meter?"
      subtitle="Either way, we'll find a place to start."
      onClose={onClose}
      footer={
        <Button
          label={equipment === 'none' ? 'Train by feel' : 'Use this estimate'}
          disabled={!value}
          onPress={() => equipment && onUse(equipment, years)}
        />
      }
    >
      <FormProvider {...form}>
        <ChoiceField name="equipment" label="Your equipment" choices={EQUIPMENT} />
      </FormProvider>
      {equipment && (
        <Revealed occasion={`${equipment} ${value}`} className="gap-3">
          {needsAge && (
            <TextField
              control={form.control}
              name="age"
              label="Age"
              unit="years"
              inputMode="numeric"
              hint={`From ${AGES.min} to ${AGES.max}. Used for this estimate only.`}
            />
          )}
          {value ? <EstimateCard equipment={equipment} value={value} /> : null}
        </Revealed>
      )}
    </Sheet>
  );
}
