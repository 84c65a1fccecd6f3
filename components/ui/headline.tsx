import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

/** The opening of a screen that has no title in its header. */
export function Headline({ title, lead }: { title: string; lead: string }): ReactNode {
  return (
    <View className="gap-1 pb-1 pt-1">
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text tone="soft">{lead}</Text>
    </View>
  );
}
