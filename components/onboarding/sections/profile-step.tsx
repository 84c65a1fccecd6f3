import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';

import { LevelField, WeightField } from '@/components/rider-forms/profile-fields';
import { SegmentedControl } from '@/components/ui/segmented-control';

import type { Answers } from '../draft';
import { ThresholdFields } from './threshold-fields';

export function ProfileStep(): ReactNode {
  const units = useController<Answers, 'profile.units'>({ name: 'profile.units' }).field;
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
      <ThresholdFields />
    </>
  );
}
