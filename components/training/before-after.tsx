import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Cell, TableRow } from '@/components/ui/table';
import { Text } from '@/components/ui/text';

export interface BeforeAfter {
  label: string;
  /** Absent for a figure that is new. */
  before: string | undefined;
  after: string;
}

export function BeforeAfterRow({ label, before, after }: BeforeAfter): ReactNode {
  return (
    <TableRow spoken={before ? `${label}: from ${before} to ${after}` : `${label}: ${after}`}>
      <Text variant="secondary" className="flex-1">
        {label}
      </Text>
      <View className="flex-row items-center gap-2">
        <Cell tone="muted">{before ?? 'New'}</Cell>
        <Icon name="arrow-forward" size={14} tone="muted" />
        <Cell weight="bold" tone="ink" className="min-w-9">
          {after}
        </Cell>
      </View>
    </TableRow>
  );
}
