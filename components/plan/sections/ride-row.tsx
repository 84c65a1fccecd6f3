import type { ReactNode } from 'react';
import { View } from 'react-native';

import { CountRideButton } from '@/components/training/count-ride';
import { openRide, openWorkout } from '@/components/training/links';
import { PENDING_LOOK, RIDE_LOOK } from '@/components/training/workout-status';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { RideSummary } from '@/contract/rides';
import type { Workout } from '@/contract/workouts';
import { useProfile } from '@/hooks/use-account';
import type { UnsentRide } from '@/hooks/use-days';
import { formatDuration } from '@/lib/format/durations';
import { joinFacts } from '@/lib/format/facts';
import { distanceIn, formatMeasure } from '@/lib/format/units';
import { formatRideSize } from '@/lib/format/workouts';

import { EntryCard } from './entry-card';

function RideName({ name }: { name: string }): ReactNode {
  return (
    <Text variant="rowTitle" numberOfLines={2} className="flex-1">
      {name}
    </Text>
  );
}

/** A ride of the rider's own. The workouts that its day held go quietly beneath it. */
export function RideRow({ ride, workouts }: { ride: RideSummary; workouts: Workout[] }): ReactNode {
  const { units } = useProfile();
  const facts = joinFacts(
    formatRideSize(ride),
    ride.distanceM > 0 && formatMeasure(distanceIn(units, ride.distanceM)),
  );
  return (
    <EntryCard
      frame="good"
      heading={<RideName name={ride.name} />}
      facts={<Text variant="caption">{facts}</Text>}
      status={RIDE_LOOK}
      onPress={() => openRide(ride.id)}
    >
      {workouts.map((workout) => (
        <View key={workout.id} className="flex-row items-center gap-3 border-t border-good/25">
          <Touchable
            className="flex-1 flex-row items-center gap-1.5 py-1"
            onPress={() => openWorkout(workout.id)}
          >
            <Icon name="swap-horizontal-outline" size={15} tone="soft" />
            <Text variant="caption" tone="soft" className="flex-1">
              {joinFacts(`In place of ${workout.title}`, formatDuration(workout.plannedSec))}
            </Text>
          </Touchable>
          <CountRideButton ride={ride} workout={workout} />
        </View>
      ))}
    </EntryCard>
  );
}

export function UnsentRideRow({ ride }: { ride: UnsentRide }): ReactNode {
  return (
    <EntryCard
      frame="pending"
      heading={<RideName name={ride.name} />}
      facts={<Text variant="caption">{formatDuration(ride.durationSec)}</Text>}
      status={PENDING_LOOK}
    />
  );
}
