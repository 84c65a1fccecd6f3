import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';
import { Touchable } from './touchable';

interface SegmentedControlProps<Value extends string> {
  /** Spoken, not shown. */
  label: string;
  /** Each value with its label, in order. */
  options: Record<Value, string>;
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap rounded-field bg-well px-0.5">
      {(Object.keys(options) as Value[]).map((option) => {
        const chosen = option === value;
        return (
          <Touchable
            key={option}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option)}
            className="grow rounded-field px-0.5 py-1"
          >
            <View
              className={`grow items-center justify-center rounded-lg px-1.5 py-1 ${chosen ? 'bg-ink' : 'bg-well'}`}
            >
              <Text variant="secondary" weight="semibold" tone={chosen ? 'onInk' : 'soft'}>
                {options[option]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
