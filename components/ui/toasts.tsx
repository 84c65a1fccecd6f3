import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAnnouncement } from '@/hooks/use-announcement';
import { dismissToast, type Toast, useToasts } from '@/lib/toast';

import { Entrance } from './entrance';
import { IconButton } from './icon-button';
import { Text } from './text';
import { Touchable } from './touchable';

const MOST_AT_ONCE = 3;

function ToastBanner({ toast }: { toast: Toast }): ReactNode {
  const { message, action } = toast;
  useAnnouncement(message);

  return (
    <Entrance rise={12}>
      <View className="flex-row items-center gap-1 rounded-row bg-ink py-1 pl-4 pr-1">
        <Text role="alert" variant="secondary" weight="semibold" tone="onInk" className="flex-1 py-2">
          {message}
        </Text>
        {action && (
          <Touchable
            className="justify-center px-2"
            onPress={() => {
              dismissToast(toast);
              action.onPress();
            }}
          >
            <Text variant="secondary" weight="bold" tone="onInk" className="underline">
              {action.label}
            </Text>
          </Touchable>
        )}
        <IconButton
          plain
          icon="close"
          tone="onInk"
          label="Dismiss message"
          onPress={() => dismissToast(toast)}
        />
      </View>
    </Entrance>
  );
}

/** Drawn by the screen in front, so that they stay clear of its footer and the tabs. */
export function Toasts(): ReactNode {
  const { toasts } = useToasts();
  if (!useIsFocused() || toasts.length === 0) return null;
  return (
    <View className="mx-5 mb-3 gap-2">
      {toasts.slice(-MOST_AT_ONCE).map((toast) => (
        <ToastBanner key={toast.message} toast={toast} />
      ))}
    </View>
  );
}
