import { sum } from 'es-toolkit';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { zoneFill } from '@/components/charts/zone-colors';
import { Card } from '@/components/ui/card';
import { CardTitle } from '@/components/ui/card-title';
import { Cell } from '@/components/ui/table';
import { Text } from '@/components/ui/text';
import type { Ride } from '@/contract/rides';
import { ZONES } from '@/domain/plan/zones';
import { useIsCramped } from '@/hooks/use-room-for-text';
import { formatDuration } from '@/lib/format/durations';
import { BASES } from '@/lib/format/targets';

export function ZonesCard({ zoneTime }: { zoneTime: NonNullable<Ride['zoneTime']> }): ReactNode {
  const isCramped = useIsCramped();
  const totalSec = sum(zoneTime.sec);
  const longestSec = Math.max(...zoneTime.sec);
  return (
    <Card className="gap-2">
      <CardTitle title="Time in zones">
        <Text variant="caption">{`By ${BASES[zoneTime.basis].name.toLowerCase()}`}</Text>
      </CardTitle>
      {zoneTime.sec.map((sec, index) => {
        const { zone, name } = ZONES[index];
        return (
          <View key={zone} accessible className="flex-row flex-wrap items-center gap-x-1">
            <Text
              variant="secondary"
              className={isCramped ? 'w-full' : 'min-w-24'}
            >{`Z${zone} ${name}`}</Text>
            <View className="grow basis-4">
              <View
                className="h-3 rounded-bar"
                style={{ width: `${(100 * sec) / longestSec}%`, backgroundColor: zoneFill(zone) }}
              />
            </View>
            <Cell
              weight="bold"
              tone={sec > 0 ? 'ink' : 'muted'}
              className={isCramped ? 'min-w-[30%]' : 'min-w-14'}
            >
              {sec > 0 && sec < 60 ? `${sec}s` : formatDuration(sec)}
            </Cell>
            <Cell
              tone="muted"
              className={isCramped ? 'min-w-[24%]' : 'min-w-10'}
            >{`${Math.round((100 * sec) / totalSec)}%`}</Cell>
          </View>
        );
      })}
    </Card>
  );
}
