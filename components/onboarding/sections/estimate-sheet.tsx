import type { ReactNode } from 'react';
import { FormProvider, useForm, useWatch } from 'react-hook-form';

import { ChoiceField } from '@/components/rider-forms/choice-field';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionLabel } from '@/components/ui/section-label';
import { Sheet } from '@/components/ui/sheet';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { quantity } from '@/contract/fields';
import type { ThresholdKind } from '@/contract/fitness';
import { estimateMaxHr, estimateThresholdHr } from '@/domain/plan/estimates';

const AGES = { min: 13, max: 100 };
const ageField = quantity({ label: 'Age', unit: 'years', ...AGES });

const EQUIPMENT = {
  ftp: { title: 'Yes, I have power', subtitle: 'A smart trainer counts', icon: 'flash-outline' },
  threshold_hr: { title: 'No, heart rate only', subtitle: 'A chest strap or a watch', icon: 'heart-outline' },
} as const;

const RESULTS = {
  ftp: { label: 'Estimated FTP', unit: 'W', basis: 'Typical for your weight and level.' },
  threshold_hr: {
    label: 'Estimated threshold',
    unit: 'bpm',
    basis: 'Your workouts will be set by heart rate.',
  },
};

export interface Estimate {
  kind: ThresholdKind;
  value: number;
}

interface EstimateSheetProps {
  typicalFtp: number;
  /** Where the rider knows it, their age isn't needed. */
  maxHr: number | undefined;
  onUse: (estimate: Estimate) => void;
  onClose: () => void;
}

export function EstimateSheet({ typicalFtp, maxHr, onUse, onClose }: EstimateSheetProps): ReactNode {
  const form = useForm<{ kind: ThresholdKind; age: string }>();
  const { kind, age } = useWatch({ control: form.control });
  const years = ageField.safeParse(age).data;
  const topHr = maxHr ?? (years && estimateMaxHr(years));
  const value = kind === 'ftp' ? typicalFtp : topHr && estimateThresholdHr(topHr);
  const estimate = kind && value ? { kind, value } : null;

  return (
    <Sheet
      title="Do you have a power meter?"
      subtitle="Either way, we'll find a place to start."
      onClose={onClose}
      footer={
        <Button label="Use this estimate" disabled={!estimate} onPress={() => estimate && onUse(estimate)} />
      }
    >
      <FormProvider {...form}>
        <ChoiceField name="kind" label="Your equipment" choices={EQUIPMENT} />
      </FormProvider>
      {kind === 'threshold_hr' && !maxHr && (
        <TextField
          control={form.control}
          name="age"
          label="Age"
          unit="years"
          inputMode="numeric"
          hint={`From ${AGES.min} to ${AGES.max}. Used for this estimate only.`}
        />
      )}
      {estimate && (
        <Card outlined className="gap-1">
          <SectionLabel tone="accent">{RESULTS[estimate.kind].label}</SectionLabel>
          <Stat size="hero" value={estimate.value} unit={RESULTS[estimate.kind].unit} />
          <Text variant="secondary">{RESULTS[estimate.kind].basis}</Text>
        </Card>
      )}
    </Sheet>
  );
}
