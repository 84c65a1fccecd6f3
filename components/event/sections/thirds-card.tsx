import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Cell } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { PacingReview } from '@/domain/events/debrief';
import { useIsNarrow } from '@/hooks/use-room-for-text';
import { formatSigned } from '@/lib/format/numbers';
import { BASES } from '@/lib/format/targets';

const THIRDS = ['First', 'Middle', 'Last'];

export function ThirdsCard({
  pacing: { basis, thirds, target, lesson },
}: {
  pacing: PacingReview;
}): ReactNode {
  const isNarrow = useIsNarrow();
  const widest = Math.max(...thirds, target ?? 1);
  const across = (value: number): `${number}%` => `${(98 * value) / widest}%`;
  return (
    <Card className="gap-2">
      <CardTitle title="Pacing by thirds" unit={basis === 'power' ? 'NP' : undefined}>
        {target !== null && (
          <View className="flex-row items-center gap-1.5">
            <View className="h-3.5 w-0.5 bg-ink" />
            <Text variant="caption">{`Target ${target} ${BASES[basis].unit}`}</Text>
          </View>
        )}
      </CardTitle>
      {thirds.map((value, index) => (
        <View accessible key={THIRDS[index]} className="flex-row items-center gap-2">
          <Text variant="secondary" maxFontSizeMultiplier={1.3} className="w-[60px]">
            {THIRDS[index]}
          </Text>
          <View className="h-5 flex-1 justify-center">
            <View className="h-3 rounded-bar bg-edge/60" style={{ width: across(value) }} />
            {target !== null && (
              <View className="absolute h-5 w-0.5 bg-ink" style={{ left: across(target) }} />
            )}
          </View>
          <Cell weight="bold" tone="ink" className="min-w-12">{`${value} ${BASES[basis].unit}`}</Cell>
          {target !== null && !isNarrow && (
            <Cell variant="caption" maxFontSizeMultiplier={1.3} className="w-9">
              {formatSigned(value - target)}
            </Cell>
          )}
        </View>
      ))}
      <Text variant="secondary">{lesson}</Text>
    </Card>
  );
}
