import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { type Feel, FEEL_WORDS, FEELS } from '@/domain/ride/feel';
import { useIsCramped } from '@/hooks/use-room-for-text';

function EffortBars({ feel, isChosen }: { feel: Feel; isChosen: boolean }): ReactNode {
  return (
    <View className="flex-row items-end gap-0.5">
      {FEELS.map((bar) => (
        <View
          key={bar}
          className={`w-1 rounded-full ${isChosen ? 'bg-onInk' : 'bg-ink'} ${bar > feel ? 'opacity-20' : ''}`}
          style={{ height: 3 + 3 * bar }}
        />
      ))}
    </View>
  );
}

export function FeelPicker({
  value,
  onChange,
}: {
  value: Feel | null | undefined;
  onChange: (feel: Feel) => void;
}): ReactNode {
  // A scale reads only in one row, so large text takes two lines instead.
  const isCramped = useIsCramped();
  return (
    <View role="radiogroup" aria-label="How did it feel?" className="flex-row gap-1">
      {FEELS.map((feel) => {
        const isChosen = feel === value;
        return (
          <Touchable
            key={feel}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(feel)}
            className={`grow items-center gap-1.5 rounded-field px-1 py-3 ${isChosen ? 'bg-ink' : 'bg-well'}`}
          >
            <EffortBars feel={feel} isChosen={isChosen} />
            <Text variant="axis" tone={isChosen ? 'onInk' : 'ink'} className="text-center">
              {isCramped ? FEEL_WORDS[feel].replace(' ', '\n') : FEEL_WORDS[feel]}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
