import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** `mark` holds the classes that draw a sample of the series. */
export function LegendKey({ label, mark }: { label: string; mark: string }): ReactNode {
  return (
    <View aria-hidden className="flex-row items-center gap-1.5">
      <View className={`w-3.5 rounded-bar ${mark}`} />
      <Text variant="caption" tone="soft">
        {label}
      </Text>
    </View>
  );
}
