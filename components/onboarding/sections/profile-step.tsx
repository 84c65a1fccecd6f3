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
import { InlineError } from '@/components/ui/inline-error';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { maxHrField } from '@/contract/fields';
import { estimateFtp } from '@/domain/plan/estimates';
import { useIsNarrow } from '@/hooks/use-is-narrow';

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
  const isNarrow = useIsNarrow();
  const [estimating, setEstimating] = useState<'closed' | 'open' | 'too soon'>('closed');
  const weightKg = weightTypedIn(units.value ?? 'metric').safeParse(profile.weightKg).data;
  const typicalFtp = weightKg && profile.level ? estimateFtp(profile.level, weightKg) : null;

  function offerEstimate(): void {
    setEstimating(typicalFtp ? 'open' : 'too soon');
  }

  function fillIn({ kind, value }: Estimate): void {
    const { name, flag } = THRESHOLDS[kind];
    setValue(name, String(value));
    setValue(`profile.${flag}`, true);
    clearErrors('profile');
    setEstimating('closed');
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
        <View>
          <Text role="heading" aria-level={2} variant="rowTitle">
            Your threshold
          </Text>
          <Text variant="caption">Enter at least one</Text>
        </View>
        <Button variant="quiet" label="I don't know" onPress={offerEstimate} />
      </View>
      {estimating === 'too soon' && typicalFtp === null && (
        <InlineError message="Give your weight and level first, and we'll estimate the rest." />
      )}
      <View className="flex-row flex-wrap gap-3">
        {Object.values(THRESHOLDS).map(({ flag, hint, ...field }) => (
          <View key={flag} className={isNarrow ? 'w-full' : 'flex-1'}>
            <TextField
              control={control}
              {...field}
              inputMode="numeric"
              hint={profile[flag] ? 'An estimate to start from. You can change it at any time.' : hint}
              onChangeText={() => {
                setValue(`profile.${flag}`, false);
                clearErrors('profile.ftpW');
              }}
            />
          </View>
        ))}
      </View>
      <MaxHrField />
      {estimating === 'open' && typicalFtp !== null && (
        <EstimateSheet
          typicalFtp={typicalFtp}
          maxHr={maxHrField.safeParse(profile.maxHr).data}
          onUse={fillIn}
          onClose={() => setEstimating('closed')}
        />
      )}
    </>
  );
}
