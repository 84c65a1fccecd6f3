import { createContext, type Dispatch, type ReactNode, type SetStateAction, use, useEffect } from 'react';
import { View } from 'react-native';

import { Button } from './button';
import { Icon } from './icon';
import { Text } from './text';

/** Counts, for the screen around it, the queries that show old data because their refresh failed. */
export const FailedRefreshes = createContext<Dispatch<SetStateAction<number>>>(() => {});

export function useFailedRefresh(hasFailed: boolean): void {
  const setCount = use(FailedRefreshes);
  useEffect(() => {
    if (!hasFailed) return;
    setCount((count) => count + 1);
    return () => setCount((count) => count - 1);
  }, [hasFailed, setCount]);
}

/** As low as the margin under a screen's content, so it hides none of it. */
export function OfflineStrip(): ReactNode {
  return (
    <View
      accessible
      role="status"
      className="pointer-events-none flex-row items-center justify-center gap-1.5 bg-caution px-5 py-0.5"
    >
      <Icon name="cloud-offline-outline" size={14} tone="onInk" />
      <Text variant="axis" weight="bold" tone="onInk">
        Offline
      </Text>
      <Text variant="axis" tone="onInk" numberOfLines={1} className="shrink">
        Waiting for a connection
      </Text>
    </View>
  );
}

export function FailedRefreshStrip({
  onRetry,
  isRetrying,
}: {
  onRetry: () => void;
  isRetrying: boolean;
}): ReactNode {
  return (
    <View className="flex-row items-center gap-3 border-t border-line bg-well px-5">
      <Text role="alert" variant="caption" tone="soft" className="flex-1 py-2">
        {"Couldn't refresh. This may be out of date."}
      </Text>
      <Button variant="plain" label="Retry" busy={isRetrying} onPress={onRetry} />
    </View>
  );
}
