import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsOnline } from '@/hooks/use-is-online';

import { Icon } from './icon';
import { Text } from './text';

export function OfflineStrip(): ReactNode {
  if (useIsOnline()) return null;
  return (
    <View
      accessible
      role="status"
      className="mx-5 mb-3 flex-row items-center gap-2 rounded-field bg-well px-3 py-2"
    >
      <Icon name="cloud-offline-outline" size={16} tone="caution" />
      <Text variant="chip" weight="bold" tone="caution">
        Offline
      </Text>
      <Text variant="caption" tone="soft" className="flex-1">
        Waiting for a connection
      </Text>
    </View>
  );
}
