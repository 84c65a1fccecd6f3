import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';

/** `step` counts from 1. */
export function StepBar({ step, of }: { step: number; of: number }): ReactNode {
  return (
    <>
      <View className="flex-1 flex-row gap-1">
        {Array.from({ length: of }, (_, index) => (
          <View key={index} className={`h-1.5 flex-1 rounded-bar ${index < step ? 'bg-ink' : 'bg-line'}`} />
        ))}
      </View>
      <Text variant="chip" tone="muted">
        {step} of {of}
      </Text>
    </>
  );
}
