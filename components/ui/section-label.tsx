import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from './icon';
import { Text, type Tone } from './text';

interface SectionLabelProps {
  children: string;
  icon?: IconName;
  tone?: Tone;
  className?: string;
}

export function SectionLabel({
  children,
  icon,
  tone = 'muted',
  className = '',
}: SectionLabelProps): ReactNode {
  return (
    <View className={`flex-row items-center gap-2 ${className}`}>
      {icon && <Icon name={icon} size={16} tone={tone} />}
      <Text role="heading" aria-level={2} variant="label" tone={tone} className="shrink">
        {children}
      </Text>
    </View>
  );
}
