import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Swatch } from '@/components/ui/swatch';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ColorToken } from '@/constants/colors';
import { useIsCramped, useIsOneColumn } from '@/hooks/use-room-for-text';

interface PillsProps<Value> {
  /** Spoken, not shown. */
  label: string;
  options: { value: Value; label: string; swatch?: ColorToken }[];
  value: Value;
  onChange: (value: Value) => void;
  /** How many stand in a row. Large text takes one fewer, and the largest as many as fit. */
  perRow: number;
}

/** One choice among more than a segmented control has room for. */
export function Pills<Value>({ label, options, value, onChange, perRow }: PillsProps<Value>): ReactNode {
  const columns = useIsCramped() ? perRow - 1 : perRow;
  const isOneColumn = useIsOneColumn();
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
            className={`grow flex-row items-center justify-center gap-1.5 rounded-full ${chosen ? 'bg-ink' : 'bg-well'}`}
            style={isOneColumn ? { paddingHorizontal: 12 } : { flexBasis: `${100 / (columns + 0.9)}%` }}
          >
            {option.swatch && <Swatch color={option.swatch} />}
            <Text
              variant="secondary"
              weight="semibold"
              tone={chosen ? 'onInk' : 'soft'}
              className="shrink text-center"
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}
