import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface StatProps {
  value: string | number;
  unit?: string;
  label?: string;
  size?: 'stat' | 'title' | 'hero';
  className?: string;
}

export function Stat({ value, unit, label, size = 'stat', className }: StatProps): ReactNode {
  return (
    <View accessible className={className}>
      <Text variant={size}>
        {value}
        {unit ? (
          <Text variant={size === 'hero' ? 'body' : 'chip'} weight="semibold" tone="muted">
            {` ${unit}`}
          </Text>
        ) : null}
      </Text>
      {label ? <Text variant="caption">{label}</Text> : null}
    </View>
  );
}
