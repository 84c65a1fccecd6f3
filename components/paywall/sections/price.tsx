import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { StoreState } from '@/lib/billing';

export function Price({ price, period }: Pick<StoreState, 'price' | 'period'>): ReactNode {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-4">
      <View>
        <Text variant="rowTitle">Full access</Text>
        <Text variant="caption">All three coaches</Text>
      </View>
      <Stat size="title" value={price} unit={`a ${period}`} />
    </View>
  );
}
