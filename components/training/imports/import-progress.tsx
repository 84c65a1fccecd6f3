import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ProgressBar } from '@/components/ui/progress-bar';
import { Text } from '@/components/ui/text';

interface ImportProgressProps {
  title: string;
  /** From 0 to 1. */
  share: number;
  note: string;
}

export function ImportProgress({ title, share, note }: ImportProgressProps): ReactNode {
  return (
    <View className="gap-2">
      <View className="flex-row gap-3">
        <Text variant="secondary" weight="bold" tone="ink" className="flex-1">
          {title}
        </Text>
        <Text variant="secondary" tabular>{`${Math.round(share * 100)}%`}</Text>
      </View>
      <ProgressBar label={title} share={share} />
      <Text variant="caption">{note}</Text>
    </View>
  );
}
