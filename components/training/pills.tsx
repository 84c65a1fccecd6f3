import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorToken } from '@/constants/colors';

interface PillsProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: { value: Value; label: string; swatch?: ColorToken }[];
  value: Value;
  onChange: (value: Value) => void;
  /** How many stand in a row, while their words fit. */
  perRow: number;
}

/** One choice among more than a segmented control has room for. */
export function Pills<Value>({ label, options, value, onChange, perRow }: PillsProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            className={`grow flex-row items-center justify-center gap-1.5 rounded-full px-1.5 ${chosen ? 'bg-ink' : 'bg-well'}`}
            style={{ minWidth: `${100 / (perRow + 0.5)}%` }}
          >
            {option.swatch && <Swatch color={option.swatch} />}
            <Text variant="secondary" weight="semibold" tone={chosen ? 'onInk' : 'soft'}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
