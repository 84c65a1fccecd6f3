import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';
import type { BestPower } from '@/domain/ride/best-power';
import { formatEffort } from '@/lib/format/durations';

export function ShortEffortsCard({ bests }: { bests: BestPower[] }): ReactNode {
  return (
    <Card className="gap-3">
      <CardTitle title="Short efforts" />
      <View className="flex-row flex-wrap gap-x-8">
        {bests.map(({ sec, watts }) => (
          <Stat key={sec} size="title" value={watts} unit="W" label={formatEffort(sec)} />
        ))}
      </View>
      <Text variant="secondary">
        What your own rides say you could hold all out. The targets of short efforts follow these.
      </Text>
    </Card>
  );
}
