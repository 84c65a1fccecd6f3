import { type ReactNode, useState } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import {
  LevelField,
  MaxHrField,
  type ProfileAnswers,
  WeightField,
} from '@/components/rider-forms/profile-fields';
import { weightTypedIn } from '@/components/rider-forms/schemas';
import { THRESHOLD_WORDS } from '@/components/training/thresholds/threshold-words';
import { Button } from '@/components/ui/button';
import { SectionLabel } from '@/components/ui/section-label';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { TextField } from '@/components/ui/text-field';
import { maxHrField } from '@/contract/fields';
import { estimateFtp } from '@/domain/plan/estimates';
import { showToast } from '@/lib/toast';

import { type Estimate, EstimateSheet } from './estimate-sheet';

const THRESHOLDS = {
  ftp: {
    name: 'profile.ftpW',
    flag: 'isFtpEstimated',
    label: 'FTP',
    unit: 'W',
    hint: THRESHOLD_WORDS.ftp.meaning,
  },
  threshold_hr: {
    name: 'profile.thresholdHr',
    flag: 'isThresholdHrEstimated',
    label: 'Threshold heart rate',
    unit: 'bpm',
    hint: THRESHOLD_WORDS.threshold_hr.meaning,
  },
} as const;

export function ProfileStep(): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<ProfileAnswers>();
  const profile = useWatch({ control, name: 'profile' });
  const units = useController({ control, name: 'profile.units' }).field;
  const [typicalFtp, setTypicalFtp] = useState<number | null>(null);

  function offerEstimate(): void {
    const weightKg = weightTypedIn(units.value ?? 'metric').safeParse(profile.weightKg).data;
    if (weightKg && profile.level) setTypicalFtp(estimateFtp(profile.level, weightKg));
    else showToast("Give your weight and level first, and we'll estimate the rest.");
  }

  function fillIn({ kind, value }: Estimate): void {
    const { name, flag } = THRESHOLDS[kind];
    setValue(name, String(value));
    setValue(`profile.${flag}`, true);
    clearErrors('profile');
    setTypicalFtp(null);
  }

  const unitSwitch = (
    <View className="mr-0.5">
      <SegmentedControl
        label="Units"
        options={{ metric: 'kg', imperial: 'lb' }}
        value={units.value}
        onChange={units.onChange}
      />
    </View>
  );
  return (
    <>
      <WeightField accessory={unitSwitch} />
      <LevelField />
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
        <SectionLabel>Enter at least one</SectionLabel>
        <Button variant="quiet" label="I don't know" onPress={offerEstimate} />
      </View>
      {Object.values(THRESHOLDS).map(({ flag, hint, ...field }) => (
        <TextField
          key={flag}
          control={control}
          {...field}
          inputMode="numeric"
          hint={profile[flag] ? 'An estimate to start from. You can change it at any time.' : hint}
          onChangeText={() => {
            setValue(`profile.${flag}`, false);
            clearErrors('profile.ftpW');
          }}
        />
      ))}
      <MaxHrField />
      {typicalFtp !== null && (
        <EstimateSheet
          typicalFtp={typicalFtp}
          maxHr={maxHrField.safeParse(profile.maxHr).data}
          onUse={fillIn}
          onClose={() => setTypicalFtp(null)}
        />
      )}
    </>
  );
}
