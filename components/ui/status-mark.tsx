import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

/** Fits both a StatusMark and a Chip. */
export interface StatusLook {
  label: string;
  icon: IconName;
  tone: Tone;
}

export function StatusMark({ label, icon, tone }: StatusLook): ReactNode {
  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} tone={tone} />
      <Text variant="chip" weight="bold" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
}
