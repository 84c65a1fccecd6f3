import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, type Ref } from 'react';
import { Platform } from 'react-native';

/**
 * A FlashList that rests while another screen covers it. A browser gives covered rows no height,
 * so the list would draw every one of them in trying to fill its window.
 */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <Activity mode={isCovered ? 'hidden' : 'visible'}>
      <FlashList {...props} />
    </Activity>
  );
}
