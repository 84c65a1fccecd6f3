import { clamp } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTextWidth } from '@/hooks/use-room-for-text';

import { IconButton } from './icon-button';
import { Text } from './text';

/** In points. It holds the longest value, so that the buttons stay under the finger as the value changes. */
const VALUE_WIDTH = 66;

interface StepperProps {
  /** Spoken as "Decrease …" and "Increase …". */
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step: number;
  format: (value: number) => string;
}

export function Stepper({ label, value, onChange, min, max, step, format }: StepperProps): ReactNode {
  const minWidth = useTextWidth(VALUE_WIDTH);
  const moveBy = (change: number): void => onChange(clamp(value + change, min, max));
  return (
    <View className="flex-row items-center">
      <IconButton
        icon="remove"
        label={`Decrease ${label}`}
        disabled={value <= min}
        onPress={() => moveBy(-step)}
      />
      <Text variant="rowTitle" aria-live="polite" className="px-1 text-center" style={{ minWidth }}>
        {format(value)}
      </Text>
      <IconButton
        icon="add"
        label={`Increase ${label}`}
        disabled={value >= max}
        onPress={() => moveBy(step)}
      />
    </View>
  );
}
