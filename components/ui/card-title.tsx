import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from './text';

interface CardTitleProps {
  title: string;
  unit?: string;
  /** A legend, a note or a button at the far end. */
  children?: ReactNode;
}

export function CardTitle({ title, unit, children }: CardTitleProps): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <Text role="heading" aria-level={2} variant="rowTitle" className="shrink">
        {title}
        {unit ? <Text variant="chip" tone="muted">{` ${unit}`}</Text> : null}
      </Text>
      {children}
    </View>
  );
}
