import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Stat } from '@/components/ui/stat';
import { Text } from '@/components/ui/text';

export function HeartRateCard({ inUse, estimated }: { inUse: number; estimated: number | null }): ReactNode {
  return (
    <Card className="gap-3">
      <CardTitle title="Threshold HR" />
      <View className="flex-row flex-wrap gap-x-8">
        <Stat size="title" value={inUse} unit="bpm" label="In use" />
        {estimated !== null && (
          <Stat size="title" value={estimated} unit="bpm" label="Harder rides, over 20 min" />
        )}
      </View>
      <Text variant="secondary" className="border-t border-line pt-3">
        Only a long, hard effort shows your threshold. When a test or your rides point to a new one, you are
        asked first.
      </Text>
    </Card>
  );
}
