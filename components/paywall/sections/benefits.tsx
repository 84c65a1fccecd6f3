import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';

const BENEFITS = [
  'A plan that adapts after every ride',
  'A score and advice for each workout',
  'Fitness, power curve and records',
];

const BENEFITS_BY_FEEL = [
  'A plan that adapts after every ride',
  'A guide through every workout',
  'Your fitness, week by week',
];

export function Benefits({ isByFeel }: { isByFeel?: boolean }): ReactNode {
  return (
    <View className="gap-3 py-1.5">
      {(isByFeel ? BENEFITS_BY_FEEL : BENEFITS).map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon name="checkmark-circle" tone="accent" />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
