import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import type { Profile } from '@/contract/account';

/** Only what this rider's sensors can give. */
function benefitsFor(profile: Profile | null): string[] {
  const adapts = 'A plan that adapts after every ride';
  if (profile?.isByFeel) return [adapts, 'A guide through every workout', 'Your fitness, week by week'];
  const progress = profile?.ftpW ? 'Fitness, power curve and records' : 'Fitness, levels and records';
  return [adapts, 'A score and advice for each workout', progress];
}

export function Benefits({ profile }: { profile: Profile | null }): ReactNode {
  return (
    <View className="gap-3 py-1.5">
      {benefitsFor(profile).map((benefit) => (
        <View key={benefit} className="flex-row items-center gap-3">
          <Icon name="checkmark-circle" tone="accent" />
          <Text className="flex-1">{benefit}</Text>
        </View>
      ))}
    </View>
  );
}
