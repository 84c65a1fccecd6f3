import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import { openRide } from '@/components/training/links';
import { ScoreRing } from '@/components/training/score-ring';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import type { Units } from '@/domain/rider';
import { formatDate } from '@/lib/format/dates';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { formatOrigin, formatRideLoad, formatSetting } from '@/lib/format/origins';
import { distanceIn, formatMeasure } from '@/lib/format/units';

export function DayMark({ date }: { date: LocalDate }): ReactNode {
  return (
    <View className="min-w-9 items-center">
      <Text variant="caption">{formatDate(date, 'shortWeekday')}</Text>
      <Text variant="button">{formatDate(date, 'day')}</Text>
    </View>
  );
}

export const RideRow = memo(function RideRow({
  ride,
  units,
}: {
  ride: RideSummary;
  units: Units;
}): ReactNode {
  const { localDate, score } = ride;
  const facts = joinFacts(
    formatDuration(ride.durationSec),
    formatRideLoad(ride),
    ride.distanceM > 0 && formatMeasure(distanceIn(units, ride.distanceM)),
  );

  return (
    <Touchable onPress={() => openRide(ride.id)} className="flex-row items-center gap-2.5 pb-2">
      <DayMark date={localDate} />
      <View className="flex-1 flex-row items-center gap-2 rounded-row border border-line bg-card py-2.5 pl-3.5 pr-3">
        <View className="flex-1">
          <View className="flex-row items-center gap-1.5">
            <Text variant="rowTitle" numberOfLines={2} className="shrink">
              {ride.name}
            </Text>
            {ride.hasRecord && (
              <View accessible role="img" aria-label="Set a record">
                <Icon name="trophy" size={15} tone="accent" />
              </View>
            )}
          </View>
          <Text variant="caption" tone="soft">
            {facts}
          </Text>
          <Text variant="caption" numberOfLines={2}>
            {joinFacts(formatOrigin(ride), formatSetting(ride))}
          </Text>
          {score?.didTheWork === false && (
            <Text variant="chip" tone="caution">
              Work left undone
            </Text>
          )}
        </View>
        {score && <ScoreRing size="small" score={score} />}
      </View>
    </Touchable>
  );
});
