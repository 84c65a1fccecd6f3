import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { Activity, type ReactNode, type Ref, useState } from 'react';
import { Platform } from 'react-native';

function useTimesShrunk(length: number): number {
  const [last, setLast] = useState({ length, times: 0 });
  if (length !== last.length) setLast({ length, times: last.times + (length < last.length ? 1 : 0) });
  return last.times;
}

/**
 * In a browser, a FlashList that rests while another screen covers it: covered rows have no height, so it would
 * draw them all in trying to fill its window. At rest it reads past the end of data that shrinks, so it starts anew.
 */
export function LongList<Item>(props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> }): ReactNode {
  const isInFront = useIsFocused();
  const timesShrunk = useTimesShrunk(props.data?.length ?? 0);
  if (Platform.OS !== 'web') return <FlashList {...props} />;
  return (
    <Activity mode={isInFront ? 'visible' : 'hidden'}>
      <FlashList key={timesShrunk} {...props} />
    </Activity>
  );
}
