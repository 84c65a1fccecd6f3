import type { ReactNode } from 'react';
import { useFormContext } from 'react-hook-form';

import { useAnnouncement } from '@/hooks/use-announcement';

import { Icon } from './icon';
import { Revealed } from './scroller';
import { Text } from './text';

/** Draws nothing without a message. With one it scrolls into sight, again each time its form is submitted. */
export function InlineError({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  const submits = useFormContext()?.formState.submitCount ?? 0;
  if (!message) return null;
  return (
    <Revealed occasion={submits + 1} accessible role="alert" className="flex-row gap-1.5">
      <Icon name="alert-circle" size={18} tone="bad" />
      <Text variant="secondary" tone="bad" className="flex-1">
        {message}
      </Text>
    </Revealed>
  );
}
