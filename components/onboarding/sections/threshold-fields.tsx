import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { MaxHrField } from '@/components/rider-forms/profile-fields';
import { THRESHOLD_WORDS } from '@/components/training/thresholds/threshold-words';
import { Button } from '@/components/ui/button';
import { InlineError } from '@/components/ui/inline-error';
import { Revealed } from '@/components/ui/scroller';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { useIsNarrow } from '@/hooks/use-room-for-text';

import type { Answers } from '../draft';
import { typicalFtp } from '../estimates';
import { type Equipment, EstimateCard } from './estimate-card';
import { EstimateSheet } from './estimate-sheet';

const THRESHOLDS = [
  {
    name: 'profile.ftpW',
    flag: 'isFtpEstimated',
    label: 'FTP',
    unit: 'W',
    hint: THRESHOLD_WORDS.ftp.meaning,
  },
  {
    name: 'profile.thresholdHr',
    flag: 'isThresholdHrEstimated',
    label: 'Threshold heart rate',
    unit: 'bpm',
    hint: THRESHOLD_WORDS.threshold_hr.meaning,
  },
] as const;

function Figures({ profile }: Pick<Answers, 'profile'>): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<Answers>();
  const isNarrow = useIsNarrow();
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        {THRESHOLDS.map(({ flag, hint, ...field }) => (
          <View key={flag} className={isNarrow ? 'w-full' : 'flex-1'}>
            <TextField
              control={control}
              {...field}
              inputMode="numeric"
              hint={profile[flag] ? 'An estimate to start from. It follows your other answers.' : hint}
              onChangeText={() => {
                setValue(`profile.${flag}`, false);
                clearErrors('profile.ftpW');
              }}
            />
          </View>
        ))}
      </View>
      <MaxHrField />
    </>
  );
}

export function ThresholdFields(): ReactNode {
  const { control, setValue, clearErrors } = useFormContext<Answers>();
  const [profile, age] = useWatch({ control, name: ['profile', 'age'] });
  const [estimate, setEstimate] = useState<'unasked' | 'too soon' | 'open' | 'used'>('unasked');
  const canEstimate = typicalFtp(profile) !== undefined;

  function fillIn(equipment: Equipment, years: number | undefined): void {
    const hasPower = equipment === 'power';
    if (!hasPower) setValue('profile.ftpW', '');
    else if (profile.isThresholdHrEstimated) setValue('profile.thresholdHr', '');
    setValue('age', years);
    setValue('profile.isFtpEstimated', hasPower);
    setValue('profile.isThresholdHrEstimated', !hasPower);
    setValue('profile.isByFeel', equipment === 'none');
    clearErrors('profile');
    setEstimate('used');
  }

  return (
    <>
      <View className="mt-1 flex-row flex-wrap items-center justify-between gap-2">
        <View className="shrink">
          <Text role="heading" aria-level={2} variant="rowTitle">
            Your threshold
          </Text>
          <Text variant="caption">
            {profile.isByFeel ? 'No figures needed' : 'Enter one, or let us estimate it'}
          </Text>
        </View>
        <Button
          variant="quiet"
          label={profile.isByFeel ? 'Change' : "I don't know"}
          onPress={() => setEstimate(canEstimate ? 'open' : 'too soon')}
        />
      </View>
      {estimate === 'too soon' && !canEstimate && (
        <InlineError message="Give your weight and experience first, and we'll estimate the rest." />
      )}
      <Revealed occasion={estimate === 'used'} className="gap-3">
        {profile.isByFeel ? <EstimateCard equipment="none" /> : <Figures profile={profile} />}
      </Revealed>
      {estimate === 'open' && (
        <EstimateSheet
          profile={profile}
          lastAge={age}
          onUse={fillIn}
          onClose={() => setEstimate('unasked')}
        />
      )}
    </>
  );
}
