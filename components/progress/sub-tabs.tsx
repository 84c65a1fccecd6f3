import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsNarrow } from '@/hooks/use-room-for-text';

/** Any larger, and the labels run into each other. */
const MAX_LABEL_SCALE = 1.2;

interface SubTabsProps {
  tabs: { key: string; label: string }[];
  chosen: string;
  onChoose: (key: string) => void;
}

export function SubTabs({ tabs, chosen, onChoose }: SubTabsProps): ReactNode {
  const variant = useIsNarrow() ? 'secondary' : 'body';
  return (
    <View role="tablist" aria-label="Progress" className="-mt-1.5 flex-row border-b border-line">
      {tabs.map(({ key, label }) => {
        const isChosen = key === chosen;
        return (
          <Touchable
            key={key}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChoose(key)}
            className="shrink grow items-center justify-center"
          >
            <Text
              variant={variant}
              weight={isChosen ? 'bold' : 'semibold'}
              tone={isChosen ? 'ink' : 'muted'}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              className="text-center"
            >
              {label}
            </Text>
            {isChosen && <View className="absolute inset-x-0 -bottom-px h-0.5 bg-ink" />}
          </Touchable>
        );
      })}
    </View>
  );
}
