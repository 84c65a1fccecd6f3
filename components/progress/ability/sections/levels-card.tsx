import { clamp, range, upperFirst } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { POWER_ZONES, zoneColor } from '@/components/charts/zone-colors';
import { GlossaryButton } from '@/components/training/glossary-button';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Text } from '@/components/ui/text';
import type { ZoneLevel } from '@/domain/ability/report';
import { ZONE_NAMES } from '@/domain/ability/zone-names';
import { useColors } from '@/hooks/use-colors';
import { useIsCramped } from '@/hooks/use-room-for-text';

function changeWords({ isAssumed, change }: ZoneLevel): { shown: string; spoken: string } {
  if (isAssumed) return { shown: 'Start', spoken: 'a starting point' };
  if (change === null) return { shown: 'New', spoken: 'new in the last 4 weeks' };
  if (change === 0) return { shown: 'Same', spoken: 'the same as 4 weeks ago' };
  const size = Math.abs(change).toFixed(1);
  return {
    shown: `${change > 0 ? '+' : '−'}${size}`,
    spoken: `${change > 0 ? 'up' : 'down'} ${size} in 4 weeks`,
  };
}

function LevelRow(standing: ZoneLevel): ReactNode {
  const { zone, level, isAssumed, change } = standing;
  const backgroundColor = useColors()[zoneColor(POWER_ZONES[zone])];
  const name = upperFirst(ZONE_NAMES[zone]);
  const { shown, spoken } = changeWords(standing);
  return (
    <View
      accessible
      role="group"
      aria-label={`${name} level ${level.toFixed(1)}, ${spoken}`}
      className="flex-row flex-wrap items-center"
    >
      <Text variant="secondary" className={useIsCramped() ? 'w-full' : 'w-[30%]'}>
        {name}
      </Text>
      <View className={`min-w-24 flex-1 flex-row gap-0.5 ${isAssumed ? 'opacity-40' : ''}`}>
        {range(10).map((block) => (
          <View key={block} className="h-3 flex-1 overflow-hidden rounded-bar bg-line">
            <View
              className="h-3"
              style={{ backgroundColor, width: `${100 * clamp(level - block, 0, 1)}%` }}
            />
          </View>
        ))}
      </View>
      <Text
        tabular
        variant="rowTitle"
        tone={isAssumed ? 'muted' : 'ink'}
        className="min-w-[14%] pl-1 text-right"
      >
        {level.toFixed(1)}
      </Text>
      <Text
        tabular
        variant="chip"
        tone={(change ?? 0) > 0 ? 'good' : 'muted'}
        className="min-w-[15%] pl-1 text-right"
      >
        {shown}
      </Text>
    </View>
  );
}

export function LevelsCard({ levels }: { levels: ZoneLevel[] }): ReactNode {
  return (
    <Card className="gap-3">
      <CardTitle title="Levels" unit=" 1 to 10">
        <Text variant="caption">Change in 4 weeks</Text>
      </CardTitle>
      {levels.map((level) => (
        <LevelRow key={level.zone} {...level} />
      ))}
      <View className="flex-row items-center gap-4 border-t border-line pt-3">
        <Text variant="caption" className="flex-1">
          Your next key workouts build on these.
          {levels.some(({ isAssumed }) => isAssumed) &&
            ' A faint bar is a starting point, until you complete a full workout in that zone.'}
        </Text>
        <GlossaryButton terms={['1–10']} />
      </View>
    </Card>
  );
}
