import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { useColors } from '@/hooks/use-colors';

import { Text } from './text';

export function Wordmark(): ReactNode {
  return (
    <View className="flex-1 flex-row items-center gap-2">
      <Svg
        width={28}
        height={28}
        viewBox="0 0 32 32"
        fill="none"
        stroke={useColors().accent}
        strokeWidth={3}
        aria-hidden
      >
        <Circle cx={16} cy={16} r={14} />
        <Path d="M2.5 19.5H11v-9h10v9h8.5" strokeLinejoin="round" />
      </Svg>
      <Text variant="stat">Pacewright</Text>
    </View>
  );
}
