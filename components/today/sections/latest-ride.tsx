import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { ScoreRing } from '@/components/training/score-ring';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import type { RideSummary } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import { formatDay } from '@/lib/format/dates';
import { formatWhole } from '@/lib/format/numbers';
import { joinFacts } from '@/lib/format/workouts';

export function LatestRide({ ride, date }: { ride: RideSummary | null; date: LocalDate }): ReactNode {
  if (!ride) {
    return (
      <RowGroup>
        <ListRow
          icon="bicycle-outline"
          title="No rides yet"
          subtitle="Link a ride source or add a file, and each workout gets a score."
          onPress={() => router.navigate('/connect')}
        />
      </RowGroup>
    );
  }
  return (
    <Card className="flex-row items-center gap-3" onPress={() => openRide(ride.id)}>
      {ride.score ? <ScoreRing score={ride.score} /> : <IconDisc name="bicycle-outline" />}
      <View className="flex-1">
        <Text variant="caption">{joinFacts('Latest ride', formatDay(ride.localDate, date))}</Text>
        <Text variant="rowTitle" numberOfLines={2}>
          {ride.name}
        </Text>
        <Text variant="caption" tone="soft">
          {joinFacts(`${formatWhole(ride.tss)} TSS`, ride.score?.summary)}
        </Text>
      </View>
      <Icon name="chevron-forward" size={18} tone="muted" />
    </Card>
  );
}
