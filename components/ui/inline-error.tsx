import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Text } from './text';

/** Draws nothing without a message. */
export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} tone="bad" />
      <Text variant="secondary" tone="bad" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
