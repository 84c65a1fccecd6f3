import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { useRevealed } from './scroller';
import { Text } from './text';

/** Draws nothing without a message. With one it scrolls into sight, again each time its form is submitted. */
export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  const view = useRevealed(`${useFormContext()?.formState.submitCount} ${Boolean(message)}`);
  if (!message) return null;
  return (
    <View ref={view} accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} tone="bad" />
      <Text variant="secondary" tone="bad" className="flex-1">
        {message}
      </Text>
    </View>
  );
}
