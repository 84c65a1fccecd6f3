import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FeelQuestion } from '@/components/training/feel-card';
import { openConnect, openRide } from '@/components/training/links';
import { ScoreRing } from '@/components/training/score-ring';
import { Card } from '@/components/ui/card';
import { Chevron } from '@/components/ui/icon';
import { IconDisc } from '@/components/ui/icon-disc';
import { ListRow } from '@/components/ui/list-row';
import { RowGroup } from '@/components/ui/row-group';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import type { LocalDate } from '@/domain/calendar';
import { useProfile } from '@/hooks/use-account';
import { useServerFeatures } from '@/hooks/use-server-features';
import { formatDay } from '@/lib/format/dates';
import { joinFacts } from '@/lib/format/facts';
import { formatTss } from '@/lib/format/numbers';
import { formatRideSize } from '@/lib/format/workouts';

function NoRides(): ReactNode {
  const { hasSources } = useServerFeatures();
  const hint = useProfile().isByFeel
    ? { subtitle: 'Ride with Start, or tap More and "I did this" afterwards, and it counts.' }
    : {
        subtitle: `${hasSources ? 'Link a ride source or add a file' : 'Add a ride file'}, and each workout gets a score.`,
        onPress: openConnect,
      };
  return (
    <RowGroup>
      <ListRow icon="bicycle-outline" title="No rides yet" {...hint} />
    </RowGroup>
  );
}

interface LatestRideProps {
  ride: RideSummary | null;
  date: LocalDate;
  lead?: string;
  /** With it, the card asks how the ride felt. */
  onRate?: () => void;
}

export function LatestRide({ ride, date, lead = 'Latest ride', onRate }: LatestRideProps): ReactNode {
  if (!ride) return <NoRides />;
  return (
    <Card>
      <Touchable className="-m-4 flex-row items-center gap-3 p-4" onPress={() => openRide(ride.id)}>
        {ride.score ? <ScoreRing score={ride.score} /> : <IconDisc name="bicycle-outline" />}
        <View className="flex-1">
          <Text variant="caption">{joinFacts(lead, formatDay(ride.localDate, date))}</Text>
          <Text variant="rowTitle" numberOfLines={2}>
            {ride.name}
          </Text>
          <Text variant="caption" tone="soft">
            {ride.score ? joinFacts(formatTss(ride.tss), ride.score.summary) : formatRideSize(ride)}
          </Text>
        </View>
        <Chevron />
      </Touchable>
      {onRate && (
        <View className="mt-4 border-t border-line pt-3">
          <FeelQuestion isBrief ride={ride} onRate={onRate} />
        </View>
      )}
    </Card>
  );
}
